import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useShowDialog } from '../../context/DialogContext';
import { useTheme } from '../../context/ThemeContext';
import { getSharedItemExcerpt, getSharedItemTitle } from '../../domain/sharedItems';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { SourceRow } from '../sources/SourceRow';
import { Button } from '../ui/Button';

export function SharedItemRow({ item, age, loadingUrl, onImport, onDelete }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showDialog = useShowDialog();
  const stackedStyle = useIsLargeText() && styles.stackedAccessory;
  const isLoading = item.kind === 'link' && item.url === loadingUrl;
  const kindName = t(`sources.kinds.${item.kind}`);
  const title = getSharedItemTitle(item) ?? kindName;
  const description = item.pageCount ? t('inbox.pageCount', { count: item.pageCount }) : kindName;

  async function showDetails() {
    const chosenAction = await showDialog({
      title: kindName,
      message: getSharedItemExcerpt(item),
      actions: [
        { value: onImport, label: t('inbox.import'), disabled: loadingUrl !== null },
        { value: onDelete, label: t('common.delete'), variant: 'secondary', icon: Trash2 },
      ],
    });
    chosenAction?.(item);
  }

  const spinner = (
    <ActivityIndicator color={colors.accent} style={[styles.spinner, stackedStyle]} />
  );
  const importButton = (
    <Button
      variant="tinted"
      size="small"
      label={t('inbox.import')}
      accessibilityLabel={t('inbox.importItem', { title })}
      disabled={loadingUrl !== null}
      style={[styles.importButton, stackedStyle]}
      onPress={() => onImport(item)}
    />
  );

  return (
    <SourceRow
      kind={item.kind}
      fileName={item.fileUri}
      title={title}
      details={isLoading ? [t('inbox.loadingLink')] : [description, item.sourceApp, age]}
      accessory={isLoading ? spinner : importButton}
      onPress={showDetails}
      onDelete={() => onDelete(item)}
    />
  );
}

const styles = StyleSheet.create({
  importButton: { marginRight: spacing.md },
  stackedAccessory: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  spinner: { marginHorizontal: spacing.xl },
});
