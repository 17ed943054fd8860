import {
  contentOf,
  csvRows,
  exportOf,
  firstObject,
  firstRing,
  headline,
  ringResults,
} from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { evenly, linesOf, settled, shotsRound, STEEL } from '../../../test/trades';
import { seededRandom } from '../../math/random';
import { DEGREE } from '../../math/vector';
import { convertUnit } from '../../project/convert';
import { ringReadings } from '../limit-readings';

const tankOf = (points, design = STEEL) => projectFromText(linesOf(points), { kind: 'tank', design });
const settlementOf = (points) => firstRing(tankOf(points)).settlement;
const titles = (project) => headline(project).carried.map(({ title }) => title);
const sByLabel = ({ stations }) => Object.fromEntries(stations.map(({ label, s }) => [label, s]));

/** What S is on `settled`, from its waves alone. */
const trueS = (bearingDeg, stepDeg) =>
  settledU(bearingDeg) - (settledU(bearingDeg - stepDeg) + settledU(bearingDeg + stepDeg)) / 2;
const settledU = (degrees) => settled(degrees * DEGREE) - 0.02 * Math.cos(degrees * DEGREE - 1);

it.each([8, 12, 16, 24, 40, 200])('gives the same S when each of %d stations is shot twice', (count) => {
  const edge = { height: settled, sigma: 0.001, seed: count };
  const once = shotsRound(evenly(count), edge);
  const again = shotsRound(evenly(count), { ...edge, bulge: (_, k) => (k % 2 ? 0.002 : -0.002) });
  const [single, double] = [once, [...once, ...again]].map((points) => sByLabel(settlementOf(points)));
  expect(double).toEqual(
    Object.fromEntries(Object.entries(single).map(([label, s]) => [label, expect.closeTo(s, 5)])),
  );
});

it.each([60, 250, 2000, 10_000])('finds the true S and curvature in a scan of %d points', (count) => {
  const { stations, curvatureRatio, r2, basis } = settlementOf(
    shotsRound(evenly(count), { height: settled, sigma: 0.0002 }),
  );
  expect(basis).toBe('curve');
  expect(stations.map(({ s }) => s)).toEqual(
    evenly(10).map((bearing) => expect.closeTo(trueS(bearing, 36), 3)),
  );
  const sharpest = Math.max(
    ...evenly(3600).map((bearing) => Math.abs((2 * trueS(bearing, 0.1)) / (1.5 * DEGREE) ** 2)),
  );
  expect(curvatureRatio).toBeCloseTo(sharpest / ((11 * 235) / (200_000 * 12)), 1);
  expect(r2).toBeCloseTo(400 / (400 + 64 + 16), 2);
});

it('does not lean towards the side where a scan is densest', () => {
  const { stations, amplitude } = settlementOf(
    shotsRound([...evenly(100), ...evenly(3000, 60)], { height: settled }),
  );
  expect(amplitude).toBeCloseTo(0.02, 4);
  expect(stations.map(({ s }) => s)).toEqual(
    evenly(10).map((bearing) => expect.closeTo(trueS(bearing, 36), 4)),
  );
});

it.each([8, 12, 16, 20, 24, 32, 48, 100, 1000])('fails no flat tank of %d noisy shots', (count) => {
  const marks = [5, 15, 40].flatMap((radius) =>
    [1, 2, 3, 4].map((seed) => settlementOf(shotsRound(evenly(count), { radius, sigma: 0.002, seed })).mark),
  );
  expect(marks).not.toContain('outside');
  expect(marks.slice(-4)).toEqual(Array(4).fill('within'));
});

it('gives a half-seen scan no curve, and S only between measured stations', () => {
  const { basis, curvatureRatio, stations, mark } = settlementOf(
    shotsRound(evenly(900, 185), { sigma: 0.002 }),
  );
  expect([basis, curvatureRatio, mark]).toEqual(['nearestShots', null, 'within']);
  expect(stations.map(({ s }) => s)).toEqual([null, ...Array(4).fill(expect.closeTo(0, 2.5)), null]);
});

