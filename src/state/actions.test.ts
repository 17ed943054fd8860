import { readFileSync } from 'node:fs';
import { openApp } from '../../test/open-app';
import { readProjectFile } from '../../test/project-files';
import { simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { dot, UP } from '../math/vector';
import { deviationFromAxis } from '../analysis/design-axis/deviation';
import { setIncluded } from '../project/edit-points';
import { moveToNewRing } from '../project/edit-grouping';
import { changeSetOut, editRings, rename } from '../project/edit-objects';
import { ringsOf } from '../project/objects';
import { evaluate } from '../analysis/evaluate';

const FOUR = 'A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5';
const ringLines = (prefix, z) =>
  [0, 1, 2, 3, 4, 5].map(
    (i) => `${prefix}${i + 1},${(3 * Math.cos(i)).toFixed(3)},${(3 * Math.sin(i)).toFixed(3)},${z}`,
  );
const labels = ({ survey }) => survey.points.map(({ label }) => label).join(' ');
const ringSizes = (project) =>
  evaluate(project).objects.flatMap(({ rings }) => rings.map(({ points }) => points.length));
const placed = (project) => ({ rings: ringSizes(project), loose: evaluate(project).loose.length });
const computedRings = async (app) => ringsOf((await app.computeProject()).objects);

async function withProject(text) {
  const app = await openApp();
  app.startProject();
  app.type(text);
  await app.flushSaves();
  return app;
}

const relaunched = async (app, id = app.project().id) => (await app.relaunch()).readProject(id);

describe('a project opens again', () => {
  it('after the points of a ring that is gone are pasted back', async () => {
    const [lower, upper] = [ringLines('A', 5).join('\n'), ringLines('B', 9).join('\n')];
    const app = await withProject(`${lower}\n${upper}`);
    await app.computeProject();
    app.updateResult((project) => moveToNewRing(project, [6, 7, 8, 9, 10, 11], project.objects[0]));
    app.type(lower);
    await app.computeProject();
    app.type(`${lower}\n${upper}`);
    expect(placed(app.project())).toEqual({ rings: [6], loose: 6 });
    expect(placed(await relaunched(app))).toEqual({ rings: [6], loose: 6 });
    expect(placed(await app.computeProject())).toEqual({ rings: [6, 6], loose: 0 });
  });

  it('where its record names a ring that is gone', async () => {
    const record = JSON.parse(readFileSync('test/fixtures/record-v1.json', 'utf8'));
    for (const point of record.project.points) point[6] = point[0];
    const app = await openApp(new Map([['project:a', JSON.stringify(record)]]));
    await app.loadProject('a');
    expect(ringSizes(await app.computeProject())).toEqual([12]);
    expect(ringSizes(await relaunched(app))).toEqual([12]);
  });

  it('from a backup in which another is damaged', async () => {
    const app = await withProject(FOUR);
    await app.shareProjects([app.project().id], 'All');
    app.choose(app.shared.content.replace('[\n', '[\n{"id":7},'));
    app.type('');
    await app.openProjectFile();
    expect(app.store.summaries).toHaveLength(2);
    expect(app.store.question.title).toBe('1 project added');
    expect(app.store.question.detail).toContain('1 project in the file could not be opened');
  });
});

describe('after another tab has added a point', () => {
  async function behindAnotherTab() {
    const app = await withProject(FOUR);
    const other = await openApp(app.values);
    await other.loadProject(app.project().id);
    other.type(`${FOUR}\nE 12.121 22.121 5`);
    await other.flushSaves();
    return app;
  }

  it('Undo does not write over it', async () => {
    const app = await behindAnotherTab();
    app.updateWithUndo('Deleted', (project) => app.withoutPoint(project, project.survey.points[0]));
    const undo = app.store.undo;
    await app.answer(null, app.flushSaves());
    undo.run();
    expect(labels(await relaunched(app))).toBe('A B C D E');
  });

  it('the backup holds it', async () => {
    const app = await behindAnotherTab();
    await app.shareProjects([app.project().id], 'All');
    expect(labels(readProjectFile(app.shared.content).value[0])).toBe('A B C D E');
  });
});

it('groups the points anew when an ID is corrected', async () => {
  const lines = [...ringLines('A', 5), ...ringLines('B', 9)].join('\n');
  const app = await withProject(lines.replace('B1', 'A7'));
  await app.splitBy('id');
  expect(ringSizes(app.project())).toEqual([7, 5]);
  app.type(lines);
  expect(ringSizes(await app.computeProject())).toEqual([6, 6]);
  const computed = app.project();
  await app.computeProject();
  expect(app.project()).toBe(computed);
});

describe("Compute keeps a ring's name and setting out", () => {
  const withoutUpperRing = (project) => setIncluded(project, [6, 7, 8, 9, 10, 11], false);
  const BASE = { name: 'Base', setOut: { parts: 24 } };
  let app;
  beforeEach(async () => {
    app = await withProject([...ringLines('A', 5), ...ringLines('B', 9)].join('\n'));
    const [{ id }] = await computedRings(app);
    app.updateProject((project) =>
      changeSetOut(rename(project, { id, name: 'Base', namedBy: 'user' }), id, BASE.setOut),
    );
  });

  it('when the other ring was excluded beside the result', async () => {
    app.updateResult(withoutUpperRing);
    expect(await computedRings(app)).toMatchObject([BASE, { name: 'B' }]);
  });

  it('when it is the only one left, and offers the other back', async () => {
    app.updateProject(withoutUpperRing);
    expect(await computedRings(app)).toMatchObject([BASE]);
    app.store.undo.run();
    expect(ringSizes(app.project())).toEqual([6, 6]);
  });
});

it("mends a tunnel ring's stored side that a blunder had turned", async () => {
  const app = await withProject(simulateTunnel(seededRandom(1), 5, 2).text);
  const { id } = (await computedRings(app))[4];
  app.updateProject((project) => editRings(project, id, () => ({ side: UP })));
  const rings = await computedRings(app);
  expect(dot(rings[4].side, rings[3].side)).toBeCloseTo(1, 2);
});

it.each([
  [
    'without a header turns with the points',
    '0,10.5,0.5,5.5\n40,10.5,40.5,5.5',
    { chainage: 19.5, horizontal: 0.5 },
  ],
  [
    'that names north stays',
    'Chainage,E,N,H\n0,10.5,0.5,5.5\n40,10.5,40.5,5.5',
    { chainage: 9.5, horizontal: 9.5 },
  ],
])('when the columns are renamed, a design axis %s', async (_, axis, expected) => {
  const app = await withProject(FOUR);
  app.choose(axis);
  await app.loadDesignAxis(app.project(), null);
  await app.answer('relabel', app.changeAxisOrder(await relaunched(app), 'northFirst'));
  const [{ design }] = (await relaunched(app)).objects;
  expect(deviationFromAxis(design.axis, { x: 20, y: 10, z: 5 }, 30)).toMatchObject(expected);
});

it('keeps toggles and comments when the text is read again with an answer', async () => {
  const text = '# job 7\nA;13;20;5\nB;10;23;5\nC;7;20;5';
  const app = await withProject(text);
  app.updateProject((project) => setIncluded(project, [1], false));
  const longer = `${text}\nD;12,121;22.121;5`;
  app.type(longer);
  const draft = await app.beginImport({ ...app.textSource(longer), replaces: true });
  const { options } = draft.reading.question.choices.find(({ code }) => code === 'decimalComma');
  const reading = await app.readSource(draft.source, options);
  await app.finishImport({ ...draft, options, reading }, app.project());
  expect(app.project().survey.points.map(({ included }) => included)).toEqual([true, false, true, true]);
  expect(app.project().survey.text).toContain('# job 7');
});

it('offers to swap north and east of a design axis that misses every ring', async () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 3, 30);
  const app = await withProject(text);
  await app.computeProject();
  app.choose(
    axis.map(({ chainage, x, y, z }) => [chainage, y, x, z].map((value) => value.toFixed(4))).join('\n'),
  );
  await app.answer('swap', app.loadDesignAxis(app.project(), null));
  expect(app.project().objects[0].design.axis[0]).toEqual(axis[0]);
});
