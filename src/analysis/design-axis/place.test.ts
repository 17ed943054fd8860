import { projectFromText, simulateTunnel } from '../../../test/simulate';
import { simulateCurve, simulatePipeline } from '../../../test/simulate-alignment';
import { DESIGN, onSite } from '../../../test/staking/jobs';
import { seededRandom } from '../../math/random';
import { bearingOf, distance, subtract } from '../../math/vector';
import { convertUnit } from '../../project/convert';
import { changeDesignCircle } from '../../project/edit-staking';
import { deviationFromAxis } from './deviation';
import { placeOnAxis } from './place';

const WITHIN = 9;

/** The worst errors along simulated lines, the centre's beyond the doubt that is owned up to. */
function worstErrors(simulate, listing) {
  const worst = { center: 0, bearing: 0, grade: 0 };
  for (let seed = 1; seed <= 10; seed++) {
    const line = simulate(seededRandom(seed));
    const axis = line.stations(listing);
    for (let near = 1.3; near < line.length - 1; near += 3.7) {
      const [before, { point, chainage }, after] = [-0.05, 0, 0.05].map((step) =>
        line.beside(near + step, 0, 0),
      );
      const { center, bearingDeg, gradePercent, doubt } = placeOnAxis(axis, chainage, WITHIN);
      const ahead = subtract(after.point, before.point);
      worst.center = Math.max(worst.center, distance(center, point) - doubt);
      if (axis.some((station) => Math.abs(station.chainage - chainage) < 0.1)) continue;
      worst.bearing = Math.max(worst.bearing, Math.abs(((bearingDeg - bearingOf(ahead) + 540) % 360) - 180));
      worst.grade = Math.max(worst.grade, Math.abs(gradePercent - 1000 * ahead.z));
    }
  }
  return worst;
}

const [arcs, spirals] = [false, true].map((hasSpirals) => (random) => simulateCurve(random, hasSpirals));

// These are the figures in docs/setting-out.md.
it.each([
  ['arcs every 2 m', arcs, { every: 2 }, 0.001, 0.06],
  ['spirals every 2 m', spirals, { every: 2 }, 0.001, 0.06],
  ['arcs every 10 m', arcs, { every: 10 }, 0.001, 0.06],
  ['spirals every 10 m', spirals, { every: 10 }, 0.003, 0.1],
  ['the corners of straight legs', simulatePipeline, { atJoints: true }, 0.001, 0.01],
])('follows the line between stations on %s', (_, simulate, listing, mostOff, mostTurned) => {
  const { center, bearing, grade } = worstErrors(simulate, listing);
  expect(center).toBeLessThan(mostOff);
  expect(bearing).toBeLessThan(mostTurned);
  expect(grade).toBeLessThan(0.1);
});

const STRAIGHT = [0, 50, 150, 200].map((chainage, k) => ({ chainage, x: 0, y: 50 * k, z: k }));

it.each([
  [-0.001, 'offAxis'],
  [200.001, 'offAxis'],
  [100, 'inJump'],
  [0, { center: { x: 0, y: 0, z: 0 }, gradePercent: 2 }],
  [150, { center: { y: 100 } }],
  [200, { center: { y: 150 }, bearingDeg: 0 }],
])('at chainage %d gives %j', (chainage, outcome) => {
  expect([placeOnAxis(STRAIGHT, chainage, WITHIN)]).toMatchObject([outcome]);
});

it('sets out a ring ahead of the survey, square to the axis, up to its very end in any unit', () => {
  const { text, axis } = simulateTunnel(seededRandom(1), 4, 401);
  const tunnel = projectFromText(text, { design: { axis, radius: 2.9 } });
  const { points } = onSite(changeDesignCircle(tunnel, DESIGN, { chainage: 150.2 })).layout.setOut;
  const places = points.map((point) => deviationFromAxis(axis, point, WITHIN));
  expect(places[0].vertical).toBeCloseTo(2.9, 4);
  for (const { chainage, horizontal, vertical } of places) {
    expect(chainage).toBeCloseTo(150.2, 3);
    expect(Math.hypot(horizontal, vertical)).toBeCloseTo(2.9, 4);
  }
  const atEnd = convertUnit(changeDesignCircle(tunnel, DESIGN, { chainage: 200 }), 'ft');
  expect(onSite(atEnd).layout.axis.chainage).toBeCloseTo(656.168, 3);
});
