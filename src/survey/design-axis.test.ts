import { tunnelRings } from '../../test/accuracy/published';
import { describeWithReferenceData, referenceText } from '../../test/reference-data';
import { readDesignAxis } from '../readers/read-design-axis';
import { deviationFromAxis } from './design-axis';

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
