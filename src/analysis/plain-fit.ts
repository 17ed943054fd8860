import type { FitOptions, PlaneKind } from '../fitting/fit';
import { fitCircle, planeSigma, radialSigma } from '../fitting/fit-circle';
import { cloudOf } from '../math/cloud';
import { memoize } from '../math/memoize';
import type { Steps } from '../math/steps';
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

/** Shots lie in no plane when they miss the best one by this many times their scatter in plan. */
const WALL_SCATTER = 5;

/** A plain fit holds level only what lies in no plane, or what its stack holds level. */
function plainPlane({ fit, points }: FittedRing): PlaneKind {
  if (fit.plane !== 'level') return fit.plane;
  const cloud = cloudOf(fit.used.map((i) => points[i]));
  const [free, level] = [fitCircle(cloud, { plane: 'free' }), fitCircle(cloud, { plane: 'level' })];
  if (!free || !level || fit.levelledFor === 'structure') return 'level';
  const scatter = Math.max(radialSigma(level), fit.resolution);
  return Math.max(planeSigma(free), radialSigma(free) / 2) > WALL_SCATTER * scatter ? 'level' : 'free';
}

// Both are remembered, so that an edit which needs no refit of today's answer needs none of the plain one.
const keptAll = memoize((points: readonly SurveyPoint[]) =>
  points.map((point) => ({ ...point, kept: point.included })),
);
const plainOptions = memoize((options: FitOptions): Record<PlaneKind, FitOptions> => {
  const plain = { ...options, method: options.method === 'auto' ? 'taubin' : options.method };
  return {
    free: { ...plain, plane: 'free' },
    level: { ...plain, plane: 'level' },
    vertical: { ...plain, plane: 'vertical' },
  };
});

const shiftBetween = (before: FittedRing, now: FittedRing): number =>
  Math.max(
    distance(before.setOut.base.center, now.setOut.base.center),
    Math.abs(before.fit.radius - now.fit.radius),
    ...before.setOut.points.map((point, k) => distance(point, now.setOut.points[k] ?? point)),
  );

/** Null where the two agree to the last decimal place of the points. */
export function* plainFitOf(saved: Project, today: ObjectResult): Steps<PlainFit | null> {
  const { plane } = today.object.fitOptions;
  const planes = fittedOnly(today.rings).map(plainPlane);
  const likely: PlaneKind[] =
    2 * planes.filter((each) => each === 'level').length >= planes.length
      ? ['level', 'free']
      : ['free', 'level'];
  const allKept = { ...saved, survey: { ...saved.survey, points: keptAll(saved.survey.points) } };
  const savedRadius = saved.result?.radius ?? null;

  let best: { project: Project; result: ObjectResult; miss: number } | null = null;
  // Where the radius was saved, it shows which plane gave it.
  for (const tried of plane !== 'auto' ? [plane] : savedRadius === null ? likely.slice(0, 1) : likely) {
    const project = editObjects(allKept, null, ({ fitOptions }) => ({
      fitOptions: plainOptions(fitOptions)[tried],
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
