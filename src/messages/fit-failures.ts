import { LEAST_CYLINDER_POINTS } from '../geometry/fit-cylinder';
import type { FitFailure } from '../geometry/ring-fit';
import type { Statement } from './facts';

const FAILURES: Record<FitFailure, readonly [string, string]> = {
  tooFewPoints: ['At least 3 points are needed.', 'Add points, or put excluded ones back.'],
  collinear: [
    'Points are collinear; no unique circle.',
    'They lie on a line or at one or two spots, within their own scatter. Shoot points further round the ring.',
  ],
  outOfRange: [
    'A value is too large to compute with.',
    'Coordinates and lengths must be below 1,000,000,000,000. Look for a lost decimal point.',
  ],
  heldRadiusTooSmall: [
    'The held radius is too small for these points.',
    'Check its value and unit, or clear it.',
  ],
  offsetTooLarge: ['The target offset is larger than the radius.', 'Check its value and unit.'],
  notConverged: [
    'The fit did not settle on one circle.',
    'Use the Taubin method with no held radius, and check the points.',
  ],
};

export const fitFailureStatement = (failure: FitFailure): Statement => ({
  tone: 'danger',
  title: FAILURES[failure][0],
  detail: FAILURES[failure][1],
});

export const CYLINDER_FAILURES: Record<'tooFewPoints' | 'noCylinder', Statement> = {
  tooFewPoints: {
    tone: 'danger',
    title: `A cylinder needs at least ${LEAST_CYLINDER_POINTS} points.`,
    detail: 'Shoot more of the surface.',
  },
  noCylinder: {
    tone: 'danger',
    title: 'These points fix no cylinder.',
    detail: 'Exclude stations and stray shots, and spread the rest both round the surface and along it.',
  },
};
