import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import Button from '../Button';
import Dialog from '../Dialog';
import PhotoProgress from './PhotoProgress';

/** A tap opens the share sheet, because iOS cannot present it while this dialog opens or closes. */
export default function BackupDialog({ isReady, isSharing, progress, onShare, onCancel }) {
  const { t } = useTranslation();
  useAnnouncement(isReady && t('backup.ready'));
  if (!isReady) {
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
      title={t('backup.ready')}
      message={t('backup.readyBody')}
      actions={actions}
      onClose={onCancel}
    />
  );
}
