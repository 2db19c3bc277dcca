import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, ToastOffsetContext } from '../../context/ToastContext';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 10_000;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [bottomOffset, setBottomOffset] = useState(0);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastOffsetContext value={setBottomOffset}>{children}</ToastOffsetContext>
      {toast && <Toast {...toast} bottomOffset={bottomOffset} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
