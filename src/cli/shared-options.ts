import type { Command } from 'commander';
import type { ExportKind } from '../formats/writing/exports';
import { MAX_FIRST_NUMBER, MAX_PARTS, MIN_PARTS } from '../project/objects';
import { MAX_DECIMALS } from '../project/settings';
import { bounded, number, oneOf, positive, whole } from './arguments';

export const secondCircleOptions = (command: Command): Command =>
  command
    .optionsGroup('Second circle:')
    .option('--offset <d>', 'along the normal (default: 0)', bounded(number))
    .option('--radius2 <r>', 'default: that of the first circle', bounded(positive))
    .option('--parts <n>', 'default: 8', whole(MIN_PARTS, MAX_PARTS))
    .option('--start <degrees>', 'the start angle (default: 0)', number)
    .option('--flip', 'reverse the normal')
    .option('--start-from <north|id>', 'count the start angle from north or from a measured point')
    .option('--clockwise', 'number the points the other way')
    .option('--straddle', 'start half a pitch on')
    .option('--prefix <text>', 'default: P')
    .option('--first-number <n>', 'default: 1', whole(0, MAX_FIRST_NUMBER));

export const projectOption = (command: Command): Command =>
  command.option('--project <name>', 'which project, where a project file holds several');

export const outputOptions = (command: Command): Command =>
  command
    .optionsGroup('Output:')
    .option('--json', 'write JSON, at full precision')
    .option('--out <file>', 'write to a file instead of standard output');

export const exportOptions = (command: Command, kinds: readonly ExportKind[]): Command =>
  outputOptions(command).addOption(
    oneOf('--export <kind>', 'what the app would save', kinds).conflicts('json'),
  );

export const decimalsOption = (command: Command): Command =>
  command.option('--decimals <n>', 'default: 3', whole(0, MAX_DECIMALS));

export const pointFileOptions = (command: Command): Command =>
  decimalsOption(command)
    .addOption(oneOf('--separator <name>', 'in TXT (default: comma)', ['comma', 'space']))
    .option('--no-ids', 'leave the IDs out of TXT');
