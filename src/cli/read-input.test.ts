import { alignmentXml, landXmlOf, walkTo } from '../../test/alignment-file';
import { SCANS, workbookFile } from '../../test/binary-files';
import { commandLine } from '../../test/command-line';
import { dxfFile, simulatedPoints } from '../../test/simulated-files';

const { run, json, refusal, fileOf } = commandLine();

it('names the option that answers each question', () => {
  const workbook = fileOf(
    'job.xlsx',
    workbookFile({ Design: [['A', 1, 2, 3]], 'As built': [['A', 4, 5, 6]] }),
  );
  expect(run(['points', workbook])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--sheet Design or --sheet "As built"'),
  });
  expect(run(['points', workbook, '--sheet', 'as built']).stdout).toBe('A,4,5,6\n');

  const header = Buffer.from('b5e3bac52cb1b1d7f8b1ea2cb6abd7f8b1ea2cb8dfb3cc', 'hex');
  const chinese = fileOf('job.csv', Buffer.concat([header, Buffer.from('\n1,20,10,5')]));
  expect(run(['points', chinese])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--encoding gbk (Simplified Chinese: 点号'),
  });
  expect(json(['points', chinese, '--encoding', 'GB2312']).points).toMatchObject([{ x: 10, y: 20 }]);
  expect(run(['points', chinese, '--encoding', 'runes']).status).toBe(2);
});

it('refuses degrees unless the columns are given', () => {
  const text = '1,47.49801234,19.04005678,112.31\n2,47.49811234,19.04015678,112.32';
  expect(refusal(['fit', '-'], text)).toEqual([1, 'looksLikeDegrees']);
  expect(json(['points', '-', '--columns', 'PXYZ'], text).points).toHaveLength(2);
});

it('samples a scan over 5 MB only with --thin', () => {
  const { header, record } = SCANS['LAS 1.2'];
  const scan = fileOf(
    'scan.las',
    Buffer.concat([header(200_000), ...simulatedPoints(200_000, 1).map(record)]),
  );
  expect(refusal(['fit', scan])).toEqual([1, 'tooLarge']);
  expect(json(['fit', scan, '--thin']).rings[0].radius).toBeCloseTo(5, 3);
});

it('compares a ring with the chosen alignment', () => {
  const line = [[100, 0, 1 / 300]];
  const alignments = [9, 10].map((height) =>
    alignmentXml(line, `<PVI>1000 ${height}</PVI><PVI>1100 ${height}</PVI>`, `A${height}`),
  );
  const { x, y, heading } = walkTo(line, 1060);
  const ring = [0, 1, 2, 3, 4, 5].map((angle) => {
    const right = 0.025 + 3 * Math.cos(angle);
    return [x + right * Math.sin(heading), y - right * Math.cos(heading), 10 + 3 * Math.sin(angle)].join();
  });
  const call = [
    'fit',
    fileOf('ring.txt', ring.join('\n')),
    '--design-axis',
    fileOf('axis.xml', landXmlOf(...alignments)),
  ];
  expect(refusal(call)).toEqual([1, 'ambiguous']);
  expect(json([...call, '--alignment', 'A10']).rings[0].design).toMatchObject({
    chainage: expect.closeTo(1060, 4),
    horizontal: expect.closeTo(0.025, 4),
    vertical: expect.closeTo(0, 4),
  });
});

it('takes a schedule from one layer of a drawing in another unit', () => {
  const drawing = dxfFile(
    [
      '0|CIRCLE|8|PILES|10|10000|20|20000|40|300',
      '0|TEXT|10|10000|20|20000|40|100|1|P7',
      '0|CIRCLE|8|GRID|10|0|20|0|40|500',
    ],
    4,
  );
  const shots = [0, 1, 2, 3, 4, 5].map(
    (angle) => `${10.03 + 0.3 * Math.cos(angle)},${20 + 0.3 * Math.sin(angle)},5`,
  );
  const result = json(
    ['fit', '-', '--schedule', fileOf('piles.dxf', drawing), '--schedule-layer', 'piles'],
    shots.join('\n'),
  );
  expect(result).toMatchObject({
    objects: [{ scheduled: { name: 'P7', dx: expect.closeTo(0.03, 6) } }],
    notSurveyed: [],
  });
});

it('does not list the title that gives the unit as a bad line', () => {
  const { unit, issues } = json(['fit', '-'], 'All dimensions in mm\nA 3 x 0\nB 0 3 0\nC -3 0 0\nD 0 -3 0');
  expect([unit, issues.map(({ line }) => line)]).toEqual(['mm', [2]]);
});
