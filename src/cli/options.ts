import { Command, Option } from 'commander';
import { MAX_SET_OUT_LENGTH } from '../analysis/set-out';
import { METHODS, PLANES, type FitOptions } from '../fitting/fit';
import { ALL_EXPORT_KINDS, type ExportKind } from '../formats/writing/exports';
import { APP_VERSION } from '../presentation/app';
import { grouped } from '../presentation/format';
import { KIND_NAMES, type Kind } from '../project/kinds';
import type { LevelList } from '../project/levels';
import { MAX_PARTS, MIN_PARTS } from '../project/objects';
import { GROUPING_RULES, type Grouping, type JobDetails } from '../project/project';
import { MAX_DECIMALS, type Settings } from '../project/settings';
import { idList, number, oneOf, orRefuse, position, positive, whole } from './arguments';
import { designFileOptions, readingOptions, type ReadingOptions } from './reading-options';
import { tradeOptions, type TradeOptions } from './trade-options';

export type Options = Partial<
  ReadingOptions &
    JobDetails &
    TradeOptions &
    Pick<FitOptions, 'method' | 'plane'> &
    Pick<Settings, 'decimals' | 'residualUnit' | 'angleUnit' | 'paper'> &
    Record<'flip' | 'clockwise' | 'straddle' | 'cylinder' | 'cone' | 'sphere' | 'ids', boolean> &
    Record<'offset' | 'radius2' | 'parts' | 'start' | 'firstNumber', number> &
    Record<'radius' | 'accuracy' | 'targetOffset' | 'normalOffset' | 'threshold', number> &
    Record<'designRadius' | `${'radial' | 'plane' | 'lean' | 'axis' | 'position'}Tolerance`, number> &
    Record<
      'project' | 'designAxis' | 'schedule' | 'ring' | 'only' | 'startFrom' | 'prefix' | 'date',
      string
    > &
    Record<'exclude' | 'keep' | 'code', string[]> & {
      designCenter: [number, number, number?];
      diameter: number;
      elevationUnit: LevelList['elevationUnit'];
      kind: Kind | 'auto';
      rings: Grouping['rule'];
      export: ExportKind;
      separator: Settings['exportSeparator'];
    }
>;

const bounded =
  (parse: (text: string) => number) =>
  (text: string): number =>
    orRefuse(
      Math.abs(parse(text)) <= MAX_SET_OUT_LENGTH ? parse(text) : null,
      `a length of at most ${grouped(MAX_SET_OUT_LENGTH)}`,
    );

const surface = (shape: string, others: string[]): Option =>
  new Option(`--${shape}`, `also fit one ${shape} to all points`).conflicts(others);

const fitOptions = (command: Command): Command =>
  command
    .option('--project <name>', 'which project, where a project file holds several')
    .optionsGroup('Fit:')
    .option('--exclude <ids>', 'leave these points out, as ID,ID', idList)
    .option('--only <words>', 'use only points whose ID or code contains one of these, split by commas')
    .option('--code <codes>', 'use only points with one of these whole codes, as CODE,CODE', idList)
    .option('--keep <ids>', 'never set these points aside, as ID,ID', idList)
    .addOption(oneOf('--kind <kind>', 'of every object (default: auto)', ['auto', ...KIND_NAMES]))
    .addOption(oneOf('--method <method>', 'default: auto', METHODS))
    .addOption(oneOf('--plane <plane>', 'default: auto', PLANES))
    .option('--radius <r>', 'hold the radius', positive)
    .option('--accuracy <sigma>', 'one standard deviation of a shot', positive)
    .option(
      '--target-offset <d>',
      'added to the radius: positive where the target stood inside the wall',
      number,
    )
    .option('--normal-offset <d>', 'target to surface along the normal', number)
    .optionsGroup('Second circle:')
    .option('--offset <d>', 'along the normal (default: 0)', bounded(number))
    .option('--radius2 <r>', 'default: the fitted radius', bounded(positive))
    .option('--parts <n>', 'default: 8', whole(MIN_PARTS, MAX_PARTS))
    .option('--start <degrees>', 'the start angle (default: 0)', number)
    .option('--flip', 'reverse the normal')
    .option('--start-from <north|id>', 'count the start angle from north or from a measured point')
    .option('--clockwise', 'number the points the other way')
    .option('--straddle', 'start half a pitch on')
    .option('--prefix <text>', 'default: P')
    .option('--first-number <n>', 'default: 1', whole(0, 99_999_999))
    .optionsGroup('Objects and design:')
    .addOption(oneOf('--rings <rule>', 'how points are grouped (default: auto)', GROUPING_RULES))
    .option('--ring <name>', 'write only this ring')
    .addOption(surface('cylinder', ['cone', 'sphere']))
    .addOption(surface('cone', ['sphere']))
    .addOption(surface('sphere', []))
    .option('--schedule <file>', 'names and design positions of the piles')
    .option(
      '--position-tolerance <d>',
      "of a centre from its place in the schedule, in the file's unit",
      positive,
    )
    .option('--design-axis <file>', 'chainage and coordinates of the design centre line')
    .option('--design-radius <r>', 'for every ring', bounded(positive))
    .option(
      '--design-center <a,b,z>',
      "of a single ring, in the file's column order; without z it is compared in plan",
      position,
    )
    .option('--radial-tolerance <d>', "in the file's unit", positive)
    .option('--plane-tolerance <d>', "in the file's unit", positive)
    .option('--axis-tolerance <d>', "of a centre from the design axis, in the file's unit", positive)
    .option('--lean-tolerance <rate>', 'in mm/m', positive)
    .optionsGroup('Output:')
    .addOption(oneOf('--export <kind>', 'what the app would save', ALL_EXPORT_KINDS).conflicts('json'))
    .option('--decimals <n>', 'default: 3', whole(0, MAX_DECIMALS))
    .option('--threshold <factor>', 'highlight above this times the RMSE (default: 3)', positive)
    .addOption(oneOf('--separator <name>', 'in TXT (default: comma)', ['comma', 'space']))
    .option('--no-ids', 'leave the IDs out of TXT');

export const reportOptions = (command: Command): Command =>
  command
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
  const fitting = program.command('fit').description('the fit, as readable text');
  tradeOptions(reportOptions(fitOptions(designFileOptions(readingOptions(fitting))))).action(fit);
  readingOptions(program.command('points').description('the points as they were read')).action(points);
  return program;
}
