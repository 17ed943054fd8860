import { indexesWhere } from '../../../math/indexes';
import { sampleOf } from '../../../math/lists';
import { treeOf } from '../../../math/point-tree';
import { mapInSteps, type Steps } from '../../../math/steps';
import { distance, planDistance, type Vec } from '../../../math/vector';
import { isThin, offWall, type Outline } from '../circles/outline';
import { sizeOf, type Rings, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { takenBy } from '../search/pool';
import { isPileSized, radiusOf } from './piles';

const SAMPLE = { ofRing: 12, ofStrays: 100 };
const RINGS_ABOUT = 8;
/** A shot of a wall lies within this many times its scatter. */
const SCATTERS = 5;
/** In radii of a silo, from its centre. */
const BORROWERS_REACH = 3.5;

/** It is no part of the wall's own ring, nor a pile whose middle the wall runs through. */
function standsBeside(wall: Outline, { center, radius }: Outline): boolean {
  const apart = planDistance(center, wall.center);
  return apart > LIMITS.alike * wall.radius && Math.abs(apart - wall.radius) > LIMITS.thickest * radius;
}

/** Silos that are shot at the same bearings also make perfect circles between them, of a few shots from each. */
export function withoutBorrowers(site: Site, traces: readonly Trace[]): Trace[] {
  const centers = treeOf(traces.map(({ outline }) => outline.center));
  const wallsAbout = new Map<Trace, Outline[]>();
  for (const { plan, isProven } of traces) {
    if (!plan || !isProven || !isThin(plan)) continue;
    for (const k of centers.within(plan.center, BORROWERS_REACH * plan.radius, 'space')) {
      const other = traces[k];
      if (standsBeside(plan, other.outline)) wallsAbout.set(other, [...(wallsAbout.get(other) ?? []), plan]);
    }
  }
  return traces.filter((trace) => {
    const walls = wallsAbout.get(trace);
    if (!walls) return true;
    const isOn = (wall: Outline, i: number): boolean =>
      offWall(wall, site.points[i]).distance <=
      Math.min(SCATTERS * (wall.scatter + site.decimalStep), LIMITS.thickest * trace.outline.radius);
    const sample = sampleOf(trace.members, SAMPLE.ofRing);
    const borrowed = sample.filter((i) => walls.some((wall) => isOn(wall, i))).length;
    return sample.length - borrowed >= 3;
  });
}

/** Leaves out the circles that are made of the shots of something else. */
export function* withoutAccidents(site: Site, objects: readonly Rings[]): Steps<Rings[]> {
  const suspects = objects.filter((rings) => rings[0].name === null && !isPileSized(site, rings[0]));
  if (suspects.length === 0) return [...objects];
  const all = objects.flatMap((rings) => {
    const size = sizeOf(rings);
    return rings.map(({ outline }) => ({ outline, rings, size }));
  });
  const centers = treeOf(all.map(({ outline }) => outline.center));
  const ringsAbout = (point: Vec): typeof all =>
    centers.nearest(point, RINGS_ABOUT, 'space').map((k) => all[k]);
  const isOnWall = (point: Vec, wall: Outline): boolean =>
    Math.min(offWall(wall, point).radial, Math.abs(distance(point, wall.center) - wall.radius)) <=
    LIMITS.roundScatter * wall.radius;

  /** As the stations along a curved tunnel do, the middles of piles on a grid, or the walls round a gap between silos. */
  function liesInOthers(rings: Rings): boolean {
    const size = sizeOf(rings);
    const shots = rings.flatMap(({ members }) => members);
    const sample = sampleOf(shots, SAMPLE.ofRing).map((i) => site.points[i]);
    const holds = ({ outline, size: theirs }: (typeof all)[number], point: Vec): boolean =>
      outline.radius < radiusOf(rings) / 2
        ? distance(point, outline.center) < (1 + LIMITS.surroundings) * outline.radius
        : theirs >= size && isOnWall(point, outline);
    const shared = sample.filter((point) =>
      ringsAbout(point).some((other) => other.rings !== rings && holds(other, point)),
    );
    return 2 * shared.length > sample.length;
  }

  /** A few sweeps across a lying tank pass for rings, but leave most shots on its wall unexplained. */
  function leavesItsWall(rings: Rings): boolean {
    if (rings[0].outline.view === 'plan' || 2 * strays.length < sizeOf(rings)) return false;
    const walls = sampleOf(rings, RINGS_ABOUT);
    const sample = sampleOf(strays, SAMPLE.ofStrays).map((i) => site.points[i]);
    const onWall = sample.filter((point) =>
      walls.some(({ outline }) => offWall(outline, point).radial <= LIMITS.nearWall * outline.radius),
    );
    return (
      onWall.length >= LIMITS.provingSpots &&
      (2 * onWall.length * strays.length) / sample.length >= sizeOf(rings)
    );
  }

  const strays = indexesWhere(takenBy(site, objects.flat()), 0);
  yield;
  const accidents = new Set(
    yield* mapInSteps(suspects, (rings) => (liesInOthers(rings) || leavesItsWall(rings)) && rings, 4),
  );
  return objects.filter((rings) => !accidents.has(rings));
}
