import Papa from 'papaparse';
import { commandLine } from '../../test/command-line';
import { asText, GRID, simulateRing } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { add, scale } from '../math/vector';

const { run, json, refusal, fileOf } = commandLine();
const random = seededRandom(2);
const ring = (x = 0, z = 0) => simulateRing(random, { sigma: 0.0005, center: add(GRID, { x, y: 0, z }) });
const NOW = asText(ring(0.02, -0.01));
const against = (content, name = 'earlier.txt') => ['fit', '-', '--earlier', fileOf(name, content)];

it('gives each ring its change, now less earlier', () => {
  const { rings, earlier, objects } = json(against(asText(ring())), NOW);
  expect(rings[0].change).toMatchObject({
    shift: { x: expect.closeTo(0.02, 2.8), y: expect.closeTo(0, 2.8), z: expect.closeTo(-0.01, 2.8) },
    radius: expect.closeTo(0, 2.8),
    significant: true,
  });
  expect([earlier.grid, earlier.verdict, objects[0].change.verdict]).toEqual(['same', 'moved', 'moved']);
  expect(json(['fit', '-'], NOW).rings[0]).not.toHaveProperty('change');
});

it('converts a unit that the file or the user states', () => {
  const inFeet = asText(ring().map((point) => scale(point, 1 / 0.3048)));
  const inMillimetres = `ID,X (mm),Y (mm),Z (mm)\n${asText(ring().map((point) => scale(point, 1000)))}`;
  for (const args of [[...against(inFeet), '--earlier-unit', 'ft'], against(inMillimetres, 'mm.txt')])
    expect(json(args, NOW).rings[0].change.across).toBeCloseTo(0.02, 2.8);
  expect(run([...against(inFeet), '--json'], NOW).stderr).toContain('seems to be in ft');
});

it('reads a file without a header by the columns of the points', () => {
  const { rings } = json([...against(asText(ring())), '--columns', 'PNEZ'], NOW);
  expect(rings[0].change.shift.y).toBeCloseTo(0.02, 2.8);
});

it('reads a file with a header by that header', () => {
  const earlier = `ID,East,North,Z\n${asText(ring().map(({ x, y, z }) => ({ x: y, y: x, z })))}`;
  const { rings } = json([...against(earlier), '--columns', 'PNEZ'], NOW);
  expect(rings[0].change.shift.y).toBeCloseTo(0.02, 2.8);
});

it('gives no shift on another grid, and says why', () => {
  const { stdout, stderr } = run([...against(asText(ring(500))), '--json'], NOW);
  expect(JSON.parse(stdout).rings[0].change).toMatchObject({
    shift: null,
    significant: false,
    radius: expect.closeTo(0, 2.8),
  });
  expect(stderr).toContain('different grids');
});

it('writes the change into the text, the CSV files and the report, with its names as text', () => {
  const dates = ['--date', '2027-01-06', '--earlier-date', '2026-01-06', '--earlier-date', '2025-01-06'];
  const three = [...against(asText(ring(0.01))), '--earlier', fileOf('=1+<b>.txt', asText(ring()))];
  expect(run([...three, ...dates], NOW).stdout).toMatch(/Since 2026-01-06[^]*Moved/);
  expect(run([...three, ...dates, '--export', 'html'], NOW).stdout).toMatch(
    /Both outlines[^]*Centre against time/,
  );
  expect(run([...three, '--export', 'html'], NOW).stdout).not.toContain('+<b>');
  const rows = (kind) =>
    Papa.parse(run([...three, '--export', kind], NOW).stdout, { header: true, skipEmptyLines: true }).data;
  expect(Number(rows('movement')[0]['Shift mm'])).toBeCloseTo(10, -0.3);
  expect(rows('dates').map((row) => [row.Since, row.Remark])).toEqual([
    ['earlier.txt', 'Moved'],
    ["'=1+<b>.txt", 'Moved'],
  ]);
});

it('refuses an earlier file that is missing or makes no circle', () => {
  expect(refusal(['fit', '-', '--earlier', 'nowhere.txt'], NOW)[0]).toBe(1);
  expect(refusal(against('1 2 3\n4 5 6'), NOW)).toEqual([1, 'noEarlierCircle']);
  expect(refusal(['fit', '-', '--earlier-date', '2026-01-06'], NOW)).toEqual([2, 'noEarlier']);
});
