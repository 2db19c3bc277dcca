import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { getErrorCode } from '../domain/errors';
import { getFileTitle } from '../domain/sources';
import { useAddFileCapture } from './useAddFileCapture';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * `openPicker(pickerName)` calls that method of the `pickers` service, stores the chosen file as a
 * capture and calls `onCaptureAdded(captureId)`. `busyPickerName` is set while the file is stored.
 */
export function useSourcePicker(onCaptureAdded) {
  const { t } = useTranslation();
  const { pickers, systemSettings } = useServices();
  const showDialog = useShowDialog();
  const addFileCapture = useAddFileCapture();
  const [busyPickerName, setBusyPickerName] = useState(null);

  async function offerCameraAlternatives() {
    const choice = await showDialog({
      title: t('sources.cameraDenied.title'),
      message: t('sources.cameraDenied.message'),
      actions: [
        { value: 'settings', label: t('common.openSettings') },
        { value: 'library', label: t('sources.chooseFromLibrary'), variant: 'tinted' },
      ],
    });
    if (choice === 'settings') {
      await systemSettings.openAppSettings();
    }
    return choice === 'library' ? pickers.pickImage() : null;
  }

  async function pickFile(pickerName) {
    try {
      return await pickers[pickerName]();
    } catch (error) {
      if (getErrorCode(error) === 'camera_permission_denied') {
        return offerCameraAlternatives();
      }
      throw error;
    }
  }

  const [openPicker] = useExclusiveAction(async (pickerName) => {
    const file = await pickFile(pickerName);
    if (file === null) {
      return;
    }
    setBusyPickerName(pickerName);
    try {
      const kind = pickerName === 'pickPdf' ? 'pdf' : 'image';
      const title = getFileTitle(kind, file.name);
      const capture = await addFileCapture({ kind, uri: file.uri }, { title });
      onCaptureAdded(capture.id);
    } finally {
      setBusyPickerName(null);
    }
  });

  return { openPicker, busyPickerName };
}
