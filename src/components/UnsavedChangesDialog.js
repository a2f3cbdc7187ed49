import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the screen is removed while `hasUnsavedChanges` is true. */
export default function UnsavedChangesDialog({ hasUnsavedChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleLeavePress() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.body')}
      confirmLabel={t('common.unsaved.leave')}
      cancelLabel={t('common.unsaved.stay')}
      isDestructive
      onConfirm={handleLeavePress}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
