import { cloudOf, pick } from '../../math/cloud';
import { nearIndexes } from '../../fitting/far-points';
import { jacobiEigen } from '../../math/jacobi';
import { covarianceOf } from '../../fitting/plane';
import type { Evidence } from './separate-rings';
import { dot, UP, type Vec } from '../../math/vector';
import type { SplitBasis } from '../../project/project';
import type { Findable } from './found';

/** One way to group the points: a ring name for each. */
export interface Candidate {
  readonly names: readonly string[];
  /** The ring names in order, where it is not their order in the file. */
  readonly order?: readonly string[];
  readonly evidence: Evidence;
  /** The line along which gaps gave the groups. */
  readonly direction?: Vec;
}

const UNNAMED = 'Other';
const GAP_BREAKS_TRIED = 4;
const LEAST_GAP_RATIO = 1.5;

const byName = (
  points: readonly Findable[],
  nameOf: (point: Findable) => string | null | undefined,
  evidence: Evidence = 'names',
): Candidate => ({
  evidence,
  names: points.map((point) => nameOf(point) || UNNAMED),
});

function* byId(points: readonly Findable[]): Generator<Candidate> {
  yield byName(points, ({ label }) => /^(.+)[-._/: ][^-._/: ]+$/.exec(label)?.[1]);
  yield byName(points, ({ label }) => /^(.*\D)\d+$/.exec(label)?.[1] ?? /^(.*\d)[a-z]$/i.exec(label)?.[1]);
  for (const pattern of [/^(.*\d)\d{3}$/, /^(.*\d)\d{2}$/, /^(.*\d)\d$/]) {
    yield byName(points, ({ label }) => pattern.exec(label)?.[1], 'digits');
  }
}

function lastAtOrBelow(ascending: Float64Array, value: number): number {
  let low = 0;
  for (let high = ascending.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (ascending[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Cuts along a direction at every gap above a size; the sizes tried are the clearest breaks between large gaps and small. */
function* byGaps(points: readonly Findable[], direction: Vec): Generator<Candidate> {
  const places = points.map((point) => dot(point, direction));
  const sorted = new Float64Array(places).sort();
  const gaps = sorted
    .subarray(1)
    .map((place, k) => place - sorted[k])
    .sort()
    .reverse();
  const breaks: { gap: number; ratio: number }[] = [];
  for (let k = 0; k < Math.min(gaps.length, points.length / 3); k++) {
    const ratio = gaps[k] / (gaps[k + 1] || gaps[k] * 1e-6);
    if (ratio > LEAST_GAP_RATIO) breaks.push({ gap: gaps[k], ratio });
  }
  for (const { gap } of breaks.sort((a, b) => b.ratio - a.ratio).slice(0, GAP_BREAKS_TRIED)) {
    const starts = sorted.filter((place, k) => k === 0 || place - sorted[k - 1] >= gap);
    const order = Array.from(starts, (_, k) => String(k + 1));
    const names = places.map((place) => order[lastAtOrBelow(starts, place)]);
    yield { evidence: 'gaps', names, order, direction };
  }
}

export function* candidatesBy(basis: SplitBasis, points: readonly Findable[]): Generator<Candidate> {
  if (basis === 'column' && points.some((point) => point.ringColumn))
    yield byName(points, (point) => point.ringColumn, 'column');
  if (basis === 'code' && points.some((point) => point.code)) yield byName(points, (point) => point.code);
  if (basis === 'id') yield* byId(points);
  if (basis === 'height') yield* byGaps(points, UP);
  if (basis === 'axis') {
    // One far station would turn the principal axes towards itself.
    const cloud = cloudOf(points);
    const { covariance } = covarianceOf(pick(cloud, nearIndexes(cloud)));
    for (const { vector } of jacobiEigen(covariance)) yield* byGaps(points, vector);
  }
}

export function groupsOf({ names, order = [] }: Candidate): Map<string, number[]> {
  const groups = new Map<string, number[]>(order.map((name) => [name, []]));
  names.forEach((name, i) => groups.get(name)?.push(i) ?? groups.set(name, [i]));
  return groups;
}
