import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '../../components/Field';
import LabelPreview from '../../components/labels/LabelPreview';
import SheetPage from '../../components/labels/SheetPage';
import NumberStepper from '../../components/NumberStepper';
import Touchable from '../../components/Touchable';
import { LABEL_STYLE } from '../../domain/labelLayout';
import { paginateLabels } from '../../domain/labelSheetLayout';
import useContentWidth from '../../hooks/useContentWidth';
import useFormatters from '../../hooks/useFormatters';
import { radii } from '../../theme';

/**
 * The first page of `printJob`, on which a tap picks the first free position. A drawn label can be
 * smaller than a touch target, so a stepper sets the same value.
 */
export default function FirstPositionField({ printJob, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { labels, sheetLayout, firstPositionIndex } = printJob;
  const scale = useContentWidth() / sheetLayout.pageWidth;
  const [firstPage] = paginateLabels(labels, sheetLayout, firstPositionIndex);

  const renderPosition = (index) => (
    <Touchable
      role="radio"
      aria-label={t('labels.position', { number: formatNumber(index + 1) })}
      aria-checked={index === firstPositionIndex}
      style={StyleSheet.absoluteFill}
      onPress={() => onChange(index)}
    >
      {firstPage[index] && (
        <LabelPreview label={firstPage[index]} sheetLayout={sheetLayout} scale={scale} />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          sheetLayout.isRound && styles.round,
          index < firstPositionIndex && styles.used,
          index === firstPositionIndex && styles.selected,
        ]}
      />
    </Touchable>
  );

  return (
    <>
      <Field label={t('labels.firstPositionHint')}>
        <View role="radiogroup" aria-label={t('labels.firstPosition')}>
          <SheetPage sheetLayout={sheetLayout} scale={scale} renderPosition={renderPosition} />
        </View>
      </Field>
      <NumberStepper
        label={t('labels.firstPosition')}
        value={firstPositionIndex + 1}
        min={1}
        max={sheetLayout.positions.length}
        onChange={(positionNumber) => onChange(positionNumber - 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.pill },
  used: { backgroundColor: LABEL_STYLE.guideColor, opacity: 0.4 },
  selected: { borderWidth: 2, borderColor: LABEL_STYLE.defaultAccentColor },
});
