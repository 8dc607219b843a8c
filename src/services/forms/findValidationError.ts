import { ValidationError, type Schema } from 'yup';

/** Returns the message of the first rule of `schema` that `value` breaks, in field order. */
export function findValidationError(
  schema: Schema,
  value: unknown,
): string | undefined {
  try {
    schema.validateSync(value, { abortEarly: false });
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error.errors[0];
    }
    throw error;
  }
}
