const { copyFileSync } = require('node:fs');
const { generateSW } = require('workbox-build');
const { expo } = require('./expo');

const FOLDER = 'dist/web';

expo(['export', '--platform', 'web', '--output-dir', FOLDER]);
copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), `${FOLDER}/canvaskit.wasm`);

// A new version waits until every tab is closed, so that no page loses its files in mid-job.
generateSW({
  globDirectory: FOLDER,
  globPatterns: ['**/*'],
  // Expo keeps fonts under a folder named node_modules, which Workbox would pass over.
  globIgnores: [],
  swDest: `${FOLDER}/sw.js`,
  navigateFallback: '/index.html',
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${count} files are kept for offline use.`);
});
