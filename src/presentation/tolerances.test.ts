import { asText, projectFromText, simulateRing, simulateTunnel } from '../../test/simulate';
import { LEVEL_RING } from '../../test/jobs';
import { seededRandom } from '../math/random';
import { convertUnit } from '../project/convert';
import { flipRing } from '../project/edit-rings';
import { evaluate } from '../analysis/evaluate';
import { DEFAULT_SETTINGS } from '../project/settings';
import { asBuiltNote } from './ring/form-facts';
import { createFormat } from './format';
import { ringFindings, structureFindings, toleranceFact } from './tolerances';
import { remarkOn } from './ring/verdict';

const format = createFormat({ unit: 'm', axisOrder: 'xy' }, DEFAULT_SETTINGS);
const designed = (project, values) => ({ ...project, design: { ...project.design, ...values } });

it('tells of a perfect ring of the wrong radius, and by how much each point is off', () => {
  const project = designed(projectFromText(LEVEL_RING), { radius: 2.98, radialTolerance: 0.015 });
  const [result] = evaluate(project).rings;
  expect(ringFindings(result, project.design, format)[0].detail).toBe(
    '8 of 8 points are too far off: A, B, C, D, E and 3 more. Allowed: ± 15.0 mm radially.',
  );
  expect(remarkOn(result, 0, project.design, 3, format).note).toBe(
    'Outside tolerance: +20.0 mm from the design circle',
  );
  expect(ringFindings(result, { ...project.design, radialTolerance: 0.025 }, format)).toEqual([]);
});

it('checks the centres of a tunnel against the axis tolerance, in any unit', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 20);
  const raised = axis.map((station) => ({ ...station, z: station.z + 0.1 }));
  const within = (axisTolerance) => designed(projectFromText(text), { axis: raised, axisTolerance });
  expect(structureFindings(within(0.09), format)[0].detail).toBe(
    'Rings 1, 2, 3. Allowed: 90.0 mm from the axis.',
  );
  expect(structureFindings(convertUnit(within(0.11), 'mm'), format)).toEqual([]);
  expect(toleranceFact(within(0.11))).toMatchObject({ note: 'Checked: from the axis', tolerance: 'within' });
});

it('tells when three stations leave the curve of the axis open', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 200);
  const project = designed(projectFromText(text), { axis: [axis[0], axis[80], axis[199]] });
  // The sagitta of 40 m on a radius of 4,000 m.
  expect(structureFindings(project, format)).toMatchObject([
    {
      tone: 'caution',
      detail: expect.stringContaining('Rings 1, 2, 3: the deviations may be off by 50.0 mm'),
    },
  ]);
});

it('says which way along the design axis an offset goes', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 20);
  const project = designed(projectFromText(text), { axis });
  const noteOn = (each) => asBuiltNote(evaluate(each).rings[0], each.design);
  expect(noteOn(project)).toContain('up the chainage');
  expect(noteOn(flipRing(project, project.rings[0].key))).toContain('down the chainage');
});

it.each([
  [1, ['Outside your tolerance']],
  [2.1, ['The lean is too close to call']],
  [3, []],
])('holds a lean of 2 mm/m against a limit of %d', (leanTolerance, titles) => {
  const random = seededRandom(1);
  const rings = [0, 20].flatMap((z) =>
    simulateRing(random, { count: 8, arcDeg: 120, center: { x: 0.002 * z, y: 0, z } }),
  );
  const project = designed(projectFromText(asText(rings)), { leanTolerance });
  expect(structureFindings(project, format).map(({ title }) => title)).toEqual(titles);
});
