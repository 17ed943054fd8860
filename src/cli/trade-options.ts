import type { Command } from 'commander';
import { hasSection, KIND_NAMES, type Kind } from '../project/kinds';
import { MAX_PARTS, MIN_HOLES, type Design } from '../project/objects';
import type { Project } from '../project/project';
import { positive, whole } from './arguments';

export type TradeOptions = Record<
  'height' | 'yield' | 'modulus' | 'holes' | `${'position' | 'offset' | 'parallelism'}Tolerance`,
  number
>;

export const shellOptions = (command: Command): Command =>
  command
    .option('--height <h>', "of a tank's shell, for the allowable settlement", positive)
    .option('--yield <y>', "the shell's yield strength", positive)
    .option('--modulus <e>', "its Young's modulus, in the same unit", positive);

export const tradeOptions = (command: Command): Command =>
  shellOptions(command.optionsGroup('Trade figures:'))
    .option(
      '--holes <n>',
      'the shots are hole centres of a flange with this many; --position-tolerance limits true position',
      whole(MIN_HOLES, MAX_PARTS),
    )
    .option('--offset-tolerance <d>', "of one flange's centre from the other's axis", positive)
    .option(
      '--parallelism-tolerance <d>',
      'of the widest less the narrowest gap between two flanges',
      positive,
    );

/** Undefined where an option was not given. */
export const tradeDesign = (options: Partial<TradeOptions>, { objects }: Project): Partial<Design> => ({
  shellHeight: options.height,
  yieldStrength: options.yield,
  modulus: options.modulus,
  holeCount: options.holes,
  truePositionTolerance:
    options.holes || objects.some(({ design }) => design.holeCount) ? options.positionTolerance : undefined,
  offsetTolerance: options.offsetTolerance,
  parallelismTolerance: options.parallelismTolerance,
});

/** A number of holes says what the object is. */
export const impliedKind = ({ holes }: Partial<TradeOptions>): Kind | undefined =>
  KIND_NAMES.find((kind) => holes !== undefined && hasSection(kind, 'holes'));
