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

/** `sheet` is an entry of labelSheets, and `onChange` receives the id of another. */
export default function SheetPicker({ sheet, onChange }) {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const { formatNumber, formatQuantityParts } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  // A sheet keeps the unit on its packaging, whatever the unit setting.
  function formatLength(amount, unit) {
    if (unit === 'in') return formatQuantityParts({ amount, unit }).text;
    return t('units.cm', { amount: formatNumber(amount / 10) });
  }

  function getRowText({ productName, paperName, shape, unit, ...geometry }) {
    const { labelWidth, labelHeight, columnCount, rowCount } = geometry;
    const lengths = shape === 'circle' ? [labelWidth] : [labelWidth, labelHeight];
    return {
      label: productName ?? t('labels.plainPaper'),
      detail: t('labels.sheetDetail', {
        paper: paperName,
        size: lengths.map((length) => formatLength(length, unit)).join(' × '),
        number: formatNumber(columnCount * rowCount),
      }),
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
