import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Card from '../components/Card';
import CheckboxRow from '../components/CheckboxRow';
import DeleteRow from '../components/DeleteRow';
import ListRow from '../components/ListRow';
import InspectionAdvice from '../components/pantry/InspectionAdvice';
import RecordLoader from '../components/RecordLoader';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import UnsavedChangesDialog from '../components/UnsavedChangesDialog';
import { REMINDER_LEAD_DAYS } from '../domain/bestBy';
import DateField from '../forms/DateField';
import FormField from '../forms/FormField';
import JarsLeftField from '../forms/JarsLeftField';
import LocationField from '../forms/LocationField';
import useFormatters from '../hooks/useFormatters';
import useNavigateAfterSave from '../hooks/useNavigateAfterSave';
import useSaveAction from '../hooks/useSaveAction';
import useServiceContext from '../hooks/useServiceContext';
import { loadPantryItem, removePantryItem, savePantryItem } from '../services/pantry';

function PantryItemEditor({ pantryItem, navigation }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const serviceContext = useServiceContext();
  const { id: pantryItemId, batchId, jarsLeft, location, bestBy, reminderOn } = pantryItem;
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    // Deleting the batch on the screen above this one switches the reminder off.
    values: { jarsLeft, location, bestBy, reminderOn },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isLeaving, dispatchAfterRender } = useNavigateAfterSave();
  const { save, isSaving, hasSaveFailed } = useSaveAction(async (changes) => {
    await savePantryItem(serviceContext, { pantryItemId, changes });
    dispatchAfterRender(CommonActions.goBack());
  });

  const actionBar = (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <Button
        label={t('common.save')}
        isBusy={isSaving || isLeaving}
        onPress={handleSubmit(save)}
      />
    </>
  );

  return (
    <Screen title={pantryItem.name} actionBar={actionBar}>
      <FormField
        component={JarsLeftField}
        control={control}
        name="jarsLeft"
        pantryItem={pantryItem}
      />
      <LocationField control={control} />
      <FormField
        component={DateField}
        control={control}
        name="bestBy"
        label={t('pantry.item.bestBy')}
      />
      <Controller
        control={control}
        name="reminderOn"
        render={({ field }) => (
          <CheckboxRow
            label={t('pantry.item.reminder')}
            detail={t('pantry.item.reminderDetail', {
              time: formatQuantity({ amount: REMINDER_LEAD_DAYS, unit: 'day' }),
            })}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <InspectionAdvice />
      <Card isFlush>
        {batchId && (
          <ListRow
            icon="journal-outline"
            label={t('pantry.item.openBatch')}
            onPress={() => navigation.navigate('BatchDetail', { batchId }, { pop: true })}
          />
        )}
        <DeleteRow
          label={t('pantry.item.delete')}
          title={t('pantry.item.deleteTitle')}
          message={t('pantry.item.deleteBody')}
          onDelete={() => removePantryItem(serviceContext, { pantryItemId })}
        />
      </Card>
      <UnsavedChangesDialog hasUnsavedChanges={formState.isDirty && !isLeaving} />
    </Screen>
  );
}

export default function PantryItemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { pantryItemId } = route.params;
  const load = useCallback(
    (serviceContext) => loadPantryItem(serviceContext, { pantryItemId }),
    [pantryItemId],
  );
  return (
    <RecordLoader
      title={t('pantry.title')}
      load={load}
      renderRecord={(pantryItem) => (
        <PantryItemEditor key={pantryItem.id} pantryItem={pantryItem} navigation={navigation} />
      )}
    />
  );
}
