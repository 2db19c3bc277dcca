import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import {
  MAX_CONTENT_WIDTH,
  radii,
  SCREEN_GUTTER,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function Toast({ message, isError = false, action, bottomOffset, onDismiss }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[{ bottom: insets.bottom + bottomOffset + spacing.md }, styles.anchor]}>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.column}>
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          style={[{ backgroundColor: colors.toast }, styles.toast]}
        >
          <Icon icon={isError ? CircleAlert : CircleCheck} color="onToast" />
          <Text
            role="alert"
            variant="secondary"
            weight="medium"
            color="onToast"
            style={styles.message}
          >
            {message}
          </Text>
          {action && (
            <TextButton label={action.label} color="toastAction" onPress={handleActionPress} />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SCREEN_GUTTER },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
