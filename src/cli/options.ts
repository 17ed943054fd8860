import { Command, Option } from 'commander';
import { METHODS, PLANES, type FitOptions } from '../fitting/fit';
import { ALL_EXPORT_KINDS, type ExportKind } from '../formats/writing/exports';
import { APP_VERSION } from '../presentation/app';
import { KIND_NAMES, type Kind } from '../project/kinds';
import type { LevelList } from '../project/levels';
import { GROUPING_RULES, type Grouping } from '../project/project';
import type { Settings } from '../project/settings';
import { idList, number, oneOf, position, positive } from './arguments';
import { withDesignCommand, type DesignOptions } from './design';
import { earlierOptions, type EarlierOptions } from './earlier';
import { designFileOptions, readingOptions, type ReadingOptions } from './reading-options';
import { reportOptions, type ReportOptions } from './report-options';
import { bounded, pointFileOptions, secondCircleOptions } from './shared-options';
import { stakingOptions, type GivenPosition, type StakingOptions } from './staking';
import { tradeOptions, type TradeOptions } from './trade-options';

export type Options = Partial<
  ReadingOptions &
    ReportOptions &
    TradeOptions &
    StakingOptions &
    EarlierOptions &
    DesignOptions &
    Pick<FitOptions, 'method' | 'plane'> &
    Pick<Settings, 'decimals'> &
    Record<'flip' | 'clockwise' | 'straddle' | 'cylinder' | 'cone' | 'sphere' | 'ids', boolean> &
    Record<'offset' | 'radius2' | 'parts' | 'start' | 'firstNumber', number> &
    Record<'radius' | 'accuracy' | 'targetOffset' | 'normalOffset' | 'threshold', number> &
    Record<'designRadius' | `${'radial' | 'plane' | 'lean' | 'axis' | 'position'}Tolerance`, number> &
    Record<
      'project' | 'designAxis' | 'schedule' | 'ring' | 'only' | 'startFrom' | 'prefix' | 'date',
      string
    > &
    Record<'exclude' | 'keep' | 'code', string[]> & {
      designCenter: GivenPosition;
      diameter: number;
      elevationUnit: LevelList['elevationUnit'];
      kind: Kind | 'auto';
      rings: Grouping['rule'];
      export: ExportKind;
      separator: Settings['exportSeparator'];
    }
>;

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
    .option('--normal-offset <d>', 'target to surface along the normal', number);

const objectOptions = (command: Command): Command =>
  command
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
    .option('--threshold <factor>', 'highlight above this times the RMSE (default: 3)', positive);

const FIT_OPTIONS = [
  readingOptions,
  designFileOptions,
  fitOptions,
  secondCircleOptions,
  stakingOptions,
  earlierOptions,
  objectOptions,
  pointFileOptions,
  reportOptions,
  tradeOptions,
];

type Action = (file: string, options: Options) => Promise<void>;

export function createProgram(fit: Action, points: Action): Command {
  const program = new Command('circlefit')
    .description('Fits the plane and circle to survey points.')
    .version(APP_VERSION)
    .exitOverride();
  const fitting = program.command('fit').description('the fit, as readable text');
  for (const addTo of FIT_OPTIONS) addTo(fitting);
  fitting.action(fit);
  readingOptions(program.command('points').description('the points as they were read')).action(points);
  return withDesignCommand(program);
}
