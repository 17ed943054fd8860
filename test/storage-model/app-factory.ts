import { dirname, resolve } from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';

const STATE = resolve('src/state');
const holdsState = (path) => dirname(path) === STATE || path === resolve('src/storage/save-queue');

const REMEMBERED_TEXTS = 200;

/** Every play of a sequence types the same texts, and reading them again would take an eighth of the time. */
function rememberReadings(readers) {
  const { readText } = readers;
  const readings = new Map();
  readers.readText = (text, options) => {
    const key = JSON.stringify(options) + text;
    if (readings.size > REMEMBERED_TEXTS) readings.clear();
    if (!readings.has(key)) readings.set(key, readText(text, options));
    return readings.get(key);
  };
}

/**
 * Gives a function that makes a fresh copy of the app's state and actions, on its own platform and clock.
 * It shares all other modules, as resetting Jest's modules for each of a million launches would take hours.
 */
export async function buildAppFactory() {
  const shared = {};
  const leaveOutTheRest = ({ kind, path, resolveDir }) => {
    const whole = path.startsWith('.') ? resolve(resolveDir, path) : path;
    if (kind === 'entry-point' || holdsState(whole)) return undefined;
    if (path.startsWith('../platform/')) return { path: 'platform', external: true };
    shared[whole] = { ...jest.requireActual(whole) };
    return { path: whole, external: true };
  };
  const { outputFiles } = await build({
    entryPoints: [require.resolve('./app')],
    plugins: [{ name: 'state', setup: ({ onResolve }) => onResolve({ filter: /./ }, leaveOutTheRest) }],
    bundle: true,
    format: 'cjs',
    write: false,
  });
  rememberReadings(shared[resolve('src/formats/reading/read-points')]);
  const parameters = ['module', 'require', 'Date', 'setTimeout', 'clearTimeout', 'requestAnimationFrame'];
  const load = compileFunction(outputFiles[0].text, parameters);
  return (platform, { Date, setTimeout, clearTimeout }) => {
    const module = {};
    load(module, (path) => shared[path] ?? platform, Date, setTimeout, clearTimeout, setTimeout);
    return module.exports.app;
  };
}
