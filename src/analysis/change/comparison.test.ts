import { formatOf } from '../../../test/results';
import { GRID, simulateCylinder, simulateRing, simulateTunnel } from '../../../test/simulate';
import { pileField } from '../../../test/simulator/sites';
import { compared, surveyed, withEarlier } from '../../../test/two-dates';
import { seededRandom } from '../../math/random';
import { atOnce } from '../../math/steps';
import { add, DEGREE, EAST, NORTH, scale } from '../../math/vector';
import { changeHeadline } from '../../presentation/change/change-headline';
import { swapPlan } from '../../project/axis-order';
import { convertUnit } from '../../project/convert';
import { chooseMatch, excludeEarlier, swapEarlier, withEarlierSurvey } from '../../project/earlier-surveys';
import { changeFitOptions, chooseKind, chooseShape } from '../../project/edit-objects';
import { setIncluded } from '../../project/edit-points';
import { refit } from '../compute';
import { wholeOf } from '../subject';
import { surveyOfProject } from './add-survey';
import { hasMoved, verdictOf } from './verdict';

let random;
beforeEach(() => void (random = seededRandom(7)));

const moved = (points, x, y = 0, z = 0) => points.map((point) => ({ ...point, ...add(point, { x, y, z }) }));
const ring = (options = {}) => simulateRing(random, { sigma: 0.001, ...options });
const changeIn = (project) => wholeOf(project).change;
const between = (now, earlier, edit) => changeIn(withEarlier(surveyed(now, edit), earlier));
function told(now, earlier) {
  const project = withEarlier(surveyed(now), earlier);
  return changeHeadline(wholeOf(project), changeIn(project), formatOf(project)).following;
}
const ofKind = (kind) => (project) => chooseKind(project, null, kind);
const expectMm = (value, mm, within = 1.5) => expect(Math.abs(1000 * value - mm)).toBeLessThanOrEqual(within);
const turned = (points, degrees) => {
  const [cos, sin] = [Math.cos(degrees * DEGREE), Math.sin(degrees * DEGREE)];
  return points.map(({ x, y, z }) => ({ x: cos * x - sin * y, y: sin * x + cos * y, z }));
};
/** `shape` gives the radius and the height at an angle from east. */
const shaped = (shape, count = 24) =>
  Array.from({ length: count }, (_, k) => {
    const angle = (2 * Math.PI * k) / count;
    const [radius, z] = shape(angle).map((value) => value + 0.001 * (random() - 0.5));
    return add(GRID, { x: radius * Math.cos(angle), y: radius * Math.sin(angle), z });
  });

