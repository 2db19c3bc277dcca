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
  // While the sheet is open, `{ presentation, dismissal }` holds the promise of each transition.
  const transitionsRef = useRef(null);
  const [hasContent, setHasContent] = useState(false);

  // A programmatic dismissal reports twice: through its promise and through onDidDismiss.
  function handleDismiss() {
    if (transitionsRef.current) {
      transitionsRef.current = null;
      setHasContent(false);
      onDismiss?.();
    }
  }

  // iOS ignores a dismissal until the presentation has finished, yet resolves its promise.
  async function dismissAfter(presentation) {
    await presentation;
    await nativeSheetRef.current?.dismiss();
    handleDismiss();
  }

  useImperativeHandle(ref, () => ({
    present() {
      if (!transitionsRef.current) {
        Keyboard.dismiss();
        setHasContent(true);
        transitionsRef.current = { presentation: nativeSheetRef.current.present() };
      }
    },
    async dismiss() {
      const transitions = transitionsRef.current;
      if (transitions) {
        // A second native dismissal would resolve while the sheet is still on screen.
        transitions.dismissal ??= dismissAfter(transitions.presentation);
        await transitions.dismissal;
      }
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
      // Otherwise Android's Back closes the screen under a sheet that is not dismissible.
      onBackPress={() => true}
      onDidDismiss={handleDismiss}
    >
      {hasContent && children}
    </TrueSheet>
  );
}
