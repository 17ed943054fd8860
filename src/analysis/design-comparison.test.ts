import { firstRing, formatOf, headline } from '../../test/results';
import { shapedRing } from '../../test/simulate';
import { designFacts } from '../presentation/ring/design-facts';
import { changeDesign, editRings } from '../project/edit-objects';
import { deviationFromAxis } from './design-axis/deviation';

it('judges points against the design circle', () => {
  const project = editRings(
    shapedRing(() => [10, 0]),
    0,
    () => ({ designCenter: { x: 0.02, y: 0, z: 0 } }),
  );
  const compared = (radialTolerance) =>
    firstRing(changeDesign(project, null, { radius: 9.99, radialTolerance })).design;
  expect(compared(0.025)).toMatchObject({
    largestRadial: expect.closeTo(0.03, 6),
    radiusDeviation: expect.closeTo(0.01, 6),
    radialMark: 'outside',
  });
  expect(compared(0.035).radialMark).toBe('within');
});

it('gives no chainage beyond the ends of the axis or far from it', () => {
  const axis = [0, 10].map((y) => ({ chainage: 100 + y, x: 0, y, z: 0 }));
  expect(deviationFromAxis(axis, { x: 0.1, y: 4, z: -0.2 }, 9)).toEqual({
    chainage: 104,
    horizontal: 0.1,
    vertical: -0.2,
    bearingDeg: 0,
    doubt: 0,
  });
  for (const point of [
    { x: 0, y: 11, z: 0 },
    { x: 0, y: -1, z: 0 },
    { x: 20, y: 5, z: 0 },
  ])
    expect(deviationFromAxis(axis, point, 9)).toBeNull();
});

it('compares a design centre without a height in plan', () => {
  const ring = changeDesign(
    shapedRing(() => [10, 55]),
    null,
    { radialTolerance: 0.045 },
  );
  const project = editRings(ring, null, () => ({ designCenter: { x: 0.03, y: -0.04, z: null } }));
  const { facts } = designFacts(firstRing(project), formatOf(project));
  expect(facts).toMatchObject([
    { label: 'Centre deviation X', value: '-30.0 mm' },
    { label: 'Centre deviation Y', value: '+40.0 mm' },
    { label: 'Worst radial deviation', tolerance: 'outside' },
  ]);
  expect(headline(project).following[0].title).toBe('Outside your tolerance');
});
