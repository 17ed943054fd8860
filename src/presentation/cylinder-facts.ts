import { LEAST_TESTABLE_ON_CYLINDER } from '../fitting/cylinder-suspects';
import type { CylinderFit } from '../fitting/fit-cylinder';
import { axisDirection } from '../fitting/tilt';
import { bearingOf, DEGREE } from '../math/vector';
import type { SurveyPoint } from '../project/project';
import type { FactSection, Statement } from './facts';
import type { Format } from './format';
import { axisFacts, directionFact, intervalNote, positionFacts } from './ring-facts';
import { namesOf, VERDICT_TITLES } from './verdict';

export function cylinderVerdict(fit: CylinderFit, points: readonly SurveyPoint[], format: Format): Statement {
  const statements: Record<CylinderFit['verdict'], Statement> = {
    good: {
      tone: 'good',
      title: VERDICT_TITLES.good,
      detail: `The points agree, with an RMSE of ${format.small(fit.rmse)}.`,
    },
    checkPoints: {
      tone: 'caution',
      title: VERDICT_TITLES.checkPoints,
      detail: `Far outside the scatter of the rest: ${namesOf(fit.suspects.map((i) => points[i].label))}. Exclude a bad shot; keep a real dent.`,
    },
    weakAxis: {
      tone: 'caution',
      title: 'The cylinder is poorly fixed',
      detail:
        'The points scatter widely or cover little of it. Check them, and shoot further round and along the surface.',
    },
    untested: {
      tone: 'caution',
      title: 'Too few points to find a bad shot',
      detail: `The RMSE is ${format.small(fit.rmse)}, but on a cylinder it takes ${LEAST_TESTABLE_ON_CYLINDER} points to single one out, and a spot shot twice counts once. Shoot more.`,
    },
    notACylinder: {
      tone: 'danger',
      title: 'Not one cylinder',
      detail:
        'The points scatter too widely about any cylinder, so do not use these figures. Exclude what does not belong.',
    },
  };
  return statements[fit.verdict];
}

/** The first fact is the answer. */
export const cylinderFacts = (fit: CylinderFit, format: Format): FactSection => ({
  title: 'Cylinder',
  facts: [
    { label: 'Radius', value: format.length(fit.radius), note: intervalNote(fit.radius95, format) },
    { label: 'Diameter', value: format.length(2 * fit.radius) },
    { label: 'RMSE', value: format.small(fit.rmse) },
    ...positionFacts('Axis start', fit.center, format),
    {
      label: 'Axis position',
      value: intervalNote(fit.position95, format) ?? '',
      note: 'Across the axis, amid the points',
    },
    { ...directionFact('Axis', fit.normal, format), note: `± ${format.angle(fit.axis95Deg)} (95%)` },
    ...(fit.normal.z < Math.SQRT1_2
      ? axisFacts(axisDirection(fit.normal), format)
      : [
          {
            label: 'Axis from plumb',
            value: format.angle(Math.acos(Math.min(1, fit.normal.z)) / DEGREE),
            note: `Towards bearing ${format.bearing(bearingOf(fit.normal))}`,
          },
        ]),
    { label: 'Length shot', value: format.length(fit.length) },
    { label: 'Arc covered', value: format.angle(fit.arcDeg) },
  ],
});
