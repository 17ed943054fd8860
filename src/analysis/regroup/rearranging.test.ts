import {
  chimneyText,
  layoutOf,
  named,
  objectWith,
  pointLabelled,
  recompute,
  ringLines,
  ringWith,
  sectionLines,
} from '../../../test/arrangements';
import { ringSizes } from '../../../test/results';
import { NOW, projectFromText, withAdded } from '../../../test/simulate';
import {
  deleteObject,
  mergeObjects,
  movePoints,
  moveToNewObject,
  moveToNewRing,
  pointsOf,
  splitObject,
} from '../../project/edit-grouping';
import { changeDesign, changeFitOptions, changeSetOut, chooseKind } from '../../project/edit-objects';
import { idsOf } from '../../project/edit-points';
import { compute, refit } from '../compute';
import { evaluate } from '../evaluate';

const tankLines = (code, k, options = {}) =>
  ringLines('', { x: 30 * k, y: 7 * k * k }, { code, first: 1000 + 8 * k, seed: k + 1, ...options });
const farm = () => projectFromText(['TA', 'TB', 'TC'].map((code, k) => tankLines(code, k)).join('\n'));
const chimney = () => projectFromText(chimneyText([0, 1, 2, 3]));
const idsOn = (project, label) => idsOf(pointsOf(project, { rings: [ringWith(project, label)] }));
const grown = (project, ...lines) => compute(withAdded(refit(project, NOW), lines.join('\n')), NOW);
const moreShots = (code, k) => tankLines(code, k, { first: 2000 + 8 * k, count: 3, seed: 50 });

describe('among several objects', () => {
  it('keeps a name and the options of one object', () => {
    let project = farm();
    const { id } = objectWith(project, 1008);
    project = named(
      changeFitOptions(chooseKind(project, id, 'tank'), id, { radialOffset: 0.03 }),
      { id },
      'Diesel',
    );
    project = grown(project, moreShots('TB', 1), tankLines('TD', -1));
    expect(layoutOf(project)).toEqual({
      TA: { TA: 8 },
      Diesel: { Diesel: 11 },
      TC: { TC: 8 },
      TD: { TD: 8 },
    });
    expect(
      project.objects.filter(({ kind, fitOptions }) => kind === 'tank' || fitOptions.radialOffset !== 0),
    ).toMatchObject([{ id, kind: 'tank', fitOptions: { radialOffset: 0.03 } }]);
  });

  it('gives a new object what was chosen for all', () => {
    const project = changeDesign(chooseKind(farm(), null, 'tank'), null, { radius: 5 });
    expect(objectWith(grown(project, tankLines('TD', 3)), 1024)).toMatchObject({
      kind: 'tank',
      design: { radius: 5 },
    });
  });

  it.each([
    ['TA', 1000, 1008],
    ['TB', 1008, 1000],
  ])('keeps two merged as %s', (name, into, other) => {
    const project = farm();
    const merged = mergeObjects(project, objectWith(project, into), objectWith(project, other));
    expect(layoutOf(grown(merged, moreShots('TB', 1)))).toEqual({ [name]: { TA: 8, TB: 11 }, TC: { TC: 8 } });
  });

  it('keeps one deleted, with its points on no object', () => {
    const before = farm();
    const project = grown(deleteObject(before, objectWith(before, 1008)), tankLines('TD', 3));
    expect(Object.keys(layoutOf(project))).toEqual(['TA', 'TC', 'TD']);
    expect(idsOf(evaluate(project).loose)).toEqual(idsOn(before, 1008));
  });

  it('keeps the name of the last one when the others are deleted', () => {
    const project = farm();
    const last = [1000, 1016].reduce((each, label) => deleteObject(each, objectWith(each, label)), project);
    expect(layoutOf(grown(named(last, last.objects[0], 'Diesel'), moreShots('TB', 1)))).toEqual({
      Diesel: { Diesel: 11 },
    });
  });

  it('has nothing to fit once all are deleted, and takes new points', () => {
    const project = farm();
    const none = recompute(project.objects.reduce(deleteObject, project));
    expect([none.result, evaluate(none).loose.length]).toEqual([null, 24]);
    expect(ringSizes(grown(none, tankLines('TD', 3)))).toEqual([8]);
  });

  it('keeps a point on the object that it was moved to, and the two objects apart', () => {
    const project = farm();
    const moved = movePoints(project, [pointLabelled(project, 1000).id], ringWith(project, 1008).id);
    expect(layoutOf(grown(moved, moreShots('TA', 0)))).toEqual({
      TA: { TA: 10 },
      TB: { TB: 9 },
      TC: { TC: 8 },
    });
  });
});

