import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../hooks/useFormatters';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Field from './Field';
import IconButton from './IconButton';

// Larger text would break inside a word between the two buttons.
const MAX_FONT_SCALE = 1.5;

/** An integer from `min` to `max`. `valueText` replaces the bare number, as in "12 months". */
export default function NumberStepper({
  label,
  isLabelHidden = false,
  value,
  valueText,
  min,
  max,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const text = valueText ?? formatNumber(value);
  const buttonStyle = [styles.button, { backgroundColor: colors.card }];

  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <View style={[styles.track, { backgroundColor: colors.muted }]}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          accessibilityValue={{ text }}
          isDisabled={value <= min}
          style={buttonStyle}
          onPress={() => onChange(value - 1)}
        />
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
          style={styles.value}
        >
          {text}
        </AppText>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          accessibilityValue={{ text }}
          isDisabled={value >= max}
          style={buttonStyle}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.tiny,
    borderRadius: radii.card,
  },
  button: { borderRadius: radii.control },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 40 },
});
