// Both dates saw one wall. With their shots taken together, what its form does to each fit cancels.
import { LIMITS } from '../../fitting/limits';
import type { Frame } from '../../math/circle';
import { innerProduct, multiply, regress } from '../../math/linear-solve';
import { sampleOf, total } from '../../math/lists';
import { treeOf } from '../../math/point-tree';
import { tQuantile } from '../../math/student';
import { along, distance, dot, EAST, NORTH, scale, subtract, type Vec } from '../../math/vector';
import type { FittedRing } from '../evaluation';
import { isOnWall } from '../ring-form';
import { changeInPlane, PLAN, type Estimate } from './estimate';
import { MOST_SHOTS, type Section } from './ring-estimates';
import { hasDepth } from './ring-frame';

/** Now less earlier. */
export interface WallChange extends Section {
  readonly oval?: Estimate;
  readonly lean?: Estimate;
  /** Of marks that were shot again, along the axis. */
  readonly rise?: Estimate;
  /** One standard deviation of what the wall may do between the two dates' shots. */
  readonly unseen?: number;
}

/** x and y count from its own date's centre, and z from the present one. */
interface Spot extends Vec {
  readonly residual: number;
}

interface Equations {
  readonly rows: readonly number[][];
  readonly values: readonly number[];
}

/** Short of these, a new oval cannot be told from a shift. */
const LEAST = { arcDeg: 180, dof: 3 };
/** A mark that is shot again on another day repeats no better than this. */
const REPEAT_METRES = 0.001;
const SHARE_SHOT_AGAIN = 0.75;
const SHOTS_A_WAVE = 12;
const BY_LUCK = 1 - LIMITS.beyondDoubt;

export const isNewOval = (oval: Estimate): boolean => changeInPlane(oval, PLAN).isRarerThan(BY_LUCK);

function spotsOf({ fit, points }: FittedRing, { u, v, normal }: Frame, origin: Vec, most: number): Spot[] {
  const lift = dot(subtract(fit.center, origin), normal);
  return sampleOf(fit.used, most).map((i) => {
    const reach = subtract(points[i], fit.center);
    const residual = fit.residuals.radial[i];
    return { x: dot(reach, u), y: dot(reach, v), z: dot(reach, normal) + lift, residual };
  });
}

/** A radius, a shift, an oval, and so on up to `count` waves round the ring. */
function waves({ x, y }: Vec, count: number): number[] {
  const row = [1];
  for (let k = 1, angle = Math.atan2(y, x); k <= count; k++)
    row.push(Math.cos(k * angle), Math.sin(k * angle));
  return row;
}

/** Least squares in which each group has a scatter of its own. */
function solve(groups: readonly Equations[], leastNoise: number) {
  const solved = regress(
    groups.flatMap(({ rows }) => rows),
    groups.flatMap(({ values }) => values),
  );
  if (!solved) return null;
  const { coefficients, cofactors } = solved;
  const scatters = groups.map(({ rows, values }) => {
    const pulls = rows.map((row) => multiply(cofactors, row));
    const dof = Math.round(total(rows.map((row, k) => 1 - innerProduct(row, pulls[k]))));
    const squares = total(rows.map((row, k) => (values[k] - innerProduct(row, coefficients)) ** 2));
    return { pulls, dof, noise: Math.max(leastNoise, Math.sqrt(squares / dof)) };
  });
  /** The unknowns from `first` on, each taken in its own direction and added to `start`. */
  function estimate(first: number, ways: readonly Vec[], start = scale(EAST, 0)): Estimate {
    const mix = (unknowns: readonly number[], times: number, from = scale(EAST, 0)): Vec =>
      ways.reduce((sum, way, k) => along(sum, way, times * unknowns[first + k]), from);
    const sources = scatters.map(({ pulls, dof, noise }) => ({
      sigmas: pulls.map((pull) => mix(pull, noise)),
      dof,
    }));
    return { value: mix(coefficients, 1, start), errors: new Map(sources.map((each) => [each, 1])) };
  }
  return scatters.every(({ dof }) => dof > 0) ? { ...scatters[0], estimate } : null;
}

type Solved = NonNullable<ReturnType<typeof solve>>;

