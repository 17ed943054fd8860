import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Script } from 'node:vm';

const filename = path.join(__dirname, 'program.js');
/** Compiling takes longer than a small fit, so the build keeps V8's code. It suits only the Node that made it. */
const compiled = path.join(__dirname, `program-${process.version}-${process.platform}-${process.arch}.cache`);

const script = new Script(readFileSync(filename, 'latin1'), {
  filename,
  cachedData: existsSync(compiled) ? readFileSync(compiled) : undefined,
});

export const keepCompiled = (): void => writeFileSync(compiled, script.createCachedData());

// commander asks for this module, which is slow to load, only to start other programs. We start none.
const load = (name: string): unknown => (name === 'node:child_process' ? {} : module.require(name));

(script.runInThisContext() as (require: typeof load) => void)(load);
