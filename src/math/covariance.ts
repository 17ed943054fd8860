import type { Cloud } from './cloud';
import type { Symmetric3 } from './jacobi';
import type { Vec } from './vector';

/** Summed about the first point: about the origin, grid coordinates would lose centimetres. */
// prettier-ignore
export function covarianceOf({ x, y, z, count }: Cloud): { centroid: Vec; covariance: Symmetric3 } {
  const x0 = x[0], y0 = y[0], z0 = z[0];
  let mx = 0, my = 0, mz = 0, xx = 0, xy = 0, xz = 0, yy = 0, yz = 0, zz = 0;
  for (let i = 0; i < count; i++) {
    const dx = x[i] - x0, dy = y[i] - y0, dz = z[i] - z0;
    mx += dx; my += dy; mz += dz;
    xx += dx * dx; xy += dx * dy; xz += dx * dz; yy += dy * dy; yz += dy * dz; zz += dz * dz;
  }
  mx /= count; my /= count; mz /= count;
  return {
    centroid: { x: x0 + mx, y: y0 + my, z: z0 + mz },
    covariance: [
      xx / count - mx * mx, xy / count - mx * my, xz / count - mx * mz,
      yy / count - my * my, yz / count - my * mz, zz / count - mz * mz,
    ],
  };
}