describe('one ring', () => {
  it('gives the shift and the growth, now less earlier', () => {
    const { verdict, telling } = between(moved(ring({ radius: 5.008 }), 0.012, -0.005), ring());
    expect(verdict).toBe('moved');
    expectMm(telling.shift.vector.x, 12);
    expectMm(telling.shift.vector.y, -5);
    expectMm(telling.radius.size, 8);
  });

  it('puts the limit where the F test of the textbooks does', () => {
    // Residuals of ±2 mm on 12 even shots: s² = 48/9 mm², each centre has s²/6, and F(2, 18) at 95% is 3.5546.
    const zigzag = (from = 0) =>
      Array.from(
        { length: 12 },
        (_, k) => turned([{ x: 5 + 0.002 * (-1) ** k, y: 0, z: 0 }], from + 30 * k)[0],
      );
    const limit = Math.sqrt((2 * 3.5546 * 2 * 48) / 9 / 6) / 1000;
    expect(between(moved(zigzag(), limit), zigzag(15)).telling.shift.size95).toBeCloseTo(limit, 6);
    expect(between(moved(zigzag(), 0.99 * limit), zigzag(15)).verdict).toBe('none');
    expect(between(moved(zigzag(), 0, 1.01 * limit), zigzag(15)).verdict).toBe('moved');
  });

  it.each([3, 4, 12])('finds nothing between %i exact shots and themselves', (count) => {
    const exact = ring({ count, sigma: 0 });
    expect(between(exact, exact).verdict).toBe('none');
    expect(between(moved(exact, 0.1), exact).verdict).toBe('moved');
  });

  it('does not call a ring moved that was shot at another height', () => {
    const { verdict, telling } = between(moved(ring(), 0, 0, 2), ring());
    expect([verdict, telling.settlement, telling.face]).toEqual(['none', null, null]);
    expectMm(telling.further, 2000);
  });

  it('tells a new oval, and one that has only turned, from a shift', () => {
    const oval = (size, from = 0) => shaped((angle) => [5 + size * Math.cos(2 * (angle - from)), 0]);
    const grown = between(oval(0.005), oval(0.002));
    expect(grown.verdict).toBe('changed');
    expectMm(grown.telling.ovality.size, 12);
    const swung = between(oval(0.005, 1), oval(0.005));
    expect(swung.verdict).toBe('changed');
    expectMm(swung.telling.ovality.size, 0);
  });

  it('sees that the one side which was shot has moved, though the centre is in doubt', () => {
    const side = () => shaped(() => [10 + 0.004 * random(), 0], 48).slice(0, 14);
    const { verdict, telling } = between(moved(side(), 0.015), side());
    expect(verdict).toBe('changed');
    expectMm(telling.seenSide.size, 14, 3);
  });

  it("gives a tank's settlement as its mean, its tilt and a sag", () => {
    const sag = (angle) => (Math.abs(angle - Math.PI / 2) < 0.01 ? -0.04 : 0);
    const now = shaped((angle) => [20, -0.03 - 0.02 * Math.cos(angle) + sag(angle)], 16);
    const { verdict, telling } = between(
      now,
      shaped(() => [20, 0], 16),
      ofKind('tank'),
    );
    const { mean, tilt, uneven, stations } = telling.settlement;
    expect(verdict).toBe('alongAxis');
    expectMm(mean.size, -30 - 40 / 16, 0.5);
    expectMm(tilt.vector.x, 1, 0.05);
    expectMm(uneven.size, -40 * (1 - 3 / 16));
    expect(Math.cos(uneven.station.bearingDeg * DEGREE)).toBeCloseTo(1);
    expect(stations).toHaveLength(16);
  });

  it('sees a flange slide along its axis, and takes no notice on a tunnel ring', () => {
    const [now, earlier] = [moved(ring({ normal: EAST }), 0.02), ring({ normal: EAST })];
    const face = between(now, earlier, ofKind('flange'));
    expect(face.verdict).toBe('alongAxis');
    expectMm(Math.abs(face.telling.face.rise.size), 20);
    expect(between(now, earlier, ofKind('tunnel')).verdict).toBe('none');
  });

  it('compares cylinders across their axis', () => {
    const pipe = () => simulateCylinder(random, { count: 80, normal: NORTH });
    const { rings } = between(moved(pipe(), 0, 0.7, -0.01), pipe(), (project) =>
      chooseShape(project, null, 'cylinder'),
    );
    const { shift } = rings.find(({ now }) => now.fit.shape === 'cylinder');
    expectMm(shift.vector.z, -10);
    expectMm(shift.vector.y, 0);
  });

  it('sees a sphere sink', () => {
    const sphere = () =>
      [-3, 0.5, 3]
        .map((z) => z + random())
        .flatMap((z) => moved(ring({ radius: Math.sqrt(36 - z * z) }), 0, 0, z));
    const { verdict, rings } = between(moved(sphere(), 0, 0, -0.02), sphere(), (project) =>
      chooseShape(project, null, 'sphere'),
    );
    expect([verdict, rings.length]).toEqual(['alongAxis', 1]);
    expectMm(rings[0].face.rise.size, -20);
  });

  it("excludes the earlier survey's blunder, which hid the shift", () => {
    const earlier = ring();
    earlier[3] = add(earlier[3], scale(add(earlier[3], scale(GRID, -1)), 0.04));
    const project = withEarlier(surveyed(moved(ring(), 0.008)), earlier);
    expect(changeIn(project).telling.earlier.fit.verdict).toBe('checkPoints');
    expectMm(changeIn(excludeEarlier(project, [3])).telling.shift.vector.x, 8);
  });
});

