import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

export function ScreenHeader({ title, left = <BackButton />, right }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <Text
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  rightSide: { justifyContent: 'flex-end' },
  title: { maxWidth: '65%' },
});
