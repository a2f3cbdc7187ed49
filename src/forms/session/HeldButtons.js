import { useTranslation } from 'react-i18next';
import DelayedButton from './DelayedButton';

/** The answers to whether the steam, pressure or boil held the whole time. */
export default function HeldButtons({ onHeld, onNotHeld }) {
  const { t } = useTranslation();
  return (
    <>
      <DelayedButton label={t('session.timer.held')} onPress={onHeld} />
      <DelayedButton variant="danger" label={t('session.timer.notHeld')} onPress={onNotHeld} />
    </>
  );
}
