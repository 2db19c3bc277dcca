import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShowDialog } from '../../context/DialogContext';
import { getSharedItemExcerpt, getSharedItemTitle } from '../../domain/sharedItems';
import { spacing } from '../../theme/metrics';
import { SourceRow } from '../sources/SourceRow';
import { Button } from '../ui/Button';

export function SharedItemRow({ item, age, importingItemId, onImport, onDelete }) {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const kindName = t(`sources.kinds.${item.kind}`);
  const title = getSharedItemTitle(item) ?? kindName;
  const description = item.pageCount ? t('inbox.pageCount', { count: item.pageCount }) : kindName;

  async function showDetails() {
    const chosenAction = await showDialog({
      title: kindName,
      message: getSharedItemExcerpt(item),
      actions: [
        { value: onImport, label: t('inbox.import'), disabled: importingItemId !== null },
        { value: onDelete, label: t('common.delete'), variant: 'destructive' },
      ],
    });
    chosenAction?.(item);
  }

  const importButton = (
    <Button
      variant="tinted"
      size="small"
      label={t('inbox.import')}
      accessibilityLabel={t('inbox.importItem', { title })}
      isLoading={importingItemId === item.id}
      disabled={importingItemId !== null}
      style={styles.importButton}
      onPress={() => onImport(item)}
    />
  );

  return (
    <SourceRow
      kind={item.kind}
      fileName={item.fileUri}
      title={title}
      details={[description, item.sourceApp, age]}
      accessory={importButton}
      onPress={showDetails}
      onDelete={() => onDelete(item)}
    />
  );
}

const styles = StyleSheet.create({
  importButton: { marginRight: spacing.md },
});
