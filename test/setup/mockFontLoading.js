jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Skia's CanvasKit binding reads a URI with fetch, which cannot open the file URL of a font.
jest.mock('@shopify/react-native-skia/lib/module/skia/web/JsiSkDataFactory', () => {
  const { readFileSync } = require('node:fs');
  const { fileURLToPath } = require('node:url');
  const actual = jest.requireActual(
    '@shopify/react-native-skia/lib/module/skia/web/JsiSkDataFactory'
  );
  const bytesByUri = new Map();

  class JsiSkDataFactory extends actual.JsiSkDataFactory {
    fromURI(uri) {
      if (!bytesByUri.has(uri)) {
        bytesByUri.set(uri, readFileSync(fileURLToPath(uri)));
      }
      return Promise.resolve(this.fromBytes(bytesByUri.get(uri)));
    }
  }
  return { JsiSkDataFactory };
});
