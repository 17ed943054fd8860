import { readdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';

const STATE = resolve('src/state');
const holdsState = (path) => dirname(path) === STATE || path === resolve('src/storage/save-queue');

/**
 * Gives a function that makes a fresh copy of the app's state and actions, on its own platform and clock.
 * It shares all other modules, as resetting Jest's modules for each of a million launches would take hours.
 */
export async function buildAppFactory() {
  const shared = {};
  const leaveOutTheRest = ({ path, resolveDir }) => {
    const whole = path.startsWith('.') ? resolve(resolveDir, path) : path;
    if (holdsState(whole)) return undefined;
    if (path.startsWith('../platform/')) return { path: 'platform', external: true };
    shared[whole] = { ...jest.requireActual(whole) };
    return { path: whole, external: true };
  };
  const modules = readdirSync(STATE).filter((name) => !name.includes('.test.') && name !== 'hooks.ts');
  const { outputFiles } = await build({
    stdin: { contents: modules.map((name) => `export * from './${name}';`).join('\n'), resolveDir: STATE },
    plugins: [{ name: 'state', setup: ({ onResolve }) => onResolve({ filter: /./ }, leaveOutTheRest) }],
    bundle: true,
    format: 'cjs',
    write: false,
  });
  const parameters = ['module', 'require', 'Date', 'setTimeout', 'clearTimeout', 'requestAnimationFrame'];
  const load = compileFunction(outputFiles[0].text, parameters);
  return (platform, { Date, setTimeout, clearTimeout }) => {
    const module = {};
    load(module, (path) => shared[path] ?? platform, Date, setTimeout, clearTimeout, setTimeout);
    return module.exports;
  };
}
