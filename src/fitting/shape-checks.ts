import { tQuantile } from '../math/student';
import { planeSigma, radialSigma, type CircleFit } from './fit-circle';
import { LIMITS } from './limits';
import type { Model, Setting } from './model';

const sizeOf = ({ radius, spread }: CircleFit): number =>
  Math.min(radius, Math.sqrt(spread.major + spread.minor));

/** The last decimal place; but whole-number coordinates must not pass as "rounded to the metre". */
export const resolutionOf = (fit: CircleFit, { context }: Setting): number =>
  Math.min(context.decimalStep, LIMITS.line.thin * Math.min(fit.radius, Math.sqrt(fit.spread.major)));

/** The standard deviation of a shot from the shape; 0 without redundancy. */
export const scatterOf = ({ unknowns }: Model, { count, radialSquares }: CircleFit): number =>
  count > unknowns.length ? Math.sqrt(radialSquares / (count - unknowns.length)) : 0;

export const ordinaryNoise = ({ options, context }: Setting): number =>
  options.accuracy ?? LIMITS.ordinaryNoise * context.metre;

export const leastTestableOn = ({ shape }: Model): number =>
  shape === 'circle' ? LIMITS.leastTestable : LIMITS.leastTestableOnSurface;

/** Thin, and bent by no more than its scatter or its rounding could explain. */
export function isLine(model: Model, fit: CircleFit, setting: Setting): boolean {
  const { major, minor } = fit.spread;
  const thinness = Math.sqrt(minor / major);
  if (model.shape !== 'circle' || thinness >= LIMITS.line.thin) return false;
  if (!fit.cofactors || minor < 1e-12 * major) return true;
  const bend = Math.sqrt(minor);
  if (bend < LIMITS.clearly * resolutionOf(fit, setting)) return true;
  if (fit.count === 3) return thinness < LIMITS.line.veryThin;
  // A few points can show little scatter by luck, so a very thin set must clear Student's bar as well.
  const lucky = thinness < LIMITS.line.veryThin ? 2 * tQuantile(LIMITS.luck, fit.count - 3) : 0;
  return bend < Math.max(LIMITS.clearly, lucky) * radialSigma(fit);
}

/** The scatter that the instrument alone may show in so few shots. It excuses nothing on a heap of its own size. */
function excusedScatter(model: Model, fit: CircleFit, setting: Setting): number {
  const noise = ordinaryNoise(setting);
  const dof = Math.max(1, fit.count - model.unknowns.length);
  return sizeOf(fit) > LIMITS.clearly * noise ? noise * (1 + Math.sqrt(2 / dof)) : 0;
}

/** The scatter is a fair share of the object's size: a cloud, another shape or several rings. */
export function isShapeless(model: Model, fit: CircleFit, setting: Setting): boolean {
  const excused = excusedScatter(model, fit, setting);
  return (
    scatterOf(model, fit) > Math.max(excused, LIMITS.shapeless.across * sizeOf(fit)) ||
    (model.isRing && planeSigma(fit) > Math.max(excused, LIMITS.shapeless.along * sizeOf(fit)))
  );
}

/** More than a built ring shows, yet no point stands out: bad shots hiding each other, or two rings close together. */
export function hasWideScatter(
  model: Model,
  fit: CircleFit,
  setting: Setting,
  scatter = scatterOf(model, fit),
): boolean {
  const excused = excusedScatter(model, fit, setting);
  return (
    scatter > Math.max(excused, LIMITS.wideScatter.across * fit.radius) ||
    (model.isRing && planeSigma(fit) > Math.max(excused, LIMITS.wideScatter.along * fit.radius))
  );
}

export const hasShape = (model: Model, fit: CircleFit, setting: Setting): boolean =>
  !isLine(model, fit, setting) && !isShapeless(model, fit, setting);
