import * as v from 'valibot';
import { METHODS, PLANES } from '../../fitting/fit';
import { KIND_NAMES } from '../../project/kinds';
import { MAX_COURSES, MAX_PARTS, MIN_HOLES, MIN_PARTS, NAME_SOURCES } from '../../project/objects';
import { Finite, Flag, OptionalSize, orNull, Place, Position, Whole } from './values';

export const SetOut = v.object({
  offset: Finite,
  radius: OptionalSize,
  parts: v.pipe(Whole, v.minValue(MIN_PARTS), v.maxValue(MAX_PARTS)),
  startAngleDeg: Finite,
  startFrom: v.union([v.picklist(['default', 'north']), v.object({ pointId: Whole })]),
  clockwise: v.boolean(),
  straddle: v.boolean(),
  prefix: v.string(),
  firstNumber: Whole,
});

export const FitOptions = v.object({
  method: v.picklist(METHODS),
  plane: v.picklist(PLANES),
  heldRadius: OptionalSize,
  accuracy: OptionalSize,
  radialOffset: Finite,
  normalOffset: Finite,
});

export const SHELL_VALUES = { shellHeight: OptionalSize, yieldStrength: OptionalSize, modulus: OptionalSize };

export const Design = v.object({
  ...SHELL_VALUES,
  radius: OptionalSize,
  radialTolerance: OptionalSize,
  planeTolerance: OptionalSize,
  leanTolerance: OptionalSize,
  plumbTolerance: OptionalSize,
  axisTolerance: OptionalSize,
  positionTolerance: OptionalSize,
  holeCount: orNull(v.pipe(Whole, v.minValue(MIN_HOLES), v.maxValue(MAX_PARTS))),
  truePositionTolerance: OptionalSize,
  offsetTolerance: OptionalSize,
  parallelismTolerance: OptionalSize,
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
  designRadius: OptionalSize,
  radialTolerance: OptionalSize,
  courses: orNull(
    v.pipe(v.array(v.object({ top: Finite, tolerance: OptionalSize })), v.maxLength(MAX_COURSES)),
  ),
  designCenter: orNull(v.object({ x: Finite, y: Finite, z: v.nullable(Finite) })),
});

export const Shell = v.object({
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
