import { requireNativeModule } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import { modelName, osVersion } from 'expo-device';
import { Platform } from 'react-native';
import { createAppStore } from '@/native-modules/billing/createAppStore';
import { createBilling } from '@/native-modules/billing/createBilling';
import { createPlayStore } from '@/native-modules/billing/createPlayStore';
import { createFileStorage } from '@/native-modules/createFileStorage';
import { createKeyValueStorage } from '@/native-modules/createKeyValueStorage';
import { createMailComposer } from '@/native-modules/createMailComposer';
import { createPhotoDecoder } from '@/native-modules/createPhotoDecoder';
import { createPhotoLibrary } from '@/native-modules/createPhotoLibrary';
import { createShareReceiver } from '@/native-modules/createShareReceiver';
import { readEnvironment } from '@/native-modules/environment';
import { createLiteRtDetector, createVisionDetector } from '@/native-modules/subjectDetectors';
import { createSearchClient } from '@/services/createSearchClient';
import type { Services } from '@/services/Services';
import type { SystemFontSource } from '@/services/SystemFontSource';
import type { PhotoDecoderModule } from '../../modules/photo-decoder';

const IOS_FONT_FAMILIES: SystemFontSource['families'] = {
  sys1: 'Helvetica Neue',
  sys2: 'Georgia',
  sys3: 'Menlo',
  sys4: 'Avenir Next Condensed',
};

const ANDROID_FONT_FAMILIES: SystemFontSource['families'] = {
  sys1: 'sans-serif',
  sys2: 'serif',
  sys3: 'monospace',
  sys4: 'sans-serif-condensed',
};

export function createNativeServices(): Services {
  const isIos = Platform.OS === 'ios';
  const { searchUrl, productIds, supportEmail, termsUrl, privacyUrl } = readEnvironment();
  const decoderModule = requireNativeModule<PhotoDecoderModule>('PhotoDecoder');
  const photoDecoder = createPhotoDecoder(decoderModule);
  const keyValueStorage = createKeyValueStorage();
  const createStore = isIos ? createAppStore : createPlayStore;
  const createSubjectDetector = isIos ? createVisionDetector : createLiteRtDetector;

  return {
    billing: createBilling(createStore(requireNativeModule('StoreBilling')), productIds),
    configuration: {
      appVersion: nativeApplicationVersion ?? 'Unknown',
      supportEmail,
      termsUrl,
      privacyUrl,
    },
    deviceInfo: {
      modelName: modelName ?? 'Unknown',
      // expo-device's `osName` is a build fingerprint on some Android phones.
      systemName: isIos ? 'iOS' : 'Android',
      systemVersion: osVersion ?? 'Unknown',
    },
    fileStorage: createFileStorage(),
    keyValueStorage,
    mailComposer: createMailComposer(),
    photoDecoder,
    photoLibrary: createPhotoLibrary(decoderModule, keyValueStorage),
    searchClient: createSearchClient(searchUrl),
    shareReceiver: createShareReceiver(decoderModule),
    subjectDetector: createSubjectDetector(requireNativeModule('SubjectDetector'), photoDecoder),
    systemFontSource: {
      families: isIos ? IOS_FONT_FAMILIES : ANDROID_FONT_FAMILIES,
      fontFiles: [],
    },
  };
}
