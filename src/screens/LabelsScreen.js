import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import RecordLoader from '../components/RecordLoader';
import Screen from '../components/Screen';
import BatchPicker from '../forms/labels/BatchPicker';
import LabelEditor from '../forms/labels/LabelEditor';
import { loadLabelBatches } from '../services/labels';

export default function LabelsScreen({ route }) {
  const { t } = useTranslation();
  const [batchIds, setBatchIds] = useState(route.params?.batchIds ?? []);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const load = useCallback(
    (serviceContext) => loadLabelBatches(serviceContext, { batchIds }),
    [batchIds],
  );
  const openPicker = () => setIsPickerOpen(true);

  function handlePickerClose(selectedBatchIds) {
    setBatchIds(selectedBatchIds);
    setIsPickerOpen(false);
  }

  function renderBatches(batches) {
    if (batches.length > 0) return <LabelEditor batches={batches} onChooseBatches={openPicker} />;
    return (
      <Screen title={t('labels.title')}>
        <EmptyState title={t('labels.emptyTitle')} message={t('labels.emptyBody')}>
          <Button label={t('labels.chooseBatches')} onPress={openPicker} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <>
      <RecordLoader title={t('labels.title')} load={load} renderRecord={renderBatches} />
      {isPickerOpen && <BatchPicker initialBatchIds={batchIds} onClose={handlePickerClose} />}
    </>
  );
}
