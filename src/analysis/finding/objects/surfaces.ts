import { medianOf } from '../../../fitting/spots';
import { regress } from '../../../math/linear-solve';
import { distance, dot, subtract, type Vec } from '../../../math/vector';
import type { Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { sampleOf } from '../points/lists';
import { pointAt, type Site } from '../points/site';

const SAMPLE = 100;
/** A surface may miss the shots by this many times what their own circles do. */
const SCATTERS = 3;
/** A wall that slopes by less is a tower's, whose lean is taken from its sections. */
const LEAST_SLOPE = 0.1;

const medianSize = (values: readonly number[]): number => medianOf(new Float64Array(values.map(Math.abs)));

function missOfSphere(shots: readonly Vec[]): number {
  const fit = regress(
    shots.map(({ x, y, z }) => [2 * x, 2 * y, 2 * z, 1]),
    shots.map((shot) => dot(shot, shot)),
  );
  if (!fit) return Infinity;
  const [x, y, z, rest] = fit.coefficients;
  const radius = Math.sqrt(rest + x * x + y * y + z * z);
  return medianSize(shots.map((shot) => distance(shot, { x, y, z }) - radius));
}

function plumbConeOf(shots: readonly Vec[]): { x: number; y: number; slope: number; miss: number } | null {
  const axis = regress(
    shots.map(({ x, y, z }) => [2 * x, 2 * y, z * z, z, 1]),
    shots.map(({ x, y }) => x * x + y * y),
  )?.coefficients;
  if (!axis) return null;
  const radii = shots.map(({ x, y }) => Math.hypot(x - axis[0], y - axis[1]));
  const wall = regress(
    shots.map(({ z }) => [z, 1]),
    radii,
  );
  if (!wall) return null;
  const [slope, radius] = wall.coefficients;
  const miss = medianSize(shots.map(({ z }, k) => radii[k] - radius - slope * z));
  return { x: axis[0], y: axis[1], slope: Math.abs(slope), miss };
}

/** Every slice of a sphere is a circle, and a sweep across a hopper is nearly one, but off its axis. */
export function areSlicesOfSurface(site: Site, traces: readonly Trace[]): boolean {
  const radii = new Float64Array(traces.map(({ outline }) => outline.radius)).sort();
  const widening = radii[radii.length - 1] / radii[0] - 1;
  if (widening < LIMITS.sameSize) return false;
  const sample = sampleOf(
    traces.flatMap(({ members, outline }) => members.map((i) => ({ i, level: outline.centroid.z }))),
    SAMPLE,
  );
  const origin = traces[0].outline.center;
  const shots = sample.map(({ i }) => subtract(pointAt(site, i), origin));
  const most = SCATTERS * medianSize(traces.map(({ outline }) => outline.scatter));
  if (traces.length > 2 && widening >= LIMITS.alike && missOfSphere(shots) <= most) return true;
  const cone = plumbConeOf(shots);
  if (!cone || cone.slope < LEAST_SLOPE || cone.miss > most) return false;
  const noise = Math.max(cone.miss, site.decimalStep);
  const areLevel = cone.slope * medianSize(sample.map(({ i, level }) => site.z[i] - level)) <= 2 * noise;
  const isOffAxis = ({ outline: { center } }: Trace): boolean =>
    Math.hypot(center.x - origin.x - cone.x, center.y - origin.y - cone.y) >
    LIMITS.worseTogether.unnamed * noise;
  return !areLevel && traces.some(isOffAxis);
}
