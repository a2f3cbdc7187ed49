import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import Button from '../Button';
import Dialog from '../Dialog';
import PhotoProgress from './PhotoProgress';

/** Confirmation and progress share one Dialog: iOS cannot present a modal while another closes. */
export default function RestoreDialog({
  message,
  hasActiveSession,
  isRestoring,
  progress,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  if (isRestoring) {
    return (
      <Dialog title={t('restore.restoring')} message={t('backup.keepOpen')}>
        <PhotoProgress progress={progress} />
      </Dialog>
    );
  }

  const actions = (
    <>
      <Button variant="danger" label={t('restore.confirm')} onPress={onConfirm} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Dialog
      title={t('restore.confirmTitle')}
      message={message}
      actions={actions}
      onClose={onCancel}
    >
      {hasActiveSession && <Banner tone="danger" message={t('restore.activeSession')} />}
    </Dialog>
  );
}
