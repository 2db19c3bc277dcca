import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { usePendingItems } from '../../hooks/useSharedItems';
import { COMPACT_MAX_FONT_SCALE, radii } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MAX_BADGE_COUNT = 99;

export function InboxButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = usePendingItems().items.length;

  return (
    <IconButton
      icon={Inbox}
      label={t('home.inbox', { count })}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View style={[{ backgroundColor: colors.accent }, styles.badge]}>
          <Text variant="badge" color="onAccent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
});
