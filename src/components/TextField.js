import Field from './Field';
import InputBox from './InputBox';

export default function TextField({ label, hint, error, style, ...inputProps }) {
  const errorColor = error ? 'dangerText' : undefined;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputBox
        aria-label={label}
        borderColor={errorColor}
        focusBorderColor={errorColor}
        {...inputProps}
      />
    </Field>
  );
}
