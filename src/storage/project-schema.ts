import * as v from 'valibot';
import { METHODS, PLANES } from '../fitting/fit';
import { KIND_NAMES } from '../project/kinds';
import { ELEVATION_UNITS, MAX_LEVELS_TEXT } from '../project/levels';
import { ISSUE_REASONS } from '../project/line-issues';
import { MAX_COURSES, MAX_PARTS, MIN_HOLES, MIN_PARTS, NAME_SOURCES } from '../project/objects';
import { GROUPING_RULES, JOB_DETAIL_NAMES, SPLIT_BASES } from '../project/project';
import { PLACINGS } from '../project/staking';
import { LENGTH_UNITS } from '../project/units';
import { NamedPoints, Piles, Points, Stations } from './stored-points';

const Finite = v.pipe(v.number(), v.finite());
const Whole = v.pipe(v.number(), v.integer());
const Length = v.optional(v.nullable(v.pipe(Finite, v.gtValue(0))), null);
const Position = v.object({ x: Finite, y: Finite, z: Finite });
const Flag = v.optional(v.boolean(), false);
const Time = v.pipe(v.string(), v.isoTimestamp());
/** A place in one of the project's shared lists. */
const Place = Whole;
const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.optional(v.nullable(schema), null);

const SetOut = v.object({
  offset: Finite,
  radius: Length,
  parts: v.pipe(Whole, v.minValue(MIN_PARTS), v.maxValue(MAX_PARTS)),
  startAngleDeg: Finite,
  startFrom: v.union([v.picklist(['default', 'north']), v.object({ pointId: Whole })]),
  clockwise: v.boolean(),
  straddle: v.boolean(),
  prefix: v.string(),
  firstNumber: Whole,
});

const FitOptions = v.object({
  method: v.picklist(METHODS),
  plane: v.picklist(PLANES),
  heldRadius: Length,
  accuracy: Length,
  radialOffset: Finite,
  normalOffset: Finite,
});

const SHELL_VALUES = { shellHeight: Length, yieldStrength: Length, modulus: Length };

const LevelList = v.object({
  ...SHELL_VALUES,
  text: v.string(),
  unit: v.picklist(LENGTH_UNITS),
  elevationUnit: orNull(v.picklist(ELEVATION_UNITS)),
  levels: v.pipe(
    v.array(v.object({ label: v.string(), bearingDeg: Finite, height: Finite })),
    v.maxLength(MAX_LEVELS_TEXT),
  ),
  diameter: Length,
  accuracy: Length,
});

const Design = v.object({
  ...SHELL_VALUES,
  radius: Length,
  radialTolerance: Length,
  planeTolerance: Length,
  leanTolerance: Length,
  plumbTolerance: Length,
  axisTolerance: Length,
  positionTolerance: Length,
  holeCount: orNull(v.pipe(Whole, v.minValue(MIN_HOLES), v.maxValue(MAX_PARTS))),
  truePositionTolerance: Length,
  offsetTolerance: Length,
  parallelismTolerance: Length,
  axis: v.nullable(Place),
  axisStatesOrder: v.boolean(),
});

const PART = { id: Whole, name: v.string(), namedBy: v.picklist(NAME_SOURCES) };

export const StoredRing = v.object({
  ...PART,
  side: orNull(Position),
  plane: orNull(v.picklist(['free', 'level', 'vertical'])),
  flipped: Flag,
  setOut: Place,
  designRadius: Length,
  radialTolerance: Length,
  courses: orNull(v.pipe(v.array(v.object({ top: Finite, tolerance: Length })), v.maxLength(MAX_COURSES))),
  designCenter: orNull(v.object({ x: Finite, y: Finite, z: v.nullable(Finite) })),
});

const Shell = v.object({
  ...StoredRing.entries,
  shape: v.picklist(['cylinder', 'cone', 'sphere']),
  ends: orNull(v.tuple([Whole, Whole])),
});

export const StoredObject = v.object({
  ...PART,
  kind: v.picklist(KIND_NAMES),
  isKindChosen: Flag,
  fitOptions: Place,
  design: Place,
  rings: v.array(StoredRing),
  shell: orNull(Shell),
  scheduleRow: orNull(v.union([Whole, v.literal('none')])),
});

