import type { Cloud } from '../../math/cloud';
import { jacobiEigen } from '../../math/jacobi';
import { levenbergMarquardtInSteps } from '../../math/levenberg-marquardt';
import { invert, subMatrix, type NormalEquations } from '../../math/linear-solve';
import type { Steps } from '../../math/steps';
import { dot, length } from '../../math/vector';
import { orient } from '../basis';
import { placementScratch, type CircleFit, type Placement } from '../fit-circle';
import { ALL_UNKNOWNS, freeAmong, fullStep, type Asked, type Figure, type Model } from '../model';
import { covarianceOf } from '../plane';

type Surface = Omit<Model, 'plane' | 'isRing' | 'fit'>;

/** Enough to tell one minimum from another, and a bad shot from a good one. */
const ROUGHLY = { tolerance: 1e-7, iterations: 30, mustSettle: false };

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

/** The least-squares surface nearest to `start`. */
function* adjust(surface: Surface, cloud: Cloud, start: Figure, asked?: Asked): Steps<CircleFit | null> {
  const { count } = cloud;
  const { centroid, covariance } = covarianceOf(cloud);
  const variance = covariance[0] + covariance[3] + covariance[5];
  const free = freeAmong(surface.unknowns, asked?.heldRadius ?? null);
  const equationsAt = (figure: Figure): NormalEquations =>
    linearise(surface.place(cloud, figure, placementScratch(count)), count);
  const move = (figure: Figure, step: readonly number[]): Figure =>
    surface.move(figure, fullStep(free, step), centroid);
  const solution = yield* levenbergMarquardtInSteps(
    move({ ...start, radius: asked?.heldRadius ?? start.radius }, []),
    (figure) => {
      const { matrix, gradient, cost } = equationsAt(figure);
      return { matrix: subMatrix(matrix, free), gradient: free.map((i) => gradient[i]), cost };
    },
    move,
    // At grid coordinates, no step can be finer than their own rounding.
    Math.sqrt(variance) + (asked ? 1e-3 * length(centroid) : 0),
    asked ? undefined : ROUGHLY,
  );
  if (!solution || !(solution.state.radius > 0)) return null;
  const { center, radius } = solution.state;
  const { normal, u, v, upright } = orient(solution.state.normal, asked?.side ?? null);
  const taper = dot(normal, solution.state.normal) < 0 ? 0 - solution.state.taper : solution.state.taper;
  const { matrix, cost } = equationsAt({ center, radius, normal, u, v, taper });
  const inverse = invert(subMatrix(matrix, surface.unknowns));
  const places = ALL_UNKNOWNS.map((unknown) => surface.unknowns.indexOf(unknown));
  const minor = Math.max(0, jacobiEigen(covariance)[2].value);
  // prettier-ignore
  return {
    upright, normal, u, v, center, radius, taper, plane: 'free', count, centroid,
    spread: { major: variance - minor, minor },
    radialSquares: cost,
    planeSquares: 0,
    normalMatrix: matrix,
    cofactors: inverse && places.map((i) => places.map((j) => inverse[i]?.[j] ?? 0)),
  };
}

export const surfaceModel = (surface: Surface): Model => ({
  ...surface,
  plane: 'free',
  isRing: false,
  *fit(cloud, start, asked) {
    return start && (yield* adjust(surface, cloud, start, asked));
  },
});
