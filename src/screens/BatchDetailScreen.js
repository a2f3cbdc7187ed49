import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import CheckboxRow from '../components/CheckboxRow';
import DeleteRow from '../components/DeleteRow';
import BatchProcessCard from '../components/journal/BatchProcessCard';
import BatchSummaryCard from '../components/journal/BatchSummaryCard';
import ProcessShortfallBanner from '../components/journal/ProcessShortfallBanner';
import ListRow from '../components/ListRow';
import RecordLoader from '../components/RecordLoader';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import StartSessionButton from '../components/session/StartSessionButton';
import UnsavedChangesDialog from '../components/UnsavedChangesDialog';
import { getRecipe } from '../content';
import { MAX_LOT_LENGTH, MAX_NOTES_LENGTH } from '../domain/limits';
import { findProcessShortfall } from '../domain/processShortfall';
import BatchPhotosEditor from '../forms/BatchPhotosEditor';
import FormTextField from '../forms/FormTextField';
import useBatchNotesForm from '../hooks/useBatchNotesForm';
import useFormatters from '../hooks/useFormatters';
import useJarsLeftText from '../hooks/useJarsLeftText';
import useServiceContext from '../hooks/useServiceContext';
import { loadBatchDetail, removeBatch } from '../services/journal';

function BatchActionList({ batchId, pantryItem, openScreen }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const serviceContext = useServiceContext();
  const [shouldDeletePantryItem, setShouldDeletePantryItem] = useState(false);
  const pantryDetail = joinDetails([useJarsLeftText(pantryItem), pantryItem?.location]);

  return (
    <Card isFlush>
      {pantryItem && (
        <ListRow
          icon="file-tray-stacked-outline"
          label={t('batch.inPantry')}
          detail={pantryDetail}
          onPress={() => openScreen('PantryItem', { pantryItemId: pantryItem.id })}
        />
      )}
      <ListRow
        icon="print-outline"
        label={t('journal.printLabels')}
        onPress={() => openScreen('Labels', { batchIds: [batchId] })}
      />
      <ListRow
        icon="share-outline"
        label={t('batch.share')}
        onPress={() => openScreen('ShareBatch', { batchId })}
      />
      <DeleteRow
        label={t('batch.delete.action')}
        title={t('batch.delete.title')}
        message={t('batch.delete.body')}
        onDelete={() => removeBatch(serviceContext, { batchId, shouldDeletePantryItem })}
      >
        {pantryItem && (
          <CheckboxRow
            label={t('batch.delete.pantryItem')}
            detail={pantryDetail}
            isChecked={shouldDeletePantryItem}
            onChange={setShouldDeletePantryItem}
          />
        )}
      </DeleteRow>
    </Card>
  );
}

function BatchEditor({ batch, photos, pantryItem, navigation }) {
  const { t } = useTranslation();
  const { control, isDirty, isSaving, hasSaveFailed, isSaveBlocked, runAfterSave } =
    useBatchNotesForm(batch);
  const { id: batchId, recipeId, pack, jarSize, jarCount } = batch;
  const shortfall = findProcessShortfall(batch, getRecipe(recipeId));

  // A batch and its pantry item link to each other; `pop` keeps one editor of each in the stack.
  const openScreen = (name, params) =>
    runAfterSave(() => navigation.navigate(name, params, { pop: true }));

  const saveActions = (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        onPress={() => runAfterSave(Keyboard.dismiss)}
      />
    </>
  );
  // The gauge comes from Settings: an old or imported batch may have used another canner.
  const repeatButton = getRecipe(recipeId) && (
    <StartSessionButton
      variant="secondary"
      label={t('batch.canAgain')}
      recipeId={recipeId}
      choices={{ pack, jarSize, jarCount }}
    />
  );

  return (
    <Screen title={batch.name} actionBar={isDirty ? saveActions : repeatButton}>
      {shortfall && <ProcessShortfallBanner shortfall={shortfall} gauge={batch.gauge} />}
      <BatchSummaryCard
        batch={batch}
        onCheckSealsPress={() => openScreen('SealCheck', { batchId })}
      />
      <BatchProcessCard batch={batch} />
      <Card>
        <FormTextField
          control={control}
          name="lot"
          label={t('batch.lot')}
          limit={MAX_LOT_LENGTH}
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('batch.notes')}
          limit={MAX_NOTES_LENGTH}
          multiline
          scrollEnabled={false}
        />
      </Card>
      <BatchPhotosEditor batchId={batchId} photos={photos} runAfterSave={runAfterSave} />
      <BatchActionList batchId={batchId} pantryItem={pantryItem} openScreen={openScreen} />
      <UnsavedChangesDialog hasUnsavedChanges={isSaveBlocked} />
    </Screen>
  );
}

export default function BatchDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const load = useCallback(
    (serviceContext) => loadBatchDetail(serviceContext, { batchId }),
    [batchId],
  );
  return (
    <RecordLoader
      title={t('journal.title')}
      load={load}
      renderRecord={(detail) => (
        <BatchEditor key={detail.batch.id} navigation={navigation} {...detail} />
      )}
    />
  );
}
