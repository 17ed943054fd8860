import { WAYS } from '../simulator/ways';
import { describeWithReferenceData } from '../reference-data';
import { percentage, realRingFigures, SIMULATED_FIGURES } from './figures';
import { chimneySections, nistSets, publishedRows, tanks, tunnelRings } from './published';
import { arcFigures, offLeanPerMille, offNist, offPublished } from './real-data';
import { fitPoints, fitRings } from './shots';
import { measureWay, missedTargets } from './ways';

it.each(SIMULATED_FIGURES)('$name: $least to $most%', (figure) => {
  const measured = percentage(figure, 400);
  expect(measured).toBeGreaterThanOrEqual(figure.least);
  expect(measured).toBeLessThanOrEqual(figure.most);
});

it.each(WAYS)('$name', (way) => {
  const { shots, truth } = way.shoot(1);
  const jobs = shots.length > 1000 ? 10 : truth.of === 'ring' ? 200 : 100;
  expect(missedTargets(way, measureWay(way, jobs, 1))).toEqual([]);
});

describeWithReferenceData('real data', () => {
  it("agrees with NIST's reference fits, and refuses only surfaces of under ten points", () => {
    expect(nistSets()).toHaveLength(64);
    for (const set of nistSets()) {
      const { share, failure } = offNist(set);
      if (set.shape === 'circle') expect(fitPoints(set.points).ok).toBe(true);
      if (failure && set.shape !== 'circle') expect(set.points.length).toBeLessThan(10);
      else expect(share * set.radius).toBeLessThan(1e-9);
    }
  });

  it('gives the published centre and radius of each tunnel ring within 1 mm', () => {
    expect(tunnelRings()).toHaveLength(108);
    for (const ring of tunnelRings())
      expect(offPublished(fitPoints(ring.points).fit, ring)).toBeLessThan(0.001);
  });

  it('gives the published radius of each ring that was shot to a prism within 0.5 mm', () => {
    const shots = publishedRows('prism-points').map(([ring, , x, y, z, radialOffset]) => ({
      ring,
      x,
      y,
      z,
      radialOffset,
    }));
    for (const [ring, , , , , , , radius] of publishedRows('prism-published'))
      expect(fitPoints(shots.filter((shot) => shot.ring === ring)).fit.radius).toBeCloseTo(radius, 3);
  });

  it("gives a chimney's published section within 1 mm, and its lean", () => {
    const [low, , , , top] = fitRings(chimneySections()).map(({ fit }) => fit);
    expect(
      offPublished(low, { center: { ...low.center, x: 635.693, y: 271.517 }, radius: 2.442 }),
    ).toBeLessThan(0.001);
    expect(Math.hypot(top.center.x - low.center.x, top.center.y - low.center.y)).toBeCloseTo(0.127, 3);
  });

  it('seldom doubts a real ring, and finds a 0.2 m blunder in one', () => {
    const { falseAlarms, blundersFound } = realRingFigures();
    expect(falseAlarms).toBeLessThanOrEqual(5);
    expect(blundersFound).toBeGreaterThanOrEqual(98);
  });

  it("gives a tank's radius within 10 mm from its whole file, whichever row comes first", () => {
    for (const { wholeFile, radius } of tanks().filter(({ file }) => file.startsWith('one-'))) {
      for (let first = 0; first < 600; first += 29) {
        const rows = [...wholeFile.slice(first), ...wholeFile.slice(0, first)];
        const { fit } = fitPoints(rows, {}, { shape: first === 29 ? 'cylinder' : 'circle' });
        expect(Math.abs(fit.radius - radius)).toBeLessThan(0.01);
        expect(fit.verdict).toBe('good');
      }
    }
  });

  it("gives each tank's lean within 2 mm a metre", () => {
    for (const tank of tanks()) expect(offLeanPerMille(tank)).toBeLessThan(2);
  });

  it('gives true intervals on arcs of real tanks', () => {
    const { count, covered, wrong } = arcFigures();
    expect(count).toBe(60);
    expect(covered).toBeGreaterThanOrEqual(50);
    expect(wrong).toBeLessThanOrEqual(3);
  });
});
