import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../context/ToastContext';
import { getErrorCode } from '../domain/errors';

/** Returns `formatError(error)`, which gives the translated message for any thrown value. */
export function useFormatError() {
  const { t } = useTranslation();

  return useCallback(
    (error) => t([`errors.${getErrorCode(error)}`, 'errors.unexpected_error'], error?.details),
    [t],
  );
}

/** Returns `showError(error)`, which shows the translated message in a toast. */
export function useShowError() {
  const showToast = useShowToast();
  const formatError = useFormatError();

  return useCallback(
    (error) => showToast({ message: formatError(error), isError: true }),
    [showToast, formatError],
  );
}

/** A TanStack mutation whose failure is shown in a toast. */
export function useReportedMutation(mutationFn) {
  const showError = useShowError();

  return useMutation({ mutationFn, onError: showError });
}
