import { read, summary } from '../../../test/read-summary';
import { readText } from '../reading/read-points';

const readingOf = (text: string, options?) => readText(text.replaceAll(' / ', '\n'), options);
const repeated = (count: number, line: (at: number) => string) =>
  Array.from({ length: count }, (_, at) => line(at)).join(' / ');
const ANGLES = '1  73.0632  90.2450  3.513 / 2  95.1010  90.1000  3.620 / 3  120.3000  90.0500  3.400';

describe.each([
  'Point  Hz  V  SD',
  'pt,horizontal angle (gon),vertical angle (gon),slope distance (m)',
  '# ID Bearing Distance Height',
  'Punkt;Richtung;Zenitwinkel;Schrägstrecke',
  '点号,水平角,竖直角,斜距',
])('rows under %j', (heading) => {
  it('give no points until the columns are chosen', () => {
    const { failure, table } = readingOf(`${heading} / ${ANGLES}`);
    expect(failure).toBe('tableObservations');
    expect(read(`${heading} / ${ANGLES}`, { columns: table.columns }).points).toHaveLength(3);
  });

  it.each([undefined, [...'PENZ']])(
    'give none between tables of coordinates, with the columns %j',
    (columns) => {
      expect(
        summary(read(`ID E N H / A 10 20 5 / ${heading} / ${ANGLES} / ID E N H / B 11 21 5`, { columns })),
      ).toBe('A 10 20 5 / B 11 21 5 / 4: noCoordinates / 5: noCoordinates / 6: noCoordinates');
    },
  );
});

it('ends a table at the header of another, but not at a remark', () => {
  expect(summary(read('ID E N H / A 10 20 5 / Point dE dN dH / A 0.1 0.2 0.3'))).toBe(
    'A 10 20 5 / 4: noCoordinates',
  );
  for (const remark of [
    'Point on the wall',
    'Top angle ring',
    'Angle units: gon, distance units: m',
    '# distance to the bearing plate',
  ]) {
    expect(read(`ID E N H / A 10 20 5 / ${remark} / B 11 21 5`).points).toHaveLength(2);
  }
});

it.each([
  ['records of two types', repeated(4, (at) => `TG ${at},1.600 / OB 9${at}.354,61.331,3.202`), 'notATable'],
  [
    'a field book',
    `NEZ 1 5000.0 5000.0 100.0 / ${repeated(4, (at) => `PRISM 1.${at} / F1 VA ${at} 4${at}.1 100.2 90.1`)}`,
    'notATable',
  ],
  [
    'coordinates, then observations',
    `${repeated(30, (at) => `${at} 10.${at} 20.5 5.5`)} / ${repeated(3, (at) => `${at} 73.06 90.24 3.51 3.50 1.63 0.01`)}`,
    'notATable',
  ],
  ['a model with keywords', 'loc 1 0.5 0 / numvert 8 / SURF 0x20 / mat 1 / refs 4 / 3 1 1', 'notATable'],
  ['a model in braces', 'Mesh { / 1.5 2.5 3.5 / 3 1 2 / }', 'notATable'],
  ['a report of settings', `1.5 2.5 3.5 / ${repeated(8, (at) => `Soil${at}=17.00`)}`, 'notATable'],
  ['a list of levels', 'Station,Elevation (in) / 1,-1.1 / 2,-1.4', 'noPlanColumns'],
])('gives no points from %s until the columns are chosen', (_, text, failure) => {
  const refusal = readingOf(text);
  expect(refusal.failure).toBe(failure);
  expect(read(text, { columns: refusal.table.columns }).points.length).toBeGreaterThan(0);
});

describe('above the points', () => {
  const ROWS = '1 650003.5 5240000.5 5.1 / 2 650000.5 5240003.5 5.1';

  it.each(['Tanks 4, 5, 6', 'Survey of tanks 4,5,6,,', 'Date 12 03 2024'])('%j is a title', (title) => {
    expect(summary(read(`${title} / ${ROWS}`))).toBe(`${ROWS} / 1: title`);
    expect(summary(read(`${title} / ID X Y Z / ${ROWS}`))).toBe(ROWS);
  });

  it('whole numbers near the rest are a point', () => {
    expect(read('Centre 4, 5, 6 / A 7.5 5.5 6.5').points).toHaveLength(2);
  });

  it('a station takes the order of the header where only that puts it by the rows', () => {
    const reading = read('STN,5240050.0,650020.0,4.0 / Pt,North,East,Elev / 1,5240000.5,650003.5,5.1');
    expect([summary(reading), reading.axisOrder]).toEqual([
      'STN 650020 5240050 4 / 1 650003.5 5240000.5 5.1',
      'northFirst',
    ]);
  });
});

it.each([
  ['Total,40,60,10', '3: totalRow'],
  ['Average,20,30,5', '3: totalRow'],
  ['Total,11,21,5', 'Total 11 21 5'],
])('reads the last row %j as %j', (row, expected) => {
  expect(summary(read(`A,10,20,5 / B,30,40,5 / ${row}`))).toBe(`A 10 20 5 / B 30 40 5 / ${expected}`);
});

it('leaves the rows of 0 0 0 out of a scan, but not a typed one', () => {
  const scan = read(
    `60 / ${repeated(60, (at) => (at % 3 === 0 ? '0 0 0 0 0 0 0' : `${at}.5 2.5 3.5 -90 9 9 9`))}`,
  );
  expect([scan.points.length, scan.issues, scan.notes]).toEqual([40, [], ['emptyShots']]);
  expect(read('0 0 0 / 2 0 0 / 1 1 0').points).toHaveLength(3);
});

describe('latitude and longitude without a header', () => {
  const ring = (a: number, b: number, radius: number, decimals: number, height: (angle: number) => string) =>
    repeated(8, (at) =>
      [
        at + 1,
        ...[a + radius * Math.cos(at), b + radius * Math.sin(at)].map((value) => value.toFixed(decimals)),
        height(at),
      ].join(),
    );
  const measured = (at: number) => (112.31 + at / 100).toFixed(2);

  it.each([
    ['a tank', ring(47.498, 19.04, 0.0001, 8, measured)],
    ['a tank at one height, longitude first', ring(-122.3, 37.8, 0.001, 8, () => '112.31')],
    ['a site of 2 km', ring(-33.9, 151.2, 0.01, 8, measured)],
    ['a tank and a far base station', `${ring(47.498, 19.04, 0.0001, 6, measured)} / B,47.6,19.2,130.5`],
  ])('are refused for %s, until the columns are chosen', (_, text) => {
    const { failure, table } = readingOf(text);
    expect(failure).toBe('looksLikeDegrees');
    expect(read(text, { columns: table.columns }).issues).toEqual([]);
  });

  it.each([
    ['a flange', ring(47.498, 19.04, 0.1, 8, measured)],
    ['a 20 mm pipe', ring(47.498, 19.04, 0.01, 4, measured)],
    ['a 6 mm hole, measured to the micron', ring(1.5, 2.5, 0.003, 6, () => '0.5')],
    ['a pin at the origin', ring(0, 0, 0.001, 8, () => '0')],
  ])('are not seen in %s', (_, text) => expect(read(text).points).toHaveLength(8));
});

it('gives up on a text that has no point in its first 100,000 lines', () => {
  const after = (lines) => readText(`${'"a,b\n'.repeat(lines)}P1,1.5,2.5,3.5`);
  expect(after(150_000)).toMatchObject({ ok: false, failure: 'notATable' });
  expect(readText(`${'note\n'.repeat(50_000)}P1,1.5,2.5,3.5`).points).toHaveLength(1);
});
