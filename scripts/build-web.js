const { copyFileSync, writeFileSync } = require('node:fs');
const { generateSW } = require('workbox-build');
const FILE_KINDS = require('../plugins/file-kinds');
const manifest = require('../public/manifest.json');
const { expo } = require('./expo');

const FOLDER = 'dist/web';

expo(['export', '--platform', 'web', '--output-dir', FOLDER]);
copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), `${FOLDER}/canvaskit.wasm`);

const kinds = Object.entries(FILE_KINDS).map(([type, endings]) => [
  type,
  endings.map((ending) => `.${ending}`),
]);
const opensFiles = {
  file_handlers: [{ action: '/', accept: Object.fromEntries(kinds) }],
  launch_handler: { client_mode: 'focus-existing' },
  share_target: {
    action: '/shared',
    method: 'POST',
    enctype: 'multipart/form-data',
    params: { text: 'text', files: [{ name: 'file', accept: ['text/*', ...kinds.flat(2)] }] },
  },
};
writeFileSync(`${FOLDER}/manifest.json`, JSON.stringify({ ...manifest, ...opensFiles }));

// A new version waits until every tab is closed, so that no page loses its files in mid-job.
generateSW({
  globDirectory: FOLDER,
  globPatterns: ['**/*'],
  // Expo keeps fonts under a folder named node_modules, which Workbox would pass over.
  globIgnores: [],
  swDest: `${FOLDER}/sw.js`,
  navigateFallback: '/index.html',
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  importScripts: ['share-target.js'],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${count} files are kept for offline use.`);
});
