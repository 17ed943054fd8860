import * as v from 'valibot';
import { memoize } from '../math/memoize';
import {
  ISSUE_REASONS,
  MAX_PARTS,
  MAX_POINTS,
  MIN_PARTS,
  type AxisStation,
  type Design,
  type Project,
  type SurveyPoint,
} from '../project/project';

const Finite = v.pipe(v.number(), v.finite());
const Whole = v.pipe(v.number(), v.integer());
const Length = v.nullable(v.pipe(Finite, v.gtValue(0)));
const Vec = v.object({ x: Finite, y: Finite, z: Finite });
const BASES = ['column', 'id', 'code', 'height', 'axis'] as const;

type PointTuple = [
  id: number,
  label: string,
  x: number,
  y: number,
  z: number,
  included: 0 | 1,
  ring: number,
  sourceLine: number,
  code?: string | null,
  ringColumn?: string | null,
  radialOffset?: number | null,
  normalOffset?: number | null,
];

const { isFinite, isInteger } = Number;

// Checked by hand: a schema for each of 120,000 values would hold a phone for half a second.
const isPointTuple = (p: unknown): p is PointTuple =>
  Array.isArray(p) &&
  isInteger(p[0]) &&
  typeof p[1] === 'string' &&
  isFinite(p[2]) &&
  isFinite(p[3]) &&
  isFinite(p[4]) &&
  (p[5] === 0 || p[5] === 1) &&
  isInteger(p[6]) &&
  isInteger(p[7]) &&
  typeof (p[8] ?? '') === 'string' &&
  typeof (p[9] ?? '') === 'string' &&
  isFinite(p[10] ?? 0) &&
  isFinite(p[11] ?? 0);

const pointOf = (p: PointTuple): SurveyPoint => ({
  id: p[0],
  label: p[1],
  x: p[2],
  y: p[3],
  z: p[4],
  code: p[8] ?? null,
  ringColumn: p[9] ?? null,
  ring: p[6],
  included: p[5] === 1,
  kept: false,
  pinned: false,
  radialOffset: p[10] ?? null,
  normalOffset: p[11] ?? null,
  sourceLine: p[7],
});

const isStationTuple = (s: unknown): s is number[] => Array.isArray(s) && s.length === 4 && s.every(isFinite);
const stationOf = (s: number[]): AxisStation => ({ chainage: s[0], x: s[1], y: s[2], z: s[3] });

const listOf = <Tuple, Item>(isTuple: (value: unknown) => value is Tuple, itemOf: (tuple: Tuple) => Item) =>
  v.pipe(
    v.custom<Tuple[]>((list) => Array.isArray(list) && list.every(isTuple)),
    v.transform((list) => list.map(itemOf)),
  );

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

const Ring = v.object({
  key: Whole,
  name: v.string(),
  side: v.nullable(Vec),
  flipped: v.boolean(),
  setOut: SetOut,
  designRadius: Length,
  designCenter: v.nullable(Vec),
});

const areUnique = (keys: readonly number[]): boolean => new Set(keys).size === keys.length;
const hasUniqueIds = memoize((points: readonly SurveyPoint[]) => areUnique(points.map(({ id }) => id)));
const hasUniqueKeys = ({ points, rings }: Project): boolean =>
  areUnique(rings.map(({ key }) => key)) && hasUniqueIds(points);

/** Version 1.0.0 could save points under a ring that was gone. They join the first, and need Compute again. */
function withEveryPointInARing(project: Project): Project {
  const keys = new Set(project.rings.map(({ key }) => key));
  if (project.points.every(({ ring }) => keys.has(ring))) return project;
  const ring = project.rings[0].key;
  return {
    ...project,
    points: project.points.map((point) => (keys.has(point.ring) ? point : { ...point, ring })),
    result: null,
  };
}

const Fields: v.GenericSchema<unknown, Project> = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  details: v.object({
    job: v.string(),
    site: v.string(),
    surveyor: v.string(),
    date: v.string(),
    notes: v.string(),
  }),
  unit: v.picklist(['m', 'mm', 'ft', 'usft']),
  axisOrder: v.picklist(['xy', 'eastFirst', 'northFirst']),
  text: v.nullable(v.string()),
  points: v.pipe(listOf(isPointTuple, pointOf), v.maxLength(MAX_POINTS)),
  issues: v.array(v.object({ line: Whole, text: v.string(), reason: v.picklist(ISSUE_REASONS) })),
  fitOptions: v.object({
    method: v.picklist(['taubin', 'geometric']),
    plane: v.picklist(['auto', 'free', 'level', 'vertical']),
    heldRadius: Length,
    accuracy: Length,
    radialOffset: Finite,
    normalOffset: Finite,
  }),
  split: v.object({
    rule: v.picklist(['auto', 'one', 'manual', ...BASES]),
    basis: v.nullable(v.picklist(BASES)),
    shape: v.nullable(v.picklist(['upright', 'line'])),
  }),
  rings: v.pipe(v.array(Ring), v.nonEmpty()),
  design: v.object({
    radius: Length,
    radialTolerance: Length,
    planeTolerance: Length,
    leanTolerance: Length,
    axis: v.nullable(v.pipe(listOf(isStationTuple, stationOf), v.minLength(2))),
    // An axis that was stored without this never followed the points' columns.
    axisStatesOrder: v.optional(v.boolean(), true),
    axisTolerance: v.optional(Length, null),
  }),
  cylinderSetOut: v.nullable(SetOut),
  result: v.nullable(v.object({ computedAt: v.string(), inputHash: v.string(), radius: v.nullable(Finite) })),
});

export const StoredProject = v.pipe(Fields, v.check(hasUniqueKeys), v.transform(withEveryPointInARing));

function tupleOf(p: SurveyPoint): PointTuple {
  const tuple: PointTuple = [
    p.id,
    p.label,
    p.x,
    p.y,
    p.z,
    p.included ? 1 : 0,
    p.ring,
    p.sourceLine,
    p.code,
    p.ringColumn,
    p.radialOffset,
    p.normalOffset,
  ];
  while (tuple[tuple.length - 1] === null) tuple.pop();
  return tuple;
}

// Points are tuples, which halves a record, and are written out again only when one has changed.
const storedPoints = memoize((points: readonly SurveyPoint[]) => {
  const tuples = points.map(tupleOf);
  return {
    json: JSON.stringify(tuples),
    areValid: tuples.length <= MAX_POINTS && tuples.every(isPointTuple),
  };
});

const storedDesign = memoize((design: Design): object => ({
  ...design,
  axis: design.axis?.map(({ chainage, x, y, z }) => [chainage, x, y, z]) ?? null,
}));

const isValidRing = memoize((ring: object) => v.is(Ring, ring));

/** Whether `StoredProject` would read it back as it is. Points and rings are checked again only when changed. */
export const isStorable = (project: Project): boolean =>
  storedPoints(project.points).areValid &&
  project.rings.every(isValidRing) &&
  hasUniqueKeys(project) &&
  v.is(Fields, {
    ...project,
    design: storedDesign(project.design),
    points: [],
    rings: project.rings.slice(0, 1),
  });

/** The JSON that `StoredProject` reads. */
export const projectJson = ({ points, design, ...rest }: Project): string =>
  `${JSON.stringify({ ...rest, design: storedDesign(design) }).slice(0, -1)},"points":${storedPoints(points).json}}`;
