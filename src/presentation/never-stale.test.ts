import * as fc from 'fast-check';
import { shotsText } from '../../test/jobs';
import { NOW, projectFromText } from '../../test/simulate';
import { pileField } from '../../test/simulator/sites';
import { sweptTankText } from '../../test/trades';
import { refit } from '../analysis/compute';
import { subjectOf } from '../analysis/subject';
import {
  changeDesign,
  changeFitOptions,
  chooseKind,
  editObjects,
  editRings,
  rename,
  withSchedule,
} from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { DEFAULT_SETTINGS } from '../project/settings';
import { createFormat } from './format';
import { headlineOf } from './headline';
import { sitePlan } from './plots/site-plan';
import { limitChecks } from './report/limits';
import { tradeFigures } from './trades/trade-figures';

const format = createFormat({ unit: 'm', axisOrder: 'xy' }, DEFAULT_SETTINGS);
const { shots, schedule } = pileField(8, 6);
const scheduleFrom = (east) => ({
  piles: schedule.map(({ name, x, y, z }) => ({ name, x: x + east, y, cutOff: z, diameter: null })),
});

const JOBS = {
  piles: () => withSchedule(projectFromText(shotsText(shots)), scheduleFrom(0)),
  'a swept tank': () => projectFromText(sweptTankText(150), { kind: 'tank' }),
};

const design = (key, step) => (project, id, k) =>
  changeDesign(project, k % 2 ? id : null, { [key]: k ? k * step : null });
const EDITS = [
  design('positionTolerance', 0.01),
  design('radialTolerance', 0.002),
  design('planeTolerance', 0.002),
  design('leanTolerance', 2),
  design('plumbTolerance', 1),
  design('radius', 0.1),
  (project, id, k) => editRings(project, id, () => ({ courses: [{ top: 52 + k, tolerance: 0.004 }] })),
  (project, id, k) => changeFitOptions(project, id, { radialOffset: 0.01 * k }),
  (project, id, k) => chooseKind(project, id, ['pile', 'tank', 'circle'][k % 3]),
  (project, id, k) => rename(project, { id, name: schedule[k].name, namedBy: 'user' }),
  (project, id, k) => editObjects(project, id, () => ({ scheduleRow: k || 'none' })),
  (project, _, k) => ({ ...project, schedule: scheduleFrom(k) }),
  (project, _, k) => setIncluded(project, [project.survey.points[3 * k].id], false),
];

function shown(project, scope) {
  const subject = subjectOf(project, scope);
  const readings = limitChecks(subject, format);
  const figures = tradeFigures(subject, format).map(({ section, plots }) => [section, plots()]);
  return JSON.stringify([headlineOf(subject, format), sitePlan(subject, format), readings, figures]);
}

it.each(Object.keys(JOBS))('shows %s after any edits as it shows a copy that has nothing cached', (job) => {
  const edit = fc.tuple(fc.nat(EDITS.length - 1), fc.nat(1), fc.nat(5));
  const property = fc.property(fc.array(edit, { minLength: 8 }), (edits) => {
    let project = JOBS[job]();
    for (const [which, place, k] of edits) {
      const { id } = project.objects[place % project.objects.length];
      project = refit(EDITS[which](project, id, k), NOW);
      const copy = JSON.parse(JSON.stringify(project));
      for (const scope of [null, id]) expect(shown(project, scope)).toBe(shown(copy, scope));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 6 });
});
