// Lets this file import TypeScript. After a change here or in plugins/, run `npm run native:generate`.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { assertReleaseEnvironment } from './src/native-modules/environment';
import { THEME_COLORS } from './src/theme/colors';

const APP_ID = 'app.frieze.editor';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;
const MAX_SHARED_PHOTO_COUNT = 50;
const BACKGROUND_COLOR = THEME_COLORS.dark.surface;

const IOS_CONFIG: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: String(BUILD_NUMBER),
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    NSPhotoLibraryUsageDescription:
      'Frieze shows your photos so you can choose the ones for your slides. They never leave this device.',
    NSPhotoLibraryAddUsageDescription: 'Frieze saves your finished slides to your photo library.',
    // The picker has its own "Select more" action.
    PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true,
  },
  // `pod install` merges in the manifests of the libraries.
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        // The share extension passes a share to the app through the app group's defaults.
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
      },
      {
        // It also reads the dates of its own files, to delete stale ones.
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
        NSPrivacyAccessedAPITypeReasons: ['C617.1'],
      },
    ],
  },
};

const ANDROID_CONFIG: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icon-foreground.png',
    monochromeImage: './assets/icon-monochrome.png',
    backgroundColor: BACKGROUND_COLOR,
  },
  permissions: [
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  ],
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const PLUGINS: ExpoConfig['plugins'] = [
  ['expo-build-properties', { android: { minSdkVersion: 29 }, ios: { enableSceneSupport: true } }],
  [
    'expo-splash-screen',
    { image: './assets/icon-foreground.png', imageWidth: 288, backgroundColor: BACKGROUND_COLOR },
  ],
  // Xcode project plugins run in reverse order, so this one runs after expo-sharing's.
  './plugins/withShareExtensionMetadata.ts',
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        extensionBundleIdentifier: `${APP_ID}.share`,
        appGroupId: `group.${APP_ID}`,
        activationRule: { supportsImageWithMaxCount: MAX_SHARED_PHOTO_COUNT },
      },
      android: {
        enabled: true,
        singleShareMimeTypes: ['image/*'],
        multipleShareMimeTypes: ['image/*'],
      },
    },
  ],
  './plugins/withAndroidSettings.ts',
  './plugins/withShareReplayGuard.ts',
];

export default function createAppConfig(): ExpoConfig {
  // Expo sets this while it bundles JavaScript for a release build.
  if (process.env.NODE_ENV === 'production') {
    assertReleaseEnvironment(process.env);
  }
  return {
    name: 'Frieze',
    slug: 'frieze',
    scheme: 'frieze',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: THEME_COLORS.dark['accent-fill'],
    icon: './assets/icon.png',
    ios: IOS_CONFIG,
    android: ANDROID_CONFIG,
    plugins: PLUGINS,
  };
}
