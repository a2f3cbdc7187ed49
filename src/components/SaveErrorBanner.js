import { useTranslation } from 'react-i18next';
import Banner from './Banner';

/** Belongs in the action bar, where it is visible at any scroll position. */
export default function SaveErrorBanner({ isVisible }) {
  const { t } = useTranslation();
  return isVisible ? <Banner tone="danger" message={t('common.saveFailed')} isAnnounced /> : null;
}
