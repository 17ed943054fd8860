import type { Fit } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import { quadraticForm } from '../../math/linear-solve';
import { sampleOf } from '../../math/lists';
import { keepLatest } from '../../math/memoize';
import { t95 } from '../../math/student';
import { add, DEGREE, dot, scale, UP, type Vec } from '../../math/vector';
import type { FittedRing } from '../evaluation';
import { wavesOf, type Waves } from '../residual-waves';
import {
  estimateOf,
  everyWayIn,
  numberEstimate,
  ofNumber,
  PLAN,
  sigmasFrom,
  threeWaysIn,
  withDoubt,
  type Estimate,
} from './estimate';
import { FEW, hasFewShots, squaresOf } from './few-shots';
import { frameOf, hasDepth, sightPlane } from './ring-frame';

export interface Section {
  readonly center: Estimate;
  readonly radius: Estimate;
}

export interface RingEstimates extends Section {
  /** What the centre and the radius gain for each unit along the axis. */
  readonly slope: Section;
  /** The cosine's and the sine's amplitude of twice the angle in `frameOf`, as x and y. Null on too short an arc. */
  readonly oval: Estimate | null;
  /** One standard deviation of a shot, beyond the oval, taper and lean. */
  readonly scatter: number;
  /** The shots lie so unevenly that an unseen form widens the centre's interval. */
  readonly hidesForm: boolean;
}

/** Both dates miss the same oval. From opposite sides its two errors add, where independent ones would partly cancel. */
const SHARED_FORM = 2;

export const MOST_SHOTS = 600;

type Form = (Waves & { isOval: boolean; dof: number; variance: number; scatter: number }) | null;

/** The sound shots' residuals, as a shift, a change of radius, and where the shots show them an oval and a taper. */
function formOf({ fit, points, form, doubts }: FittedRing): Form {
  const shots = sampleOf(fit.used, MOST_SHOTS).filter((i) => !doubts.has(i));
  const isOval = form.ovality !== null;
  const waves = wavesOf(fit, points, {
    shots,
    frame: frameOf(fit),
    withOval: isOval,
    withSlope: hasDepth(fit),
  });
  if (!waves) return null;
  const { coefficients, squares } = waves;
  // Neighbouring shots share the wall's dents, so no more than `showsForm` of them count.
  const dof = Math.min(shots.length, LIMITS.showsForm) - coefficients.length;
  const variance = Math.max(squares / Math.max(1, dof), fit.resolution ** 2 / 12);
  const scatter = Math.sqrt(squares / Math.max(1, shots.length - coefficients.length));
  return { ...waves, isOval, dof, variance, scatter };
}

function sectionOf(
  { fit, object, metre }: FittedRing,
  form: Form,
  pooled: number | null,
): Section & Pick<RingEstimates, 'hidesForm'> {
  const { intervals, center, radius } = fit;
  const { u, v } = frameOf(fit);
  const own = intervals?.dof ?? 0;
  const noise = object.fitOptions.accuracy ?? LIMITS.ordinaryNoise * metre;
  // Three shots show no oval either.
  const assumed = intervals
    ? pooled
    : (pooled ?? noise ** 2) + LIMITS.oval.chance * (LIMITS.oval.size * radius) ** 2;
  const borrows = assumed !== null && hasFewShots(fit);
  const dof = borrows ? own + FEW.borrowed : own;
  /** An interval, split into what the noise gives and what an unseen oval, taper or lean adds. */
  function variancesOf(mix: readonly number[], halfWidth = 0): { ofNoise: number; ofForm: number } {
    const cofactor = form
      ? quadraticForm(
          form.cofactors,
          form.coefficients.map((_, k) => mix[k] ?? 0),
        )
      : 1;
    const ofOwn = own && Math.min((halfWidth / t95(own)) ** 2, (cofactor * squaresOf(fit)) / own || Infinity);
    const left = own && Math.max(0, halfWidth ** 2 - ofOwn * t95(own) ** 2);
    return {
      ofNoise: borrows
        ? (cofactor * (squaresOf(fit) + FEW.borrowed * assumed)) / dof
        : Math.max(ofOwn, (cofactor * fit.resolution ** 2) / 12),
      ofForm: (SHARED_FORM * left) / t95(Infinity) ** 2,
    };
  }
  const sight = sightPlane(fit);
  const ofCenter = threeWaysIn(sight).map((way) =>
    variancesOf([0, dot(way, u), dot(way, v)], intervals?.centerAlong(way)),
  );
  const sigmasOf = (part: 'ofNoise' | 'ofForm'): Vec[] =>
    sigmasFrom(
      sight,
      ofCenter.map((each) => each[part]),
    );
  const ofRadius = variancesOf([1], intervals?.radius);
  return {
    hidesForm: ofCenter.some(({ ofNoise, ofForm }) => 10 * ofForm > ofNoise),
    center: withDoubt(estimateOf(center, sigmasOf('ofNoise'), dof), sigmasOf('ofForm')),
    radius: withDoubt(
      numberEstimate(radius, Math.sqrt(ofRadius.ofNoise), dof),
      ofNumber(Math.sqrt(ofRadius.ofForm)),
    ),
  };
}

/** Where the shots do not show it, the wall may lean and taper as walls do. */
function slopeOf(fit: Fit, form: Form): Section {
  const frame = frameOf(fit);
  const { lean, intervals, normal } = fit;
  const dof = intervals?.dof ?? Infinity;
  const tilt = ((intervals?.tiltDeg ?? 0) * DEGREE) / t95(dof);
  if (!hasDepth(fit) || !form || form.dof < 1) {
    const doubt = Math.hypot(LIMITS.lean.size, frame.normal === UP ? 0 : tilt);
    return {
      center: estimateOf(frame.normal, everyWayIn(frame, doubt)),
      radius: numberEstimate(0, LIMITS.taper.size),
    };
  }
  const last = form.coefficients.length - 1;
  const sight = sightPlane(fit);
  const facing = dot(normal, frame.normal);
  return {
    center: lean
      ? estimateOf(
          add(UP, lean.rate),
          sigmasFrom(
            sight,
            threeWaysIn(sight).map((way) => (lean.rateAlong95(way) / t95(dof)) ** 2),
          ),
          dof,
        )
      : estimateOf(scale(normal, 1 / facing), everyWayIn(frame, tilt), dof),
    radius: numberEstimate(
      fit.taper / facing + form.coefficients[last],
      Math.sqrt(form.variance * form.cofactors[last][last]),
      form.dof,
    ),
  };
}

function ovalOf(form: Form): Estimate | null {
  if (!form?.isOval || form.dof < 1) return null;
  const { coefficients, cofactors, variance, dof } = form;
  const varianceAlong = ({ x, y }: Vec): number =>
    variance * (x * x * cofactors[3][3] + 2 * x * y * cofactors[3][4] + y * y * cofactors[4][4]);
  return estimateOf(
    { x: coefficients[3], y: coefficients[4], z: 0 },
    sigmasFrom(PLAN, threeWaysIn(PLAN).map(varianceAlong)),
    dof,
  );
}

const lastEstimates = keepLatest<RingEstimates>();

export function estimatesOf(result: FittedRing, pooledInSurvey: number | null): RingEstimates {
  const { fit } = result;
  const pooled = hasFewShots(fit) ? pooledInSurvey : null;
  return lastEstimates(fit, [pooled], () => {
    const form = formOf(result);
    return {
      ...sectionOf(result, form, pooled),
      slope: slopeOf(fit, form),
      oval: ovalOf(form),
      scatter: form?.scatter ?? fit.rmse,
    };
  });
}
