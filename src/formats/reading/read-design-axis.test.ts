import { workbookFile } from '../../../test/binary-files';
import { SIMULATED_FILES } from '../../../test/simulated-files';
import { refusalStatement } from '../../presentation/reading';
import { readDesignAxis } from './read-design-axis';

const axisOf = (text: string, options?) => readDesignAxis(Buffer.from(text.replaceAll(' / ', '\n')), options);

it.each([
  '1100,10.5,20.5,5 / 1101,11.1,21.3,5 / 1102,11.7,22.1,5',
  '1,1100,10.5,20.5,5 / 2,1101,11.1,21.3,5 / 3,1102,11.7,22.1,5',
  'A 1100 10.5 20.5 5 / B 1101 11.1 21.3 5 / C 1102 11.7 22.1 5',
  '10.5;20.5;5;1100 / 11.1;21.3;5;1101 / 11.7;22.1;5;1102',
  'North,East,Level,Chainage / 22.1,11.7,5,1102 / 21.3,11.1,5,1101 / 21.3,11.1,5,1101 / 20.5,10.5,5,1100',
  'Station,E,N,H / K1+100,10.5,20.5,5 / K1+101.0,11.1,21.3,5 / 11+02,11.7,22.1,5',
])('reads %j', (text) => {
  expect(axisOf(text)).toMatchObject({
    stations: [
      { chainage: 1100, x: 10.5, y: 20.5, z: 5 },
      { chainage: 1101, x: 11.1, y: 21.3, z: 5 },
      { chainage: 1102, x: 11.7, y: 22.1, z: 5 },
    ],
    issues: [],
    question: null,
  });
});

it('takes the project’s order where there is no header, and reports bad lines', () => {
  const { stations, issues } = axisOf('0,20,10,5 / 5,24,13,5 / 10,28,,5 / ?,32,19,5 / 20,36,22,5', {
    assumedOrder: 'northFirst',
  });
  expect(stations.map(({ x }) => x)).toEqual([10, 13, 22]);
  expect(issues.map(({ line }) => line)).toEqual([3, 4]);
});

it('keeps more than 10,000 stations', () => {
  const text = Array.from({ length: 12_000 }, (_, at) => `${at},${at + 100},50,5`).join('\n');
  expect(axisOf(text).stations).toHaveLength(12_000);
});

it.each([
  ['0,10,20,5', 'axisTooShort'],
  ['10,20,5 / 13,24,5', 'axisColumns'],
  ['1,10,20,5 / 2,40,60,5 / 3,70,100,5', 'axisColumns'],
  ['Chainage,E,N / 0,10,20 / 5,13,24', 'axisColumns'],
  ['Chainage,E,N,H / 0.000,10,20,5 / 0.005,13,24,5', 'axisOrder'],
])('refuses %j', (text, failure) => expect(axisOf(text)).toEqual({ ok: false, failure }));

describe.each(['Chainage,E,N,H / ', ''])('a mistyped chainage under %j', (header) => {
  it.each([
    [14477, 1, 4],
    [14470, 1, 30],
    [14478, 1, 30],
    [14470, 1, 9],
    [14470, 1, 400],
    [14398, 20, 40],
  ])('is named among stations from %d, every %d m, %d in all', (first, step, count) => {
    const rows = Array.from(
      { length: count },
      (_, at) => `${first + at * step},${100.5 + 0.6 * at * step},${200.5 + 0.8 * at * step},5.5`,
    );
    const text = header + rows.join(' / ');
    const line = text.split(' / ').findIndex((row) => row.startsWith('14478')) + 1;
    const refusal = axisOf(text.replace('14478', '14748'));
    expect(refusal).toEqual({ ok: false, failure: 'axisOrder', at: { line, text: '14748' } });
    expect(refusalStatement(refusal).detail).toContain(`Line ${line} has “14748”`);
  });
});

it('names a chainage that comes twice, and lets the chainages jump and go on', () => {
  expect(axisOf('Chainage,E,N,H / 0,10,20,5 / 5,13,24,5 / 5,19,24,5')).toMatchObject({
    failure: 'axisOrder',
    at: { line: 4 },
  });
  const rows = [0, 5, 10, 115, 120, 125].map((chainage, at) => `${chainage},${5 * at},0,5`);
  expect(axisOf(`Chainage,E,N,H / ${rows.join(' / ')}`).stations).toHaveLength(6);
});

describe.each(['JobXML', 'RW5', 'SIMA', 'DXF with texts', 'LandXML', 'SDR33'])('points in %s', (format) => {
  const along = (labels: string[], steps = [0, 1, 2]) =>
    axisOf(
      SIMULATED_FILES[format](
        steps.map((step, at) => ({ label: labels[at], x: 6 * step, y: 8 * step, z: 5 })),
      ),
    );
  const chainages = ({ stations, notes }) => [...stations.map(({ chainage }) => chainage), ...notes];

  it('are stations if they are named by their chainages', () => {
    expect(chainages(along(['1+100', '1+110', '1+120']))).toEqual([1100, 1110, 1120]);
  });

  it('are otherwise measured from the first, unless they turn back', () => {
    expect(chainages(along(['1', '2', '3']))).toEqual([0, 10, 20, 'chainageFromZero']);
    expect(along(['1', '2', '3'], [0, 2, 1]).failure).toBe('axisNotOneLine');
  });
});

it('asks which sheet holds the axis', () => {
  const bytes = workbookFile({
    Rings: [[1, 2, 3]],
    Axis: [
      [100, 10.5, 20.5, 5],
      [105, 13.5, 24.5, 5],
    ],
  });
  expect(readDesignAxis(bytes).question.code).toBe('sheet');
  expect(readDesignAxis(bytes, { sheet: 'Axis' }).stations[1]).toEqual({
    chainage: 105,
    x: 13.5,
    y: 24.5,
    z: 5,
  });
});
