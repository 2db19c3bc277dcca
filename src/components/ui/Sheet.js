import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_CONTENT_WIDTH, radii } from '../../theme/metrics';

/**
 * A native bottom sheet as tall as its content, usually a `SheetContent`. `ref` has `present()`
 * and `dismiss()`; await `dismiss()` before presenting any other native view. `children` are
 * mounted only while the sheet is open, so their state starts afresh each time.
 */
export function Sheet({ ref, isDismissible = true, onDismiss, children }) {
  const { colors } = useTheme();
  const nativeSheetRef = useRef(null);
  const isOpenRef = useRef(false);
  const [hasContent, setHasContent] = useState(false);

  // A programmatic dismissal reports twice: through its promise and through onDidDismiss.
  function handleDismiss() {
    if (isOpenRef.current) {
      isOpenRef.current = false;
      setHasContent(false);
      onDismiss?.();
    }
  }

  useImperativeHandle(ref, () => ({
    async present() {
      if (!isOpenRef.current) {
        isOpenRef.current = true;
        Keyboard.dismiss();
        setHasContent(true);
        await nativeSheetRef.current.present();
      }
    },
    async dismiss() {
      await nativeSheetRef.current.dismiss();
      handleDismiss();
    },
  }));

  return (
    <TrueSheet
      ref={nativeSheetRef}
      detents={['auto']}
      backgroundColor={colors.background}
      cornerRadius={radii.sheet}
      maxContentWidth={MAX_CONTENT_WIDTH}
      dismissible={isDismissible}
      onDidDismiss={handleDismiss}
    >
      {hasContent && children}
    </TrueSheet>
  );
}
