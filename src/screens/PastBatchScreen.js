import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import UnknownProcessBanner from '../components/journal/UnknownProcessBanner';
import NumberStepper from '../components/NumberStepper';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import UnsavedChangesDialog from '../components/UnsavedChangesDialog';
import { getRecipe } from '../content';
import { toCalendarDate } from '../domain/calendarDate';
import { MAX_BATCH_NAME_LENGTH, MAX_JAR_COUNT, MIN_JAR_COUNT } from '../domain/limits';
import DateField from '../forms/DateField';
import FormField from '../forms/FormField';
import FormTextField from '../forms/FormTextField';
import JarSizeField from '../forms/JarSizeField';
import OptionalRecipePicker from '../forms/OptionalRecipePicker';
import useClockValue from '../hooks/useClockValue';
import useNavigateAfterSave from '../hooks/useNavigateAfterSave';
import useSaveAction from '../hooks/useSaveAction';
import useServiceContext from '../hooks/useServiceContext';
import { addPastBatch } from '../services/journal';

// The date has no default: with today's, old unsealed jars would get the advice for fresh ones.
const DEFAULT_VALUES = { recipeId: null, name: '', date: null, jarSize: null, jarCount: 6 };

export default function PastBatchScreen() {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const today = useClockValue(toCalendarDate);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    mode: 'onChange',
    defaultValues: DEFAULT_VALUES,
  });
  const { isLeaving, dispatchAfterRender } = useNavigateAfterSave();
  const { save, isSaving, hasSaveFailed } = useSaveAction(async (values) => {
    const batch = await addPastBatch(serviceContext, values);
    dispatchAfterRender(StackActions.replace('SealCheck', { batchId: batch.id }));
  });

  function handleRecipeChange(recipeId) {
    const getRecipeName = (id) => (id ? t(getRecipe(id).name) : '');
    const name = getValues('name').trim();
    const hasTypedName = name !== '' && name !== getRecipeName(getValues('recipeId'));
    setValue('recipeId', recipeId, { shouldDirty: true });
    if (!hasTypedName)
      setValue('name', getRecipeName(recipeId), { shouldValidate: recipeId !== null });
  }

  const dateRules = {
    required: t('pastBatch.dateRequired'),
    validate: (date) => date <= today || t('pastBatch.futureDate'),
  };
  const actionBar = (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <Button
        label={t('pastBatch.save')}
        isBusy={isSaving || isLeaving}
        onPress={handleSubmit(save)}
      />
    </>
  );

  return (
    <Screen title={t('journal.addPastBatch')} actionBar={actionBar}>
      <FormField
        component={OptionalRecipePicker}
        control={control}
        name="recipeId"
        onChange={handleRecipeChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('pastBatch.name')}
        hint={t('pastBatch.nameHint')}
        limit={MAX_BATCH_NAME_LENGTH}
        requiredMessage={t('pastBatch.nameRequired')}
        enterKeyHint="done"
      />
      <FormField
        component={DateField}
        control={control}
        name="date"
        rules={dateRules}
        label={t('pastBatch.date')}
        maximumDate={today}
      />
      <FormField
        component={JarSizeField}
        control={control}
        name="jarSize"
        rules={{ required: t('pastBatch.jarSizeRequired') }}
        label={t('common.jarSize.label')}
      />
      <FormField
        component={NumberStepper}
        control={control}
        name="jarCount"
        label={t('pastBatch.jarCount')}
        min={MIN_JAR_COUNT}
        max={MAX_JAR_COUNT}
      />
      <UnknownProcessBanner />
      <UnsavedChangesDialog hasUnsavedChanges={formState.isDirty && !isLeaving} />
    </Screen>
  );
}
