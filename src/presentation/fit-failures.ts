import { LEAST_CYLINDER_POINTS } from '../fitting/cylinder-suspects';
import type { CylinderFailure } from '../fitting/fit-cylinder';
import type { FitFailure } from '../fitting/ring-fit';
import type { SurveyPoint } from '../project/project';
import type { Statement } from './facts';
import { namesOf } from './verdict';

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

const CYLINDER_FAILURES: Record<CylinderFailure['failure'], readonly [string, string]> = {
  tooFewPoints: [`A cylinder needs at least ${LEAST_CYLINDER_POINTS} points.`, 'Shoot more of the surface.'],
  noCylinder: [
    'These points fix no cylinder.',
    'Exclude stations and stray shots, and spread the rest both round the surface and along it.',
  ],
  severalCylinders: [
    'More than one cylinder fits these points.',
    'Shoot more points, between the others both round the surface and along it.',
  ],
  offsetTooLarge: FAILURES.offsetTooLarge,
};

export function cylinderFailureStatement(
  { failure, suspects }: CylinderFailure,
  points: readonly SurveyPoint[],
): Statement {
  const [title, advice] = CYLINDER_FAILURES[failure];
  const strays =
    suspects.length > 0 ? `Far from the rest: ${namesOf(suspects.map((i) => points[i].label))}. ` : '';
  return { tone: 'danger', title, detail: strays + advice };
}
