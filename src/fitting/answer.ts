import { tQuantile } from '../math/student';
import { cellOf, rowOf } from '../math/triangle';
import type { Allowance } from './fit';
import { LIMITS } from './limits';
import { figureOf, fullStep, type Figure, type Fitted } from './model';
import { mayProveForm, unnoticed, weighingOf, type Weighing } from './weigh';

export interface Answer {
  readonly fit: Fitted;
  readonly figure: Figure;
  readonly allowedFor: readonly Allowance[];
  readonly radiusIfShifted?: number;
  /** Another way of seeing the same shots, which they do not rule out. */
  readonly rival?: Answer & { readonly chance: number };
}

const ALLOWANCES = ['oval', 'taper', 'lean'] as const;

/** Null without redundancy, and where no form could change the plain fit or its interval. */
export function formOf(fit: Fitted): Weighing | null {
  // In its own plane, a ring's heights follow no direction, so a taper or a lean only adds to its scatter.
  const isInPlane = fit.plane === 'free' || LIMITS.taper.size * Math.sqrt(fit.planeSquares) <= unnoticed(fit);
  const isEvenAllRound = (fit.unevenness ?? Infinity) < LIMITS.negligible * Math.sqrt(fit.count);
  return isInPlane && isEvenAllRound ? null : weighingOf(fit);
}

/** The explanation with just what the shots put beyond doubt. */
export const surestOf = (fit: Fitted): Weighing['surest'] | undefined =>
  mayProveForm(fit) ? formOf(fit)?.surest : undefined;

/** The plain fit, unless the method is `auto` and what is beyond doubt moves it by more than luck could. */
export function answerOf(fit: Fitted): Answer {
  const { model, unknowns } = fit;
  const plain = { fit, figure: fit, allowedFor: [] };
  const surest = fit.setting.method === 'auto' && surestOf(fit);
  if (!surest || surest.has.length === 0) return plain;
  const { has, noise, solved } = surest;
  const shift = rowOf(solved, unknowns.length);
  const allowed = tQuantile(LIMITS.luck, fit.spotCount - unknowns.length) * noise;
  if (unknowns.every((_, i) => Math.abs(shift[i]) <= allowed * Math.sqrt(-cellOf(solved, i)))) return plain;
  const { center, normal, radius, taper } = model.move(fit, fullStep(unknowns, shift), fit.centroid);
  if (has.includes('setUps')) return { ...plain, radiusIfShifted: radius };
  const figure = figureOf(center, normal, radius, taper, fit.isOnEdge);
  return { fit, figure, allowedFor: ALLOWANCES.filter((name) => has.includes(name)) };
}
