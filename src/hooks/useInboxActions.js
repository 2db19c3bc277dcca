import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useLocale } from '../context/LocaleContext';
import { useStore } from '../context/StoreContext';
import { MAX_TEXT_LENGTH } from '../domain/limits';
import { getCaptureOrigin, getFileSource, getTextSource } from '../domain/sharedItems';
import { countCodePoints } from '../domain/text';
import { useAddCapture } from './useAddCapture';
import { useExclusiveAction } from './useExclusiveAction';
import { useImportLink } from './useImportLink';
import { useDeleteSharedItem } from './useSharedItems';

/** Imports and deletes shared items. An import ends with `onImported(captureId)`. */
export function useInboxActions({ onImported, onUseScreenshot }) {
  const { t } = useTranslation();
  const { timeZone } = useLocale();
  const store = useStore();
  const showDialog = useShowDialog();
  const addCapture = useAddCapture();
  const deleteSharedItem = useDeleteSharedItem();
  const { importLink, cancelImport, loadingUrl } = useImportLink({ onUseScreenshot });

  function confirmTruncation(text) {
    const lengthValues = { length: countCodePoints(text), maxLength: MAX_TEXT_LENGTH };
    return showDialog({
      title: t('inbox.textTooLong.title'),
      message: t('inbox.textTooLong.message', lengthValues),
      actions: [{ value: true, label: t('inbox.textTooLong.confirm') }],
    });
  }

  async function importText(text, captureFields) {
    const source = getTextSource(text);
    if (source.isSourceTruncated && !(await confirmTruncation(text))) {
      return null;
    }
    return addCapture({ ...captureFields, ...source });
  }

  /** Resolves to the stored capture, or to null if the item stays pending. */
  function addItemCapture(item) {
    const origin = getCaptureOrigin(item, timeZone);
    if (item.kind === 'link') {
      return importLink(item.url, origin);
    }
    if (item.kind === 'text') {
      return importText(item.text, origin);
    }
    return addCapture({ ...origin, ...getFileSource(item) });
  }

  const [importItem] = useExclusiveAction(async (item) => {
    const capture = await addItemCapture(item);
    if (capture !== null) {
      await store.sharedItems.finishImport(item.id);
      onImported(capture.id);
    }
  });

  function deleteItem(item) {
    if (item.kind === 'link' && item.url === loadingUrl) {
      cancelImport();
    }
    deleteSharedItem(item);
  }

  return { importItem, deleteItem, loadingUrl };
}
