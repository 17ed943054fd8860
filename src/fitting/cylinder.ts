import type { Steps } from '../math/steps';
import { planeBasis } from './basis';
import type { Circle } from '../math/circle';
import type { Cloud } from '../math/cloud';
import { emptyPlacement, placeAround } from './fit-circle';
import { levenbergMarquardtInSteps } from '../math/levenberg-marquardt';
import type { NormalEquations } from '../math/linear-solve';
import { covarianceOf } from './plane';
import { scratch } from '../math/scratch';
import { along, dot, normalize, subtract } from '../math/vector';

export const CYLINDER_UNKNOWNS = 5;

/** A cylinder is the circle of one cross-section. Its unknowns: two shifts, two turns (as lengths at `reach`), the radius. */
export interface CylinderSolution {
  readonly state: Circle;
  readonly equations: NormalEquations;
  readonly reach: number;
}

const placementScratch = scratch(emptyPlacement);

/** A residual's derivatives are −[c, s, ch, sh, 1], for its direction (c, s) and its place h along the axis. */
function linearise(cloud: Cloud, section: Circle, reach: number): NormalEquations {
  const { count } = cloud;
  const { radial, outOfPlane, cos, sin } = placeAround(cloud, section, placementScratch(count));
  // prettier-ignore
  let cc = 0, cs = 0, cch = 0, csh = 0, ssh = 0, cchh = 0, cshh = 0, sshh = 0,
    c1 = 0, s1 = 0, ch1 = 0, sh1 = 0, cr = 0, sr = 0, chr = 0, shr = 0, r1 = 0, cost = 0;
  // prettier-ignore
  for (let k = 0; k < count; k++) {
    const c = cos[k], s = sin[k], r = radial[k], h = outOfPlane[k] / reach;
    const ch = c * h, sh = s * h;
    cc += c * c; cs += c * s;
    cch += c * ch; csh += c * sh; ssh += s * sh;
    cchh += ch * ch; cshh += ch * sh; sshh += sh * sh;
    c1 += c; s1 += s; ch1 += ch; sh1 += sh;
    cr += c * r; sr += s * r; chr += ch * r; shr += sh * r; r1 += r;
    cost += r * r;
  }
  return {
    matrix: [
      [cc, cs, cch, csh, c1],
      [cs, count - cc, csh, ssh, s1],
      [cch, csh, cchh, cshh, ch1],
      [csh, ssh, cshh, sshh, sh1],
      [c1, s1, ch1, sh1, count],
    ],
    gradient: [-cr, -sr, -chr, -shr, -r1],
    cost,
  };
}

/** Enough to tell one minimum from another. */
const ROUGHLY = { tolerance: 1e-6, iterations: 40 };

/** The least-squares cylinder nearest to `start`, cut amid the points. Their coordinates must be local, not grid. */
export function* refineCylinder(
  cloud: Cloud,
  start: Circle,
  effort: 'rough' | 'exact',
): Steps<CylinderSolution | null> {
  const { centroid, covariance } = covarianceOf(cloud);
  const reach = Math.sqrt(covariance[0] + covariance[3] + covariance[5]);
  const move = ({ center, normal, u, v, radius }: Circle, step: readonly number[]): Circle => {
    const axis = normalize(along(along(normal, u, step[2] / reach), v, step[3] / reach));
    const shifted = along(along(center, u, step[0]), v, step[1]);
    const frame = planeBasis(axis);
    return {
      normal: axis,
      u: frame.u,
      v: frame.v,
      center: along(shifted, axis, dot(subtract(centroid, shifted), axis)),
      radius: radius + step[4],
    };
  };
  const solution = yield* levenbergMarquardtInSteps(
    move(start, [0, 0, 0, 0, 0]),
    (section) => linearise(cloud, section, reach),
    move,
    reach,
    effort === 'rough' ? ROUGHLY : undefined,
  );
  return solution && solution.state.radius > 0 ? { ...solution, reach } : null;
}
