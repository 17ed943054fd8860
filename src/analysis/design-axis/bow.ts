import { planDistance, type PlanPoint } from '../../math/vector';

/** A station of a line in plan or in profile, `run` along it. */
export interface Knot extends PlanPoint {
  readonly run: number;
}

/** How a line curves between two knots. Curvature is positive to the left, and changes evenly, as on a clothoid. */
export interface Bow {
  readonly chord: number;
  readonly startCurvature: number;
  readonly endCurvature: number;
  /** The share of the way at which one element gives way to the next. The curvature then jumps there instead. */
  readonly joint?: number;
  /** How far off the line may be, where the knots do not show its shape. */
  readonly doubt: number;
  /** The spacing proves it a straight leg between corners. */
  readonly isLeg?: boolean;
}

interface Bend {
  readonly run: number;
  readonly curvature: number;
}

/** So many times the fineness, a jump in curvature is no spiral. */
const PLAIN_JUMP = 3;

/** The curvature of the circle through three knots. */
function bendThrough(a: Knot, b: Knot, c: Knot): Bend {
  // prettier-ignore
  const inX = b.x - a.x, inY = b.y - a.y, outX = c.x - b.x, outY = c.y - b.y, x = inX + outX, y = inY + outY;
  const sides = Math.sqrt((inX * inX + inY * inY) * (outX * outX + outY * outY) * (x * x + y * y));
  return { run: (a.run + b.run + c.run) / 3, curvature: (2 * (inX * outY - inY * outX)) / sides || 0 };
}

const curvatureAt = (run: number, a: Bend, b: Bend): number =>
  a.curvature + ((b.curvature - a.curvature) * (run - a.run)) / (b.run - a.run);

/**
 * A tangent point between two knots: the straight or arc on either side runs on to it, and the whole turn says
 * where it lies. The misfit is the curvature that this leaves unexplained.
 */
function jointBetween(
  knots: readonly Knot[],
  bends: readonly Bend[],
  first: number,
  chord: number,
): (Bow & { misfit: number }) | null {
  if (first < 2 || !bends[first + 1]) return null;
  const start = bends[first - 2].curvature;
  const end = bends[first + 1].curvature;
  const before = planDistance(knots[first - 1], knots[first]);
  const after = planDistance(knots[first + 1], knots[first + 2]);
  const turnAtFrom = (bends[first - 1].curvature * (before + chord) - start * before) / (2 * chord);
  const turnAtTo = (bends[first].curvature * (after + chord) - end * after) / (2 * chord);
  const joint = (end - turnAtFrom - turnAtTo) / (end - start);
  if (!(joint > 0 && joint < 1)) return null;
  const misfit = turnAtFrom - (start + (end - start) * (1 - joint) ** 2) / 2;
  return { chord, startCurvature: start, endCurvature: end, doubt: 0, joint, misfit };
}

/** What the spacing of the knots says of a curve that is this much longer than its chord. */
export type Evidence = (arcLessChord: number) => 'curve' | 'chord' | 'unknown';

/**
 * The line from `knots[first]` to the next knot, given up to three more on either side. A run of five knots
 * that holds the two and lies on one straight, arc or spiral gives it, the steadiest first, so that a tangent
 * point or a corner nearby bends nothing. Without such a run, or a tangent point that explains the bend, the answer
 * has a doubt.
 */
export function bowBetween(
  knots: readonly Knot[],
  first: number,
  fineness: number,
  evidenceFor: Evidence,
): Bow {
  const from = knots[first];
  const to = knots[first + 1];
  const chord = planDistance(from, to);
  const sagittaOf = (curvature: number): number => (Math.abs(curvature) * chord * chord) / 8;
  const evidenceOn = (curvature: number): ReturnType<Evidence> =>
    evidenceFor((chord * (chord * curvature) ** 2) / 24);
  const bends = knots.slice(2).map((knot, i) => bendThrough(knots[i], knots[i + 1], knot));

  const joined = jointBetween(knots, bends, first, chord);
  if (joined) {
    const jump = joined.endCurvature - joined.startCurvature;
    const isPlain = sagittaOf(jump) > PLAIN_JUMP * fineness && sagittaOf(joined.misfit) <= fineness / 2;
    if (isPlain && evidenceOn(0) === 'curve') return joined;
  }

  let steadiest: Bow | null = null;
  let leastUnrest = Infinity;
  for (let i = 1; i + 1 < bends.length; i++) {
    const before = bends[i - 1];
    const after = bends[i + 1];
    const startCurvature = curvatureAt(from.run, before, after);
    const endCurvature = curvatureAt(to.run, before, after);
    const change = sagittaOf(endCurvature - startCurvature);
    const misfit = sagittaOf(bends[i].curvature - curvatureAt(bends[i].run, before, after));
    const unrest = misfit + change / 4;
    if (!(misfit <= fineness && unrest < leastUnrest)) continue;
    const evidence = evidenceOn((startCurvature + endCurvature) / 2);
    // Corners pass for a spiral by luck far more often than for an arc.
    if (evidence === 'chord' || (evidence === 'unknown' && change > fineness)) continue;
    steadiest = { chord, startCurvature, endCurvature, doubt: 0 };
    leastUnrest = unrest;
  }
  if (steadiest) return steadiest;

  const straight = { chord, startCurvature: 0, endCurvature: 0, doubt: 0 };
  const startCurvature = (bends[first - 1] ?? bends[first])?.curvature ?? 0;
  const endCurvature = bends[first]?.curvature ?? startCurvature;
  const [least, most] = [startCurvature, endCurvature].map(sagittaOf).sort((a, b) => a - b);
  const evidence = evidenceOn(Math.hypot(startCurvature, endCurvature) * Math.SQRT1_2);
  if (least <= fineness || evidence === 'chord') return { ...straight, isLeg: evidence === 'chord' };
  const isCurve = startCurvature * endCurvature > 0 && evidence === 'curve';
  return { ...straight, ...(isCurve && { startCurvature, endCurvature }), doubt: (least + most) / 2 };
}

/** How far left of the chord the line is at a share of the way along, and its slope against the chord. */
export function offChord(
  { chord, startCurvature: start, endCurvature: end, joint }: Bow,
  share: number,
): { left: number; slope: number } {
  const t = Math.min(1, Math.max(0, share));
  if (joint !== undefined) {
    const [jump, past, whole] = [end - start, Math.max(0, t - joint), (1 - joint) ** 2];
    return {
      left: (chord * chord * (start * t * (t - 1) + jump * (past * past - whole * t))) / 2,
      slope: chord * (start * (t - 0.5) + jump * (past - whole / 2)),
    };
  }
  return {
    left: (-chord * chord * t * (1 - t) * (start * (2 - t) + end * (1 + t))) / 6,
    slope: (-chord * (start * (2 - 6 * t + 3 * t * t) + end * (1 - 3 * t * t))) / 6,
  };
}
