import { Image } from 'expo-image';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { SourceAppIllustration } from './SourceAppIllustration';
import { TapHighlight } from './TapHighlight';

function ShareTarget({ icon, label, isHighlighted = false }) {
  return (
    <View style={styles.target}>
      <View style={styles.targetIcon}>
        {isHighlighted ? (
          <TapHighlight>
            <Image source={appIcon} style={styles.appIcon} />
          </TapHighlight>
        ) : (
          <IconTile icon={icon} size="medium" />
        )}
      </View>
      <Text
        variant="badge"
        weight={isHighlighted ? 'bold' : 'regular'}
        color={isHighlighted ? 'text' : 'secondaryText'}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </View>
  );
}

export function ShareSheetIllustration({ sourceApp }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <SourceAppIllustration sourceApp={sourceApp}>
      <View style={[{ backgroundColor: colors.background }, styles.sheet]}>
        <View style={[{ backgroundColor: colors.divider }, styles.handle]} />
        <View style={styles.targets}>
          <ShareTarget icon={MessageCircle} label={t('guide.messagesApp')} />
          <ShareTarget label={t('common.appName')} isHighlighted />
          <ShareTarget icon={Mail} label={t('guide.sourceApps.mail')} />
        </View>
      </View>
    </SourceAppIllustration>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignSelf: 'center', width: spacing.xxl, height: spacing.xs, borderRadius: radii.full },
  appIcon: { width: 52, height: 52, borderRadius: radii.card },
  targets: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', gap: spacing.xs },
  targetIcon: { height: 64, justifyContent: 'center' },
});
