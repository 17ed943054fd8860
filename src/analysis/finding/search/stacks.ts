import { sortedBy } from '../../../math/lists';
import { ascendingOrder } from '../../../math/order';
import type { Steps } from '../../../math/steps';
import type { Vec } from '../../../math/vector';
import { stepOf } from '../circles/neighbours';
import { depthOf } from '../circles/outline';
import { isTooRough } from '../circles/proof';
import { areClear, separationOf } from '../circles/separation';
import { sizeOf, traceMost, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { cutsAlong, type Layer } from './cuts';

const MOST_RUNS = 4;
const GROUPS_A_STEP = 20;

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
function areLayers(all: readonly Layer[]): boolean {
  const layers = all.filter(({ count }) => count >= 3);
  let balance = 0;
  layers.forEach(({ count, from, to }, k) => {
    const gap = Math.max(from - (layers[k - 1]?.to ?? from), (layers[k + 1]?.from ?? to) - to);
    balance += 2 * gap > to - from ? count : -count;
  });
  return balance > 0;
}

/** The rings of one object that gaps along a direction cut most of the points into. */
export function* stackAlong(site: Site, indexes: readonly number[], direction: Vec): Steps<Trace[] | null> {
  for (const groups of indexes.length < 6 ? [] : cutsAlong(site.points, indexes, direction, areLayers)) {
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
