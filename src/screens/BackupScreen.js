import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackupDialog from '../components/backup/BackupDialog';
import DataIntro from '../components/backup/DataIntro';
import DataSummaryCard from '../components/backup/DataSummaryCard';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import DetailRow from '../components/DetailRow';
import QueryStatus from '../components/QueryStatus';
import Screen from '../components/Screen';
import { MAX_BACKUP_BYTES } from '../domain/limits';
import useFileSizeFormatter from '../hooks/useFileSizeFormatter';
import useFocusQuery from '../hooks/useFocusQuery';
import useFormatters from '../hooks/useFormatters';
import useSaveAction from '../hooks/useSaveAction';
import useServiceContext from '../hooks/useServiceContext';
import useSettings from '../hooks/useSettings';
import { createBackup, planBackup, shareBackup } from '../services/backup/createBackup';

export default function BackupScreen() {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const { lastBackupAt } = useSettings().settings;
  const { formatDate } = useFormatters();
  const formatFileSize = useFileSizeFormatter();
  const { data: plan, hasLoadFailed, reload } = useFocusQuery(planBackup);
  const [progress, setProgress] = useState(null);
  const [backupFile, setBackupFile] = useState(null);
  const [hasShared, setHasShared] = useState(false);

  const creation = useSaveAction(async () => {
    setProgress(null);
    setHasShared(false);
    setBackupFile(await createBackup(serviceContext, { onProgress: setProgress }));
  });

  const sharing = useSaveAction(async () => {
    try {
      await shareBackup(serviceContext, { ...backupFile, dialogTitle: t('backup.share') });
      setHasShared(true);
    } finally {
      setBackupFile(null);
    }
  });

  const actionBar = (
    <>
      {(creation.hasSaveFailed || sharing.hasSaveFailed) && (
        <Banner tone="danger" message={t('backup.failed')} isAnnounced />
      )}
      {/* The share sheet does not report whether the file was saved. */}
      {hasShared && <Banner message={t('backup.checkArrival')} isAnnounced />}
      <Button icon="archive-outline" label={t('backup.create')} onPress={creation.save} />
    </>
  );

  return (
    <Screen title={t('backup.title')} actionBar={actionBar}>
      <DataIntro icon="shield-checkmark" title={t('backup.heading')} message={t('backup.intro')} />
      {plan ? (
        <DataSummaryCard
          title={t('backup.contents')}
          stripeColor="info"
          summary={plan}
          omissionReason={t('backup.overLimit', { size: formatFileSize(MAX_BACKUP_BYTES) })}
        >
          <DetailRow label={t('backup.fileSize')} value={formatFileSize(plan.archiveSizeBytes)} />
        </DataSummaryCard>
      ) : (
        <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
      )}
      <Card stripeColor={lastBackupAt ? 'success' : 'warning'}>
        <DetailRow
          label={t('backup.lastMade')}
          value={lastBackupAt ? formatDate(lastBackupAt) : t('backup.never')}
        />
      </Card>
      {(creation.isSaving || backupFile) && (
        <BackupDialog
          backupFile={backupFile}
          isSharing={sharing.isSaving}
          progress={progress}
          onShare={sharing.save}
          onCancel={() => setBackupFile(null)}
        />
      )}
    </Screen>
  );
}
