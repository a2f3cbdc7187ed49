import OptionRow from './OptionRow';

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <OptionRow
      role="radio"
      icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
      isChecked={isSelected}
      {...rowProps}
    />
  );
}
