import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SaveErrorBanner from '../../components/SaveErrorBanner';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import { resolveLabelSheet } from '../../domain/labelSheets';
import useFormatters from '../../hooks/useFormatters';
import useLabelPrintJob from '../../hooks/useLabelPrintJob';
import usePlatform from '../../hooks/usePlatform';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import useSettings from '../../hooks/useSettings';
import { printAlignmentPage, printLabels, shareLabelsPdf } from '../../services/labels';
import FirstPositionField from './FirstPositionField';
import LabelCopiesCard from './LabelCopiesCard';
import LabelFieldsCard from './LabelFieldsCard';
import PrintActions from './PrintActions';
import SheetPicker from './SheetPicker';

/** The Labels screen once `batches` has at least one entry. */
export default function LabelEditor({ batches, onChooseBatches }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { localization } = usePlatform();
  const serviceContext = useServiceContext();
  const { settings, updateSettings } = useSettings();
  const [copyCountsByBatchId, setCopyCountsByBatchId] = useState({});
  const [fields, setFields] = useState({ name: true, date: true, bestBy: true, lot: true });
  const [firstPositionIndex, setFirstPositionIndex] = useState(0);

  const sheet = resolveLabelSheet(settings.labelSheetId, localization.getLocales()[0].regionCode);
  const countedBatches = batches.map((batch) => ({
    ...batch,
    copyCount: copyCountsByBatchId[batch.id] ?? batch.jarCount,
  }));
  const printJob = useLabelPrintJob({ batches: countedBatches, fields, sheet, firstPositionIndex });
  const hasFields = Object.values(fields).includes(true);

  // One action serves all three outputs, because the platform refuses concurrent print jobs.
  const outputAction = useSaveAction((outputPages) => outputPages(serviceContext, printJob));
  const sheetAction = useSaveAction((labelSheetId) => {
    setFirstPositionIndex(0);
    return updateSettings({ labelSheetId });
  });

  const actionBar = (
    <>
      <SaveErrorBanner isVisible={sheetAction.hasSaveFailed} />
      {outputAction.hasSaveFailed && (
        <Banner tone="danger" message={t('labels.failed')} isAnnounced />
      )}
      <PrintActions
        printJob={printJob}
        isDisabled={!hasFields}
        isBusy={outputAction.isSaving}
        onPrint={() => outputAction.save(printLabels)}
        onSavePdf={() => outputAction.save(shareLabelsPdf)}
      />
    </>
  );

  return (
    <Screen title={t('labels.title')} actionBar={actionBar}>
      <LabelFieldsCard
        printJob={printJob}
        fields={fields}
        error={hasFields ? undefined : t('labels.fieldRequired')}
        onChange={setFields}
      />

      <SectionHeading title={t('labels.copies')} />
      {countedBatches.map((batch) => (
        <LabelCopiesCard
          key={batch.id}
          batch={batch}
          onChange={(count) =>
            setCopyCountsByBatchId({ ...copyCountsByBatchId, [batch.id]: count })
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="list-outline"
        label={t('labels.chooseBatches')}
        onPress={onChooseBatches}
      />

      <SectionHeading title={t('labels.sheet')} />
      <SheetPicker sheet={sheet} onChange={sheetAction.save} />
      <FirstPositionField printJob={printJob} onChange={setFirstPositionIndex} />
      <Banner
        message={t('labels.printAdvice', {
          scale: formatQuantity({ amount: 100, unit: 'percent' }),
        })}
      />
      <Card isFlush>
        <ListRow
          icon="scan-outline"
          endIcon="print-outline"
          label={t('labels.alignment')}
          detail={t('labels.alignmentHint')}
          isDisabled={outputAction.isSaving}
          onPress={() => outputAction.save(printAlignmentPage)}
        />
      </Card>
    </Screen>
  );
}
