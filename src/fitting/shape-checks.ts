import { planeSigma, radialSigma, type CircleFit } from './fit-circle';
import { tQuantile } from '../math/student';
import { resolutionOf } from './suspects';

const THIN = 0.01;
// With three points there is no scatter to judge by; this is an arc of about one degree.
const THIN_WITHOUT_REDUNDANCY = 0.002;
const LEAST_BEND = 5;
const MOST_SCATTER = 0.05;
/** As a share of the radius. Shots wander along the axis several times more than they scatter across it. */
export const WIDE_SCATTER = 0.006;
const WANDER_ALLOWED = 6;

/** Thin, and bent by no more than its scatter or its rounding could explain. */
export function isLine(fit: CircleFit, decimalStep: number): boolean {
  const { major, minor } = fit.spread;
  const thinness = Math.sqrt(minor / major);
  if (thinness >= THIN) return false;
  if (!fit.cofactors || minor < 1e-12 * major) return true;
  const bend = Math.sqrt(minor);
  if (bend < LEAST_BEND * resolutionOf(fit, decimalStep)) return true;
  if (fit.count === 3) return thinness < THIN_WITHOUT_REDUNDANCY;
  const sigma = radialSigma(fit);
  // A few points can show little scatter by luck, so a very thin set must clear Student's bar as well.
  const lucky = thinness < THIN_WITHOUT_REDUNDANCY ? 2 * tQuantile(0.001, fit.count - 3) : 0;
  return bend < Math.max(LEAST_BEND, lucky) * sigma;
}

/** The scatter is a fair share of the object's size: a cloud, a shell or several rings. */
export function isShapeless(fit: CircleFit): boolean {
  const size = Math.min(fit.radius, Math.sqrt(fit.spread.major + fit.spread.minor));
  const outOfPlane = fit.plane === 'level' ? 0 : planeSigma(fit) / 2;
  return Math.max(radialSigma(fit), outOfPlane) > MOST_SCATTER * size;
}

/** More than a built ring shows, yet no point stands out: bad shots hiding each other, or two rings close together. */
export const hasWideScatter = (fit: CircleFit): boolean =>
  Math.max(radialSigma(fit), fit.plane === 'level' ? 0 : planeSigma(fit) / WANDER_ALLOWED) >
  WIDE_SCATTER * fit.radius;
