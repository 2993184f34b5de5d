const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const publicDirectory = path.join(__dirname, 'public');

mkdirSync(publicDirectory, { recursive: true });
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(publicDirectory, fileName),
  );
}
