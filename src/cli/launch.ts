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

(script.runInThisContext() as (load: NodeJS.Require) => void)(require);
