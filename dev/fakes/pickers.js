import { AppError } from '../../src/domain/errors';

/** A picker is cancelled unless `setNextFile` was called since the last pick. */
export function createFakePickers(files) {
  let nextFile = null;
  let pendingImage = null;
  let isCameraDenied = false;

  async function takeNextFile() {
    const file = nextFile;
    nextFile = null;
    return file;
  }

  return {
    setNextFile(file) {
      nextFile = files.addFile(file);
    },
    setPendingImage(file) {
      pendingImage = files.addFile(file);
    },
    denyCameraPermission() {
      isCameraDenied = true;
    },

    async takePhoto() {
      if (isCameraDenied) {
        throw new AppError('camera_permission_denied', 'Camera permission status=denied');
      }
      return takeNextFile();
    },
    pickImage: takeNextFile,
    pickPdf: takeNextFile,
    async getPendingImage() {
      const image = pendingImage;
      pendingImage = null;
      return image;
    },
  };
}
