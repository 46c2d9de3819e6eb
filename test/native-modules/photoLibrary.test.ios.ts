import { createFakeKeyValueStorage } from '@test/fakes/FakeKeyValueStorage';
import * as cameraRoll from '@test/native-modules/support/mockCameraRoll';
import { createNativeError, emitForegroundEvent } from '@test/native-modules/support/nativeEvents';
import { createPhotoLibrary } from '@/native-modules/createPhotoLibrary';
import type { PhotoLibrary } from '@/services/PhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => require('./support/mockCameraRoll'));

const { CameraRoll, cameraRollEventEmitter } = cameraRoll;
const FIRST_PAGE = { albumId: null, cursor: null, limit: 60 };

function createLibrary(): PhotoLibrary {
  return createPhotoLibrary({ getFileName: jest.fn() }, createFakeKeyValueStorage());
}

function mockPage(hasNextPage: boolean): void {
  CameraRoll.getPhotos.mockResolvedValue({
    edges: [{ node: { image: { uri: 'ph://A/L0/001' } } }],
    page_info: { has_next_page: hasNextPage, end_cursor: 'ph://A/L0/001' },
  });
}

beforeEach(() => {
  cameraRollEventEmitter.removeAllListeners();
});

describe('access', () => {
  it.each([
    ['granted', 'full'],
    ['limited', 'limited'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['unavailable', 'denied'],
  ])('reports status %s as %s', async (status, expectedAccess) => {
    cameraRoll.iosReadGalleryPermission.mockResolvedValue(status);

    expect(await createLibrary().getAccess()).toBe(expectedAccess);
  });

  it('does not observe the library before access is granted', async () => {
    cameraRoll.iosReadGalleryPermission.mockResolvedValue('not-determined');
    const library = createLibrary();

    library.addChangeListener(jest.fn());
    await library.getAccess();

    expect(cameraRollEventEmitter.eventNames()).toEqual([]);
  });

  it('reports a changed limited selection once', async () => {
    cameraRoll.iosRequestReadWriteGalleryPermission.mockResolvedValue('limited');
    const library = createLibrary();
    const listener = jest.fn();
    library.addChangeListener(listener);
    await library.requestAccess();
    await library.requestAccess();

    cameraRollEventEmitter.emit('onLibrarySelectionChange');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a possible change on returning to the foreground', () => {
    const listener = jest.fn();
    createLibrary().addChangeListener(listener);

    emitForegroundEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('getPhotos', () => {
  it('returns asset URIs and the next cursor', async () => {
    mockPage(true);

    expect(await createLibrary().getPhotos(FIRST_PAGE)).toEqual({
      photos: [{ assetRef: 'ph://A/L0/001' }],
      nextCursor: 'ph://A/L0/001',
    });
  });

  it('returns no cursor on the last page', async () => {
    mockPage(false);

    expect((await createLibrary().getPhotos(FIRST_PAGE)).nextCursor).toBeNull();
  });

  it.each([
    { albumId: 'smart:Favorites', groupTypes: 'SmartAlbum', groupName: 'Favorites' },
    { albumId: 'user:Trip: day 1', groupTypes: 'Album', groupName: 'Trip: day 1' },
  ])('selects album $albumId by type and title', async ({ albumId, ...expectedFilter }) => {
    mockPage(false);

    await createLibrary().getPhotos({ albumId, cursor: 'ph://B', limit: 60 });

    expect(CameraRoll.getPhotos).toHaveBeenLastCalledWith({
      first: 60,
      after: 'ph://B',
      assetType: 'Photos',
      ...expectedFilter,
    });
  });

  it('rejects with access-denied without permission', async () => {
    CameraRoll.getPhotos.mockRejectedValue(createNativeError('E_PHOTO_LIBRARY_AUTH_DENIED'));

    await expect(createLibrary().getPhotos(FIRST_PAGE)).rejects.toMatchObject({
      code: 'access-denied',
    });
  });
});

describe('getAlbums', () => {
  it('omits the smart album that holds the whole library', async () => {
    CameraRoll.getAlbums.mockResolvedValue([
      { type: 'SmartAlbum', title: 'Favoriten', count: 3 },
      { type: 'SmartAlbum', title: 'Zuletzt', count: 90 },
    ]);

    expect(await createLibrary().getAlbums()).toEqual([
      { id: 'smart:Favoriten', title: 'Favoriten', photoCount: 3 },
    ]);
  });

  it('merges albums that share a title', async () => {
    CameraRoll.getAlbums.mockResolvedValue([
      { type: 'Album', title: 'Trip', count: 3 },
      { type: 'Album', title: 'Trip', count: 4 },
    ]);

    expect(await createLibrary().getAlbums()).toEqual([
      { id: 'user:Trip', title: 'Trip', photoCount: 7 },
    ]);
  });
});

describe('savePhoto', () => {
  it('treats the rejection that follows an add-only save as success', async () => {
    CameraRoll.saveAsset.mockRejectedValue(
      createNativeError('E_UNABLE_TO_SAVE', 'Unknown error from a native module', 'RCTErrorDomain')
    );

    await expect(createLibrary().savePhoto('file:///slide.jpg')).resolves.toBeUndefined();
  });

  it.each([
    [
      'E_UNABLE_TO_SAVE',
      '(PHPhotosErrorDomain error 3305.)',
      'PHPhotosErrorDomain',
      'storage-full',
    ],
    ['E_UNABLE_TO_SAVE', '(PHPhotosErrorDomain error 3302.)', 'PHPhotosErrorDomain', 'unknown'],
    ['E_PHOTO_LIBRARY_AUTH_DENIED', 'Access was denied', 'RCTErrorDomain', 'access-denied'],
  ])('maps %s "%s" of %s to %s', async (nativeCode, message, domain, code) => {
    CameraRoll.saveAsset.mockRejectedValue(createNativeError(nativeCode, message, domain));

    await expect(createLibrary().savePhoto('file:///slide.jpg')).rejects.toMatchObject({ code });
  });
});
