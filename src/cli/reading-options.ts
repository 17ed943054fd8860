import type { Command } from 'commander';
import { parseColumnLetters } from '../formats/reading/column-letters';
import type { ColumnRole, DecimalMark } from '../formats/reading/reading';
import { METRES_PER_UNIT, type LengthUnit } from '../project/units';
import { oneOf, orRefuse } from './arguments';

export interface ReadingOptions {
  json?: boolean;
  out?: string;
  columns?: ColumnRole[];
  decimalMark?: DecimalMark;
  unit?: LengthUnit;
  northFirst?: boolean;
  thin?: boolean;
}

export const readingOptions = (command: Command): Command =>
  command
    .argument('<file>', 'a point file, or - for standard input')
    .option('--json', 'write JSON, at full precision')
    .option('--out <file>', 'write to a file instead of standard output')
    .optionsGroup('Reading:')
    .option(
      '--columns <letters>',
      'one a column: P ID, X Y Z, N E, D description, R ring, O target offset, A normal offset, - skip',
      (text) =>
        orRefuse(parseColumnLetters(text), 'column letters that name two plan coordinates, such as PNEZD'),
    )
    .addOption(oneOf('--decimal-mark <mark>', 'where the file can be read two ways', ['.', ',']))
    .addOption(
      oneOf(
        '--unit <unit>',
        "the file's unit (default: as the file says, else m)",
        Object.keys(METRES_PER_UNIT),
      ),
    )
    .option('--north-first', 'take the first coordinate as north where the file does not say')
    .option('--thin', 'past 10,000 points, thin evenly instead of keeping the first');
