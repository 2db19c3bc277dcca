import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { ToastOffsetContext } from '../../context/ToastContext';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { ScreenHeader } from './ScreenHeader';

/** Keeps toasts above the footer of the focused screen. */
function useToastOffset(offset) {
  const setToastOffset = useContext(ToastOffsetContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      setToastOffset(offset);
    }
  }, [isFocused, offset, setToastOffset]);
}

/**
 * The frame of every screen: safe areas, header, readable width, and a `footer` that stays above
 * the keyboard. `headerLeft` defaults to the back button; null removes it. The body shrinks for the
 * keyboard, unless it `isKeyboardAware` and adds its own inset.
 */
export function Screen({
  title,
  headerLeft,
  headerRight,
  footer,
  hasFooterDivider,
  isKeyboardAware = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footer ? footerHeight : 0);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[{ backgroundColor: colors.background }, safeAreaPadding, styles.fill]}>
      <KeyboardAvoidingView behavior="padding" enabled={!isKeyboardAware} style={styles.column}>
        <ScreenHeader title={title} left={headerLeft} right={headerRight} />
        <View style={styles.fill}>{children}</View>
        {footer && (
          <KeyboardStickyView
            enabled={isKeyboardAware}
            offset={{ opened: insets.bottom }}
            style={[
              { backgroundColor: colors.background, borderColor: colors.divider },
              styles.footer,
              hasFooterDivider && styles.divided,
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1 },
});
