const { chmodSync } = require('node:fs');
const { buildSync } = require('esbuild');

const outfile = process.argv[2] ?? 'dist/cli/circlefit.js';
buildSync({
  entryPoints: ['src/cli/main.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
// npx marks it executable only the first time that it sees this folder.
chmodSync(outfile, 0o755);
