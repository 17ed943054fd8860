// Bundles pure TypeScript, lowers it as Metro does, and runs it on Meta's Hermes: node scripts/run-on-hermes.js ENTRY
const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { transformSync } = require('@babel/core');
const { buildSync } = require('esbuild');

const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const [entry] = process.argv.slice(2);

const [bundle] = buildSync({
  entryPoints: [entry],
  bundle: true,
  format: 'iife',
  platform: 'neutral',
  conditions: ['react-native'],
  mainFields: ['react-native', 'module', 'main'],
  target: 'es2019',
  external: ['stream'],
  write: false,
}).outputFiles;
const preset = [
  'babel-preset-expo',
  { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false, worklets: false, reanimated: false },
];
const { code } = transformSync(bundle.text, {
  filename: 'bundle.js',
  configFile: false,
  sourceType: 'script',
  compact: false,
  presets: [preset],
});
const file = `dist/run/${entry.replace(/\W/g, '-')}.hermes.js`;
mkdirSync('dist/run', { recursive: true });
writeFileSync(file, code);
execFileSync(
  process.env.HERMES ?? `node_modules/hermes-engine-cli/${HERMES_FOLDERS[process.platform]}/hermes`,
  ['-O', '-w', file],
  { stdio: 'inherit' },
);
