import { workbookFile } from '../../../test/binary-files';
import { summary } from '../../../test/read-summary';
import { readBytes } from '../reading/read-points';

it('reads a sheet as a table, with its own row numbers', () => {
  const rows = [
    ['Tank 4 (mm)'],
    [],
    [null, 'Point', 'North', 'East', 'Level', 'Code'],
    [null, 'A 1', 20.5, 10.5, 5, 'R&amp;D'],
    [null, 'B', 21, null, 5],
  ];
  const reading = readBytes(workbookFile({ Empty: [], Points: rows }));
  expect(summary(reading)).toBe('A 1 10.5 20.5 5 [R&D] / 5: missingValue');
  expect(reading).toMatchObject({ format: 'xlsx', unit: 'mm', axisOrder: 'northFirst', question: null });
});

it.each([
  [
    'numbers as stored',
    '<c><v>1.1000000000000001</v></c><c s="2"><v>2.00049</v></c><c><v>3E-3</v></c><c><v>4</v></c>',
    '1.1 2.00049 0.003 4',
  ],
  [
    'formulas',
    '<c t="str"><f>A2</f><v>P</v></c><c><f t="shared" si="0"/><v>1</v></c><c><f>1+1</f><v>2</v></c><c><v>3</v></c>',
    'P 1 2 3',
  ],
  [
    'rich text without its reading',
    '<c t="s"><v>0</v></c><c><v>1</v></c><c><v>2</v></c><c><v>3</v></c>',
    '杭1 1 2 3',
  ],
  [
    'a prefix and inline text',
    `<x:c t='inlineStr' r='A1'><x:is><x:t>#1</x:t></x:is></x:c>${'<x:c>\n<x:v>2</x:v>\n</x:c>'.repeat(3)}`,
    '#1 2 2 2',
  ],
  [
    'an empty cell',
    '<c t="s"><v>0</v></c><c r="B1"><v>1</v></c><c r="C1" s="1"/><c r="D1"><v>3</v></c>',
    '1: missingValue',
  ],
  [
    'an error',
    '<c t="s"><v>0</v></c><c><v>1</v></c><c t="e"><v>#REF!</v></c><c><v>3</v></c>',
    '1: notNumber',
  ],
])('reads %s', (_, cells, expected) => {
  const strings = ['<r><t>杭</t></r><r><t xml:space="preserve">1</t></r><rPh><t>クイ</t></rPh>'];
  expect(summary(readBytes(workbookFile({ Sheet: `<row>${cells}</row>` }, strings)))).toBe(expected);
});

it('gives no points until one of several sheets is chosen', () => {
  const bytes = workbookFile({ Design: [['A', 1, 2, 3]], 'As built': [['A', 4, 5, 6]] });
  const { points, question } = readBytes(bytes);
  expect([points, question.code, question.firstIsLikely]).toEqual([[], 'sheet', false]);
  expect(question.choices.map(({ options }) => summary(readBytes(bytes, options)))).toEqual([
    'A 1 2 3',
    'A 4 5 6',
  ]);
});

it('loses no cell where a long sheet is cut into steps', () => {
  const expected = Array.from({ length: 2000 }, (_, i) => [`P${i}`, 1000 + i / 8, 2000 + i / 4, i / 2]);
  const rows = expected.map(
    ([label, ...values]) =>
      `<row><c t="inlineStr"><is><t>${label}</t></is></c>${values.map((value) => `<c><f>A1</f><v>${value}</v></c>`).join('')}</row>`,
  );
  const { points } = readBytes(workbookFile({ Points: rows.join('') }));
  expect(points.map(({ label, x, y, z }) => [label, x, y, z])).toEqual(expected);
});

it('reads rows that differ among many that are alike', () => {
  const rows = Array.from({ length: 3000 }, (_, i) => [
    `P${i}`,
    1000 + i / 8,
    i % 700 === 9 ? null : 2000,
    5,
    i % 11 ? null : 'WALL',
  ]);
  const { points, issues } = readBytes(workbookFile({ Points: [['ID', 'X', 'Y', 'Z', 'Code'], ...rows] }));
  expect(points.map(({ label, x, y, z, code }) => [label, x, y, z, code])).toEqual(
    rows.filter((row) => row[2]),
  );
  expect(issues.map(({ line }) => line)).toEqual([11, 711, 1411, 2111, 2811]);
});

describe('a heading', () => {
  const rows = `<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row><row><c><v>20</v></c><c><v>10</v></c></row>`;
  const readWith = (...strings) => readBytes(workbookFile({ Sheet: rows }, strings));

  it('may be written as CDATA', () => {
    expect(summary(readWith('<t><![CDATA[North]]></t>', '<t><![CDATA[East]]></t>'))).toBe('1 10 20 0');
  });

  it('is never taken as empty where its text is lost', () => expect(readWith().failure).toBe('damaged'));
});
