import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Builds the command line for one test file, in a folder of its own that also takes the files to read. */
export function commandLine() {
  let folder;
  const inFolder = (name) => path.join(folder, name);
  beforeAll(() => {
    mkdirSync('dist/run', { recursive: true });
    folder = mkdtempSync('dist/run/circlefit-');
    execFileSync(process.execPath, ['scripts/build-cli.js', inFolder('circlefit.js')]);
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  const run = (args, input = '') =>
    spawnSync(process.execPath, [inFolder('circlefit.js'), ...args], {
      input,
      encoding: 'utf8',
      maxBuffer: 1e8,
    });
  return {
    run,
    json: (args, input) => JSON.parse(run([...args, '--json'], input).stdout),
    refusal(args, input) {
      const { status, stdout } = run([...args, '--json'], input);
      return [status, JSON.parse(stdout).error?.code];
    },
    fileOf(name, content) {
      writeFileSync(inFolder(name), content);
      return inFolder(name);
    },
  };
}
