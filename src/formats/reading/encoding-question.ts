import { columnNamed, LOOSE_RANK } from '../delimited/header-names';
import { decodeText } from './decode';
import { LineCursor } from './lines';
import { clip } from './point-collector';
import { ENCODINGS, type PointsRead, type Question } from './reading';

const LINES_SEARCHED = 100;
const NOT_ASCII = /[^\0-\x7f]/;
/** Western words have an accent here and there; other scripts, read as Latin-1, have little else. */
const NONSENSE = /[^\0-\x7f]{3}|[\x81-\x9f‚ƒˆ‰ŠŒŽ][^\0-\x7f]/;

function mayBeForeignHeader(line: string): boolean {
  const words = line.split(/[\s,;|]+/).filter(Boolean);
  const letters = [...words.join('')];
  return words.length >= 2 && letters.filter((letter) => NOT_ASCII.test(letter)).length * 3 >= letters.length;
}

/** The first line that shows the encoding to be in doubt, and whether the coordinates hang on it. */
function lineInDoubt(
  text: string,
  { table, points }: PointsRead,
): { cursor: LineCursor; start: number; isVital: boolean } | null {
  const isUnknown = (cell: string): boolean =>
    NOT_ASCII.test(cell) && (columnNamed(cell)?.rank ?? LOOSE_RANK) === LOOSE_RANK;
  const garbled =
    table?.header?.filter(
      (cell, at) => isUnknown(cell) && ('XY'.includes(table.columns[at]) || NONSENSE.test(cell)),
    ) ?? [];
  const named = points.slice(0, LINES_SEARCHED).find(({ label, code }) => NONSENSE.test(`${label} ${code}`));
  const firstRow = table ? Math.min(points[0]?.sourceLine ?? Infinity, LINES_SEARCHED) : 0;

  const cursor = new LineCursor(text);
  while (cursor.number < Math.max(firstRow, named?.sourceLine ?? 0)) {
    const start = cursor.position;
    const line = cursor.next()?.slice(0, 2000);
    if (line === undefined) break;
    if (cursor.number === named?.sourceLine) return { cursor, start, isVital: false };
    if (cursor.number >= firstRow) continue;
    if (!table?.header && mayBeForeignHeader(line)) return { cursor, start, isVital: true };
    if (garbled.length > 0 && line.includes(garbled[0])) {
      // In `X (north)`, the word that is lost decides the order.
      return {
        cursor,
        start,
        isVital: garbled.some((cell) => /^[XY]/i.test(cell) && /[^\0-\x7f]{2}/.test(cell)),
      };
    }
  }
  return null;
}

/** Where text fell back to Latin-1 and a header or a name came out as nonsense, offers that line in each encoding. */
export function askAboutEncoding(bytes: Uint8Array, text: string, reading: PointsRead): Question | null {
  // Only Latin-1 gives one character for each byte of text that is not ASCII.
  const doubt = text.length === bytes.length ? lineInDoubt(text, reading) : null;
  if (!doubt) return null;
  const { cursor, start, isVital } = doubt;
  const choices = ENCODINGS.map((encoding) => ({
    code: 'encoding' as const,
    text: clip(decodeText(bytes.subarray(start, cursor.position), encoding).trim()),
    options: { encoding },
  }));
  return { code: 'encoding', line: cursor.number, text: choices[0].text, firstIsLikely: !isVital, choices };
}
