import { useServices } from '../context/ServicesContext';
import { importSourceFile } from '../domain/sourceFiles';
import { useAddCapture } from './useAddCapture';

/** Returns `addFileCapture({ kind, uri }, captureFields)`, which resolves to the stored capture. */
export function useAddFileCapture() {
  const { files } = useServices();
  const addCapture = useAddCapture();

  return function addFileCapture(file, captureFields) {
    return importSourceFile(file, files, ({ fileName, pageCount }) =>
      addCapture({ ...captureFields, sourceKind: file.kind, sourceUri: fileName, pageCount }),
    );
  };
}
