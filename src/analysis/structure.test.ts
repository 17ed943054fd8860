import { nistCircles, nistSet, publishedRows, tunnelRings } from '../../test/accuracy/published';
import { describeWithReferenceData, referenceText } from '../../test/reference-data';
import {
  asShots,
  asText,
  GRID,
  NOW,
  projectFromText,
  simulateCylinder,
  simulateRing,
  simulateTunnel,
} from '../../test/simulate';
import { fitCylinder } from '../fitting/fit-cylinder';
import { seededRandom } from '../math/random';
import { add, along, cross, DEGREE, distance, dot, length, subtract, UP } from '../math/vector';
import { readDesignAxis } from '../formats/reading/read-design-axis';
import { compute, hasCurrentResult, refit } from './compute';
import { convertUnit } from '../project/convert';
import { deviationFromAxis } from './design-axis/deviation';
import { compareWithDesign } from './design-comparison';
import { setIncluded } from '../project/edit-points';
import { changeRing, changeSetOut, withSplitRule, flipRing, movePoints } from '../project/edit-rings';
import { evaluate } from './evaluate';
import { leanOf } from './lean';
import { DEFAULT_FIT_OPTIONS } from '../project/project';
import { formOf, settlementOf } from './ring-form';

const stack = (count = 8, rings = 3, options = {}) => {
  const random = seededRandom(1);
  return Array.from({ length: rings }, (_, k) =>
    simulateRing(random, { ...options, count, center: add(GRID, { x: 0.01 * k, y: 0, z: 3 * k }) }),
  ).flat();
};
const sizes = (project) => evaluate(project).rings.map(({ points }) => points.length);
const only = (project) => evaluate(project).rings[0];
const shaped = (shape, count = 16) =>
  projectFromText(
    asText(
      Array.from({ length: count }, (_, k) => {
        const bearing = (k * 360 * DEGREE) / count + 1e-6;
        const [radius, z] = shape(bearing);
        return { x: radius * Math.sin(bearing), y: radius * Math.cos(bearing), z };
      }),
      undefined,
      8,
    ),
  );

describe('splitting', () => {
  it.each([
    ['id', (i) => `${(i >> 3) + 1}.${i & 7}`],
    ['id', (i) => `R${(i >> 3) + 11}-${i & 7}`],
    ['id', (i) => `${(i >> 3) + 1}2${i & 7}`],
    ['height', (i) => i + 1],
  ])('finds three rings by %s', (basis, labelOf) => {
    const project = projectFromText(asText(stack(), labelOf));
    expect([project.split.basis, project.split.shape, sizes(project)]).toEqual([basis, 'upright', [8, 8, 8]]);
  });

  it.each([
    ['Code', 'code'],
    ['Ring', 'column'],
  ])('splits by a %s column', (heading, basis) => {
    const rows = asText(stack())
      .split('\n')
      .map((line, i) => `${line},${'ABC'[i >> 3]}`);
    expect(projectFromText([`ID,E,N,H,${heading}`, ...rows].join('\n')).split.basis).toBe(basis);
  });

  it('is not misled by running numbers, in small rings or large', () => {
    expect(sizes(projectFromText(asText(stack(100), (i) => i + 1)))).toEqual([100, 100, 100]);
    expect(sizes(projectFromText(asText(stack(3000), (i) => i + 1)))).toEqual([3000, 3000, 3000]);
  });

  it('splits a tunnel without ring numbers along its axis, with every normal the same way', () => {
    const project = projectFromText(asText(simulateTunnel(seededRandom(1), 20).points));
    expect([project.split.basis, project.rings.length]).toEqual(['axis', 20]);
    const [first, ...rest] = evaluate(project).rings.map(({ fit }) => fit.normal);
    expect(rest.every((normal) => dot(normal, first) > 0.99)).toBe(true);
  });

  it('splits a long tunnel, whose points also lie near one huge circle', () => {
    expect(projectFromText(simulateTunnel(seededRandom(1), 1000).text).rings).toHaveLength(1000);
  });

  it.each([
    [3, {}],
    [8, { arcDeg: 70 }],
    [8, { heights: 1 }],
  ])('splits by ID rings of %d points with %j', (count, options) => {
    expect(
      sizes(projectFromText(asText(stack(count, 3, options), (i) => `${Math.floor(i / count)}.${i}`))),
    ).toEqual([count, count, count]);
  });

  it('leaves one ring whole, whatever its IDs suggest', () => {
    const oval = simulateRing(seededRandom(1), { count: 32 }).map((point) => ({
      ...point,
      x: GRID.x + 1.004 * (point.x - GRID.x),
    }));
    for (const labelOf of [(i) => `${i >> 3}.${i}`, (i) => `${i >> 4}.${i}`, (i) => `${i % 2}.${i}`])
      expect(sizes(projectFromText(asText(oval, labelOf)))).toEqual([32]);
  });

  it('gives a station a ring of its own, which fails without stopping the rest', () => {
    const project = projectFromText(
      `${asText(stack(), (i) => `${(i >> 3) + 1}.${i}`)}\nSTN,500050,6000050,99`,
    );
    expect(evaluate(project).rings.map(({ ok }) => ok)).toEqual([true, true, true, false]);
    expect(leanOf(project).shift).toBeCloseTo(0.02, 2);
  });

  it('keeps names through a new Compute, moves points, and undoes the split', () => {
    const project = projectFromText(asText(stack()));
    const [first, second] = project.rings;
    expect(compute(changeRing(project, first.key, { name: 'Base' }), NOW).rings[0].name).toBe('Base');
    expect(sizes(compute(movePoints(project, [0], second.key), NOW))).toEqual([7, 9, 8]);
    expect(sizes(compute(withSplitRule(project, 'one'), NOW))).toEqual([24]);
  });

  it('refits only the ring of an excluded point, and nothing for a set-out option', () => {
    const project = projectFromText(asText(stack()));
    const kept = (edited) => evaluate(edited).rings.map(({ fit }, i) => fit === fits[i]);
    const fits = evaluate(project).rings.map(({ fit }) => fit);
    expect(kept(changeSetOut(project, project.rings[0].key, { offset: 1 }))).toEqual([true, true, true]);
    expect(kept(refit(setIncluded(project, [9], false), NOW))).toEqual([true, false, true]);
  });
});

