import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { TimetableIllustration } from './TimetableIllustration';

const CARD_SIZE = 100;
const CALENDAR_ICON_SIZE = 54;

/** A schedule page that becomes a calendar. */
export function CaptureIllustration() {
  const { colors, tones } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[{ backgroundColor: colors.divider }, styles.card, styles.page]}>
        <TimetableIllustration width={CARD_SIZE - spacing.sm} />
      </View>
      <View style={[{ backgroundColor: tones.accent.background }, styles.card, styles.calendar]}>
        <CalendarCheck size={CALENDAR_ICON_SIZE} color={colors.accent} strokeWidth={1.6} />
      </View>
      <Icon
        icon={ArrowRight}
        size="sm"
        color="onAccent"
        style={[{ backgroundColor: colors.accent, borderColor: colors.background }, styles.arrow]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  card: { width: CARD_SIZE, height: CARD_SIZE, alignItems: 'center', justifyContent: 'center' },
  page: { borderRadius: radii.tile, transform: [{ rotate: '-8deg' }] },
  calendar: { borderRadius: radii.sheet, transform: [{ rotate: '6deg' }] },
  arrow: { position: 'absolute', padding: 7, borderWidth: 3, borderRadius: radii.full },
});
