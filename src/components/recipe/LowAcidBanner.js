import { useTranslation } from 'react-i18next';
import Banner from '../Banner';

export default function LowAcidBanner({ recipe }) {
  const { t } = useTranslation();
  if (!recipe.lowAcid) {
    return null;
  }
  return <Banner tone="warning" icon="lock-closed-outline" message={t('calculator.lowAcidLock')} />;
}
