import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { RequestError } from '@/lib/api/requestError';

/** Returns the form field that the server's refusal names, if any. */
export function getErrorField(error: unknown): string | undefined {
  if (!(error instanceof RequestError) || error.reason === 'invalid_request') return undefined;
  return error.params.field?.toString();
}

/** Shows the server's refusal at the field that it names. */
export function setFieldError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
): void {
  const field = getErrorField(error);
  if (field === undefined || !(error instanceof RequestError)) return;
  setError(field as FieldPath<Values>, { message: error.reason }, { shouldFocus: true });
}
