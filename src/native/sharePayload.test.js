import { Directory, File, Paths } from 'expo-file-system';

import { createShareItems, deletePayloadFiles } from './sharePayload';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { MD5: 'MD5' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: require('node:crypto').randomUUID,
}));

const PDF_FIELDS = { mimeType: 'application/pdf', fileName: 'Rota #2.pdf' };

function createFile(uri, content = '%PDF-') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function createItems(payload) {
  return createShareItems(payload, new Directory(Paths.cache, 'staging'));
}

describe('createShareItems', () => {
  it('trims and hashes text', async () => {
    expect(await createItems({ text: ' Math 9:00\n' })).toEqual([
      {
        kind: 'text',
        text: 'Math 9:00',
        contentHash: 'MD5(Math 9:00)',
        uri: null,
        name: null,
        url: null,
        errorCode: null,
      },
    ]);
  });

  it.each([
    { text: 'https://example.org/agenda\n' },
    { weburls: [{ url: 'https://example.org/agenda', meta: '' }] },
    {
      weburls: [{ url: 'https://example.org/', meta: '{"pageUrl":"https://example.org/agenda"}' }],
    },
  ])('reads %j as a link', async (payload) => {
    expect(await createItems(payload)).toMatchObject([
      { kind: 'link', url: 'https://example.org/agenda' },
    ]);
  });

  it.each([{ text: null }, { text: ' ' }, { files: [] }])(
    'reports the empty payload %j as unsupported',
    async (payload) => {
      expect(await createItems(payload)).toMatchObject([
        { kind: 'unsupported', errorCode: 'unsupported_file' },
      ]);
    },
  );

  it('copies Android files of the same name from their content URIs', async () => {
    const sharedFiles = ['first', 'second'].map((content) => ({
      ...PDF_FIELDS,
      contentUri: createFile(`content://mail/${content}`, content).uri,
      filePath: '/mock/cache/Rota #2.pdf',
    }));
    const items = await createItems({ files: sharedFiles });
    expect(items.map(({ uri }) => new File(uri).textSync())).toEqual(['first', 'second']);
  });

  it("ignores the extra element of Android's single-file array", async () => {
    const sharedFile = { ...PDF_FIELDS, contentUri: createFile('content://mail/1').uri };
    expect(await createItems({ files: [sharedFile, ['type', 'file']] })).toMatchObject([
      { kind: 'pdf', name: 'Rota #2.pdf', contentHash: expect.stringMatching(/^[0-9a-f]{32}$/) },
    ]);
  });

  it('keeps the readable files of a share with unsupported and missing ones', async () => {
    const sharedFiles = [
      { path: 'file:///group/1.zip', mimeType: 'application/zip', fileName: 'Slides.zip' },
      { ...PDF_FIELDS, path: 'file:///group/missing.pdf' },
      { ...PDF_FIELDS, path: createFile('file:///group/2.pdf').uri },
    ];
    expect(await createItems({ files: sharedFiles })).toMatchObject([
      { kind: 'unsupported', name: 'Slides.zip', errorCode: 'unsupported_file' },
      { kind: 'unsupported', errorCode: 'source_missing' },
      { kind: 'pdf', errorCode: null },
    ]);
  });
});

describe('deletePayloadFiles', () => {
  it("deletes the module's copy in the Android cache", () => {
    const copy = createFile('file:///mock/cache/Rota%20%232.pdf');
    deletePayloadFiles({
      files: [{ contentUri: 'content://1', filePath: '/mock/cache/Rota #2.pdf' }],
    });
    expect(copy.exists).toBe(false);
  });

  it("keeps the user's own Android file", () => {
    const original = createFile('file:///storage/Rota.pdf');
    deletePayloadFiles({ files: [{ contentUri: 'content://1', filePath: '/storage/Rota.pdf' }] });
    expect(original.exists).toBe(true);
  });
});
