/** Defined by /canvaskit.js. Importing Skia's own web loader would break the phone's dev bundle. */
declare const CanvasKitInit: () => Promise<unknown>;

/** Skia reads the global `CanvasKit` when it is imported, which the first render does. */
export async function loadCanvasKit(): Promise<void> {
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
