import { Command, CommanderError } from 'commander';
import { APP_VERSION } from '../presentation/app';
import { defineDesign } from './design';
import { WRONG_CALL } from './failure';
import { defineFit } from './fit';
import { defineLevels } from './levels';
import { definePoints } from './points';

const COMMANDS = [
  ['fit', 'the fit, as readable text', defineFit],
  ['points', 'the points as they were read', definePoints],
  ['design', 'the points to set out on a circle with no shots', defineDesign],
  ['levels', "a tank's settlement, from stations and elevations", defineLevels],
] as const;

const program = new Command('circlefit')
  .description('Fits the plane and circle to survey points.')
  .version(APP_VERSION)
  .exitOverride();

// Declaring the options of the other commands would slow every start.
const called = COMMANDS.find(([name]) => name === process.argv[2]);
for (const [name, description, define] of called ? [called] : COMMANDS)
  define(program.command(name).description(description));

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof CommanderError)) throw error;
  process.exitCode = error.exitCode === 0 ? 0 : WRONG_CALL;
});
