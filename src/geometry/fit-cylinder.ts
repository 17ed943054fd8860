import { arcCovered } from './arc';
import { orient } from './basis';
import type { Circle } from './circle';
import { cloudOf, decimalResolution, includedIndexes } from './cloud';
import { CYLINDER_UNKNOWNS, solveCylinder } from './cylinder';
import { screenCylinder } from './cylinder-suspects';
import { placeAround } from './fit-circle';
import { invert } from './linear-solve';
import type { FitOptions, Shot } from './ring-fit';
import { WIDE_SCATTER } from './shape-checks';
import { t95 } from './student';
import { ontoSurface } from './target-offsets';
import { along, DEGREE, type Vec } from './vector';

export const LEAST_CYLINDER_POINTS = 7;
const MOST_SCATTER = 0.05;
const MOST_AXIS_DOUBT_DEG = 5;

/** Its circle is the cross-section at the first point along the axis; `normal` is the axis. */
export interface CylinderFit extends Circle {
  readonly upright: boolean;
  readonly length: number;
  readonly rmse: number;
  readonly arcDeg: number;
  /** One a shot, excluded ones too. */
  readonly radial: Float64Array;
  readonly station: Float64Array;
  readonly radius95: number;
  readonly axis95Deg: number;
  readonly position95: number;
  /** Indexes of included shots far outside the scatter of the rest. */
  readonly suspects: readonly number[];
  readonly verdict: 'good' | 'checkPoints' | 'weakAxis' | 'notACylinder';
}

export type CylinderOutcome =
  | { readonly ok: true; readonly fit: CylinderFit }
  | { readonly ok: false; readonly failure: 'tooFewPoints' | 'noCylinder' };

const asPoints = ({ x, y, z }: ReturnType<typeof cloudOf>): Vec[] =>
  Array.from(x, (_, i) => ({ x: x[i], y: y[i], z: z[i] }));

export function fitCylinder(shots: readonly Shot[], options: FitOptions): CylinderOutcome {
  const used = includedIndexes(shots);
  if (used.length < LEAST_CYLINDER_POINTS) return { ok: false, failure: 'tooFewPoints' };
  let points: readonly Vec[] = shots;
  let solution = solveCylinder(used.map((i) => points[i]));
  if (solution && (options.radialOffset !== 0 || shots.some((shot) => shot.radialOffset))) {
    points = asPoints(ontoSurface(shots, solution.state, options));
    solution = solveCylinder(used.map((i) => points[i]));
  }
  const cofactors = solution && invert(solution.equations.matrix);
  if (!solution || !cofactors) return { ok: false, failure: 'noCylinder' };

  const { state, equations, reach } = solution;
  const frame = orient(state.normal, null);
  const cloud = cloudOf(points);
  const placement = placeAround(cloud, { ...state, ...frame });
  const { radial, outOfPlane } = placement;
  const start = used.reduce((least, i) => Math.min(least, outOfPlane[i]), Infinity);
  const end = used.reduce((most, i) => Math.max(most, outOfPlane[i]), -Infinity);
  const dof = used.length - CYLINDER_UNKNOWNS;
  const sigma = Math.sqrt(equations.cost / dof);
  const halfWidth = (...unknowns: number[]): number =>
    t95(dof) * sigma * Math.sqrt(Math.max(...unknowns.map((i) => cofactors[i][i])));
  const axis95Deg = halfWidth(2, 3) / reach / DEGREE;

  const floor = 2 * Math.min(decimalResolution(cloudOf(shots)), 0.001 * state.radius);
  const screening = screenCylinder(
    used.map((i) => points[i]),
    solution,
    floor,
    options.accuracy,
  );
  const suspects = screening.suspects.map((k) => used[k]);
  const shapeless =
    screening.sigma > MOST_SCATTER * Math.min(screening.radius, reach) || 3 * suspects.length > used.length;
  const weak =
    sigma > WIDE_SCATTER * state.radius ||
    axis95Deg > MOST_AXIS_DOUBT_DEG ||
    halfWidth(4) > MOST_SCATTER * state.radius;
  return {
    ok: true,
    fit: {
      ...frame,
      center: along(state.center, frame.normal, start),
      radius: state.radius,
      length: end - start,
      rmse: Math.sqrt(equations.cost / used.length),
      arcDeg: arcCovered(placement, used),
      radial,
      station: outOfPlane.map((height) => height - start),
      radius95: halfWidth(4),
      axis95Deg,
      position95: halfWidth(0, 1),
      suspects: shapeless ? [] : suspects,
      verdict: shapeless ? 'notACylinder' : suspects.length > 0 ? 'checkPoints' : weak ? 'weakAxis' : 'good',
    },
  };
}
