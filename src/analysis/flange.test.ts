import { shotsText } from '../../test/jobs';
import { contentOf, csvRows, firstRing, headline } from '../../test/results';
import { projectFromText } from '../../test/simulate';
import { flangePair } from '../../test/simulator/flange-pair';
import { boltHoles, evenly, flangePairText, linesOf, shotsRound } from '../../test/trades';
import { seededRandom } from '../math/random';
import { dot, length, normalize, sideways, subtract } from '../math/vector';
import { editRings } from '../project/edit-objects';
import { evaluate } from './evaluate';

const flangeOf = (text, design, more = {}) => projectFromText(text, { kind: 'flange', design, ...more });
const drilled = (points, holeCount) => flangeOf(linesOf(points), { holeCount, truePositionTolerance: 0.003 });
const titles = (project) => headline(project).carried.map(({ title }) => title);
const failing = (project) =>
  firstRing(project)
    .boltPattern.holes.filter(({ mark }) => mark === 'outside')
    .map(({ point }) => point.label);

describe('bolt holes', () => {
  it('finds the one hole that is out, at any slope, start and count, with some missing', () => {
    const random = seededRandom(5);
    for (let seed = 0; seed < 60; seed++) {
      const count = 4 * (3 + (seed % 8));
      const normal = normalize({ x: random() - 0.5, y: random() - 0.5, z: random() - 0.5 });
      const [way, size] = [7 * random(), seed % 2 ? 0.004 : 0.008];
      const moved = { 1: [size * Math.cos(way), size * Math.sin(way)] };
      const shots = boltHoles(count, { normal, moved, seed, startDeg: 360 * random() }).filter(
        (_, k) => k % 5 !== 3,
      );
      const project = drilled(shots, count);
      const { worst, missing } = firstRing(project).boltPattern;
      expect([seed, worst.point.label, worst.mark, missing.length]).toEqual([
        seed,
        'S2',
        'outside',
        count - shots.length,
      ]);
      // It pulls the fitted circle after it, so the others are judged without it.
      expect(
        failing(
          drilled(
            shots.filter((_, k) => k !== 1),
            count,
          ),
        ),
      ).toEqual([]);
    }
  });

  it('shares a tangential error as least squares does, and tells it beside the verdict', () => {
    const project = drilled(boltHoles(8, { moved: { 2: [0, 0.004] }, sigma: 1e-6 }), 8);
    expect(csvRows('holes', project).slice(0, 2)).toMatchObject([
      {
        ID: 'S3',
        'Radial mm': '0.0',
        'Tangential mm': '3.5',
        'True position mm': '7.0',
        Remark: 'Outside tolerance',
      },
      { 'Tangential mm': '-0.5', Remark: '' },
    ]);
    expect(titles(project)[0]).toBe('A hole is outside your tolerance');
    expect(contentOf('results', project)).toContain('tangential anticlockwise, seen from above');
  });

  it.each([0.01, 0.03, 0.06])('fails a hole %d m off the circle, whatever the fit does with it', (radial) =>
    expect(failing(drilled(boltHoles(16, { moved: { 2: [radial, 0] } }), 16))).toContain('S3'),
  );

  it('counts from the design circle where there is one', () => {
    const project = editRings(drilled(boltHoles(8, { startDeg: 0 }), 8), null, () => ({
      designRadius: 0.399,
      designCenter: { x: 99.998, y: 200, z: null },
    }));
    const [east, , north] = firstRing(project).boltPattern.holes;
    expect([east.radial, east.tangential, north.radial, north.tangential]).toEqual(
      [0.003, 0, 0.001, -0.002].map((value) => expect.closeTo(value, 4)),
    );
  });

  it.each([6, 8, 11, 13, 16])('passes nothing where 12 holes are called %d', (count) =>
    expect(titles(drilled(boltHoles(12), count))).toContain(`The shots do not fit ${count} holes`),
  );
});

