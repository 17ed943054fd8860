import { parseColumnLetters } from '../../readers/column-letters';
import { readText } from '../../readers/read-points';
import type { Choice, ColumnRole, PointsRead, Reading, ReadOptions } from '../../readers/reading';
import type { AxisOrder } from '../../survey/axis-order';
import { areOpposite, swapPlan } from '../../survey/convert-project';
import type { Project } from '../../survey/project';
import type { LengthUnit } from '../../survey/units';

/** Text on its way into a project, and how it is being read. */
export interface ImportDraft {
  readonly text: string;
  readonly fileName: string | null;
  readonly options: ReadOptions;
  /** The user's word, which overrides the file's and the project's. */
  readonly chosenOrder: AxisOrder | null;
  readonly chosenUnit: LengthUnit | null;
  /** As the draft stands: its order and unit are those chosen, else the file's, else the project's. */
  readonly reading: Reading;
  /** The last reading that gave a table, to show while the roles do not give a point. */
  readonly shown: PointsRead | null;
}

type DraftSettings = Omit<ImportDraft, 'reading' | 'shown'>;

export function readDraft(draft: DraftSettings, extra: ReadOptions = {}): Reading {
  const { text, options, chosenOrder, chosenUnit } = draft;
  const reading = readText(text, { ...options, ...extra, assumedOrder: chosenOrder ?? options.assumedOrder });
  if (!reading.ok) return reading;
  const isOverruled = chosenOrder && reading.axisOrder && areOpposite(chosenOrder, reading.axisOrder);
  return {
    ...reading,
    points: isOverruled ? reading.points.map(swapPlan) : reading.points,
    axisOrder: chosenOrder ?? reading.axisOrder,
    unit: chosenUnit ?? reading.unit,
  };
}

function revise(draft: DraftSettings & Pick<ImportDraft, 'shown'>): ImportDraft {
  const reading = readDraft(draft);
  return { ...draft, reading, shown: reading.ok ? reading : draft.shown };
}

export const startDraft = (project: Project, text: string, fileName: string | null): ImportDraft =>
  revise({
    text,
    fileName,
    options: { assumedOrder: project.axisOrder, assumedUnit: project.unit },
    chosenOrder: null,
    chosenUnit: null,
    shown: null,
  });

export const orderOf = ({ chosenOrder, shown, options }: ImportDraft): AxisOrder =>
  chosenOrder ?? shown?.axisOrder ?? options.assumedOrder ?? 'xy';

export const unitOf = ({ chosenUnit, shown, options }: ImportDraft): LengthUnit =>
  chosenUnit ?? shown?.unit ?? options.assumedUnit ?? 'm';

export const chooseOrder = (draft: ImportDraft, chosenOrder: AxisOrder): ImportDraft =>
  revise({ ...draft, chosenOrder });

export const chooseUnit = (draft: ImportDraft, chosenUnit: LengthUnit): ImportDraft =>
  revise({ ...draft, chosenUnit });

export const answerQuestion = (draft: ImportDraft, { options }: Choice): ImportDraft =>
  revise({ ...draft, options: { ...draft.options, ...options } });

const PLAN_ROLES: Record<AxisOrder, readonly [first: ColumnRole, second: ColumnRole]> = {
  xy: ['X', 'Y'],
  eastFirst: ['E', 'N'],
  northFirst: ['N', 'E'],
};

/** Each column's role as the user sees it, with the plan coordinates named as the draft's order takes them. */
export function rolesOf(draft: ImportDraft): readonly ColumnRole[] {
  const { options, shown, reading } = draft;
  if (!reading.ok && options.columns) return options.columns;
  const columns = shown?.table?.columns ?? [];
  const [first, second] = PLAN_ROLES[orderOf(draft)];
  const isFirst = (role: ColumnRole): boolean =>
    role === 'X' || (role !== 'Y' && columns.find((each) => each === 'N' || each === 'E') === role);
  return columns.map((role) => ('XYNE'.includes(role) ? (isFirst(role) ? first : second) : role));
}

export const chooseRoles = (draft: ImportDraft, columns: readonly ColumnRole[]): ImportDraft =>
  revise({
    ...draft,
    options: { ...draft.options, columns },
    // X and Y can only be chosen as they stand; north and east say the order themselves.
    chosenOrder: columns.includes('X') ? 'xy' : null,
  });

const SAME_PAIR: Partial<Record<ColumnRole, Partial<Record<ColumnRole, ColumnRole>>>> = {
  X: { E: 'X', N: 'Y' },
  Y: { E: 'X', N: 'Y' },
  E: { X: 'E', Y: 'N' },
  N: { X: 'E', Y: 'N' },
};

/** A column that held the role takes this column's old one, so that one tap swaps north and east. */
export function chooseRole(draft: ImportDraft, column: number, role: ColumnRole): ImportDraft {
  const roles = rolesOf(draft).map((each) => SAME_PAIR[role]?.[each] ?? each);
  return chooseRoles(
    draft,
    roles.map((each, at) => (at === column ? role : each === role && role !== '-' ? roles[column] : each)),
  );
}

/** The layout last confirmed, if it has this table's width and is not how it is read already. */
export function layoutToOffer(draft: ImportDraft, lastColumns: string | null): ColumnRole[] | null {
  const roles = rolesOf(draft);
  const isOther = lastColumns?.length === roles.length && lastColumns !== roles.join('');
  return isOther ? parseColumnLetters(lastColumns) : null;
}
