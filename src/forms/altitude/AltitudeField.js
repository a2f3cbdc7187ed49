import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '../../components/Field';
import InputBox from '../../components/InputBox';
import SegmentedControl from '../../components/SegmentedControl';
import { ALTITUDE_UNITS } from '../../domain/altitude';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';

/** The text input and unit switch, above the altitude in both units or the cause of an error. */
export default function AltitudeField({
  text,
  value: { altitudeFt, unit, errorCode },
  isTyped,
  endAccessory,
  onTextChange,
  onUnitChange,
}) {
  const { t } = useTranslation();
  const { formatAltitude, formatNumber } = useFormatters();

  function getErrorText() {
    if (!errorCode || (errorCode === 'empty' && !isTyped)) return undefined;
    if (errorCode === 'altitudeOutOfRange') return t('scheduleErrors.altitudeOutOfRange');
    return t(`altitude.errors.${errorCode}`, { zero: formatNumber(0) });
  }

  function getHintText() {
    if (errorCode) return undefined;
    const otherUnit = unit === 'm' ? 'ft' : 'm';
    return `${formatAltitude(altitudeFt, unit)} = ${formatAltitude(altitudeFt, otherUnit)}`;
  }

  const errorText = getErrorText();
  const errorColor = errorText && 'dangerText';
  const unitOptions = ALTITUDE_UNITS.map((optionUnit) => ({
    value: optionUnit,
    label: t(`altitude.unitSymbols.${optionUnit}`),
    accessibilityLabel: t(`altitude.unitNames.${optionUnit}`),
  }));

  return (
    <Field label={t('altitude.label')} hint={getHintText()} error={errorText}>
      <View style={styles.row}>
        <View style={styles.input}>
          <InputBox
            aria-label={t('altitude.label')}
            value={text}
            inputMode="numeric"
            returnKeyType="done"
            autoComplete="off"
            selectTextOnFocus
            borderColor={errorColor}
            focusBorderColor={errorColor}
            endAccessory={endAccessory}
            onChangeText={onTextChange}
          />
        </View>
        <SegmentedControl
          label={t('altitude.units')}
          isLabelHidden
          options={unitOptions}
          value={unit}
          onChange={onUnitChange}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.gap },
  input: { flexGrow: 1, flexBasis: 130 },
});
