import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** The event that opens next. `positionLabel` is null if it is the only one. */
export function GoogleEventCard({ draft, positionLabel }) {
  const { formatEventDateTime, formatRepeat, joinPhrases } = useEventFormatters();
  const repeatDescription = formatRepeat(draft);
  useAnnouncement(joinPhrases([positionLabel, draft.title]));

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="header" numberOfLines={3} style={styles.title}>
          {draft.title}
        </Text>
        {positionLabel !== null && <Badge label={positionLabel} tone="accent" />}
      </View>
      <ListRow icon={Clock} title={formatEventDateTime(draft)} />
      {repeatDescription !== null && <ListRow icon={Repeat} title={repeatDescription} />}
      {Boolean(draft.location) && <ListRow icon={MapPin} title={draft.location} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  title: { flexShrink: 1 },
});
