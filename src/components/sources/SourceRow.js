import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { DeletableRow } from '../ui/DeletableRow';
import { Text } from '../ui/Text';
import { SourceThumbnail } from './SourceThumbnail';

const LARGE_TEXT_TITLE_LINE_COUNT = 3;

/** A capture or a shared item in a list. Empty `details` are left out; `badge` is optional. */
export function SourceRow({ kind, fileName, title, details, badge, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const shownDetails = details.filter(Boolean);
  const label = [title, ...shownDetails, badge?.label].filter(Boolean).join(', ');

  return (
    <DeletableRow label={label} style={isLargeText ? styles.column : styles.row} {...rowProps}>
      {!isLargeText && <SourceThumbnail kind={kind} fileName={fileName} />}
      <View style={isLargeText ? styles.columnLabels : styles.rowLabels}>
        <Text weight="semibold" numberOfLines={isLargeText ? LARGE_TEXT_TITLE_LINE_COUNT : 1}>
          {title}
        </Text>
        <View style={styles.details}>
          {shownDetails.map((detail, index) => (
            <Text key={detail} variant="secondary" color="secondaryText">
              {index < shownDetails.length - 1 ? `${detail} ·` : detail}
            </Text>
          ))}
        </View>
      </View>
      {badge && <Badge {...badge} />}
    </DeletableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rowLabels: { flex: 1 },
  column: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.md },
  columnLabels: { alignSelf: 'stretch' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
