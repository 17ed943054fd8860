import type { FitOptions, PlaneKind } from '../fitting/fit';
import { fitCircle, planeSigma, radialSigma } from '../fitting/fit-circle';
import { cloudOf } from '../math/cloud';
import { memoize } from '../math/memoize';
import type { Steps } from '../math/steps';
import { tQuantile } from '../math/student';
import { distance } from '../math/vector';
import { editObjects } from '../project/edit-objects';
import type { Project, SurveyPoint } from '../project/project';
import { fittedOnly, type FittedRing, type ObjectResult } from './evaluation';
import { objectResult } from './object-result';

/** How today's answer differs from the plain fit of every shot that the project was saved with. */
export interface PlainFit {
  /** The project with the options that give the plain fit. */
  readonly project: Project;
  /** The ring that differs most, how far its points to set out move, and how many rings differ. */
  readonly before: FittedRing;
  readonly now: FittedRing;
  readonly shift: number;
  readonly count: number;
}

/** Shots lie in a plane while they miss it by less than this many times their radial scatter. */
const IN_PLANE = 5;
/** As a share of the radius. */
const FLAT = 0.002;
const TILT_BY_CHANCE = 0.0005;
const LEVEL_OF_THREE = 0.98;

/** A plain fit holds level what lies in no plane yet is round in plan and, in a stack, what shows no tilt. */
function plainPlane({ fit, points, doubts }: FittedRing, isStacked: boolean): PlaneKind {
  const cloud = cloudOf(fit.used.filter((i) => !doubts.has(i)).map((i) => points[i]));
  const [free, level] = [fitCircle(cloud, { plane: 'free' }), fitCircle(cloud, { plane: 'level' })];
  if (!free || !level || fit.isOnEdge) return fit.plane;
  if (cloud.count === 3) return isStacked && Math.abs(free.normal.z) >= LEVEL_OF_THREE ? 'level' : 'free';
  const [across, inPlane, inPlan] = [planeSigma(free), radialSigma(free), radialSigma(level)].map((sigma) =>
    Math.max(sigma, fit.resolution),
  );
  const liesInPlane = across <= IN_PLANE * inPlane;
  const tilt = Math.sqrt(Math.max(0, (cloud.count - 3) * (planeSigma(level) ** 2 - planeSigma(free) ** 2)));
  if (isStacked && !(liesInPlane && tilt > tQuantile(TILT_BY_CHANCE, cloud.count - 3) * across))
    return 'level';
  if (liesInPlane && across <= FLAT * free.radius) return 'free';
  return Math.max(across, inPlane / 2) > IN_PLANE * inPlan && inPlan <= 2 * inPlane ? 'level' : 'free';
}

// These are remembered, so that an edit which needs no refit of today's answer needs none of the plain one.
const keptAll = memoize((points: readonly SurveyPoint[]) =>
  points.map((point) => ({ ...point, kept: point.included })),
);
const plainOptions = memoize((options: FitOptions): FitOptions =>
  options.method === 'auto' ? { ...options, method: 'taubin' } : options,
);

const shiftBetween = (before: FittedRing, now: FittedRing): number =>
  Math.max(
    distance(before.setOut.base.center, now.setOut.base.center),
    Math.abs(before.fit.radius - now.fit.radius),
    ...before.setOut.points.map((point, k) => distance(point, now.setOut.points[k] ?? point)),
  );

/** Null where the two agree to the last decimal place of the points. */
export function* plainFitOf(saved: Project, today: ObjectResult): Steps<PlainFit | null> {
  const isAsked = today.object.fitOptions.plane !== 'auto';
  const likely = today.rings.map((result) =>
    result.ok && !isAsked ? plainPlane(result, today.main === null) : null,
  );
  const allKept = { ...saved, survey: { ...saved.survey, points: keptAll(saved.survey.points) } };
  const savedRadius = saved.result?.radius ?? null;

  let best: { project: Project; result: ObjectResult; miss: number } | null = null;
  // Where the radius was saved, it shows which plane gave it.
  const other = likely.map((plane): PlaneKind => (plane === 'level' ? 'free' : 'level'));
  for (const planes of isAsked || savedRadius === null ? [likely] : [likely, other]) {
    const project = editObjects(allKept, null, ({ fitOptions, rings }) => ({
      fitOptions: plainOptions(fitOptions),
      rings: rings.map((ring, i) => ({ ...ring, plane: planes[i] })),
    }));
    const result = yield* objectResult(project, project.objects[0]);
    const [first] = fittedOnly(result.rings);
    const miss = first ? Math.abs(first.fit.radius - (savedRadius ?? 0)) : Infinity;
    if (!best || miss < best.miss) best = { project, result, miss };
  }
  if (!best) return null;

  const results = [...today.rings, today.shell];
  const changes = [...best.result.rings, best.result.shell]
    .flatMap((before, i) => {
      const now = results[i];
      return before?.ok && now?.ok ? { before, now, shift: shiftBetween(before, now) } : [];
    })
    .filter(({ now, shift }) => shift > Math.max(now.fit.resolution, 1e-6 * now.fit.radius))
    .sort((a, b) => b.shift - a.shift);
  return changes.length > 0 ? { project: best.project, ...changes[0], count: changes.length } : null;
}
