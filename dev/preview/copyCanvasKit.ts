import { copyFileSync } from 'node:fs';
import path from 'node:path';

// In a browser Skia runs on CanvasKit, which public/index.html loads before the app.
// canvaskit-wasm is not in package.json, because its version must be the one that Skia depends on.
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, '../public', fileName),
  );
}
