import { File, handleUpload, Paths } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Video } from 'react-native-compressor';
import { findUnsavedCapture } from './capture-files';
import { compressor } from './compressor';
import { dataDirectory, prepareDirectories } from './directories';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';
import { mediaStore } from './media-store';
import { incomingShare, shareSheet } from './sharing';

jest.mock('expo-file-system', () => require('../../../test/native-modules/expo-file-system'));
jest.mock('expo-file-system/legacy', () => {
  const { readdir } = require('node:fs/promises');
  const { fileURLToPath } = require('node:url');
  return {
    FileSystemSessionType: {},
    createDownloadResumable: jest.fn(),
    readDirectoryAsync: (uri) => readdir(fileURLToPath(uri)),
  };
});
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  shareAsync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    hash: async (path, algorithm) => require('node:crypto').hash(algorithm, require('node:fs').readFileSync(path)),
  },
}));
// A video file holds its duration as text. An empty one has no video track.
jest.mock('react-native-compressor', () => {
  const readDuration = (uri) => Number(new (require('expo-file-system').File)(uri).textSync());
  return {
    Video: { compress: jest.fn(), cancelCompression: jest.fn() },
    getVideoMetaData: (uri) => new Promise((resolve) => readDuration(uri) && resolve({ duration: readDuration(uri) })),
    createVideoThumbnail: async (uri) =>
      readDuration(uri) ? { path: '/missing/thumbnail.jpeg' } : Promise.reject(new Error('no track')),
  };
});

const rootDirectory = Paths.cache.parentDirectory;

beforeEach(() => jest.clearAllMocks());
afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));
afterAll(() => rootDirectory.delete());

function createFile(directory, name, content = 'content') {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

describe('fileSystem', () => {
  it('moves a capture out of the cache directory', async () => {
    const capture = createFile(Paths.cache, 'Camera/1.jpg');

    await fileSystem.importFile(capture.uri, 'user/uploads/1.jpg');

    expect(await fileSystem.getSizeBytes(capture.uri)).toBeNull();
    expect(await fileSystem.getSizeBytes(fileSystem.getUri('user/uploads/1.jpg'))).toBe(7);
  });

  it('leaves any other source in place', async () => {
    const source = createFile(dataDirectory, 'user/cache/plan.pdf');

    await fileSystem.importFile(source.uri, 'user/uploads/2.pdf');

    expect(source.exists).toBe(true);
  });

  it('hashes a file whose URI is percent-encoded', async () => {
    createFile(dataDirectory, 'abc.txt', 'abc');

    expect(await fileSystem.computeSha256('abc.txt')).toMatch(/^ba7816bf/);
  });

  it('deletes a directory with its content, and accepts a missing path', async () => {
    const file = createFile(dataDirectory, 'other/cache/1.jpg');

    await fileSystem.deletePath('other/cache');
    await fileSystem.deletePath('other/cache');

    expect(file.exists).toBe(false);
  });

  it.each([
    ['listed', ['listed/1.jpg']],
    ['missing', []],
  ])('lists the directory "%s" as %j', async (directoryPath, expectedPaths) => {
    createFile(dataDirectory, 'listed/1.jpg');

    expect(await fileSystem.listFiles(directoryPath)).toEqual(expectedPaths);
  });

  it.each([
    ['an error status', async () => ({ status: 403 }), { value: 403 }],
    ['a dropped connection', () => Promise.reject(new Error('unexpected end of stream')), { status: 'rejected' }],
    ['a cancellation by the system', async () => null, { status: 'rejected' }],
  ])('settles a download after %s', async (_event, downloadAsync, expectedResult) => {
    createDownloadResumable.mockReturnValue({ downloadAsync, cancelAsync: jest.fn() });

    expect(await Promise.allSettled([fileSystem.downloadFile({ path: 'plan.pdf' })])).toMatchObject([expectedResult]);
  });

  it('excludes the data directory from the backup on iOS only', async () => {
    await prepareDirectories();

    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
      Platform.select({ ios: [[expect.stringMatching(/^\/.*Documents\/data$/)]], android: [] }),
    );
  });
});

describe('findUnsavedCapture', () => {
  const audioDirectoryName = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });
  const content = 'x'.repeat(10_000);

  it("finds a video in the camera's directory", async () => {
    const { uri } = createFile(Paths.cache, 'Camera/1.mov', content);

    expect(await findUnsavedCapture('video', 0)).toEqual({ uri, fileName: '1.mov', mimeType: 'video/quicktime' });
  });

  it.each([
    ['of another kind', '1.jpg', content, 0],
    ['with only a header', '1.mp4', 'ftyp', 0],
    ['from before the capture', '1.mp4', content, Infinity],
  ])('ignores a file %s', async (_description, name, fileContent, startTime) => {
    createFile(Paths.cache, `Camera/${name}`, fileContent);

    expect(await findUnsavedCapture('video', startTime)).toBeNull();
  });

  it('finds an audio recording', async () => {
    const { uri } = createFile(Paths.cache, `${audioDirectoryName}/1.aac`, content);

    expect(await findUnsavedCapture('audio', 0)).toMatchObject({ uri, mimeType: 'audio/aac' });
  });
});

