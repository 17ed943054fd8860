import type { ScheduledPile } from '../../project/project';
import { atOnce, mapInSteps, type Steps } from '../../math/steps';
import { conversionFactor, type LengthUnit } from '../../project/units';
import { FileUnit, unitNamed, type StatedUnit } from './file-unit';
import { parseField } from './parse-number';
import { readBytesInSteps } from './read-points';
import { refuse } from './reading';
import type { PointsRead, ReadOptions, Refusal, ScheduleRead, TablePreview } from './reading';
import { scheduleColumns, type ScheduleColumns } from './schedule-columns';

type Sizes = Pick<ScheduledPile, 'cutOff' | 'diameter'>;

/** As `+12.500`, `Ø600` or `600 mm`. */
const LENGTH = /^[Øøφ⌀]?\s*([^a-z"]+(?:e[-+]?\d+)?)([a-z]*|")$/i;

/** Schedules give diameters in a smaller unit without saying so: no pile is 600 m or 24 ft across. */
function impliedUnit(diameter: number, coordinates: LengthUnit): StatedUnit {
  if (coordinates === 'ft' || coordinates === 'usft') return diameter >= 10 ? 'in' : coordinates;
  return diameter >= 100 ? 'mm' : diameter >= 15 && coordinates === 'm' ? 'cm' : coordinates;
}

function sizesInTable(
  { units, firstRows }: TablePreview,
  columns: ScheduleColumns,
  unit: LengthUnit,
  { decimalMark }: ReadOptions,
): Steps<Sizes[]> {
  const fileUnit = new FileUnit(unit);
  const planUnit =
    units.columns[columns.roles.findIndex((role) => 'XE'.includes(role))] ?? units.plan ?? unit;
  const lengthIn = (cells: readonly string[], at: number, otherwise: (value: number) => StatedUnit) => {
    const [, digits = '', suffix = ''] = LENGTH.exec(cells[at] ?? '') ?? [];
    const stated =
      suffix === '' ? (units.columns[at] ?? undefined) : suffix === '"' ? 'in' : unitNamed(suffix);
    // `1,200` mm is twelve hundred, whichever mark groups the thousands.
    const isGrouped = stated === 'mm' && /^[1-9][.,]\d{3}\s*$/.test(digits);
    const value = parseField(isGrouped ? digits.replace(/\D/g, '') : digits.trim(), decimalMark);
    return Number.isNaN(value) || stated === null
      ? null
      : value * fileUnit.factor(stated ?? otherwise(value));
  };
  return mapInSteps(firstRows, (cells) => {
    const diameter = lengthIn(cells, columns.diameter, (value) => impliedUnit(value, unit)) ?? 0;
    return {
      cutOff: lengthIn(cells, columns.cutOff, () => units.height ?? planUnit),
      diameter: diameter > 0 ? diameter : null,
    };
  });
}

/** Drawings and instruments write a height of 0 where there is none. */
const sizesOfPoints = ({ points, diameters }: PointsRead): Sizes[] =>
  points.map(({ z }, at) => ({ cutOff: z === 0 ? null : z, diameter: diameters?.[at] ?? null }));

function scheduleOf(reading: PointsRead, sizes: readonly Sizes[]): ScheduleRead | Refusal {
  const { points, numbered, issues, axisOrder, unit, question } = reading;
  // Among named rows, one without a name is something else, such as the centre of a pile cap.
  const unnamed = new Set(numbered.length < points.length ? numbered : []);
  const piles = points.flatMap(({ label, x, y }, at) =>
    unnamed.has(at) ? [] : { name: label, x, y, ...sizes[at] },
  );
  return piles.length > 0 || question
    ? { ok: true, piles, issues, axisOrder, unit, question }
    : refuse('noPiles');
}

/** Reads the design positions of piles from a file of any format. The piles hold only once `question` is null. */
export function* readScheduleInSteps(
  bytes: Uint8Array,
  given: ReadOptions = {},
): Steps<ScheduleRead | Refusal> {
  const options: ReadOptions = { ...given, purpose: 'schedule', maxPoints: Infinity, thin: false };
  const first = yield* readBytesInSteps(bytes, options);
  if (!first.ok) return first;
  const { table, question } = first;
  if (!table?.columns.some((role) => 'XE'.includes(role))) return scheduleOf(first, sizesOfPoints(first));

  const columns = scheduleColumns(table);
  const reading = yield* readBytesInSteps(bytes, { ...options, columns: columns.roles });
  if (!reading.ok) return reading;
  const unit = reading.unit ?? options.assumedUnit ?? 'm';
  const sizes = yield* sizesInTable(reading.table ?? table, columns, unit, options);
  const isSettled =
    question?.code === 'heightColumn' ||
    question?.code === 'offsetColumn' ||
    (question?.code === 'firstColumn' && columns.roles[0] !== table.columns[0]);
  return scheduleOf({ ...reading, question: isSettled ? reading.question : question }, sizes);
}

export const readSchedule = atOnce(readScheduleInSteps);

/** A schedule that states no unit is taken to be in the one asked for. */
export function pilesInUnit({ piles, unit: stated }: ScheduleRead, unit: LengthUnit): ScheduledPile[] {
  const factor = conversionFactor(stated ?? unit, unit);
  return piles.map(({ name, x, y, cutOff, diameter }) => ({
    name,
    x: x * factor,
    y: y * factor,
    cutOff: cutOff === null ? null : cutOff * factor,
    diameter: diameter === null ? null : diameter * factor,
  }));
}
