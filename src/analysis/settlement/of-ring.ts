import type { Fit } from '../../fitting/fit';
import { tiltOf } from '../../math/tilt';
import { bearingOf, subtract } from '../../math/vector';
import type { Level } from '../../project/levels';
import type { SurveyPoint } from '../../project/project';
import { isOnWall } from '../ring-form';
import { profileOf, type Profile, type ProfileFailure } from './profile';

/** One standard deviation of a shot's height, where the user gives none. */
export const SHOT_NOISE_METRES = 0.002;
const STEEPEST_DEG = 3;
/** As a share of the radius. A shot further above or below the edge than this is on something else. */
const DEEPEST_DIP = 0.03;

/** Heights mean something on a ring that lies level, but not on a wall shot anywhere. */
const liesLevel = (fit: Fit): boolean =>
  fit.shape === 'circle' &&
  !isOnWall(fit) &&
  tiltOf(fit.normal).slopeDeg < STEEPEST_DEG &&
  fit.verdict !== 'notOneCircle';

/** The fit sets aside the very station that has sunk most, so such shots count here. */
const sunkShots = ({ setAside, radius }: Fit): number[] =>
  setAside
    .filter(
      ({ reason, isFar, outOfPlane }) =>
        (reason === 'outOfPlane' || !isFar) && Math.abs(outOfPlane) <= DEEPEST_DIP * radius,
    )
    .map(({ index }) => index);

export function profileOfRing(
  fit: Fit,
  points: readonly SurveyPoint[],
  metre: number,
): Profile | ProfileFailure {
  if (!liesLevel(fit)) return 'notAnEdge';
  const { center, normal, residuals, radius } = fit;
  const levels = [...fit.used, ...sunkShots(fit)].map((i): Level => {
    const reach = subtract(points[i], center);
    // Taken through the residual, which has the target offset in it.
    const rise = (residuals.outOfPlane[i] - normal.x * reach.x - normal.y * reach.y) / normal.z;
    return { label: points[i].label, bearingDeg: bearingOf(reach), height: center.z + rise };
  });
  return profileOf(levels, { radius, metre, isList: false });
}
