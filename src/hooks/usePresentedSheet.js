import { useEffect, useRef } from 'react';

/**
 * For a component that is mounted to open its Sheet. `onClose` follows the dismissal, with the
 * value given to `closeSheet(value)`, or with null if the user dismissed the sheet.
 */
export function usePresentedSheet(onClose) {
  const sheetRef = useRef(null);
  const chosenValueRef = useRef(null);

  useEffect(() => {
    sheetRef.current.present();
  }, []);

  async function closeSheet(value = null) {
    chosenValueRef.current = value;
    await sheetRef.current?.dismiss();
  }

  return {
    sheetProps: { ref: sheetRef, onDismiss: () => onClose(chosenValueRef.current) },
    closeSheet,
  };
}
