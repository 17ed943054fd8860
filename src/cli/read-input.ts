import { readDesignAxis } from '../formats/reading/read-design-axis';
import { readBytes } from '../formats/reading/read-points';
import { pilesInUnit, readSchedule } from '../formats/reading/read-schedule';
import type {
  AxisRead,
  ColumnRole,
  FileRead,
  PointsRead,
  ReadOptions,
  Refusal,
  ScheduleRead,
} from '../formats/reading/reading';
import { sentenceOf } from '../presentation/facts';
import { leftOutStatement } from '../presentation/reading';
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
  if (reading.leftOut > 0)
    warn(
      sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, thin)) +
        (thin ? '' : ' Give --thin for that.'),
    );
  return reading;
}

/** The encoding and the decimal mark are those of the points, so they count for another file only where it asks. */
function readOtherFile<Read extends FileRead>(
  which: OtherFile,
  { unit, axisOrder }: Project,
  given: ReadingOptions,
  read: (options: ReadOptions) => Read | Refusal,
): Read {
  const { encoding, decimalMark, ignoreDrawingUnit } = given;
  const [sheet, layer] = [given[`${which}Sheet`], given[`${which}Layer`]];
  let options: ReadOptions = { assumedUnit: unit, assumedOrder: axisOrder, sheet, layer, ignoreDrawingUnit };
  for (;;) {
    const reading = read(options);
    const asked = reading.ok ? reading.question?.choices[0].options : undefined;
    if (asked?.encoding && encoding && !options.encoding) options = { ...options, encoding };
    else if (asked?.decimalMark && decimalMark && !options.decimalMark) options = { ...options, decimalMark };
    else return accepted(reading, which);
  }
}

type OtherReader<Read> = (file: string, project: Project, given: ReadingOptions) => Promise<Read>;

export const readAxisFile: OtherReader<AxisStation[]> = async (file, project, given) => {
  const { alignment, profile } = given;
  const bytes = await bytesOf(file);
  const { stations, unit } = readOtherFile<AxisRead>('axis', project, given, (options) =>
    readDesignAxis(bytes, { ...options, alignment, profile }),
  );
  return convertAxis(stations, unit ?? project.unit, project.unit);
};

export const readScheduleFile: OtherReader<ScheduledPile[]> = async (file, project, given) => {
  const bytes = await bytesOf(file);
  const read = (options: ReadOptions) => readSchedule(bytes, options);
  return pilesInUnit(readOtherFile<ScheduleRead>('schedule', project, given, read), project.unit);
};

export const readCheckFile: OtherReader<PointsRead> = async (file, project, given) => {
  const bytes = await bytesOf(file);
  return readOtherFile<PointsRead>('check', project, given, (options) => readBytes(bytes, options));
};

/** The columns that were given for the points hold for this file too, unless it turns out to have a header. */
export const readEarlierFile: OtherReader<PointsRead> = async (file, project, given) => {
  const { earlierColumns, earlierUnit: assumedUnit = project.unit } = given;
  const bytes = await bytesOrSampleOf(file, given.thin);
  const reading = readOtherFile<PointsRead>('earlier', project, given, (options) => {
    const read = (columns?: ColumnRole[]) =>
      readBytes(bytes, { ...options, assumedUnit, thin: true, columns });
    const first = read(earlierColumns ?? given.columns);
    return given.columns && !earlierColumns && first.table?.header ? read() : first;
  });
  if (reading.leftOut > 0)
    warn(FILE_NAMES.earlier + sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, true)));
  return reading;
};
