import { pick, type Cloud } from '../../../math/cloud';
import type { Hoop } from '../../../math/hoop';
import { ascendingOrder } from '../../../math/order';
import type { View } from '../../../math/point-tree';
import { seededRandom } from '../../../math/random';
import { UP, type Vec } from '../../../math/vector';
import { LIMITS } from '../limits';
import { nearTo } from './outline';

type Triple = readonly [number, number, number];

/** Three shots over 40° lie on a circle whose radius is this many times their span. */
const FLATTEST = 1.5;
/** Of the thickest ring: a rough hoop gains nothing by passing closer. */
const CLOSEST = 0.05;
const DRAWS = 40;
const SHARES_DRAWN_FROM = Array.from({ length: DRAWS }, (_, draw) => (draw / DRAWS) ** 2);
const NEIGHBOURS_PAIRED = 6;
const ABREAST = { paired: 5, scored: 16 };

/** It runs for every draw, so the vectors are written out. */
function hoopThrough({ x, y, z }: Cloud, triple: Triple, view: View): Hoop | null {
  const i = triple[0],
    j = triple[1],
    k = triple[2];
  const rise = view === 'plan' ? 0 : 1;
  const ax = x[j] - x[i],
    ay = y[j] - y[i],
    az = rise * (z[j] - z[i]);
  const bx = x[k] - x[i],
    by = y[k] - y[i],
    bz = rise * (z[k] - z[i]);
  const nx = ay * bz - az * by,
    ny = az * bx - ax * bz,
    nz = ax * by - ay * bx;
  const aa = ax * ax + ay * ay + az * az;
  const bb = bx * bx + by * by + bz * bz;
  const nn = nx * nx + ny * ny + nz * nz;
  // The centre lies at (aa·b − bb·a) × n / 2nn from the first point.
  const mx = aa * bx - bb * ax,
    my = aa * by - bb * ay,
    mz = aa * bz - bb * az;
  const tx = (my * nz - mz * ny) / (2 * nn),
    ty = (mz * nx - mx * nz) / (2 * nn),
    tz = (mx * ny - my * nx) / (2 * nn);
  const square = tx * tx + ty * ty + tz * tz;
  if (!(square < FLATTEST * FLATTEST * (aa > bb ? aa : bb))) return null;
  const size = Math.sqrt(nn);
  return {
    view,
    center: { x: x[i] + tx, y: y[i] + ty, z: z[i] + tz },
    normal: rise ? { x: nx / size, y: ny / size, z: nz / size } : UP,
    radius: Math.sqrt(square),
  };
}

/** Points count more the closer they lie. A bunch counts once, or any circle through a plumb line of shots would win. */
function scoreOf({ x, y, z, count }: Cloud, { center, normal, radius, view }: Hoop, toBeat: number): number {
  const { x: cx, y: cy, z: cz } = center;
  const rise = view === 'plan' ? 0 : 1;
  const { x: nx, y: ny, z: nz } = normal;
  const { log, sqrt } = Math;
  const thickest = LIMITS.thickest * radius;
  const least = (radius - thickest) * (radius - thickest);
  const most = (radius + thickest) * (radius + thickest);
  let odds = 1;
  // Beyond this point, too few are left to make up the score.
  let hopeless = count + toBeat / log(CLOSEST) + 1;
  for (let i = 0, lastX = Infinity, lastY = 0, lastZ = 0; i < count && i < hopeless; i++) {
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = rise && z[i] - cz;
    const square = dx * dx + dy * dy + dz * dz;
    if (square > most || square < least) continue;
    const along = dx * nx + dy * ny + dz * nz;
    const radial = sqrt(square - along * along) - radius;
    const off = sqrt(radial * radial + along * along) / thickest;
    const step = (dx - lastX) * (dx - lastX) + (dy - lastY) * (dy - lastY) + (dz - lastZ) * (dz - lastZ);
    if (!(off < 1) || step < thickest * thickest) continue;
    lastX = dx;
    lastY = dy;
    lastZ = dz;
    hopeless++;
    odds *= CLOSEST + (1 - CLOSEST) * off;
  }
  return -log(odds);
}

/** The hoop through one of the triples that most of the sample lies closest to. */
function bestHoop(
  cloud: Cloud,
  triples: readonly Triple[],
  sample: readonly number[],
  view: View,
): Hoop | null {
  let best: Hoop | null = null;
  const shots = pick(cloud, sample);
  let bestScore = 0;
  for (let t = 0; t < triples.length; t++) {
    const hoop = hoopThrough(cloud, triples[t], view);
    if (!hoop) continue;
    const score = scoreOf(shots, hoop, bestScore);
    if (score <= bestScore) continue;
    best = hoop;
    bestScore = score;
  }
  return best;
}

/** The best of some random hoops through any three of the sample. */
export function hoopAmong(cloud: Cloud, sample: readonly number[], view: View): Hoop | null {
  const random = seededRandom(sample.length);
  const any = (): number => sample[Math.floor(random() * sample.length)];
  return bestHoop(
    cloud,
    Array.from({ length: Math.min(DRAWS, 3 * sample.length) }, () => [any(), any(), any()]),
    sample,
    view,
  );
}

/** The best of some random hoops through the first point. Near ones are drawn most, for the sake of small rings. */
export function hoopFrom(cloud: Cloud, nearestFirst: readonly number[], view: View): Hoop | null {
  const random = seededRandom(nearestFirst[0]);
  const others = nearestFirst.length - 1;
  const within = (reach: number): number => nearestFirst[1 + Math.floor(random() * reach)];
  const triples = SHARES_DRAWN_FROM.map((share): Triple => {
    const reach = Math.min(others, 4 + others * share);
    return [nearestFirst[0], within(reach), within(reach)];
  });
  return bestHoop(cloud, triples, nearestFirst, view);
}

function triplesWith(seed: number, others: readonly number[]): Triple[] {
  const triples: Triple[] = [];
  for (let j = 1; j < others.length; j++) {
    for (let k = 0; k < j; k++) triples.push([seed, others[j], others[k]]);
  }
  return triples;
}

/** Of the rings through the first point and two of its nearest, the one whose shots follow each other most closely. */
export function densestHoop(cloud: Cloud, nearestFirst: readonly number[], view: View): Hoop | null {
  let best: Hoop | null = null;
  let most = 0;
  for (const triple of triplesWith(nearestFirst[0], nearestFirst.slice(1, 1 + NEIGHBOURS_PAIRED))) {
    const hoop = hoopThrough(cloud, triple, view);
    if (!hoop) continue;
    const count = nearTo(cloud, nearestFirst, hoop, CLOSEST * LIMITS.thickest * hoop.radius).length;
    const density = (count - 3) / hoop.radius;
    if (count <= LIMITS.provingSpots || density <= most) continue;
    best = hoop;
    most = density;
  }
  return best;
}

/** The best ring through a point and those most nearly abreast of it, looking along `axis`. */
export function hoopAcross(cloud: Cloud, seed: number, near: readonly number[], axis: Vec): Hoop | null {
  const { x, y, z } = cloud;
  const slopes = near.map((i) => {
    const dx = x[i] - x[seed];
    const dy = y[i] - y[seed];
    const dz = z[i] - z[seed];
    const square = dx * dx + dy * dy + dz * dz;
    const along = dx * axis.x + dy * axis.y + dz * axis.z;
    return square > 0 ? (along * along) / square : 1;
  });
  const abreast = ascendingOrder(slopes)
    .slice(0, ABREAST.scored)
    .map((k) => near[k]);
  return bestHoop(cloud, triplesWith(seed, abreast.slice(0, ABREAST.paired)), abreast, 'space');
}
