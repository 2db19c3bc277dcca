import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme/metrics';
import { CaptureSummary } from '../captures/CaptureSummary';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function EarlierCaptureCard({ capture }) {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const subtitle = t('revision.earlierVersion', { date: formatShortDate(capture.captureDate) });

  return (
    <Card>
      <CaptureSummary capture={capture} subtitle={subtitle} titleLineCount={2} />
      <Text variant="secondary" color="secondaryText" style={styles.explanation}>
        {t('revision.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.md },
});
