import { readLevels } from './read-levels';

const read = (text, unit = null) => readLevels(text.replaceAll('|', '\n'), unit, null);
const brief = ({ levels }) =>
  levels.map(({ bearingDeg, height }) => `${bearingDeg}:${Number(height.toFixed(6))}`).join(' ');

it.each([
  '1,1.5|2,2.5|3,-3.5|4,4',
  '1 1,5|2 2,5|3 -3,5|4 4',
  'Nr;Höhe|1;1,5|2;2,5|3;-3,5|4;4',
  'Station\tElevation\tNote|S1\t1.5\tmanway|S2\t2.5|S3\t−3.5|S4\t4',
  'Station 1 1.5|Station 2 2.5|Station 3 -3.5|Station 4 4',
  '# Tank 7||N, 1.5|E, 2.5|S, -3.5|W, 4',
  '```|1,"1,5"|2,"2,5"|3,"-3,5"|4,4|```',
  'Elevation|1.5|2.5|-3.5|4',
  '0,1.5|90,2.5|180,-3.5|270,4',
])('reads %j', (text) => expect(brief(read(text))).toBe('0:1.5 90:2.5 180:-3.5 270:4'));

it.each([
  ['1,1|2,2|4,4', '0:1 90:2 270:4'],
  ['1,-|2,2|3,3|4,', '90:2 180:3'],
  ['1,1|2,2|3,3|1,5', '0:1 120:2 240:3 0:5'],
  ['0,1|120,2|240,3|360,5', '0:1 120:2 240:3 0:5'],
  ['Bearing,Level|10,1|50,2|200,3', '10:1 50:2 200:3'],
])('keeps each station of %j in its place', (text, levels) => expect(brief(read(text))).toBe(levels));

it.each([
  ['Station,Elevation (in)|1,6', null, 'ft', 0.5],
  ['Station Level mm|1 500', 'm', 'm', 0.5],
  ['点号,高程（mm）|1,500', 'm', 'm', 0.5],
  ['Station,Level (mm)|1,"10,012.5"', 'm', 'm', 10.0125],
  ['Station\tLevel (mm)|1\t10,012', 'm', 'm', 10.012],
  ['Nr;Höhe (mm)|1;10.012', 'm', 'm', 10.012],
  ['Nr;Höhe (m)|1;10,012', 'm', 'm', 10.012],
  ['Tank of 120 ft|1,0.5', null, 'm', 0.5],
])('takes the unit of %j', (text, given, unit, height) => {
  expect(read(text, given)).toMatchObject({ unit, levels: [{ height: expect.closeTo(height, 9) }] });
});

it('keeps three decimals of millimetres where the levels differ by whole ones', () => {
  const heights = read('Station,Level (mm)|1,1.250|2,4.375', 'mm').levels.map(({ height }) => height);
  expect(heights).toEqual([1.25, 4.375]);
});

it.each([
  ['1,1.0|2,1.O|3,1.2', 'notALevel', 2],
  ['S1,l.0|S2,1.1', 'notALevel', 1],
  ['1,1.0|1.1|3,1.2', 'notALevel', 2],
  ['1,1e308|2,1', 'notALevel', 1],
  ['1,100.0,200.0,5.0', 'tooManyValues', 1],
  ['1,1|2,2|BM,9|3,3', 'notAStation', 3],
  ['Tank 7|1 1|2 2|3 3', 'notAStation', 1],
  ['1,1|2,2|3,3|40,4', 'unevenStations', undefined],
  ['Station,Rod|1,1|2,2', 'staffReadings', undefined],
])('gives no levels from %j', (text, code, line) => {
  const { levels, problem } = read(text);
  expect([levels, problem.code, problem.line]).toEqual([[], code, line]);
});
