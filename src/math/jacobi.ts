import type { Vec } from './vector';

/** The upper triangle of a symmetric 3 × 3 matrix: xx, xy, xz, yy, yz, zz. */
export type Symmetric3 = readonly [number, number, number, number, number, number];

export interface EigenPair {
  readonly value: number;
  readonly vector: Vec;
}

const MAX_SWEEPS = 32;

/** Eigenvalues and unit eigenvectors by cyclic Jacobi rotations, largest first. */
export function jacobiEigen([xx, xy, xz, yy, yz, zz]: Symmetric3): EigenPair[] {
  const diagonal = [xx, yy, zz];
  // off[r] couples the two axes other than r.
  const off = [yz, xz, xy];
  const vectors = [1, 0, 0, 0, 1, 0, 0, 0, 1];
  for (let step = 0; step < 3 * MAX_SWEEPS && (off[0] !== 0 || off[1] !== 0 || off[2] !== 0); step++) {
    const r = step % 3;
    const p = (r + 1) % 3;
    const q = (r + 2) % 3;
    const coupling = off[r];
    off[r] = 0;
    if (Math.abs(coupling) <= 1e-18 * Math.sqrt(Math.abs(diagonal[p] * diagonal[q]))) continue;
    const theta = (diagonal[q] - diagonal[p]) / (2 * coupling);
    const tan = (theta < 0 ? -1 : 1) / (Math.abs(theta) + Math.sqrt(theta * theta + 1));
    const cos = 1 / Math.sqrt(tan * tan + 1);
    const sin = tan * cos;
    diagonal[p] -= tan * coupling;
    diagonal[q] += tan * coupling;
    const rp = off[q];
    off[q] = cos * rp - sin * off[p];
    off[p] = sin * rp + cos * off[p];
    for (let k = 0; k < 3; k++) {
      const first = vectors[3 * p + k];
      vectors[3 * p + k] = cos * first - sin * vectors[3 * q + k];
      vectors[3 * q + k] = sin * first + cos * vectors[3 * q + k];
    }
  }
  return diagonal
    .map((value, i) => ({
      value,
      vector: { x: vectors[3 * i], y: vectors[3 * i + 1], z: vectors[3 * i + 2] },
    }))
    .sort((a, b) => b.value - a.value);
}
