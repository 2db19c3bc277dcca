import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { IconTile } from '../ui/IconTile';
import { TimetableIllustration } from './TimetableIllustration';

const PAGE_SIZE = 120;

/** A schedule page with an icon that tells its state. */
export function StatusIllustration({ icon, tone }) {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[{ backgroundColor: colors.divider }, styles.page]}>
        <TimetableIllustration width={PAGE_SIZE} />
      </View>
      <View style={[{ backgroundColor: colors.background }, styles.badge]}>
        <IconTile icon={icon} tone={tone} size="large" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: 52, paddingBottom: spacing.xl },
  page: { padding: spacing.xs, borderRadius: radii.tile, transform: [{ rotate: '-7deg' }] },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderRadius: radii.sheet + spacing.xs,
    transform: [{ rotate: '6deg' }],
  },
});
