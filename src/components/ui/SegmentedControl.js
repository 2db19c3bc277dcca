import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { haptics } = useServices();
  const { colors } = useTheme();

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[{ backgroundColor: colors.card }, styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => selectOption(option)}
          >
            <View style={[isSelected && { backgroundColor: colors.raised }, styles.segment]}>
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card },
  target: { flex: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - SEGMENT_INSET,
  },
});
