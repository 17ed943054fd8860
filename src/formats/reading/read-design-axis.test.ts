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
  ['Chainage,E,N,H / 0,10,20,5 / 5,13,24,5 / 5,19,24,5', 'axisOrder'],
])('refuses %j', (text, failure) => expect(axisOf(text)).toEqual({ ok: false, failure }));
