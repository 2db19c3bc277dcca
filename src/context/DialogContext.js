import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);
export const CancelDialogContext = createContext(null);

/**
 * Returns `showDialog({ title, message, actions: [{ value, label, variant, icon }], cancelLabel })`.
 * It resolves once the dialog has closed, to the chosen action's `value`, or to null if cancelled.
 */
export function useShowDialog() {
  return useContext(DialogContext);
}

/** Returns `cancelDialog()`, for navigating away from the screen that an open dialog asks about. */
export function useCancelDialog() {
  return useContext(CancelDialogContext);
}
