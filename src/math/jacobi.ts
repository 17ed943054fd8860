import type { Vec } from './vector';

/** The upper triangle of a symmetric 3 × 3 matrix: xx, xy, xz, yy, yz, zz. */
export type Symmetric3 = readonly [number, number, number, number, number, number];

export interface EigenPair {
  readonly value: number;
  readonly vector: Vec;
}

const MAX_SWEEPS = 32;

/**
 * Eigenvalues and unit eigenvectors by cyclic Jacobi rotations, largest first. Each step turns the axes p and q
 * until nothing couples them, and then the three axes change names, so that the numbers need no arrays.
 */
// prettier-ignore
export function jacobiEigen(matrix: Symmetric3): EigenPair[] {
  const { sqrt } = Math;
  let { 0: rr, 1: rp, 2: rq, 3: pp, 4: pq, 5: qq } = matrix;
  let rx = 1, ry = 0, rz = 0, px = 0, py = 1, pz = 0, qx = 0, qy = 0, qz = 1;
  for (let step = 0; step < 3 * MAX_SWEEPS && (pq !== 0 || rq !== 0 || rp !== 0); step++) {
    let tan = 0;
    if (pq * pq > 1e-36 * (pp * qq < 0 ? -pp * qq : pp * qq)) {
      const theta = (qq - pp) / (2 * pq);
      tan = 1 / (theta + (theta < 0 ? -1 : 1) * sqrt(theta * theta + 1));
    }
    const cos = 1 / sqrt(tan * tan + 1), sin = tan * cos;
    const stillX = rx, stillY = ry, stillZ = rz;
    const stillValue = rr, stillToP = cos * rp - sin * rq, stillToQ = sin * rp + cos * rq;
    rx = cos * px - sin * qx; ry = cos * py - sin * qy; rz = cos * pz - sin * qz;
    px = sin * px + cos * qx; py = sin * py + cos * qy; pz = sin * pz + cos * qz;
    qx = stillX; qy = stillY; qz = stillZ;
    rr = pp - tan * pq; pp = qq + tan * pq; qq = stillValue;
    rp = 0; rq = stillToP; pq = stillToQ;
  }
  return [
    { value: rr, vector: { x: rx, y: ry, z: rz } },
    { value: pp, vector: { x: px, y: py, z: pz } },
    { value: qq, vector: { x: qx, y: qy, z: qz } },
  ].sort((a, b) => b.value - a.value);
}
