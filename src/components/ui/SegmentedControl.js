import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
// Three one-word segments fit a 320-point screen up to this scale.
const MAX_FONT_SCALE = 1.6;

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  maxFontScale = MAX_FONT_SCALE,
  style,
}) {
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
                maxFontSizeMultiplier={maxFontScale}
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
  target: { flex: 1, flexDirection: 'row', padding: SEGMENT_INSET },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - SEGMENT_INSET,
  },
});
