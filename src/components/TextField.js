import Field from './Field';
import InputBox from './InputBox';

export default function TextField({ label, hint, error, ...inputProps }) {
  const errorColor = error ? 'dangerText' : undefined;
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        borderColor={errorColor}
        focusBorderColor={errorColor}
        {...inputProps}
      />
    </Field>
  );
}
