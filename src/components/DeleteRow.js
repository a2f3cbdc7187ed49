import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSaveAction from '../hooks/useSaveAction';
import ConfirmDialog from './ConfirmDialog';
import ListRow from './ListRow';
import SaveErrorBanner from './SaveErrorBanner';

/** A list row that runs the write `onDelete` after a confirmation. `children` go in the dialog. */
export default function DeleteRow({ label, title, message, onDelete, children }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { save, isSaving, hasSaveFailed } = useSaveAction(onDelete);

  return (
    <>
      <ListRow
        icon="trash-outline"
        label={label}
        endIcon={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={isSaving}
        onConfirm={save}
        onCancel={() => setIsConfirming(false)}
      >
        {children}
        <SaveErrorBanner isVisible={hasSaveFailed} />
      </ConfirmDialog>
    </>
  );
}
