import { nearIndexes } from '../../../fitting/spots';
import { pick, type Cloud } from '../../../math/cloud';
import { covarianceOf } from '../../../math/covariance';
import { jacobiEigen } from '../../../math/jacobi';
import { sortedBy } from '../../../math/lists';
import { ascendingOrder } from '../../../math/order';
import type { Steps } from '../../../math/steps';
import { dot, type Vec } from '../../../math/vector';
import { stepOf } from '../circles/neighbours';
import { depthOf } from '../circles/outline';
import { isTooRough } from '../circles/proof';
import { areClear, separationOf } from '../circles/separation';
import { sizeOf, traceMost, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { pointAt, type Site } from '../points/site';

const BREAKS_TRIED = 4;
const MOST_RUNS = 4;
const GROUPS_A_STEP = 20;
const LEAST_GAP_RATIO = 1.5;

/** Cuts along a direction at every gap above a size. The sizes are the clearest breaks between large gaps and small. */
export function* cutsAlong(
  { x, y, z }: Cloud,
  indexes: readonly number[],
  direction: Vec,
): Generator<number[][]> {
  const places = indexes.map((i) => x[i] * direction.x + y[i] * direction.y + z[i] * direction.z);
  const order = ascendingOrder(places);
  const gaps = order.slice(1).map((k, at) => places[k] - places[order[at]]);
  const widest = new Float64Array(gaps).sort().reverse();
  const breaks: { gap: number; ratio: number }[] = [];
  for (let k = 0, most = Math.min(gaps.length, indexes.length / 2); k < most; k++) {
    const ratio = widest[k] / (widest[k + 1] || widest[k] * 1e-6);
    if (ratio > LEAST_GAP_RATIO) breaks.push({ gap: widest[k], ratio });
  }
  const inTurn = order.map((k) => indexes[k]);
  for (const { gap } of breaks.sort((a, b) => b.ratio - a.ratio).slice(0, BREAKS_TRIED)) {
    const groups: number[][] = [];
    for (let from = 0, to = 1; to <= inTurn.length; to++) {
      if (gaps[to - 1] < gap) continue;
      groups.push(inTurn.slice(from, to));
      from = to;
    }
    yield groups;
  }
}

/** Without far points, since one station would turn the axes towards itself. */
export function principalAxes(site: Site, indexes: readonly number[]): Vec[] {
  const cloud = pick(site, indexes);
  return jacobiEigen(covarianceOf(pick(cloud, nearIndexes(cloud))).covariance).map(({ vector }) => vector);
}

interface Run {
  readonly traces: Trace[];
  readonly separations: number[];
}

/** The largest set of traces that follow one another in line. Null where many do not. */
function runAmong(site: Site, traces: readonly Trace[]): Run | null {
  const runs: Run[] = [];
  for (const trace of traces) {
    const isTaken = runs.some((run) => {
      const last = run.traces[run.traces.length - 1];
      const step = stepOf(site, last, trace);
      if (!step) return false;
      run.separations.push(separationOf(site, last, trace, step));
      run.traces.push(trace);
      return true;
    });
    if (!isTaken && runs.push({ traces: [trace], separations: [] }) > MOST_RUNS) return null;
  }
  return sortedBy(runs, (run) => -sizeOf(run.traces))[0] ?? null;
}

function* stackOf(site: Site, groups: readonly number[][], count: number): Steps<Trace[] | null> {
  const places = new Map<Trace, number>();
  let spare = (1 - LIMITS.explained.unnamed) * count;
  const smallestFirst = ascendingOrder(groups.map(({ length }) => length));
  for (const k of smallestFirst) {
    // A whole wall need not be fitted to learn that it has no ring beside it.
    if (places.size === 0 && k === smallestFirst[groups.length - 1]) return null;
    const trace = traceMost(site, groups[k]);
    const left = groups[k].length - (trace?.members.length ?? 0);
    if ((spare -= left) < 0 || (!trace && left >= 2 * LIMITS.provingSpots)) return null;
    if (trace && places.set(trace, k).size % GROUPS_A_STEP === 0) yield;
  }
  const { traces = [], separations = [] } =
    runAmong(
      site,
      sortedBy([...places.keys()], (trace) => places.get(trace) ?? 0),
    ) ?? {};
  if (traces.length < 2 || sizeOf(traces) < LIMITS.explained.unnamed * count) return null;
  const spanned = groups.slice(places.get(traces[0]), (places.get(traces[traces.length - 1]) ?? 0) + 1);
  const strays = spanned.reduce((sum, { length }) => sum + length, -sizeOf(traces));
  return !separations.includes(0) && areClear(separations, strays) ? traces : null;
}

/** Whether most points are in groups that are not far deeper than the gap to the next, which spares many fits. */
function areLayers(site: Site, groups: readonly number[][], direction: Vec): boolean {
  const placeOf = (i: number): number => dot(pointAt(site, i), direction);
  const layers = groups
    .filter(({ length }) => length >= 3)
    .map((group) => ({ count: group.length, from: placeOf(group[0]), to: placeOf(group[group.length - 1]) }));
  let balance = 0;
  layers.forEach(({ count, from, to }, k) => {
    const gap = Math.max(from - (layers[k - 1]?.to ?? from), (layers[k + 1]?.from ?? to) - to);
    balance += 2 * gap > to - from ? count : -count;
  });
  return balance > 0;
}

/** The rings of one object that gaps along a direction cut most of the points into. */
export function* stackAlong(site: Site, indexes: readonly number[], direction: Vec): Steps<Trace[] | null> {
  for (const groups of indexes.length < 6 ? [] : cutsAlong(site, indexes, direction)) {
    if (!areLayers(site, groups, direction)) continue;
    const bands = yield* stackOf(site, groups, indexes.length);
    if (!bands) continue;
    const stack: Trace[] = [];
    for (const band of bands) {
      // The widest gaps may have left two close rings in one band.
      const { members, outline } = band;
      const isDeep = depthOf(outline) > LIMITS.sameRing * outline.radius;
      stack.push(...((isDeep && (yield* stackAlong(site, members, outline.normal))) || [band]));
    }
    return stack;
  }
  return null;
}

/** Of two ways to group the same shots, the one with the fewer and rounder rings has more of this. */
export const redundancyOf = (traces: readonly Trace[]): number =>
  sizeOf(traces.filter(({ outline }) => !isTooRough(outline))) - 2 * traces.length;

/** How far the shots of each ring lie apart in the file, in all. */
const spreadInFile = ({ rows }: Site, traces: readonly Trace[]): number =>
  traces.reduce((sum, { members }) => {
    const ascending = new Int32Array(members.map((i) => rows[i])).sort();
    return sum + ascending[members.length - 1] - ascending[0];
  }, 0);

/**
 * Two rings shot at the same clock positions also make a stack of rectangles, each on a circle. So the direction
 * with the fewest rings is taken. At four shots a ring, only the order of the file can tell.
 */
export function* bestStack(
  site: Site,
  indexes: readonly number[],
  directions: readonly Vec[],
): Steps<Trace[]> {
  const stacks: Trace[][] = [];
  for (const direction of directions) {
    const stack = yield* stackAlong(site, indexes, direction);
    if (stack) stacks.push(stack);
    yield;
  }

  return (
    stacks.sort(
      (a, b) => redundancyOf(b) - redundancyOf(a) || spreadInFile(site, a) - spreadInFile(site, b),
    )[0] ?? []
  );
}
