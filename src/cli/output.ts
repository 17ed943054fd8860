import { writeFileSync } from 'node:fs';
import { Failure } from './failure';

function print(content: string): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` may close the pipe early.
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(content);
}

export function write(content: string, file: string | undefined): void {
  if (file === undefined) return print(content);
  try {
    writeFileSync(file, content);
  } catch (error) {
    throw new Failure('unwritable', `Cannot write ${file} (${(error as NodeJS.ErrnoException).code}).`);
  }
}
