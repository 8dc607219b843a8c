import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeError } from '../api/describeError';
import { ApiError } from '../api/errors';

/** Shows `error` at the field that the server named, or otherwise as the form's root error. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: Error,
): void {
  const message = describeError(error);
  const field = error instanceof ApiError ? error.body.field : undefined;
  if (field && field in form.getValues()) {
    form.setError(field as Path<Values>, { message }, { shouldFocus: true });
  } else {
    form.setError('root', { message });
  }
}
