import type { Cloud } from '../math/cloud';
import { covarianceOf } from '../math/covariance';
import { jacobiEigen } from '../math/jacobi';
import type { PlaneKind } from './fit';
import { UP, type Vec } from '../math/vector';

/** The least-squares plane through the centroid. The normal's sign is left to chance. */
export function fitPlane(cloud: Cloud, kind: PlaneKind): { centroid: Vec; normal: Vec } {
  const { centroid, covariance } = covarianceOf(cloud);
  if (kind === 'level') return { centroid, normal: UP };
  if (kind === 'free') return { centroid, normal: jacobiEigen(covariance)[2].vector };
  const [xx, xy, , yy] = covariance;
  const direction = Math.atan2(2 * xy, xx - yy) / 2;
  return { centroid, normal: { x: -Math.sin(direction), y: Math.cos(direction), z: 0 } };
}
