import type { Command } from 'commander';
import { MAX_SET_OUT_LENGTH } from '../analysis/set-out';
import type { ExportKind } from '../formats/writing/exports';
import { grouped } from '../presentation/format';
import { MAX_FIRST_NUMBER, MAX_PARTS, MIN_PARTS } from '../project/objects';
import { MAX_DECIMALS } from '../project/settings';
import { number, oneOf, orRefuse, positive, whole } from './arguments';

export const bounded =
  (parse: (text: string) => number) =>
  (text: string): number =>
    orRefuse(
      Math.abs(parse(text)) <= MAX_SET_OUT_LENGTH ? parse(text) : null,
      `a length of at most ${grouped(MAX_SET_OUT_LENGTH)}`,
    );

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

export const outputOptions = (command: Command, kinds: readonly ExportKind[]): Command =>
  command
    .optionsGroup('Output:')
    .option('--json', 'write JSON, at full precision')
    .addOption(oneOf('--export <kind>', 'what the app would save', kinds).conflicts('json'))
    .option('--out <file>', 'write to a file instead of standard output');

export const decimalsOption = (command: Command): Command =>
  command.option('--decimals <n>', 'default: 3', whole(0, MAX_DECIMALS));

export const pointFileOptions = (command: Command): Command =>
  decimalsOption(command)
    .addOption(oneOf('--separator <name>', 'in TXT (default: comma)', ['comma', 'space']))
    .option('--no-ids', 'leave the IDs out of TXT');
