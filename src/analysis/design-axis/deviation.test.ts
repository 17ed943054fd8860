import { tunnelRings } from '../../../test/accuracy/published';
import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { readDesignAxis } from '../../formats/reading/read-design-axis';
import { deviationFromAxis } from './deviation';

const near = (value) => expect.closeTo(value, 4);

it.each([300, -300])('follows a curve of radius %d and a sag between stations 10 m apart', (radius) => {
  const at = (chainage, right = 0, up = 0) => ({
    chainage,
    x: radius - (radius - right) * Math.cos(chainage / radius),
    y: (radius - right) * Math.sin(chainage / radius),
    z: chainage ** 2 / 4000 + up,
  });
  const axis = [0, 10, 20, 30, 40, 50].map((chainage) => at(chainage));
  for (const chainage of [2, 15, 27.5, 30, 46])
    expect(deviationFromAxis(axis, at(chainage, 0.02, -0.01), 9)).toMatchObject({
      chainage: expect.closeTo(chainage, 3),
      horizontal: near(0.02),
      vertical: near(-0.01),
      doubt: 0,
    });
});

it('keeps the legs of an axis with corners straight', () => {
  const axis = [
    { chainage: 0, x: 0, y: 0, z: 0 },
    { chainage: 80, x: 0, y: 80, z: -0.8 },
    { chainage: 130, x: 30, y: 120, z: -0.8 },
  ];
  expect(deviationFromAxis(axis, { x: 0.02, y: 40, z: -0.4 }, 9)).toMatchObject({
    chainage: near(40),
    horizontal: near(0.02),
    vertical: near(0),
    doubt: 0,
  });
});

it('keeps the grades between evenly spaced manholes straight, and says that a curve would differ', () => {
  const axis = [50, 49.75, 49].map((z, k) => ({ chainage: 50 * k, x: 0, y: 50 * k, z }));
  expect(deviationFromAxis(axis, { x: 0, y: 25, z: 49.875 }, 0.9)).toMatchObject({
    vertical: near(0),
    doubt: near(0.0625),
  });
});

it('has no doubt about a straight pipe that is listed to the centimetre', () => {
  const at = (chainage) => ({
    chainage,
    x: chainage * Math.sin(1),
    y: chainage * Math.cos(1),
    z: -0.0037 * chainage,
  });
  const rounded = (station) =>
    Object.fromEntries(Object.entries(station).map(([key, value]) => [key, +value.toFixed(2)]));
  const axis = Array.from({ length: 20 }, (_, k) => rounded(at(5 * k)));
  for (let chainage = 2; chainage < 95; chainage += 5)
    expect(deviationFromAxis(axis, at(chainage), 0.9).doubt).toBe(0);
});

describeWithReferenceData('a published axis', () => {
  it('gives the published deviations within 3 mm from every tenth station, where chords are 54 mm off', () => {
    const { stations } = readDesignAxis(Buffer.from(referenceText('rings/tunnel-design-axis.csv')));
    const thinned = stations.filter((_, i) => i % 10 === 0 || i === stations.length - 1);
    for (const { center, horizontal, vertical } of tunnelRings()) {
      const found = deviationFromAxis(thinned, center, 9);
      expect(
        Math.max(Math.abs(found.horizontal - horizontal), Math.abs(found.vertical - vertical)),
      ).toBeLessThan(0.003);
    }
  });
});
