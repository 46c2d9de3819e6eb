import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB would fill at a few hundred projects. */
const DATABASE_LIMIT_MB = 256;

const withManifestSettings: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    // The interface is in English, and slides are always ordered left to right.
    application.$['android:supportsRtl'] = 'false';
    // Decoded pixels count against the Java heap until they are copied to JavaScript.
    application.$['android:largeHeap'] = 'true';

    // A foldable's two screens can differ in density; unfolding must not restart the activity.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    const configChanges = new Set(activity.$['android:configChanges']?.split('|')).add('density');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });

const withDatabaseLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB)
    );
    return gradleConfig;
  });

const withAndroidSettings: ConfigPlugin = (config) =>
  withDatabaseLimit(withManifestSettings(config));

export default withAndroidSettings;
