import { getFieldMessages } from './errors';

/** Puts the server's field messages under their fields in a react-hook-form `form`, and focuses the first. */
export function showFieldErrors(form, error) {
  const fieldMessages = getFieldMessages(error);
  const refusedFieldNames = Object.keys(form.getValues()).filter((name) => fieldMessages[name]);
  refusedFieldNames.forEach((name, index) => {
    form.setError(name, { message: fieldMessages[name] }, { shouldFocus: index === 0 });
  });
}
