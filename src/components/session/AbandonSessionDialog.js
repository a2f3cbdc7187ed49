import { useTranslation } from 'react-i18next';
import { hasUnprocessedJars } from '../../domain/session/timer';
import Button from '../Button';
import Dialog from '../Dialog';
import SaveErrorBanner from '../SaveErrorBanner';
import UnprocessedFoodAdvice from './UnprocessedFoodAdvice';

/** Confirms abandoning `session`. With `onReturn` it first offers to open the session instead. */
export default function AbandonSessionDialog({
  session,
  abandonLabel,
  isSaving,
  hasSaveFailed,
  onReturn,
  onAbandon,
  onClose,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const actions = (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      {onReturn && <Button label={t('session.conflict.open')} onPress={onReturn} />}
      <Button variant="danger" label={abandonLabel} isBusy={isSaving} onPress={onAbandon} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog actions={actions} onClose={onClose} {...dialogProps}>
      {hasUnprocessedJars(session) && <UnprocessedFoodAdvice />}
    </Dialog>
  );
}
