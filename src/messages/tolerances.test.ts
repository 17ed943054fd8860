import { projectFromText, simulateTunnel } from '../../test/simulate';
import { LEVEL_RING } from '../../test/jobs';
import { seededRandom } from '../geometry/random';
import { convertUnit } from '../survey/convert';
import { evaluate } from '../survey/evaluate';
import { DEFAULT_SETTINGS } from '../survey/settings';
import { createFormat } from './format';
import { ringFindings, structureFindings, toleranceFact } from './tolerances';
import { remarkOn } from './verdict';

const designed = (project, values) => ({ ...project, design: { ...project.design, ...values } });

it('tells of a perfect ring of the wrong radius, and by how much each point is off', () => {
  const project = designed(projectFromText(LEVEL_RING), { radius: 2.98, radialTolerance: 0.015 });
  const [result] = evaluate(project).rings;
  expect(ringFindings(result, project.design)[0].detail).toBe('8 of 8 points are too far off.');
  expect(remarkOn(result, 0, project.design, 3, createFormat(project, DEFAULT_SETTINGS)).note).toBe(
    'Outside tolerance: +20.0 mm from the design circle',
  );
  expect(ringFindings(result, { ...project.design, radialTolerance: 0.025 })).toEqual([]);
});

it('checks the centres of a tunnel against the axis tolerance, in any unit', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 20);
  const raised = axis.map((station) => ({ ...station, z: station.z + 0.1 }));
  const within = (axisTolerance) => designed(projectFromText(text), { axis: raised, axisTolerance });
  expect(structureFindings(within(0.09))[0].detail).toBe('Rings 1, 2, 3.');
  expect(structureFindings(convertUnit(within(0.11), 'mm'))).toEqual([]);
  expect(toleranceFact(within(0.11))).toMatchObject({ note: 'Checked: from the axis', tolerance: 'within' });
});
