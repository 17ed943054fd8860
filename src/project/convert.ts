import { memoize } from '../math/memoize';
import type { LineIssue } from './line-issues';
import { converted, mapProject, mapStaking, type Convert } from './map-project';
import type { Design, Ring } from './objects';
import type { AxisStation, Project, ScheduledPile, SurveyPoint } from './project';
import { conversionFactor, converter, type LengthUnit } from './units';

type Axis = readonly AxisStation[];

const POSITION = ['x', 'y', 'z'] as const;
const OFFSETS = ['radialOffset', 'normalOffset'] as const;
const POINT_LENGTHS = [...POSITION, ...OFFSETS];
const TOLERANCES = [
  'radialTolerance',
  'planeTolerance',
  'axisTolerance',
  'positionTolerance',
  'truePositionTolerance',
  'offsetTolerance',
  'parallelismTolerance',
] satisfies (keyof Design)[];

const ownLimits = (
  { radialTolerance, courses }: Pick<Ring, 'radialTolerance' | 'courses'>,
  ofTolerance: Convert,
  ofHeight: Convert,
): Partial<Ring> => ({
  radialTolerance: radialTolerance && ofTolerance(radialTolerance),
  courses:
    courses &&
    courses.map(({ top, tolerance }) => ({
      top: ofHeight(top),
      tolerance: tolerance && ofTolerance(tolerance),
    })),
});

export const convertOffsets = (point: SurveyPoint, convert: Convert): SurveyPoint =>
  converted(point, OFFSETS, convert);

export const pointInUnit = (point: SurveyPoint, from: LengthUnit, to: LengthUnit): SurveyPoint =>
  from === to ? point : converted(point, POINT_LENGTHS, converter(from, to));

const convertPile = (pile: ScheduledPile, convert: Convert): ScheduledPile =>
  converted(pile, ['x', 'y', 'cutOff', 'diameter'], convert);

// Fifteen digits drop the noise that the multiplication leaves in the last bits.
const times =
  (factor: number): Convert =>
  (value) =>
    factor === 1 ? value : Number((value * factor).toPrecision(15));

export const convertAxis = (axis: Axis, from: LengthUnit, to: LengthUnit): AxisStation[] =>
  axis.map((station) => converted(station, [...POSITION, 'chainage'], times(conversionFactor(from, to))));

/** An unread line is corrected from its own text, so it keeps its numbers and says what unit they are in. */
export const issueAfterConversion = (issue: LineIssue, from: LengthUnit, to: LengthUnit): LineIssue => {
  const { unit = from, ...rest } = issue;
  return unit === to ? rest : { ...rest, unit };
};

/** The same objects in another unit: every length in the project is converted. */
export function convertUnit(project: Project, unit: LengthUnit): Project {
  if (unit === project.unit) return project;
  const factor = conversionFactor(project.unit, unit);
  const convert = converter(project.unit, unit);
  const staking = mapStaking(project.staking, (point) => converted(point, POSITION, convert), convert);
  // Objects that share an axis go on sharing it, so that it is stored once.
  const scaled = memoize((axis: Axis) => convertAxis(axis, project.unit, unit));
  return mapProject(
    { ...project, unit, staking },
    {
      point: (point) => converted(point, POINT_LENGTHS, convert),
      issue: (issue) => issueAfterConversion(issue, project.unit, unit),
      ring: ({ setOut, designRadius, designCenter, ...own }) => ({
        ...ownLimits(own, times(factor), convert),
        setOut: converted(setOut, ['offset', 'radius'], convert),
        designRadius: designRadius && convert(designRadius),
        designCenter: designCenter && converted(designCenter, POSITION, convert),
      }),
      object: ({ fitOptions, design }) => ({
        fitOptions: converted(fitOptions, [...OFFSETS, 'heldRadius', 'accuracy'], convert),
        design: {
          ...converted(design, TOLERANCES, times(factor)),
          radius: design.radius && convert(design.radius),
          shellHeight: design.shellHeight && convert(design.shellHeight),
          axis: design.axis && scaled(design.axis),
        },
      }),
      piles: ({ piles }) => piles.map((pile) => convertPile(pile, convert)),
    },
  );
}

/** The numbers stay as they stand. Tolerances were given in millimetres or inches, so they keep their size. */
export const renameUnit = (project: Project, unit: LengthUnit): Project =>
  mapProject(
    { ...project, unit, result: null },
    {
      ring: (ring) => ownLimits(ring, times(conversionFactor(project.unit, unit)), times(1)),
      object: ({ design }) => ({
        design: converted(design, TOLERANCES, times(conversionFactor(project.unit, unit))),
      }),
    },
  );
