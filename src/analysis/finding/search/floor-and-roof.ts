import { allIndexes, cloudOf, pick, sampleIndexes, type Cloud } from '../../../math/cloud';
import { covarianceOf } from '../../../math/covariance';
import { jacobiEigen } from '../../../math/jacobi';
import { sampleOf } from '../../../math/lists';
import type { Steps } from '../../../math/steps';
import { DEGREE, dot, sideways, subtract, UP, type Vec } from '../../../math/vector';
import { isThin, traceInPlan } from '../circles/trace';
import type { Findable, Search } from '../found';
import { LIMITS } from '../limits';
import { digitsAtEnd } from '../names/namings';
import { pointAt } from '../points/site';
import { clusterAt } from './clusters';
import { poolOf, type Pool } from './pool';

const PATCH_POINTS = 12;
const SAMPLED_PATCHES = 200;
const RING = { patchesTried: 30, nearest: [8, 96] };
const POINTS_A_STEP = 2000;

interface Patch {
  /** Null for an edge or a corner. */
  readonly surface: 'wall' | 'flat' | 'slope' | null;
  /** The point that it was taken round comes first. */
  readonly members: readonly number[];
  readonly holds: (point: Vec) => boolean;
}

function patchOf(cloud: Cloud, members: readonly number[]): Patch {
  const { flatDeg, wallDeg, thickness } = LIMITS.scan;
  const { centroid, covariance } = covarianceOf(pick(cloud, members));
  const [long, wide, thick] = jacobiEigen(covariance);
  // A sample can keep the scanner's lines, which then show the slope only along themselves.
  const isRow = wide.value <= thickness ** 2 * long.value;
  const rise = isRow ? Math.hypot(long.vector.x, long.vector.y) : Math.abs(thick.vector.z);
  const normal = isRow ? sideways(UP, long.vector) : thick.vector;
  const allowed = thickness ** 2 * (isRow ? long : wide).value;
  const slopeDeg = Math.acos(Math.min(1, rise)) / DEGREE;
  const bySlope = slopeDeg < flatDeg ? 'flat' : slopeDeg > wallDeg ? 'wall' : 'slope';
  const holds = (point: Vec): boolean => dot(subtract(point, centroid), normal) ** 2 <= allowed;
  return { surface: thick.value <= allowed ? bySlope : null, members, holds };
}

function* isOnRing(pool: Pool, shot: number): Steps<boolean> {
  const makeOne = (count: number): boolean => {
    const trace = traceInPlan(pool.site, pool.nearest(pointAt(pool.site, shot), count, 'space'));
    return trace !== null && trace.isProven && isThin(trace.outline);
  };
  return RING.nearest.some(makeOne) || (yield* clusterAt(pool, shot)).length > 0;
}

const isNamed = ({ label, code, ringColumn }: Findable): boolean =>
  !!code || !!ringColumn || label.length - digitsAtEnd(label) > (label[0] === 'P' ? 1 : 0);

/**
 * In a scan of something that stands, floor, roof and ground can outnumber the wall, and no fit can then tell
 * which is meant. Gives the other points, or null if this is no such scan.
 */
export function* withoutFloorAndRoof(points: readonly Findable[], search: Search): Steps<number[] | null> {
  if (points.length < LIMITS.scan.leastPoints || points.some(isNamed)) return null;
  const cloud = cloudOf(points);
  const all = allIndexes(cloud.count);
  const pool = poolOf({ ...cloud, ...search, rows: all }, all, new Uint8Array(cloud.count));
  const patchAt = (i: number): Patch => patchOf(cloud, pool.nearest(points[i], PATCH_POINTS, 'space'));
  const sampled = sampleIndexes(cloud.count, SAMPLED_PATCHES).map(patchAt);
  const [walls, flats, slopes] = ['wall', 'flat', 'slope'].map(
    (wanted) => sampled.filter(({ surface }) => surface === wanted).length / sampled.length,
  );
  // A tunnel, a sphere or a hopper has every slope, and its level parts are its own.
  if (walls + flats < 0.5 || Math.min(walls, flats) < Math.max(LIMITS.scan.leastShare, 3 * slopes))
    return null;
  // Piles and level rings are flat too.
  const tried = sampleOf(
    sampled.filter(({ surface }) => surface === 'flat'),
    RING.patchesTried,
  );
  let floors = 0;
  for (const { members } of tried) if (!(yield* isOnRing(pool, members[0]))) floors++;
  if (2 * floors < tried.length) return null;
  const flatOf = new Map<number, Patch>();
  const edges: Patch[] = [];
  for (let i = 0; i < cloud.count; i++) {
    if (i % POINTS_A_STEP === 0) yield;
    if (flatOf.has(i)) continue;
    const patch = patchAt(i);
    if (patch.surface === 'flat') for (const member of patch.members) flatOf.set(member, patch);
    else edges.push(patch);
  }
  // Beside the wall a patch holds both, so the floor is carried on from the patches next to it.
  const beside = new Set(
    edges.flatMap(({ members: [own, ...others] }) =>
      others.some((i) => flatOf.get(i)?.holds(points[own])) ? own : [],
    ),
  );
  return all.filter((i) => !flatOf.has(i) && !beside.has(i));
}
