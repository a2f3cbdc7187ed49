import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import RichText from '../../components/RichText';
import SaveErrorBanner from '../../components/SaveErrorBanner';
import SealCheckFrame from '../../components/sealCheck/SealCheckFrame';
import UnsealedJarAdvice from '../../components/sealCheck/UnsealedJarAdvice';
import UnsavedChangesDialog from '../../components/UnsavedChangesDialog';
import { getRecipe } from '../../content';
import { COOLING_HOURS, countSeals, markRemainingSealed } from '../../domain/sealCheck';
import useFormatters from '../../hooks/useFormatters';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import { saveSealCheck } from '../../services/sealCheck';
import LocationField from '../LocationField';
import SealGrid from './SealGrid';

export default function SealCheckForm({ batch }) {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const { formatQuantity } = useFormatters();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { seals: Array(batch.jarCount).fill(null), location: '' },
  });
  const { value: seals, onChange: setSeals } = useController({ control, name: 'seals' }).field;
  const { sealedCount, unsealedCount, unmarkedCount } = countSeals(seals);

  // Keeps the button busy until the screen has reloaded and replaced this form with the result.
  const [isSaved, setIsSaved] = useState(false);
  const { save, isSaving, hasSaveFailed } = useSaveAction(async (values) => {
    await saveSealCheck(serviceContext, { batchId: batch.id, ...values });
    setIsSaved(true);
    serviceContext.platform.haptics.playSuccess();
  });

  function getSaveLabel() {
    if (unmarkedCount > 0) return t('sealCheck.markEveryJar');
    return sealedCount > 0 ? t('sealCheck.addToPantry', { count: sealedCount }) : t('common.save');
  }

  const actionBar = (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <Button
        label={getSaveLabel()}
        isDisabled={unmarkedCount > 0}
        isBusy={isSaving || isSaved}
        onPress={handleSubmit(save)}
      />
    </>
  );

  return (
    <SealCheckFrame batch={batch} actionBar={actionBar}>
      <RichText
        i18nKey="sealCheck.instructions"
        values={{ time: formatQuantity({ amount: COOLING_HOURS, unit: 'hour' }) }}
        color="secondaryText"
      />
      <SealGrid seals={seals} artwork={getRecipe(batch.recipeId)?.artwork} onChange={setSeals} />
      {unmarkedCount > 0 && (
        <Button
          variant="secondary"
          icon="checkmark-done"
          label={t('sealCheck.markRest')}
          onPress={() => setSeals(markRemainingSealed(seals))}
        />
      )}
      {unsealedCount > 0 && <UnsealedJarAdvice batch={batch} unsealedCount={unsealedCount} />}
      {sealedCount > 0 && <LocationField control={control} />}
      <UnsavedChangesDialog hasUnsavedChanges={formState.isDirty} />
    </SealCheckFrame>
  );
}
