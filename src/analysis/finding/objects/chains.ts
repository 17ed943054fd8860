import { cloudOf } from '../../../math/cloud';
import { allIndexes } from '../../../math/indexes';
import { disjointSets } from '../../../math/disjoint-sets';
import { groupedBy, sortedBy } from '../../../math/lists';
import { pointTree, type View } from '../../../math/point-tree';
import { mapInSteps, type Steps } from '../../../math/steps';
import { distance, dot, subtract, type Vec } from '../../../math/vector';
import { overlapOf, stepOf, type Step } from '../circles/neighbours';
import { separationOf } from '../circles/separation';
import type { Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { isPileSized } from './piles';

/** The traces of one object, from one end to the other. */
export interface Chain {
  readonly traces: readonly Trace[];
  readonly joints: readonly Joint[];
}

export interface Joint {
  readonly first: Trace;
  readonly second: Trace;
  readonly step: Step;
  readonly separation: number;
}

/** Two traces, by their indexes, and the distance between their centres. */
interface Link {
  readonly from: number;
  readonly to: number;
  readonly length: number;
}

const NEIGHBOURS = 6;
const LINKS_A_STEP = 100;

const shortestFirst = (links: readonly Link[]): Link[] => sortedBy(links, ({ length }) => length);

/** From each of `some` to its nearest among them. */
function* linksAmong(
  centers: readonly Vec[],
  some: readonly number[],
  neighbours: number,
  view: View,
): Steps<Link[]> {
  if (some.length < 2) return [];
  const tree = pointTree(cloudOf(centers), some);
  const links: Link[] = [];
  const nearest = Array<number[] | undefined>(centers.length);
  const linkUp = (from: number): void => {
    const center = centers[from];
    for (const to of (nearest[from] = tree.nearest(center, neighbours + 1, view)))
      if (!nearest[to]?.includes(from)) links.push({ from, to, length: distance(center, centers[to]) });
  };
  yield* mapInSteps(some, linkUp, LINKS_A_STEP);
  return links;
}

/** The traces that can be reached from one, by the length of the way there. */
function walkFrom(start: number, linksOf: readonly Link[][]): number[] {
  const reached = [{ at: start, from: -1, way: 0 }];
  for (let k = 0; k < reached.length; k++) {
    const { at, from, way } = reached[k];
    linksOf[at].forEach((link) => {
      const next = link.from + link.to - at;
      if (next !== from) reached.push({ at: next, from: at, way: way + link.length });
    });
  }
  return sortedBy(reached, ({ way }) => way).map(({ at }) => at);
}

/** Joins rings that lie along one line, the nearest first. */
export function* chainsOf(site: Site, traces: readonly Trace[]): Steps<Chain[]> {
  const { rootOf, join } = disjointSets(traces.length);
  const linksOf = traces.map((): Link[] => []);
  const centers = traces.map(({ outline }) => outline.center);
  const goesOnTowards = (at: number, other: number): boolean =>
    linksOf[at].some(
      ({ from, to }) =>
        dot(subtract(centers[from + to - at], centers[at]), subtract(centers[other], centers[at])) > 0,
    );
  const joints: (Joint & { at: number })[] = [];
  const stepAlong = ({ from, to }: Link): Step | null =>
    stepOf(site, traces[from], traces[to]) ?? overlapOf(traces[from], traces[to]);
  const take = (link: Link): void => {
    const { from, to } = link;
    const step = rootOf(from) !== rootOf(to) && stepAlong(link);
    if (!step) return;
    // From far enough, a twin tunnel is in line too. But it lies alongside, not beyond the end.
    const isLong =
      step.across > step.first.radius || link.length > 2 * LIMITS.radiusRatio * step.first.radius;
    if (isLong && step.first.view === 'space' && (goesOnTowards(from, to) || goesOnTowards(to, from))) return;
    join(from, to);
    linksOf[from].push(link);
    linksOf[to].push(link);
    const first = traces[from];
    const second = traces[to];
    joints.push({ first, second, step, separation: separationOf(site, first, second, step), at: from });
  };

  const all = allIndexes(traces.length);
  const isSmall = traces.map((trace) => isPileSized(site, trace));
  // A pile's other level may be farther off than the piles round it, but not in plan.
  const small = all.filter((i) => isSmall[i]);
  const overhead = (yield* linksAmong(centers, small, 1, 'plan')).filter(stepAlong);
  // Among piles alone, one that has no other level need look no farther.
  const stacked = new Set(overhead.flatMap(({ from, to }) => [from, to]));
  const rings = small.length < all.length ? all : Array.from(stacked);
  const near = yield* linksAmong(centers, rings, NEIGHBOURS, 'space');
  yield* mapInSteps([near, overhead].flatMap(shortestFirst), take, LINKS_A_STEP);
  // Across a long gap, or among piles, the next ring is not one of the nearest.
  const ends = all.filter((i) => linksOf[i].length < 2 && !isSmall[i]);
  const far = yield* linksAmong(centers, ends, 2 * NEIGHBOURS, 'space');
  yield* mapInSteps(shortestFirst(far), take, LINKS_A_STEP);

  const jointsOf = groupedBy(joints, ({ at }) => rootOf(at));
  return Array.from(groupedBy(all, rootOf).values(), (group) => {
    const inOrder =
      group.length < 3 ? group : walkFrom(walkFrom(group[0], linksOf)[group.length - 1], linksOf);
    return { traces: inOrder.map((i) => traces[i]), joints: jointsOf.get(rootOf(group[0])) ?? [] };
  });
}
