import { faultOf, find, knownFrom, shuffled, sizes, type Known } from '../../../test/finding/find';
import { at, named, ofOneObject, ring, STATIONS, times, under } from '../../../test/finding/shapes';
import { chimneyWithControl, flangePair, pileField, tankFarm, tunnel } from '../../../test/simulator/sites';
import { seededRandom } from '../../math/random';
import { along, EAST, NORTH, UP } from '../../math/vector';
import type { Found } from './found';

let random: () => number;
beforeEach(() => {
  random = seededRandom(1);
});

const stack = (count = 8, rings = 3, options = {}) =>
  times(rings, (k) => ring(random, { count, center: at(0.01 * k, 0, 3 * k), ...options }));
const bore = () =>
  times(6, (k) => ring(random, { count: 8, radius: 3, normal: NORTH, center: at(0, -1.5 * k, 0) }));
const labelled = (points: Known[], labelOf: (i: number) => string) =>
  points.map((point, i) => ({ ...point, label: labelOf(i) }));
const excluded = (points: Known[]) => points.map((point) => ({ ...point, included: false }));
const ringNames = ({ objects }: Found) => objects.flatMap(({ rings }) => rings.map(({ name }) => name));
const objectNames = ({ objects }: Found) => objects.map(({ name }) => name);
const firstRows = ({ objects }: Found) =>
  objects.flatMap(({ rings }) => rings.map(({ members }) => members[0]));

describe('names', () => {
  it.each([
    ['id', ['1', '2', '3'], (i: number) => `${(i >> 3) + 1}.${i & 7}`],
    ['id', ['R11', 'R12', 'R13'], (i: number) => `R${(i >> 3) + 11}-${i & 7}`],
    ['id', ['A', 'B', 'C'], (i: number) => `${'ABC'[i >> 3]}${i & 7}`],
    ['id', ['1', '2', '3'], (i: number) => `${(i >> 3) + 1}2${i & 7}`],
    ['height', [null, null, null], (i: number) => `${i + 1}`],
  ])('give three rings by %s, called %j', (basis, names, labelOf) => {
    const found = find(labelled(stack().flat(), labelOf));
    expect([found.basis, ringNames(found), sizes(found)]).toEqual([basis, names, [[8, 8, 8]]]);
  });

  it.each([
    ['code', 'code'],
    ['ringColumn', 'column'],
  ] as const)('are read from the %s', (field, basis) => {
    const [C, A, B] = stack();
    const found = find(under(field, { A, B, C }));
    expect([found.basis, ringNames(found)]).toEqual([basis, ['A', 'B', 'C']]);
  });

  it.each([
    [12, 4],
    [8, 6],
    [10, 5],
    [100, 3],
    [3000, 3],
  ])('are not read from running numbers, at %d shots on each of %d rings', (count, rings) => {
    const points = labelled(ofOneObject(stack(count, rings)), (i) => `${i + 1}`);
    for (const rows of [points, shuffled(points)])
      expect([faultOf(rows), find(rows).basis]).toEqual([null, 'height']);
  });

  it('in a ring column are obeyed for concentric rings, for halves of one ring, and for no split at all', () => {
    const [outer, inner] = [34.249, 33.939].map((radius) => ring(random, { radius }));
    expect(sizes(find(under('ringColumn', { outer, inner })))).toEqual([[12, 12]]);
    expect(sizes(find(under('ringColumn', { a: outer.slice(0, 6), b: outer.slice(6) })))).toEqual([[6, 6]]);
    expect(sizes(find(under('ringColumn', { all: stack().flat() })))).toEqual([[24]]);
  });

  it('in a ring column make a ring of what is no circle', () => {
    const [a, b, c] = stack();
    const line = (y: number) => times(6, (k) => at(50 + k, y, 0));
    expect(sizes(find(under('ringColumn', { a, b, c: c.slice(0, 2), d: line(0) })))).toEqual([
      [6],
      [8, 8, 2],
    ]);
    expect(sizes(find(under('ringColumn', { a: line(0), b: line(9) })))).toEqual([[6], [6]]);
  });

  it.each(['STN', '0', ''])('in a ring column make no ring of three stations called "%s"', (name) => {
    const [a, b] = stack();
    expect(sizes(find(under('ringColumn', { [name]: STATIONS, a, b })))).toEqual([[8, 8]]);
  });

  it('of groups side by side are those of objects, in the order of the file', () => {
    const [TK2, TK1] = [30, 0].map((x) => ring(random, { count: 40, heights: 8, center: at(x, 0, 0) }));
    const found = find(under('code', { TK2, CP: STATIONS, TK1 }));
    expect([objectNames(found), sizes(found), found.basis]).toEqual([['TK2', 'TK1'], [[40], [40]], null]);
  });

  it('may be those of objects with several rings', () => {
    const [east, west] = [30, 0].map((x) =>
      times(3, (k) => ring(random, { radius: 3 - 0.3 * k, center: at(x, 0, 15 * k) })).flat(),
    );
    const found = find(under('code', { east, west }));
    expect([objectNames(found), sizes(found), found.basis]).toEqual([
      ['east', 'west'],
      times(2, () => [12, 12, 12]),
      'height',
    ]);
  });

  it('of the two levels of a pile give it their stem', () => {
    const levels = times(6, (k) =>
      ring(random, { count: 4, radius: 0.3, center: at(2 * (k >> 1), 0, k % 2) }),
    );
    const found = find(labelled(levels.flat(), (i) => `P${(i >> 3) + 1}-${i & 4 ? 'top' : 'toe'}-${i & 3}`));
    expect([objectNames(found), ringNames(found).slice(0, 2)]).toEqual([
      ['P1', 'P2', 'P3'],
      ['P1-toe', 'P1-top'],
    ]);
  });

  it('hide no second tank under one code', () => {
    const [large, small, other] = [40, 8, 20].map((count, k) =>
      ring(random, { count, heights: 5, center: at(20 * k, 0, 0) }),
    );
    expect(sizes(find(under('code', { TANK: [...large, ...small], SILO: other })))).toEqual([
      [20],
      [40],
      [8],
    ]);
  });

  it('of the set-ups do not cut two tanks in halves', () => {
    const halves = [0, 20]
      .map((x) => ring(random, { count: 20, heights: 5, center: at(x, 0, 0) }))
      .flatMap((tank) => [tank.slice(0, 10), tank.slice(10)]);
    expect(sizes(find(named(halves)))).toEqual([[20], [20]]);
  });
});

