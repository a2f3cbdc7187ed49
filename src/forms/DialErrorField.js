import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Field from '../components/Field';
import SegmentedControl from '../components/SegmentedControl';
import { MAX_DIAL_ERROR_PSI } from '../domain/processSchedule';
import useFormatters from '../hooks/useFormatters';
import { spacing } from '../theme';

const DIRECTIONS = [
  { sign: -1, name: 'low' },
  { sign: 0, name: 'accurate' },
  { sign: 1, name: 'high' },
];

/** `value` is the dial's tested error in psi. Positive reads high; 3 and -3 mean more than 2. */
export default function DialErrorField({ value, onChange }) {
  const { t } = useTranslation();
  const { formatPressure, formatQuantityParts } = useFormatters();
  const direction = DIRECTIONS.find(({ sign }) => sign === Math.sign(value));
  const magnitudePsi = Math.abs(value);

  function createMagnitudeOption(psi) {
    const { text, metricText } = formatQuantityParts({ amount: psi, unit: 'psi' });
    return { value: psi, label: text, detail: metricText };
  }

  return (
    <Field
      label={t('dialError.label')}
      hint={t(`dialError.hints.${direction.name}`, { pressure: formatPressure(magnitudePsi) })}
      error={magnitudePsi > MAX_DIAL_ERROR_PSI && t('dialError.tooLarge')}
    >
      <SegmentedControl
        label={t('dialError.label')}
        isLabelHidden
        options={DIRECTIONS.map(({ sign, name }) => ({
          value: sign,
          label: t(`dialError.directions.${name}`),
        }))}
        value={direction.sign}
        onChange={(sign) => onChange(sign * Math.max(magnitudePsi, 1))}
      />
      {magnitudePsi > 0 && (
        <SegmentedControl
          label={t('dialError.magnitude')}
          options={[
            createMagnitudeOption(1),
            createMagnitudeOption(MAX_DIAL_ERROR_PSI),
            { value: MAX_DIAL_ERROR_PSI + 1, label: t('dialError.more') },
          ]}
          value={magnitudePsi}
          style={styles.magnitude}
          onChange={(psi) => onChange(direction.sign * psi)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  magnitude: { marginTop: spacing.small },
});
