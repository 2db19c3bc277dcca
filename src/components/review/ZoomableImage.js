import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { spacing } from '../../theme/metrics';
import { SourceImage } from '../sources/SourceImage';
import { Text } from '../ui/Text';

// A double tap zooms to this scale.
const MAX_SCALE = 4;

/** A source image fitted to the free space, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ fileName }) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [containerSize, setContainerSize] = useState(windowSize);
  const [aspectRatio, setAspectRatio] = useState(1);

  const missingImageMessage = (
    <Text color="secondaryText" align="center" style={styles.message}>
      {t('errors.source_missing')}
    </Text>
  );

  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <ResumableZoom extendGestures maxScale={MAX_SCALE}>
        <SourceImage
          accessible
          accessibilityLabel={t('review.image.title')}
          fileName={fileName}
          fallback={missingImageMessage}
          // An image decoded at its fitted size would blur when zoomed.
          allowDownscaling={false}
          contentFit="contain"
          style={fitContainer(aspectRatio, containerSize)}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  message: { padding: spacing.xxl },
});
