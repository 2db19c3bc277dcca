import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ZoomableImage } from '../components/review/ZoomableImage';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { spacing } from '../theme/metrics';

/** Route params: `fileName` of a source image. Unlike `Screen`, it fills a tablet's width. */
export function ImageViewerScreen({ route }) {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenHeader title={t('review.image.title')} />
      <ZoomableImage fileName={route.params.fileName} />
      <Text variant="secondary" color="secondaryText" align="center" style={styles.hint}>
        {t('review.image.hint')}
      </Text>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hint: { padding: spacing.md },
});
