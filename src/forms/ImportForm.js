import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import CheckboxRow from '../components/CheckboxRow';
import BatchProcessCard from '../components/journal/BatchProcessCard';
import ProcessShortfallBanner from '../components/journal/ProcessShortfallBanner';
import UnknownProcessBanner from '../components/journal/UnknownProcessBanner';
import RadioRow from '../components/RadioRow';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import ReceivedBatchCard from '../components/sharing/ReceivedBatchCard';
import { countSealedJars } from '../domain/batchPayload';
import useAnnouncement from '../hooks/useAnnouncement';
import useNavigateAfterSave from '../hooks/useNavigateAfterSave';
import useSaveAction from '../hooks/useSaveAction';
import useServiceContext from '../hooks/useServiceContext';
import { importBatch } from '../services/batchImport';
import { spacing } from '../theme';
import LocationField from './LocationField';

/** Shows the `preview` of a received batch and saves it, which opens its Batch Detail. */
export default function ImportForm({ preview, onCancel }) {
  const { payload, shortfall, isDuplicate, hasPantryItem, hasExcessPhotos } = preview;
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const { control, handleSubmit } = useForm({ mode: 'onChange', defaultValues: { location: '' } });
  const [shouldKeepBoth, setShouldKeepBoth] = useState(preview.hasConflictingNotes);
  const [isPantryChecked, setIsPantryChecked] = useState(!shortfall && !hasPantryItem);

  const isReplacing = isDuplicate && !shouldKeepBoth;
  const canAddToPantry = countSealedJars(payload) > 0 && !(isReplacing && hasPantryItem);
  const shouldAddToPantry = canAddToPantry && isPantryChecked;

  const { isLeaving, dispatchAfterRender } = useNavigateAfterSave();
  const { save, isSaving, hasSaveFailed } = useSaveAction(async ({ location }) => {
    const options = { payload, shouldKeepBoth, shouldAddToPantry, location };
    const batchId = await importBatch(serviceContext, options);
    dispatchAfterRender(StackActions.replace('BatchDetail', { batchId }));
  });
  const isBusy = isSaving || isLeaving;
  // A shortfall announces itself, and a second announcement would interrupt it.
  useAnnouncement(!shortfall && t('import.preview'));

  const actionBar = (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isBusy}
          onPress={onCancel}
        />
        <Button
          label={t(isReplacing ? 'import.replace' : 'common.save')}
          isBusy={isBusy}
          onPress={handleSubmit(save)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('import.preview')} actionBar={actionBar}>
      {shortfall && <ProcessShortfallBanner shortfall={shortfall} gauge={payload.batch.gauge} />}
      {payload.batch.method === null && <UnknownProcessBanner />}
      {isDuplicate && (
        <>
          <Banner tone="warning" icon="copy-outline" title={t('import.duplicate')} />
          <View role="radiogroup" aria-label={t('import.duplicate')} style={styles.options}>
            <RadioRow
              label={t('import.replace')}
              detail={t('import.replaceHint')}
              isSelected={!shouldKeepBoth}
              onPress={() => setShouldKeepBoth(false)}
            />
            <RadioRow
              label={t('import.keepBoth')}
              isSelected={shouldKeepBoth}
              onPress={() => setShouldKeepBoth(true)}
            />
          </View>
        </>
      )}
      <ReceivedBatchCard payload={payload} />
      {isReplacing && hasExcessPhotos && (
        <Banner tone="warning" icon="images-outline" message={t('import.excessPhotos')} />
      )}
      {payload.seals === null && !isReplacing && <Banner message={t('import.sealCheckPending')} />}
      {canAddToPantry && (
        <CheckboxRow
          label={t('import.addToPantry')}
          isChecked={shouldAddToPantry}
          onChange={setIsPantryChecked}
        />
      )}
      {shouldAddToPantry && <LocationField control={control} />}
      <BatchProcessCard batch={payload.batch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.small },
});
