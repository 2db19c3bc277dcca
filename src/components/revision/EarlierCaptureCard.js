import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useCaptureTitle } from '../../hooks/useCaptureTitle';
import { spacing } from '../../theme/metrics';
import { SourceThumbnail } from '../sources/SourceThumbnail';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function EarlierCaptureCard({ capture }) {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const title = useCaptureTitle(capture);

  return (
    <Card>
      <View style={styles.row}>
        <SourceThumbnail kind={capture.sourceKind} fileName={capture.sourceUri} />
        <View style={styles.labels}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {t('revision.earlierVersion', { date: formatShortDate(capture.captureDate) })}
          </Text>
        </View>
      </View>
      <Text variant="secondary" color="secondaryText" style={styles.explanation}>
        {t('revision.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  labels: { flex: 1 },
  explanation: { padding: spacing.md },
});
