import * as fc from 'fast-check';
import { read, summary } from '../../../test/read-summary';
import { SIMULATED_FILES, simulatedPoints } from '../../../test/simulated-files';
import { seededRandom } from '../../math/random';
import { readText } from '../reading/read-points';
import { RowReader } from './row-reader';
import { RowShapes } from './row-shape';

afterEach(() => jest.restoreAllMocks());

function readByLineRules(text, options) {
  const noShapes = jest.spyOn(RowShapes.prototype, 'of').mockReturnValue(null);
  const reading = readText(text, options);
  noShapes.mockRestore();
  return reading;
}

/** Beside the column letters: T an ID of text, I an intensity, _ an empty field. */
const LAYOUTS = `XYZ PXYZ TXYZ PXYZD TXYZD XY TXY XYZD PDXYZ P_XYZ XYZIIII RPXYZOD XYZP XYZT PXYZI PXYZ_ XYZ_
  _PXYZ PXYD PXYZDI TXYZD_I_O XYZIII_D TIIIDXYZ XIYIZ`.split(/\s+/);
const NAMES = { P: 'ID', T: 'Name', D: 'Code', _: 'Other', I: 'Int', R: 'Ring', O: 'Offset' };

const ODD_FIELDS = [
  ['', ' ', '\t\t', '-', 'n/a', 'A', 'E1', '12A', '3-7', 'P 1', 'Süd', '点', 'X', 'North', '08KI', '1.5m'],
  ['"', '""', '"q"', '"a', "'", "'7'", '"1,5"', '"1.5"', '="7"', '"a""b"', '6" pipe', '#', '#7', ' #7'],
  ['\n7', '7\r', 'A#1'],
  ['7', ' 7', '7 ', '5.000', '.5', '5.', '+5.5', '−5.5', '-0', '-0,0', '1e3', '1e999', 'Infinity', '0x1F'],
  ['1,5', '1,234', '1.234', '1 234.5', '1,234.5', '1.234,5', '1 234,5', '1\u00a0234,5', '9'.repeat(400)],
  ['\u00a07.5', '\u00a0A', 'A\u00a0', '\u3000A', '\ufeffA', '1.5\t', '\t1.5', 'a'.repeat(2100)],
  ['a;b', 'a\tb', 'a|b', 'a,b', 'a, b', '1;2;3', '1\t2\t3', '1,2,3', '1 2 3', 'a 1 2 3', '4;', '4,', '4 #c'],
].flat();

const ODD_LINES = [
  ['', '# note', '# 1 2 3', '#1,2,3,4', '---', 'ID,Y,X,Z', 'Y;X;Z', 'N E H', 'ID,X (mm),Y,Z', 'next line"'],
  ['1 2 3', '1,2,3', '1,2,3,4', '1;2', '"1,2,3,4"', '"1,2,3",,,', '1,5,2,5,3,5', '1,5, 2,5, 3', '1, 2,5, 3'],
  ['12,100.5 20.5 5.5', '12 100.5;20.5;5.5', '12,100.5;20.5;5.5', '12,100.5\t20.5\t5.5'],
  ['08KI               9510.504         650003.1234     -3.5000         '],
].flat();

