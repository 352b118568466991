import { useController } from 'react-hook-form';

import TextField from './TextField';

/**
 * A TextField bound to a react-hook-form field.
 * `requiredMessage` makes it required, `validate` returns a message or undefined, and the return key moves to `nextName`.
 */
export default function FormTextField({ form, name, nextName, requiredMessage, validate, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { validate: (text) => (text.trim() ? validate?.(text) : requiredMessage) },
  });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...fieldProps}
    />
  );
}
