import { simulateCylinder } from '../../test/accuracy/shots';
import { chimneyText, ringLines } from '../../test/arrangements';
import { commandLine } from '../../test/command-line';
import { LEVEL_RING, QUARTERS, RING_WITH_BAD_C, STRAIGHT_LINE } from '../../test/jobs';
import { describeWithReferenceData, referencePath } from '../../test/reference-data';
import { asText, simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { NORTH } from '../math/vector';

const { run, json, refusal } = commandLine();

it('writes the division points, with a negative offset as typed', () => {
  expect(run(['fit', '-', '--offset', '-1.5', '--parts', '4', '--export', 'txt'], LEVEL_RING)).toMatchObject({
    status: 0,
    stdout: `${QUARTERS}\n`,
    stderr: '',
  });
});

it('marks a suspect, and leaves it out on request', () => {
  const marked = json(['fit', '-'], RING_WITH_BAD_C).rings[0];
  expect(
    marked.residuals.filter(({ suspect, highlighted }) => suspect && highlighted).map(({ label }) => label),
  ).toEqual(['C']);
  const [ring] = json(
    ['fit', '-', '--exclude', 'C', '--flip', '--target-offset', '0.1'],
    RING_WITH_BAD_C,
  ).rings;
  expect(ring).toMatchObject({ radius: expect.closeTo(3.1, 8), normal: { z: -1 }, warnings: [] });
  expect(run(['fit', '-', '--export', 'txt'], RING_WITH_BAD_C).stderr).toContain('Check these points');
});

it('gives x east for north-first columns, and reports skipped lines', () => {
  const { stdout, stderr } = run(
    ['points', '-', '--columns', 'PNEZD', '--json'],
    '1,20,10,5,TK WALL\n2,x,1,1,A',
  );
  expect(JSON.parse(stdout)).toMatchObject({
    points: [{ label: '1', x: 10, y: 20, z: 5, code: 'TK WALL' }],
    issues: [{ line: 2 }],
  });
  expect(stderr).toContain('Line 2');
});

it('asks about columns that can be read two ways, and takes the answer that it offers', () => {
  const text = 'TK 1;13.5;20.5\nTK 2;10.5;23.5\nTK 3;7.5;20.5';
  expect(run(['points', '-'], text).stderr).toMatch(/or an ID\? It counts up.* or --columns -PXY /);
  expect(json(['points', '-', '--columns', '-PXY'], text).points[0]).toMatchObject({ label: '1', x: 13.5 });
});

it.each([
  [['-'], STRAIGHT_LINE, 1, 'collinear'],
  [['-'], '', 1, 'tooFewPoints'],
  [['-'], '1 2 3\n'.repeat(900_000), 1, 'tooLarge'],
  [['no-such-file'], '', 1, 'unreadable'],
  [['-', '--exclude', 'Q'], LEVEL_RING, 2, 'unknownId'],
])('fails with a reason: case %#', (args, input, status, code) => {
  const result = run(['fit', ...args, '--json'], input);
  expect([result.status, JSON.parse(result.stdout).error.code]).toEqual([status, code]);
  expect(result.stderr).not.toBe('');
});

it.each([[[]], [['fit']], [['fit', '-', '--parts', '1']], [['fit', '-', '--nope']]])(
  'exits 2 on the wrong call %j',
  (args) => expect(run(args).status).toBe(2),
);

it('uses only whole codes, in any letter case', () => {
  const text = [
    ringLines('', {}, { code: 'TANK1', first: 130 }),
    ringLines('', { x: 40 }, { code: 'TANK10', radius: 9 }),
    ringLines('', { y: 40 }, { code: '30', radius: 2, first: 50 }),
  ].join('\n');
  const radii = (codes) =>
    json(['fit', '-', '--columns', 'PENZD', '--code', codes], text).rings.map(({ radius }) =>
      Math.round(radius),
    );
  expect(['tank1', '30', 'TANK1,Tank10'].map(radii)).toEqual([[5], [2], [5, 9]]);
  expect(refusal(['fit', '-', '--columns', 'PENZD', '--code', 'TANK'], text)).toEqual([2, 'unknownCode']);
});

it.each([
  ['a ring', LEVEL_RING, 'STN,60,70,5'],
  ['a chimney', chimneyText([0, 1, 2]), 'STN,500060,6000070,100'],
])('sets a station beside %s aside, says so, and keeps it on request', (_, shots, station) => {
  const text = `${shots}\n${station}`;
  expect(json(['fit', '-'], text).setAside).toEqual(['STN']);
  expect(run(['fit', '-', '--export', 'txt'], text).stderr).toMatch(
    /set aside: STN|1 point lies on no object/,
  );
  const kept = json(['fit', '-', '--keep', 'STN'], text);
  expect(kept.setAside).toEqual([]);
  expect(kept.rings[0].residuals.at(-1)).toMatchObject({ label: 'STN', included: true, suspect: true });
});

it('takes the kind, which decides the words and the settlement', () => {
  const settled = (kind) => {
    const { objects, rings } = json(['fit', '-', '--kind', kind], LEVEL_RING);
    return `${objects[0].kind} ${rings[0].settlement !== null}`;
  };
  expect(['auto', 'tank', 'tower', 'flange'].map(settled)).toEqual([
    'circle true',
    'tank true',
    'tower false',
    'flange false',
  ]);
  expect(run(['fit', '-', '--kind', 'flange'], LEVEL_RING).stdout).toContain('Bolt circle');
});

it('gives the cylinder also where a ring is named', () => {
  const text = asText(simulateCylinder(seededRandom(1), { count: 30, length: 6, normal: NORTH }));
  expect(json(['fit', '-', '--cylinder', '--ring', '1'], text).cylinder.radius).toBeCloseTo(1, 2);
  expect(json(['fit', '-', '--cylinder', '--ring', '2'], chimneyText([0, 1, 2]))).toMatchObject({
    rings: [{ name: '2' }],
    cylinder: { radius: expect.closeTo(2, 2) },
  });
});

it('refuses a million division points, and an offset of 1e308', () => {
  expect(refusal(['fit', '-', '--parts', '3600'], simulateTunnel(seededRandom(1), 300, 0).text)).toEqual([
    1,
    'cannotExport',
  ]);
  expect(run(['fit', '-', '--offset', '1e308'], LEVEL_RING)).toMatchObject({ status: 2, stdout: '' });
});

describeWithReferenceData('the command line on published data', () => {
  it('gives the lean, a chainage and a cylinder', () => {
    expect(json(['fit', referencePath('rings/chimney.csv')]).lean).toMatchObject({
      shift: expect.closeTo(0.127, 3),
      height: expect.closeTo(30.15, 1),
    });
    expect(
      json([
        'fit',
        referencePath('rings/tunnel-points.csv'),
        '--design-axis',
        referencePath('rings/tunnel-design-axis.csv'),
      ]).rings[0].design.chainage,
    ).toBeCloseTo(14482.262, 3);
    expect(json(['fit', referencePath('nist/cyl4.ds'), '--cylinder']).cylinder.radius).toBeCloseTo(
      146.42873231708,
      8,
    );
  });
});

it('compares a design centre without a height in plan', () => {
  const { stdout } = run(['fit', '-', '--design-center', '10.02,20'], LEVEL_RING);
  expect(stdout).toContain('Centre deviation X: -20.0 mm');
  expect(stdout).not.toContain('Centre deviation Z');
  expect(run(['fit', '-', '--design-center', '10,20,0'], LEVEL_RING).stdout).toContain(
    'Centre deviation Z: +5000.0 mm',
  );
});

it.each(['--target-offset', '--normal-offset'])('warns of a %s that looks like millimetres', (flag) => {
  const warning = (...args) => run(['fit', '-', flag, ...args], LEVEL_RING).stderr;
  expect(warning('38')).toContain(`${flag} is taken as 38 m,`);
  expect([warning('0.038'), warning('38', '--unit', 'mm')]).toEqual(['', '']);
});

it('warns where points to set out are named like measured ones', () => {
  const warning = (...args) =>
    run(['fit', '-', '--export', 'gsi', ...args], LEVEL_RING.replace('C,', 'P3,')).stderr;
  expect(warning()).toContain('P3 would stand twice in the instrument. Give another --prefix.');
  expect(warning('--prefix', 'S')).toBe('');
});
