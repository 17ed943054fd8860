import { largestPileField } from '../../test/largest-projects';
import { openApp } from '../../test/open-app';
import { contentOf } from '../../test/results';
import { at, DESIGN, designed, onSite } from '../../test/staking/jobs';
import { convertUnit } from '../project/convert';
import { MAX_RECORD_BYTES } from '../storage/byte-limit';
import { projectJson } from '../storage/project-json';

async function appWith(project) {
  const app = await openApp();
  Object.assign(app, jest.requireActual('./staking-actions'));
  app.startProject(() => project);
  app.check = (text) => app.addChecks(onSite(app.project()), app.textSource(text));
  app.checks = () => onSite(app.project()).checks;
  return app;
}

const SHIFTED = designed({ center: at(100, 200, 5.003), setOut: { parts: 2 } });

it.each([
  ['bare numbers', '200 110 5.003\n'],
  ['semicolons and decimal commas', 'K1;200,0;110,0;5,0030\r\n'],
  [
    'a header in the other order, under a title',
    'Marks\n\npoint\teasting\tnorthing\televation\nK1\t110.000\t200.000\t5.003\n',
  ],
  ['GSI', contentOf('gsi', SHIFTED, { scope: DESIGN })],
  ['SDR in feet', contentOf('sdr', convertUnit(SHIFTED, 'ft'), { scope: DESIGN })],
])('reads a check shot as %s', async (_, text) => {
  const app = await appWith(designed({}, { axisOrder: 'northFirst' }));
  expect(await app.check(text)).toBe(true);
  expect(app.checks()[0]).toMatchObject({
    nearest: { label: 'P1' },
    along: expect.closeTo(0.003, 4),
    distance: expect.closeTo(0.003, 4),
  });
});

it('numbers shots without an ID on from the last', async () => {
  const app = await appWith(designed());
  await app.check('110 200 5\n');
  await app.check('90 200 5\n');
  expect(app.checks().map(({ shot }) => shot.label)).toEqual(['C1', 'C2']);
});

it.each([
  ['STN 20 30 4\nK1 110 200 5\n', 'near', 1],
  ['STN 20 30 4\nK1 110 200 5\n', 'all', 2],
  ['K1 110 200 5\nK2 9x0 200 5\n', 'goOn', 1],
  ['K1 110 200 5\nK2 9x0 200 5\n', null, 0],
])('asks about %j, and after %s keeps %d', async (text, answer, count) => {
  const app = await appWith(designed());
  await app.answer(answer, app.check(text));
  expect(app.checks()).toHaveLength(count);
});

it.each([
  ['northFirst', at(200, 100, 5), 1],
  ['eastFirst', at(100, 200, 5), 1],
  [null, at(100, 200, 5), 0],
])('asks what X was before control comes north first, and takes %s', async (answer, center, count) => {
  const app = await appWith(designed({}, { axisOrder: 'xy' }));
  const draft = await app.beginImport(app.textSource('ID,N,E,H\nSTN,70,210,4\n'));
  await app.answer(answer, app.finishImport(draft, { unit: 'm', axisOrder: 'northFirst' }));
  expect(onSite(app.project()).layout.setOut.circle.center).toEqual(center);
  expect(app.project().survey.points).toMatchObject([at(210, 70, 4)].slice(0, count));
});

const shots = (count) => Array.from({ length: count }, (_, i) => `K${i} 110.001 200.002 5.003\n`).join('');

function nearlyFull() {
  const project = { ...largestPileField(), staking: designed().staking };
  const notes = 'x'.repeat(MAX_RECORD_BYTES - projectJson(project).length - 5000);
  return { ...project, details: { ...project.details, notes } };
}

it.each([
  ['No shot could be read', designed, 'K1 110 two 5\n'],
  ['These shots have no heights', designed, 'ID,E,N\nK1,110.5,200.5\n'],
  ['A project holds 1,000 check shots', designed, shots(1001)],
  ['This project is full', nearlyFull, shots(1000)],
])('says "%s", and changes nothing', async (title, make, text) => {
  const project = make();
  const app = await appWith(project);
  expect(await app.check(text)).toBe(false);
  expect(app.store.question.title).toBe(title);
  expect(app.project()).toBe(project);
});
