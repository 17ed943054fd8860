import * as fc from 'fast-check';
import { gsiLine, RAW_FILES, sdrLine } from '../../../test/raw-files';
import { read, roundedSummary } from '../../../test/read-summary';
import { simulatedPoints } from '../../../test/simulated-files';
import { atOnce } from '../../math/steps';
import { refusalStatement } from '../../presentation/reading';
import { readText } from '../reading/read-points';
import { writeSdrInSteps } from '../sdr/write-sdr';

const outcome = (...lines: string[]) => {
  const reading = readText(`${lines.join('\n').replaceAll(' / ', '\n')}\n`);
  return roundedSummary({ points: [], ...reading });
};

it.each(Object.entries(RAW_FILES))(
  'reduces %s to the points that were shot, however it was set up',
  (_, write) => {
    const within = (most: number) =>
      fc.integer({ min: -1000 * most, max: 1000 * most }).map((value) => value / 1000);
    fc.assert(
      fc.property(within(80), within(80), within(20), within(3), (east, north, up, orientation) => {
        const points = simulatedPoints(6, 1);
        const station = { x: 650_000 + east, y: 5_240_000 + north, z: 100 + up };
        const reading = read(write(points, station, orientation));
        expect(reading.notes).toContain('computed');
        expect(reading.points.slice(1)).toMatchObject(
          points.map(({ label, x, y, z }) => ({
            label,
            x: expect.closeTo(x, 3),
            y: expect.closeTo(y, 3),
            z: expect.closeTo(z, 3),
          })),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);

describe('RW5', () => {
  const MODE = 'MO,AD0,UN1,SF1.0,EC0,EO0.0,AU0';
  const SETUP = 'OC,OPS,N 200,E 100,EL10,-- / BK,OPS,BPB,BS90.0000,BC30.3000 / LS,HI1.5,HR0.5';
  const SHOT = 'SS,OPS,FP1,AR120.3000,ZE90.0000,SD1000,--WALL';
  const STATION = 'S 100 200 10';

  it.each([
    ['a side shot', MODE, SHOT, '1 100 -800 11 [WALL]'],
    ['a scale', MODE.replace('SF1.0', 'SF0.9996'), SHOT, '1 100 -799.6 11 [WALL]'],
    ['earth curvature', MODE.replace('EC0', 'EC1'), SHOT, '1 100 -800 11.0675 [WALL]'],
    ['gon', MODE.replace('AU0', 'AU1'), 'TR,OPS,FP1,AR40.3,ZE100,SD10', '1 110 200 11'],
    ['the second face', MODE, 'SS,OPS,FP1,AR210.3000,ZE300.0000,SD10', '1 108.6603 200 16'],
    ['an azimuth', MODE, 'SS,OPS,FP1,AZ0.0000,ZE90.0000,SD10', '1 100 210 11'],
    ['coordinates stored for the shot', MODE, `${SHOT} / --SP,PN1,N 5,E 6,EL7`, '1 6 5 7'],
    [
      'an ID used before',
      MODE,
      `SP,PN1,N 5,E 6,EL7 / ${SHOT}`,
      '1 6 5 7 / 1 100 -800 11 [WALL] / 6: duplicateId',
    ],
    ['a deleted point', MODE, `${SHOT} / DP,PN1 / SP,PN2,N5,E6,EL7`, '2 6 5 7'],
    [
      'an empty azimuth',
      MODE,
      `SP,PNB,N 100,E 100,EL1 / BK,OPS,BPB,BS,BC120.3000 / ${SHOT}`,
      'B 100 100 1 / 1 100 -800 11 [WALL]',
    ],
    [
      'an offset shot',
      MODE,
      `OF,HD0.5 / ${SHOT} / ${SHOT.replace('FP1', 'FP2')}`,
      '2 100 -800 11 [WALL] / 6: unknownSetting',
    ],
    [
      'GNSS',
      MODE,
      'GPS,PN1,LA45.1,LN-66.1,EL9 / --GS,PN1,N 5,E 6,EL7 / GPS,PN2,LA45.1,LN-66.1,EL9',
      '1 6 5 7 / 7: noCoordinates',
    ],
  ])('reads %s', (_, mode, records, expected) =>
    expect(outcome(mode, SETUP, records)).toBe(`${STATION} / ${expected}`),
  );

  it.each([
    ['azimuths from south', [MODE.replace('AD0', 'AD1'), SETUP, SHOT], '5: unknownSetting'],
    ['a distance offset', [MODE.replace('EO0.0', 'EO2.5'), SETUP, SHOT], '5: unknownSetting'],
    ['an unknown record', [MODE, SETUP, 'ZZ,AB1', SHOT], '6: unknownSetting'],
    ['no station', [MODE, SHOT], '2: noSetup'],
    ['another station', [MODE, SETUP, SHOT.replace('OPS', 'OPT')], '5: noSetup'],
    ['a new setup without a backsight', [MODE, SETUP, 'OC,OPS,N 200,E 100,EL10', SHOT], '6: noSetup'],
    ['75 minutes', [MODE, SETUP, SHOT.replace('120.30', '120.75')], `${STATION} / 5: notNumber`],
  ])('makes no guess after %s', (_, lines, expected) => expect(outcome(...lines)).toBe(expected));

  it('says why no shot was computed', () => {
    expect(refusalStatement(readText(`${MODE}\n${SHOT}`)).detail).toMatch(
      /^Line 2: This shot has no station/,
    );
  });

  it.each(['ft', 'm', 'usft'].map((unit, code) => [code, unit]))(
    'takes UN%d, even in a comment, as %s',
    (code, unit) => {
      expect(read(`--${MODE.replace('UN1', `UN${code}`)} / SP,PN1,N 5,E 6,EL7,--`).unit).toBe(unit);
    },
  );
});

describe('SDR', () => {
  const header = (flags = '111111') => `00NMSDR33 V04-04.02     01-Jan-25 00:00 ${flags}`;
  const STATION = sdrLine('02TP', ['S'], [200, 100, 10, 1.5]);
  const BACKSIGHT = sdrLine('07TP', ['S', 'B'], [90, 30]);
  const SHOT = sdrLine('09F1', ['S', '1'], [10, 90, 30]);
  const stored = (east: number, type = '08TP') => sdrLine(type, ['1'], [200, east, 11.5]);
  const other = sdrLine('08KI', ['2'], [1, 2, 3]);

  it.each([
    ['a scale and a target height', ['06NM0.5', '03NM2.0', SHOT], '1 105 200 9.5'],
    ['coordinates stored after the shot', [SHOT, '13NMnote', stored(110.2)], '1 110.2 200 11.5'],
    ['coordinates stored before the shot', [stored(110.2), SHOT], '1 110.2 200 11.5'],
    ['coordinates listed further on', [SHOT, other, stored(110.001)], '2 2 1 3 / 1 110.001 200 11.5'],
    ['an ID used again', [stored(50, '08KI'), SHOT], '1 50 200 11.5 / 1 110 200 11.5 / 5: duplicateId'],
  ])('reads %s', (_, lines, expected) => {
    expect(outcome(header(), STATION, BACKSIGHT, ...lines)).toBe(`S 100 200 10 / ${expected}`);
  });

  it.each([
    ['no backsight', [header(), STATION, SHOT], '3: noSetup'],
    ['an unknown angle unit', [header('311111'), STATION, BACKSIGHT, SHOT], '4: unknownSetting'],
    [
      'a collimation correction',
      [header(), STATION, BACKSIGHT, sdrLine('04CL', [], [0.01, 0]), SHOT],
      '5: unknownSetting',
    ],
    [
      'angles from the horizon',
      [header(), `01NM${'32'.padStart(47)}`, STATION, BACKSIGHT, SHOT],
      '5: unknownSetting',
    ],
  ])('makes no guess after %s', (_, lines, expected) => expect(outcome(...lines)).toBe(expected));

  it.each([
    [header('131131'), 'usft', '1 200 1455644.371 11.5'],
    [`${header('121111')} / 13DU3:US Feet:`, 'usft', '1 1455644.371 200 11.5'],
  ])('follows %j', (head, unit, expected) => {
    const reading = read(`${head} / ${stored(1455644.371)}`);
    expect([reading.unit, reading.notes, roundedSummary(reading)]).toEqual([unit, [], expected]);
  });

  it.each(['ft', 'usft'])('writes which foot a file in %s has', (unit) => {
    const project = { unit, axisOrder: 'xy', name: 'Job', updatedAt: '2025-01-01T00:00' };
    expect(read(atOnce(writeSdrInSteps)(project, { points: simulatedPoints(3, 1) }).content).unit).toBe(unit);
  });
});

describe('GSI', () => {
  const STATION = gsiLine('S', { '84..10': 100_000, '85..10': 200_000, '86..10': 10_000, '88..10': 1500 });
  const shot = (unit: number, direction: number, zenith: number) =>
    gsiLine('1', { [`21.32${unit}`]: direction, [`22.32${unit}`]: zenith, '31..00': 10_000, '87..10': 500 });
  const SHOT = shot(3, 2_250_000, 9_000_000);

  it.each([
    ['gon', shot(2, 2_500_000, 10_000_000)],
    ['degrees', SHOT],
    ['degrees, minutes and seconds', shot(4, 2_230_000, 9_000_000)],
    ['mil', shot(5, 4_000_000, 16_000_000)],
  ])('reads angles in %s, and says what it took as north', (_, line) => {
    expect(outcome(STATION, line)).toBe('S 100 200 10 / 1 103.8268 209.2388 11');
    expect(read(`${STATION} / ${line}`).notes).toEqual(['computed', 'directionAsAzimuth', 'stations']);
  });

  it.each([
    ['no station', [SHOT], '1: noSetup'],
    ['a station without coordinates', [STATION, gsiLine('T', { '88..10': 1600 }), SHOT], '3: noSetup'],
    ['a code block', [STATION, '410002+00000002 42....+0000000T', SHOT], '3: unknownSetting'],
  ])('makes no guess after %s', (_, lines, expected) => expect(outcome(...lines)).toBe(expected));
});

it.each([
  ['E-N', 'P1 10.5 20.5 5.5', 'eastFirst'],
  ['N-E', 'P1 20.5 10.5 5.5', 'northFirst'],
])('follows an SDR note that the order is %s', (order, expected, axisOrder) => {
  const fields = ['P1', '10.5', '20.5', '5.5'].map((field) => field.padEnd(16)).join('');
  const reading = read(`00NMSDR33 / 13NMCoordinate Format: ${order} / 08KI${fields}`);
  expect([roundedSummary(reading), reading.axisOrder]).toEqual([expected, axisOrder]);
});

it('makes no point of two RW5 lines that have run together', () => {
  const reading = read('SP,PN1,N 20,E 10,EL5,-- / SP,PN2,N 21,E 1PN3,N 22,E 12,EL5,--');
  expect(roundedSummary(reading)).toBe('1 10 20 5 / 2: notNumber');
});
