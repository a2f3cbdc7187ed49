import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../components/TextField';
import { createLengthRule } from './lengthRule';

/** A react-hook-form text field of up to `limit` characters. Longer text is refused, not cut. */
export default function FormTextField({ control, name, limit, requiredMessage, ...props }) {
  const { t } = useTranslation();
  const validate = {
    isPresent: (text) => !requiredMessage || text.trim() !== '' || requiredMessage,
    isWithinLimit: createLengthRule(t, limit).validate,
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
