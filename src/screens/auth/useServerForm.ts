import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';

import { getErrorMessage, hasErrorCode, isApiError } from '../../api/apiError';
import { formatDuration } from '../../lib';

export function describeAccountError(error: unknown): string {
  if (hasErrorCode(error, 'invalid_credentials')) {
    return 'That email and password don’t match. Check them and try again.';
  }
  if (isApiError(error) && error.status === 429 && error.retryAfterSeconds) {
    const delay = formatDuration(Math.ceil(error.retryAfterSeconds / 60));
    return `Too many attempts. Try again in ${delay}.`;
  }
  return getErrorMessage(error);
}

/**
 * A form whose rules live on the server. Each field error that `sendValues` rejects with shows
 * beside the field of that name, and any other failure becomes `errorMessage`.
 */
export function useServerForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  sendValues: (values: Values) => Promise<unknown>,
) {
  const form = useForm<Values>({ defaultValues });
  // The keyboard's return key can submit again before the button shows progress.
  const isSendingRef = useRef(false);

  function showError(error: unknown) {
    const fieldErrors = (isApiError(error) ? error.fieldErrors : []).filter(
      ({ field }) => field in defaultValues,
    );
    fieldErrors.forEach(({ field, message }, index) =>
      form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) form.setError('root', { message: describeAccountError(error) });
  }

  function submit() {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    void form
      .handleSubmit(values => sendValues(values).catch(showError))()
      .finally(() => {
        isSendingRef.current = false;
      });
  }

  const { isSubmitting, isDirty, errors } = form.formState;
  const { control, getValues, setFocus } = form;
  return {
    control,
    getValues,
    setFocus,
    submit,
    isSubmitting,
    isDirty,
    errorMessage: errors.root?.message,
  };
}
