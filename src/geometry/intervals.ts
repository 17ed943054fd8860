import type { CircleFit } from './fit-circle';
import { invert, quadraticForm } from './linear-solve';
import type { FitOptions, Intervals } from './ring-fit';
import { t95 } from './student';
import { DEGREE, dot, EAST, NORTH, UP, type Vec } from './vector';

const PLANE_UNKNOWNS = { free: 3, vertical: 2, level: 1 };

/** Radians of tilt, in the direction of the slope, for each unit of out-of-plane scatter. */
export function tiltSigmaFactor({ cofactors, u, v, radius }: CircleFit): number {
  if (!cofactors) return Infinity;
  const slope = Math.hypot(u.z, v.z);
  return Math.sqrt(quadraticForm(cofactors, slope > 0 ? [u.z / slope, v.z / slope, 0] : [1, 0, 0])) / radius;
}

/** ± t·s·√Q. A point given twice is counted once, as the copy says nothing new. */
export function intervalsOf(fit: CircleFit, distinctCount: number, options: FitOptions): Intervals | null {
  const held = options.heldRadius !== null;
  const inPlane = held ? invert(fit.normalMatrix.slice(0, 2).map((row) => row.slice(0, 2))) : fit.cofactors;
  if (distinctCount <= 3 || !inPlane || !fit.cofactors) return null;
  const halfWidth = (squares: number, unknowns: number): number => {
    const dof = distinctCount - unknowns;
    const sigma = Math.sqrt(squares / dof);
    if (options.accuracy === null) return t95(dof) * sigma;
    // A stated accuracy that the scatter belies must not narrow the interval.
    return t95(Infinity) * Math.max(options.accuracy * Math.sqrt(fit.count / distinctCount), sigma);
  };
  const radial = halfWidth(fit.radialSquares, held ? 2 : 3);
  const outOfPlane = halfWidth(fit.planeSquares, PLANE_UNKNOWNS[fit.plane]);
  const alongNormal = outOfPlane * Math.sqrt(fit.plane === 'level' ? 1 / fit.count : fit.cofactors[2][2]);
  const centerAlong = (direction: Vec): number =>
    Math.hypot(
      radial * Math.sqrt(quadraticForm(inPlane, [dot(fit.u, direction), dot(fit.v, direction), 0])),
      alongNormal * dot(fit.normal, direction),
    );
  return {
    radius: held ? 0 : radial * Math.sqrt(fit.cofactors[2][2]),
    center: { x: centerAlong(EAST), y: centerAlong(NORTH), z: centerAlong(UP) },
    centerAlong,
    tiltDeg: fit.plane === 'free' ? (outOfPlane * tiltSigmaFactor(fit)) / DEGREE : null,
  };
}
