import { circumcircle } from '../../../math/circumcircle';
import { allIndexes } from '../../../math/indexes';
import type { Hoop } from '../../../math/hoop';
import { byCount } from '../../../math/memoize';
import { ascendingOrder } from '../../../math/order';
import type { View } from '../../../math/point-tree';
import { seededRandom } from '../../../math/random';
import { UP, type Vec } from '../../../math/vector';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { nearTo } from './outline';

/** Three places in a list of shots. */
type Triple = readonly [number, number, number];

/** Three shots over 40° lie on a circle whose radius is this many times their span. */
const FLATTEST = 1.5;
/** Of the thickest ring: a rough hoop gains nothing by passing closer. */
const CLOSEST = 0.05;
/** The most that one shot adds to a score. */
const BEST_SHOT = -Math.log(CLOSEST);
const DRAWS = 40;
/** Seeds take turns with so many sets of draws, so that no regular layout escapes them all. */
const SETS_OF_DRAWS = 16;
const NEIGHBOURS_PAIRED = 6;
const ABREAST = { paired: 5, scored: 16 };

function hoopThrough({ x, y, z }: Vec, a: Vec, b: Vec, view: View): Hoop | null {
  const rise = view === 'plan' ? 0 : 1;
  // prettier-ignore
  const ax = a.x - x, ay = a.y - y, az = rise * (a.z - z), bx = b.x - x, by = b.y - y, bz = rise * (b.z - z);
  const circle = circumcircle(ax, ay, az, bx, by, bz);
  if (!circle) return null;
  const { tx, ty, tz, nx, ny, nz, nn } = circle;
  const square = tx * tx + ty * ty + tz * tz;
  const longer = Math.max(ax * ax + ay * ay + az * az, bx * bx + by * by + bz * bz);
  if (square >= FLATTEST * FLATTEST * longer) return null;
  const size = rise && Math.sqrt(nn);
  return {
    view,
    center: { x: x + tx, y: y + ty, z: z + tz },
    normal: rise ? { x: nx / size, y: ny / size, z: nz / size } : UP,
    radius: Math.sqrt(square),
  };
}

/** Points count more the closer they lie. A bunch counts once, or any circle through a plumb line of shots would win. */
function scoreOf(shots: readonly Vec[], { center, normal, radius, view }: Hoop, toBeat: number): number {
  const { x, y, z } = center;
  const rise = view === 'plan' ? 0 : 1;
  const { sqrt } = Math;
  const thickest = LIMITS.thickest * radius;
  const least = (radius - thickest) * (radius - thickest);
  const most = (radius + thickest) * (radius + thickest);
  let odds = 1;
  const count = shots.length;
  // Beyond this shot, too few are left to make up the score.
  let hopeless = count - toBeat / BEST_SHOT + 1;
  for (let i = 0, lastX = Infinity, lastY = 0, lastZ = 0; i < count && i < hopeless; i++) {
    const shot = shots[i];
    const dx = shot.x - x;
    const dy = shot.y - y;
    const dz = rise && shot.z - z;
    const square = dx * dx + dy * dy + dz * dz;
    if (square > most || square < least) continue;
    const step = (dx - lastX) * (dx - lastX) + (dy - lastY) * (dy - lastY) + (dz - lastZ) * (dz - lastZ);
    if (step < thickest * thickest) continue;
    const along = rise && dx * normal.x + dy * normal.y + dz * normal.z;
    const radial = sqrt(square - along * along) - radius;
    const off = sqrt(radial * radial + along * along) / thickest;
    if (!(off < 1)) continue;
    lastX = dx;
    lastY = dy;
    lastZ = dz;
    hopeless++;
    odds *= CLOSEST + (1 - CLOSEST) * off;
  }
  return -Math.log(odds);
}

const shotsAt = ({ points }: Site, indexes: readonly number[]): Vec[] => indexes.map((i) => points[i]);

