import { firstRing, formatOf } from '../../../test/results';
import { asText, projectFromText, simulateRing, simulateTunnel } from '../../../test/simulate';
import { seededRandom } from '../../math/random';
import { dot, normalize } from '../../math/vector';
import { changeSetOut, flip } from '../../project/edit-objects';
import { nameClash, offsetNote } from './set-out-facts';

it.each([
  [[0, 0, 1], 'straight up'],
  [[0, 0, -1], 'straight down'],
  [[0.01, 0, 1], 'up, 0.57° off plumb towards bearing 90.00°'],
  [[0, -1, 0], 'towards bearing 180.00°'],
  [[1, 1, -0.1], 'towards bearing 45.00°, 4.04° down'],
])('says which way a positive offset goes for the normal %j', ([x, y, z], words) => {
  const normal = normalize({ x, y, z });
  const project = projectFromText(asText(simulateRing(seededRandom(1), { sigma: 0, normal }), undefined, 8));
  const facing = dot(firstRing(project).fit.normal, normal) > 0 ? project : flip(project, null);
  expect(offsetNote(firstRing(facing), formatOf(facing))).toBe(`A positive offset goes ${words}.`);
});

it('says which way along the design axis an offset goes', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 20);
  const project = projectFromText(text, { design: { axis } });
  const noteOn = (each) => offsetNote(firstRing(each), formatOf(each));
  expect(noteOn(project)).toContain('up the chainage');
  expect(noteOn(flip(project, firstRing(project).ring.id))).toContain('down the chainage');
});

it('tells of names that measured points have too, and offers a prefix that is free', () => {
  const project = projectFromText(
    asText(simulateRing(seededRandom(1), { count: 9 }), (i) => (i < 8 ? `P${i + 1}` : 'S3')),
  );
  const clashIn = (each) => nameClash(firstRing(each), each.survey.points);
  expect(clashIn(project)).toMatchObject({
    detail: expect.stringMatching(/^P1, P2, P3, P4, P5 and 3 more /),
    remedies: [{ prefix: 'SO' }],
  });
  for (const change of [{ prefix: 'SO' }, { firstNumber: 9 }])
    expect(clashIn(changeSetOut(project, null, change))).toBeNull();
});
