import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';

// On a narrower screen, or with larger text, the labels need the whole width of their buttons.
const MIN_WIDTH_WITH_ICONS = 360;

/** Calls `onSelect` with the destination `ics` or `google`. */
export function ExportButtons({ disabled, onSelect }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const sharedProps = { variant: 'secondary', size: 'medium', disabled, style: styles.button };

  return (
    <View style={styles.row}>
      <Button
        {...sharedProps}
        icon={hasIcons && Share}
        label={t('calendar.actions.exportIcs')}
        onPress={() => onSelect('ics')}
      />
      <Button
        {...sharedProps}
        icon={hasIcons && ExternalLink}
        label={t('calendar.actions.google')}
        onPress={() => onSelect('google')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