describe('a dented wall that is shot at the same marks', () => {
  const again = (points) =>
    points.flatMap((point) => moved([point], ...[0, 0, 0].map(() => 0.003 * (random() - 0.5))));
  const shell = () =>
    shaped((angle) => [8 + 0.02 * Math.cos(3 * angle) + 0.02 * random(), 10 * random()], 200);

  it('shows a shift that is smaller than its dents', () => {
    const marks = ring({ sigma: 0.01 });
    const { verdict, telling } = between(again(moved(marks, 0.005)), again(marks));
    expect(verdict).toBe('moved');
    expectMm(telling.shift.vector.x, 5);
  });

  it('takes a new oval for no shift, though the floor hides a quarter', () => {
    const dents = Array.from({ length: 24 }, () => 0.03 * random());
    const lining = (oval) =>
      shaped((angle) => [3 + dents[Math.round(angle / DEGREE / 15)] + oval * Math.cos(2 * angle), 0]).slice(
        0,
        18,
      );
    const { verdict, telling } = between(lining(0.006), lining(0));
    expect(verdict).toBe('changed');
    expectMm(telling.oval.size, 6, 0.5);
  });

  it('shows that a shell has sunk, or leans about its middle', () => {
    const marks = shell();
    const sunk = between(again(moved(marks, 0, 0, -0.04)), marks);
    expect(sunk.verdict).toBe('alongAxis');
    expectMm(sunk.telling.face.rise.size, -40);
    const leaning = between(
      again(marks.flatMap((mark) => moved([mark], 0, 0.001 * (mark.z - GRID.z - 5)))),
      marks,
    );
    expect(leaning.verdict).toBe('changed');
    expectMm(leaning.objects[0].lean.vector.y, 1, 0.2);
  });
});

describe('"no change"', () => {
  const piles = (shift) =>
    [0, 1, 2, 3, 4, 5].flatMap((k) => moved(ring({ radius: 0.3 }), 3 * k + (k === 5 ? shift : 0)));

  it('is no good news over an edge that lies far lower, or a pile that is off its place', () => {
    expect(told(piles(0), piles(0))[0].tone).toBe('good');
    expect(told(piles(0.4), piles(0))[0]).toMatchObject({
      tone: 'info',
      detail: expect.stringMatching(/Not compared.*: 6\.$/),
    });
    expect(told(moved(ring(), 0, 0, -0.2), ring())[0]).toMatchObject({
      tone: 'info',
      detail: expect.stringMatching(/0\.(199|20[01]).m lower.*has sunk/),
    });
  });

  it('owns to the higher limit that many rings have', () => {
    // As in the F test above, with F(2, 18) = 6.3202 at 0.05 / 6: 4.74 mm, where one ring alone has 3.56 mm.
    const field = (from) =>
      Array.from(
        { length: 72 },
        (_, k) =>
          moved(
            turned([{ x: 0.5 + 0.002 * (-1) ** k, y: 0, z: 0 }], from + 30 * k),
            4 * Math.floor(k / 12),
          )[0],
      );
    expect(told(moved(field(0), 0.004), field(15))[0].detail).toMatch(
      /about 4\.7.mm or less.*past its own interval/,
    );
  });

  it('is doubted where the same file was given twice', () => {
    const shots = ring();
    expect(told(shots, [...shots].reverse())[1].title).toMatch(/very same shots/);
    expect(told(shots, ring())).toHaveLength(1);
  });
});

