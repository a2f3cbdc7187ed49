import { useTranslation } from 'react-i18next';
import DataSummaryCard from '../components/backup/DataSummaryCard';
import Button from '../components/Button';
import RestoreForm from '../forms/RestoreForm';
import useFocusQuery from '../hooks/useFocusQuery';
import useServiceContext from '../hooks/useServiceContext';
import { restoreBackup, summarizeCurrentData } from '../services/backup/restoreBackup';

export default function RestoreScreen({ navigation }) {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const { data: currentData } = useFocusQuery(summarizeCurrentData);
  const hasCurrentData = currentData?.batchCount > 0 || currentData?.jarCount > 0;

  async function handleRestore({ backup, onProgress }) {
    await restoreBackup(serviceContext, { backup, onProgress });
    // The earlier routes are Onboarding, or show records that no longer exist.
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'RestoreComplete', params: { summary: backup.summary } }],
    });
  }

  return (
    <RestoreForm
      confirmMessage={t('restore.confirmBody')}
      hasActiveSession={currentData?.hasActiveSession}
      onRestore={handleRestore}
    >
      {hasCurrentData && (
        <DataSummaryCard title={t('restore.current')} stripeColor="warning" summary={currentData}>
          <Button
            variant="secondary"
            label={t('restore.backUpFirst')}
            isCompact
            onPress={() => navigation.navigate('Backup')}
          />
        </DataSummaryCard>
      )}
    </RestoreForm>
  );
}
