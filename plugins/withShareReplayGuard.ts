import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withMainActivity,
} from 'expo/config-plugins';

const GUARD_SOURCE = `\
    // Android repeats the launch intent when it restores a task. A share must be imported once.
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.action = Intent.ACTION_MAIN
    }`;

/**
 * Hides a replayed share intent from expo-sharing. The guard has to be in MainActivity, because
 * the activity passes null as the saved state to every library.
 */
const withShareReplayGuard: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(modResults.contents, ['android.content.Intent'], false),
      newSrc: GUARD_SOURCE,
      tag: 'share-replay-guard',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withShareReplayGuard;
