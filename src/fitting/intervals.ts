import type { CircleFit } from './fit-circle';
import { invert, quadraticForm } from '../math/linear-solve';
import type { FitOptions, Intervals } from './ring-fit';
import { t95 } from '../math/student';
import { DEGREE, dot, EAST, NORTH, UP, type Vec } from '../math/vector';

const PLANE_UNKNOWNS = { free: 3, vertical: 2, level: 1 };

/** Radians of tilt, in the direction of the slope, for each unit of out-of-plane scatter. */
export function tiltSigmaFactor({ cofactors, u, v, radius }: CircleFit): number {
  if (!cofactors) return Infinity;
  const slope = Math.hypot(u.z, v.z);
  return Math.sqrt(quadraticForm(cofactors, slope > 0 ? [u.z / slope, v.z / slope, 0] : [1, 0, 0])) / radius;
}

interface Scatter {
  readonly variance: number;
  readonly dof: number;
}

const times = ({ variance, dof }: Scatter, cofactor: number): Scatter => ({
  variance: variance * cofactor,
  dof,
});

/** For a sum of independent parts, with Welch and Satterthwaite's degrees of freedom. */
function halfWidth(...parts: Scatter[]): number {
  const variance = parts.reduce((sum, part) => sum + part.variance, 0);
  if (!(variance > 0)) return 0;
  const dof = 1 / parts.reduce((sum, part) => sum + (part.variance / variance) ** 2 / part.dof, 0);
  // Rounded with a lean upwards, since the approximation runs wide at one or two degrees of freedom.
  return t95(Math.round(dof + 0.25)) * Math.sqrt(variance);
}

/** ± t·s·√Q. A spot shot twice is counted once, as the repeat says nothing new. */
export function intervalsOf(fit: CircleFit, spotCount: number, options: FitOptions): Intervals | null {
  const held = options.heldRadius !== null;
  const inPlane = held ? invert(fit.normalMatrix.slice(0, 2).map((row) => row.slice(0, 2))) : fit.cofactors;
  if (spotCount <= 3 || !inPlane || !fit.cofactors) return null;
  const scatter = (squares: number, unknowns: number): Scatter => {
    const dof = spotCount - unknowns;
    if (options.accuracy === null) return { variance: squares / dof, dof };
    // A stated accuracy that the scatter belies must not narrow the interval.
    return {
      variance: Math.max((options.accuracy ** 2 * fit.count) / spotCount, squares / dof),
      dof: Infinity,
    };
  };
  const radial = scatter(fit.radialSquares, held ? 2 : 3);
  const outOfPlane = scatter(fit.planeSquares, PLANE_UNKNOWNS[fit.plane]);
  const alongNormal = fit.plane === 'level' ? 1 / fit.count : fit.cofactors[2][2];
  const centerAlong = (direction: Vec): number =>
    halfWidth(
      times(radial, quadraticForm(inPlane, [dot(fit.u, direction), dot(fit.v, direction), 0])),
      times(outOfPlane, alongNormal * dot(fit.normal, direction) ** 2),
    );
  return {
    radius: held ? 0 : halfWidth(times(radial, fit.cofactors[2][2])),
    center: { x: centerAlong(EAST), y: centerAlong(NORTH), z: centerAlong(UP) },
    centerAlong,
    tiltDeg: fit.plane === 'free' ? halfWidth(times(outOfPlane, tiltSigmaFactor(fit) ** 2)) / DEGREE : null,
  };
}
