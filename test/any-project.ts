import * as fc from 'fast-check';
import { METHODS, PLANES } from '../src/fitting/fit';
import { KIND_NAMES } from '../src/project/kinds';
import { ELEVATION_UNITS } from '../src/project/levels';
import { ISSUE_REASONS } from '../src/project/line-issues';
import { MAX_PARTS, MIN_HOLES, MIN_PARTS, NAME_SOURCES, ringsOf } from '../src/project/objects';
import { GROUPING_RULES, JOB_DETAIL_NAMES, SPLIT_BASES } from '../src/project/project';
import { PLACINGS } from '../src/project/staking';
import { LENGTH_UNITS } from '../src/project/units';

const record = (fields, requiredKeys) => fc.record(fields, { noNullPrototype: true, requiredKeys });
const few = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 3 });
const oneOf = (values) => fc.constantFrom(...values);
const orNull = (value) => fc.option(value, { freq: 2 });

const flag = fc.boolean();
const whole = fc.nat(50);
const text = fc.oneof(oneOf(['', '0', 'null', '"}', '\ud800']), fc.string({ unit: 'binary', maxLength: 4 }));
// JSON has no negative zero.
const number = fc
  .oneof(oneOf([0, 1]), fc.double({ noNaN: true, noDefaultInfinity: true }))
  .map((value) => value + 0);
const length = orNull(number.map((value) => Math.abs(value) || 1));
const time = fc.nat().map((seconds) => new Date(1000 * seconds).toISOString());
const position = { x: number, y: number, z: number };
const unit = oneOf(LENGTH_UNITS);

const part = { name: text, namedBy: oneOf(NAME_SOURCES) };
const ring = {
  ...part,
  side: orNull(record(position)),
  plane: oneOf([null, 'free', 'level', 'vertical']),
  flipped: flag,
  setOut: record({
    offset: number,
    radius: length,
    parts: fc.integer({ min: MIN_PARTS, max: MAX_PARTS }),
    startAngleDeg: number,
    startFrom: fc.oneof(oneOf(['default', 'north']), record({ pointId: whole })),
    clockwise: flag,
    straddle: flag,
    prefix: text,
    firstNumber: whole,
  }),
  designRadius: length,
  radialTolerance: length,
  courses: orNull(few(record({ top: number, tolerance: length }))),
  designCenter: orNull(record({ ...position, z: orNull(number) })),
};

const shellValues = { shellHeight: length, yieldStrength: length, modulus: length };

const object = {
  ...part,
  kind: oneOf(KIND_NAMES),
  isKindChosen: flag,
  fitOptions: record({
    method: oneOf(METHODS),
    plane: oneOf(PLANES),
    heldRadius: length,
    accuracy: length,
    radialOffset: number,
    normalOffset: number,
  }),
  design: record({
    ...shellValues,
    radius: length,
    radialTolerance: length,
    planeTolerance: length,
    leanTolerance: length,
    plumbTolerance: length,
    axisTolerance: length,
    positionTolerance: length,
    holeCount: orNull(fc.integer({ min: MIN_HOLES, max: MAX_PARTS })),
    truePositionTolerance: length,
    offsetTolerance: length,
    parallelismTolerance: length,
    axis: orNull(few(record({ chainage: number, ...position }), 2)),
    axisStatesOrder: flag,
  }),
  rings: few(record(ring), 1),
  shell: orNull(
    record({ ...ring, shape: oneOf(['cylinder', 'cone', 'sphere']), ends: orNull(fc.tuple(whole, whole)) }),
  ),
  scheduleRow: oneOf([null, 'none', 0, 1]),
};

const parts = record(
  { ...position, label: text, code: text, ringColumn: text, radialOffset: number, normalOffset: number },
  [],
);
const issue = record({ line: whole, text, reason: oneOf(ISSUE_REASONS), parts, unit }, [
  'line',
  'text',
  'reason',
]);

const survey = record({
  date: text,
  text: orNull(text),
  points: few(
    record({
      ...position,
      label: text,
      code: orNull(text),
      ringColumn: orNull(text),
      ring: orNull(whole),
      included: flag,
      kept: flag,
      pinned: flag,
      radialOffset: orNull(number),
      normalOffset: orNull(number),
      sourceLine: whole,
    }),
  ),
  issues: few(issue),
});

