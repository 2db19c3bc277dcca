import { useFocusEffect } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { getErrorCode } from '../domain/errors';
import { getLinkSource } from '../domain/sharedItems';
import { isRetryableErrorCode } from '../domain/sources';
import { useAddCapture } from './useAddCapture';
import { useAddFileCapture } from './useAddFileCapture';
import { useFormatError } from './useErrorReporting';

const DOWNLOAD_FILE_NAME = 'link-download';

/**
 * `importLink(url, captureFields)` resolves to the stored capture, or to null if the link was not
 * loaded. `cancelImport()` aborts the request for `loadingUrl`, as does leaving the screen.
 */
export function useImportLink({ onUseScreenshot }) {
  const { t } = useTranslation();
  const { extractor, files } = useServices();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const formatError = useFormatError();
  const addCapture = useAddCapture();
  const addFileCapture = useAddFileCapture();
  const abortControllerRef = useRef(null);
  const [loadingUrl, setLoadingUrl] = useState(null);

  const cancelImport = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelImport, [cancelImport]));

  async function addLinkCapture(url, captureFields) {
    abortControllerRef.current = new AbortController();
    const response = await extractor.fetchLink(url, { signal: abortControllerRef.current.signal });
    if (response.file === undefined) {
      return addCapture({ ...captureFields, ...getLinkSource(url, response) });
    }
    const uri = await files.writeCacheFile(DOWNLOAD_FILE_NAME, response.file, 'base64');
    return addFileCapture({ kind: response.kind, uri }, captureFields);
  }

  function showFailure(error) {
    const screenshotAction = { value: 'screenshot', label: t('sources.useScreenshot') };
    const retryActions = [
      { value: 'retry', label: t('common.retry') },
      { ...screenshotAction, variant: 'tinted' },
    ];
    return showDialog({
      title: t('inbox.linkFailed'),
      message: formatError(error),
      actions: isRetryableErrorCode(getErrorCode(error)) ? retryActions : [screenshotAction],
    });
  }

  async function importLink(url, captureFields) {
    if (!onlineManager.isOnline()) {
      showToast({ message: t('inbox.linkOffline'), isError: true });
      return null;
    }
    setLoadingUrl(url);
    try {
      return await addLinkCapture(url, captureFields).finally(() => setLoadingUrl(null));
    } catch (error) {
      const choice = getErrorCode(error) === 'request_cancelled' ? null : await showFailure(error);
      if (choice === 'screenshot') {
        onUseScreenshot();
      }
      return choice === 'retry' ? importLink(url, captureFields) : null;
    }
  }

  return { importLink, cancelImport, loadingUrl };
}