const sectionOf = ({ estimate }: Solved, now: FittedRing, was: FittedRing, { u, v }: Frame): Section => ({
  radius: estimate(0, [EAST], scale(EAST, now.fit.radius - was.fit.radius)),
  center: estimate(1, [u, v], subtract(now.fit.center, was.fit.center)),
});

const isSeenWell = ({ fit, object }: FittedRing): boolean =>
  fit.shape === 'circle' &&
  fit.arcDeg >= LEAST.arcDeg &&
  (fit.intervals?.dof ?? 0) >= LEAST.dof &&
  !fit.warnings.includes('setUpsDisagree') &&
  object.fitOptions.heldRadius === null;

/** Mark by mark. Null unless the shots fall on the same spots, and the same dents show at them on both dates. */
export function atSameMarks(now: FittedRing, was: FittedRing, frame: Frame): WallChange | null {
  const { fit, object, metre } = now;
  const leastNoise = Math.SQRT2 * (object.fitOptions.accuracy ?? REPEAT_METRES * metre);
  if (fit.rmse < leastNoise || !isSeenWell(now) || !isSeenWell(was)) return null;
  const spots = spotsOf(now, frame, fit.center, hasDepth(fit) ? LIMITS.showsForm : MOST_SHOTS);
  const earlier = spotsOf(was, frame, fit.center, was.fit.used.length);
  const tree = treeOf(earlier);
  const pairs = new Map<Spot, Spot>();
  for (const spot of spots) {
    const mark = earlier[tree.nearest(spot, 1, 'space')[0]];
    if (distance(mark, spot) < LIMITS.harmlessWander * fit.radius) pairs.set(mark, spot);
  }
  if (pairs.size < SHARE_SHOT_AGAIN * Math.min(spots.length, earlier.length)) return null;

  /** A wall that was shot at many heights also gets a taper and a lean. */
  function solveFor(count: number, figure: (mark: Spot, spot: Spot) => number): Solved | null {
    const rows = [...pairs.values()].map((spot) => [
      ...waves(spot, count),
      ...(count > 0 && hasDepth(fit) ? waves(spot, 1).map((wave) => wave * spot.z) : []),
    ]);
    return solve([{ rows, values: [...pairs].map(([mark, spot]) => figure(mark, spot)) }], leastNoise);
  }
  const [rigid, bent] = [1, 2].map((count) => solveFor(count, (mark, spot) => spot.residual - mark.residual));
  const oval = bent?.estimate(3, [EAST, NORTH]);
  const solved = oval && isNewOval(oval) ? bent : rigid;
  const dents = solveFor(1, (mark, spot) => spot.residual + mark.residual);
  if (!solved || !dents) return null;
  // The ratio of two scatters with like degrees of freedom, as Student's t.
  const t = (Math.sqrt(solved.dof) * (dents.noise / solved.noise - solved.noise / dents.noise)) / 2;
  if (t < tQuantile(BY_LUCK, solved.dof)) return null;
  const rise = solveFor(0, (mark, spot) => spot.z - mark.z)?.estimate(0, [EAST]);
  const lean = hasDepth(fit) ? solved.estimate(solved === bent ? 6 : 4, [frame.u, frame.v]) : undefined;
  return { ...sectionOf(solved, now, was, frame), oval, lean, rise };
}

/** At new spots on one flat ring, with one oval for both dates, and lobes too where the shots are many. */
export function withSameForm(now: FittedRing, was: FittedRing, frame: Frame): Section | null {
  if ([now, was].some((ring) => !isSeenWell(ring) || isOnWall(ring.fit))) return null;
  const dates = [now, was].map((ring) => spotsOf(ring, frame, now.fit.center, MOST_SHOTS));
  const count = Math.max(2, Math.min(6, Math.floor(dates.flat().length / SHOTS_A_WAVE)));
  const solved = solve(
    dates.map((spots, date) => ({
      rows: spots.map((spot) => [...(date === 0 ? waves(spot, 1) : [0, 0, 0]), ...waves(spot, count)]),
      values: spots.map(({ residual }) => residual),
    })),
    now.object.fitOptions.accuracy ?? now.fit.resolution / Math.sqrt(12),
  );
  return solved && sectionOf(solved, now, was, frame);
}