describe('setting out', () => {
  const base = projectFromText('A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5');
  const firstTwo = (project) =>
    only(project)
      .setOut.points.slice(0, 2)
      .map(({ label, x, y, z }) => `${label} ${[x, y, z].map((value) => +value.toFixed(3))}`)
      .join(' ');

  it.each([
    [{}, 'P1 13,20,5 P2 10,23,5'],
    [{ clockwise: true }, 'P1 13,20,5 P2 10,17,5'],
    [{ startFrom: 'north', clockwise: true, startAngleDeg: 90 }, 'P1 13,20,5 P2 10,17,5'],
    [{ startFrom: { pointId: 2 } }, 'P1 7,20,5 P2 10,17,5'],
    [{ straddle: true, radius: Math.SQRT2, prefix: 'B', firstNumber: 7 }, 'B7 11,21,5 B8 9,21,5'],
  ])('follows %j', (change, expected) =>
    expect(firstTwo(changeSetOut(base, 0, { parts: 4, ...change }))).toBe(expected),
  );

  it('reverses the offset on Flip, and gives the chord', () => {
    const { setOut } = only(flipRing(changeSetOut(base, 0, { offset: 2, parts: 6 }), 0));
    expect([setOut.circle.center.z, setOut.chord]).toEqual([3, expect.closeTo(3, 12)]);
  });

  it("keeps an upright ring's side through refits, at the bearing where the default rule flips", () => {
    for (let seed = 0; seed < 30; seed++) {
      const project = projectFromText(
        asText(
          simulateRing(seededRandom(seed), {
            normal: { x: Math.sin(97 * DEGREE), y: Math.cos(97 * DEGREE), z: 0 },
          }),
        ),
      );
      expect(
        dot(only(refit(setIncluded(project, [0, 1, 2], false), NOW)).fit.normal, only(project).fit.normal),
      ).toBeGreaterThan(0.99);
    }
  });

  it('gives the list no radius that a stray has moved', () => {
    const points = simulateRing(seededRandom(1));
    expect(
      [points, [...points, add(GRID, { x: 90, y: 0, z: 0 })]].map(
        (each) => projectFromText(asText(each)).result.radius,
      ),
    ).toEqual([expect.closeTo(5, 2), null]);
  });

  it('knows when the points have changed since Compute', () => {
    expect([base, setIncluded(base, [1], false), convertUnit(base, 'mm')].map(hasCurrentResult)).toEqual([
      true,
      false,
      false,
    ]);
    expect(only(convertUnit(changeSetOut(base, 0, { offset: 1 }), 'mm')).setOut.circle).toMatchObject({
      radius: 3000,
      center: { z: 6000 },
    });
  });
});

