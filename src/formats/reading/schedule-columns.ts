import { countsUp } from '../delimited/column-kinds';
import { columnNamed, LOOSE_RANK, splitHeading } from '../delimited/header-names';
import type { ColumnRole, TablePreview } from './reading';

const PILE_NAME =
  /^((pile|pfahl|pieu|pilote|estaca)( ?(no|nr|n|num|number|nummer|id|name|ref|reference|mark|tag))?|(№|номер) сваи|свая|桩号|桩编号|杭番号|杭 ?no)$/;
const CUT_OFF =
  /\bcut ?off|^p? ?c ?o ?l$|^(pile )?(top|head)( of pile)?( (level|elevation|elev|el|rl))?$|kapp|pfahlkopf|rec[eé]page|arase|descabez|arrasamento|срубк|桩顶|杭頭|杭天端/;
const DIAMETER =
  /^(pile |shaft |design |nominal )?(dia|diam|diameter|size|[øφ⌀])$|durchmesser|di[aáâ]m[eè]tr[eo]|диаметр|桩径|杭径|直径/;

export interface ScheduleColumns {
  /** The name and the two plan coordinates; every other column is skipped. */
  readonly roles: readonly ColumnRole[];
  /** -1 where the table has none. */
  readonly cutOff: number;
  readonly diameter: number;
}

const withName = (columns: readonly ColumnRole[], name: number): ColumnRole[] =>
  columns.map((role, at) => (at === name ? 'P' : 'XYNE'.includes(role) ? role : '-'));

function byHeadings(columns: readonly ColumnRole[], header: readonly string[]): ScheduleColumns {
  const headings = header.map(splitHeading);
  const [name, cutOff] = [PILE_NAME, CUT_OFF].map((known) =>
    headings.findIndex((each) => known.test(each.name)),
  );
  // A plain "Level" is the cut-off, but "Toe level" and "Ground level" are not.
  const height = header.map(columnNamed).findIndex((each) => each?.role === 'Z' && each.rank < LOOSE_RANK);
  return {
    roles: withName(columns, name < 0 ? columns.indexOf('P') : name),
    cutOff: cutOff < 0 ? height : cutOff,
    diameter: headings.findIndex((each) => DIAMETER.test(each.name) || (each.name === 'd' && each.unit)),
  };
}

/** Without a header, a schedule runs name, two plan coordinates, cut-off level, diameter. */
export function scheduleColumns({ columns, header, firstRows }: TablePreview): ScheduleColumns {
  if (header) return byHeadings(columns, header);
  const firstCells = firstRows.map(([cell]) => cell);
  const isNumbered = firstCells.every((cell) => /^\d+$/.test(cell)) && countsUp(firstCells);
  if (columns.join('').startsWith('XYZ') && isNumbered)
    return { roles: ['P', 'X', 'Y'], cutOff: -1, diameter: -1 };
  const cutOff = columns.indexOf('Z');
  return { roles: withName(columns, columns.indexOf('P')), cutOff, diameter: cutOff < 0 ? -1 : cutOff + 1 };
}