describe('mediaStore', () => {
  async function sendRange(content, offsetBytes, isDetached = true) {
    createFile(dataDirectory, 'upload.bin', content);
    handleUpload.mockResolvedValue({ status: 409, body: 'conflict', headers: {} });
    const request = {
      uploadId: 'id',
      path: 'upload.bin',
      offsetBytes,
      totalBytes: content.length,
      isDetached,
      onDetach: jest.fn(),
    };
    return { ...request, response: await mediaStore.sendRange(request), upload: handleUpload.mock.calls[0][0] };
  }

  it('sends the bytes from the offset as a PATCH in the background session', async () => {
    expect((await sendRange('0123456789', 6)).upload).toMatchObject({
      body: '6789',
      httpMethod: 'PATCH',
      sessionType: 'background',
    });
  });

  it('submits all remaining bytes of a detached transfer', async () => {
    const { upload, onDetach } = await sendRange('x'.repeat(30_000_001), 1);

    expect([upload.body.length, onDetach.mock.calls.length]).toEqual([30_000_000, 1]);
  });

  it('sends one chunk of any other transfer, outside the background session', async () => {
    const { upload, onDetach } = await sendRange('x'.repeat(20_000_000), 0, false);

    expect([upload.body.length, upload.sessionType, onDetach.mock.calls.length]).toEqual([2 ** 24, 'foreground', 0]);
  });

  it('returns an error status, and deletes the copy but not the file', async () => {
    const { response } = await sendRange('0123456789', 6);

    expect(response).toEqual({ status: 409, body: 'conflict' });
    expect([new File(Paths.cache, 'upload-ranges/id').exists, new File(dataDirectory, 'upload.bin').exists]).toEqual([
      false,
      true,
    ]);
  });
});

describe('compressor', () => {
  function compressVideo(outputContent) {
    Video.compress.mockResolvedValue(createFile(rootDirectory, 'tmp/output.mp4', outputContent).uri);
    return compressor.compressVideo(createFile(dataDirectory, 'input.mov', '60').uri);
  }

  it('asks for 1080p and returns the output in the cache directory', async () => {
    expect(await compressVideo('59.9')).toContain(Paths.cache.uri);
    expect(Video.compress.mock.calls[0][1]).toMatchObject({ compressionMethod: 'manual', maxSize: 1920 });
  });

  it.each([
    ['has no video track', ''],
    ['is cut short', '20'],
  ])('refuses an output that %s', async (_fault, outputContent) => {
    await expect(compressVideo(outputContent)).rejects.toThrow();
  });

  it('cancels an encoder that makes no progress, and only then starts the next', async () => {
    jest.useFakeTimers();
    Video.compress.mockReturnValueOnce(new Promise(() => undefined));
    const results = Promise.allSettled([compressVideo('60'), compressVideo('60')]);

    await jest.advanceTimersByTimeAsync(60_000);
    jest.useRealTimers();

    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
    expect(Video.cancelCompression.mock.invocationCallOrder[0]).toBeLessThan(
      Video.compress.mock.invocationCallOrder[1],
    );
  });

  it('leaves the input in place when the module returns it unchanged', async () => {
    const input = createFile(dataDirectory, 'small.mp4', '60');
    Video.compress.mockResolvedValue(input.uri);

    await compressor.compressVideo(input.uri);

    expect(input.exists).toBe(true);
  });
});

describe('filePicker', () => {
  it('asks for the original files, and returns none when it is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickMedia('multiple')).toEqual([]);
    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });
});

describe('takeUndeliveredMedia', () => {
  it.each([
    ['nothing', null, []],
    ['an error', { code: 'E_FAILED', message: 'failed' }, []],
    ['a photo', { assets: [{ uri: 'file:///1.jpeg', fileName: null }] }, [{ fileName: '1.jpeg' }]],
  ])('reads a pending result that holds %s', async (_description, result, expectedFiles) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await filePicker.takeUndeliveredMedia()).toMatchObject(expectedFiles);
  });
});

describe('sharing', () => {
  it('returns a shared link as text without requesting it', async () => {
    Sharing.getSharedPayloads.mockReturnValue([{ shareType: 'url', value: 'https://example.com' }]);

    expect(await incomingShare.getContent()).toEqual({ texts: ['https://example.com'], files: [] });
    expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it.each([
      ['file', 'application/pdf'],
      ['text', 'text/csv'],
    ])('copies a shared file with shareType %s and mimeType %s', async (shareType, mimeType) => {
      Sharing.getSharedPayloads.mockReturnValue([{ shareType, mimeType, value: 'content://downloads/1' }]);
      Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([
        { shareType, contentUri: 'file:/cache/a%20b', originalName: 'a b', contentMimeType: mimeType },
      ]);

      expect(await incomingShare.getContent()).toEqual({
        texts: [],
        files: [{ uri: 'file:///cache/a%20b', fileName: 'a b', mimeType }],
      });
    });
  } else {
    it('returns a file that was shared together with a link, also offline', async () => {
      Sharing.getSharedPayloads.mockReturnValue([
        { shareType: 'url', value: 'https://example.com' },
        { shareType: 'file', mimeType: 'application/pdf', value: 'file:///group/a%20b.pdf' },
      ]);
      Sharing.getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('The Internet connection is offline'));

      expect(await incomingShare.getContent()).toEqual({
        texts: ['https://example.com'],
        files: [{ uri: 'file:///group/a%20b.pdf', fileName: 'a b.pdf', mimeType: 'application/pdf' }],
      });
    });
  }

  it('offers a file under its name, which cannot leave the export directory', async () => {
    const { uri } = createFile(dataDirectory, 'version.pdf');

    await shareSheet.shareFile({ uri, fileName: '../Prüfung 100%.pdf', mimeType: 'application/pdf' });

    expect(decodeURI(Sharing.shareAsync.mock.calls[0][0])).toMatch(/Caches\/export\/_\._Prüfung 100_\.pdf$/);
  });
});
