const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
// Not in package.json, because its version must be the one that Skia depends on.
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** Skia's Jest setup builds real paths on the global `CanvasKit`. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
