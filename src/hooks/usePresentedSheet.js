import { useEffect, useRef } from 'react';

/**
 * For a component that is mounted to open its Sheet. `onClose` follows the dismissal, with the
 * first value given to `closeSheet(value)`, or with null if the user dismissed the sheet.
 */
export function usePresentedSheet(onClose) {
  const sheetRef = useRef(null);
  const chosenValueRef = useRef(undefined);

  useEffect(() => {
    sheetRef.current.present();
  }, []);

  async function closeSheet(value = null) {
    // The sheet's buttons stay pressable while it slides away.
    if (chosenValueRef.current === undefined) {
      chosenValueRef.current = value;
    }
    await sheetRef.current?.dismiss();
  }

  return {
    sheetProps: { ref: sheetRef, onDismiss: () => onClose(chosenValueRef.current ?? null) },
    closeSheet,
  };
}
