import { Option, type Command } from 'commander';
import { METHODS, PLANES } from '../fitting/fit';
import { ALL_EXPORT_KINDS } from '../formats/writing/exports';
import { KIND_NAMES } from '../project/kinds';
import { GROUPING_RULES } from '../project/project';
import { bounded, idList, number, oneOf, position, positive } from './arguments';
import { earlierOptions } from './earlier';
import { designFileOptions, readingOptions } from './reading-options';
import { reportOptions } from './report-options';
import { exportOptions, pointFileOptions, projectOption, secondCircleOptions } from './shared-options';
import { stakingOptions } from './staking';
import { tradeOptions } from './trade-options';

const surface = (shape: string, others: string[]): Option =>
  new Option(`--${shape}`, `also fit one ${shape} to all points`).conflicts(others);

const fitOptions = (command: Command): Command =>
  projectOption(command)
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
    .option('--lean-tolerance <rate>', 'in mm/m', positive);

const resultOptions = (command: Command): Command =>
  exportOptions(command, ALL_EXPORT_KINDS).option(
    '--threshold <factor>',
    'highlight above this times the RMSE (default: 3)',
    positive,
  );

export const FIT_OPTIONS = [
  readingOptions,
  designFileOptions,
  fitOptions,
  secondCircleOptions,
  stakingOptions,
  earlierOptions,
  objectOptions,
  resultOptions,
  pointFileOptions,
  reportOptions,
  tradeOptions,
];
