import * as v from 'valibot';
import { memoize } from '../survey/memoize';
import {
  ISSUE_REASONS,
  MAX_PARTS,
  MAX_POINTS,
  MIN_PARTS,
  type AxisStation,
  type Project,
  type SurveyPoint,
} from '../survey/project';

const Finite = v.pipe(v.number(), v.finite());
const Whole = v.pipe(v.number(), v.integer());
const Length = v.nullable(v.pipe(Finite, v.gtValue(0)));
const Vec = v.object({ x: Finite, y: Finite, z: Finite });
const BASES = ['column', 'id', 'code', 'height', 'axis'] as const;
const Text = v.nullish(v.string(), null);
const Offset = v.nullish(Finite, null);

const Point = v.pipe(
  v.tuple([
    Whole,
    v.string(),
    Finite,
    Finite,
    Finite,
    v.picklist([0, 1]),
    Whole,
    Whole,
    Text,
    Text,
    Offset,
    Offset,
  ]),
  v.transform(
    ([
      id,
      label,
      x,
      y,
      z,
      included,
      ring,
      sourceLine,
      code,
      ringColumn,
      radialOffset,
      normalOffset,
    ]): SurveyPoint => ({
      ...{ id, label, x, y, z, ring, sourceLine, code, ringColumn, radialOffset, normalOffset },
      included: included === 1,
    }),
  ),
);

const Station = v.pipe(
  v.tuple([Finite, Finite, Finite, Finite]),
  v.transform(([chainage, x, y, z]): AxisStation => ({ chainage, x, y, z })),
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

function isConsistent({ points, rings }: Project): boolean {
  const keys = new Set(rings.map(({ key }) => key));
  return (
    keys.size === rings.length &&
    points.every(({ ring }) => keys.has(ring)) &&
    new Set(points.map(({ id }) => id)).size === points.length
  );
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
  points: v.pipe(v.array(Point), v.maxLength(MAX_POINTS)),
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
    axis: v.nullable(v.pipe(v.array(Station), v.minLength(2))),
  }),
  cylinderSetOut: v.nullable(SetOut),
  result: v.nullable(v.object({ computedAt: v.string(), inputHash: v.string(), radius: v.nullable(Finite) })),
});

export const StoredProject = v.pipe(Fields, v.check(isConsistent));

// Points are tuples, which halves a record, and are written out again only when one has changed.
const pointsJson = memoize((points: readonly SurveyPoint[]): string =>
  JSON.stringify(
    points.map((p) => {
      const tuple = [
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
    }),
  ),
);

/** The JSON that `StoredProject` reads. */
export function projectJson({ points, design, ...rest }: Project): string {
  const axis = design.axis?.map(({ chainage, x, y, z }) => [chainage, x, y, z]) ?? null;
  return `${JSON.stringify({ ...rest, design: { ...design, axis } }).slice(0, -1)},"points":${pointsJson(points)}}`;
}
