import type { Level, LevelsProblem } from '../../project/levels';
import { conversionFactor, type LengthUnit } from '../../project/units';
import { FileUnit, unitNamed, type StatedUnit } from '../reading/file-unit';
import { parseTypedNumber } from '../reading/parse-number';
import { bearingsOf } from './station-bearings';

interface LevelsRead {
  /** Empty with a problem: the stations are evenly spaced, so one lost line would move all the others. */
  readonly levels: readonly Level[];
  readonly unit: LengthUnit;
  /** What the heading says the elevations are in. */
  readonly statedUnit: StatedUnit | null;
  readonly problem: LevelsProblem | null;
}

const NOT_LEVELLED = /^(|[-–—?x]+|n\/?a)$/i;
const ENDS_IN_DECIMAL_COMMA = /^[^,]*[^,\s]\s+[-+−]?\d+,\d+$/;
const NAMES_ANGLES = /^\W*(bearing|azimuth|angle)|\bdeg(rees)?\b|°/i;
/** A larger reading is a lower edge, so these would turn every dip into a hump. */
const NAMES_READINGS = /\b(rod|staff|foresight)\b/i;

function fieldsOf(line: string): string[] {
  const named =
    /[;\t]/.exec(line)?.[0] ?? (line.includes(',') && !ENDS_IN_DECIMAL_COMMA.test(line.trim()) && ',');
  // "Station 3 10.02" has a gap inside its name.
  const fields = named
    ? line.split(named)
    : line
        .trim()
        .replace(/^([^\d\s]+) (?=\d+ +[-+−.\d])/, '$1\0')
        .split(/\s+/);
  return fields.map((field) => field.replace('\0', ' ').replace(/"/g, '').trim());
}

function unitIn(heading: string): StatedUnit | null {
  const word = /[([]\s*(?:in )?([^)\]]+)[)\]]\s*$/.exec(heading) ?? /[\s_]([a-z]+)\.?$/i.exec(heading);
  return unitNamed(word?.[1] ?? heading);
}

/**
 * Lines of a station and its elevation, or of elevations alone, under any headings. With no `unit` the levels come
 * in the heading's, with inches as feet, and otherwise in metres.
 */
export function readLevels(
  text: string,
  unit: LengthUnit | null,
  elevationUnit: StatedUnit | null,
): LevelsRead {
  const rows: { label: string | null; elevation: number | null }[] = [];
  let statedUnit: StatedUnit | null = null;
  let heading: readonly string[] = [''];
  let problem: LevelsProblem | null = null;
  for (const [at, line] of text.split(/\r\n?|\n/).entries()) {
    if (/^[\s,;]*(#|$)/.test(line)) continue;
    const fields = fieldsOf(line);
    const [label, value, ...rest] = fields.length === 1 ? [null, fields[0]] : fields;
    const elevation = parseTypedNumber(value ?? '');
    const isLevel =
      elevation !== null ||
      (NOT_LEVELLED.test(value ?? '') && (rows.length > 0 || /^\D{0,3}\d+$/.test(fields[0])));
    const isHeading =
      rows.length === 0 && !isLevel && !/^[-+−.]?\d/.test(value ?? '') && !/^\d+$/.test(fields[0]);
    const isLikeTheFirst = rows.length === 0 || (label === null) === (rows[0].label === null);
    if (isHeading) {
      heading = fields;
      // A title such as "Tank 7, diameter 120 ft" says nothing of the elevations.
      if (!/\d/.test(line)) statedUnit = unitIn(value ?? '') ?? unitIn(line.trim()) ?? statedUnit;
    } else if (rest.some((field) => parseTypedNumber(field ?? '') !== null))
      problem ??= { code: 'tooManyValues', line: at + 1, text: line };
    else if (isLevel && isLikeTheFirst) rows.push({ label, elevation });
    else problem ??= { code: 'notALevel', line: at + 1, text: line };
  }

  const labels = rows.map(({ label }, k) => label || String(k + 1));
  const bearings = bearingsOf(
    labels,
    /\b(gon|grad)/i.test(heading[0]) ? 400 : NAMES_ANGLES.test(heading[0]) ? 360 : null,
  );
  if (!bearings) problem ??= { code: 'unevenStations' };
  if (NAMES_READINGS.test(heading[1] ?? heading[0])) problem ??= { code: 'staffReadings' };
  const file = new FileUnit(unit ?? 'm');
  const written = statedUnit ?? elevationUnit ?? unit ?? 'm';
  const toFileUnit = file.adopt(written);
  const from = file.unit ?? 'm';
  const factor = toFileUnit * conversionFactor(from, unit ?? from);
  const levels = rows.flatMap(({ elevation }, k) =>
    elevation === null || !bearings || problem
      ? []
      : { label: labels[k], bearingDeg: bearings[k], height: elevation * factor },
  );
  return { levels, unit: unit ?? from, statedUnit, problem };
}
