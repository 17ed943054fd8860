import { covarianceOf } from '../math/covariance';
import { jacobiEigen } from '../math/jacobi';
import { levenbergMarquardtInSteps } from '../math/levenberg-marquardt';
import { invert, onlyFor, subMatrix, type NormalEquations } from '../math/linear-solve';
import type { Steps } from '../math/steps';
import { dot, length } from '../math/vector';
import { orient } from './basis';
import { fitCircle, placementScratch, type CircleFit, type CircleModel, type Placement } from './fit-circle';
import { LIMITS } from './limits';
import { ALL_UNKNOWNS, fullStep, RADIUS, type Figure, type Fitted } from './model';

/** What to fit. Any fit is also the task of fitting its points again. */
export type Task = Pick<Fitted, 'model' | 'cloud' | 'setting'>;
type Asked = Pick<CircleModel, 'method' | 'heldRadius'> & { readonly spotCount?: number };

/** Enough to tell one minimum from another, and a bad shot from a good one. */
const ROUGHLY = { tolerance: 1e-6, iterations: 20, mustSettle: false };

// prettier-ignore
function linearise({ radial, outOfPlane, cos, sin }: Placement, count: number): NormalEquations {
  let cc = 0, cs = 0, ss = 0, c1 = 0, s1 = 0, ccg = 0, csg = 0, ssg = 0, cg1 = 0, sg1 = 0, g1 = 0,
    ccgg = 0, csgg = 0, ssgg = 0, cgg = 0, sgg = 0, gg = 0, cr = 0, sr = 0, r1 = 0, cgr = 0, sgr = 0, gr = 0, cost = 0;
  for (let k = 0; k < count; k++) {
    const c = cos[k], s = sin[k], r = radial[k], g = outOfPlane[k], cg = c * g, sg = s * g;
    cc += c * c; cs += c * s; ss += s * s; c1 += c; s1 += s;
    ccg += c * cg; csg += c * sg; ssg += s * sg; cg1 += cg; sg1 += sg; g1 += g;
    ccgg += cg * cg; csgg += cg * sg; ssgg += sg * sg; cgg += cg * g; sgg += sg * g; gg += g * g;
    cr += c * r; sr += s * r; r1 += r; cgr += cg * r; sgr += sg * r; gr += g * r; cost += r * r;
  }
  return {
    matrix: [
      [cc, cs, c1, ccg, csg, cg1],
      [cs, ss, s1, csg, ssg, sg1],
      [c1, s1, count, cg1, sg1, g1],
      [ccg, csg, cg1, ccgg, csgg, cgg],
      [csg, ssg, sg1, csgg, ssgg, sgg],
      [cg1, sg1, g1, cgg, sgg, gg],
    ],
    gradient: [-cr, -sr, -r1, -cgr, -sgr, -gr],
    cost,
  };
}

function completed(fit: CircleFit, { model, cloud, setting }: Task, asked?: Asked): Fitted {
  const dof = fit.count - model.unknowns.length;
  const scatter = dof > 0 ? Math.sqrt(fit.radialSquares / dof) : 0;
  const unknowns = asked?.heldRadius ? model.unknowns.filter((each) => each !== RADIUS) : model.unknowns;
  const spotCount = asked?.spotCount ?? fit.count;
  // Whole-number coordinates must not pass as "rounded to the metre".
  const coarsest = LIMITS.line.thin * Math.min(fit.radius, Math.sqrt(fit.spread.major));
  const resolution = Math.min(setting.decimalStep, coarsest);
  return Object.assign(fit, { model, cloud, setting, unknowns, spotCount, scatter, resolution });
}

/** A circle has a method of its own, which needs no start: the plane, then Taubin's fit. */
export function circleFor(task: Task, asked?: Asked): Fitted | null {
  const { method, heldRadius } = asked ?? {};
  const fit = fitCircle(task.cloud, { plane: task.model.plane, method, heldRadius, side: task.setting.side });
  return fit && completed(fit, task, asked);
}

/** The least-squares surface nearest to `start`. With nothing asked, a rough one will do. */
export function* adjust(task: Task, start: Figure | null, asked?: Asked): Steps<Fitted | null> {
  const { model, cloud } = task;
  if (!start || model.shape === 'circle') return circleFor(task, asked);
  const { count } = cloud;
  const { centroid, covariance } = covarianceOf(cloud);
  const variance = covariance[0] + covariance[3] + covariance[5];
  const free = model.unknowns.filter((unknown) => unknown !== RADIUS || !asked?.heldRadius);
  const sumsAt = (figure: Figure) => linearise(model.place(cloud, figure, placementScratch(count)), count);
  const move = (figure: Figure, step: readonly number[]) =>
    model.move(figure, fullStep(free, step), centroid);
  const solution = yield* levenbergMarquardtInSteps(
    move(asked?.heldRadius ? { ...start, radius: asked.heldRadius } : start, []),
    (figure) => onlyFor(free, sumsAt(figure)),
    move,
    // At grid coordinates, no step can be finer than their own rounding.
    Math.sqrt(variance) + (asked ? 1e-3 * length(centroid) : 0),
    asked ? undefined : ROUGHLY,
  );
  if (!solution || !(solution.state.radius > 0)) return null;
  const { center, radius, normal: axis } = solution.state;
  const { normal, u, v, isOnEdge } = orient(axis, task.setting.side);
  const taper = Math.sign(dot(normal, axis)) * solution.state.taper || 0;
  const { matrix, cost } = sumsAt({ center, radius, normal, u, v, taper });
  const inverse = invert(subMatrix(matrix, model.unknowns));
  const places = ALL_UNKNOWNS.map((unknown) => model.unknowns.indexOf(unknown));
  const cofactors = inverse && places.map((i) => places.map((j) => inverse[i]?.[j] ?? 0));
  const minor = Math.max(0, jacobiEigen(covariance)[2].value);
  // prettier-ignore
  return completed({
    isOnEdge, normal, u, v, center, radius, taper, plane: 'free', count, centroid,
    spread: { major: variance - minor, minor }, radialSquares: cost, planeSquares: 0, normalMatrix: matrix, cofactors,
  }, task, asked);
}
