import { asText, projectFromText, simulateRing } from '../../../test/simulate';
import { seededRandom } from '../../math/random';
import { evaluate } from '../../analysis/evaluate';
import { DEFAULT_SETTINGS } from '../../project/settings';
import { createFormat } from '../format';
import { ringStatus, structureVerdict } from './object-verdict';

it('names a circle that the lean leaves out', () => {
  const random = seededRandom(1);
  const groups = [
    simulateRing(random, { count: 4, radius: 40, center: { x: 0, y: 0, z: -1 } }),
    ...[0, 20].map((z) => simulateRing(random, { radius: 3, center: { x: 0, y: 0, z } })),
  ];
  const project = projectFromText(groups.map((points, k) => asText(points, (i) => `${k}.${i}`)).join('\n'));
  expect(structureVerdict(project, createFormat(project, DEFAULT_SETTINGS))).toMatchObject({
    tone: 'caution',
    detail: 'Ring 0: unlike the other rings, so not counted.',
  });
  expect(evaluate(project).rings.map((ring) => ringStatus(ring, project).mark)).toEqual([
    'caution',
    undefined,
    undefined,
  ]);
});
