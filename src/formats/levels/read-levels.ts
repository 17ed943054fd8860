import type { Level, LevelsProblem } from '../../project/levels';
import { conversionFactor, type LengthUnit } from '../../project/units';
import { splitFields, unwrapLine, type Separator } from '../delimited/fields';
import { FileUnit, unitNamed, type StatedUnit } from '../reading/file-unit';
import { parseField, twoWayMark } from '../reading/parse-number';
import type { DecimalMark } from '../reading/reading';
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
/** As in "Station 3 10.02". */
const GAP_IN_NAME = /^\s*[^\d\s]+ \d+ +[-+−.\d]/;
const PASSED_OVER = /^[\s,;"]*(#|```|$)/;
const STATION_NAME = /^\D{0,4}\d+$/;
const NAMES_GONS = /\b(gon|grad)/i;
const NAMES_ANGLES = /^\W*(bearing|azimuth|angle)|\bdeg(rees)?\b|°/i;
/** A larger reading is a lower edge, so these would turn every dip into a hump. */
const NAMES_READINGS = /\b(rod|staff|foresight)\b/i;

function fieldsOf(line: string): readonly string[] {
  const separator =
    (/[;\t]/.exec(line)?.[0] as Separator | undefined) ??
    (line.includes(',') && !ENDS_IN_DECIMAL_COMMA.test(line.trim()) ? ',' : ' ');
  if (separator !== ' ') return splitFields(line, separator).fields;
  const { fields } = splitFields(line.replace(/\s/g, ' '), separator);
  return GAP_IN_NAME.test(line) ? [`${fields[0]} ${fields[1]}`, ...fields.slice(2)] : fields;
}

function unitIn(heading: string): StatedUnit | null {
  const word = /[([（]\s*(?:in )?([^)\]）]+)[)\]）]\s*$/.exec(heading) ?? /[\s_]([a-z]+)\.?$/i.exec(heading);
  return unitNamed(word?.[1] ?? heading);
}

interface Row {
  readonly line: number;
  readonly text: string;
  readonly label: string | null;
  /** As written. Null where the station was not levelled. */
  readonly elevation: string | null;
}

function rowsOf(whole: string) {
  const rows: Row[] = [];
  let statedUnit: StatedUnit | null = null;
  let heading: readonly string[] = [''];
  let problem: LevelsProblem | null = null;
  for (const [at, text] of whole.split(/\r\n?|\n/).entries()) {
    if (PASSED_OVER.test(text)) continue;
    const line = at + 1;
    const fields = fieldsOf(unwrapLine(text));
    const [label, value] = fields.length === 1 ? [null, fields[0]] : [fields[0], fields[1]];
    const elevation = Math.abs(parseField(value)) < LARGEST_ELEVATION ? value : null;
    const isAbove =
      rows.length === 0 && !STATION_NAME.test(label ?? '') && !/^[-+−.]?\d|\d[.,]\d/.test(value);
    if (isAbove && elevation === null) {
      heading = fields;
      // A title such as "Tank 7, diameter 120 ft" says nothing of the elevations.
      if (!/\d/.test(text))
        statedUnit = unitIn(value) ?? (/[,;\t]/.test(text) ? null : unitIn(text.trim())) ?? statedUnit;
    } else if (fields.slice(2).some((field) => !Number.isNaN(parseField(field))))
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

/** Levels such as `10,012` would all lie within a millimetre of each other, so there the mark groups thousands. */
function decimalMarkOfMillimetres(rows: readonly Row[]): DecimalMark | undefined {
  const marked = rows.flatMap(({ elevation }) => (elevation && /[.,]/.test(elevation) ? elevation : []));
  const marks = new Set(marked.map(twoWayMark));
  const asDecimals = marked.map((elevation) => parseField(elevation));
  if (marks.size !== 1 || marks.has(undefined) || Math.max(...asDecimals) - Math.min(...asDecimals) >= 1)
    return undefined;
  return marks.has(',') ? '.' : ',';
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
  const writtenUnit = statedUnit ?? elevationUnit ?? unit ?? 'm';
  const decimalMark = writtenUnit === 'mm' ? decimalMarkOfMillimetres(rows) : undefined;
  const toFileUnit = file.adopt(writtenUnit);
  const from = file.unit ?? 'm';
  const factor = toFileUnit * conversionFactor(from, unit ?? from);
  const levels = rows.flatMap(({ elevation }, k) =>
    elevation === null || !bearings || problem
      ? []
      : { label: labels[k], bearingDeg: bearings[k], height: parseField(elevation, decimalMark) * factor },
  );
  return { levels, unit: unit ?? from, statedUnit, problem };
}
