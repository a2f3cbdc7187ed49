import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { APP_NAME } from '../domain/appName';

export default function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen title={APP_NAME} actionBar={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState title={t('common.crash.title')} message={t('common.crash.body')} />
    </Screen>
  );
}
