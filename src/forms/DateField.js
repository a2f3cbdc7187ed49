import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Field from '../components/Field';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { toCalendarDate } from '../domain/calendarDate';
import useFormatters from '../hooks/useFormatters';
import usePlatform from '../hooks/usePlatform';
import { radii, sizes, spacing, useTheme } from '../theme';

/** A date from the system picker. `value` is YYYY-MM-DD, or null until one is chosen. */
export default function DateField({ label, value, maximumDate, error, onChange }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatLongDate, locale } = useFormatters();
  const { clock, datePicker } = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const valueText = value ? formatLongDate(value) : t('pastBatch.chooseDate');
  const borderColor = error ? colors.dangerText : colors.inputBorder;
  const pickerValue = value ?? toCalendarDate(clock.getNowMs());
  const isPickerInline = Platform.OS !== 'android';

  function togglePicker() {
    Keyboard.dismiss();
    // An inline picker reports no change for the date that it opens on.
    if (!value && isPickerInline) onChange(pickerValue);
    setIsPicking(!isPicking);
  }

  function handleChange(date) {
    onChange(date);
    // Android's dialog has closed. An inline calendar also reports each change of month or year.
    if (!isPickerInline) setIsPicking(false);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isPicking}
        style={[styles.button, { backgroundColor: colors.card, borderColor }]}
        onPress={togglePicker}
      >
        <Icon name="calendar-outline" color="primary" />
        <AppText variant="bodyMedium" color={value ? 'text' : 'secondaryText'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isPicking && (
        <datePicker.DatePickerView
          label={label}
          value={pickerValue}
          maximumDate={maximumDate}
          locale={locale}
          isDark={isDark}
          onChange={handleChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
