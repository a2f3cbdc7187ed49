import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { paginateLabels } from '../../domain/labelSheetLayout';
import useFormatters from '../../hooks/useFormatters';

export default function PrintActions({ printJob, isDisabled, isBusy, onPrint, onSavePdf }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { labels, sheetLayout, firstPositionIndex } = printJob;
  const pages = paginateLabels(labels, sheetLayout, firstPositionIndex);

  return (
    <>
      <AppText aria-live="polite" variant="label" color="secondaryText" isCentered>
        {t('labels.summary', {
          labelCount: formatNumber(labels.length),
          pageCount: formatNumber(pages.length),
        })}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('labels.savePdf')}
          isDisabled={isDisabled || isBusy}
          onPress={onSavePdf}
        />
        <Button
          icon="print-outline"
          label={t('labels.print')}
          isDisabled={isDisabled}
          isBusy={isBusy}
          onPress={onPrint}
        />
      </ButtonRow>
    </>
  );
}
