import { chimneyText, recompute } from '../../test/arrangements';
import { contentOf, firstRing, headline } from '../../test/results';
import { NOW, projectFromText, shapedRing } from '../../test/simulate';
import { refit } from '../analysis/compute';
import { chooseKind } from '../project/edit-objects';
import { KIND_NAMES } from '../project/kinds';

const ring = shapedRing((bearing) => [
  2 + 0.001 * Math.cos(5 * bearing),
  0.01 * Math.cos(bearing) + 0.002 * Math.cos(2 * bearing),
]);
const stack = projectFromText(chimneyText([0, 1, 2]));
const asKind = (project, kind) => refit(chooseKind(project, null, kind), NOW);

it.each(KIND_NAMES)(
  'prints settlement for a tank alone, and a bolt circle for a flange alone: %s',
  (kind) => {
    for (const file of ['results', 'html']) {
      const text = contentOf(file, { ...asKind(ring, kind), reportSections: { setOut: true } });
      expect([
        /settlement/i.test(text),
        /Bolt circle[^]*Holes to set out/.test(text),
        /NaN|undefined/.test(text),
      ]).toEqual([kind === 'tank', kind === 'flange', false]);
    }
  },
);

it.each([
  ['circle', 'Radius 2.000 m', 'Lean'],
  ['tank', 'Radius 2.000 m', 'Mean radius'],
  ['tower', 'Radius 2.000 m', 'Lean'],
  ['tunnel', 'Radius 2.000 m', 'Mean radius'],
  ['flange', 'Diameter 4.000 m', 'Mean diameter'],
  ['pile', 'Radius 2.000 m', 'Rake'],
  ['pipe', 'Diameter 4.000 m', 'Mean diameter'],
])('heads a %s with %s, and several rings with %s', (kind, ofRing, ofRings) => {
  const [one, several] = [ring, stack].map((project) => headline(asKind(project, kind)).answer);
  expect([`${one.label} ${one.value}`, several.label]).toEqual([ofRing, ofRings]);
});

it('keeps the settlement of a level ring when it is called a tank', () => {
  expect(firstRing(asKind(ring, 'tank')).settlement).toMatchObject({
    amplitude: expect.closeTo(0.01, 4),
    lowBearingDeg: expect.closeTo(180, 0),
  });
});

it('keeps a chosen kind through Compute', () => {
  expect([stack, recompute(asKind(stack, 'tank'))].map(({ objects }) => objects[0].kind)).toEqual([
    'tower',
    'tank',
  ]);
});
