import type { FailedRing } from '../../analysis/evaluation';
import type { FitFailure, Shape } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import type { Statement } from '../facts';

const failuresOf = (
  shape: Shape,
): Record<FitFailure, readonly [title: string, detail: string, advice: string]> => ({
  tooFewPoints:
    shape === 'circle'
      ? ['At least 3 points are needed.', '', 'Add points, or put excluded ones back.']
      : [`A ${shape} needs at least ${LIMITS.leastOnSurface} points.`, '', 'Shoot more of the surface.'],
  collinear: [
    'Points are collinear; no unique circle.',
    'They lie on a line or at one or two spots, within their own scatter.',
    'Shoot points further round the ring.',
  ],
  outOfRange: [
    'A value is too large to compute with.',
    'Coordinates and lengths must be below 1,000,000,000,000.',
    'Look for a lost decimal point.',
  ],
  heldRadiusTooSmall: [
    'The held radius is too small for these points.',
    '',
    'Check its value and unit, or clear it.',
  ],
  offsetTooLarge: ['The target offset is larger than the radius.', '', 'Check its value and unit.'],
  notConverged: [
    'The fit did not settle on one circle.',
    '',
    'Use the Taubin method with no held radius, and check the points.',
  ],
  noSurface: [
    `These points fix no ${shape}.`,
    '',
    'Exclude stations and stray shots, and spread the rest both round the surface and along it.',
  ],
  severalSurfaces: [
    `More than one ${shape} fits these points.`,
    '',
    'Shoot more points, between the others both round the surface and along it.',
  ],
});

export function fitFailureStatement({ failure, shape }: Pick<FailedRing, 'failure' | 'shape'>): Statement {
  const [title, detail, advice] = failuresOf(shape)[failure];
  return { tone: 'danger', title, detail, advice };
}
