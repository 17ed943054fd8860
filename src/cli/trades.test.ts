import { commandLine } from '../../test/command-line';
import { describeWithReferenceData, referencePath } from '../../test/reference-data';
import {
  boltHoles,
  BOWED_TOWER,
  evenly,
  flangePairText,
  linesOf,
  settled,
  shotsRound,
  sweptTankText,
} from '../../test/trades';

const { run, json, refusal } = commandLine();
const LEVELS = '1,10.012\n2,10.008\n3,9.997\n4,9.990\n5,9.994\n6,10.001\n7,10.003\n8,10.010';

describeWithReferenceData('the published settlement example', () => {
  it('agrees to its printed digits', () => {
    const shell = '--diameter 120 --height 40 --yield 34000 --modulus 29000000'.split(' ');
    const { cosine, r2, stations, maxS, allowableS } = json([
      'levels',
      referencePath('tanks/levels-16.csv'),
      ...shell,
    ]).settlement;
    const inches = (decimals) => (feet) => (12 * feet).toFixed(decimals);
    expect([...[cosine.a, cosine.b, cosine.c].map(inches(6)), r2.toFixed(6)]).toEqual([
      '-1.146875',
      '-0.331822',
      '-0.408270',
      '0.616709',
    ]);
    expect([stations[8].u, maxS, allowableS].map(inches(3))).toEqual(['0.815', '0.645', '1.074']);
  });
});

it('writes a list of levels as text, CSV and a report', () => {
  const written = (...more) => run(['levels', '-', '--diameter', '20', ...more], LEVELS).stdout;
  expect(written()).toMatch(/Largest S: .* mm[^]*Give the shell height, yield strength and modulus/);
  expect(written('--export', 'settlement').split('\r\n')[3]).toMatch(/^3,90.00,9.997,/);
  expect(written('--export', 'html', '--job', 'J7')).toMatch(/J7[^]*Settlement and its cosine/);
});

it.each([
  [[], LEVELS, [2, 'noDiameter']],
  [['--diameter', '20', '--unit', 'mm'], LEVELS, [1, 'unlikelyDiameter']],
  [['--diameter', '20'], LEVELS.replace('9.997', '99.97'), [1, 'unlikelyElevations']],
  [['--diameter', '20'], '1,1\n2,1', [1, 'tooFewStations']],
  [['--diameter', '20'], `${LEVELS}\n9,oops`, [1, 'notALevel']],
])('refuses levels with %j', (args, text, refused) =>
  expect(refusal(['levels', '-', ...args], text)).toEqual(refused),
);

it('gives a plain circle its settlement in the JSON', () => {
  const shell = '--height 12 --yield 235 --modulus 200000'.split(' ');
  const { settlement } = json(['fit', '-', ...shell], linesOf(shotsRound(evenly(16), { height: settled })))
    .rings[0];
  expect(settlement).toMatchObject({
    amplitude: expect.closeTo(0.02, 5),
    allowableS: expect.closeTo(0.01869, 5),
    curvatureRatio: null,
  });
});

describeWithReferenceData('the published minimum zones', () => {
  it.each([
    [24, '0.03823094'],
    [39, '0.00853746'],
    [100, '0.95741995'],
  ])('agree for %d points', (count, zone) =>
    expect(
      json(['fit', referencePath(`rings/roundness-${count}.csv`)]).rings[0].form.minimumZone.toFixed(8),
    ).toBe(zone),
  );
});

it('fails a hole that is 4 mm along its circle', () => {
  const args = ['fit', '-', '--holes', '12', '--position-tolerance', '0.003'];
  const text = linesOf(boltHoles(12, { moved: { 4: [0, 0.004] } }));
  expect(json(args, text).rings[0].holes.filter(({ within }) => !within)).toMatchObject([{ label: 'S5' }]);
  expect(run(args, text).stdout).toContain('A hole is outside your tolerance. S5');
});

it('gives the alignment of two flanges', () => {
  expect(
    json(['fit', '-', '--kind', 'flange', '--offset-tolerance', '0.0015'], flangePairText()).pair,
  ).toMatchObject({
    offset: expect.closeTo(0.002, 4),
    gap: expect.closeTo(0.5, 4),
    parallelism: expect.closeTo(0.002, 4),
    offsetMark: 'outside',
    parallelismMark: null,
  });
});

it('takes a design radius for each section', () => {
  const { rings } = json(['fit', '-', '--design-radii', '1=2.99,4=2.72'], BOWED_TOWER);
  expect(rings.map(({ deviations }) => deviations.radius)).toEqual([
    expect.closeTo(0.01, 4),
    null,
    null,
    expect.closeTo(-0.02, 4),
  ]);
  expect(refusal(['fit', '-', '--design-radii', '9=3'], BOWED_TOWER)).toEqual([2, 'unknownRing']);
});

it("gives a tank's courses and plumbness, and warns where the kind has none", () => {
  const args = ['fit', '-', '--courses', '53=0.025,57=0.02', '--plumb-tolerance', '5'];
  const [tank] = json([...args, '--kind', 'tank'], sweptTankText(2000)).objects;
  expect(tank.courses.map(({ mark }) => mark)).toEqual(['within', 'outside', null]);
  expect(tank.plumbness.map(({ mark }) => mark)).toEqual(Array(10).fill('within'));
  expect(run([...args, '--kind', 'circle'], sweptTankText(200)).stderr).toContain(
    '--courses. Give --kind tank.',
  );
});
