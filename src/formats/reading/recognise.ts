import { isGsiRecord } from '../gsi/read-gsi';
import { firstLines } from './lines';
import type { PointsRead, ReadFailure } from './reading';
import { isSdrRecord } from '../sdr/read-sdr';

const HEAD_LENGTH = 4096;
const HEAD_LINES = 24;

/** By the first bytes, read as one character each. */
const SIGNATURES: readonly (readonly [RegExp, ReadFailure])[] = [
  [/^PK\x03\x04[^]*(xl\/|spreadsheet|Index\/Document)|^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^(PK\x03\x04|\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/, 'archive'],
  [/^%PDF-/, 'pdf'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8[79]a|\0\0\0.ftyp(hei|avi))/, 'image'],
  [/^(LASF[^]{0,4}\0|ASTM-E57)/, 'pointCloud'],
  [/^(AC10\d\d\0|AutoCAD Binary DXF)/, 'drawing'],
];

const OPENINGS: readonly (readonly [RegExp, ReadFailure])[] = [
  [/^ply\s+format /, 'pointCloud'],
  [/^(999\s[^\n]*\s+)?0\s+SECTION\s/, 'drawing'],
  [/^\{\\rtf/, 'richText'],
  [/^(\{\s*"|\[\s*[[{])/, 'json'],
  [/^<[^]*urn:schemas-microsoft-com:office:spreadsheet/, 'workbook'],
  [/^<([?!]|[\w:]+[^<>]*>\s*<)/, 'otherXml'],
];

/** Each takes a line that only this format has, or two different kinds of its records. */
const RAW_FORMATS: readonly (readonly [ReadFailure, only: RegExp, records: RegExp])[] = [
  [
    'nikonRaw',
    /^CO,(Nikon|Dist Units|Angle Units|Instrument:)/i,
    /^(ST(?=,[^,]*,,)|(?:SS|F1)(?=,.*,\d+:\d\d:\d\d))/,
  ],
  ['carlsonRw5', /^(JB,NM.*,DT|MO,AD\d,UN\d)/, /^(OC,OP|SP,PN|SS,OP|TR,OP|BK,OP|LS,H[IR]|GPS,PN)/],
  [
    'topconGts7',
    /^(GTS-7\d* v|TopSURV v|UNITS +[MF],[DG])/,
    /^(STN|BKB|BS|FS|SS|SD|HV)(?= {5,6}\S[^ ]*,)(?!.*,.*,.*,)/,
  ],
  ['trimbleAre', /^(37|38)=-?[\d.]+\s*$/, /^\d{1,2}=(?!.*,)/],
];

/** Control characters that no text file has; STX, ETX and the DOS end mark wrap instrument files. */
const CONTROL = /[\0\x01\x04-\x08\x0e-\x19\x1b-\x1f]/g;

export function refusalOfBytes(bytes: Uint8Array): ReadFailure | null {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_LENGTH));
  return SIGNATURES.find(([signature]) => signature.test(head))?.[1] ?? null;
}

function rawFormatOf(lines: readonly string[]): ReadFailure | undefined {
  return RAW_FORMATS.find(
    ([, only, records]) =>
      lines.some((line) => only.test(line)) ||
      new Set(lines.map((line) => records.exec(line)?.[0]).filter(Boolean)).size >= 2,
  )?.[0];
}

/** Judges by content alone: extensions lie, and pasted text has none. */
export function recognise(text: string): { format: PointsRead['format'] } | { failure: ReadFailure } {
  const head = text.slice(0, HEAD_LENGTH).trimStart();
  if ((head.match(CONTROL)?.length ?? 0) > head.length / 50 + 1) return { failure: 'binary' };
  if (head[0] === '<' && /<(\w+:)?LandXML[\s>]/.test(head)) return { format: 'landXml' };
  const opening = OPENINGS.find(([pattern]) => pattern.test(head));
  if (opening) return { failure: opening[1] };

  const lines = firstLines(head, HEAD_LINES).filter((line) => line[0] !== '#');
  if (lines.some(isSdrRecord)) return { format: 'sdr' };
  if (lines.some(isGsiRecord)) return { format: 'gsi' };
  const failure = rawFormatOf(lines);
  return failure ? { failure } : { format: 'delimited' };
}