describe('bad shots', () => {
  it('stay with their ring, while a station is on none', () => {
    const rings = stack(8, 3, { radius: 2 });
    rings[0][2] = along(rings[0][2], EAST, 0.3);
    rings[2][5] = along(rings[2][5], UP, 1);
    for (const points of [[...rings.flat(), STATIONS[0]], named([...rings, STATIONS.slice(0, 1)])])
      expect(sizes(find(points))).toEqual([[8, 8, 8]]);
  });

  it.each([0, 1, 2, 5])('that carry the name of ring %d stay with it, however far off', (spoilt) => {
    const rings = bore();
    rings[spoilt][3] = along(rings[spoilt][3], NORTH, 20);
    rings[3].push(at(60, 80, 0));
    expect(sizes(find(named(rings)))).toEqual([[8, 8, 8, 9, 8, 8]]);
  });

  it('do not cost a tunnel a named ring of two shots', () => {
    expect(sizes(find(named(bore().map((points, k) => (k === 2 ? points.slice(0, 2) : points)))))).toEqual([
      [8, 8, 2, 8, 8, 8],
    ]);
  });

  it('and stations are all left to the fit of a single ring', () => {
    expect(find([...ring(random), ...STATIONS])).toEqual({
      objects: [{ name: null, kind: 'circle', rings: [{ name: null, members: times(15, (k) => k) }] }],
      basis: null,
    });
  });
});

describe('excluded points', () => {
  it('are members of the ring that they lie on', () => {
    const points = stack()
      .flat()
      .map((point, i) => ({ ...point, included: i % 4 > 0 }));
    expect(sizes(find(points))).toEqual([[8, 8, 8]]);
  });

  it('make no ring, whatever they are called', () => {
    const [a, b] = stack();
    const gone = excluded(ring(random, { center: at(30, 0, 0) }));
    for (const points of [[...a, ...b, ...gone], named([a, b, gone]), under('ringColumn', { a, b, gone })])
      expect(sizes(find(points))).toEqual([[8, 8]]);
  });

  it.each([0, 1, 2, 3, 200])('leave one ring of %d points in one place, or all excluded', (count) => {
    const points = times(count, () => at(0, 0, 0));
    expect([points, excluded(points)].map((each) => sizes(find(each)))).toEqual([[[count]], [[count]]]);
  });
});

