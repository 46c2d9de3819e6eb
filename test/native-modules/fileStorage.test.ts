import * as fileSystem from '@test/native-modules/support/mockFileSystem';
import { createNativeError } from '@test/native-modules/support/nativeEvents';
import { createFileStorage } from '@/native-modules/createFileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/mockFileSystem'));

const BYTES = new Uint8Array([1, 2, 3]);
const URL = 'https://search.frieze.example/sun.png';
const { files } = fileSystem;

function mockDownloadResponse(statusCode: number): void {
  fileSystem.downloadFile.mockImplementationOnce(({ toFile }) => {
    files.set(toFile, 'response');
    return { jobId: 1, promise: Promise.resolve({ statusCode }) };
  });
}

beforeEach(() => {
  files.clear();
  fileSystem.directories.clear();
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('writeFile', () => {
  it('creates the parent directories', async () => {
    await createFileStorage().writeFile('thumbnails/a.jpg', BYTES);

    expect([...files]).toEqual([['/App Data/media/thumbnails/a.jpg', 'AQID']]);
  });

  it('replaces an existing file', async () => {
    files.set('/App Data/media/a.jpg', 'old');

    await createFileStorage().writeFile('a.jpg', BYTES);

    expect([...files]).toEqual([['/App Data/media/a.jpg', 'AQID']]);
  });

  it('excludes the media directory from iCloud backup', async () => {
    await createFileStorage().writeFile('a.jpg', BYTES);

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/App Data/media', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('keeps only the old file when the disk fills during a write', async () => {
    files.set('/App Data/media/a.jpg', 'old');
    fileSystem.writeFile.mockImplementationOnce(async (path) => {
      files.set(path, 'partial');
      throw createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
    });

    const write = createFileStorage().writeFile('a.jpg', BYTES);

    await expect(write).rejects.toMatchObject({ code: 'storage-full' });
    expect([...files]).toEqual([['/App Data/media/a.jpg', 'old']]);
  });

  it.each([
    { freeSpace: 4096, code: 'storage-full' },
    { freeSpace: 1e10, code: 'unknown' },
  ])(
    'reports an unexplained failure with $freeSpace bytes free as $code',
    async ({ freeSpace, code }) => {
      fileSystem.writeFile.mockRejectedValueOnce(createNativeError('ENOENT'));
      fileSystem.getFSInfo.mockResolvedValueOnce({ freeSpace });

      await expect(createFileStorage().writeFile('a.jpg', BYTES)).rejects.toMatchObject({ code });
    }
  );

  it('removes what an interrupted write left in an earlier launch', async () => {
    files.set('/App Data/media/.temporary/1', 'partial');

    await createFileStorage().writeFile('a.jpg', BYTES);

    expect([...files.keys()]).toEqual(['/App Data/media/a.jpg']);
  });
});

describe('getUri', () => {
  it('returns a percent-encoded file URI', () => {
    expect(createFileStorage().getUri('shelf/#1.jpg')).toBe(
      'file:///App%20Data/media/shelf/%231.jpg'
    );
  });
});

describe('importFile', () => {
  it.each([
    { sourceUri: 'file:///group/caf%C3%A9%201.jpg', source: '/group/café 1.jpg' },
    { sourceUri: 'content://media/image%3A7', source: 'content://media/image%3A7' },
  ])('copies $sourceUri', async ({ sourceUri, source }) => {
    files.set(source, 'photo');

    await createFileStorage().importFile(sourceUri, 'shelf/a.jpg');

    expect(files.get('/App Data/media/shelf/a.jpg')).toBe('photo');
  });

  it('copies a URI that getUri returned', async () => {
    const storage = createFileStorage();
    await storage.writeFile('a.jpg', BYTES);

    await storage.importFile(storage.getUri('a.jpg'), 'b.jpg');

    expect(await storage.hasFile('b.jpg')).toBe(true);
  });

  it('rejects a missing source with not-found', async () => {
    const copy = createFileStorage().importFile('file:///missing.jpg', 'a.jpg');

    await expect(copy).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('downloadFile', () => {
  it('stores a successful response', async () => {
    mockDownloadResponse(200);

    await createFileStorage().downloadFile(URL, 'stickers/sun.png');

    expect([...files]).toEqual([['/App Data/media/stickers/sun.png', 'response']]);
  });

  it('sends no header that identifies the device', async () => {
    mockDownloadResponse(200);

    await createFileStorage().downloadFile(URL, 'sun.png');

    expect(fileSystem.downloadFile.mock.lastCall[0].headers).toEqual({
      'User-Agent': 'Frieze',
      'Accept-Language': 'en',
    });
  });

  it('stores nothing for an HTTP error', async () => {
    mockDownloadResponse(404);

    const download = createFileStorage().downloadFile(URL, 'sun.png');

    await expect(download).rejects.toMatchObject({ code: 'bad-response' });
    expect(files.size).toBe(0);
  });

  it.each([
    ['NSURLErrorDomain:-1009', 'The Internet connection appears to be offline.', 'offline'],
    ['NSURLErrorDomain:-1001', 'Zeitüberschreitung', 'timeout'],
    ['RNFS', 'Unable to resolve host', 'offline'],
    ['RNFS', 'timeout', 'timeout'],
    ['RNFS', 'write failed: ENOSPC (No space left on device)', 'storage-full'],
  ])('reports %s "%s" as %s', async (nativeCode, message, code) => {
    fileSystem.downloadFile.mockImplementationOnce(() => ({
      jobId: 1,
      promise: Promise.reject(createNativeError(nativeCode, message)),
    }));

    await expect(createFileStorage().downloadFile(URL, 'sun.png')).rejects.toMatchObject({ code });
  });

  it('stops a download that never settles', async () => {
    fileSystem.downloadFile.mockReturnValueOnce({ jobId: 7, promise: new Promise(() => {}) });

    const failure = createFileStorage()
      .downloadFile(URL, 'sun.png')
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('deleteFile', () => {
  it('removes the file', async () => {
    files.set('/App Data/media/a.jpg', 'photo');

    await createFileStorage().deleteFile('a.jpg');

    expect(files.size).toBe(0);
  });

  it('resolves for an absent file', async () => {
    await expect(createFileStorage().deleteFile('a.jpg')).resolves.toBeUndefined();
  });
});
