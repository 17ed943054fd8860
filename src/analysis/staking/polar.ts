import { memoize } from '../../math/memoize';
import { bearingOf, clockwiseDeg, planLength, type PlanPoint, type Vec } from '../../math/vector';
import type { Project } from '../../project/project';
import type { SetupPoint } from '../../project/staking';
import { conversionFactor } from '../../project/units';

type KnownPoint = SetupPoint & PlanPoint;

/** An instrument that stands on a known point and is sighted on another. */
export interface Setup {
  readonly ok: true;
  readonly station: KnownPoint;
  readonly backsight: KnownPoint;
  /** Of the backsight, from the station. */
  readonly bearingDeg: number;
  readonly distance: number;
  /** One metre, in the project's unit. */
  readonly metre: number;
}

export interface SetupFailure {
  readonly ok: false;
  /** `changed`: the point that was picked has other coordinates now. */
  readonly problem: 'missing' | 'changed' | 'onBacksight';
  readonly of: 'station' | 'backsight';
}

/** A point on the station has no direction, and a station without a height gives no `dz`. */
export interface Polar {
  readonly bearingDeg: number | null;
  /** Clockwise from the backsight. */
  readonly angleDeg: number | null;
  /** Horizontal. */
  readonly distance: number;
  readonly dz: number | null;
}

/** Two shots on one mark may differ by this much. */
const SAME_MARK_METRES = 0.01;
const ON_STATION_METRES = 0.0005;

const isKnown = (point: SetupPoint | null): point is KnownPoint =>
  point !== null && point.x !== null && point.y !== null;

function sight(from: PlanPoint, to: PlanPoint): Pick<Setup, 'bearingDeg' | 'distance'> {
  const step = { x: to.x - from.x, y: to.y - from.y };
  return { bearingDeg: bearingOf(step), distance: planLength(step) };
}

function hasChanged({ label, x, y, z }: KnownPoint, { survey }: Project, metre: number): boolean {
  const namesakes = label === null ? [] : survey.points.filter((point) => point.label === label);
  const isElsewhere = (point: Vec): boolean =>
    Math.hypot(point.x - x, point.y - y, point.z - (z ?? point.z)) > 1e-5 * metre;
  return namesakes.length > 0 && namesakes.every(isElsewhere);
}

/** Null where neither a station nor a backsight was given. */
export const setupOf = memoize((project: Project): Setup | SetupFailure | null => {
  const { station, backsight } = project.staking;
  const metre = conversionFactor('m', project.unit);
  if (!station && !backsight) return null;
  if (!isKnown(station)) return { ok: false, problem: 'missing', of: 'station' };
  if (!isKnown(backsight)) return { ok: false, problem: 'missing', of: 'backsight' };
  if (hasChanged(station, project, metre)) return { ok: false, problem: 'changed', of: 'station' };
  if (hasChanged(backsight, project, metre)) return { ok: false, problem: 'changed', of: 'backsight' };
  const line = sight(station, backsight);
  return line.distance < SAME_MARK_METRES * metre
    ? { ok: false, problem: 'onBacksight', of: 'station' }
    : { ok: true, station, backsight, metre, ...line };
});

export function polarOf(setup: Setup, point: Vec): Polar {
  const { bearingDeg, distance } = sight(setup.station, point);
  const dz = setup.station.z === null ? null : point.z - setup.station.z;
  return distance < ON_STATION_METRES * setup.metre
    ? { bearingDeg: null, angleDeg: null, distance, dz }
    : { bearingDeg, angleDeg: clockwiseDeg(setup.bearingDeg, bearingDeg), distance, dz };
}
