import {
  chimneyText,
  named,
  objectWith,
  pointLabelled,
  recompute,
  ringLines,
  ringWith,
} from '../../../test/arrangements';
import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { firstObject, headline, ringResults, ringSizes } from '../../../test/results';
import { GRID, NOW, projectFromText, withAdded } from '../../../test/simulate';
import { NORTH } from '../../math/vector';
import { movePoints, moveToNewRing, withRule } from '../../project/edit-grouping';
import {
  changeDesign,
  changeSetOut,
  chooseKind,
  editRings,
  flip,
  isNameTaken,
} from '../../project/edit-objects';
import { idsOf, setIncluded } from '../../project/edit-points';
import { findPoints } from '../../project/find-points';
import { compute, refit } from '../compute';
import { isOutside } from '../limit-readings';

const tunnelRing = (name, k, options = {}) =>
  ringLines(`${name}.`, { y: 1.5 * k }, { radius: 3, normal: NORTH, seed: k + 10, ...options });
const tunnelText = (names) => names.map((name) => tunnelRing(name, name)).join('\n');

describeWithReferenceData('the published chimney', () => {
  it('gives a new top section a ring of its own after a point was moved', () => {
    const lines = referenceText('rings/chimney.csv').trim().split('\n');
    const top = firstObject(projectFromText(lines.join('\n'))).lean.between.top.points.map(
      ({ sourceLine }) => lines[sourceLine - 1],
    );
    const lower = projectFromText(lines.filter((line) => !top.includes(line)).join('\n'));
    const [, second, third] = firstObject(lower).sound;
    const moved = refit(movePoints(lower, [second.points[0].id], third.ring.id), NOW);
    const project = compute(withAdded(moved, [lines[0], ...top].join('\n')), NOW);
    expect(project.objects.map(({ rings }) => rings.length)).toEqual([5]);
    expect(ringWith(project, second.points[0].label).id).toBe(third.ring.id);
    expect(Math.abs(firstObject(project).lean.shift - 0.127)).toBeLessThan(0.002);
  });
});

it.each([
  ['after', 6],
  ['before', -1],
  ['among', 2.5],
])('keeps names, options and design values when a larger ring is added %s the others', (_, place) => {
  let project = projectFromText(tunnelText([0, 1, 2, 3, 4, 5]), {
    design: { radius: 3, radialTolerance: 0.02 },
  });
  project = editRings(project, ringWith(project, '0.1').id, () => ({ designRadius: 2.9 }));
  project = named(project, ringWith(project, '1.1'), 'Portal');
  project = flip(
    changeSetOut(project, ringWith(project, '2.1').id, { parts: 5 }),
    ringWith(project, '3.1').id,
  );
  const grown = compute(withAdded(project, tunnelRing(6, place, { count: 20 })), NOW);
  for (const label of ['0.1', '1.1', '2.1', '3.1', '4.1', '5.1'])
    expect(ringWith(grown, label)).toEqual(ringWith(project, label));
  expect(ringWith(grown, '6.1')).toMatchObject({
    name: '6',
    designRadius: null,
    flipped: false,
    setOut: { parts: 8 },
  });
  expect(
    firstObject(grown)
      .readings.filter(isOutside)
      .map(({ ring }) => ring.ring.name),
  ).toEqual(['0']);
});

it('sets an added ring out as all the others are, and facing their way', () => {
  const project = flip(
    changeSetOut(projectFromText(tunnelText([0, 1, 2])), null, { offset: 0.5, parts: 6 }),
    null,
  );
  const grown = compute(withAdded(project, tunnelRing(3, 3)), NOW);
  expect(
    ringResults(grown).map(({ fit, setOut }) => [
      setOut.circle.center.y - fit.center.y,
      setOut.points.length,
    ]),
  ).toEqual(Array(4).fill([expect.closeTo(-0.5, 3), 6]));
});

it.each(['one', 'code', 'axis', 'id', 'column'])(
  'has the names and options again after trying the rule %s',
  (rule) => {
    let project = projectFromText(chimneyText([0, 1, 2]));
    project = named(named(project, ringWith(project, 1), 'Base'), ringWith(project, 17), 'Top');
    project = changeSetOut(project, ringWith(project, 9).id, { parts: 5 });
    const back = compute(withRule(compute(withRule(project, rule), NOW), 'auto'), NOW);
    expect(back.objects).toEqual(project.objects);
  },
);

it('has the objects again after all their points were taken as one ring', () => {
  let project = projectFromText(
    [ringLines('A', {}, { count: 30 }), ringLines('B', { x: 30 }), ringLines('C', { y: 30 })].join('\n'),
  );
  for (const [label, radius] of [
    ['A1', 4.9],
    ['B1', 5.1],
  ]) {
    const object = objectWith(project, label);
    project = named(
      changeDesign(chooseKind(project, object.id, 'tank'), object.id, { radius }),
      object,
      `Tank ${label}`,
    );
  }
  const one = compute(withRule(project, 'one'), NOW);
  expect(ringSizes(one)).toEqual([46]);
  expect(compute(withRule(one, 'auto'), NOW).objects).toEqual(project.objects);
});

it('leaves an added point on the ring that was chosen for it', () => {
  const project = withAdded(projectFromText(chimneyText([0, 1, 2])), `New,${GRID.x + 2},${GRID.y},${GRID.z}`);
  const chosen = ringWith(project, 17).id;
  expect(ringWith(compute(project, NOW), 'New').id).toBe(ringWith(project, 1).id);
  expect(
    ringWith(compute(movePoints(project, [pointLabelled(project, 'New').id], chosen), NOW), 'New').id,
  ).toBe(chosen);
});

it('gives a clean verdict once a ring of stations is excluded', () => {
  const stations = ringLines('ST', { z: -2 }, { count: 4, radius: 60, sigma: 3 });
  const read = projectFromText(`${chimneyText([0, 1, 2])}\n${stations}`);
  const ids = idsOf(findPoints(read.survey.points, 'ST'));
  const project = refit(moveToNewRing(read, ids, read.objects[0]), NOW);
  const tonesOf = (each) => headline(each).carried.map(({ tone }) => tone);
  const excluded = refit(setIncluded(project, ids, false), NOW);
  expect([project, excluded, recompute(excluded)].map(tonesOf)).toEqual([['caution'], ['good'], ['good']]);
});

it('refuses the name of another ring or object, and no other', () => {
  const project = projectFromText(`${chimneyText([0, 1, 2])}\n${ringLines('T', { x: 40 })}`);
  const [base, tank] = [ringWith(project, 1), objectWith(project, 'T1')];
  const edited = named(named(project, base, 'Base'), tank, 'Tank');
  const asked = [
    [tank, 'Base'],
    [base, 'Tank'],
    [ringWith(project, 9), 'Base'],
    [base, 'Base'],
    [tank, 'Tank'],
    [tank.rings[0], 'Tank'],
  ];
  expect(asked.map(([{ id }, name]) => isNameTaken(edited, id, name))).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
});