const LineParts = v.partial(
  v.strictObject({
    ...v.entriesFromList(['label', 'code', 'ringColumn'], v.string()),
    ...v.entriesFromList(['x', 'y', 'z', 'radialOffset', 'normalOffset'], Finite),
  }),
);

const Issue = v.object({
  line: Whole,
  text: v.string(),
  reason: v.picklist(ISSUE_REASONS),
  parts: v.optional(LineParts),
  unit: v.optional(v.picklist(LENGTH_UNITS)),
});

const Survey = v.object({
  date: v.string(),
  text: v.nullable(v.string()),
  points: Points,
  issues: v.array(Issue),
});

const EarlierSurvey = v.object({
  name: v.string(),
  date: v.string(),
  points: Points,
  objects: v.array(StoredObject),
  hasOwnTargets: v.boolean(),
  matches: v.array(v.object({ id: Whole, earlierId: v.nullable(Whole) })),
});

const PointIds = v.array(Whole);

const Grouping = v.object({
  rule: v.picklist(GROUPING_RULES),
  basis: v.nullable(v.picklist(SPLIT_BASES)),
  formerRings: v.array(v.object({ part: StoredRing, pointIds: PointIds })),
  formerObjects: v.array(v.object({ part: StoredObject, pointIds: PointIds })),
});

const Schedule = v.object({ piles: Piles, statesOrder: v.boolean() });

const TYPED_POSITION = { x: v.nullable(Finite), y: v.nullable(Finite), z: v.nullable(Finite) };
const SetupPoint = v.nullable(v.object({ ...TYPED_POSITION, label: v.nullable(v.string()) }));

const DesignCircle = v.object({
  id: Whole,
  name: v.string(),
  flipped: v.boolean(),
  setOut: SetOut,
  placing: v.picklist(PLACINGS),
  radius: Length,
  center: v.object(TYPED_POSITION),
  bearingDeg: v.nullable(Finite),
  gradePercent: Finite,
  chainage: v.nullable(Finite),
  axisOf: v.nullable(Whole),
});

const Stakes = v.object({
  of: Whole,
  center: Position,
  radius: Finite,
  ticks: NamedPoints,
  checks: NamedPoints,
});

const Staking = v.object({
  designCircles: v.array(DesignCircle),
  station: SetupPoint,
  backsight: SetupPoint,
  stakes: v.array(Stakes),
});

export const Stored = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: Time,
  updatedAt: Time,
  details: v.object({
    ...v.entriesFromList(JOB_DETAIL_NAMES, v.optional(v.string(), '')),
    ...v.entriesFromList(['job', 'site', 'surveyor', 'notes'], v.string()),
  }),
  reportSections: v.optional(
    v.pipe(
      v.custom<Record<string, boolean>>((ticks) => !Array.isArray(ticks)),
      v.record(v.string(), v.boolean()),
    ),
    {},
  ),
  unit: v.picklist(LENGTH_UNITS),
  axisOrder: v.picklist(['xy', 'eastFirst', 'northFirst']),
  surveys: v.tupleWithRest([Survey], EarlierSurvey),
  grouping: Grouping,
  objects: v.pipe(v.array(StoredObject), v.nonEmpty()),
  shared: v.object({
    setOuts: v.array(SetOut),
    fitOptions: v.array(FitOptions),
    designs: v.array(Design),
    axes: v.array(Stations),
  }),
  schedule: orNull(Schedule),
  levelList: orNull(LevelList),
  staking: v.optional(Staking),
  result: v.nullable(
    v.object({ computedAt: v.string(), inputHash: v.string(), radius: v.nullable(Finite), isPlainFit: Flag }),
  ),
});

/** The pieces that are written one by one, each without the pieces inside it. */
export const PIECES = {
  head: v.omit(Stored, ['surveys', 'grouping', 'objects', 'shared', 'schedule', 'staking']),
  survey: v.omit(Survey, ['points']),
  earlierSurvey: v.omit(EarlierSurvey, ['points', 'objects']),
  grouping: v.omit(Grouping, ['formerRings', 'formerObjects']),
  object: v.omit(StoredObject, ['fitOptions', 'design', 'rings', 'shell']),
  ring: v.omit(StoredRing, ['setOut']),
  shell: v.omit(Shell, ['setOut']),
  setOut: SetOut,
  fitOptions: FitOptions,
  design: v.omit(Design, ['axis']),
  axis: Stations,
  pointIds: PointIds,
  schedule: Schedule,
  staking: Staking,
};
