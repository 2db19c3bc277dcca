import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const RING_WIDTH = 3;
const RING_GAP = 3;

/** A ring that marks what to tap in an illustration: `children`, or else a drawn button. */
export function TapHighlight({ icon, label, children }) {
  const { colors } = useTheme();

  return (
    <View style={[{ borderColor: colors.accent }, styles.ring]}>
      {children ?? (
        <View style={[{ backgroundColor: colors.accent }, styles.button, !label && styles.square]}>
          {icon && <Icon icon={icon} size={label ? 'sm' : 'lg'} color="onAccent" />}
          {label && (
            <Text variant="secondary" weight="semibold" color="onAccent" allowFontScaling={false}>
              {label}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: radii.card + RING_GAP + RING_WIDTH,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  square: { width: 52, height: 52 },
});
