import { memoize } from '../math/memoize';
import type { Design, Ring, SurveyObject } from './objects';
import type { AxisOrder } from './axis-order';
import type {
  AxisStation,
  LineIssue,
  Project,
  Schedule,
  ScheduledPile,
  Survey,
  SurveyPoint,
} from './project';
import type { Staking, TypedPosition } from './staking';
import { conversionFactor, converter, type LengthUnit } from './units';

type Axis = readonly AxisStation[];
type Convert = (length: number) => number;

function converted<Item extends object>(item: Item, keys: readonly (keyof Item)[], convert: Convert): Item {
  const result = { ...item };
  for (const key of keys) {
    const value = item[key];
    if (typeof value === 'number') result[key] = convert(value) as Item[keyof Item];
  }
  return result;
}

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

export const convertPoint = (point: SurveyPoint, convert: Convert): SurveyPoint =>
  converted(point, POINT_LENGTHS, convert);

const convertPile = (pile: ScheduledPile, convert: Convert): ScheduledPile =>
  converted(pile, ['x', 'y', 'cutOff', 'diameter'], convert);

// Fifteen digits drop the noise that the multiplication leaves in the last bits.
const times =
  (factor: number): Convert =>
  (value) =>
    factor === 1 ? value : Number((value * factor).toPrecision(15));

export const convertAxis = (axis: Axis, from: LengthUnit, to: LengthUnit): AxisStation[] =>
  axis.map((station) => converted(station, [...POSITION, 'chainage'], times(conversionFactor(from, to))));

export const swapPlan = <Point extends Omit<TypedPosition, 'z'>>(point: Point): Point => ({
  ...point,
  x: point.y,
  y: point.x,
});

function withPlanSwapped(issue: LineIssue): LineIssue {
  const { parts } = issue;
  return parts ? { ...issue, parts: { ...parts, x: parts.y, y: parts.x } } : issue;
}

/** An unread line is corrected from its own text, so it keeps its numbers and says what unit they are in. */
export const issueAfterConversion = (issue: LineIssue, from: LengthUnit, to: LengthUnit): LineIssue => {
  const { unit = from, ...rest } = issue;
  return unit === to ? rest : { ...rest, unit };
};

function mapStaking(
  { designCircles, station, backsight, stakes }: Staking,
  move: <Point extends TypedPosition>(point: Point) => Point,
  convert: Convert,
): Staking {
  return {
    designCircles: designCircles.map((circle) => ({
      ...converted(circle, ['radius', 'chainage'], convert),
      center: move(circle.center),
      setOut: converted(circle.setOut, ['offset', 'radius'], convert),
    })),
    station: station && move(station),
    backsight: backsight && move(backsight),
    stakes: stakes.map(({ of, center, radius, ticks, checks }) => ({
      of,
      center: move(center),
      radius: convert(radius),
      ticks: ticks.map(move),
      checks: checks.map(move),
    })),
  };
}

interface Mapping {
  readonly issue?: (issue: LineIssue) => LineIssue;
  readonly point?: (point: SurveyPoint) => SurveyPoint;
  readonly ring?: (ring: Ring) => Partial<Ring>;
  readonly object: (object: SurveyObject) => Partial<SurveyObject>;
  readonly piles?: (schedule: Schedule) => readonly ScheduledPile[];
}

/** Reaches everything in the project that holds a length or a position. */
function mapProject(project: Project, mapping: Mapping): Project {
  const { survey, grouping, schedule } = project;
  const points = (all: Survey['points']): Survey['points'] => (mapping.point ? all.map(mapping.point) : all);
  const ring = <Mapped extends Ring>(each: Mapped): Mapped => ({ ...each, ...mapping.ring?.(each) });
  const object = (each: SurveyObject): SurveyObject => ({
    ...each,
    ...mapping.object(each),
    rings: each.rings.map(ring),
    shell: each.shell && ring(each.shell),
  });
  return {
    ...project,
    survey: {
      ...survey,
      points: points(survey.points),
      issues: mapping.issue ? survey.issues.map(mapping.issue) : survey.issues,
    },
    earlierSurveys: project.earlierSurveys.map((each) => ({
      ...each,
      points: points(each.points),
      objects: each.objects.map(object),
    })),
    objects: project.objects.map(object),
    grouping: {
      ...grouping,
      formerRings: grouping.formerRings.map((former) => ({ ...former, part: ring(former.part) })),
      formerObjects: grouping.formerObjects.map((former) => ({ ...former, part: object(former.part) })),
    },
    schedule: schedule && { ...schedule, piles: mapping.piles?.(schedule) ?? schedule.piles },
  };
}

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
      point: (point) => convertPoint(point, convert),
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

const swapped = memoize((axis: Axis) => axis.map(swapPlan));

/** The columns stay as they stand and take on another meaning, which mirrors the points if north and east trade places. */
export function renameColumns(project: Project, axisOrder: AxisOrder): Project {
  if ((axisOrder === 'northFirst') === (project.axisOrder === 'northFirst')) return { ...project, axisOrder };
  return mapProject(
    { ...project, axisOrder, staking: mapStaking(project.staking, swapPlan, times(1)) },
    {
      point: swapPlan,
      issue: withPlanSwapped,
      ring: ({ side, designCenter }) => ({
        side: side && swapPlan(side),
        designCenter: designCenter && swapPlan(designCenter),
      }),
      object: ({ design }) =>
        design.axisStatesOrder ? {} : { design: { ...design, axis: design.axis && swapped(design.axis) } },
      piles: ({ piles, statesOrder }) => (statesOrder ? piles : piles.map(swapPlan)),
    },
  );
}
