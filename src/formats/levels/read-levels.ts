import type { Level, LevelsProblem } from '../../project/levels';
import { conversionFactor, type LengthUnit } from '../../project/units';
import { FileUnit, unitNamed, type StatedUnit } from '../reading/file-unit';
import { parseTypedNumber } from '../reading/parse-number';
import { bearingsOf, strangerAmong } from './station-bearings';

interface LevelsRead {
  /** Empty with a problem: the stations are evenly spaced, so one lost line would move all the others. */
  readonly levels: readonly Level[];
  readonly unit: LengthUnit;
  /** What the heading says the elevations are in. */
  readonly statedUnit: StatedUnit | null;
  readonly problem: LevelsProblem | null;
}

const LARGEST_ELEVATION = 1e9;
const NOT_LEVELLED = /^(|[-–—?x]+|n\/?a)$/i;
const ENDS_IN_DECIMAL_COMMA = /^[^,]*[^,\s]\s+[-+−]?\d+,\d+$/;
const STATION_NAME = /^\D{0,4}\d+$/;
const NAMES_GONS = /\b(gon|grad)/i;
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

interface Row {
  readonly line: number;
  readonly text: string;
  readonly label: string | null;
  /** Null where the station was not levelled. */
  readonly elevation: number | null;
}

function rowsOf(whole: string) {
  const rows: Row[] = [];
  let statedUnit: StatedUnit | null = null;
  let heading: readonly string[] = [''];
  let problem: LevelsProblem | null = null;
  for (const [at, text] of whole.split(/\r\n?|\n/).entries()) {
    if (/^[\s,;]*(#|$)/.test(text)) continue;
    const line = at + 1;
    const fields = fieldsOf(text);
    const [label, value] = fields.length === 1 ? [null, fields[0]] : [fields[0], fields[1]];
    const number = parseTypedNumber(value);
    const elevation = number !== null && Math.abs(number) < LARGEST_ELEVATION ? number : null;
    const isAbove =
      rows.length === 0 && !STATION_NAME.test(label ?? '') && !/^[-+−.]?\d|\d[.,]\d/.test(value);
    if (isAbove && elevation === null) {
      heading = fields;
      // A title such as "Tank 7, diameter 120 ft" says nothing of the elevations.
      if (!/\d/.test(text))
        statedUnit = unitIn(value) ?? (/[,;\t]/.test(text) ? null : unitIn(text.trim())) ?? statedUnit;
    } else if (fields.slice(2).some((field) => parseTypedNumber(field) !== null))
      problem ??= { code: 'tooManyValues', line, text };
    else if (
      (elevation === null && !NOT_LEVELLED.test(value)) ||
      (rows[0] && (rows[0].label === null) !== (label === null))
    )
      problem ??= { code: 'notALevel', line, text };
    else rows.push({ line, text, label, elevation });
  }
  return { rows, heading, statedUnit, problem };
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
  const { rows, heading, statedUnit, problem: ofALine } = rowsOf(text);
  const labels = rows.map(({ label }, k) => label || String(k + 1));
  const bearings = bearingsOf(
    labels,
    NAMES_GONS.test(heading[0]) ? 400 : NAMES_ANGLES.test(heading[0]) ? 360 : null,
  );
  const stranger = rows[strangerAmong(labels)];
  let problem: LevelsProblem | null = ofALine;
  if (stranger) problem ??= { code: 'notAStation', line: stranger.line, text: stranger.text };
  if (!bearings) problem ??= { code: 'unevenStations' };
  if (NAMES_READINGS.test(heading[1] ?? heading[0])) problem ??= { code: 'staffReadings' };

  const file = new FileUnit(unit ?? 'm');
  const toFileUnit = file.adopt(statedUnit ?? elevationUnit ?? unit ?? 'm');
  const from = file.unit ?? 'm';
  const factor = toFileUnit * conversionFactor(from, unit ?? from);
  const levels = rows.flatMap(({ elevation }, k) =>
    elevation === null || !bearings || problem
      ? []
      : { label: labels[k], bearingDeg: bearings[k], height: elevation * factor },
  );
  return { levels, unit: unit ?? from, statedUnit, problem };
}
