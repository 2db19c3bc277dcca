import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const IMAGE_RESULT = { canceled: false, assets: [{ uri: 'file:///1.heic', fileName: 'IMG_1' }] };
const PDF_RESULT = { canceled: false, assets: [{ uri: 'file:///2.pdf', name: 'Rota.pdf' }] };
const CANCELLED_RESULT = { canceled: true, assets: null };

beforeEach(() => jest.resetAllMocks());

it('opens the camera once the permission is granted', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(IMAGE_RESULT);
  expect(await pickers.takePhoto()).toEqual({ uri: 'file:///1.heic', name: 'IMG_1' });
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 0.8,
  });
});

it('rejects with camera_permission_denied without opening the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'camera_permission_denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('opens the library without a permission prompt', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(IMAGE_RESULT);
  expect(await pickers.pickImage()).toEqual({ uri: 'file:///1.heic', name: 'IMG_1' });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('picks a PDF', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue(PDF_RESULT);
  expect(await pickers.pickPdf()).toEqual({ uri: 'file:///2.pdf', name: 'Rota.pdf' });
  expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    copyToCacheDirectory: true,
  });
});

it('opens one document picker for concurrent calls', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue(PDF_RESULT);
  const [, secondResult] = await Promise.all([pickers.pickPdf(), pickers.pickPdf()]);
  expect(secondResult).toBeNull();
  expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['pickImage', ImagePicker.launchImageLibraryAsync],
  ['pickPdf', DocumentPicker.getDocumentAsync],
])('%s returns null when cancelled', async (methodName, launchPicker) => {
  launchPicker.mockResolvedValue(CANCELLED_RESULT);
  expect(await pickers[methodName]()).toBeNull();
});

it.each([
  [IMAGE_RESULT, { uri: 'file:///1.heic', name: 'IMG_1' }],
  [{ code: 'ERR_PICKER', message: 'Failed' }, null],
  [null, null],
])('maps the pending result %j', async (result, expectedImage) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await pickers.getPendingImage()).toEqual(expectedImage);
});
