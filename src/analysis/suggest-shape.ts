import type {
  Fit,
  FitContext,
  FitFailure,
  FitOptions,
  FitOutcome,
  FitWarning,
  Shape,
  Shot,
} from '../fitting/fit';
import { fitShots } from '../fitting/fit-shots';
import { EFFORT, LIMITS } from '../fitting/limits';
import { ordinaryNoise } from '../fitting/model';
import { meanBy, sampleOf } from '../math/lists';
import type { Steps } from '../math/steps';

const NO_SUCH_SHAPE: readonly FitFailure[] = ['collinear', 'noSurface', 'severalSurfaces'];
const POOR_SHAPE: readonly FitWarning[] = ['notOneCircle', 'wideScatter', 'shortArc'];
/** The commoner first: two rings lie on a cone and on a sphere alike. */
const SURFACES = ['cylinder', 'cone', 'sphere'] as const;

const isInDoubt = ({ warnings, shape }: Fit): boolean =>
  warnings.some((warning) => POOR_SHAPE.includes(warning) || (warning === 'weakAxis' && shape !== 'circle'));

/** Its axis is weak, but its radius is plain, and that is better than no answer. */
const isHalfSeenPipe = ({ shape, verdict, intervals, rmse, radius }: Fit): boolean =>
  shape === 'cylinder' &&
  verdict === 'weakAxis' &&
  Math.max(intervals?.radius ?? Infinity, rmse) < LIMITS.shapeless.across * radius;

/** The root mean square distance of the sound shots. */
function misfitOf({ shape, plane, used, suspects, residuals, resolution }: Fit): number {
  const marked = new Set(suspects.map(({ index }) => index));
  const { radial, outOfPlane } = residuals;
  const isRing = shape === 'circle' && plane !== 'level';
  const sound = used.filter((i) => !marked.has(i));
  const square = meanBy(sound, (i) => radial[i] ** 2 + (isRing ? outOfPlane[i] ** 2 : 0));
  return Math.max(resolution, Math.sqrt(square));
}

function mayBeWrongShape(outcome: FitOutcome): boolean {
  if (!outcome.ok) return NO_SUCH_SHAPE.includes(outcome.failure);
  const { shape, allowedFor, rmse, radius } = outcome.fit;
  // A cylinder's verdict forgives a taper, which a cone would measure.
  const mayTaper = allowedFor.includes('taper') || rmse > LIMITS.wideScatter.across * radius;
  return (shape === 'cylinder' && mayTaper) || isInDoubt(outcome.fit);
}

/** Another shape that explains the shots far better than `outcome` does, if there is one. */
export function* suggestShape(
  shots: readonly Shot[],
  outcome: FitOutcome,
  options: FitOptions,
  context: FitContext,
): Steps<Shape | null> {
  if (!mayBeWrongShape(outcome)) return null;
  const included = shots.filter((shot) => shot.included);
  const sample = sampleOf(included, EFFORT.sample);
  const noise = ordinaryNoise({ ...options, ...context });
  let best: Shape | null = null;
  let toBeat = outcome.ok ? misfitOf(outcome.fit) : Infinity;
  for (const shape of SURFACES) {
    if (shape === context.shape || toBeat <= noise) continue;
    const tried = yield* fitShots(sample, { ...options, heldRadius: null }, { ...context, shape });
    if (!tried.ok || (isInDoubt(tried.fit) && (outcome.ok || !isHalfSeenPipe(tried.fit)))) continue;
    // A cone bends to any few points.
    if (shape === 'cone' && tried.fit.warnings.includes('untested')) continue;
    const misfit = misfitOf(tried.fit);
    if (LIMITS.clearly * misfit < toBeat) [best, toBeat] = [shape, misfit];
  }
  return best;
}
