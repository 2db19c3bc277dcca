import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { files } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

const PICKED_URI = 'file:///mock/cache/picked';

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: await files.writeCacheFile('encoded.jpg', 'jpeg') })),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => files.writeCacheFile('picked', '%PDF-'));

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteAllFiles();
});

it('decodes base64 content when writing', async () => {
  const uri = await files.writeCacheFile('link.pdf', 'JVBERi0=', 'base64');
  expect(await files.getByteCount(uri)).toBe(5);
});

it.each(['getByteCount', 'readBase64', 'importImage', 'importPdf'])(
  '%s rejects with source_missing for a missing file',
  async (methodName) => {
    await expect(files[methodName]('file:///mock/cache/missing')).rejects.toMatchObject({
      code: 'source_missing',
    });
  },
);

describe('importPdf', () => {
  it('copies the file to the sources directory and returns its relative name', async () => {
    expect(await files.importPdf(PICKED_URI)).toBe('uuid.pdf');
    expect(files.getSourceUri('uuid.pdf')).toBe('file:///mock/document/sources/uuid.pdf');
    expect(await files.readBase64(files.getSourceUri('uuid.pdf'))).toBe('JVBERi0=');
  });

  it('rejects with storage_full and leaves no partial file on a full disk', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
      destination.write('%P');
      throw new Error('write failed: ENOSPC');
    });
    await expect(files.importPdf(PICKED_URI)).rejects.toMatchObject({ code: 'storage_full' });
    expect(new Directory(Paths.document, 'sources').list()).toEqual([]);
  });
});

describe('importImage', () => {
  it('stores the re-encoded JPEG, not the original', async () => {
    const { image } = mockDecodedImage(1170, 2532);
    expect(await files.importImage(PICKED_URI)).toBe('uuid.jpeg');
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    expect(await new File(files.getSourceUri('uuid.jpeg')).text()).toBe('jpeg');
  });

  it('keeps the alpha channel of a PNG on Android by encoding it as WebP', async () => {
    const { image } = mockDecodedImage(1170, 2532);
    const pngUri = await files.writeCacheFile('picked', 'iVBORw0KGgo=', 'base64');
    await files.importImage(pngUri);
    const expectedFormat = Platform.select({ ios: 'jpeg', android: 'webp' });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: expectedFormat, compress: 0.85 });
  });

  it.each([
    [640, 480, []],
    [1080, 7000, []],
    [1080, 12_000, [{ width: 848 }]],
    [8064, 6048, [{ width: 3265 }]],
  ])('resizes %i × %i pixels with %j', async (width, height, expectedSizes) => {
    const { context } = mockDecodedImage(width, height);
    await files.importImage(PICKED_URI);
    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  });

  it('releases the original and the resized bitmap', async () => {
    const { image, context } = mockDecodedImage(8064, 6048);
    await files.importImage(PICKED_URI);
    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(2);
  });

  it('rejects with unsupported_file when the image cannot be decoded', async () => {
    const { context } = mockDecodedImage(1, 1);
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
    await expect(files.importImage(PICKED_URI)).rejects.toMatchObject({ code: 'unsupported_file' });
  });
});

it('deletes a source, and succeeds when it is already deleted', async () => {
  await files.importPdf(PICKED_URI);
  await files.deleteSource('uuid.pdf');
  await files.deleteSource('uuid.pdf');
  expect(new File(files.getSourceUri('uuid.pdf')).exists).toBe(false);
});

describe('deleteCacheFile', () => {
  it('deletes a file in the cache directory', async () => {
    await files.deleteCacheFile(PICKED_URI);
    expect(new File(PICKED_URI).exists).toBe(false);
  });

  it('keeps a file outside the cache directory', async () => {
    const uri = files.getSourceUri(await files.importPdf(PICKED_URI));
    await files.deleteCacheFile(uri);
    expect(new File(uri).exists).toBe(true);
  });
});

it('deletes all sources and cache files', async () => {
  await files.importPdf(PICKED_URI);
  await files.deleteAllFiles();
  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});

describe('listEarlierSources', () => {
  it('is empty before the sources directory exists', async () => {
    expect(await files.listEarlierSources()).toEqual([]);
  });

  it('omits a file imported since launch', async () => {
    await files.importPdf(PICKED_URI);
    new File(files.getSourceUri('earlier.pdf')).write('%PDF-');

    expect(await files.listEarlierSources()).toEqual(['earlier.pdf']);
  });
});