describe('form and design', () => {
  it('measures ovality and its direction', () => {
    const { ovality, roundness } = formOf(
      only(shaped((bearing) => [10 + 0.01 * Math.cos(2 * (bearing - 45 * DEGREE)), 0])),
    );
    expect([ovality.largestDiameter, ovality.smallestDiameter, roundness]).toEqual(
      [20.02, 19.98, 0.02].map((value) => expect.closeTo(value, 5)),
    );
    expect(ovality.direction.x).toBeCloseTo(ovality.direction.y, 4);
  });

  it('parts settlement into the rigid tilt, U and S', () => {
    const { amplitude, lowBearingDeg, stations } = settlementOf(
      only(
        shaped((bearing) => [10, -0.02 * Math.cos(bearing - 60 * DEGREE) + 0.004 * Math.cos(2 * bearing)], 8),
      ),
    );
    expect([amplitude, lowBearingDeg]).toEqual([expect.closeTo(0.02, 6), expect.closeTo(60, 3)]);
    expect(stations.slice(0, 3).flatMap(({ u, s }) => [u, s])).toEqual(
      [0.004, 0.004, 0, 0, -0.004, -0.004].map((value) => expect.closeTo(value, 6)),
    );
  });

  it('judges points against the design circle', () => {
    const project = changeRing(
      shaped(() => [10, 0]),
      0,
      { designCenter: { x: 0.02, y: 0, z: 0 } },
    );
    const compared = (radialTolerance) =>
      compareWithDesign(only(project), { ...project.design, radius: 9.99, radialTolerance });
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

  it('marks a blunder on a cylinder, and calls a cloud no cylinder', () => {
    const points = simulateCylinder(seededRandom(1), { count: 40 });
    const moved = points.with(5, along(points[5], { ...subtract(points[5], GRID), z: 0 }, 0.08));
    expect(fitCylinder(asShots(points), DEFAULT_FIT_OPTIONS).fit.verdict).toBe('good');
    expect(fitCylinder(asShots(moved), DEFAULT_FIT_OPTIONS).fit.suspects).toEqual([5]);
    expect(
      fitCylinder(asShots([...points, add(GRID, { x: 30, y: 0, z: 0 })]), DEFAULT_FIT_OPTIONS).fit.suspects,
    ).toEqual([40]);
    expect(
      fitCylinder(asShots(simulateCylinder(seededRandom(1), { count: 60, sigma: 0.4 })), DEFAULT_FIT_OPTIONS)
        .fit.verdict,
    ).toBe('notACylinder');
  });
});

describeWithReferenceData('published structures', () => {
  it('finds five rings in the chimney, and its lean', () => {
    const project = projectFromText(referenceText('rings/chimney.csv'));
    expect(project.rings).toHaveLength(5);
    expect(Math.abs(leanOf(project).shift - 0.127)).toBeLessThan(0.002);
    expect(Math.abs(leanOf(project).bearingDeg - 92.5)).toBeLessThan(1);
    expect(evaluate(project).rings.map(({ fit }) => fit.normal)).toEqual(Array(5).fill(UP));
  });

  it('gives the published centres, chainages and deviations of 108 tunnel rings within 1.5 mm', () => {
    const project = projectFromText(referenceText('rings/tunnel-points.csv'));
    const design = {
      ...project.design,
      axis: readDesignAxis(Buffer.from(referenceText('rings/tunnel-design-axis.csv'))).stations,
    };
    expect(project.rings).toHaveLength(108);
    tunnelRings().forEach((published, i) => {
      const result = evaluate(project).rings[i];
      const { axis } = compareWithDesign(result, design);
      const errors = [
        distance(result.fit.center, published.center),
        ...['chainage', 'horizontal', 'vertical'].map((key) => Math.abs(axis[key] - published[key])),
      ];
      expect(Math.max(...errors)).toBeLessThan(0.0015);
      expect(dot(result.fit.normal, evaluate(project).rings[Math.max(0, i - 1)].fit.normal)).toBeGreaterThan(
        0.9,
      );
    });
  });

  it('gives the published radii of the prism rings within 0.5 mm', () => {
    const { rings } = evaluate(projectFromText(referenceText('rings/prism-points.csv')));
    expect(rings).toHaveLength(46);
    publishedRows('prism-published').forEach((row, i) =>
      expect(Math.abs(rings[i].fit.radius - row[7])).toBeLessThan(0.0005),
    );
  });

  it('splits no NIST set and no single real ring', () => {
    const chimney = referenceText('rings/chimney.csv').split('\n');
    const sections = [...'12345'].map((digit) => chimney.filter((line) => line.startsWith(digit)).join('\n'));
    for (const text of [
      ...sections,
      ...[...nistCircles(), ...tunnelRings()].map(({ points }) => asText(points, (i) => i + 1, 5)),
    ])
      expect(projectFromText(text).rings).toHaveLength(1);
  });

  it("agrees with NIST's cyl4 within 1e-8", () => {
    const { points, center, normal, radius } = nistSet('cyl4');
    const { fit } = fitCylinder(asShots(points), DEFAULT_FIT_OPTIONS);
    for (const error of [
      Math.abs(fit.radius - radius),
      length(cross(fit.normal, normal)),
      length(cross(subtract(center, fit.center), fit.normal)),
    ])
      expect(error).toBeLessThan(1e-8);
  });
});
