import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { IconTile } from '../ui/IconTile';

// The tone of each day that has an event.
const WEEKS = [
  [null, 'teal', null, null, 'orange'],
  ['purple', null, null, 'blue', null],
  [null, null, 'pink', null, null],
];

/** A month page with an icon that tells its state. */
export function CalendarIllustration({ icon, tone }) {
  const { colors, tones } = useTheme();

  return (
    <View style={styles.container}>
      <Svg width={120} height={100} style={styles.page}>
        <Rect y={6} width={120} height={94} rx={12} fill={colors.card} />
        <Path d="M0 30V18A12 12 0 0 1 12 6H108A12 12 0 0 1 120 18V30Z" fill={colors.accent} />
        <Rect x={28} width={6} height={16} rx={3} fill={colors.secondaryText} />
        <Rect x={86} width={6} height={16} rx={3} fill={colors.secondaryText} />
        {WEEKS.flatMap((week, weekIndex) =>
          week.map((dayTone, dayIndex) => (
            <Rect
              key={`${weekIndex}-${dayIndex}`}
              x={11 + dayIndex * 21}
              y={39 + weekIndex * 19}
              width={14}
              height={14}
              rx={4}
              fill={dayTone ? tones[dayTone].foreground : colors.divider}
            />
          )),
        )}
      </Svg>
      <View style={[{ backgroundColor: colors.background }, styles.badge]}>
        <IconTile icon={icon} tone={tone} size="medium" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  page: { transform: [{ rotate: '-5deg' }] },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderRadius: radii.card,
    transform: [{ rotate: '6deg' }],
  },
});
