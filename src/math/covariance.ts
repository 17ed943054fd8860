import type { Cloud } from './cloud';
import type { Symmetric3 } from './jacobi';
import type { Vec } from './vector';

/** Two passes: at grid coordinates, a one-pass covariance loses centimetres. */
export function covarianceOf({ x, y, z, count }: Cloud): { centroid: Vec; covariance: Symmetric3 } {
  const x0 = x[0];
  const y0 = y[0];
  const z0 = z[0];
  // prettier-ignore
  let cx = 0, cy = 0, cz = 0;
  for (let i = 0; i < count; i++) {
    cx += x[i] - x0;
    cy += y[i] - y0;
    cz += z[i] - z0;
  }
  cx = x0 + cx / count;
  cy = y0 + cy / count;
  cz = z0 + cz / count;
  // prettier-ignore
  let xx = 0, xy = 0, xz = 0, yy = 0, yz = 0, zz = 0;
  for (let i = 0; i < count; i++) {
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = z[i] - cz;
    xx += dx * dx;
    xy += dx * dy;
    xz += dx * dz;
    yy += dy * dy;
    yz += dy * dz;
    zz += dz * dz;
  }
  return {
    centroid: { x: cx, y: cy, z: cz },
    covariance: [xx / count, xy / count, xz / count, yy / count, yz / count, zz / count],
  };
}
