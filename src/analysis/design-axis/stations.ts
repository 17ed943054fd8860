import { total } from '../../math/lists';
import { mapInSteps, type Steps } from '../../math/steps';
import { planDistance, type PlanPoint, type Vec } from '../../math/vector';
import type { AxisStation } from '../../project/project';
import { pathOf, type PlanElement } from './plan-elements';
import type { ProfilePiece } from './profile';

const MOST_STATIONS = 10_000;
/** `bowBetween` finds a curve again from five evenly spaced stations on it. */
const FEWEST_STEPS = 4;
// In metres: how far a curve stands off the chord between stations, and the shortest stretch that gets any.
const SAGITTA = 0.00025;
const SHORTEST_STRETCH = 0.0005;
/** On a long line the steps grow to stay within the limit, but no further than the deviations stay exact. */
const STEP_GROWTHS = [1, 1.5, 2, 3, 4];

/** A part of the line that is on one element in plan and one piece of the profile. */
interface Stretch {
  readonly from: number;
  readonly to: number;
  readonly curvature: number;
  readonly planAt: (chainage: number) => PlanPoint;
  readonly heightAt: (chainage: number) => number;
}

function stretchesOf(
  start: number,
  plan: readonly PlanElement[],
  profile: readonly ProfilePiece[],
): Stretch[] {
  const stretches: Stretch[] = [];
  let end = start;
  let first = 0;
  for (const element of plan) {
    const begin = end;
    end += element.length;
    const path = pathOf(element);
    while (profile[first]?.to <= begin) first++;
    for (let at = first; profile[at]?.from < end; at++) {
      const { from, to, curvature, heightAt } = profile[at];
      stretches.push({
        from: Math.max(begin, from, stretches[stretches.length - 1]?.to ?? begin),
        to: Math.min(end, to),
        curvature: Math.max(...[element.startCurvature, element.endCurvature, curvature].map(Math.abs)),
        planAt: (chainage) => path(chainage - begin),
        heightAt,
      });
    }
  }
  return stretches;
}

/**
 * Exact points of a line, as far as its profile reaches: at the ends of every element, and evenly between.
 * `metre` is a metre in the line's unit. Null if it would take too many.
 */
export function* stationsAlong(
  start: number,
  plan: readonly PlanElement[],
  profile: readonly ProfilePiece[],
  metre: number,
): Steps<AxisStation[] | null> {
  const stretches = stretchesOf(start, plan, profile).filter(
    ({ from, to }) => to - from > SHORTEST_STRETCH * metre,
  );
  const steps = STEP_GROWTHS.map((growth) =>
    stretches.map(({ from, to, curvature }) =>
      Math.max(
        FEWEST_STEPS,
        Math.ceil(((to - from) * Math.sqrt(curvature / (8 * SAGITTA * metre))) / growth),
      ),
    ),
  ).find((counts) => total(counts) < MOST_STATIONS);
  if (!steps) return null;
  const places = stretches.flatMap((stretch, at) =>
    Array.from({ length: steps[at] + (at === stretches.length - 1 ? 1 : 0) }, (_, step) => ({
      stretch,
      chainage: stretch.from + ((stretch.to - stretch.from) * step) / steps[at],
    })),
  );
  return yield* mapInSteps(places, ({ stretch, chainage }) => ({
    chainage,
    ...stretch.planAt(chainage),
    z: stretch.heightAt(chainage),
  }));
}

/** Points along a line that has no chainages: they are measured in plan, from 0 at the first. */
export function measuredStations(points: readonly Vec[]): AxisStation[] {
  let chainage = 0;
  return points
    .filter((point, at) => at === 0 || planDistance(points[at - 1], point) > 0)
    .map(({ x, y, z }, at, kept) => ({
      chainage: (chainage += planDistance(kept[at - 1] ?? kept[0], kept[at])),
      x,
      y,
      z,
    }));
}
