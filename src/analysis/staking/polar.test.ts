import * as fc from 'fast-check';
import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { csvRows, formatOf } from '../../../test/results';
import { asText, projectFromText } from '../../../test/simulate';
import CASES from '../../../test/staking/cases.json';
import { at, checked, DESIGN, designed, onSite, withSetup } from '../../../test/staking/jobs';
import { readText } from '../../formats/reading/read-points';
import { DEGREE, dot } from '../../math/vector';
import { fromColumns } from '../../project/axis-order';
import { flip } from '../../project/edit-objects';
import { changePoints } from '../../project/edit-points';
import { changeLayout } from '../../project/edit-staking';
import { polarOf, setupOf } from './polar';

const near = (values, digits = 6) => values.map((value) => expect.closeTo(value, digits));

describe.each(CASES.map((each) => [each.name, each]))('the textbook formulas: %s', (_, known) => {
  const { order: axisOrder, unit, radius, bearing, grade } = known.given;
  const place = (columns) => fromColumns([...columns, null], axisOrder);
  const facing = bearing && { placing: 'facing', bearingDeg: bearing, gradePercent: grade };
  const design = designed({ center: place(known.center), radius, ...facing }, { unit, axisOrder });

  function fitted() {
    const { points, circle } = onSite(design).layout.setOut;
    const project = projectFromText(asText(points, undefined, 9), { unit, axisOrder });
    return dot(onSite(project, null).layout.fit.normal, circle.normal) > 0 ? project : flip(project, null);
  }

  it.each([
    ['a design circle', () => design, DESIGN],
    ['a fitted ring', fitted, null],
  ])('agree for %s', (_, make, scope) => {
    const divided = changeLayout(make(), scope, { parts: 5 });
    const project = checked(
      withSetup(divided, place(known.station), place(known.backsight)),
      scope,
      place(known.shot),
    );
    const { setup, checks } = onSite(project, scope);
    const [{ nearest, radial, along, around, distance: off }] = checks;
    const { bearingDeg, angleDeg, distance, dz } = polarOf(setup, nearest);
    expect(nearest.label).toBe(known.point);
    expect([bearingDeg, angleDeg, distance, dz]).toEqual(near(known.bearingAngleDistanceDz));
    expect([radial, along, around, off]).toEqual(near(known.radialAlongAroundDistance));

    const rowIn = (angleUnit) =>
      csvRows('polar', project, { scope, angleUnit }).find(({ ID }) => ID === known.point);
    const row = { ...rowIn('deg'), ...rowIn('gon') };
    expect(['Bearing DMS', 'Angle DMS', 'Bearing gon', 'Angle gon'].map((name) => row[name])).toEqual(
      known.printed,
    );
  });
});

it('reaches the point by turning the angle clockwise from the backsight', () => {
  const coordinate = fc.integer({ min: -500_000, max: 500_000 }).map((value) => value / 1000);
  const anywhere = fc.record({ x: coordinate, y: coordinate, z: coordinate });
  fc.assert(
    fc.property(anywhere, anywhere, anywhere, (station, backsight, point) => {
      const [east, north] = [backsight.x - station.x, backsight.y - station.y];
      fc.pre(Math.hypot(east, north) > 0.1 && (point.x !== station.x || point.y !== station.y));
      const { angleDeg, distance, dz } = polarOf(setupOf(withSetup(designed(), station, backsight)), point);
      const [cos, sin] = [Math.cos, Math.sin].map(
        (of) => (of(angleDeg * DEGREE) * distance) / Math.hypot(east, north),
      );
      expect(angleDeg >= 0 && angleDeg < 360).toBe(true);
      expect([
        station.x + east * cos + north * sin,
        station.y + north * cos - east * sin,
        station.z + dz,
      ]).toEqual(near([point.x, point.y, point.z]));
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each([
  ['m', 0, 'onBacksight'],
  ['m', 0.004, 'onBacksight'],
  ['mm', 4, 'onBacksight'],
  ['m', 4, undefined],
])('in %s, a backsight %d from the station gives %s', (unit, gap, problem) => {
  expect(setupOf(withSetup(designed({}, { unit }), at(1, 2, 3), at(1 + gap, 2, 9))).problem).toBe(problem);
});

it('gives a point on the station no direction, and no height difference without a height', () => {
  const project = withSetup(designed(), at(110, 200), at(0, 0));
  const { setup, layout } = onSite(project);
  expect(polarOf(setup, layout.setOut.points[0])).toEqual({
    bearingDeg: null,
    angleDeg: null,
    distance: 0,
    dz: null,
  });
  expect(csvRows('polar', project, { scope: DESIGN })[0]).toMatchObject({
    'Angle DMS': '',
    Remark: 'On the station',
  });
});

it('refuses a picked station whose point has since been corrected', () => {
  const surveyed = projectFromText('A 1 0 0\nB 0 1 0\nC -1 0 0\nD 0 -1 0');
  const project = withSetup(surveyed, { ...at(1, 0, 0), label: 'A' }, at(9, 9));
  expect(setupOf(project).ok).toBe(true);
  expect(setupOf(changePoints(project, [0], { x: 1.002 }))).toEqual({
    ok: false,
    problem: 'changed',
    of: 'station',
  });
});

describeWithReferenceData('a real field book', () => {
  it("gives back the angles that were turned, from the controller's own coordinates", () => {
    const { points } = readText(referenceText('formats/survce_coordinates.csv'));
    const named = (name) => points.find(({ label }) => label === name);
    const project = withSetup(designed(), named('1'), named('G1'));
    const turned = [
      ...referenceText('formats/survce.rw5').matchAll(/^SS,OP1,FP(\d+),AR(\d+)\.(\d\d)(\d\d)/gm),
    ];
    expect(turned).toHaveLength(3);
    for (const [, name, degrees, minutes, seconds] of turned)
      expect(formatOf(project).direction(polarOf(setupOf(project), named(name)).angleDeg)).toBe(
        `${degrees}°${minutes}′${seconds}″`,
      );
  });
});
