import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { contentOf, csvRows, firstObject, formatOf, headline } from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { stackText, sweptTankText } from '../../../test/trades';
import { DEGREE } from '../../math/vector';
import { nearestMark } from '../../presentation/plots/plot';
import { buildScene } from '../../presentation/scene/scene';
import { unrolledFigure } from '../../presentation/trades/unrolled-shell';
import { wallColours } from '../../presentation/trades/wall-colours';
import { convertUnit } from '../../project/convert';
import { editRings } from '../../project/edit-objects';
import { evaluate } from '../evaluate';
import { wholeOf } from '../subject';

const tankOf = (text, design, more = {}) => projectFromText(text, { kind: 'tank', design, ...more });
const told = (project) =>
  headline(project)
    .carried.map(({ title, detail }) => `${title}. ${detail}`)
    .join('\n');
const trueRate = ({ bearingDeg }) => 1 + 2 * Math.sin(bearingDeg * DEGREE);
/** As the swept tank, in three rings with a wave of 10 mm. */
const IN_RINGS = stackText(
  [0, 1, 2].map((k) => ({
    east: 0.01 * k,
    radius: 15 + 0.005 * k,
    bulge: (bearing) => 0.01 * Math.cos(3 * bearing),
  })),
  5,
);

describe('plumbness', () => {
  it.each([
    ['rings', IN_RINGS, 12, 0.01],
    ['a sweep', sweptTankText(1500), 10, 0.25],
    ['a scan', sweptTankText(10_000), 10, 0.1],
  ])('is lean and flare together, from %s', (_, text, count, slack) => {
    const { stations } = firstObject(tankOf(text)).wall.plumbness;
    expect(stations).toHaveLength(count);
    expect(
      Math.max(...stations.map((station) => Math.abs(station.perMille - trueRate(station)))),
    ).toBeLessThan(slack);
  });

  it('fails beside the verdict where the lean alone would not', () => {
    const project = tankOf(IN_RINGS, { leanTolerance: 2.1, plumbTolerance: 2.1 });
    expect(told(project)).toContain('The wall is too far out of plumb. It is over 2.1 mm/m at station 1.4.');
    expect(firstObject(project)).toMatchObject({ isOutside: true, lean: { mark: 'tooClose' } });
  });

  it('gives nothing where the wall was not seen, and says so', () => {
    const project = tankOf(sweptTankText(1500, { arcDeg: 170 }), { plumbTolerance: 5 });
    expect(
      csvRows('plumbness', project)
        .map(({ Station }) => Station)
        .join(),
    ).toBe('1,2,3,4,5');
    expect(told(project)).toContain('Plumbness is not checked at 5 stations');
  });
});

describe('courses', () => {
  it('holds each ring to its own tolerance', () => {
    const tank = tankOf(IN_RINGS, { radius: 15, radialTolerance: 0.03 });
    const project = editRings(tank, tank.objects[0].rings[0].id, () => ({ radialTolerance: 0.008 }));
    expect(
      csvRows('courses', project).map((row) =>
        [row['Lowest mm'], row['Highest mm'], row['Allowed mm'], row.Remark].join(),
      ),
    ).toEqual(['-10.0,10.0,8.0,Outside tolerance', '-5.0,15.0,30.0,', '0.0,20.0,30.0,']);
    expect(csvRows('stations', project).find(({ Station }) => Station === '1.3')).toMatchObject({
      'C1 mm': '-10.0',
      'C2 mm': '-5.0',
      'C3 mm': '0.0',
    });
    expect(told(project)).toContain('Course 1. Allowed: ± 8.0 mm radially.');
  });

  it('cuts a swept wall at the given heights, in any order and unit', () => {
    const tank = tankOf(sweptTankText(3000), { radialTolerance: 0.05 });
    const courses = [
      { top: 57, tolerance: 0.02 },
      { top: 53, tolerance: 0.025 },
    ];
    const project = editRings(tank, null, () => ({ courses }));
    expect(contentOf('results', tank)).toContain('Give the heights of the courses');
    expect([firstObject(tank).isOutside, firstObject(project).isOutside]).toEqual([false, true]);
    expect(told(project)).toContain('Allowed: ± 20.0 mm radially.');
    for (const each of [project, convertUnit(project, 'ft')])
      expect(firstObject(each).wall.courses.map(({ mark }) => mark)).toEqual(['within', 'outside', 'within']);
  });
});

describe('the unrolled shell', () => {
  const project = tankOf(sweptTankText(3000, { arcDeg: 270 }));
  const subject = wholeOf(project);
  const deepest = subject.wall.tiles.reduce((most, tile) =>
    tile.shot.deviation < most.shot.deviation ? tile : most,
  );

  it('has the dent in its place, picks its shot, and is blank where nothing was shot', () => {
    expect([deepest.fromDeg, deepest.low]).toEqual([expect.closeTo(198, -1.2), expect.closeTo(54.8, -0.1)]);
    const [plot] = unrolledFigure(subject.wall, formatOf(project)).plots();
    const mark = plot.marks.find(({ key }) => key === deepest.shot.point.id);
    const edge = Math.max(...plot.marks.map(({ x }) => x));
    expect([
      nearestMark(plot, { x: mark.x + 1, y: mark.y - 1 }, 24),
      nearestMark(plot, { x: edge + 10, y: mark.y }, 24),
    ]).toEqual([mark, null]);
    expect(subject.wall.tiles.filter(({ fromDeg }) => fromDeg > 271 && fromDeg < 350)).toEqual([]);
  });

  it('gives each station of a ring one patch', () =>
    expect(firstObject(tankOf(IN_RINGS)).wall.tiles).toHaveLength(36));

  it('lends its colours to the 3D view, for a tank alone', () => {
    const { inks } = wallColours(subject, formatOf(project));
    expect(inks.get(deepest.shot.point)).toBe('in3');
    expect(buildScene(subject, false, inks).layers.map(({ ink }) => ink)).toEqual(
      expect.arrayContaining(['in1', 'even', 'out1']),
    );
    expect(wallColours(wholeOf(projectFromText(IN_RINGS, { kind: 'circle' })), formatOf(project))).toBeNull();
  });
});

describeWithReferenceData('real tanks', () => {
  it.each(['one-a', 'one-b', 'two'])(
    '%s has a plumbness that a standing tank can have, and no settlement from its wall',
    (name) => {
      const project = tankOf(referenceText(`tanks/${name}.txt`));
      for (const { wall, sound } of evaluate(project).objects) {
        expect(Math.abs(wall.plumbness.worst.perMille)).toBeLessThan(20);
        expect(sound[0].settlement).toBeNull();
      }
      expect(contentOf('html', project)).not.toMatch(/NaN|undefined|Infinity/);
    },
  );
});
