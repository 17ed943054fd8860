import type { Command } from 'commander';
import { editRings } from '../project/edit-objects';
import { hasSection, KIND_NAMES, type Kind } from '../project/kinds';
import { MAX_PARTS, MIN_HOLES, ringsOf, type Design } from '../project/objects';
import type { Project } from '../project/project';
import { byName, positive, whole } from './arguments';
import { Failure } from './failure';

export type TradeOptions = Record<
  'height' | 'yield' | 'modulus' | 'holes' | `${'position' | 'offset' | 'parallelism'}Tolerance`,
  number
> &
  Record<'designRadii', [string, number][]>;

export const shellOptions = (command: Command): Command =>
  command
    .option('--height <h>', "of a tank's shell, for the allowable settlement", positive)
    .option('--yield <y>', "the shell's yield strength", positive)
    .option('--modulus <e>', "its Young's modulus, in the same unit", positive);

export const tradeOptions = (command: Command): Command =>
  shellOptions(command.optionsGroup('Trade figures:'))
    .option('--design-radii <list>', 'a design radius for each ring, as NAME=R,NAME=R', byName)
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

/** Gives rings the values that name them. */
export function withOwnValues(project: Project, { designRadii = [] }: Partial<TradeOptions>): Project {
  const changes = designRadii.map(([name, designRadius]) => ({ name, change: { designRadius } }));
  return changes.reduce((edited, { name, change }) => {
    const ring = ringsOf(project.objects).find((each) => each.name === name);
    if (!ring) throw new Failure('unknownRing', `No ring is named ${name}.`, 2);
    return editRings(edited, ring.id, () => change);
  }, project);
}
