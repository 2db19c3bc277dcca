import { StyleSheet, View } from 'react-native';

import { useCaptureTitle } from '../../hooks/useCaptureTitle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { SourceThumbnail } from '../sources/SourceThumbnail';
import { Text } from '../ui/Text';

/** A card row with the capture's thumbnail, title and `subtitle`, followed by `children`. */
export function CaptureSummary({ capture, subtitle, titleLineCount, children }) {
  const title = useCaptureTitle(capture);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && <SourceThumbnail kind={capture.sourceKind} fileName={capture.sourceUri} />}
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={titleLineCount}>
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  labels: { flex: 1 },
});
