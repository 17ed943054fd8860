import * as fc from 'fast-check';
import { ALIGNMENT } from '../../../test/alignment-file';
import { BINARY_FILES, workbookFile } from '../../../test/binary-files';
import { RAW_FILES } from '../../../test/raw-files';
import { SIMULATED_FILES, simulatedPoints } from '../../../test/simulated-files';
import { readDesignAxis } from './read-design-axis';
import { readBytes } from './read-points';
import { readSchedule } from './read-schedule';

const runs = (numRuns: number) => ({ seed: 7, numRuns: numRuns * Number(process.env.PROPERTY_SCALE ?? 1) });
const points = simulatedPoints(5, 1);
const station = { x: 650_020.125, y: 5_240_010.125, z: 100.125 };
const FILES = [
  ...['GSI-16', 'SDR33', 'LandXML', 'JobXML', 'RW5', 'SIMA', 'DXF with texts'].map((name) => [
    name,
    SIMULATED_FILES[name](points),
  ]),
  ...Object.entries(RAW_FILES).map(([name, write]) => [`${name} observations`, write(points, station, 1)]),
  ...Object.entries(BINARY_FILES).map(([name, write]) => [name, write(points)]),
].map(([name, content]) => [name, Buffer.from(content)]);

it.each(FILES)('%s cut at any byte gives no point that the whole file lacks', (_, bytes) => {
  const placesIn = (part) =>
    (readBytes(part).points ?? []).map(({ label, x, y, z }) => `${label} ${x} ${y} ${z}`);
  const whole = placesIn(bytes);
  expect(whole.length).toBeGreaterThanOrEqual(points.length);
  for (let length = 0; length < bytes.length; length++) {
    const wrong = placesIn(bytes.subarray(0, length)).filter((place) => !whole.includes(place));
    expect([length, wrong]).toEqual([length, []]);
  }
});

it.each([...FILES, ['An alignment', Buffer.from(ALIGNMENT)]])(
  '%s with bytes changed, lost or repeated gives finite numbers or a refusal',
  (_, whole) => {
    const piece = fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom('0', '9', '-', '.', 'e99', 'e-99', '\n', '"', '<').map((text) => Buffer.from(text)),
    );
    const edit = fc.tuple(
      fc.noBias(fc.nat(whole.length)),
      fc.option(fc.integer({ min: -40, max: 40 }), { freq: 2 }),
      piece,
    );
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
        const bytes = edits.reduce(
          (file, [at, lost, put]) =>
            Buffer.concat([file.subarray(0, at), put, file.subarray(Math.max(0, at + (lost ?? put.length)))]),
          whole,
        );
        const places = [
          readBytes(bytes).points,
          readDesignAxis(bytes).stations,
          readSchedule(bytes).piles,
        ].flatMap((some) => some ?? []);
        return places.every(({ x, y, z = 0, chainage = 0 }) => [x, y, z, chainage].every(Number.isFinite));
      }),
      runs(300),
    );
  },
);

it.each(['LandXML', 'JOBFile'])('refuses %s nested 100,000 deep', (root) => {
  const xml = `<${root}>${'<a>'.repeat(100_000)}${'</a>'.repeat(100_000)}</${root}>`;
  expect(readBytes(Buffer.from(xml))).toEqual({ ok: false, failure: 'brokenXml' });
});

it.each([
  ['inflates a thousandfold', `<row><c><v>1</v></c></row>${' '.repeat(20_000_000)}`],
  ['has a row beyond all others', '<row r="2000000000"><c><v>1</v></c></row>'],
  ['has cells far to the right', '<row><c r="XFD1"><v>1</v></c></row>'.repeat(400)],
])('refuses a workbook that %s', (_, xml) => {
  expect(readBytes(workbookFile({ Sheet: xml }))).toEqual({ ok: false, failure: 'workbookTooLarge' });
});