describe('a tower', () => {
  const tower = (heights, lean) =>
    heights.flatMap((z) => ring({ radius: 3 - 0.02 * z, center: add(GRID, { x: lean * z, y: 0, z }) }));

  it('is compared at the same heights, though it leans and tapers', () => {
    const { verdict, rings } = between(tower([3, 14, 27], 0.004), tower([0, 10, 20, 30], 0.004));
    expect([verdict, rings.length]).toEqual(['none', 3]);
    for (const { shift, radius } of rings) [shift, radius].forEach(({ size }) => expectMm(size, 0, 2));
  });

  it('gives the change in lean', () => {
    const { verdict, objects, rings } = between(tower([3, 14, 27], 0.005), tower([0, 10, 20, 30], 0.004));
    expect(verdict).toBe('moved');
    expectMm(objects[0].lean.vector.x, 1, 0.08);
    expectMm(rings[2].shift.vector.x, 27, 2);
  });

  it.each([2, 20])('is not moved by a height datum that is %i m off', (lift) => {
    const sections = () => tower([0, 10, 20, 30], 0.004);
    expect(between(sections(), moved(sections(), 0, 0, lift))).toMatchObject({
      grid: 'otherHeights',
      verdict: 'none',
    });
  });

  it('is carried to the height of a single earlier section', () => {
    const { verdict, rings } = between(tower([0, 10, 20, 30], 0.004), tower([17], 0.004));
    expect([verdict, rings.length]).toEqual(['none', 1]);
    expect(rings[0].shift.size95).toBeLessThan(0.004);
  });
});

describe('a tunnel', () => {
  const tunnel = () =>
    simulateTunnel(random, 30, 2).points.map((point, i) => ({
      ...point,
      label: `${(i >> 3) + 1}.${(i & 7) + 1}`,
    }));

  it('names the one ring that dropped, and leaves out those built since', () => {
    const now = tunnel().flatMap((point, i) => moved([point], 0, 0, i >> 3 === 9 ? -0.03 : 0));
    const { rings } = between(now, tunnel().slice(0, 160));
    expect(rings).toHaveLength(20);
    expect(rings.filter((each) => hasMoved(each, 20)).map((each) => each.now.ring.name)).toEqual(['10']);
  });

  it('does not pass over a ring that is no circle any more', () => {
    const now = tunnel().flatMap((point, i) => moved([point], 0, 0, i >> 3 === 9 ? -0.8 * (i % 2) : 0));
    expect(told(now, tunnel())[0]).toMatchObject({
      tone: 'info',
      detail: expect.stringMatching(/a sound fit: Ring 10/),
    });
  });

  it('gives the same after an edit as from scratch', () => {
    const project = withEarlier(surveyed(tunnel()), tunnel());
    const figures = (each) =>
      changeIn(each).rings.map(({ shift, radius }) => [shift.size, shift.size95, radius.size]);
    const before = figures(project);
    const edited = refit(setIncluded(project, [20], false), project.updatedAt);
    expect(figures(edited)).not.toEqual(before);
    expect(figures(edited)).toEqual(figures(JSON.parse(JSON.stringify(edited))));
  });
});

describe('a site', () => {
  const PLACES = { A: [0, 0, 5], B: [30, 4, 5], C: [11, 42, 7] };
  const farm = (names = 'ABC', labels = names) =>
    [...names].flatMap((name, k) => {
      const [x, y, radius] = PLACES[name];
      return ring({ radius, center: add(GRID, { x, y, z: 0 }) }).map((point) => ({
        ...point,
        ringColumn: labels[k] ?? null,
      }));
    });
  const matches = ({ objects }) =>
    objects.map(({ now, earlier, by }) => `${now.object.name} ${earlier?.object.name} ${by}`);

  it('is matched by name, and else by position', () => {
    expect(matches(between(farm(), farm('CA')))).toEqual(['A A name', 'B undefined null', 'C C name']);
    expect(matches(between(farm(), farm('ABC', 'XYZ')))).toEqual([
      'A X position',
      'B Y position',
      'C Z position',
    ]);
  });

  it('goes by position where two names have changed places', () => {
    const change = between(farm(), farm('ABC', 'BAC'));
    expect([change.verdict, ...matches(change)]).toEqual([
      'none',
      'A B position',
      'B A position',
      'C C name',
    ]);
  });

  it("takes the user's word, and gives it up again", () => {
    const project = withEarlier(surveyed(farm()), farm());
    const [{ id }, other] = [project.objects[0], project.earlierSurveys[0].objects[1].id];
    const chosen = chooseMatch(project, id, other);
    expect(matches(changeIn(chosen))).toEqual(['A B user', 'B undefined null', 'C C name']);
    expect(matches(changeIn(chooseMatch(chosen, id, null)))[0]).toBe('A undefined user');
    expect(matches(changeIn(chooseMatch(chosen, id, 'auto')))).toEqual(matches(changeIn(project)));
  });

  it('notices that everything has gone one way', () => {
    expectMm(between(moved(farm(), 0.03, 0.04), farm()).commonShift, 50);
  });

  it('notices that everything has turned about a station, and not one tank alone', () => {
    const local = () => moved(farm(), -GRID.x - 14, -GRID.y - 15);
    expect(between(turned(local(), 0.05), local()).commonShift).toBeGreaterThan(0.015);
    const one = farm().flatMap((point) => moved([point], point.ringColumn === 'C' ? 0.03 : 0));
    expect(between(one, farm())).toMatchObject({ verdict: 'moved', commonShift: null });
  });

  it('finds one moved pile among 200 of three to six shots', () => {
    const { shots, objects } = pileField(3, 200);
    const own = new Set(objects[77].rings.flat());
    const again = shots.flatMap((shot) =>
      moved([shot], 0.002 * random() + (own.has(shot.label) ? 0.05 : 0) - 0.001),
    );
    const { rings } = between(again, shots);
    const found = rings.filter((each) => hasMoved(each, rings.length));
    expect(found.length).toBeGreaterThan(0);
    expect(found.every(({ now }) => own.has(now.points[0].label))).toBe(true);
  });

  it('is matched by its layout on another grid, with no shift', () => {
    const change = between(farm(), turned(moved(farm('CBA', []), -GRID.x, -GRID.y, 50), 40));
    expect([change.grid, change.verdict, change.rings.length]).toEqual(['other', 'none', 3]);
    expect(change.rings.map(({ shift, settlement }) => shift ?? settlement)).toEqual([null, null, null]);
  });
});

