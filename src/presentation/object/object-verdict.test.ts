import { firstObject, formatOf, rowsOf } from '../../../test/results';
import { asText, projectFromText, simulateRing } from '../../../test/simulate';
import { seededRandom } from '../../math/random';
import { ringTable } from '../tables/ring-table';
import { objectVerdict } from './object-verdict';

it('names a circle that the lean leaves out', () => {
  const random = seededRandom(1);
  const groups = [
    simulateRing(random, { count: 4, radius: 40, center: { x: 0, y: 0, z: -1 } }),
    ...[0, 20].map((z) => simulateRing(random, { radius: 3, center: { x: 0, y: 0, z } })),
  ];
  const project = projectFromText(groups.map((points, k) => asText(points, (i) => `${k}.${i}`)).join('\n'));
  expect(objectVerdict(firstObject(project), [], formatOf(project))).toMatchObject({
    tone: 'caution',
    detail: 'Section 0: unlike the other rings, so not counted.',
  });
  expect(rowsOf(ringTable([firstObject(project)], formatOf(project))).map(({ mark }) => mark)).toEqual([
    'caution',
    undefined,
    undefined,
  ]);
});
