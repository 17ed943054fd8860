import { ringLines } from '../../../test/arrangements';
import { summaryFor } from '../../../test/report-jobs';
import { headline } from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { wholeOf } from '../../analysis/subject';

it("gives a tank the same mean radius on the site's first page as on its own, however many shots each course has", () => {
  const text = [
    ringLines('A1-', { z: 0 }, { radius: 10, count: 36, sigma: 0 }),
    ringLines('A2-', { z: 6 }, { radius: 9.96, count: 12, sigma: 0 }),
    ringLines('B1-', { x: 50 }, { radius: 8, count: 12 }),
  ].join('\n');
  const project = projectFromText(text, { kind: 'tank' });
  const listed = summaryFor(wholeOf(project)).facts.find(({ label }) => label.includes('mean radius'));
  expect([listed.value, headline(project, project.objects[0].id).answer.value]).toEqual([
    '9.980 m',
    '9.980 m',
  ]);
});
