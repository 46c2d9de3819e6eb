import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { describeNativeError } from '@/native-modules/nativeError';
import type { PhotoLibrary } from '@/services/PhotoLibrary';
import { ServiceError } from '@/services/ServiceError';

const SAVE_TIMEOUT_MS = 30_000;

async function savePhotoOnIos(fileUri: string): Promise<void> {
  try {
    await CameraRoll.saveAsset(fileUri, { type: 'photo' });
  } catch (error) {
    // With add-only access camera-roll saves the photo, cannot read it back, and rejects without
    // a Photos error. React Native then fills in its own error domain.
    if (!describeNativeError(error).startsWith('E_UNABLE_TO_SAVE RCTErrorDomain')) {
      throw error;
    }
  }
}

function createAndroidPhotoSaver(): PhotoLibrary['savePhoto'] {
  let lastSaveTime = 0;

  return async (fileUri) => {
    // Android orders photos by the whole second in which they were added, with no tie-breaker.
    const currentTime = Date.now();
    if (Math.floor(currentTime / 1000) === Math.floor(lastSaveTime / 1000)) {
      await new Promise((resolve) => setTimeout(resolve, 1000 - (currentTime % 1000)));
    }
    // camera-roll never settles when MediaStore throws an unchecked exception.
    await pTimeout(CameraRoll.saveAsset(fileUri, { type: 'photo' }), {
      milliseconds: SAVE_TIMEOUT_MS,
      message: new ServiceError(
        'timeout',
        `saving fileUri ${fileUri} exceeded ${SAVE_TIMEOUT_MS} ms`
      ),
    });
    lastSaveTime = Date.now();
  };
}

export function createPhotoSaver(): PhotoLibrary['savePhoto'] {
  return Platform.OS === 'ios' ? savePhotoOnIos : createAndroidPhotoSaver();
}
