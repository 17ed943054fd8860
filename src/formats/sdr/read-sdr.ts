import { mapInSteps, type Steps } from '../../math/steps';
import type { StatedUnit } from '../reading/file-unit';
import { eachLine } from '../reading/lines';
import { parseField } from '../reading/parse-number';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords, type RecordPass } from '../reading/records';

const SDR33 = { id: 16, value: 16 };
const SDR2X = { id: 4, value: 10 };
const TYPE_WIDTH = 4;
const CODE_WIDTH = 16;

const UNITS: Partial<Record<string, StatedUnit>> = { '1': 'm', '2': 'foot' };
const OBSERVATIONS = ['09', '11'];

const HEADER = /^\x02?00[A-Z]{2}SDR[23]/;
const SDR33_POINT = /^0[28](KI|TP|CO|NM)[^,;\t]{16}[\d .-]{32}/;
const SDR2X_POINT = /^0[28](KI|TP|CO|NM)[ \w]{4}((?=[ \d-]{1,8}\.)[ \d.-]{10}){2}/;

/** A header, or a point record whose ID and first ordinate touch or are padded to their columns. */
export const SDR_RECORD = new RegExp(`${HEADER.source}|${SDR33_POINT.source}|${SDR2X_POINT.source}`);

export const isSdrRecord = (line: string): boolean => SDR_RECORD.test(line);

/** Instruments pad point numbers with zeros. */
function idAt(line: string, start: number, width: number): string {
  const id = line.slice(start, start + width).trim();
  return id[0] === '0' ? id.replace(/^0+(?=\d+$)/, '') : id;
}

function valueAt(line: string, start: number, width: number, scale: number): number | null {
  const field = line.slice(start, start + width).trim();
  return field === '' ? null : field.includes(' ') ? NaN : parseField(field) * scale;
}

function* readLines(text: string, pass: RecordPass): Steps<void> {
  const { collector, fileUnit } = pass;
  const observed: { line: number; text: string; target: string }[] = [];
  const placed = new Set<string>();
  let stated: typeof SDR33 | null = null;
  let northFirst = true;
  let scale = 1;

  yield* eachLine(text, (raw, number) => {
    const line = raw.charCodeAt(0) === 2 ? raw.slice(1) : raw;
    const type = line.slice(0, 2);
    const widths = stated ?? (SDR2X_POINT.test(line) ? SDR2X : SDR33);
    const first = TYPE_WIDTH + widths.id;
    if (type === '08' || type === '02') {
      const isStation = type === '02';
      const label = idAt(line, TYPE_WIDTH, widths.id);
      const second = first + widths.value;
      const north = valueAt(line, northFirst ? first : second, widths.value, scale);
      const east = valueAt(line, northFirst ? second : first, widths.value, scale);
      const height = valueAt(line, second + widths.value, widths.value, scale);
      // A station repeats a point that the file already holds, or has no coordinates yet.
      if (isStation && (placed.has(label) || (north === null && east === null))) return;
      const codeStart = first + (isStation ? 4 : 3) * widths.value;
      const code = line.slice(codeStart, codeStart + CODE_WIDTH).trim();
      placed.add(label);
      pass.add(number, line, { label, east, north, height, code, isStation });
    } else if (OBSERVATIONS.includes(type)) {
      const target = idAt(line, first, widths.id);
      observed.push({ line: number, text: line, target });
    } else if (line.trimStart().startsWith('00') && line.includes('SDR')) {
      const [, unitFlag, orderFlag] = /\d(\d)\d\d(\d)\d$/.exec(line.trimEnd().slice(-6)) ?? [];
      const unit = UNITS[unitFlag];
      stated = line.includes('SDR2') ? SDR2X : SDR33;
      northFirst = orderFlag !== '2';
      scale = unit ? fileUnit.adopt(unit) : 1;
      if (collector.found === 0) pass.axisOrder = northFirst ? 'northFirst' : 'eastFirst';
    } else if (!/^(\d\d([A-Z][A-Z\d]|  )|[\x03\x1a#]|\s*$)/.test(line)) {
      collector.skip(number, line, 'notNumber');
    }
  });

  yield* mapInSteps(observed, ({ line, text: record, target }) => {
    if (placed.has(target)) return;
    pass.observations++;
    collector.skip(line, record, 'noCoordinates');
  });
}

/** Sokkia SDR33 and SDR2x. */
export function* readSdr(text: string, options: ReadOptions, total?: number): Steps<Reading> {
  const result = yield* readRecords(options, total, (pass) => readLines(text, pass));
  const { found, skipped } = result.collector;
  return result.holdsOnlyObservations() || found + skipped === 0
    ? refuse('sdrObservations')
    : result.finish('sdr');
}