describe('kind and order', () => {
  it.each([
    ['tower', 'height', chimneyWithControl(1)],
    ['tunnel', 'axis', tunnel(1, { rings: 20 })],
    ['tunnel', 'axis', tunnel(1, { rings: 20, inclineDeg: 50 })],
    ['tunnel', 'axis', tunnel(1, { rings: 100, curveRadius: 30 })],
    ['pile', null, pileField(2, 20)],
    ['pile', 'height', pileField(1, 20)],
    ['circle', null, tankFarm(1, 3)],
    ...times(4, (k) => ['circle', 'code', flangePair(2 * k)] as const),
  ])('is %s, with rings told apart by %s', (kind, basis, site) => {
    const found = find(knownFrom(site));
    expect([[...new Set(found.objects.map((object) => object.kind))], found.basis]).toEqual([[kind], basis]);
  });

  it('puts unnamed sections from the lowest up, and objects from west to east', () => {
    expect(firstRows(find(stack().reverse().flat()))).toEqual([16, 8, 0]);
    expect(firstRows(find([20, 40, 0].flatMap((x) => ring(random, { center: at(x, 0, 0) }))))).toEqual([
      24, 0, 12,
    ]);
  });

  it('follows a tunnel round a loop, from the end that was shot first', () => {
    const points = knownFrom(tunnel(3, { rings: 120, curveRadius: 30 }));
    const ringsOf = (rows: Known[]) =>
      find(rows).objects[0].rings.map(({ members }) => rows[members[2]].ring);
    expect(ringsOf(points)).toEqual(times(120, (k) => k));
    expect(ringsOf([...points].reverse())).toEqual(times(120, (k) => 119 - k));
  });

  it('splits a long tunnel, whose points also lie near one huge circle', () => {
    expect(faultOf(knownFrom(tunnel(1, { rings: 1000, curveRadius: 400 })))).toBeNull();
  });
});

describe('a choice by the user', () => {
  it('of one object gives it every ring', () => {
    const points = [0, 20].flatMap((x) => ring(random, { center: at(x, 0, 0) }));
    expect(sizes(find([...points, ...STATIONS], { isOneObject: true }))).toEqual([[12, 12]]);
  });

  it('of a rule passes over the other names', () => {
    const points = named(stack()).map((point, i) => ({ ...point, code: 'AB'[i % 2] }));
    const by = (rule: 'height' | 'axis' | 'code' | 'column') => find(points, { rule });
    expect([by('height').basis, ringNames(by('height'))]).toEqual(['height', [null, null, null]]);
    expect([by('axis').basis, sizes(by('axis'))]).toEqual(['axis', [[8, 8, 8]]]);
    expect([by('code').basis, sizes(by('code'))]).toEqual(['code', [[12, 12]]]);
    expect([by('column').basis, sizes(by('column'))]).toEqual([null, [[24]]]);
  });

  it('of a rule is followed where the geometry is silent', () => {
    const wall = ring(random, { count: 20, heights: 4 });
    expect(sizes(find(named([wall.slice(0, 9), wall.slice(9)]), { rule: 'id' }))).toEqual([[9, 11]]);
    expect(sizes(find(wall, { rule: 'height' }))[0].length).toBeGreaterThan(1);
  });
});

it.each([0, 1, 5])(
  'keeps apart two tanks and the round bund about them, shot over %d m of height',
  (heights) => {
    const tanks = [-7, 7].flatMap((x) =>
      ring(random, { count: 200, radius: 6, heights: 8, center: at(x, 0, 0) }),
    );
    expect(sizes(find([...tanks, ...ring(random, { count: 30, radius: 17, heights })]))).toEqual([
      [200],
      [30],
      [200],
    ]);
  },
);

it('keeps a tilted ring whole, wherever round it the shots fall', () => {
  const [cos, sin] = [Math.cos(0.35), Math.sin(0.35)];
  for (let job = 0; job < 300; job++) {
    const angles = times(12 + (job % 13), () => 2 * Math.PI * random());
    const points = angles.map((angle) =>
      at(5 * cos * Math.cos(angle), 5 * Math.sin(angle) + 0.004 * random(), 5 * sin * Math.cos(angle)),
    );
    expect(sizes(find(points))).toEqual([[points.length]]);
  }
});
