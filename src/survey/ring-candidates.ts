import { cloudOf } from '../geometry/cloud';
import { jacobiEigen } from '../geometry/jacobi';
import { covarianceOf } from '../geometry/plane';
import type { Evidence } from '../geometry/separate-rings';
import { dot, UP, type Vec } from '../geometry/vector';
import type { SplitBasis, SurveyPoint } from './project';

/** One way to group the points: a ring name for each. */
export interface Candidate {
  readonly names: readonly string[];
  /** The ring names in order, where it is not their order in the file. */
  readonly order?: readonly string[];
  readonly evidence: Evidence;
}

const UNNAMED = 'Other';
const GAP_BREAKS_TRIED = 4;
const LEAST_GAP_RATIO = 1.5;

const byName = (
  points: readonly SurveyPoint[],
  nameOf: (point: SurveyPoint) => string | null | undefined,
  evidence: Evidence = 'names',
): Candidate => ({
  evidence,
  names: points.map((point) => nameOf(point) || UNNAMED),
});

function* byId(points: readonly SurveyPoint[]): Generator<Candidate> {
  yield byName(points, ({ label }) => /^(.+)[-._/: ][^-._/: ]+$/.exec(label)?.[1]);
  yield byName(points, ({ label }) => /^(.*\D)\d+$/.exec(label)?.[1] ?? /^(.*\d)[a-z]$/i.exec(label)?.[1]);
  for (const digits of [3, 2, 1]) {
    const pattern = new RegExp(`^(.*\\d)\\d{${digits}}$`);
    yield byName(points, ({ label }) => pattern.exec(label)?.[1], 'digits');
  }
}

/** Cuts along a direction at every gap above a size; the sizes tried are the clearest breaks between large gaps and small. */
function* byGaps(points: readonly SurveyPoint[], direction: Vec): Generator<Candidate> {
  const places = points.map((point) => dot(point, direction));
  const order = places.map((_, i) => i).sort((a, b) => places[a] - places[b]);
  const gaps = Float64Array.from(order.slice(1), (index, k) => places[index] - places[order[k]])
    .sort()
    .reverse();
  const breaks = Array.from(gaps.subarray(0, Math.ceil(points.length / 3)), (gap, k) => ({
    gap,
    ratio: gap / (gaps[k + 1] || gap * 1e-6),
  }))
    .filter(({ ratio }) => ratio > LEAST_GAP_RATIO)
    .sort((a, b) => b.ratio - a.ratio);
  for (const { gap } of breaks.slice(0, GAP_BREAKS_TRIED)) {
    const names = points.map(() => '');
    let ring = 1;
    order.forEach((index, k) => {
      if (k > 0 && places[index] - places[order[k - 1]] >= gap) ring++;
      names[index] = String(ring);
    });
    yield { evidence: 'gaps', names, order: Array.from({ length: ring }, (_, k) => String(k + 1)) };
  }
}

export function* candidatesBy(basis: SplitBasis, points: readonly SurveyPoint[]): Generator<Candidate> {
  if (basis === 'column' && points.some((point) => point.ringColumn))
    yield byName(points, (point) => point.ringColumn, 'column');
  if (basis === 'code' && points.some((point) => point.code)) yield byName(points, (point) => point.code);
  if (basis === 'id') yield* byId(points);
  if (basis === 'height') yield* byGaps(points, UP);
  if (basis === 'axis') {
    for (const { vector } of jacobiEigen(covarianceOf(cloudOf(points)).covariance))
      yield* byGaps(points, vector);
  }
}

export function groupsOf(
  points: readonly SurveyPoint[],
  { names, order = [] }: Pick<Candidate, 'names' | 'order'>,
): Map<string, SurveyPoint[]> {
  const groups = new Map<string, SurveyPoint[]>(order.map((name) => [name, []]));
  points.forEach((point, i) => {
    const group = groups.get(names[i]);
    if (group) group.push(point);
    else groups.set(names[i], [point]);
  });
  return groups;
}
