import { isSingleUrl } from '../domain/sources';
import { useAddCapture } from './useAddCapture';
import { useExclusiveAction } from './useExclusiveAction';
import { useImportLink } from './useImportLink';
import { useSourcePicker } from './useSourcePicker';

/**
 * `importText(text)` stores the text, or what a lone URL in it leads to, as a capture, and then calls
 * `onCaptureAdded(captureId)`.
 */
export function useImportPastedText(onCaptureAdded) {
  const addCapture = useAddCapture();
  const { openPicker, busyPickerName } = useSourcePicker(onCaptureAdded);
  const { importLink, loadingUrl } = useImportLink({
    onUseScreenshot: () => openPicker('pickImage'),
  });

  const [importText] = useExclusiveAction(async (text) => {
    const capture = isSingleUrl(text.trim())
      ? await importLink(text.trim())
      : await addCapture({ sourceKind: 'text', sourceText: text });
    if (capture !== null) {
      onCaptureAdded(capture.id);
    }
  });

  return { importText, isImporting: loadingUrl !== null || busyPickerName !== null };
}
