import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackupNameHint from '../components/backup/BackupNameHint';
import DataIntro from '../components/backup/DataIntro';
import DataSummaryCard from '../components/backup/DataSummaryCard';
import RestoreDialog from '../components/backup/RestoreDialog';
import Banner from '../components/Banner';
import Button from '../components/Button';
import DetailRow from '../components/DetailRow';
import Screen from '../components/Screen';
import { MAX_BACKUP_BYTES } from '../domain/limits';
import useAnnouncement from '../hooks/useAnnouncement';
import useFileSizeFormatter from '../hooks/useFileSizeFormatter';
import useFormatters from '../hooks/useFormatters';
import usePlatform from '../hooks/usePlatform';
import useSaveAction from '../hooks/useSaveAction';
import { readBackup } from '../services/backup/readBackup';
import { deletePickedCopy } from '../services/pickedFiles';

/**
 * Picks and previews a backup, then calls `onRestore({ backup, onProgress })` after a confirmation.
 * It needs neither a database nor a navigator. `children` appear below the preview.
 */
export default function RestoreForm({
  confirmMessage,
  hasActiveSession,
  onRestore,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { formatDate } = useFormatters();
  const formatFileSize = useFileSizeFormatter();
  const [{ backup, errorCode, isRestoreAttempted }, setReadResult] = useState({});
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [progress, setProgress] = useState(null);
  useAnnouncement(backup && t('backup.contents'));

  const selection = useSaveAction(async () => {
    const file = await platform.documentPicker.pickFile();
    if (!file) return;
    // The previous backup must not be restorable while the next file is being checked.
    setReadResult({});
    setReadResult(await readBackup({ platform }, file));
    await deletePickedCopy({ platform }, file);
  });

  const restoration = useSaveAction(async () => {
    setReadResult({ backup, isRestoreAttempted: true });
    setProgress(null);
    try {
      await onRestore({ backup, onProgress: setProgress });
    } finally {
      setIsDialogOpen(false);
    }
  });

  const refusalCode = selection.hasSaveFailed ? 'unreadable' : errorCode;
  const chooseButton = (
    <Button
      variant={backup ? 'text' : 'primary'}
      icon="folder-open-outline"
      label={t(selection.isSaving ? 'restore.checking' : 'restore.choose')}
      isBusy={selection.isSaving}
      onPress={selection.save}
    />
  );
  const actionBar = (
    <>
      {refusalCode && (
        <Banner
          tone="danger"
          title={t('restore.refused')}
          message={t(`restore.errors.${refusalCode}`, { size: formatFileSize(MAX_BACKUP_BYTES) })}
          isAnnounced
        />
      )}
      {isRestoreAttempted && restoration.hasSaveFailed && (
        <Banner tone="danger" message={t('restore.failed')} isAnnounced />
      )}
      {backup ? (
        <Button label={t('restore.start')} onPress={() => setIsDialogOpen(true)} />
      ) : (
        chooseButton
      )}
    </>
  );

  return (
    <Screen title={t('restore.title')} actionBar={actionBar} onBack={onBack}>
      {backup ? (
        <>
          <DataSummaryCard
            title={t('backup.contents')}
            stripeColor="success"
            summary={backup.summary}
          >
            <DetailRow label={t('restore.made')} value={formatDate(backup.summary.createdAt)} />
          </DataSummaryCard>
          {children}
          {chooseButton}
        </>
      ) : (
        <>
          <DataIntro icon="arrow-undo" title={t('restore.heading')} message={t('restore.intro')} />
          <BackupNameHint />
        </>
      )}
      {isDialogOpen && (
        <RestoreDialog
          message={confirmMessage}
          hasActiveSession={hasActiveSession}
          isRestoring={restoration.isSaving}
          progress={progress}
          onConfirm={restoration.save}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
