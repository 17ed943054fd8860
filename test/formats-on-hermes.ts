import '../src/platform/text-decoder';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { readBytes, readText } from '../src/formats/reading/read-points';
import { BINARY_FILES } from './binary-files';
import { RAW_FILES } from './raw-files';
import { REFERENCE_ANSWERS } from './reference-answers';
import { simulatedPoints } from './simulated-files';

/** The row `A,1,2,3` under a header that has north first. */
const HEADERS = {
  'windows-1251': 'd2eef7eae02cd1e5e2e5f02cc2eef1f2eeea2ccd0a412c312c322c33',
  gbk: 'b5e3bac52cb1b1d7f8b1ea2cb6abd7f8b1ea2cb8dfb3cc0a412c312c322c33',
  shift_jis: '935f96bc2c82778169966b816a2c82788169938c816a2c95578d820a412c312c322c33',
};

/** `files` are the real ones by name, in Base64, as Hermes cannot open a file. */
export function checkFormats(files: Record<string, string>): void {
  let [passed, skipped] = [0, 0];
  function check(name, actual, expected) {
    if (actual !== expected) throw new Error(`${name}: ${actual} is not ${expected}`);
    passed++;
  }
  const lastOf = ({ points }) =>
    [...'xyz'].map((axis) => points[points.length - 1][axis].toFixed(3)).join(' ');

  const points = simulatedPoints(20, 1);
  const station = { x: 650_020, y: 5_240_010, z: 100 };
  for (const [name, write] of Object.entries(BINARY_FILES))
    check(name, lastOf(readBytes(write(points))), lastOf({ points }));
  for (const [name, write] of Object.entries(RAW_FILES))
    check(name, lastOf(readText(write(points, station, 1))), lastOf({ points }));
  for (const [encoding, hex] of Object.entries(HEADERS)) {
    check(encoding, readBytes(fromHex(hex)).question.code, 'encoding');
    check(encoding, lastOf(readBytes(fromHex(hex), { encoding })), '2.000 1.000 3.000');
  }
  for (const [name, answer, read] of REFERENCE_ANSWERS) {
    if (files[name]) check(name, read(fromBase64(files[name])), answer);
    else skipped++;
  }
  print(`${passed} passed, 0 failed, ${skipped} skipped`);
}
