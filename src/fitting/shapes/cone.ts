import { centred, type Cloud } from '../../math/cloud';
import { covarianceOf } from '../../math/covariance';
import { innerProduct, invert, multiply, productSums, quadraticForm } from '../../math/linear-solve';
import { add, dot, scale, sideways, type Vec } from '../../math/vector';
import { placeAround, type Placement } from '../fit-circle';
import { ALL_UNKNOWNS, figureOf, type Figure, type Model } from '../model';
import { CYLINDER, likelyDirections } from './cylinder';

/** A cylinder's placement, turned by the half angle: square to the surface, and along its slope. */
function place(cloud: Cloud, figure: Figure, into?: Placement): Placement {
  const placement = placeAround(cloud, figure, into);
  const { radial, outOfPlane } = placement;
  const cos = 1 / Math.hypot(1, figure.taper);
  const sin = figure.taper * cos;
  for (let i = 0, count = cloud.count; i < count; i++) {
    const outward = radial[i];
    radial[i] = outward * cos - outOfPlane[i] * sin;
    outOfPlane[i] = outward * sin + outOfPlane[i] * cos;
  }
  return placement;
}

/** The cone about a figure's axis: the straight line through the points' radii and heights. */
function coneAbout(cloud: Cloud, figure: Figure): Figure {
  const { radial, outOfPlane } = placeAround(cloud, figure);
  const { centroid, covariance } = covarianceOf({ x: outOfPlane, y: radial, z: radial, count: cloud.count });
  const [hh, hr, , rr] = covariance;
  const taper = Math.tan(Math.atan2(2 * hr, hh - rr) / 2);
  return figureOf(figure.center, figure.normal, figure.radius + centroid.y - taper * centroid.x, taper);
}

/**
 * On a cone with the axis n, |p|² − k·(n·p)² is linear in p. So one regression of the six products of the
 * coordinates gives, for any direction, the axis and how well it fits.
 */
function likelyCones(cloud: Cloud): Figure[] {
  const { centroid, covariance } = covarianceOf(cloud);
  const { x, y, z } = centred(cloud, centroid);
  const times = (a: Float64Array, b: Float64Array): Float64Array => a.map((value, i) => value * b[i]);
  const products = [times(x, x), times(x, y), times(x, z), times(y, y), times(y, z), times(z, z)];
  const swept = invert(productSums([x, y, z, x.map(() => 1), ...products]), 4)?.map((row) => row.slice(4));
  if (!swept) return [];
  const [slopes, left] = [swept.slice(0, 3), swept.slice(4)];
  const square = [1, 0, 0, 1, 0, 1];
  const ofSquare = multiply(left, square);
  const sight = (n: Vec): { offset: Vec; cost: number } => {
    const height = [n.x * n.x, 2 * n.x * n.y, 2 * n.x * n.z, n.y * n.y, 2 * n.y * n.z, n.z * n.z];
    const k = Math.max(1, innerProduct(height, ofSquare) / quadraticForm(left, height) || 1);
    const weights = square.map((part, i) => part - k * height[i]);
    const [east, north, up] = multiply(slopes, weights);
    const offset = scale({ x: east, y: north, z: up }, 0.5);
    // Over the mean square of the gradient, as in Taubin's fit, the cost is near a sum of squared distances.
    const spread = innerProduct(square, covariance) + k * (k - 2) * innerProduct(height, covariance);
    return { offset, cost: quadraticForm(left, weights) / (spread + dot(offset, offset)) };
  };
  return likelyDirections(covariance, ({ normal }) => sight(normal).cost).map((axis) =>
    coneAbout(cloud, figureOf(add(centroid, sideways(sight(axis).offset, axis)), axis, 0)),
  );
}

export const CONE: Model = {
  ...CYLINDER,
  shape: 'cone',
  unknowns: ALL_UNKNOWNS,
  starts: (cloud, kept) => likelyCones(cloud).concat(kept < cloud.count ? CYLINDER.starts(cloud, kept) : []),
  place,
};