/** Of the hoops through these triples of the shots, the one that the `scored` lie closest to. */
function bestHoop(
  shots: readonly Vec[],
  triples: readonly Triple[],
  view: View,
  scored = shots,
): Hoop | null {
  let best: Hoop | null = null;
  let bestScore = 0;
  for (const triple of triples) {
    const hoop = hoopThrough(shots[triple[0]], shots[triple[1]], shots[triple[2]], view);
    const score = hoop ? scoreOf(scored, hoop, bestScore) : 0;
    if (score <= bestScore) continue;
    best = hoop;
    bestScore = score;
  }
  return best;
}

const anyTriples = byCount((count) => {
  const random = seededRandom(count);
  const any = (): number => Math.floor(random() * count);
  return allIndexes(Math.min(DRAWS, 3 * count)).map((): Triple => [any(), any(), any()]);
});

/** The best of some random hoops through any three of the sample. */
export const hoopAmong = (site: Site, sample: readonly number[], view: View): Hoop | null =>
  bestHoop(shotsAt(site, sample), anyTriples(sample.length), view);

/** The first shot with any two others. Near ones are drawn most, for the sake of small rings. */
const nearTriples = byCount((set) =>
  byCount((count) => {
    const random = seededRandom(set);
    return allIndexes(DRAWS).map((draw): Triple => {
      const reach = Math.min(count - 1, 4 + (count - 1) * (draw / DRAWS) ** 2);
      return [0, 1 + Math.floor(random() * reach), 1 + Math.floor(random() * reach)];
    });
  }),
);

/** The best of some random hoops through the first point: one in plan, and one in space. */
export function hoopsFrom(site: Site, nearestFirst: readonly number[]): (Hoop | null)[] {
  const shots = shotsAt(site, nearestFirst);
  const triples = nearTriples(nearestFirst[0] % SETS_OF_DRAWS)(shots.length);
  return [bestHoop(shots, triples, 'plan'), bestHoop(shots, triples, 'space')];
}

/** The first shot with every two of the next few. */
const firstWithPairs = byCount((others) =>
  allIndexes(others).flatMap((j) => allIndexes(j).map((k): Triple => [0, 1 + j, 1 + k])),
);

/** Of the rings through the first point and two of its nearest, the one whose shots follow each other most closely. */
export function densestHoop(site: Site, nearestFirst: readonly number[], view: View): Hoop | null {
  if (nearestFirst.length <= LIMITS.provingSpots) return null;
  const shots = shotsAt(site, nearestFirst.slice(0, 1 + NEIGHBOURS_PAIRED));
  let best: Hoop | null = null;
  let most = 0;
  for (const triple of firstWithPairs(shots.length - 1)) {
    const hoop = hoopThrough(shots[0], shots[triple[1]], shots[triple[2]], view);
    if (!hoop) continue;
    const count = nearTo(site, nearestFirst, hoop, CLOSEST * LIMITS.thickest * hoop.radius).length;
    const density = (count - 3) / hoop.radius;
    if (count <= LIMITS.provingSpots || density <= most) continue;
    best = hoop;
    most = density;
  }
  return best;
}

/** The best ring through a point and those most nearly abreast of it, looking along `axis`. */
export function hoopAcross({ points }: Site, seed: number, near: readonly number[], axis: Vec): Hoop | null {
  const { x, y, z } = points[seed];
  const slopes = new Float64Array(near.length);
  for (let k = 0, count = near.length; k < count; k++) {
    const shot = points[near[k]];
    const dx = shot.x - x;
    const dy = shot.y - y;
    const dz = shot.z - z;
    const square = dx * dx + dy * dy + dz * dz;
    const along = dx * axis.x + dy * axis.y + dz * axis.z;
    slopes[k] = square > 0 ? (along * along) / square : 1;
  }
  const abreast = ascendingOrder(slopes)
    .slice(0, ABREAST.scored)
    .map((k) => points[near[k]]);
  const triples = firstWithPairs(Math.min(ABREAST.paired, abreast.length));
  return bestHoop([points[seed]].concat(abreast), triples, 'space', abreast);
}
