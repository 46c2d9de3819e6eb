const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();
require('./mockFontLoading');
// The preset's measure never calls back, so no menu would open.
require('react-native').View.prototype.measure = (callback) => callback(0, 0, 44, 44, 0, 0);
configure({ asyncUtilTimeout: 30_000 });

jest.mock('@shopify/react-native-skia/lib/module/skia/NativeSetup', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({
  ...require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
  // The library's mock stubs drawAsPicture; export needs the real one.
  ...require('@shopify/react-native-skia/lib/module/renderer/Offscreen'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Screen tests run the whole app, whose decodes and thumbnails finish at any time. React would
// warn about each of those updates for happening outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
