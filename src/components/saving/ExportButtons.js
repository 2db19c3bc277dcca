import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';

/** Calls `onSelect` with the destination `ics` or `google`. */
export function ExportButtons({ disabled, onSelect }) {
  const { t } = useTranslation();
  const sharedProps = { variant: 'secondary', size: 'medium', disabled, style: styles.button };

  return (
    <View style={styles.row}>
      <Button
        {...sharedProps}
        icon={Share}
        label={t('calendar.actions.exportIcs')}
        onPress={() => onSelect('ics')}
      />
      <Button
        {...sharedProps}
        icon={ExternalLink}
        label={t('calendar.actions.google')}
        onPress={() => onSelect('google')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: 0 },
});
