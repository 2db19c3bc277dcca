import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_ROW_COUNT = 3;

/** `duplicates` is a list of `{ id, title, startLabel }`. */
export function DuplicateList({ duplicates }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDuplicates = isExpanded ? duplicates : duplicates.slice(0, COLLAPSED_ROW_COUNT);
  const hasHiddenRows = shownDuplicates.length < duplicates.length;

  return (
    <View style={[styles.list, !hasHiddenRows && styles.complete]}>
      {shownDuplicates.map(({ id, title, startLabel }) => (
        <View key={id} accessible style={!isLargeText && styles.row}>
          <Text
            variant="secondary"
            weight="semibold"
            numberOfLines={2}
            style={!isLargeText && styles.title}
          >
            {title}
          </Text>
          <Text variant="secondary">{startLabel}</Text>
        </View>
      ))}
      {hasHiddenRows && (
        <TextButton
          color="warning"
          label={t('calendar.conflicts.duplicate.showAll', { total: duplicates.length })}
          style={styles.showAllButton}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  complete: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  showAllButton: { alignSelf: 'flex-start', marginTop: -spacing.xs, paddingHorizontal: 0 },
});
