// Builds the command line, and beside it the program that it starts: node scripts/build-cli.js [FILE]
const { execFileSync } = require('node:child_process');
const { chmodSync, readdirSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const outfile = path.resolve(process.argv[2] ?? 'dist/cli/circlefit.js');
const beside = (name) => path.join(path.dirname(outfile), name);
const forNode = { bundle: true, platform: 'node', target: 'node20' };

buildSync({ ...forNode, entryPoints: ['src/cli/launch.ts'], outfile, banner: { js: '#!/usr/bin/env node' } });
// npx marks it executable only the first time that it sees this folder.
chmodSync(outfile, 0o755);

const [program] = buildSync({
  ...forNode,
  entryPoints: ['src/cli/main.ts'],
  minify: true,
  lineLimit: 200,
  banner: { js: '(function (require) {' },
  footer: { js: '})' },
  write: false,
}).outputFiles;
// esbuild leaves other alphabets in patterns as they are. Text that is all ASCII needs no decoding.
const escape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
writeFileSync(beside('program.js'), program.text.replace(/[^\0-\x7f]/g, escape));

// V8 would take an earlier build's code for this one's, if the two texts were of one length.
for (const name of readdirSync(beside('.'))) if (/^program-.*\.cache$/.test(name)) rmSync(beside(name));

// One run on a simulated ring with a bad shot compiles what most runs need.
const ring = Array.from({ length: 12 }, (_, k) => {
  const radius = 5 + (k === 3 ? 0.2 : 0.002 * Math.sin(k * k));
  const place = [radius * Math.cos(k / 2), radius * Math.sin(k / 2), 0.001 * (k % 3)];
  return [`S${k + 1}`, ...place.map((value) => (1000 + value).toFixed(4))];
});
writeFileSync(beside('ring.txt'), ring.join('\n'));
const keepAtExit = `process.on('exit', require(${JSON.stringify(outfile)}).keepCompiled)`;
execFileSync(process.execPath, ['-e', keepAtExit, 'fit', beside('ring.txt')]);
rmSync(beside('ring.txt'));
