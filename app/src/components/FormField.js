import { useController } from 'react-hook-form';
import { Field } from './Field';

/** A Field bound to one value of a `useParsedForm`. */
export function FormField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
