import { levenbergMarquardt } from '../math/levenberg-marquardt';
import { onlyFor, type NormalEquations } from '../math/linear-solve';

/** Points in a plane, with their centroid at the origin. */
export interface FlatPoints {
  readonly u: Float64Array;
  readonly v: Float64Array;
  readonly count: number;
}

export interface FlatCircle {
  readonly u: number;
  readonly v: number;
  readonly radius: number;
}

/** The variances of the points along their longer and their shorter direction. */
export interface Spread {
  readonly major: number;
  readonly minor: number;
}

type CircleEquations = NormalEquations & { readonly unevenness: number };

const MAX_NEWTON_STEPS = 99;

/**
 * Taubin's algebraic fit (1991), by Newton's method on the characteristic polynomial as in Chernov's
 * "Circular and Linear Regression". `meanSquare` is near the mean squared distance. Null for points on a line.
 */
export function taubin({
  u,
  v,
  count,
}: FlatPoints): { circle: FlatCircle; spread: Spread; meanSquare: number } | null {
  // prettier-ignore
  let uu = 0, uv = 0, vv = 0, uw = 0, vw = 0, ww = 0;
  for (let i = 0; i < count; i++) {
    const a = u[i];
    const b = v[i];
    const w = a * a + b * b;
    uu += a * a;
    uv += a * b;
    vv += b * b;
    uw += a * w;
    vw += b * w;
    ww += w * w;
  }
  uu /= count;
  uv /= count;
  vv /= count;
  uw /= count;
  vw /= count;
  ww /= count;
  const meanW = uu + vv;
  const determinant = uu * vv - uv * uv;
  const varianceW = ww - meanW * meanW;
  const c3 = 4 * meanW;
  const c2 = -3 * meanW * meanW - ww;
  const c1 = varianceW * meanW + 4 * determinant * meanW - uw * uw - vw * vw;
  const c0 = uw * (uw * vv - vw * uv) + vw * (vw * uu - uw * uv) - varianceW * determinant;
  let root = 0;
  let value = c0;
  for (let step = 0; step < MAX_NEWTON_STEPS; step++) {
    const next = root - value / (c1 + root * (2 * c2 + 3 * c3 * root));
    const nextValue = c0 + next * (c1 + next * (c2 + next * c3));
    if (!(Math.abs(nextValue) < Math.abs(value))) break;
    root = next;
    value = nextValue;
  }
  const divisor = 2 * (root * root - root * meanW + determinant);
  const centerU = (uw * (vv - root) - vw * uv) / divisor;
  const centerV = (vw * (uu - root) - uw * uv) / divisor;
  const radius = Math.sqrt(centerU * centerU + centerV * centerV + meanW);
  if (!Number.isFinite(radius)) return null;
  const major = meanW / 2 + Math.hypot((uu - vv) / 2, uv);
  return {
    circle: { u: centerU, v: centerV, radius },
    meanSquare: root,
    spread: { major, minor: Math.max(0, determinant / major) },
  };
}

/** The radial residuals linearised in the centre's two coordinates and the radius, and how unevenly they lie. */
export function linearise({ u, v, count }: FlatPoints, circle: FlatCircle): CircleEquations {
  const { u: centerU, v: centerV, radius } = circle;
  const { hypot, max, sqrt } = Math;
  // prettier-ignore
  let cc = 0, cs = 0, c = 0, s = 0, cr = 0, sr = 0, r = 0, cost = 0, ccc = 0, ccs = 0;
  for (let i = 0; i < count; i++) {
    const du = u[i] - centerU;
    const dv = v[i] - centerV;
    const reach = sqrt(du * du + dv * dv) || 1e-300;
    const cos = du / reach;
    const sin = dv / reach;
    const residual = reach - radius;
    cc += cos * cos;
    ccc += cos * cos * cos;
    ccs += cos * cos * sin;
    cs += cos * sin;
    c += cos;
    s += sin;
    cr += cos * residual;
    sr += sin * residual;
    r += residual;
    cost += residual * residual;
  }
  // prettier-ignore
  const matrix = [[cc, cs, c], [cs, count - cc, s], [c, s, count]];
  const unevenness = max(hypot(c, s), hypot(2 * cc - count, 2 * cs), hypot(4 * ccc - 3 * c, 4 * ccs - s));
  return { matrix, gradient: [-cr, -sr, -r], cost, unevenness };
}

/** The circle with the least sum of squared distances, from a start nearby. Null if the search does not settle. */
export function refine(points: FlatPoints, start: FlatCircle, heldRadius: number | null): FlatCircle | null {
  // With another radius, the centre of an arc moves along its line of symmetry.
  const stretch = (heldRadius ?? start.radius) / start.radius;
  const solution = levenbergMarquardt<FlatCircle>(
    { u: start.u * stretch, v: start.v * stretch, radius: heldRadius ?? start.radius },
    (circle) => onlyFor(heldRadius === null ? [0, 1, 2] : [0, 1], linearise(points, circle)),
    ({ u, v, radius }, [du, dv, dRadius = 0]) => ({ u: u + du, v: v + dv, radius: radius + dRadius }),
    start.radius,
  );
  return solution && solution.state.radius > 0 ? solution.state : null;
}
