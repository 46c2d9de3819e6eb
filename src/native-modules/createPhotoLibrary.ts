import { Linking, Platform } from 'react-native';
import { addForegroundListener } from '@/native-modules/addForegroundListener';
import { createPhotoSaver } from '@/native-modules/createPhotoSaver';
import {
  callNative,
  type ErrorPatterns,
  STORAGE_FULL_PATTERNS,
} from '@/native-modules/nativeError';
import {
  createAndroidPhotoPermissions,
  createIosPhotoPermissions,
} from '@/native-modules/photoPermissions';
import { queryAlbums, queryPhotos } from '@/native-modules/photoQueries';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PhotoLibrary } from '@/services/PhotoLibrary';
import type { PhotoDecoderModule } from '../../modules/photo-decoder';

const ERROR_PATTERNS: ErrorPatterns = [
  [/^(E_PHOTO_LIBRARY_AUTH_|E_UNABLE_TO_LOAD_PERMISSION)/, 'access-denied'],
  ...STORAGE_FULL_PATTERNS,
];

export function createPhotoLibrary(
  decoderModule: Pick<PhotoDecoderModule, 'getFileName'>,
  storage: KeyValueStorage
): PhotoLibrary {
  const listeners = new Set<() => void>();
  const savePhoto = createPhotoSaver();
  const permissions =
    Platform.OS === 'android'
      ? createAndroidPhotoPermissions(Platform.Version, storage, notifyListeners)
      : createIosPhotoPermissions(notifyListeners);

  function notifyListeners(): void {
    for (const listener of listeners) {
      listener();
    }
  }

  return {
    getAccess: () => callNative('read photo access', [], permissions.getAccess),
    requestAccess: () => callNative('request photo access', [], permissions.requestAccess),
    selectMorePhotos: () => callNative('select more photos', [], permissions.selectMorePhotos),
    openSettings: () => callNative('open the settings', [], () => Linking.openSettings()),
    getAlbums: () => callNative('list albums', ERROR_PATTERNS, queryAlbums),
    getPhotos: (request) =>
      callNative(`list albumId ${request.albumId}`, ERROR_PATTERNS, () => queryPhotos(request)),
    // expo-image and the decoder both read `ph://` and `content://` URIs.
    getUri: (assetRef) => assetRef,
    getFileName: (assetRef) => decoderModule.getFileName(assetRef),
    savePhoto: (fileUri) =>
      callNative(`save fileUri ${fileUri}`, ERROR_PATTERNS, () => savePhoto(fileUri)),
    addChangeListener(listener) {
      listeners.add(listener);
      const removeForegroundListener = addForegroundListener(listener);
      return () => {
        listeners.delete(listener);
        removeForegroundListener();
      };
    },
  };
}