function simulatedTable(random) {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const roles = [...pick(LAYOUTS)];
  const separator = pick([',', ',', ';', '\t', '|', ' ', '   ', ', ', ' ; ', '\t\t']);
  const mark = separator[0] === ',' ? '.' : pick(['.', '.', ',']);
  const quoted = pick(['', '', '', 'TD', 'PTXYZDIRO_']);
  const [origin, decimals] = [pick([0, 1000, 650_000]), pick([0, 2, 3, 4, 'exponent'])];
  const codes = pick([['WALL'], ['WALL'], ['WALL', '12', '']]);
  const written = (value) =>
    (decimals === 'exponent' ? value.toExponential(9) : value.toFixed(decimals)).replace('.', mark);
  const fieldsOf = (at) => {
    const [X, Y, Z, O] = [origin + 5 * Math.cos(at), 2 * origin + 5 * Math.sin(at), random(), 0.03].map(
      written,
    );
    const fields = { X, Y, Z, O, P: at + 1, T: `P${at}`, D: pick(codes), _: '', I: 97, R: at >> 3 };
    return roles.map((role) => (quoted.includes(role) ? `"${fields[role]}"` : fields[role]));
  };

  // The longer table has its odd lines where the sample does not look.
  const [length, from] = pick([
    [18, 10],
    [18, 10],
    [90, 38],
  ]);
  const rows = Array.from({ length }, (_, at) => fieldsOf(at));
  for (let count = pick([1, 1, 2, 4]); count > 0; count--) {
    const at = from + pick([0, 1, 2]);
    if (random() < 0.15) rows[at] = [pick(ODD_LINES)];
    else rows[at][Math.floor(random() * rows[at].length)] = pick(ODD_FIELDS);
  }
  if (random() < 0.4) rows.unshift(roles.map((role) => NAMES[role] ?? role));
  const columns = roles.map((role) => ({ T: 'P', I: '-', _: '-' })[role] ?? role);
  return {
    text: rows.map((fields) => fields.join(separator)).join(pick(['\n', '\r\n', '\r', ' \n'])),
    options: pick([{}, {}, {}, { decimalMark: '.' }, { decimalMark: ',' }, { columns }]),
  };
}

it('gives exactly what the line rules give, with odd lines deep in a table', () => {
  const table = fc.noShrink(fc.noBias(fc.integer())).map((seed) => simulatedTable(seededRandom(seed)));
  fc.assert(
    fc.property(table, ({ text, options }) => {
      expect(readText(text, options)).toEqual(readByLineRules(text, options));
    }),
    { seed: 7, numRuns: 2000 * Number(process.env.PROPERTY_SCALE ?? 1) },
  );
});

const points = simulatedPoints(500, 1);
const plain = SIMULATED_FILES['ID,X,Y,Z'](points);

it.each([
  ...[
    'X,Y,Z',
    'ID,X,Y,Z',
    'aligned columns',
    'decimal commas',
    'quoted CSV',
    'PNEZD with a header',
    'PTS',
  ].map((name) => [name, SIMULATED_FILES[name](points)]),
  ['Windows line ends', plain.replaceAll('\n', '\r\n')],
  ['an empty description', plain.replaceAll('\n', ',\n')],
  ['codes of every kind', plain.replace(/\n/g, (_, at) => `,${['', 'WALL', '12'][at % 3]}\n`)],
  ['commas in the code', plain.replaceAll(',', ';').replaceAll('\n', ';Wand, Nord\n')],
  ['spaces after the commas', plain.replaceAll(',', ', ')],
])('takes all but a few lines of %s', (_, text) => {
  const lineRules = jest.spyOn(RowReader.prototype, 'read');
  expect(read(text).points).toMatchObject(points);
  expect(lineRules.mock.calls.length).toBeLessThan(12);
});

it('is not held up by an odd line among wide, padded rows', () => {
  const row = `A, 1.5e+05, 2.5e+05, 3.5e+00${',     , 1.0e+00'.repeat(28)}`;
  const columns = [...'PXYZ'];
  expect(read(`${row}\n`.repeat(12) + `${row}#\n`, { columns }).points).toHaveLength(13);
});

it('drops the byte-order mark of a second file that was joined on', () => {
  expect(read(`${plain}\n\ufeffA1,1.5,2.5,3.5\n`).points[500].label).toBe('A1');
});

it.each(['nan', ''])('does not shift the columns of a scan where X is "%s"', (x) => {
  const scan = Array.from({ length: 12 }, (_, at) => `${at === 10 ? x : -at - 0.125},2.5,3.5,80,97,59,38`);
  expect(summary(read(scan.join('\n')))).toMatch(
    / 10 -9.125 2.5 3.5 \/ 11 -11.125 2.5 3.5 \/ 11: (notNumber|missingValue)$/,
  );
});
