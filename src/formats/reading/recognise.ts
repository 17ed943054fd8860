import { isGsiRecord } from '../gsi/gsi-words';
import { firstLines } from './lines';
import type { PointsRead, ReadFailure } from './reading';
import { isSdrRecord } from '../sdr/sdr-record';

const HEAD_LENGTH = 4096;
const HEAD_LINES = 24;

type ByteFormat = Extract<PointsRead['format'], 'xlsx' | 'las' | 'ply'>;
type TextFormat = Exclude<PointsRead['format'], ByteFormat>;
type Kind<Format> = { format: Format } | { failure: ReadFailure };

/** By the first bytes, read as one character each. */
const SIGNATURES: readonly (readonly [RegExp, Kind<ByteFormat>])[] = [
  [
    /^PK\x03\x04[^]*(opendocument\.spreadsheet|Index\/Document|workbook\.bin)|^\xd0\xcf\x11\xe0/,
    { failure: 'workbook' },
  ],
  [/^PK\x03\x04[^]*(xl[/\\]|\[Content_Types]|_rels[/\\]|docProps[/\\])/, { format: 'xlsx' }],
  [/^(PK\x03\x04|\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/, { failure: 'archive' }],
  [/^%PDF-/, { failure: 'pdf' }],
  [/^(\x89PNG|\xff\xd8\xff|GIF8[79]a|\0\0\0.ftyp(hei|avi))/, { failure: 'image' }],
  [/^LASF[^]{0,20}[\0\x01]/, { format: 'las' }],
  [/^(\xef\xbb\xbf)?ply\s+(format|comment) /, { format: 'ply' }],
  [/^ASTM-E57/, { failure: 'pointCloud' }],
  [/^(AC10\d\d\0|AutoCAD Binary DXF)/, { failure: 'drawing' }],
];

const OPENINGS: readonly (readonly [RegExp, ReadFailure])[] = [
  // Pasted PLY, PCD, and PTX, whose two counts are followed by the scanner's place and axes.
  [/^(ply\s+format |# \.PCD |(\d+ *\r?\n){2}(\S+ \S+ \S+ *\r?\n){4}\S+ \S+ \S+ 0)/, 'pointCloud'],
  [/^(solid\b.*\s+facet normal |OFF\s+\d)/, 'mesh'],
  [/^\{\\rtf/, 'richText'],
  [/^(\{\s*"|\[\s*[[{])/, 'json'],
  [/^<[^]*urn:schemas-microsoft-com:office:spreadsheet/, 'workbook'],
  [/^<([?!]|[\w:]+[^<>]*>\s*<)/, 'otherXml'],
];

/** Each takes a line that only this format has, or two different kinds of its records. */
const RAW_FORMATS: readonly (readonly [ReadFailure | 'rw5' | 'sima', only: RegExp, records?: RegExp])[] = [
  [
    'rw5',
    /^(--)?(JB,NM.*,DT|MO,AD\d,UN\d|SP,PN[^,]*,N ?[-\d])/,
    /^(OC,OP|SS,OP|TR,OP|BK,OP|LS,H[IR]|GPS,PN)/,
  ],
  ['sima', /^"?(G00[" ]*[,;\t][" ]*0?\d[" ]*[,;\t](?! *[-\d.]+[,;\t] *[-\d])|A00"?[,;\t][\s,;"]*$)/],
  ['trimbleDc', /^\x02?00[A-Z]{2}SC V\d|^69(KI|TM|TP|FD|CO)[^,;\t]{16}[ \d.-]{32}/],
  ['leicaIdx', /^\s*(END (HEADER|UNITS)\s*$|POINTS ?\(PointNo,)/],
  ['zeissM5', /^For[ _](M5|R4|R5)\|/],
  ['zeissRec500', /^ {0,6}\d{1,4} .{27} [A-Za-z][A-Za-z\d ][ \d.-]{12} [A-Za-z][A-Za-z\d ][ \d.-]{13}/],
  [
    'nikonRaw',
    /^CO,(Nikon|Dist Units|Angle Units|Instrument:)|^SS(,[^,]*){5},\d+:\d\d:\d\d/i,
    /^(ST(?=,[^,]*,,)|(?:SS|F1)(?=,.*,\d+:\d\d:\d\d))/,
  ],
  [
    'topconGts7',
    /^(GTS-7\d* v|TopSURV v|UNITS +[MF],[DG])/,
    /^(STN|BKB|BS|FS|SS|SD|HV)(?= {5,6}\S[^ ]*,)(?!.*,.*,.*,)/,
  ],
  ['trimbleAre', /^(37|38)=-?[\d.]+\s*$/, /^\d{1,2}=(?!.*,)/],
];

/** Control characters that no text file has; STX, ETX and the DOS end mark wrap instrument files. */
const CONTROL = /[\0\x01\x04-\x08\x0e-\x19\x1b-\x1f]/g;

/** Null for what may be text. */
export function recogniseBytes(bytes: Uint8Array): Kind<ByteFormat> | null {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_LENGTH));
  return SIGNATURES.find(([signature]) => signature.test(head))?.[1] ?? null;
}

function rawFormatOf(lines: readonly string[]): (typeof RAW_FORMATS)[number][0] | undefined {
  return RAW_FORMATS.find(
    ([, only, records]) =>
      lines.some((line) => only.test(line)) ||
      (records && new Set(lines.map((line) => records.exec(line)?.[0]).filter(Boolean)).size >= 2),
  )?.[0];
}

/** Judges by content alone: extensions lie, and pasted text has none. */
export function recogniseText(text: string): Kind<TextFormat> {
  const head = text.slice(0, HEAD_LENGTH).trimStart();
  if ((head.match(CONTROL)?.length ?? 0) > head.length / 50 + 1) return { failure: 'binary' };
  if (head[0] === '<' && /<(\w+:)?LandXML[\s>]/.test(head)) return { format: 'landXml' };
  if (head[0] === '<' && /<JOBFile[\s>]/.test(head)) return { format: 'jobXml' };
  if (/^(999\s[^]*?[\r\n] *)?0\s+SECTION\s/.test(head)) return { format: 'dxf' };
  const opening = OPENINGS.find(([pattern]) => pattern.test(head));
  if (opening) return { failure: opening[1] };

  const lines = firstLines(head, HEAD_LINES).filter((line) => line[0] !== '#');
  if (lines.filter((line) => line.startsWith('v ')).length >= 3) return { failure: 'mesh' };
  const raw = rawFormatOf(lines.filter((line) => /[A-Z=]/i.test(line)));
  // Trimble DC grew out of SDR, and has records that look the same.
  if (raw !== 'trimbleDc' && lines.some(isSdrRecord)) return { format: 'sdr' };
  if (lines.some(isGsiRecord)) return { format: 'gsi' };
  if (raw === 'rw5' || raw === 'sima') return { format: raw };
  // Point records of SIMA, pasted without the lines that open the file.
  if (
    lines.length > 2 &&
    lines.slice(0, -1).every((line) => /^A01, *\d+,[^,]*,[^,]*,[^,]*,[^,]*,/.test(line))
  )
    return { format: 'sima' };
  return raw ? { failure: raw } : { format: 'delimited' };
}
