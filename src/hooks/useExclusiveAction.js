import { useRef } from 'react';

import { useReportedMutation } from './useErrorReporting';

/**
 * Returns `[runAction, isPending]` for an async `action` that a control starts. A call made while
 * one is pending is ignored, so a double tap acts once. A failure is shown in a toast.
 */
export function useExclusiveAction(action) {
  // `isPending` changes only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useReportedMutation(async (argument) => {
    try {
      await action(argument);
    } finally {
      isRunningRef.current = false;
    }
  });

  function runAction(argument) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(argument);
    }
  }

  return [runAction, isPending];
}
