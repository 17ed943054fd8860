import { pick } from '../../../math/cloud';
import { allIndexes } from '../../../math/indexes';
import { covarianceOf } from '../../../math/covariance';
import { jacobiEigen } from '../../../math/jacobi';
import { sampleOf } from '../../../math/lists';
import type { Steps } from '../../../math/steps';
import { DEGREE, dot, sideways, subtract, UP, type Vec } from '../../../math/vector';
import { isThin } from '../circles/outline';
import { traceInPlan } from '../circles/trace';
import type { Findable } from '../found';
import { LIMITS } from '../limits';
import { digitsAtEnd } from '../names/namings';
import type { Site } from '../site';
import { clusterAt } from './clusters';
import { poolOf, type Pool } from './pool';

const PATCH_POINTS = 12;
const SAMPLED_PATCHES = { first: 100, most: 1600, standardErrors: 2.5 };
const RING = { patchesTried: 30, nearest: [8, 96] };
const POINTS_A_STEP = 2000;

interface Patch {
  /** Null for an edge or a corner. */
  readonly surface: 'wall' | 'flat' | 'slope' | null;
  /** The point that it was taken round comes first. */
  readonly members: readonly number[];
  readonly holds: (point: Vec) => boolean;
}

function patchAt(site: Site, shot: number): Patch {
  const members = site.tree().nearest(site.points[shot], PATCH_POINTS, 'space');
  const { flatDeg, wallDeg, thickness } = LIMITS.scan;
  const { centroid, covariance } = covarianceOf(pick(site, members));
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

/** The flat ones of a sample of patches; null unless floors and walls are both common. The sample grows until that is clear. */
function* flatsBesideWalls(site: Site): Steps<Patch[] | null> {
  const { first, most, standardErrors } = SAMPLED_PATCHES;
  const patches: Patch[] = [];
  const thatAre = (wanted: Patch['surface']): Patch[] => patches.filter(({ surface }) => surface === wanted);
  for (let count = first; ; count += first) {
    while (patches.length < count) patches.push(patchAt(site, patches.length));
    yield;
    const flats = thatAre('flat');
    const walls = thatAre('wall').length;
    // A tunnel, a sphere or a hopper has every slope, and its level parts are its own.
    const needed = Math.max(LIMITS.scan.leastShare * count, 3 * thatAre('slope').length);
    const surplus = Math.min(walls, flats.length) - needed;
    if (Math.abs(surplus) > standardErrors * Math.sqrt(needed) || count + first > Math.min(most, site.count))
      return surplus >= 0 && 2 * (walls + flats.length) >= count ? flats : null;
  }
}

function* isOnRing(pool: Pool, shot: number): Steps<boolean> {
  const makeOne = (count: number): boolean => {
    const trace = traceInPlan(pool.site, pool.nearest(pool.site.points[shot], count, 'space'));
    return trace !== null && trace.isProven && isThin(trace.outline);
  };
  return RING.nearest.some(makeOne) || (yield* clusterAt(pool, shot)).length > 0;
}

const isNamed = ({ label, code, ringColumn }: Findable): boolean =>
  !!code || !!ringColumn || label.length - digitsAtEnd(label) > (label[0] === 'P' ? 1 : 0);

/**
 * In a scan of something that stands, floor, roof and ground can outnumber the wall, and no fit can then tell
 * which is meant. Gives the rows of the other points, or null if this is no such scan.
 */
export function* withoutFloorAndRoof(site: Site, inFile: readonly Findable[]): Steps<number[] | null> {
  const { points, count, rows } = site;
  if (count < LIMITS.scan.leastPoints || sampleOf(inFile, SAMPLED_PATCHES.first).some(isNamed)) return null;
  const flats = yield* flatsBesideWalls(site);
  if (!flats || inFile.some(isNamed)) return null;
  // Piles and level rings are flat too.
  const tried = flats.slice(0, RING.patchesTried);
  const pool = poolOf(site, allIndexes(count), new Uint8Array(count));
  let floors = 0;
  for (const { members } of tried) if (!(yield* isOnRing(pool, members[0]))) floors++;
  if (2 * floors < tried.length) return null;
  const flatOf = new Map<number, Patch>();
  const edges: Patch[] = [];
  for (let i = 0; i < count; i++) {
    if (i % POINTS_A_STEP === 0) yield;
    if (flatOf.has(i)) continue;
    const patch = patchAt(site, i);
    if (patch.surface === 'flat') for (const member of patch.members) flatOf.set(member, patch);
    else edges.push(patch);
  }
  // Beside the wall a patch holds both, so the floor is carried on from the patches next to it, in two rounds.
  for (const { members } of [...edges, ...edges]) {
    const own = members[0];
    const floor = members.map((i) => flatOf.get(i)).find((patch) => patch?.holds(points[own]));
    if (floor) flatOf.set(own, floor);
  }
  const flatRows = new Set(Array.from(flatOf.keys(), (i) => rows[i]));
  return allIndexes(inFile.length).filter((row) => !flatRows.has(row));
}
