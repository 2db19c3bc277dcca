import { PDFDocument } from '@cantoo/pdf-lib';

import { createFakeFiles } from '../../dev/fakes/files';
import { drawTextPdf } from '../../dev/sampleFiles';
import { importSourceFile } from './sourceFiles';

function importFile(kind, fileFields) {
  const files = createFakeFiles();
  const { uri } = files.addFile({ name: 'source', ...fileFields });
  return importSourceFile({ kind, uri }, files, (storedFile) => storedFile);
}

async function createEncryptedPdf({ useObjectStreams }) {
  const document = await PDFDocument.load(await drawTextPdf(['a', 'b']));
  document.encrypt({ userPassword: 'user', ownerPassword: 'owner' });
  return document.saveAsBase64({ useObjectStreams });
}

it.each([
  ['image', 10_485_760, 'source-1.jpg'],
  ['pdf', 20_971_520, 'source-1.pdf'],
])('accepts kind=%s at the limit of %i bytes', async (kind, byteCount, fileName) => {
  expect(await importFile(kind, { byteCount })).toMatchObject({ fileName });
});

it('accepts a PDF of 20 pages', async () => {
  const base64 = await drawTextPdf(Array(20).fill('Page'));

  expect(await importFile('pdf', { base64 })).toMatchObject({ pageCount: 20 });
});

it('leaves a malformed PDF for the server to judge', async () => {
  expect(await importFile('pdf', { base64: btoa('%PDF-1.7') })).toMatchObject({ pageCount: null });
});

it.each([true, false])(
  'accepts an encrypted PDF with useObjectStreams=%s',
  async (useObjectStreams) => {
    const base64 = await createEncryptedPdf({ useObjectStreams });

    expect(await importFile('pdf', { base64 })).toMatchObject({ fileName: 'source-1.pdf' });
  },
);
