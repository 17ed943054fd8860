import type { Command } from 'commander';
import { parseColumnLetters } from '../formats/reading/column-letters';
import type { ColumnRole, DecimalMark } from '../formats/reading/reading';
import { LENGTH_UNITS, type LengthUnit } from '../project/units';
import { oneOf, orRefuse } from './arguments';

/** A file that is read beside the points. */
export type OtherFile = 'axis' | 'schedule' | 'check' | 'earlier';

export interface ReadingOptions extends Partial<Record<`${OtherFile}${'Sheet' | 'Layer'}`, string>> {
  json?: boolean;
  out?: string;
  columns?: ColumnRole[];
  decimalMark?: DecimalMark;
  unit?: LengthUnit;
  northFirst?: boolean;
  thin?: boolean;
  ignoreDrawingUnit?: boolean;
  encoding?: string;
  sheet?: string;
  layer?: string;
  alignment?: string;
  profile?: string;
  earlierUnit?: LengthUnit;
  earlierColumns?: ColumnRole[];
}

function knownEncoding(name: string): string | null {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    return null;
  }
}

/** Answers that any file may need. */
export const answerOptions = (command: Command): Command =>
  command
    .addOption(oneOf('--decimal-mark <mark>', 'where the file can be read two ways', ['.', ',']))
    .option(
      '--encoding <name>',
      'of text that is not UTF-8, such as windows-1251, gbk or shift_jis',
      (name) => orRefuse(knownEncoding(name), 'an encoding such as windows-1251, gbk or shift_jis'),
    )
    .option('--ignore-drawing-unit', "take a drawing's numbers as they stand, whatever unit it is set to");

export const columnLetters = (text: string): ColumnRole[] =>
  orRefuse(parseColumnLetters(text), 'column letters that name two plan coordinates, such as PNEZD');

export const readingOptions = (command: Command): Command =>
  answerOptions(
    command
      .argument('<file>', 'a point file, or - for standard input')
      .optionsGroup('Reading:')
      .option(
        '--columns <letters>',
        'one a column: P ID, X Y Z, N E, D description, R ring, O target offset, A normal offset, - skip',
        columnLetters,
      )
      .addOption(oneOf('--unit <unit>', "the file's unit (default: as the file says, else m)", LENGTH_UNITS))
      .option('--north-first', 'take the first coordinate as north where the file does not say')
      .option(
        '--thin',
        'past 10,000 points, thin evenly instead of keeping the first; past 5 MB, read an even sample of a scan',
      )
      .option('--sheet <name>', 'of a workbook')
      .option('--layer <name>', 'of a drawing (default: all)'),
  );

export const axisFileOptions = (command: Command): Command =>
  command
    .option('--alignment <name>', 'of a LandXML design axis')
    .option('--profile <name>', 'of that alignment')
    .option('--axis-sheet <name>', "of the design axis's workbook")
    .option('--axis-layer <name>', "of the design axis's drawing");

export const designFileOptions = (command: Command): Command =>
  axisFileOptions(command.optionsGroup('Reading the design axis and the schedule:'))
    .option('--schedule-sheet <name>', "of the schedule's workbook")
    .option('--schedule-layer <name>', "of the schedule's drawing");
