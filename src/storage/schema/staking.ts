import * as v from 'valibot';
import { PLACINGS } from '../../project/staking';
import { SetOut } from './objects';
import { NamedPoints } from './points';
import { Finite, OptionalSize, Position, Whole } from './values';

const TYPED_POSITION = { x: v.nullable(Finite), y: v.nullable(Finite), z: v.nullable(Finite) };
const SetupPoint = v.nullable(v.object({ ...TYPED_POSITION, label: v.nullable(v.string()) }));

const DesignCircle = v.object({
  id: Whole,
  name: v.string(),
  flipped: v.boolean(),
  setOut: SetOut,
  placing: v.picklist(PLACINGS),
  radius: OptionalSize,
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

export const Staking = v.object({
  designCircles: v.array(DesignCircle),
  station: SetupPoint,
  backsight: SetupPoint,
  stakes: v.array(Stakes),
});
