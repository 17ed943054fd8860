import { SPHERE } from '../../../fitting/shapes/sphere';
import { cloudOf } from '../../../math/cloud';
import { regress } from '../../../math/linear-solve';
import { sampleOf } from '../../../math/lists';
import { medianOf } from '../../../math/order';
import { distance, subtract, type Vec } from '../../../math/vector';
import type { Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';

const SAMPLE = 100;
/** A surface may miss the shots by this many times what their own circles do. */
const SCATTERS = 3;
/** A wall that slopes by less is a tower's, whose lean is taken from its sections. */
const LEAST_SLOPE = 0.1;

const medianSize = (values: readonly number[]): number => medianOf(values.map(Math.abs));

function missOfSphere(shots: readonly Vec[]): number {
  const [sphere] = SPHERE.starts(cloudOf(shots), shots.length);
  return sphere ? medianSize(shots.map((shot) => distance(shot, sphere.center) - sphere.radius)) : Infinity;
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

interface Slices {
  /** From the centre of the first slice. */
  readonly shots: readonly Vec[];
  /** How far each lies above the mean height of its slice. */
  readonly rises: readonly number[];
  readonly mostMiss: number;
}

/** Null where the widest is not `widening` wider than the narrowest, as on any plain wall. */
function slicesOf(site: Site, traces: readonly Trace[], widening: number): Slices | null {
  const radii = new Float64Array(traces.map(({ outline }) => outline.radius)).sort();
  if (radii[radii.length - 1] < (1 + widening) * radii[0]) return null;
  const sample = sampleOf(
    sampleOf(traces, SAMPLE).flatMap(({ members, outline }) =>
      members.map((i) => ({ i, level: outline.centroid.z })),
    ),
    SAMPLE,
  );
  return {
    shots: sample.map(({ i }) => subtract(site.points[i], traces[0].outline.center)),
    rises: sample.map(({ i, level }) => site.z[i] - level),
    mostMiss: SCATTERS * medianSize(traces.map(({ outline }) => outline.scatter)),
  };
}

/** Every slice of a sphere is a circle. */
export function lieOnASphere(site: Site, traces: readonly Trace[]): boolean {
  const slices = traces.length > 2 ? slicesOf(site, traces, LIMITS.alike) : null;
  return slices !== null && missOfSphere(slices.shots) <= slices.mostMiss;
}

/** A sweep across a hopper is nearly a circle, but one that lies off the axis. */
export function areSweepsOfHopper(site: Site, traces: readonly Trace[]): boolean {
  const slices = slicesOf(site, traces, LIMITS.sameSize);
  const cone = slices && plumbConeOf(slices.shots);
  if (!cone || cone.slope < LEAST_SLOPE || cone.miss > slices.mostMiss) return false;
  const origin = traces[0].outline.center;
  const noise = Math.max(cone.miss, site.decimalStep);
  const areLevel = cone.slope * medianSize(slices.rises) <= 2 * noise;
  const isOffAxis = ({ outline: { center } }: Trace): boolean =>
    Math.hypot(center.x - origin.x - cone.x, center.y - origin.y - cone.y) >
    LIMITS.worseTogether.unnamed * noise;
  return !areLevel && traces.some(isOffAxis);
}
