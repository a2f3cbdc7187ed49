import { useController } from 'react-hook-form';

/** Binds a `component` with `value`, `onChange` and `error` props to a react-hook-form field. */
export default function FormField({ component: Component, control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Component
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}
