const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment plus CanvasKit, so that Skia draws real pixels. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    // CanvasKit checks arguments with instanceof, against the classes of its own realm.
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
  }
};