describe('among the rings of one object', () => {
  it('keeps it split, and gives a new ring to the nearer part', () => {
    const project = chimney();
    const split = splitObject(
      project,
      project.objects[0],
      idsOf([17, 25].map((label) => ringWith(project, label))),
    );
    const [lower, upper] = split.objects;
    const after = grown(split, sectionLines(4));
    expect([1, 9, 17, 25, 33].map((label) => objectWith(after, label).name)).toEqual(
      [lower, lower, upper, upper, upper].map(({ name }) => name),
    );
    expect(evaluate(after).objects.map(({ lean }) => Math.round(lean.height))).toEqual([10, 20]);
  });

  it("leaves the file's name with the part that had it", () => {
    const sections = [0, 1, 2, 3].map((level) => sectionLines(level, { code: 'STACK' }));
    const project = projectFromText([...sections, tankLines('TB', 1)].join('\n'));
    const split = splitObject(project, objectWith(project, 1), [ringWith(project, 1).id]);
    expect(objectWith(split, 9).name).toBe('STACK');
    expect(layoutOf(recompute(split))).toEqual(layoutOf(split));
  });

  it.each([1, 25])('keeps the ring of point %d apart once its points are moved to a new object', (label) => {
    const before = chimney();
    const project = named(before, before.objects[0], 'Stack');
    const moved = moveToNewObject(project, idsOn(project, label));
    expect(moved.objects.map(({ rings }) => rings.length)).toEqual([3, 1]);
    expect(layoutOf(recompute(moved))).toEqual(layoutOf(moved));
  });

  it('keeps the rest apart from a new object that outgrows it', () => {
    const project = projectFromText(chimneyText([0, 1]));
    const after = grown(moveToNewObject(project, idsOn(project, 9)), chimneyText([2, 3]));
    expect(recompute(after).objects.map(({ rings }) => rings.length)).toEqual([1, 3]);
  });

  it('keeps two rings as one, and adds their new points to it', () => {
    const project = chimney();
    const joined = movePoints(project, idsOn(project, 1), ringWith(project, 9).id);
    expect(layoutOf(grown(joined, sectionLines(0, { first: 100, count: 3, seed: 9 })))).toEqual({
      1: { 2: 19, 3: 8, 4: 8 },
    });
  });

  it('keeps a new ring, and a point taken off its ring', () => {
    const project = chimney();
    const edited = movePoints(moveToNewRing(project, [0, 2, 4], project.objects[0]), [8], null);
    expect(layoutOf(grown(edited, sectionLines(4)))).toEqual({ 1: { 1: 5, 2: 7, 3: 8, 4: 8, 5: 3, 6: 8 } });
  });
});

it('keeps both halves of a lone ring as they were named and set up', () => {
  const lone = changeSetOut(projectFromText(ringLines('', {}, { count: 16 })), null, { parts: 5 });
  for (const halved of [
    moveToNewObject(lone, [0, 2, 4, 6, 8, 10]),
    moveToNewRing(lone, [0, 2, 4, 6, 8, 10], lone.objects[0]),
  ])
    expect(recompute(halved).objects).toEqual(halved.objects);
});
