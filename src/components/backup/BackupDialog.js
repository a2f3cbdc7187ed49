import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import Banner from '../Banner';
import Button from '../Button';
import Dialog from '../Dialog';
import PhotoProgress from './PhotoProgress';

/**
 * Shows `progress` while `backupFile` is null. A tap then opens the share sheet, because iOS cannot
 * present it while this dialog opens or closes.
 */
export default function BackupDialog({ backupFile, isSharing, progress, onShare, onCancel }) {
  const { t } = useTranslation();
  const resultTitle = backupFile && t(backupFile.isRestorable ? 'backup.ready' : 'restore.refused');
  useAnnouncement(resultTitle);
  if (!backupFile) {
    return (
      <Dialog title={t('backup.creating')} message={t('backup.keepOpen')}>
        <PhotoProgress progress={progress} />
      </Dialog>
    );
  }

  const actions = (
    <>
      <Button icon="share-outline" label={t('backup.share')} isBusy={isSharing} onPress={onShare} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Dialog
      title={resultTitle}
      message={t(backupFile.isRestorable ? 'backup.readyBody' : 'backup.damagedBody')}
      actions={actions}
      onClose={onCancel}
    >
      {!backupFile.isRestorable && (
        <Banner tone="danger" message={t('databaseError.keepInstalled')} />
      )}
    </Dialog>
  );
}
