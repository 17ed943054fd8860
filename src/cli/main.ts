import { CommanderError } from 'commander';
import { fitCommand, pointsCommand } from './commands';
import { withLevelsCommand } from './levels';
import { createProgram } from './options';
import { run } from './run';

const WRONG_CALL = 2;

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const program = createProgram(
  (file, options) => run(fitCommand, file, options),
  (file, options) => run(pointsCommand, file, options),
);

withLevelsCommand(program)
  .parseAsync()
  .catch((error: unknown) => {
    if (!(error instanceof CommanderError)) throw error;
    process.exitCode = error.exitCode === 0 ? 0 : WRONG_CALL;
  });
