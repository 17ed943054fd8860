import * as fc from 'fast-check';
import { chimneyText, layoutOf, named, recompute, ringLines, sectionLines } from '../../../test/arrangements';
import { projectFromText, simulateTunnel, withAdded } from '../../../test/simulate';
import { seededRandom } from '../../math/random';
import { atOnce } from '../../math/steps';
import {
  deleteObject,
  mergeObjects,
  movePoints,
  moveToNewObject,
  moveToNewRing,
  pointsOf,
  splitObject,
  withRule,
} from '../../project/edit-grouping';
import { changeDesign, changeSetOut, chooseKind, isNameTaken } from '../../project/edit-objects';
import { changeSurvey, idsOf, nextPointId, setIncluded } from '../../project/edit-points';
import { KIND_NAMES } from '../../project/kinds';
import { ringsOf } from '../../project/objects';
import { GROUPING_RULES } from '../../project/project';
import { holdsTogether } from '../../storage/parse-project';
import { readProjectFileInSteps, writeProjectFileInSteps } from '../../storage/project-file';

const STARTS = [
  ringLines('', {}, { count: 12 }),
  chimneyText([0, 1, 2]),
  [
    chimneyText([0, 1]),
    ...['TA', 'TB'].map((code, k) => ringLines(code, { x: 40, y: 30 * k }, { code })),
    'STN,500020,5999970,99',
  ].join('\n'),
  simulateTunnel(seededRandom(1), 4, 0).text,
].map((text) => projectFromText(text));

const pick = (items, choice) => items[choice % items.length];
const anObject = (project, choice) => pick(project.objects, choice);
const aRing = (project, choice) => pick(ringsOf(project.objects), choice);
const aPart = (project, choice) => pick([...project.objects, ...ringsOf(project.objects)], choice);
/** One point, a few, or a whole ring. */
const somePoints = (project, a, b) =>
  idsOf(pointsOf(project, { rings: [aRing(project, a)] })).slice(0, pick([1, 3, Infinity], b));

const EDITS = {
  rename(project, a, b) {
    const [part, name] = [aPart(project, a), pick(['Base', 'Top', '1', '2', '4', '1.3', 'TA'], b)];
    return isNameTaken(project, part.id, name) ? project : named(project, part, name);
  },
  setOut: (project, a, b) => changeSetOut(project, aRing(project, a).id, { parts: 9 + b }),
  design: (project, a, b) => changeDesign(project, anObject(project, a).id, { radius: 1 + b }),
  kind: (project, a, b) => chooseKind(project, anObject(project, a).id, pick(KIND_NAMES, b)),
  move: (project, a, b, c) => movePoints(project, somePoints(project, a, b), aRing(project, c).id),
  takeOff: (project, a, b) => movePoints(project, somePoints(project, a, b), null),
  newRing: (project, a, b, c) => moveToNewRing(project, somePoints(project, a, b), anObject(project, c)),
  newObject: (project, a, b) => moveToNewObject(project, somePoints(project, a, b)),
  merge(project, a, b) {
    const [into, other] = [a, b].map((choice) => anObject(project, choice));
    return into === other ? project : mergeObjects(project, into, other);
  },
  split: (project, a, b) =>
    splitObject(project, anObject(project, a), [pick(anObject(project, a).rings, b).id]),
  deleteObject: (project, a) => deleteObject(project, anObject(project, a)),
  exclude: (project, a, b) => setIncluded(project, somePoints(project, a, b), false),
  addSection: (project, a, b) =>
    withAdded(
      project,
      sectionLines(a % 5, { first: nextPointId(project) + 1, seed: b, count: pick([3, 8, 20], b) }),
    ),
  addTank: (project, a, b) =>
    withAdded(project, ringLines('N', { x: 40, y: 30 * (a % 4) }, { first: nextPointId(project), seed: b })),
  deletePoints(project, a, b) {
    const gone = somePoints(project, a, b);
    return changeSurvey(project, { points: project.survey.points.filter(({ id }) => !gone.includes(id)) });
  },
  rule: (project, a) => withRule(project, pick(['auto', ...GROUPING_RULES], a)),
};

const expectUnique = (values) => expect(values).toEqual([...new Set(values)]);

function expectSound(project) {
  expect(holdsTogether(project)).toBe(true);
  for (const parts of [project.objects, ringsOf(project.objects)])
    expectUnique(['', ...parts.map(({ name }) => name)]);
  expect(atOnce(readProjectFileInSteps)(atOnce(writeProjectFileInSteps)([project])).value).toEqual([
    JSON.parse(JSON.stringify(project)),
  ]);
}

/** Pairs the parts that have the same points before and after. */
function unchanged(before, after, partsOf) {
  const [earlier, later] = [before, after].map(
    (project) =>
      new Map(
        partsOf(project).map((part) => [
          idsOf(pointsOf(project, { rings: part.rings ?? [part] }))
            .sort()
            .join(),
          part,
        ]),
      ),
  );
  return [...earlier].flatMap(([points, part]) =>
    points && later.has(points) ? [[part, later.get(points)]] : [],
  );
}

function expectCorrectionsKept(before, after) {
  const pinnedIn = ({ survey }) => survey.points.filter(({ pinned }) => pinned);
  const ownersIn = (project) =>
    pinnedIn(project).map(({ ring }) => project.objects.find(({ rings }) => idsOf(rings).includes(ring))?.id);
  expect(pinnedIn(after)).toEqual(pinnedIn(before));
  expect(ownersIn(after)).toEqual(ownersIn(before));
  const chosen = ({ name, namedBy, setOut, design, kind, isKindChosen }) => ({
    setOut,
    design,
    name: namedBy === 'user' && name,
    kind: isKindChosen && kind,
  });
  for (const partsOf of [({ objects }) => objects, ({ objects }) => ringsOf(objects)])
    for (const [earlier, later] of unchanged(before, after, partsOf))
      expect(chosen(later)).toEqual(chosen(earlier));
}

it('holds together and keeps corrections through any edits and Compute', () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.boolean(),
    fc.nat(59),
    fc.nat(59),
    fc.nat(59),
  );
  fc.assert(
    fc.property(fc.nat(STARTS.length - 1), fc.array(step, { maxLength: 10, size: 'max' }), (start, steps) => {
      let project = STARTS[start];
      for (const [edit, computes, ...choices] of steps) {
        const edited = EDITS[edit](project, ...choices);
        expectSound(edited);
        const asEdited = JSON.stringify(edited);
        project = computes ? recompute(edited) : edited;
        if (!computes) continue;
        expectSound(project);
        expect(JSON.stringify(edited)).toBe(asEdited);
        expectCorrectionsKept(edited, project);
        expect(layoutOf(recompute(project))).toEqual(layoutOf(project));
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