const typedPosition = { x: orNull(number), y: orNull(number), z: orNull(number) };
const setupPoint = orNull(record({ ...typedPosition, label: orNull(text) }));
const namedPoints = few(record({ ...position, label: text }));

const staking = record({
  designCircles: few(
    record({
      id: fc.integer({ min: -50, max: -1 }),
      name: text,
      flipped: flag,
      setOut: ring.setOut,
      placing: oneOf(PLACINGS),
      radius: length,
      center: record(typedPosition),
      bearingDeg: orNull(number),
      gradePercent: number,
      chainage: orNull(number),
      axisOf: orNull(whole),
    }),
  ),
  station: setupPoint,
  backsight: setupPoint,
  stakes: few(
    record({ of: whole, center: record(position), radius: number, ticks: namedPoints, checks: namedPoints }),
  ),
});

const formers = (fields) => few(record({ part: record(fields), pointIds: few(whole) }));

/** Gives out the ids, and has some objects share their options, as piles do. */
function tiedTogether({ sharesOptions, ...project }) {
  let lastId = -1;
  const numbered = (each) => ({
    ...each,
    ...(each.rings && { rings: each.rings.map(numbered), shell: each.shell && numbered(each.shell) }),
    id: ++lastId,
  });
  const [{ fitOptions, design }] = project.objects;
  const objects = project.objects.map((each, i) =>
    numbered(sharesOptions && i === 2 ? { ...each, fitOptions: { ...fitOptions }, design } : each),
  );
  const placed = (each, rings) => ({
    ...each,
    points: each.points.map((point, id) => ({
      ...point,
      id,
      ring: point.ring === null ? null : rings[point.ring % rings.length].id,
    })),
  });
  const [formerRings, formerObjects] = [project.grouping.formerRings, project.grouping.formerObjects].map(
    (list) => list.map((former) => ({ ...former, part: numbered(former.part) })),
  );
  return {
    ...project,
    objects,
    survey: placed(project.survey, ringsOf(objects)),
    earlierSurveys: project.earlierSurveys.map((each) => {
      const own = each.objects.map(numbered);
      return placed({ ...each, objects: own }, ringsOf(own));
    }),
    grouping: { ...project.grouping, formerRings, formerObjects },
  };
}

/** Every field that a project has, with any value that its type allows. */
export const anyProject = record({
  id: text,
  name: text,
  createdAt: time,
  updatedAt: time,
  details: record(Object.fromEntries(JOB_DETAIL_NAMES.map((name) => [name, text]))),
  reportSections: record({ setOut: fc.boolean(), residuals: fc.boolean() }),
  unit,
  axisOrder: oneOf(['xy', 'eastFirst', 'northFirst']),
  survey,
  earlierSurveys: few(
    record({
      name: text,
      date: text,
      points: survey.map(({ points }) => points),
      objects: few(record(object), 1),
      hasOwnTargets: flag,
      matches: few(record({ id: whole, earlierId: orNull(whole) })),
    }),
  ),
  grouping: record({
    rule: oneOf(GROUPING_RULES),
    basis: orNull(oneOf(SPLIT_BASES)),
    formerRings: formers(ring),
    formerObjects: formers({ ...object, rings: fc.constant([]) }),
  }),
  objects: few(record(object), 1),
  schedule: orNull(
    record({
      piles: few(record({ name: text, x: number, y: number, cutOff: orNull(number), diameter: length })),
      statesOrder: flag,
    }),
  ),
  levelList: orNull(
    record({
      ...shellValues,
      text,
      unit,
      elevationUnit: oneOf([null, ...ELEVATION_UNITS]),
      levels: few(record({ label: text, bearingDeg: number, height: number })),
      diameter: length,
      accuracy: length,
    }),
  ),
  staking,
  result: orNull(record({ computedAt: time, inputHash: text, radius: length, isPlainFit: flag })),
  sharesOptions: flag,
}).map(tiedTogether);
