import { pick, sampleIndexes, type Cloud } from '../../math/cloud';
import { UP } from '../../math/vector';
import { planeBasis } from '../basis';
import { fitCircleIn, placeAround, taubinCostIn } from '../fit-circle';
import { OUT_OF_ROUND, sumsRoundAxis } from '../form-sums';
import { EFFORT } from '../limits';
import { LEAN_U, LEAN_V, RADIUS, SHIFT_U, SHIFT_V, TAPER, type Figure } from '../model';
import { covarianceOf } from '../plane';
import { bestDirections, moveAboutAxis, principalAxes } from './axis';
import { surfaceModel } from './surface';
import { threePointCircleAlong } from './three-points';

/** Cross-sections along the principal axes, and along the directions in which the points look roundest. */
function starts(cloud: Cloud, kept: number): Figure[] {
  const sighted = pick(cloud, sampleIndexes(cloud.count, EFFORT.pointsSighted));
  const middle = covarianceOf(sighted).centroid;
  const { centroid } = covarianceOf(cloud);
  const principal = principalAxes(cloud);
  const ofAll = [...principal, ...bestDirections((frame) => taubinCostIn(sighted, middle, frame))].flatMap(
    (axis) => fitCircleIn(cloud, centroid, planeBasis(axis), { plane: 'free' }) ?? [],
  );
  const likely = kept < cloud.count ? [UP, ...principal] : [];
  return [...ofAll, ...likely.flatMap((axis) => threePointCircleAlong(cloud, axis, kept))];
}

export const CYLINDER = surfaceModel({
  shape: 'cylinder',
  unknowns: [SHIFT_U, SHIFT_V, RADIUS, LEAN_U, LEAN_V],
  starts,
  place: placeAround,
  move: moveAboutAxis,
  formSums: sumsRoundAxis,
  departures: { taper: [TAPER], lean: [], ...OUT_OF_ROUND },
});
