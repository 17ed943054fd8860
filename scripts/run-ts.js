// Bundles a TypeScript entry and runs it on Node: node scripts/run-ts.js ENTRY [ARGUMENTS]
const { execFileSync } = require('node:child_process');
const { buildSync } = require('esbuild');

const [entry, ...args] = process.argv.slice(2);
const outfile = `dist/run/${entry.replace(/\W/g, '-')}.js`;
buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  external: ['@playwright/test', 'sirv'],
});
execFileSync(process.execPath, ['--expose-gc', outfile, ...args], { stdio: 'inherit' });
