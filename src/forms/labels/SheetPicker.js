import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import SheetPage from '../../components/labels/SheetPage';
import ListRow from '../../components/ListRow';
import ModalScreen from '../../components/ModalScreen';
import RadioRow from '../../components/RadioRow';
import { getSheetLayout } from '../../domain/labelSheetLayout';
import { labelSheets } from '../../domain/labelSheets';
import useFormatters from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';

const THUMBNAIL_SCALE = 0.075;
const MM_PER_CM = 10;

/** `sheet` is an entry of labelSheets, and `onChange` receives the id of another. */
export default function SheetPicker({ sheet, onChange }) {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const { formatNumber, joinDetails } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  // A sheet keeps its maker's measurement system, whatever the unit setting.
  function formatLabelSize({ shape, unit, labelWidth, labelHeight }) {
    const lengths = shape === 'circle' ? [labelWidth] : [labelWidth, labelHeight];
    const formatLengths = (divisor) =>
      lengths.map((length) => formatNumber(length / divisor)).join(' × ');
    return unit === 'in'
      ? t('units.in', { amount: formatLengths(1) })
      : t('units.cm', { amount: formatLengths(MM_PER_CM) });
  }

  function getRowText(option) {
    const number = formatNumber(option.columnCount * option.rowCount);
    const sizeText = joinDetails([option.paperName, formatLabelSize(option)]);
    return {
      label: option.productName ?? t('labels.plainPaper'),
      detail: `${sizeText}\n${t('labels.labelsPerSheet', { number })}`,
    };
  }

  function handleSelect(sheetId) {
    setIsOpen(false);
    onChange(sheetId);
  }

  const renderOption = (option) => (
    <RadioRow
      key={option.id}
      {...getRowText(option)}
      artwork={
        <SheetPage sheetLayout={getSheetLayout(option, { isRtl })} scale={THUMBNAIL_SCALE} />
      }
      isSelected={option.id === sheet.id}
      onPress={() => handleSelect(option.id)}
    />
  );

  return (
    <Card isFlush>
      <ListRow icon="grid-outline" {...getRowText(sheet)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalScreen title={t('labels.sheet')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('labels.sheet')} style={styles.options}>
            {labelSheets.map(renderOption)}
          </View>
        </ModalScreen>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.small },
});
