import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShowDialog } from '../../context/DialogContext';
import { useTheme } from '../../context/ThemeContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { radii, spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useExportOptions } from './useExportOptions';

/** Review's footer in one row: the `saveAction` button, and a menu of the export destinations. */
export function CompactActionRow({ saveAction, onExport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showDialog = useShowDialog();
  const actions = useExportOptions().map((option) => ({ ...option, variant: 'tinted' }));
  const title = t('calendar.actions.export');

  const [openMenu] = useExclusiveAction(async () => {
    const destination = await showDialog({ title, actions });
    if (destination !== null) {
      onExport(destination);
    }
  });

  return (
    <View style={styles.row}>
      <Button size="medium" style={styles.saveButton} {...saveAction} />
      <IconButton
        icon={Share}
        label={title}
        disabled={saveAction.disabled}
        style={[{ backgroundColor: colors.card }, styles.menuButton]}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
  menuButton: { width: 52, borderRadius: radii.card },
});
