import { execFileSync, spawnSync } from 'node:child_process';
import { LEVEL_RING, QUARTERS, RING_WITH_BAD_C, STRAIGHT_LINE } from '../../test/jobs';
import { describeWithReferenceData, referencePath } from '../../test/reference-data';

const PROGRAM = 'dist/run/circlefit-under-test.js';
const run = (args, input = '') =>
  spawnSync(process.execPath, [PROGRAM, ...args], { input, encoding: 'utf8', maxBuffer: 1e8 });
const json = (args, input) => JSON.parse(run([...args, '--json'], input).stdout);

beforeAll(() => execFileSync(process.execPath, ['scripts/build-cli.js', PROGRAM]));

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
