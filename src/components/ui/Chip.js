import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A `tone` of accent marks the chip as selected, and warning as needing an answer. */
export function Chip({ icon, label, accessibilityLabel = label, tone, style, ...props }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].background : colors.card;

  return (
    <Touchable label={accessibilityLabel} style={[styles.target, style]} {...props}>
      <View style={[{ backgroundColor }, styles.chip]}>
        <Icon isInline icon={icon} size="sm" color={tone ?? 'accent'} />
        <Text variant="secondary" weight="medium" color={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
