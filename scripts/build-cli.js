const { buildSync } = require('esbuild');

buildSync({
  entryPoints: ['src/cli/main.ts'],
  outfile: process.argv[2] ?? 'dist/cli/circlefit.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
