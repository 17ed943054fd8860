import { Command, InvalidArgumentError, Option } from 'commander';
import type { FitOptions } from '../fitting/ring-fit';
import { APP_VERSION } from '../presentation/app';
import { parseColumnLetters } from '../formats/reading/column-letters';
import { parseTypedNumber } from '../formats/reading/parse-number';
import type { ColumnRole, DecimalMark } from '../formats/reading/reading';
import { MAX_PARTS, MIN_PARTS, type JobDetails, type Split } from '../project/project';
import { MAX_DECIMALS, type Settings } from '../project/settings';
import { METRES_PER_UNIT, type LengthUnit } from '../project/units';
import { EXPORT_KINDS, type ExportKind } from '../formats/writing/exports';

export type Options = Partial<
  JobDetails &
    Pick<FitOptions, 'method' | 'plane'> &
    Pick<Settings, 'decimals' | 'residualUnit' | 'angleUnit' | 'paper'> &
    Record<'json' | 'thin' | 'northFirst' | 'flip' | 'clockwise' | 'straddle' | 'cylinder' | 'ids', boolean> &
    Record<
      | 'offset'
      | 'radius2'
      | 'parts'
      | 'start'
      | 'firstNumber'
      | 'radius'
      | 'accuracy'
      | 'targetOffset'
      | 'normalOffset'
      | 'threshold',
      number
    > &
    Record<
      'designRadius' | 'radialTolerance' | 'planeTolerance' | 'leanTolerance' | 'axisTolerance',
      number
    > &
    Record<'out' | 'designAxis' | 'ring' | 'only' | 'startFrom' | 'prefix', string> & {
      exclude: string[];
      designCenter: [number, number, number];
      columns: ColumnRole[];
      decimalMark: DecimalMark;
      unit: LengthUnit;
      rings: Split['rule'];
      export: ExportKind;
      separator: Settings['exportSeparator'];
    }
>;

function orRefuse<Value>(value: Value | null, expected: string): Value {
  if (value === null) throw new InvalidArgumentError(`Expected ${expected}.`);
  return value;
}

const number = (text: string): number => orRefuse(parseTypedNumber(text), 'a number');
const positive = (text: string): number =>
  orRefuse(number(text) > 0 ? number(text) : null, 'a number greater than 0');
const whole =
  (least: number, most: number) =>
  (text: string): number =>
    orRefuse(
      Number.isInteger(number(text)) && number(text) >= least && number(text) <= most ? number(text) : null,
      `a whole number from ${least} to ${most}`,
    );
const triple = (text: string): number[] =>
  orRefuse(
    text.split(',').length === 3 ? text.split(',').map(number) : null,
    'three numbers split by commas',
  );
const idList = (text: string, earlier: string[] = []): string[] => [
  ...earlier,
  ...text
    .split(',')
    .map((id) => id.trim())
    .filter(Boolean),
];
const oneOf = (flags: string, description: string, choices: readonly string[]): Option =>
  new Option(flags, description).choices(choices);

const readingOptions = (command: Command): Command =>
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

const fitOptions = (command: Command): Command =>
  command
    .optionsGroup('Fit:')
    .option('--exclude <ids>', 'leave these points out, as ID,ID', idList)
    .option('--only <words>', 'use only points whose ID or code contains one of these, split by commas')
    .addOption(oneOf('--method <method>', 'default: taubin', ['taubin', 'geometric']))
    .addOption(oneOf('--plane <plane>', 'default: auto', ['auto', 'free', 'level', 'vertical']))
    .option('--radius <r>', 'hold the radius', positive)
    .option('--accuracy <sigma>', 'one standard deviation of a shot', positive)
    .option(
      '--target-offset <d>',
      'added to the radius: positive where the target stood inside the wall',
      number,
    )
    .option('--normal-offset <d>', 'target to surface along the normal', number)
    .optionsGroup('Second circle:')
    .option('--offset <d>', 'along the normal (default: 0)', number)
    .option('--radius2 <r>', 'default: the fitted radius', positive)
    .option('--parts <n>', 'default: 8', whole(MIN_PARTS, MAX_PARTS))
    .option('--start <degrees>', 'the start angle (default: 0)', number)
    .option('--flip', 'reverse the normal')
    .option('--start-from <north|id>', 'count the start angle from north or from a measured point')
    .option('--clockwise', 'number the points the other way')
    .option('--straddle', 'start half a pitch on')
    .option('--prefix <text>', 'default: P')
    .option('--first-number <n>', 'default: 1', whole(0, 99_999_999))
    .optionsGroup('Structure and design:')
    .addOption(
      oneOf('--rings <rule>', 'how points are grouped (default: auto)', [
        'auto',
        'one',
        'column',
        'id',
        'code',
        'height',
        'axis',
      ]),
    )
    .option('--ring <name>', 'write only this ring')
    .option('--cylinder', 'also fit one cylinder to all points')
    .option('--design-axis <file>', 'chainage and coordinates of the design centre line')
    .option('--design-radius <r>', 'for every ring', positive)
    .option('--design-center <a,b,z>', "of a single ring, in the file's column order", triple)
    .option('--radial-tolerance <d>', "in the file's unit", positive)
    .option('--plane-tolerance <d>', "in the file's unit", positive)
    .option('--axis-tolerance <d>', "of a centre from the design axis, in the file's unit", positive)
    .option('--lean-tolerance <rate>', 'in mm/m', positive)
    .optionsGroup('Output:')
    .addOption(oneOf('--export <kind>', 'what the app would save', EXPORT_KINDS).conflicts('json'))
    .option('--decimals <n>', 'default: 3', whole(0, MAX_DECIMALS))
    .option('--threshold <factor>', 'highlight above this times the RMSE (default: 3)', positive)
    .addOption(oneOf('--separator <name>', 'in TXT (default: comma)', ['comma', 'space']))
    .option('--no-ids', 'leave the IDs out of TXT')
    .addOption(oneOf('--residual-unit <unit>', 'default: mm, or in with feet', ['mm', 'in']))
    .addOption(oneOf('--angle-unit <unit>', 'in text and reports (default: deg)', ['deg', 'gon']))
    .addOption(oneOf('--paper <size>', 'default: a4', ['a4', 'letter']))
    .option('--job <text>', 'for the report')
    .option('--site <text>', 'for the report')
    .option('--surveyor <text>', 'for the report')
    .option('--date <text>', 'for the report')
    .option('--notes <text>', 'for the report');

type Action = (file: string, options: Options) => Promise<void>;

export function createProgram(fit: Action, points: Action): Command {
  const program = new Command('circlefit')
    .description('Fits the plane and circle to survey points.')
    .version(APP_VERSION)
    .exitOverride();
  fitOptions(readingOptions(program.command('fit').description('the fit, as readable text'))).action(fit);
  readingOptions(program.command('points').description('the points as they were read')).action(points);
  return program;
}
