const [INSTRUMENT_HEIGHT, TARGET_HEIGHT] = [1.55, 1.3];
const TURN = 2 * Math.PI;

export const sdrLine = (type: string, ids: string[], values: number[]): string =>
  type +
  ids.map((id) => id.padStart(16)).join('') +
  values.map((value) => value.toFixed(6).padEnd(16)).join('');

/** A GSI-16 record; each word is given by its first six characters and its counts. */
export const gsiLine = (id: string, words: Record<string, number>): string =>
  [
    `*110001+${id.padStart(16, '0')}`,
    ...Object.entries(words).map(([head, counts]) => `${head}+${counts.toFixed(0).padStart(16, '0')}`),
  ].join(' ');

/** What an instrument reads, in turns, when the zero of its circle points along `orientation`, in radians. */
const observe = (points, station, orientation) =>
  points.map(({ label, x, y, z }) => {
    const [east, north, up] = [
      x - station.x,
      y - station.y,
      z + TARGET_HEIGHT - station.z - INSTRUMENT_HEIGHT,
    ];
    const distance = Math.hypot(east, north, up);
    const reading = ((Math.atan2(east, north) - orientation) / TURN + 2) % 1;
    return { label, distance, reading, zenith: Math.acos(up / distance) / TURN };
  });

function dms(turns: number): string {
  const hundredths = Math.round(((turns + 1) % 1) * 360 * 360_000);
  const minutes = `${Math.floor(hundredths / 6000) % 60}`.padStart(2, '0');
  return `${Math.floor(hundredths / 360_000)}.${minutes}${`${hundredths % 6000}`.padStart(4, '0')}`;
}

/** Each writes the angles and distances to the points from one station, which is the file's first point. */
export const RAW_FILES = {
  RW5: (points, station, orientation) =>
    [
      'MO,AD0,UN1,SF1.00000000,EC0,EO0.0,AU0',
      `OC,OPS,N ${station.y},E ${station.x},EL${station.z},--`,
      `BK,OPS,BPB,BS${dms(orientation / TURN + 0.1)},BC${dms(0.1)}`,
      `LS,HI${INSTRUMENT_HEIGHT},HR${TARGET_HEIGHT}`,
      ...observe(points, station, orientation).map(
        ({ label, reading, zenith, distance }) =>
          `SS,OPS,FP${label},AR${dms(reading)},ZE${dms(zenith)},SD${distance.toFixed(4)}`,
      ),
    ].join('\r\n'),
  SDR33: (points, station, orientation) =>
    [
      '00NMSDR33 V04-04.02     01-Jan-25 00:00 211111',
      sdrLine('02TP', ['S'], [station.y, station.x, station.z, INSTRUMENT_HEIGHT]),
      sdrLine('07TP', ['S', 'B'], [((orientation / TURN + 1.1) % 1) * 400, 40]),
      sdrLine('03NM', [], [TARGET_HEIGHT]),
      ...observe(points, station, orientation).map(({ label, reading, zenith, distance }) =>
        sdrLine('09F1', ['S', label], [distance, 400 * zenith, 400 * reading]),
      ),
    ].join('\r\n'),
  GSI: (points, { x, y, z }) =>
    [
      gsiLine('S', {
        '84..16': x * 1e4,
        '85..16': y * 1e4,
        '86..16': z * 1e4,
        '88..16': INSTRUMENT_HEIGHT * 1e4,
      }),
      ...observe(points, { x, y, z }, 0).map(({ label, reading, zenith, distance }) =>
        gsiLine(label, {
          '21.322': reading * 4e7,
          '22.322': zenith * 4e7,
          '31..06': distance * 1e4,
          '87..16': TARGET_HEIGHT * 1e4,
        }),
      ),
    ].join('\r\n'),
};
