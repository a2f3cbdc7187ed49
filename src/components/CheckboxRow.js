import OptionRow from './OptionRow';

export default function CheckboxRow({ isChecked = false, onChange, ...rowProps }) {
  return (
    <OptionRow
      role="checkbox"
      icon={isChecked ? 'checkbox' : 'square-outline'}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
