const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@expo',
  '@gorhom',
  '@legendapp/motion',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'lucide-react-native',
  'nativewind',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'react-native',
  'reanimated-color-picker',
  'standard-navigation',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/mockLibraries.js'],
    transform: {
      '\\.ttf$': '<rootDir>/test/setup/fontTransformer.js',
      '\\.mjs$': transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  // With a cold cache, a file's first test also compiles the modules that load lazily.
  testTimeout: 180_000,
  // Screen tests (.tsx) run as both platforms. Other tests run once, unless named for a platform.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '**/*.test.ios.{ts,tsx}']),
    createProject('android', ['**/*.test.tsx', '**/*.test.android.{ts,tsx}']),
  ],
};
