import {
  type CameraRollAuthorizationStatus,
  cameraRollEventEmitter,
  iosReadGalleryPermission,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { type Permission, PermissionsAndroid } from 'react-native';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PhotoAccess, PhotoLibrary } from '@/services/PhotoLibrary';
import { runBestEffort } from '@/utils/runBestEffort';

type PhotoPermissions = Pick<PhotoLibrary, 'getAccess' | 'requestAccess' | 'selectMorePhotos'>;

const IOS_ACCESS: Record<CameraRollAuthorizationStatus, PhotoAccess> = {
  granted: 'full',
  limited: 'limited',
  'not-determined': 'undetermined',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Android reports "never asked" and "denied" alike, so the adapter records that it has asked. */
const HAS_REQUESTED_KEY = 'hasRequestedPhotoAccess';

export function createIosPhotoPermissions(onChange: () => void): PhotoPermissions {
  let isObserving = false;

  function handleStatus(status: CameraRollAuthorizationStatus): PhotoAccess {
    // Photos can hang when an observer registers before access is granted.
    if (!isObserving && (status === 'granted' || status === 'limited')) {
      isObserving = true;
      cameraRollEventEmitter.addListener('onLibrarySelectionChange', onChange);
    }
    return IOS_ACCESS[status];
  }

  return {
    getAccess: async () => handleStatus(await iosReadGalleryPermission('readWrite')),
    requestAccess: async () => handleStatus(await iosRequestReadWriteGalleryPermission()),
    async selectMorePhotos() {
      // Resolves when the picker opens. The library observer reports the selection.
      await iosRefreshGallerySelection();
    },
  };
}

/** The first permission grants full access, and the second limited access. */
function getAndroidPermissions(apiLevel: number): Permission[] {
  if (apiLevel >= 34) {
    return [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ];
  }
  return apiLevel === 33
    ? ['android.permission.READ_MEDIA_IMAGES']
    : ['android.permission.READ_EXTERNAL_STORAGE'];
}

export function createAndroidPhotoPermissions(
  apiLevel: number,
  storage: KeyValueStorage,
  onChange: () => void
): PhotoPermissions {
  const permissions = getAndroidPermissions(apiLevel);
  let hasRequested = false;

  async function getAccess(): Promise<PhotoAccess> {
    const [hasFullAccess, hasLimitedAccess] = await Promise.all(
      permissions.map((permission) => PermissionsAndroid.check(permission))
    );
    if (hasFullAccess) {
      return 'full';
    }
    if (hasLimitedAccess) {
      return 'limited';
    }
    return hasRequested || (await storage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  return {
    getAccess,
    async requestAccess() {
      await PermissionsAndroid.requestMultiple(permissions);
      hasRequested = true;
      await runBestEffort('record the photo access request', () =>
        storage.setItem(HAS_REQUESTED_KEY, 'true')
      );
      return getAccess();
    },
    async selectMorePhotos() {
      await PermissionsAndroid.requestMultiple(permissions);
      onChange();
    },
  };
}
