import { classifySharedText, getSharedFileKind } from '../../src/native/shareKinds';
import { readBlobAsBase64 } from './blobs';

async function createFileItem(file) {
  const kind = getSharedFileKind({ mimeType: file.type, fileName: file.name });
  return { kind, name: file.name, base64: await readBlobAsBase64(file) };
}

/** Dropping files, text or a link on the page stands in for sharing them from another app. */
export function deliverDropsAsShares(incomingShares) {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', async (event) => {
    event.preventDefault();
    const droppedFiles = [...event.dataTransfer.files];
    const text = event.dataTransfer.getData('text/plain').trim();
    if (droppedFiles.length > 0) {
      await incomingShares.deliver(await Promise.all(droppedFiles.map(createFileItem)));
    } else if (text) {
      await incomingShares.deliver([classifySharedText(text)]);
    }
  });
}
