import { LEVEL_RING } from '../../test/jobs';
import { firstObject, firstRing, ringResults, rowsOf } from '../../test/results';
import { asText, projectFromText, simulateRing, simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { convertUnit } from '../project/convert';
import { changeDesign } from '../project/edit-objects';
import { DEFAULT_SETTINGS } from '../project/settings';
import { createFormat } from './format';
import { residualTables } from './tables/point-tables';
import { findingsOf, toleranceFact } from './tolerances';

const format = createFormat({ unit: 'm', axisOrder: 'xy' }, DEFAULT_SETTINGS);
const designed = (project, values) => changeDesign(project, null, values);
const findingsIn = (project) => findingsOf(ringResults(project), firstObject(project), format);

it('tells of a perfect ring of the wrong radius, and by how much each point is off', () => {
  const project = designed(projectFromText(LEVEL_RING), { radius: 2.98, radialTolerance: 0.015 });
  expect(findingsIn(project)[0].detail).toBe(
    '8 of 8 points are too far off: B, H, D, F, A and 3 more. Allowed: ± 15.0 mm radially.',
  );
  expect(rowsOf(residualTables(firstRing(project), format).used)[0]).toMatchObject({
    Radial: '+20.0',
    remark: 'Outside tolerance, radially',
  });
  expect(findingsIn(designed(project, { radialTolerance: 0.025 }))).toEqual([]);
});

it('checks the centres of a tunnel against the axis tolerance, in any unit', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 20);
  const raised = axis.map((station) => ({ ...station, z: station.z + 0.1 }));
  const within = (axisTolerance) => designed(projectFromText(text), { axis: raised, axisTolerance });
  expect(findingsIn(within(0.09))[0].detail).toBe('Rings 1, 3, 2. Allowed: 90.0 mm from the axis.');
  expect(findingsIn(convertUnit(within(0.11), 'mm'))).toEqual([]);
  expect(toleranceFact(firstObject(within(0.11)))).toMatchObject({
    note: 'Checked: from the axis',
    tolerance: 'within',
  });
});

it('tells when three stations leave the curve of the axis open', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 200);
  const project = designed(projectFromText(text), { axis: [axis[0], axis[80], axis[199]] });
  // The sagitta of 40 m on a radius of 4,000 m.
  expect(findingsIn(project)).toMatchObject([
    {
      tone: 'caution',
      detail: expect.stringContaining('Rings 1, 2, 3: the deviations may be off by 50.0 mm'),
    },
  ]);
});

it.each([
  [1, ['Outside your tolerance']],
  [2.1, ['The lean is too close to call']],
  [3, []],
])('holds a lean of 2 mm/m against a limit of %d', (leanTolerance, titles) => {
  const random = seededRandom(1);
  const rings = [0, 20].flatMap((z) =>
    simulateRing(random, { count: 8, arcDeg: 200, center: { x: 0.002 * z, y: 0, z } }),
  );
  const project = designed(projectFromText(asText(rings)), { leanTolerance });
  expect(findingsIn(project).map(({ title }) => title)).toEqual(titles);
});
