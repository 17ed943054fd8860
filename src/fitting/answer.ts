import { tQuantile } from '../math/student';
import type { Allowance } from './fit';
import { placeAround, placementScratch } from './fit-circle';
import { LIMITS } from './limits';
import { figureOf, fullStep, type Figure, type Fitted } from './model';
import { unnoticed, weighingOf, type Weighing } from './weigh';

export interface Answer {
  readonly fit: Fitted;
  readonly figure: Figure;
  readonly allowedFor: readonly Allowance[];
  /** Null without redundancy, and where no form could change the plain fit or its interval. */
  readonly weighing: Weighing | null;
  /** Another way of seeing the same shots, which they do not rule out. */
  readonly rival?: Answer & { readonly chance: number };
}

const ALLOWANCES = ['oval', 'taper', 'lean'] as const;

/** An oval reaches the radius through the mean of the waves 2θ, and the centre through those of θ and 3θ. */
function isEvenAllRound(fit: Fitted): boolean {
  const { count } = fit;
  const { cos, sin } = placeAround(fit.cloud, fit, placementScratch(count));
  // prettier-ignore
  let c1 = 0, s1 = 0, cc = 0, cs = 0, ccc = 0, ccs = 0;
  // prettier-ignore
  for (let i = 0; i < count; i++) {
    const c = cos[i], s = sin[i], square = c * c;
    c1 += c; s1 += s; cc += square; cs += c * s; ccc += square * c; ccs += square * s;
  }
  const { hypot } = Math;
  const most = Math.max(hypot(c1, s1), hypot(2 * cc - count, 2 * cs), hypot(4 * ccc - 3 * c1, 4 * ccs - s1));
  return most < LIMITS.negligible * Math.sqrt(count);
}

/** The plain fit, unless the method is `auto` and what is beyond doubt moves it by more than luck could. */
export function answerOf(fit: Fitted): Answer {
  const { model, unknowns } = fit;
  // In its own plane, a ring's heights follow no direction, so a taper or a lean only adds to its scatter.
  const isInPlane =
    model.plane === 'free' || LIMITS.taper.size * Math.sqrt(fit.planeSquares) <= unnoticed(fit);
  const weighing = model.shape === 'circle' && isInPlane && isEvenAllRound(fit) ? null : weighingOf(fit);
  const plain = { fit, figure: fit, allowedFor: [], weighing };
  if (!weighing || weighing.surest.has.length === 0 || fit.setting.method !== 'auto') return plain;
  const { has, noise, solved } = weighing.surest;
  const shift = solved[unknowns.length];
  const allowed = tQuantile(LIMITS.luck, fit.spotCount - unknowns.length) * noise;
  if (unknowns.every((_, i) => Math.abs(shift[i]) <= allowed * Math.sqrt(-solved[i][i]))) return plain;
  const { center, normal, radius, taper } = model.move(fit, fullStep(unknowns, shift), fit.centroid);
  const figure = figureOf(center, normal, radius, taper, fit.upright);
  return { fit, figure, allowedFor: ALLOWANCES.filter((name) => has.includes(name)), weighing };
}
