import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

// Holds the setter of the distance between a toast and the bottom safe area.
export const ToastOffsetContext = createContext(null);

/** Returns `showToast({ message, isError, action: { label, onPress } })`. */
export function useShowToast() {
  return useContext(ToastContext);
}
