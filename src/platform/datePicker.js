import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate } from '../domain/calendarDate';

function toPickerOptions({ value, maximumDate, onChange, onDismiss }) {
  return {
    mode: 'date',
    value: parseISO(value),
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event, date) => onChange(toCalendarDate(date.getTime())),
    onDismiss,
  };
}

function InlineDatePicker({ locale, isDark, label, ...props }) {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="inline"
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
    />
  );
}

// The library's Android component resets the open dialog whenever a callback prop changes, so the
// dialog is opened imperatively, once per mount.
function DialogDatePicker(props) {
  const handleChange = useEffectEvent((date) => props.onChange(date));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open(
      toPickerOptions({ ...props, onChange: handleChange, onDismiss: handleDismiss }),
    );
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function createDatePicker() {
  return { DatePickerView: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker };
}