describe('grids and units', () => {
  it.each([
    ['other', (points) => moved(points, 3, 2)],
    ['otherHeights', (points) => moved(points, 0, 0, 100)],
    ['swapped', (points) => points.map(swapPlan)],
  ])('says %s, and still compares the radius', (grid, regrid) => {
    const change = between(ring({ radius: 5.02 }), regrid(ring()));
    expect([change.grid, change.verdict, change.telling.shift]).toEqual([grid, 'changed', null]);
    expectMm(change.telling.radius.size, 20);
  });

  it('swaps east and north in the earlier survey alone', () => {
    const project = withEarlier(surveyed(moved(ring(), 0.01)), ring().map(swapPlan));
    expectMm(changeIn(swapEarlier(project)).telling.shift.vector.x, 10);
  });

  it('asks whether a ring of quite another size is the same one', () => {
    expect(told(ring({ radius: 7 }), moved(ring(), 40))[1].title).toBe('Is it the same wall?');
  });

  it('converts a survey in feet, and names feet that nobody stated', () => {
    const inFeet = ring().map((point) => scale(point, 1 / 0.3048));
    expectMm(
      changeIn(withEarlier(surveyed(moved(ring(), 0.01)), inFeet, { unit: 'ft' })).telling.shift.vector.x,
      10,
    );
    expect(compared(ring(), inFeet)).toMatchObject({ grid: { likelyUnit: 'ft' }, objects: [{ rings: [] }] });
  });

  it('keeps its figures when the project is converted', () => {
    const project = withEarlier(surveyed(moved(ring(), 0.01)), ring());
    const [inMetres, inFeet] = [project, convertUnit(project, 'ft')].map(
      (each) => changeIn(each).telling.shift,
    );
    expect(0.3048 * inFeet.size).toBeCloseTo(inMetres.size, 6);
    expect(0.3048 * inFeet.size95).toBeCloseTo(inMetres.size95, 6);
  });

  it("keeps another project's unit and target offset apart from its own", () => {
    const offset = (project) => changeFitOptions(project, null, { radialOffset: 0.04 });
    const [project, source] = [surveyed(ring()), convertUnit(surveyed(ring({ radius: 4.96 }), offset), 'mm')];
    const { objects } = changeIn(withEarlierSurvey(project, atOnce(surveyOfProject)(source, project)));
    expect([verdictOf(objects[0]), objects[0].rings.length]).toEqual(['none', 1]);
  });
});
