import { decodeText } from '../reading/decode';
import { unitNamed, type StatedUnit } from '../reading/file-unit';
import type { ReadFailure } from '../reading/reading';
import { viewOf, type ScanRecords } from './scan-records';

/** Byte offsets in the header. */
const AT = {
  minor: 25,
  size: 94,
  start: 96,
  extras: 100,
  format: 104,
  length: 105,
  count: 107,
  scales: 131,
  offsets: 155,
  longCount: 247,
};
const SHORTEST_HEADER = 227;
const SHORTEST_RECORD = 20;
const COMPRESSED = 0xc0;
const EXTRA_HEAD = 54;
const [GEO_KEYS, WELL_KNOWN_TEXT] = [34735, 2112];
const [MODEL_KEY, PLAN_UNIT_KEY, HEIGHT_UNIT_KEY] = [1024, 3076, 4099];
const GEOGRAPHIC_MODEL = 2;
const UNIT_CODES: Partial<Record<number, StatedUnit>> = { 9001: 'm', 9002: 'ft', 9003: 'usft' };

/** The variable-length records that describe the coordinate system, by their number. */
function projectionRecords(header: Uint8Array): Map<number, Uint8Array> {
  const view = viewOf(header);
  const records = new Map<number, Uint8Array>();
  let at = view.getUint16(AT.size, true);
  for (let left = view.getUint32(AT.extras, true); left > 0 && at + EXTRA_HEAD <= header.length; left--) {
    const end = at + EXTRA_HEAD + view.getUint16(at + 20, true);
    if (decodeText(header.subarray(at + 2, at + 17)) === 'LASF_Projection') {
      records.set(view.getUint16(at + 18, true), header.subarray(at + EXTRA_HEAD, end));
    }
    at = end;
  }
  return records;
}

function unitsIn(header: Uint8Array): ScanRecords['units'] | 'geographic' {
  const records = projectionRecords(header);
  const text = decodeText(records.get(WELL_KNOWN_TEXT) ?? new Uint8Array());
  if (/GEOGC/.test(text) && !/PROJC/.test(text)) return 'geographic';
  // Each part of the text names its own unit last.
  const [plan, height] = text
    .split(/VERT_?CR?S/)
    .map((part) => unitNamed(part.split('UNIT["').pop()?.split('"')[0] ?? '') ?? undefined);
  if (plan) return { plan, height };

  const view = viewOf(records.get(GEO_KEYS) ?? new Uint8Array());
  const keys = new Map<number, number>();
  for (let at = 8; at + 8 <= view.byteLength; at += 8)
    keys.set(view.getUint16(at, true), view.getUint16(at + 6, true));
  if (keys.get(MODEL_KEY) === GEOGRAPHIC_MODEL) return 'geographic';
  return {
    plan: UNIT_CODES[keys.get(PLAN_UNIT_KEY) ?? 0],
    height: UNIT_CODES[keys.get(HEIGHT_UNIT_KEY) ?? 0],
  };
}

/** LAS 1.0 to 1.4, from the first bytes of the file. Every kind of record starts with three scaled whole numbers. */
export function lasRecords(head: Uint8Array): ScanRecords | ReadFailure {
  if (head.length < SHORTEST_HEADER) return 'damaged';
  if (head[AT.format] & COMPRESSED) return 'pointCloud';
  const view = viewOf(head);
  const [start, length] = [view.getUint32(AT.start, true), view.getUint16(AT.length, true)];
  const hasLongCount = head[AT.minor] >= 4;
  const [scales, offsets] = [AT.scales, AT.offsets].map((first) =>
    [0, 8, 16].map((at) => view.getFloat64(first + at, true)),
  );
  const isSound =
    start >= (hasLongCount ? AT.longCount + 8 : SHORTEST_HEADER) &&
    start <= head.length &&
    length >= SHORTEST_RECORD;
  if (!isSound || scales.includes(0) || ![...scales, ...offsets].every(Number.isFinite)) return 'damaged';
  const units = unitsIn(head.subarray(0, start));
  if (units === 'geographic') return units;
  const withheld = head[AT.format] < 6 ? 0x80 : 0x04;

  return {
    format: 'las',
    start,
    length,
    units,
    count: (hasLongCount && view.getUint32(AT.longCount, true)) || view.getUint32(AT.count, true),
    pointAt: (records, at) =>
      records.getUint8(at + 15) & withheld
        ? null
        : {
            x: records.getInt32(at, true) * scales[0] + offsets[0],
            y: records.getInt32(at + 4, true) * scales[1] + offsets[1],
            z: records.getInt32(at + 8, true) * scales[2] + offsets[2],
          },
    headerFor(count) {
      const header = Uint8Array.from(head.subarray(0, start));
      viewOf(header).setUint32(hasLongCount ? AT.longCount : AT.count, count, true);
      return header;
    },
  };
}
