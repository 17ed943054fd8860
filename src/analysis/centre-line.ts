import { EAST, planLength, scale, subtract, type Vec } from '../math/vector';
import type { FittedRing } from './evaluation';
import { judge, type Judgement } from './judgement';
import { LEAST_RISE } from './lean';

export interface TowerSection {
  readonly result: FittedRing;
  /** Its centre from that of the lowest section. */
  readonly shift: Vec;
  /** The shift in plan that the lean tolerance allows at its height. */
  readonly allowed: number | null;
  readonly mark: Judgement;
  /** From the section below; null for the lowest. */
  readonly taper: Taper | null;
}

/** What the diameter loses, in millimetres for each metre of height, and the half-width of that at 95%. */
interface Taper {
  readonly perMille: number;
  readonly perMille95: number | null;
}

function taperBetween({ fit: below }: FittedRing, { fit: above }: FittedRing): Taper | null {
  const rise = above.center.z - below.center.z;
  if (rise < LEAST_RISE * below.radius) return null;
  return {
    perMille: (2000 * (below.radius - above.radius)) / rise,
    perMille95:
      below.intervals &&
      above.intervals &&
      (2000 * Math.hypot(below.intervals.radius, above.intervals.radius)) / rise,
  };
}

export interface CentreLine {
  readonly sections: readonly TowerSection[];
  /** From the lowest section to the highest. */
  readonly taper: Taper | null;
}

/** The rings run from the lowest up. */
export function centreLineOf(rings: readonly FittedRing[]): CentreLine {
  const [base] = rings;
  const tolerance = base.object.design.leanTolerance;
  const sections = rings.map((result, k): TowerSection => {
    const shift = subtract(result.fit.center, base.fit.center);
    const inPlan = planLength(shift);
    const toward = inPlan > 0 ? scale({ ...shift, z: 0 }, 1 / inPlan) : EAST;
    const doubt = Math.hypot(...[base, result].map(({ fit }) => fit.intervals?.centerAlong(toward) ?? 0));
    const allowed = tolerance && (tolerance * shift.z) / 1000;
    return {
      result,
      shift,
      allowed,
      mark: judge(inPlan, allowed, doubt),
      taper: k > 0 ? taperBetween(rings[k - 1], result) : null,
    };
  });
  return { sections, taper: taperBetween(base, rings[rings.length - 1]) };
}
