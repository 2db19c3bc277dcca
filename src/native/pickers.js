import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../domain/errors';

// At the default quality of 1, an ordinary camera photo can exceed MAX_IMAGE_BYTE_COUNT.
const CAMERA_JPEG_QUALITY = 0.8;

let isDocumentPickerOpen = false;

function getPickedImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, name: asset.fileName ?? null } : null;
}

export const pickers = {
  async takePhoto() {
    const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      throw new AppError('camera_permission_denied', `Camera permission status=${status}`);
    }
    const options = { mediaTypes: ['images'], quality: CAMERA_JPEG_QUALITY };
    return getPickedImage(await ImagePicker.launchCameraAsync(options));
  },

  async pickImage() {
    return getPickedImage(await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] }));
  },

  async pickPdf() {
    // A concurrent call, as from a double tap, would make the native module throw.
    if (isDocumentPickerOpen) {
      return null;
    }
    isDocumentPickerOpen = true;
    try {
      const { canceled, assets } = await DocumentPicker.getDocumentAsync({
        type: 'application/pdf',
        copyToCacheDirectory: true,
      });
      return canceled ? null : { uri: assets[0].uri, name: assets[0].name };
    } finally {
      isDocumentPickerOpen = false;
    }
  },

  async getPendingImage() {
    return getPickedImage(await ImagePicker.getPendingResultAsync());
  },
};
