import { useServices } from '../context/ServicesContext';
import { importSourceFile } from '../domain/sourceFiles';
import { useAddCapture } from './useAddCapture';

/**
 * Returns `addFileCapture({ kind, uri }, captureFields)`, which resolves to the stored capture. It
 * deletes the cache file at `uri`, which would otherwise outlive the capture.
 */
export function useAddFileCapture() {
  const { files } = useServices();
  const addCapture = useAddCapture();

  return async function addFileCapture(file, captureFields) {
    try {
      return await importSourceFile(file, files, ({ fileName, pageCount }) =>
        addCapture({ ...captureFields, sourceKind: file.kind, sourceUri: fileName, pageCount }),
      );
    } finally {
      await files.deleteCacheFile(file.uri);
    }
  };
}
