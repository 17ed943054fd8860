import { cloudOf } from '../math/cloud';
import { flipFit } from '../fitting/describe-fit';
import { fitCylinderInSteps, type CylinderOutcome } from '../fitting/fit-cylinder';
import { fitRingInSteps } from '../fitting/fit-ring';
import { covarianceOf } from '../fitting/plane';
import type { FitContext, FitOptions, FitOutcome } from '../fitting/ring-fit';
import { normalize, subtract, type Vec } from '../math/vector';
import { atOnce, type Steps } from '../math/steps';
import { includedOf } from '../project/edit-points';
import type { Evaluation, FittedRing, RingResult } from './evaluation';
import { memoize } from '../math/memoize';
import type { Project, Ring, SurveyPoint } from '../project/project';
import { setOutOn } from './set-out';

interface KnownFit extends FitContext {
  readonly points: readonly SurveyPoint[];
  readonly options: FitOptions;
  readonly outcome: FitOutcome;
}

// Keyed by a ring's first point, so that a ring whose points are untouched is never fitted again.
const knownFits = new WeakMap<SurveyPoint, KnownFit>();
const knownResults = new WeakMap<Ring, { outcome: FitOutcome; result: RingResult }>();
const flippedFit = memoize(flipFit);

const samePoints = (a: readonly SurveyPoint[], b: readonly SurveyPoint[]): boolean =>
  a === b || (a.length === b.length && a.every((point, i) => point === b[i]));

export function* fitOnce(
  points: readonly SurveyPoint[],
  options: FitOptions,
  context: FitContext,
): Steps<FitOutcome> {
  const known = knownFits.get(points[0]);
  if (
    known?.options === options &&
    known.preferLevel === context.preferLevel &&
    samePoints(known.points, points)
  ) {
    // Storing the side that a fit has just taken changes nothing.
    if (known.side === context.side || (known.outcome.ok && known.outcome.fit.normal === context.side))
      return known.outcome;
  }
  const outcome = yield* fitRingInSteps(points, options, context);
  if (points.length > 0) knownFits.set(points[0], { ...context, points, options, outcome });
  return outcome;
}

export const pointsByRing = memoize(
  (points: readonly SurveyPoint[]): ReadonlyMap<number, readonly SurveyPoint[]> => {
    const groups = new Map<number, SurveyPoint[]>();
    const first = points[0]?.ring;
    let shared = 0;
    while (shared < points.length && points[shared].ring === first) shared++;
    if (shared > 0 && shared === points.length) return new Map([[first, points]]);
    for (const point of points) {
      const group = groups.get(point.ring);
      if (group) group.push(point);
      else groups.set(point.ring, [point]);
    }
    return groups;
  },
);

export function* evaluateRingInSteps(project: Project, ring: Ring): Steps<RingResult> {
  const points = pointsByRing(project.points).get(ring.key) ?? [];
  const outcome = yield* fitOnce(points, project.fitOptions, {
    side: ring.side,
    preferLevel: project.split.shape === 'upright',
  });
  const known = knownResults.get(ring);
  if (known?.outcome === outcome) return known.result;
  const fitted = (fit: FittedRing['fit']): FittedRing => ({
    ok: true,
    ring,
    points,
    fit,
    setOut: setOutOn(fit, ring.setOut, points),
  });
  const result = outcome.ok
    ? fitted(ring.flipped ? flippedFit(outcome.fit) : outcome.fit)
    : { ...outcome, ring, points };
  knownResults.set(ring, { outcome, result });
  return result;
}

const evaluateRing = atOnce(evaluateRingInSteps);

/** The one source of figures for screens, drawings, files and the command line. Cheap to call again. */
export const evaluate = memoize((project: Project): Evaluation => ({
  rings: project.rings.map((ring) => evaluateRing(project, ring)),
}));

/** One ring's result if a key is given, else all. */
export const ringsInScope = (project: Project, ringKey: number | null): readonly RingResult[] =>
  evaluate(project).rings.filter(({ ring }) => ringKey === null || ring.key === ringKey);

export const fittedOnly = (rings: readonly RingResult[]): FittedRing[] => rings.filter((result) => result.ok);

/** From the first ring's points to the last one's. */
function ringAxisOf(points: readonly SurveyPoint[]): Vec | null {
  const groups = [...pointsByRing(points).values()].map(includedOf).filter((group) => group.length >= 3);
  if (groups.length < 2) return null;
  const [first, last] = [groups[0], groups[groups.length - 1]].map(
    (group) => covarianceOf(cloudOf(group)).centroid,
  );
  return normalize(subtract(last, first));
}

const knownCylinders = new WeakMap<
  readonly SurveyPoint[],
  { options: FitOptions; outcome: CylinderOutcome }
>();

export function* cylinderInSteps({ points, fitOptions: options }: Project): Steps<CylinderOutcome> {
  const known = knownCylinders.get(points);
  if (known?.options === options) return known.outcome;
  const outcome = yield* fitCylinderInSteps(points, options, ringAxisOf(points));
  knownCylinders.set(points, { options, outcome });
  return outcome;
}

export const cylinderOf = atOnce(cylinderInSteps);

/** The cylinder with its setting out, once the user has asked for one and it fits. */
export const chosenCylinder = memoize((project: Project) => {
  const options = project.cylinderSetOut;
  const outcome = options && cylinderOf(project);
  return options && outcome?.ok
    ? { fit: outcome.fit, setOut: setOutOn(outcome.fit, options, project.points) }
    : null;
});
