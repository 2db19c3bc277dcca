import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { DeletableRow } from '../ui/DeletableRow';
import { Text } from '../ui/Text';
import { SourceThumbnail } from './SourceThumbnail';

const LARGE_TEXT_TITLE_LINE_COUNT = 3;

/** A capture or a shared item in a list. Empty `details` are left out; `badge` is optional. */
export function SourceRow({ kind, fileName, title, details, badge, ...rowProps }) {
  const { fontScale } = useWindowDimensions();
  const titleLineCount = fontScale > COMPACT_MAX_FONT_SCALE ? LARGE_TEXT_TITLE_LINE_COUNT : 1;
  const label = [title, ...details, badge?.label].filter(Boolean).join(', ');

  return (
    <DeletableRow label={label} style={styles.row} {...rowProps}>
      <SourceThumbnail kind={kind} fileName={fileName} />
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={titleLineCount}>
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {badge && <Badge {...badge} />}
    </DeletableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  labels: { flex: 1 },
});
