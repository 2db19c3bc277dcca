import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { SourceImage } from '../sources/SourceImage';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SourceImagePreview({ fileName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const missingImageMessage = (
    <Text variant="secondary" color="secondaryText" style={styles.message}>
      {t('errors.source_missing')}
    </Text>
  );

  return (
    <Touchable
      label={t('review.source.openImage')}
      style={styles.preview}
      onPress={() => navigation.navigate('ImageViewer', { fileName })}
    >
      <SourceImage
        fileName={fileName}
        fallback={missingImageMessage}
        contentFit="contain"
        style={styles.image}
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
  message: { paddingRight: MIN_TOUCH_SIZE },
  expandIcon: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
