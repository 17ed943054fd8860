import { simulateRing } from '../../../test/accuracy/shots';
import { named, objectWith, ringWith } from '../../../test/arrangements';
import { firstObject, formatOf, rowsOf } from '../../../test/results';
import { asText, NOW, projectFromText } from '../../../test/simulate';
import { refit } from '../../analysis/compute';
import { wholeOf } from '../../analysis/subject';
import { seededRandom } from '../../math/random';
import { moveToNewRing } from '../../project/edit-grouping';
import { ringTable } from '../tables/ring-table';
import { objectVerdict } from './object-verdict';

it('names a circle that the lean leaves out', () => {
  const random = seededRandom(1);
  const groups = [
    simulateRing(random, { count: 4, radius: 40, center: { x: 0, y: 0, z: -1 } }),
    ...[0, 20].map((z) => simulateRing(random, { radius: 3, center: { x: 0, y: 0, z } })),
  ];
  const found = projectFromText(groups.map((points, k) => asText(points, (i) => `${k}.${i}`)).join('\n'));
  const joined = moveToNewRing(found, [0, 1, 2, 3], objectWith(found, '1.0'));
  const project = refit(named(joined, ringWith(joined, '0.0'), '0'), NOW);
  expect(objectVerdict(firstObject(project), [], formatOf(project))).toMatchObject({
    tone: 'caution',
    detail: 'Section 0: unlike the other rings, so not counted.',
  });
  expect(rowsOf(ringTable(wholeOf(project), formatOf(project))).map(({ mark }) => mark)).toEqual([
    undefined,
    undefined,
    'caution',
  ]);
});
