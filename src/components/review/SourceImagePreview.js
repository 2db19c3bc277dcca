import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { SourceImage } from '../sources/SourceImage';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SourceImagePreview({ fileName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasLoadError, setHasLoadError] = useState(false);

  if (hasLoadError) {
    return (
      <Text variant="secondary" color="secondaryText" style={styles.preview}>
        {t('errors.source_missing')}
      </Text>
    );
  }
  return (
    <Touchable
      label={t('review.source.openImage')}
      style={styles.preview}
      onPress={() => navigation.navigate('ImageViewer', { fileName })}
    >
      <SourceImage
        fileName={fileName}
        accessibilityLabel={t('review.image.title')}
        contentFit="contain"
        style={styles.image}
        onError={() => setHasLoadError(true)}
      />
      <View style={styles.expandIcon}>
        <IconTile icon={Maximize2} tone="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md },
  image: { aspectRatio: 3 / 2 },
  expandIcon: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
