function DatePickerView({ value, maximumDate, isDark, label, onChange, onDismiss }) {
  return (
    <input
      type="date"
      className="date-picker"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      aria-label={label}
      required
      defaultValue={value}
      // These bounds reject a year that is only partly typed.
      min="1000-01-01"
      max={maximumDate ?? '9999-12-31'}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
    />
  );
}

export function createBrowserDatePicker() {
  return { DatePickerView };
}
