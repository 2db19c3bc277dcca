import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const TILES_BY_KIND = {
  added: { icon: Plus, tone: 'success' },
  changed: { icon: Pencil, tone: 'accent' },
  removed: { icon: Minus, tone: 'error' },
};

export function ChangeHeading({ kind, count }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconTile {...TILES_BY_KIND[kind]} />
      <Text role="heading" variant="heading" style={styles.title}>
        {t(`revision.kinds.${kind}`)}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {t('common.eventCount', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
