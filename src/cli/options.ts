import { Command } from 'commander';
import type { FitOptions } from '../fitting/ring-fit';
import { APP_VERSION } from '../presentation/app';
import { MAX_PARTS, MIN_PARTS, type JobDetails, type Split } from '../project/project';
import { MAX_DECIMALS, type Settings } from '../project/settings';
import { EXPORT_KINDS, type ExportKind } from '../formats/writing/exports';
import { idList, number, oneOf, positive, triple, whole } from './arguments';
import { readingOptions, type ReadingOptions } from './reading-options';

export type Options = Partial<
  ReadingOptions &
    JobDetails &
    Pick<FitOptions, 'method' | 'plane'> &
    Pick<Settings, 'decimals' | 'residualUnit' | 'angleUnit' | 'paper'> &
    Record<'flip' | 'clockwise' | 'straddle' | 'cylinder' | 'ids', boolean> &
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
    Record<'designAxis' | 'ring' | 'only' | 'startFrom' | 'prefix', string> & {
      exclude: string[];
      designCenter: [number, number, number];
      rings: Split['rule'];
      export: ExportKind;
      separator: Settings['exportSeparator'];
    }
>;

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
