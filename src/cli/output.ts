import { fstatSync, writeFileSync, writeSync } from 'node:fs';
import { Failure } from './failure';

/** Setting up `process.stdout` takes a tenth of a small run, so only a terminal or a pipe that is full gets it. */
function print(bytes: Buffer): void {
  let written = 0;
  try {
    if (!fstatSync(1).isCharacterDevice()) written = writeSync(1, bytes);
  } catch {
    // The stream waits for room, or tells what is wrong.
  }
  if (written === bytes.length) return;
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` may close the pipe early.
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(bytes.subarray(written));
}

export function write(content: string, file: string | undefined): void {
  if (file === undefined) return print(Buffer.from(content));
  try {
    writeFileSync(file, content);
  } catch (error) {
    throw new Failure('unwritable', `Cannot write ${file} (${(error as NodeJS.ErrnoException).code}).`);
  }
}
