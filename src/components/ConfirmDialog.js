import { useTranslation } from 'react-i18next';
import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
  return <Dialog actions={actions} onClose={onCancel} {...dialogProps} />;
}
