import { SIMULATED_FILES, simulatedPoints } from '../../../test/simulated-files';
import { pilesInUnit, readSchedule } from './read-schedule';

const scheduleOf = (text: string, options?) =>
  readSchedule(Buffer.from(text.replaceAll(' / ', '\n')), options);
const rounded = (value) => (typeof value === 'number' ? Number(value.toFixed(6)) : `${value}`);
const summary = (piles) => piles.map((pile) => Object.values(pile).map(rounded).join(' ')).join(' / ');

it.each([
  ['Pile,East,North / Pile 1,100.5,200.5', 'Pile 1 100.5 200.5 null null'],
  ['Pier\tCh\tPile\tN\tE / A\t9.5\t\t9.5\t9.5 / \t\tA1\t200.5\t100.5', 'A1 100.5 200.5 null null'],
  ['Pile No.,Northing,Easting,Cut-off level,Diameter / P1,200.5,100.5,+12.5,0.6', 'P1 100.5 200.5 12.5 0.6'],
  ['ID;E (m);N (m);Dia (mm);COL / P1;100,5;200,5;1.200;-2,5', 'P1 100.5 200.5 -2.5 1.2'],
  ['Site 4 /  / id,x,y,cutoff,diameter / P1,100.5,200.5,0,600', 'P1 100.5 200.5 0 0.6'],
  ['Cap,Pile ref,E,N,Toe level,Size / C1,P1,100.5,200.5,-20,Ø750 mm', 'P1 100.5 200.5 null 0.75'],
  ['Point,E,N,Elevation,D (cm) / P1,100.5,200.5,3,120', 'P1 100.5 200.5 3 1.2'],
  ['Pile,E (ft),N (ft),Cut off,Dia / P1,100.5,200.5,3,24', 'P1 100.5 200.5 3 2'],
  ['ID E N Cut-off Dia / P1 100.5 200.5 3 900', 'P1 100.5 200.5 3 0.9'],
  ['ID,E,N,COL,Dia / P1,1.5,2.5,TBC,600 / P2,3.5,4.5,7,', 'P1 1.5 2.5 null 0.6 / P2 3.5 4.5 7 null'],
  ['Pier,Point no.,N,E / A,,9.5,9.5 / ,A/1,200.5,100.5', 'A/1 100.5 200.5 null null'],
  ['P1,100.5,200.5,12.5,600 / P2,103.5,200.5,12.5,600', 'P1 100.5 200.5 12.5 0.6 / P2 103.5 200.5 12.5 0.6'],
  [
    '1 100.5 200.5 / 2 103.5 200.5 / 3 101.5 203.5',
    '1 100.5 200.5 null null / 2 103.5 200.5 null null / 3 101.5 203.5 null null',
  ],
])('reads %j', (text, expected) => {
  const { piles, issues, question } = scheduleOf(text, { decimalMark: text.includes(';') ? ',' : undefined });
  expect([summary(piles), issues, question]).toEqual([expected, [], null]);
});

it.each(Object.entries(SIMULATED_FILES))('reads a schedule written as %s', (_, write) => {
  const points = simulatedPoints(12, 1);
  expect(readSchedule(Buffer.from(write(points))).piles).toEqual(
    points.map(({ label, x, y, z }) => ({ name: label, x, y, cutOff: z, diameter: null })),
  );
});

it('asks which of two sets of coordinates is meant', () => {
  const text = 'Pile,X,Y,E,N,Dia / P1,1.5,2.5,100.5,200.5,600';
  const { choices } = scheduleOf(text).question;
  expect(choices.map(({ options }) => summary(scheduleOf(text, options).piles))).toEqual([
    'P1 100.5 200.5 null 0.6',
    'P1 1.5 2.5 null 0.6',
  ]);
});

it('names the lines that are no pile, and refuses a file with none', () => {
  expect(scheduleOf('ID,E,N / P1,1,2 / P2,,2 / P1,3,4').issues).toMatchObject([
    { line: 3, reason: 'missingValue' },
    { line: 4, reason: 'duplicateId' },
  ]);
  expect(scheduleOf('Piling notes')).toEqual({ ok: false, failure: 'noPiles' });
});

it('converts every length to the unit of the project', () => {
  const schedule = scheduleOf('ID,E (mm),N (mm),COL (m),Dia / P1,1500,2500,3,600');
  expect(summary(pilesInUnit(schedule, 'm'))).toBe('P1 1.5 2.5 3 0.6');
});
