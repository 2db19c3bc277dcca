import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';

const DOT_SIZE = 8;
const DELIVERY_STYLES = {
  saved: { icon: CalendarCheck, color: 'success' },
  partly_saved: { icon: CalendarSync, color: 'warning' },
  changed: { icon: CalendarSync, color: 'accent' },
  exported: { icon: Share, color: 'success' },
};

/** The text of a draft's row. `description` is the result of `useDraftDescription`. */
export function DraftSummary({ description, dotColor }) {
  const { title, time, repeat, location, deviceTime, warnings, delivery } = description;
  const { fontScale } = useWindowDimensions();
  const dotOffset = (textStyles.body.lineHeight * fontScale - DOT_SIZE) / 2;

  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <View style={[{ backgroundColor: dotColor, marginTop: dotOffset }, styles.dot]} />
        <Text weight="semibold" numberOfLines={2} style={styles.shrinking}>
          {title}
        </Text>
        {description.hasOnlyCaptureWarning && (
          <Icon isInline icon={TriangleAlert} size="xs" color="warning" />
        )}
      </View>
      <View style={styles.timeAndLocation}>
        <View style={styles.time}>
          <Text variant="secondary" color="secondaryText" style={styles.shrinking}>
            {time}
          </Text>
          {repeat && <Icon isInline icon={Repeat} size="xs" color="secondaryText" />}
        </View>
        {description.hasWeekNumbers && (
          <Text variant="secondary" color="secondaryText">
            {repeat}
          </Text>
        )}
        {Boolean(location) && (
          <IconText icon={MapPin} numberOfLines={1}>
            {location}
          </IconText>
        )}
      </View>
      {deviceTime && <IconText icon={Smartphone}>{deviceTime}</IconText>}
      {warnings.map((warning) => (
        <IconText key={warning} icon={TriangleAlert} color="warning" weight="medium">
          {warning}
        </IconText>
      ))}
      {delivery && (
        <IconText weight="medium" {...DELIVERY_STYLES[delivery.status]}>
          {delivery.label}
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { alignSelf: 'flex-start', width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
  timeAndLocation: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  time: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