it('takes S from the straight line where a station is missing, with its own allowable', () => {
  const { stations } = settlementOf(
    shotsRound(
      evenly(16).filter((_, k) => k !== 4),
      { height: settled },
    ),
  );
  const [before, station, after] = ['S3', 'S4', 'S5'].map((name) =>
    stations.find(({ label }) => label === name),
  );
  const arc = (Math.PI * 30) / 16;
  expect(station.s).toBeCloseTo(station.u - (2 * before.u + after.u) / 3, 6);
  expect(station.allowableS).toBeCloseTo((11 * arc * 2 * arc * 235) / (2 * 200_000 * 12), 6);
});

it.each([0.04, 0.1, 0.3])('fails one station that has sunk by %d m, beside the verdict', (depth) => {
  const project = tankOf(shotsRound(evenly(16), { height: (_, k) => (k === 5 ? -depth : 0), sigma: 0.001 }));
  // The cosine takes up an eighth of the dip.
  const s = -depth * (1 - (1 - Math.cos(Math.PI / 8)) / 8);
  expect(firstRing(project).settlement.largestS).toMatchObject({ label: 'S6', s: expect.closeTo(s, 2) });
  expect(titles(project)).toContain('Settlement is over the allowable');
  expect(firstObject(project).isOutside).toBe(true);
  expect(csvRows('settlement', project).find(({ Station }) => Station === 'S6').Remark).toBe(
    'Over the allowable S',
  );
});

it('calls an excess within the noise too close, in any unit', () => {
  const project = tankOf(shotsRound(evenly(16), { height: (bearing) => 0.021 * Math.cos(4 * bearing) }));
  for (const each of [project, convertUnit(project, 'ft'), convertUnit(project, 'mm')]) {
    expect(titles(each)).toContain('The settlement is too close to call');
    expect(firstObject(each).isOutside).toBe(false);
  }
});

it.each([0.3, 8])('gives no settlement from a band of wall %d m high, and says so', (band) => {
  const random = seededRandom(3);
  const project = tankOf(shotsRound(evenly(600), { height: () => band * random(), sigma: 0.002 }));
  expect([firstRing(project).settlement, exportOf('settlement', project).ok]).toEqual([null, false]);
  expect(titles(project)).toContain('The settlement is not checked');
});

it('says which value is missing, and doubts values in two units', () => {
  const points = shotsRound(evenly(16), { height: settled });
  expect(contentOf('results', tankOf(points, { yieldStrength: 235 }))).toContain(
    'Give the shell height and modulus under Design',
  );
  expect(titles(tankOf(points, { ...STEEL, modulus: 200 }))).toContain(
    'Check the yield strength and the modulus',
  );
});

it('holds only the lowest course to the allowable S', () => {
  const course = (name, rise, wave) =>
    linesOf(
      shotsRound(evenly(16), {
        height: (bearing) => rise + wave * Math.cos(4 * bearing),
        sigma: 0.001,
        seed: rise,
      }),
      name,
    );
  const project = projectFromText([course('1.', 6, 0.06), course('2.', 0, 0.004)].join('\n'), {
    kind: 'tank',
    design: STEEL,
  });
  expect(
    Object.fromEntries(ringResults(project).map((each) => [each.ring.name, ringReadings(each)[0]?.mark])),
  ).toEqual({ 1: undefined, 2: 'within' });
  expect(contentOf('results', project).match(/Settlement of course 2/g)).toHaveLength(1);
});

it.each([40, 400])('names a dip that the curve through %d shots smooths away', (count) => {
  const told = (depth) =>
    headline(
      tankOf(
        shotsRound(evenly(count), {
          height: (bearing) => (Math.abs(bearing - Math.PI) < 0.03 ? -depth : 0),
          sigma: 0.002,
        }),
      ),
    ).carried.filter(({ title }) => title.includes('short dip'));
  expect([told(0), told(0.05)]).toMatchObject([[], [{ detail: expect.stringContaining('below the curve') }]]);
});
