import { sumBy } from '../../math/lists';
import type { ReadFailure } from '../reading/reading';
import type { ScanRecords } from './scan-records';

const LONGEST_HEADER = 16_384;
const VERTEX_COUNT = /^element\s+vertex\s+(\d+)/m;

type Getter = 'getInt8' | 'getUint8' | `get${'Int' | 'Uint'}${16 | 32}` | `getFloat${32 | 64}`;

const TYPES: readonly (readonly [names: RegExp, size: number, getter: Getter])[] = [
  [/^(char|int8)$/, 1, 'getInt8'],
  [/^(uchar|uint8)$/, 1, 'getUint8'],
  [/^(short|int16)$/, 2, 'getInt16'],
  [/^(ushort|uint16)$/, 2, 'getUint16'],
  [/^int(32)?$/, 4, 'getInt32'],
  [/^uint(32)?$/, 4, 'getUint32'],
  [/^float(32)?$/, 4, 'getFloat32'],
  [/^(double|float64)$/, 8, 'getFloat64'],
];

export interface PlyHeader extends Pick<ScanRecords, 'format' | 'start' | 'count' | 'headerFor'> {
  readonly properties: number;
  /** Which of a vertex's properties are x, y and z. */
  readonly columns: readonly number[];
  readonly hasFaces: boolean;
  /** Null where the vertices are lines of text. */
  readonly records: ScanRecords | null;
}

/** From the first bytes of the file. The vertices must be its first element, as they are in every scanner's export. */
export function plyHeader(head: Uint8Array): PlyHeader | ReadFailure {
  const text = /^[^]*?end_header *(\r\n|\n|\r)/.exec(
    String.fromCharCode(...head.subarray(0, LONGEST_HEADER)),
  )?.[0];
  const encoding = text && /^format\s+(ascii|binary_little_endian|binary_big_endian)/m.exec(text)?.[1];
  if (!text || !encoding) return 'damaged';
  const [, vertices = ''] = text.split(/^(?=element\s)/m);
  const count = Number(VERTEX_COUNT.exec(vertices)?.[1]);
  const properties = (vertices.match(/^property\s.*/gm) ?? []).map((line) => {
    const [, type, name] = line.toLowerCase().split(/\s+/);
    const [, size = NaN, getter = 'getUint8'] = TYPES.find(([names]) => names.test(type)) ?? [];
    return { name, size, getter };
  });
  const sizeOfFirst = (many: number): number => sumBy(properties.slice(0, many), ({ size }) => size);
  const columns = ['x', 'y', 'z'].map((axis) => properties.findIndex(({ name }) => name === axis));
  const length = sizeOfFirst(properties.length);
  if (Number.isNaN(count + length) || columns.includes(-1)) return 'pointCloud';

  const [x, y, z] = columns.map((column) => {
    const [offset, { getter }] = [sizeOfFirst(column), properties[column]];
    return (view: DataView, at: number) => view[getter](at + offset, encoding !== 'binary_big_endian');
  });
  const shared = {
    format: 'ply' as const,
    start: text.length,
    count,
    headerFor: (kept: number) =>
      Uint8Array.from(text.replace(VERTEX_COUNT, `element vertex ${kept}`), (letter) => letter.charCodeAt(0)),
  };
  const pointAt: ScanRecords['pointAt'] = (view, at) => ({ x: x(view, at), y: y(view, at), z: z(view, at) });
  return {
    ...shared,
    columns,
    properties: properties.length,
    hasFaces: /^element\s+face\s+[1-9]/m.test(text),
    records: encoding === 'ascii' ? null : { ...shared, length, pointAt },
  };
}
