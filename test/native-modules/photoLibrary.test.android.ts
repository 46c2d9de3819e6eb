import { createFakeKeyValueStorage } from '@test/fakes/FakeKeyValueStorage';
import { CameraRoll } from '@test/native-modules/support/mockCameraRoll';
import { createNativeError } from '@test/native-modules/support/nativeEvents';
import { PermissionsAndroid, Platform } from 'react-native';
import { createPhotoLibrary } from '@/native-modules/createPhotoLibrary';
import type { PhotoLibrary } from '@/services/PhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => require('./support/mockCameraRoll'));

const READ_STORAGE = 'android.permission.READ_EXTERNAL_STORAGE';
const READ_IMAGES = 'android.permission.READ_MEDIA_IMAGES';
const READ_SELECTED = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';

const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();

function mockDevice(apiLevel: number, grantedPermissions: string[]): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => grantedPermissions.includes(permission));
}

function createLibrary(storage = createFakeKeyValueStorage()): PhotoLibrary {
  return createPhotoLibrary({ getFileName: jest.fn() }, storage);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 5_250 });
  mockDevice(34, []);
});

describe('access', () => {
  it.each([
    { apiLevel: 32, permissions: [READ_STORAGE] },
    { apiLevel: 33, permissions: [READ_IMAGES] },
    { apiLevel: 34, permissions: [READ_IMAGES, READ_SELECTED] },
  ])('requests the permissions of API level $apiLevel', async ({ apiLevel, permissions }) => {
    mockDevice(apiLevel, []);

    await createLibrary().requestAccess();

    expect(requestMultiple).toHaveBeenLastCalledWith(permissions);
  });

  it.each([
    { apiLevel: 29, granted: [READ_STORAGE], expectedAccess: 'full' },
    { apiLevel: 34, granted: [READ_IMAGES, READ_SELECTED], expectedAccess: 'full' },
    { apiLevel: 34, granted: [READ_SELECTED], expectedAccess: 'limited' },
    { apiLevel: 34, granted: [], expectedAccess: 'undetermined' },
  ])('reports $granted as $expectedAccess', async ({ apiLevel, granted, expectedAccess }) => {
    mockDevice(apiLevel, granted);

    expect(await createLibrary().getAccess()).toBe(expectedAccess);
  });

  it('reports a refused request as denied', async () => {
    expect(await createLibrary().requestAccess()).toBe('denied');
  });

  it('remembers a refusal after a restart', async () => {
    const storage = createFakeKeyValueStorage();
    await createLibrary(storage).requestAccess();

    expect(await createLibrary(storage).getAccess()).toBe('denied');
  });

  it('reports a change after more photos are selected', async () => {
    const library = createLibrary();
    const listener = jest.fn();
    library.addChangeListener(listener);

    await library.selectMorePhotos();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports nothing to a removed listener', async () => {
    const library = createLibrary();
    const listener = jest.fn();
    const removeListener = library.addChangeListener(listener);
    removeListener();

    await library.selectMorePhotos();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('getAlbums', () => {
  it('lists every album, largest first', async () => {
    CameraRoll.getAlbums.mockResolvedValue([
      { title: 'Screenshots', count: 4 },
      { title: 'Camera', count: 90 },
    ]);

    const albums = await createLibrary().getAlbums();

    expect(albums.map((album) => album.title)).toEqual(['Camera', 'Screenshots']);
  });
});

describe('savePhoto', () => {
  it('starts each save in a later second than the previous one', async () => {
    const startTimes: number[] = [];
    CameraRoll.saveAsset.mockImplementation(async () => startTimes.push(Date.now()));
    const library = createLibrary();

    await library.savePhoto('file:///slide-1.jpg');
    await Promise.all([library.savePhoto('file:///slide-2.jpg'), jest.runAllTimersAsync()]);

    expect(startTimes).toEqual([5_250, 6_000]);
  });

  it('rejects with timeout when the library never settles', async () => {
    CameraRoll.saveAsset.mockReturnValue(new Promise(() => {}));

    const failure = createLibrary()
      .savePhoto('file:///slide.jpg')
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it('rejects with storage-full on a full disk', async () => {
    CameraRoll.saveAsset.mockRejectedValue(
      createNativeError('EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)')
    );

    await expect(createLibrary().savePhoto('file:///slide.jpg')).rejects.toMatchObject({
      code: 'storage-full',
    });
  });
});
