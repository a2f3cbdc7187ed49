import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoMatchState() {
  const { t } = useTranslation();
  return <EmptyState title={t('common.noMatchTitle')} message={t('common.noMatchBody')} />;
}