describe('a pair', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('agrees with the simulated truth, seed %d', (seed) => {
    const site = flangePair(seed);
    const { pair } = evaluate(flangeOf(shotsText(site.shots)));
    const faces = site.objects.map(({ sections }) => sections[0]);
    const [a, b] = faces.sort(
      (p, q) =>
        length(subtract(p.center, pair.first.fit.center)) - length(subtract(q.center, pair.first.fit.center)),
    );
    const reach = subtract(b.center, a.center);
    const parallelism = 2 * a.radius * Math.tan(Math.acos(Math.abs(dot(a.axis, b.axis))));
    expect(pair.gap).toBeCloseTo(Math.abs(dot(reach, a.axis)), 3.7);
    expect(Math.abs(pair.offset.value - length(sideways(reach, a.axis)))).toBeLessThan(
      1.5 * pair.offset.doubt,
    );
    expect(Math.abs(pair.parallelism.value - parallelism)).toBeLessThan(1.5 * pair.parallelism.doubt);
  });

  it('gives the clock positions as they are seen', () => {
    const text = contentOf('results', flangeOf(flangePairText()));
    expect(text).toContain("Widest gap at: 12 o'clock");
    expect(text).toMatch(/Offset towards: (9 o'clock.*bearing 180.00|3 o'clock.*bearing 0.00)/);
  });

  it('fails beside the verdict, and is not checked with a held plane', () => {
    const design = { parallelismTolerance: 0.0008 };
    expect(titles(flangeOf(flangePairText(), design))[0]).toBe('The pair is outside your tolerance');
    expect(titles(flangeOf(flangePairText(), design, { fitOptions: { plane: 'vertical' } }))).toContain(
      'The alignment is not checked',
    );
  });

  it.each([0.004, 0.015, 0.06])('fails a hole %d m off the circle of one face', (radial) =>
    expect(
      contentOf(
        'results',
        flangeOf(flangePairText({ 2: [radial, 0] }), { holeCount: 12, truePositionTolerance: 0.003 }),
      ),
    ).toMatch(/outside your tolerance. A3/),
  );

  it('is for flanges alone', () =>
    expect(evaluate(projectFromText(flangePairText(), { kind: 'pipe' })).pair).toBeNull());
});

describe('the minimum zone', () => {
  const widthAbout = (points, x, y) => {
    const reaches = points.map((point) => Math.hypot(point.x - x, point.y - y));
    return Math.max(...reaches) - Math.min(...reaches);
  };
  /** The narrowest ring touches two points on each circle, so its centre is where two bisectors cross. */
  function byTryingAll(points) {
    const bisectors = points.flatMap((p, i) =>
      points.slice(0, i).map((q) => [p.x - q.x, p.y - q.y, (p.x ** 2 + p.y ** 2 - q.x ** 2 - q.y ** 2) / 2]),
    );
    const widths = bisectors.flatMap(([a, b, c], i) =>
      bisectors.slice(0, i).map(([d, e, f]) => {
        const [x, y] = [(c * e - b * f) / (a * e - b * d), (a * f - c * d) / (a * e - b * d)];
        return Math.hypot(x, y) < 1 ? widthAbout(points, x, y) : Infinity;
      }),
    );
    return Math.min(...widths);
  }

  it('agrees with a search of every centre, on arcs and with repeated shots too', () => {
    for (let seed = 0; seed < 120; seed++) {
      const bearings = evenly(4 + (seed % 9), [360, 360, 200, 120][seed % 4]);
      const shots = shotsRound(seed % 5 ? bearings : [...bearings, 0, bearings[2]], {
        radius: 1,
        sigma: 0.002,
        seed,
      });
      const { form, fit, points } = firstRing(flangeOf(linesOf(shots.map((shot) => ({ ...shot, z: 0 })))));
      const used = fit.used.map((i) => subtract(points[i], fit.center));
      expect([seed, form.minimumZone]).toEqual([seed, expect.closeTo(byTryingAll(used), 8)]);
    }
  });

  it.each([
    [2, 8],
    [3, 12],
    [4, 10_000],
  ])('is the height of %d lobes through %d points', (lobes, count) => {
    const shots = shotsRound(evenly(count), {
      radius: 1,
      bulge: (bearing) => 0.001 * Math.cos(lobes * bearing),
    });
    expect(firstRing(flangeOf(linesOf(shots))).form.minimumZone).toBeCloseTo(0.002, 5);
  });
});
