import { unitNamed, type StatedUnit } from '../reading/file-unit';
import type { ColumnRole } from '../reading/reading';
import { splitFields, type Separator } from './fields';
import { columnNamed, LOOSE_RANK, namesPlanAxes, splitHeading, type ColumnName } from './header-names';
import { filledWidth, isNumberAt, type Row } from './row';
import type { Doubt } from './doubt';

export interface Header {
  readonly cells: readonly string[];
  readonly columns: readonly ColumnRole[];
  readonly units: readonly (StatedUnit | null)[];
  readonly ownSeparator: Separator;
  /** That of the rows below, which a typed header may not share. */
  readonly separator: Row['separator'];
  readonly doubt: Doubt | null;
}

type Names = readonly (ColumnName | null)[];

/** In the offset's own unit, or else the file's; no target stands this far off a wall. */
const LARGEST_TARGET_OFFSET: Partial<Record<StatedUnit, number>> = { m: 0.5, mm: 500, cm: 50, in: 20 };

/** Between spaces, `Point ID` and `East (m)` are each one name. */
function joinWords(words: readonly string[]): string[] {
  const cells: string[] = [];
  for (const word of words) {
    const last = cells[cells.length - 1];
    // `Point Code` is two columns, unless the points have been named already.
    const isOwnColumn =
      columnNamed(word)?.role === 'D' &&
      cells.findIndex((cell) => columnNamed(cell)?.role === 'P') === cells.length - 1;
    const continues =
      last !== undefined &&
      (/^[([#]|^coord/i.test(word) ||
        /[([][^)\]]*$/.test(last) ||
        unitNamed(word) !== null ||
        (word.length > 1 &&
          !isOwnColumn &&
          (columnNamed(`${last} ${word}`)?.rank ?? LOOSE_RANK) < LOOSE_RANK));
    if (continues) cells[cells.length - 1] = `${last} ${word}`;
    else cells.push(word);
  }
  return cells;
}

/** An unknown name of several words, as `Station ID`, would push the coordinates' names past their values. */
function joinLeadingWords(cells: string[], below: () => readonly Row[]): string[] {
  const named = cells.findIndex((cell) => /[XYZNE]/.test(columnNamed(cell)?.role ?? ''));
  if (named < 2) return cells;
  const [row] = below();
  if (!row || row.fields.length >= cells.length) return cells;
  const measured = row.fields.findIndex((field, at) => at > 0 && isNumberAt(row, at) && /[.,]/.test(field));
  if (measured < 1 || measured >= named) return cells;
  const words = cells.slice(0, named - measured + 1);
  const namesValues = cells.slice(0, named).some((cell) => /[COA]/.test(columnNamed(cell)?.role ?? ''));
  return namesValues ? cells : [words.join(' '), ...cells.slice(words.length)];
}

/** The columns that name a role best; more than one is a tie. */
function bestFor(names: Names, role: ColumnRole): number[] {
  const rank = Math.min(...names.map((name) => (name?.role === role ? name.rank : Infinity)));
  return names.flatMap((name, index) => (name?.role === role && name.rank === rank ? [index] : []));
}

/** Every way in which the names give a pair of plan coordinates, the likeliest first. */
function layoutsOf(names: Names): ColumnRole[][] {
  const pairs = (['EN', 'XY'] as const).flatMap(([a, b]) => {
    const seconds = bestFor(names, b as ColumnRole);
    return bestFor(names, a as ColumnRole)
      .slice(0, seconds.length)
      .map((first, index) => [first, seconds[index]]);
  });
  const rankOf = ([first]: number[]): number => names[first]?.rank ?? 0;
  const bestRank = Math.min(...pairs.map(rankOf));
  return pairs
    .filter((pair) => rankOf(pair) === bestRank)
    .slice(0, 4)
    .map(([first, second], _, all) => {
      const columns = names.map((): ColumnRole => '-');
      for (const role of ['P', 'D', 'R', 'O', 'A', 'C'] as const) {
        const [index] = bestFor(names, role);
        if (index !== undefined) columns[index] = role;
      }
      // X is east, so Y before X is north first, and the points go back out in that order.
      const compass = names[first]?.role === 'E' || second < first;
      columns[first] = compass ? 'E' : 'X';
      columns[second] = compass ? 'N' : 'Y';
      const next = Math.max(first, second) + 1;
      const height = all.length > 1 && names[next]?.role === 'Z' ? next : bestFor(names, 'Z')[0];
      if (height !== undefined) columns[height] = 'Z';
      if (!columns.includes('P') && columns[0] === '-' && names[0]?.role !== 'X') columns[0] = 'P';
      return columns;
    });
}

const withRole = (columns: readonly ColumnRole[], index: number, role: ColumnRole): ColumnRole[] =>
  Object.assign([...columns], { [index]: role });

function doubtOf(layouts: ColumnRole[][], names: Names, below: readonly Row[]): Doubt | null {
  const [columns] = layouts;
  if (layouts.length > 1) return { code: 'whichColumns', firstIsLikely: false, layouts };

  const next = Math.max(...['X', 'Y', 'N', 'E'].map((role) => columns.indexOf(role as ColumnRole))) + 1;
  if (!columns.includes('Z') && !names[next] && below.some((row) => isNumberAt(row, next))) {
    return { code: 'heightColumn', firstIsLikely: false, layouts: [withRole(columns, next, 'Z'), columns] };
  }

  const offset = columns.indexOf('O');
  if (offset < 0 || names[offset]?.rank === 0) return null;
  const limit = LARGEST_TARGET_OFFSET[names[offset]?.unit ?? names[next - 1]?.unit ?? 'm'] ?? 1.5;
  return below.some((row) => Math.abs(row.values[offset]) > limit)
    ? { code: 'offsetColumn', firstIsLikely: false, layouts: [withRole(columns, offset, '-'), columns] }
    : null;
}

const HEADER_SEPARATORS: readonly Separator[] = ['\t', ';', '|', ',', ' '];

/** `rowsBelow` gives the next rows of numbers, which tell a header from a title that mentions north and east. */
export function readHeader(line: string, rowsBelow: () => readonly Row[]): Header | null {
  if (line.length < 3 || !namesPlanAxes(line)) return null;
  const text = line.replace(/^\s*(#+|\/\/) */, '');
  for (const separator of HEADER_SEPARATORS) {
    if (!text.includes(separator)) continue;
    const { fields } = splitFields(text, separator);
    const cells =
      separator === ' '
        ? joinLeadingWords(joinWords(fields), rowsBelow)
        : fields.slice(0, filledWidth(fields));
    const names = cells.map(columnNamed);
    // A first column headed `#`, or `N` beside another north, numbers the points.
    const isNumber =
      names[0]?.role === 'N'
        ? bestFor(names, 'N').length > bestFor(names, 'E').length
        : /^\s*#[\t;|,]/.test(line);
    if (isNumber && /^n?$/i.test(cells[0])) names[0] = columnNamed('number');
    const layouts = names.filter(Boolean).length < 2 ? [] : layoutsOf(names);
    if (layouts.length === 0) continue;

    const below = rowsBelow();
    const fitsBelow = below.length > 0 && filledWidth(below[0].fields) === cells.length;
    const isExact = names.every((name) => name !== null && name.rank < LOOSE_RANK);
    const isLoose = names.some((name, at) => name?.rank === LOOSE_RANK && 'XYNE'.includes(layouts[0][at]));
    const hasHeight = layouts[0].includes('Z');
    const isProse = separator === ' ' ? !hasHeight || names[0] === null : isLoose && !hasHeight;
    const isComment = line.trimStart()[0] === '#';
    if (isComment ? !(isExact && fitsBelow) : isProse && !isExact && !fitsBelow) continue;

    const doubt = doubtOf(layouts, names, below);
    return {
      cells,
      columns: doubt?.layouts[0] ?? layouts[0],
      units: cells.map((cell) => splitHeading(cell).unit),
      ownSeparator: separator,
      separator: below[0]?.separator ?? separator,
      doubt,
    };
  }
  return null;
}

/** One unit a cell, if the row holds nothing but units. */
export function readUnitsRow({ fields, separator }: Row): (StatedUnit | null)[] | null {
  const units = fields.map((field) => (field.length < 24 ? unitNamed(field) : null));
  // "Coordinates in metres" is a sentence, though two of its words name units.
  const isPreposition = (field: string, at: number): boolean =>
    /^\(?in$/i.test(field) && units.indexOf('in') === at && (units[at + 1] ?? 'in') !== 'in';
  if ((separator === ' ' || separator === 'mixed') && fields.some(isPreposition)) return null;
  const isFiller = (field: string): boolean => /^[[(]?(|-+|units?:?|text|none|n\/a|#)[\])]?$/i.test(field);
  const others = fields.filter((field, index) => !units[index] && !isFiller(field));
  const named = units.filter(Boolean).length;
  return named >= 2 && named > others.length && !others.some((field) => /\d/.test(field)) ? units : null;
}
