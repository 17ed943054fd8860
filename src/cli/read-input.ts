import { readDesignAxis } from '../formats/reading/read-design-axis';
import { readBytes } from '../formats/reading/read-points';
import { pilesInUnit, readSchedule } from '../formats/reading/read-schedule';
import type {
  AxisRead,
  FileRead,
  PointsRead,
  ReadOptions,
  Refusal,
  ScheduleRead,
} from '../formats/reading/reading';
import { sentenceOf } from '../presentation/facts';
import { leftOutStatement, noteStatement } from '../presentation/reading';
import { convertAxis } from '../project/convert';
import type { AxisStation, Project, ScheduledPile } from '../project/project';
import { accepted, FILE_NAMES } from './accept-reading';
import { warn } from './failure';
import { bytesOf, bytesOrSampleOf } from './file-bytes';
import type { OtherFile, ReadingOptions } from './reading-options';

const MOST_ISSUES = 1000;

export async function readPointFile(file: string, given: ReadingOptions): Promise<PointsRead> {
  const { columns, decimalMark, unit, northFirst, thin, encoding, sheet, layer } = given;
  const options: ReadOptions = {
    columns,
    decimalMark,
    thin,
    encoding,
    sheet,
    layer,
    ignoreDrawingUnit: unit ? true : given.ignoreDrawingUnit,
    assumedUnit: unit,
    assumedOrder: northFirst ? 'northFirst' : 'xy',
    maxIssues: MOST_ISSUES,
  };
  const reading = accepted<PointsRead>(readBytes(await bytesOrSampleOf(file, thin), options));
  for (const note of reading.notes) warn(noteStatement(note));
  if (reading.leftOut > 0)
    warn(
      sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, thin)) +
        (thin ? '' : ' Give --thin for that.'),
    );
  return reading;
}

const optionsFor = (which: OtherFile, { unit, axisOrder }: Project, given: ReadingOptions): ReadOptions => ({
  assumedUnit: unit,
  assumedOrder: axisOrder,
  sheet: given[`${which}Sheet`],
  layer: given[`${which}Layer`],
  ignoreDrawingUnit: given.ignoreDrawingUnit,
});

/** The encoding and the decimal mark are those of the points, so they count for another file only where it asks. */
function readOtherFile<Read extends FileRead>(
  which: OtherFile,
  project: Project,
  given: ReadingOptions,
  read: (options: ReadOptions) => Read | Refusal,
): Read {
  const { encoding, decimalMark } = given;
  let options = optionsFor(which, project, given);
  for (;;) {
    const reading = read(options);
    const asked = reading.ok ? reading.question?.choices[0].options : undefined;
    if (asked?.encoding && encoding && !options.encoding) options = { ...options, encoding };
    else if (asked?.decimalMark && decimalMark && !options.decimalMark) options = { ...options, decimalMark };
    else return accepted(reading, which);
  }
}

export async function readAxisFile(
  file: string,
  project: Project,
  given: ReadingOptions,
): Promise<AxisStation[]> {
  const { alignment, profile } = given;
  const bytes = await bytesOf(file);
  const { stations, unit, notes } = readOtherFile<AxisRead>('axis', project, given, (options) =>
    readDesignAxis(bytes, { ...options, alignment, profile }),
  );
  for (const note of notes) warn(FILE_NAMES.axis + sentenceOf(noteStatement(note)));
  return convertAxis(stations, unit ?? project.unit, project.unit);
}

/** The piles of a schedule, in the project's unit. */
export async function readScheduleFile(
  file: string,
  project: Project,
  given: ReadingOptions,
): Promise<ScheduledPile[]> {
  const bytes = await bytesOf(file);
  const reading = readOtherFile<ScheduleRead>('schedule', project, given, (options) =>
    readSchedule(bytes, options),
  );
  return pilesInUnit(reading, project.unit);
}

export async function readCheckFile(
  file: string,
  project: Project,
  given: ReadingOptions,
): Promise<PointsRead> {
  const bytes = await bytesOf(file);
  return readOtherFile<PointsRead>('check', project, given, (options) => readBytes(bytes, options));
}

/** A file without a header takes the columns that were given for the points. */
export async function readEarlierFile(
  file: string,
  project: Project,
  given: ReadingOptions,
): Promise<PointsRead> {
  const own = { assumedUnit: given.earlierUnit ?? project.unit, thin: true };
  const bytes = await bytesOrSampleOf(file, given.thin);
  const sharesColumns =
    given.columns &&
    readBytes(bytes, { ...optionsFor('earlier', project, given), ...own }).table?.header === null;
  const columns = given.earlierColumns ?? (sharesColumns ? given.columns : undefined);
  const reading = readOtherFile<PointsRead>('earlier', project, given, (options) =>
    readBytes(bytes, { ...options, ...own, columns }),
  );
  if (reading.leftOut > 0)
    warn(FILE_NAMES.earlier + sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, true)));
  return reading;
}
