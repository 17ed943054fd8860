import { decodeText } from './decode';
import { LineCursor } from './lines';
import { parseField } from './parse-number';
import { PointCollector } from './point-collector';
import { MAX_FILE_BYTES, refuse, type Reading, type ReadOptions } from './reading';

export function readText(text: string, options: ReadOptions = {}): Reading {
  if (text.length > MAX_FILE_BYTES) return refuse('tooLarge');
  const collector = new PointCollector(options);
  const cursor = new LineCursor(text);
  for (let line = cursor.next(); line !== null; line = cursor.next()) {
    const trimmed = line.trim();
    if (trimmed === '' || trimmed[0] === '#') continue;
    const fields = trimmed.split(/;|\d\s+[-\d]/.test(trimmed) ? /[;\s]+/ : /[,\s]+/);
    const label = fields.length > 3 ? (fields.shift() ?? '') : '';
    const [a, b, z] = fields.map((field) => parseField(field));
    const [x, y] = options.assumedOrder === 'northFirst' ? [b, a] : [a, b];
    if (fields.length < 3) collector.skip(cursor.number, line, 'tooFewValues');
    else if (Number.isNaN(x + y + z)) collector.skip(cursor.number, line, 'notNumber');
    else collector.add(cursor.number, line, label, x, y, z);
  }
  const unstated = { axisOrder: null, unit: null, table: null, question: null, notes: [] };
  return { ...collector.finish(), ...unstated, format: 'delimited', plain: true };
}

export const readBytes = (bytes: Uint8Array, options: ReadOptions = {}): Reading =>
  bytes.length > MAX_FILE_BYTES ? refuse('tooLarge') : readText(decodeText(bytes), options);
