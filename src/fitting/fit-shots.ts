import { cloudOf, includedIndexes, pick } from '../math/cloud';
import type { Steps } from '../math/steps';
import { along, DEGREE, length } from '../math/vector';
import type { Fit, FitContext, FitOptions, FitOutcome, Intervals, Shot } from './fit';
import { fitCylinderInSteps } from './fit-cylinder';
import { fitRingInSteps } from './fit-ring';
import { covarianceOf } from './plane';

const PLAIN = { taper: 0, setAside: [], allowedFor: [], plain: null, alternative: null, lean: null };
const SURFACE_FAILURES = {
  tooFewPoints: 'tooFewPoints',
  noCylinder: 'noSurface',
  severalCylinders: 'severalSurfaces',
  offsetTooLarge: 'offsetTooLarge',
} as const;

const withSecondCircle = (known: Omit<Intervals, 'ofSecondCircle' | 'halfAngleDeg'>): Intervals => ({
  ...known,
  halfAngleDeg: null,
  ofSecondCircle: (offset, radius) =>
    Math.hypot(length(known.center), radius ? 0 : known.radius, offset * (known.tiltDeg ?? 0) * DEGREE),
});

/** Fits one shape to the included shots. */
export function* fitShots(shots: readonly Shot[], asked: FitOptions, context: FitContext): Steps<FitOutcome> {
  const options = { ...asked, method: asked.method === 'auto' ? 'taubin' : asked.method };
  const { shape, side, liesOn, axisHint } = context;
  const used = includedIndexes(shots);
  if (shape === 'circle') {
    const outcome = yield* fitRingInSteps(shots, options, { side, preferLevel: liesOn === 'wall' });
    if (!outcome.ok) return outcome;
    const { uprightAxis, intervals, residuals } = outcome.fit;
    const heights = used.map((i) => residuals.outOfPlane[i]);
    const fit: Fit = {
      ...outcome.fit,
      ...PLAIN,
      shape,
      used,
      isOnEdge: uprightAxis !== null,
      extent: { from: Math.min(...heights), to: Math.max(...heights) },
      intervals: intervals && withSecondCircle(intervals),
    };
    return { ok: true, fit };
  }

  const outcome = yield* fitCylinderInSteps(shots, options, axisHint);
  if (!outcome.ok) return { ok: false, failure: SURFACE_FAILURES[outcome.failure] };
  const { center, normal, radial, station, position95, verdict } = outcome.fit;
  const half = outcome.fit.length / 2;
  const fit: Fit = {
    ...outcome.fit,
    ...PLAIN,
    shape,
    used,
    center: along(center, normal, half),
    plane: 'free',
    levelledFor: null,
    isOnEdge: outcome.fit.upright,
    extent: { from: -half, to: half },
    centroid: covarianceOf(pick(cloudOf(shots), used)).centroid,
    planeRmse: 0,
    residuals: { radial, outOfPlane: station.map((place) => place - half) },
    largestInward: Math.min(...used.map((i) => radial[i])),
    largestOutward: Math.max(...used.map((i) => radial[i])),
    resolution: context.decimalStep,
    intervals: withSecondCircle({
      radius: outcome.fit.radius95,
      center: { x: position95, y: position95, z: position95 },
      centerAlong: () => position95,
      tiltDeg: outcome.fit.axis95Deg,
    }),
    suspects: outcome.fit.suspects.map((index) => ({
      index,
      reason: 'radial',
      radial: radial[index],
      outOfPlane: 0,
    })),
    withoutSuspects: null,
    verdict: verdict === 'notACylinder' ? 'notOneCircle' : verdict,
    warnings: [],
  };
  return { ok: true, fit };
}
