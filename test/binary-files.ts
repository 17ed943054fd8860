import { strToU8, zipSync } from 'fflate/browser';
import type { SimulatedPoint } from './simulated-files';

type Rows = readonly (readonly (string | number | null)[])[];

/** A workbook laid out as Excel writes one. A sheet is its rows, or the XML of them. */
export function workbookFile(sheets: Record<string, Rows | string>, strings: string[] = []): Uint8Array {
  const cell = (value, place) =>
    value === null
      ? ''
      : typeof value === 'number'
        ? `<c r="${place}" s="1"><v>${value}</v></c>`
        : `<c r="${place}" t="s"><v>${strings.push(`<t>${value}</t>`) - 1}</v></c>`;
  const rowsXml = (rows: Rows) =>
    rows
      .map(
        (cells, row) =>
          `<row r="${row + 1}">${cells.map((value, at) => cell(value, `${'ABCDEFGHIJ'[at]}${row + 1}`)).join('')}</row>`,
      )
      .join('');
  const names = Object.keys(sheets);
  const parts = {
    '[Content_Types].xml': '<Types/>',
    'xl/workbook.xml': `<workbook><sheets>${names.map((name, at) => `<sheet name="${name}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="r${at}" Target="worksheets/s${at}.xml"/>`).join('')}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, at) => {
    parts[`xl/worksheets/s${at}.xml`] =
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData></worksheet>`;
  });
  parts['xl/sharedStrings.xml'] = `<sst>${strings.map((xml) => `<si>${xml}</si>`).join('')}</sst>`;
  const packed = Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]));
  return zipSync(packed, { mtime: new Date(2025, 0, 1) });
}

const LAS_ORIGIN = [650_000, 5_240_000, 100];

/** The header and the records of each kind of scan, apart, so that a test can make a huge one piece by piece. */
export const SCANS = {
  'LAS 1.2': lasParts(2, 227, 34),
  'LAS 1.4': lasParts(4, 375, 30),
  PLY: {
    header: (count) => plyHeader('binary_big_endian', count),
    record({ x, y, z }) {
      const view = new DataView(new ArrayBuffer(25));
      [x, y, z].forEach((value, at) => view.setFloat64(1 + 8 * at, value));
      return new Uint8Array(view.buffer);
    },
  },
  'PLY as text': {
    header: (count) => plyHeader('ascii', count),
    record: (point) => textRecord('7 ', point, '\n'),
  },
  PTS: {
    header: (count) => strToU8(`${count}\r\n`),
    record: (point) => textRecord('', point, ' -1035 97 59 38\r\n'),
  },
  XYZ: { header: () => strToU8('//X Y Z\n'), record: (point) => textRecord('', point, '\n') },
};

function textRecord(before, { x, y, z }, after) {
  return strToU8(before + [x, y, z].map((value) => value.toFixed(3)).join(' ') + after);
}

function plyHeader(format, count) {
  const properties = ['uchar intensity', 'double x', 'double y', 'double z'].map(
    (each) => `property ${each}\n`,
  );
  return strToU8(`ply\nformat ${format} 1.0\nelement vertex ${count}\n${properties.join('')}end_header\n`);
}

function lasParts(minor, size, length) {
  return {
    /** `geoKeys` are pairs of a GeoTIFF key and its value. */
    header(count, geoKeys = []) {
      const extra = geoKeys.length > 0 ? 62 + 8 * geoKeys.length : 0;
      const bytes = new Uint8Array(size + extra);
      const view = new DataView(bytes.buffer);
      bytes.set(strToU8('LASF'));
      bytes.set([1, minor], 24);
      view.setUint16(94, size, true);
      view.setUint32(96, bytes.length, true);
      bytes[104] = minor === 4 ? 6 : 3;
      view.setUint16(105, length, true);
      view.setUint32(minor === 4 ? 247 : 107, count, true);
      [0.001, 0.001, 0.001, ...LAS_ORIGIN].forEach((value, at) => view.setFloat64(131 + 8 * at, value, true));
      if (extra === 0) return bytes;
      bytes[100] = 1;
      bytes.set(strToU8('LASF_Projection'), size + 2);
      [34735, extra - 54].forEach((value, at) => view.setUint16(size + 18 + 2 * at, value, true));
      geoKeys
        .flatMap(([key, value]) => [key, 0, 1, value])
        .forEach((value, at) => view.setUint16(size + 62 + 2 * at, value, true));
      return bytes;
    },
    record({ x, y, z }) {
      const view = new DataView(new ArrayBuffer(length));
      [x, y, z].forEach((value, at) =>
        view.setInt32(4 * at, Math.round(1000 * (value - LAS_ORIGIN[at])), true),
      );
      return new Uint8Array(view.buffer);
    },
  };
}

export const scanFile = (kind: keyof typeof SCANS, points, geoKeys?): Uint8Array =>
  Uint8Array.from(
    [SCANS[kind].header(points.length, geoKeys), ...points.map(SCANS[kind].record)].flatMap((bytes) =>
      Array.from(bytes),
    ),
  );

/** Each writes the points in a format that is read from its bytes. */
export const BINARY_FILES: Record<string, (points: readonly SimulatedPoint[]) => Uint8Array> = {
  XLSX: (points) =>
    workbookFile({
      Points: [['ID', 'X', 'Y', 'Z'], ...points.map(({ label, x, y, z }) => [+label, x, y, z])],
    }),
  ...Object.fromEntries(
    (['LAS 1.2', 'LAS 1.4', 'PLY', 'PLY as text'] as const).map((kind) => [
      kind,
      (points) => scanFile(kind, points),
    ]),
  ),
};
