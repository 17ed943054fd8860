import type { Cloud } from '../math/cloud';
import { t95 } from '../math/student';
import { planeBasis } from './basis';
import type { Allowance } from './fit';
import { placementScratch, type CircleFit, type Placement } from './fit-circle';
import { wavesOf } from './form-sums';
import { LIMITS } from './limits';
import { freeAmong, fullStep, TAPER, type Figure, type Model, type Setting } from './model';
import { ordinaryNoise, resolutionOf, scatterOf } from './shape-checks';
import { weigh, type Evidence, type Weighing } from './weigh';

/** Points, and the plain fit of a model to them. */
export interface Fitted {
  readonly model: Model;
  readonly cloud: Cloud;
  readonly fit: CircleFit;
  readonly spotCount: number;
  readonly heldRadius: number | null;
}

export interface Answer {
  readonly fitted: Fitted;
  readonly figure: Figure;
  readonly allowedFor: readonly Allowance[];
  /** Null without redundancy, and where no form could change the plain fit or its interval. */
  readonly weighing: Weighing | null;
}

/** The standard deviation of rounding, in last places. */
const ROUNDING = Math.sqrt(1 / 12);
const ALLOWANCES = ['oval', 'taper', 'lean'] as const;

/** A departure that moves all the shots together by less than this can be left out. */
const unnoticed = ({ model, fit }: Fitted, setting: Setting): number =>
  LIMITS.negligible *
  Math.max(ROUNDING * resolutionOf(fit, setting), Math.min(scatterOf(model, fit), ordinaryNoise(setting)));

const placementOf = ({ model, cloud, fit }: Fitted): Placement =>
  model.place(cloud, fit, placementScratch(cloud.count));

export function evidenceOf(fitted: Fitted, setting: Setting, placement = placementOf(fitted)): Evidence {
  const { model, fit, spotCount, heldRadius } = fitted;
  const { accuracy } = setting.options;
  const { taper, lean, oval, lobes } = model.departures;
  const sums = model.formSums(placement, fit.count);
  const least = unnoticed(fitted, setting);
  const depth = Math.sqrt(sums.matrix[TAPER][TAPER]);
  const lobeSize = LIMITS.lobes.size * fit.radius * Math.sqrt(spotCount);
  const unknowns = freeAmong(model.unknowns, heldRadius);
  // Sums of squares cannot show a noise that is far below the residuals themselves.
  const finest = Math.max(ROUNDING * resolutionOf(fit, setting), 1e-3 * scatterOf(model, fit));
  return {
    sums,
    unknowns,
    departures: {
      taper: LIMITS.taper.size * depth > least ? taper : [],
      lean: LIMITS.lean.size * depth > least ? lean : [],
      oval,
      lobes: lobes.filter((column) => lobeSize > least * wavesOf(column) ** 2),
    },
    radius: fit.radius,
    dof: spotCount - unknowns.length,
    // Shots of one spot share its error, which acts as a larger noise on each.
    leastNoise: Math.max(accuracy ?? 0, finest) * Math.sqrt(fit.count / spotCount),
    isNoiseStated: accuracy !== null,
  };
}

/** An oval reaches the radius through the mean of the waves 2θ, and the centre through those of θ and 3θ. */
function isEvenAllRound({ cos, sin }: Placement, count: number): boolean {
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

/** The plain fit, moved by one explanation's shift of the unknowns. */
function shifted({ model, fit, heldRadius }: Fitted, shift: readonly number[]): Figure {
  const moved = model.move(fit, fullStep(freeAmong(model.unknowns, heldRadius), shift), fit.centroid);
  return { ...moved, ...planeBasis(moved.normal, fit.upright) };
}

/** The plain fit, unless the method is `auto` and what is beyond doubt moves it by more than its own interval. */
export function answerOf(fitted: Fitted, setting: Setting): Answer {
  const { model, fit, spotCount } = fitted;
  const plain = (weighing: Weighing | null): Answer => ({ fitted, figure: fit, allowedFor: [], weighing });
  if (spotCount <= model.unknowns.length) return plain(null);
  const placement = placementOf(fitted);
  // In its own plane, a ring's heights follow no direction, so a taper or a lean only adds to its scatter.
  const isInPlane =
    model.shape === 'circle' &&
    (model.plane === 'free' || LIMITS.taper.size * Math.sqrt(fit.planeSquares) <= unnoticed(fitted, setting));
  if (isInPlane && isEvenAllRound(placement, fit.count)) return plain(null);

  const evidence = evidenceOf(fitted, setting, placement);
  const weighing = weigh(evidence);
  if (!weighing || weighing.sure.length === 0 || setting.options.method !== 'auto') return plain(weighing);
  const { shift, covariance } = weighing.surest;
  if (shift.every((part, i) => Math.abs(part) <= t95(evidence.dof) * Math.sqrt(covariance[i][i])))
    return plain(weighing);
  const allowedFor = ALLOWANCES.filter((name) => weighing.sure.includes(name));
  return { fitted, figure: shifted(fitted, shift), allowedFor, weighing };
}
