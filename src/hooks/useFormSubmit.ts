import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toApiError } from '../services/apiError';

/**
 * Returns the form's submit handler, which ignores calls while one is in progress. A refusal that
 * `submitValues` throws is shown beside the fields that it names, or else by `<FormError>`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<void>,
): () => Promise<void> {
  const isSubmittingRef = useRef(false);
  return async () => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await form.handleSubmit(values =>
      submitValues(values).catch((error: unknown) => showServerError(form, error)),
    )();
    isSubmittingRef.current = false;
  };
}

function showServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const { message, fieldErrors = {} } = toApiError(error);
  const fieldNames = Object.keys(fieldErrors).filter(name => name in form.getValues());
  fieldNames.forEach((name, index) => {
    form.setError(
      name as Path<Values>,
      { message: fieldErrors[name] },
      { shouldFocus: index === 0 },
    );
  });
  if (fieldNames.length === 0) {
    form.setError('root', { message });
  }
}
