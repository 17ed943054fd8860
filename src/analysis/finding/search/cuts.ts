import { nearIndexes } from '../../../fitting/spots';
import { pick } from '../../../math/cloud';
import { covarianceOf } from '../../../math/covariance';
import { jacobiEigen } from '../../../math/jacobi';
import { ascendingOrder } from '../../../math/order';
import type { Vec } from '../../../math/vector';
import type { Site } from '../site';

/** The points between two gaps: how many, and from where to where they reach. */
export interface Layer {
  readonly count: number;
  readonly from: number;
  readonly to: number;
}

const BREAKS_TRIED = 4;
const LEAST_GAP_RATIO = 1.5;

/** The sizes that most clearly tell large gaps from small ones, the clearest first. */
function breaksIn(ascending: Float64Array): { gap: number }[] {
  const count = ascending.length - 1;
  const gaps = new Float64Array(count);
  for (let k = 0; k < count; k++) gaps[k] = ascending[k + 1] - ascending[k];
  gaps.sort();
  const breaks: { gap: number; ratio: number }[] = [];
  for (let k = count - 1; 2 * k >= count - 2; k--) {
    const gap = gaps[k];
    const ratio = gap / (gaps[k - 1] || gap * 1e-6);
    if (ratio > LEAST_GAP_RATIO) breaks.push({ gap, ratio });
  }
  return breaks.sort((a, b) => b.ratio - a.ratio).slice(0, BREAKS_TRIED);
}

function layersOf(ascending: Float64Array, gap: number): Layer[] {
  const layers: Layer[] = [];
  for (let first = 0, next = 1, count = ascending.length; next <= count; next++) {
    const to = ascending[next - 1];
    if (next < count && ascending[next] - to < gap) continue;
    layers.push({ count: next - first, from: ascending[first], to });
    first = next;
  }
  return layers;
}

function groupsOf(indexes: readonly number[], places: Float64Array, layers: readonly Layer[]): number[][] {
  const inTurn = ascendingOrder(places).map((k) => indexes[k]);
  let first = 0;
  return layers.map(({ count }) => inTurn.slice(first, (first += count)));
}

function placesAlong(points: readonly Vec[], indexes: readonly number[], { x, y, z }: Vec): Float64Array {
  const places = new Float64Array(indexes.length);
  for (let k = 0, count = places.length; k < count; k++) {
    const point = points[indexes[k]];
    places[k] = point.x * x + point.y * y + point.z * z;
  }
  return places;
}

/**
 * The few most likely ways to cut points along a direction, each at every gap above some size.
 * Most are turned down for their layers, so the points are sorted only for those that `areWanted`.
 */
export function* cutsAlong(
  points: readonly Vec[],
  indexes: readonly number[],
  direction: Vec,
  areWanted: (layers: readonly Layer[]) => boolean = () => true,
): Generator<number[][]> {
  const places = placesAlong(points, indexes, direction);
  const ascending = places.slice().sort();
  for (const { gap } of breaksIn(ascending)) {
    const layers = layersOf(ascending, gap);
    if (areWanted(layers)) yield groupsOf(indexes, places, layers);
  }
}

/** Without far points, since one station would turn the axes towards itself. */
export function principalAxes(site: Site, indexes: readonly number[]): Vec[] {
  const cloud = pick(site, indexes);
  return jacobiEigen(covarianceOf(pick(cloud, nearIndexes(cloud))).covariance).map(({ vector }) => vector);
}
