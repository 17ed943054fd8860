import type { Command } from 'commander';
import { editRings } from '../project/edit-objects';
import { hasSection, KIND_NAMES, type Kind, type TradeSection } from '../project/kinds';
import { MAX_COURSES, MAX_PARTS, MIN_HOLES, ringsOf, type Course, type Design } from '../project/objects';
import type { Project } from '../project/project';
import { byName, idList, number, orRefuse, positive, whole } from './arguments';
import { warn, WrongCall } from './failure';

export type TradeOptions = Record<
  'height' | 'yield' | 'modulus' | 'holes' | `${'position' | 'offset' | 'parallelism' | 'plumb'}Tolerance`,
  number
> &
  Record<'designRadii' | 'radialTolerances', [string, number][]> & { courses: Course[] };

function courseList(text: string): Course[] {
  const entries = idList(text).map((entry) => entry.split('='));
  const isValid =
    entries.length > 0 && entries.length <= MAX_COURSES && entries.every(({ length }) => length <= 2);
  return orRefuse(isValid ? entries : null, `up to ${MAX_COURSES} of TOP or TOP=TOLERANCE`).map(
    ([top, tolerance]) => ({
      top: number(top),
      tolerance: tolerance === undefined ? null : positive(tolerance),
    }),
  );
}

export const shellOptions = (command: Command): Command =>
  command
    .option('--height <h>', "of a tank's shell, for the allowable settlement", positive)
    .option('--yield <y>', "the shell's yield strength", positive)
    .option('--modulus <e>', "its Young's modulus, in the same unit", positive);

export const tradeOptions = (command: Command): Command =>
  shellOptions(command.optionsGroup('Trade figures:'))
    .option('--plumb-tolerance <rate>', "of a tank's wall at any station, in mm/m", positive)
    .option(
      '--courses <list>',
      'of a tank shot anywhere: the height of each top seam, as TOP,TOP or TOP=TOLERANCE',
      courseList,
    )
    .option('--radial-tolerances <list>', 'a tolerance for each ring, as NAME=D,NAME=D', byName)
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
  plumbTolerance: options.plumbTolerance,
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
export function withOwnValues(
  project: Project,
  { designRadii = [], radialTolerances = [], courses }: Partial<TradeOptions>,
): Project {
  const changes = [
    ...designRadii.map(([name, designRadius]) => ({ name, change: { designRadius } })),
    ...radialTolerances.map(([name, radialTolerance]) => ({ name, change: { radialTolerance } })),
  ];
  return changes.reduce(
    (edited, { name, change }) => {
      const ring = ringsOf(project.objects).find((each) => each.name === name);
      if (!ring) throw new WrongCall('unknownRing', `No ring is named ${name}.`);
      return editRings(edited, ring.id, () => change);
    },
    courses ? editRings(project, null, () => ({ courses })) : project,
  );
}

const LIMITS_OF: readonly (readonly [keyof TradeOptions, string, TradeSection])[] = [
  ['height', '--height', 'settlement'],
  ['plumbTolerance', '--plumb-tolerance', 'plumbness'],
  ['courses', '--courses', 'courses'],
  ['holes', '--holes', 'holes'],
  ['offsetTolerance', '--offset-tolerance', 'pair'],
  ['parallelismTolerance', '--parallelism-tolerance', 'pair'],
];

/** A limit that nothing is held to must not pass for one that was met. */
export function warnOfUnusedLimits({ objects }: Project, options: Partial<TradeOptions>): void {
  for (const [key, flag, section] of LIMITS_OF)
    if (options[key] !== undefined && !objects.some(({ kind }) => hasSection(kind, section)))
      warn(
        `The verdict takes no account of ${flag}. Give --kind ${KIND_NAMES.find((kind) => hasSection(kind, section))}.`,
      );
}
