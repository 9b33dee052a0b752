import { copyFileSync } from 'node:fs';
import path from 'node:path';

// In a browser Skia runs on CanvasKit, which public/index.html loads before the app.
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, '../public', fileName),
  );
}
