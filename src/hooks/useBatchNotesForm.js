import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { saveLotAndNotes } from '../services/journal';
import useSaveAction from './useSaveAction';
import useServiceContext from './useServiceContext';

/**
 * The form state of a batch's lot and notes. Going back, or leaving the app, saves them.
 * `isSaveBlocked` is true while there are changes that cannot be saved, and the screen must then
 * ask before it is left.
 */
export default function useBatchNotesForm(batch) {
  const navigation = useNavigation();
  const serviceContext = useServiceContext();
  const { control, formState, getValues, reset, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { lot: batch.lot, notes: batch.notes },
  });
  const { isDirty, errors } = formState;
  const { save, isSaving, hasSaveFailed } = useSaveAction(async () => {
    if (!(await trigger())) return false;
    const values = getValues();
    await saveLotAndNotes(serviceContext, { batchId: batch.id, ...values });
    reset(values);
    return true;
  });
  const isSaveBlocked = isDirty && (hasSaveFailed || Object.keys(errors).length > 0);

  /** Saves any changes, and runs `callback` unless that fails. */
  async function runAfterSave(callback) {
    if (!isDirty || (await save())) callback();
  }

  usePreventRemove(isDirty && !isSaveBlocked, ({ data }) =>
    runAfterSave(() => navigation.dispatch(data.action)),
  );

  const { appState } = serviceContext.platform;
  useEffect(
    () => (isDirty ? appState.subscribeToBackground(save) : undefined),
    [appState, isDirty, save],
  );

  return { control, isDirty, isSaving, hasSaveFailed, isSaveBlocked, runAfterSave };
}
