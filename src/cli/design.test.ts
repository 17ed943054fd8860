import { commandLine } from '../../test/command-line';
import { asText, axisText, simulateTunnel } from '../../test/simulate';
import CASES from '../../test/staking/cases.json';
import { at, checked, DESIGN, designed, onSite, ticked, withSetup } from '../../test/staking/jobs';
import { seededRandom } from '../math/random';
import { atOnce } from '../math/steps';
import { writeProjectFileInSteps } from '../storage/project-file';

const { run, json, refusal, fileOf } = commandLine();
const near = (values) => values.map((value) => expect.closeTo(value, 6));
const CIRCLE = ['design', '--center', '100,200,5', '--radius', '10'];
const SETUP = ['--station', '100,170,4', '--backsight', '50,170'];
const ringText = (east, name) =>
  asText(onSite(designed({ center: at(east, 200, 5) })).layout.setOut.points, (i) => `${name}-${i + 1}`, 8);

// Each quadrant, order, unit and shape comes up.
it.each([1, 6, 11, 12, 16, 23, 26, 29].map((i) => [CASES[i].name, CASES[i]]))(
  'agrees with the textbook formulas: %s',
  (_, { given: { order, ...given }, center, station, backsight, shot, point, ...known }) => {
    const flags = Object.entries({ ...given, center, station, backsight, parts: 5, check: '-' });
    const { secondCircle, checks } = json(
      [
        'design',
        ...flags.flatMap(([name, value]) => [`--${name}`, `${value}`]),
        order === 'northFirst' ? '--north-first' : '--east-first',
      ],
      `K1,${shot}\n`,
    );
    const { bearingDeg, angleDeg, distance, dz } = secondCircle.divisionPoints.find(
      ({ label }) => label === point,
    ).polar;
    const [{ radial, along, around, ...check }] = checks;
    expect([bearingDeg, angleDeg, distance, dz]).toEqual(near(known.bearingAngleDistanceDz));
    expect([radial, along, around, check.distance]).toEqual(near(known.radialAlongAroundDistance));
    expect(check).toMatchObject({ label: 'K1', nearest: point });
  },
);

it("takes the second circle's options", () => {
  const options =
    '--offset -1.5 --radius2 9 --parts 4 --start-from north --clockwise --prefix B --export txt';
  expect(
    run([...CIRCLE, ...options.split(' ')])
      .stdout.split('\n')
      .slice(0, 2),
  ).toEqual(['B1,100.000,209.000,3.500', 'B2,109.000,200.000,3.500']);
});

it('says that X is taken as east, until that is confirmed', () => {
  const { stdout, stderr } = run([...CIRCLE, ...SETUP, '--export', 'csv']);
  expect(stdout).toContain('P3,100.000,210.000,5.000,90°00′00″,0°00′00″,40.000,1.000');
  expect(stderr).toMatch(/X is taken as east.*--east-first/);
  expect(run([...CIRCLE, ...SETUP, '--east-first', '--json']).stderr).toBe('');
});

it('gives each check shot to the nearest ring of a fit, and keeps it out of that fit', () => {
  const text = `${ringText(100, 'A')}\n${ringText(150, 'B')}`;
  const checks = fileOf('checks.txt', 'K1 160.012 200 5.003\n');
  const { rings } = json(['fit', '-', ...SETUP, '--check', checks], text);
  expect(rings.map((ring) => ring.checks)).toMatchObject([
    [],
    [{ label: 'K1', nearest: 'P1', radial: expect.closeTo(0.012, 6), along: expect.closeTo(0.003, 6) }],
  ]);
  expect(rings[1].residuals).toHaveLength(8);
  expect(rings[0].secondCircle.divisionPoints[2].polar.angleDeg).toBeCloseTo(90, 6);
});

it('places a ring at a chainage, and refuses one off the axis', () => {
  const { axis } = simulateTunnel(seededRandom(1), 1, 101);
  const call = ['design', '--design-axis', fileOf('axis.csv', axisText(axis)), '--radius', '3', '--chainage'];
  const { x, y, z } = json([...call, '40']).secondCircle.divisionPoints[0];
  expect([x, y, z - 3]).toEqual(
    [axis[80].x, axis[80].y, axis[80].z].map((value) => expect.closeTo(value, 3)),
  );
  expect(refusal([...call, '50.01'])).toEqual([1, 'offAxis']);
});

it("gives a project file's design circle, with its station, ticks and check shots", () => {
  const project = checked(
    ticked(withSetup(designed(), at(100, 170, 4), at(50, 170)), DESIGN, 2),
    DESIGN,
    at(110, 200, 5),
  );
  const file = fileOf('job.json', atOnce(writeProjectFileInSteps)([project], null));
  const { secondCircle, checks } = json(['design', file]);
  expect(secondCircle.divisionPoints[2]).toMatchObject({ staked: true, polar: { distance: 40 } });
  expect(checks).toMatchObject([{ nearest: 'P1', distance: 0 }]);
});

it.each([
  [[...CIRCLE, '--station', '1,2,3', '--backsight', '1,2'], 2, 'stationOnBacksight'],
  [['fit', '-', '--station', '1,2,3', '--backsight', '1,2'], 2, 'stationOnBacksight'],
  [[...CIRCLE, '--station', '1,2,3'], 2, 'noSetup'],
  [[...CIRCLE, '--grade', '2'], 2, 'noBearing'],
  [[...CIRCLE, '--check', '-'], 1, 'noHeights'],
  [['design', '--radius', '3'], 2, 'noCenter'],
  [['design', '--center', '1,2,3'], 2, 'noRadius'],
])('refuses %j', (call, ...outcome) => {
  expect(refusal(call, 'ID,E,N\nA,110.5,200.5\nB,90.5,200.5\nC,100.5,210.5\n')).toEqual(outcome);
});
