import { readDesignAxis } from '../formats/reading/read-design-axis';
import { readBytes } from '../formats/reading/read-points';
import { pilesInUnit, readSchedule } from '../formats/reading/read-schedule';
import type {
  AxisRead,
  FileRead,
  PointsRead,
  Question,
  ReadOptions,
  Refusal,
  ScheduleRead,
} from '../formats/reading/reading';
import { oneLine } from '../formats/writing/cells';
import { sentenceOf } from '../presentation/facts';
import { choiceLabel, questionStatement } from '../presentation/read-questions';
import { issueReason, leftOutStatement, noteStatement, refusalStatement } from '../presentation/reading';
import { scaleStation } from '../project/convert';
import type { AxisStation, Project, ScheduledPile } from '../project/project';
import { conversionFactor } from '../project/units';
import { Failure, warn } from './failure';
import { bytesOf, bytesOrSampleOf } from './file-bytes';
import type { ReadingOptions } from './reading-options';

const MOST_ISSUES = 1000;
const FILE_NAMES = {
  axis: 'Design axis: ',
  schedule: 'Schedule: ',
  check: 'Check shots: ',
  earlier: 'Earlier survey: ',
};

type Purpose = keyof typeof FILE_NAMES | undefined;
export type EarlierReading = Record<'earlierSheet' | 'earlierLayer', string> & {
  earlierUnit: Project['unit'];
  earlierColumns: ReadOptions['columns'];
};
type Coordinates = Pick<Project, 'unit' | 'axisOrder'>;

/** The option that gives an answer, if there is one. */
function flagFor(answer: ReadOptions, purpose: Purpose): string | null {
  const [[name, value]] = Object.entries(answer);
  if (answer.columns)
    return purpose && purpose !== 'earlier'
      ? null
      : `--${purpose ? 'earlier-' : ''}columns ${answer.columns.join('')}`;
  if (answer.decimalMark) return `--decimal-mark ${answer.decimalMark}`;
  if (answer.ignoreDrawingUnit) return '--ignore-drawing-unit';
  if (typeof value !== 'string') return null;
  const prefix = purpose && (answer.sheet ?? answer.layer) ? `${purpose}-` : '';
  return `--${prefix}${name} ${/^[\w.-]+$/.test(value) ? value : JSON.stringify(value)}`;
}

function howToAnswer({ choices }: Question, purpose: Purpose): string {
  const flags = choices.flatMap((choice) => {
    const flag = flagFor(choice.options, purpose);
    return flag === null ? [] : choice.code === 'part' ? flag : `${flag} (${choiceLabel(choice)})`;
  });
  return flags.length > 0
    ? `Give ${flags.join(' or ')}.`
    : 'Give the file a header that names each column once.';
}

function accepted<Read extends FileRead>(reading: Read | Refusal, purpose?: Purpose): Read {
  const where = purpose ? FILE_NAMES[purpose] : '';
  if (!reading.ok) {
    const wayOn =
      reading.table && !purpose ? ' If it does hold grid coordinates, name its columns with --columns.' : '';
    throw new Failure(reading.failure, where + sentenceOf(refusalStatement(reading)) + wayOn);
  }
  const { question, issues } = reading;
  if (question) {
    const message = `${where}${sentenceOf(questionStatement(question))} ${howToAnswer(question, purpose)}`;
    if (!question.firstIsLikely) throw new Failure('ambiguous', message);
    warn(`${message} Going on with the first reading: ${choiceLabel(question.choices[0])}.`);
  }
  for (const issue of issues)
    warn(
      where +
        (issue.reason === 'moreIssues'
          ? issueReason(issue)
          : `Line ${issue.line}: ${issueReason(issue)} [${oneLine(issue.text)}]`),
    );
  return reading;
}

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
  for (const note of reading.notes) warn(sentenceOf(noteStatement(note)));
  if (reading.leftOut > 0)
    warn(
      sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, thin)) +
        (thin ? '' : ' Give --thin for that.'),
    );
  return reading;
}

/** The encoding and the decimal mark are those of the points, so they count for another file only where it asks. */
function readOtherFile<Read extends FileRead>(
  bytes: Uint8Array,
  read: (bytes: Uint8Array, options: ReadOptions) => Read | Refusal,
  first: ReadOptions,
  { encoding, decimalMark, ignoreDrawingUnit }: ReadingOptions,
  purpose: Purpose = first.purpose,
): Read {
  let options: ReadOptions = { ...first, ignoreDrawingUnit };
  for (;;) {
    const reading = read(bytes, options);
    const asked = reading.ok ? reading.question?.choices[0].options : undefined;
    if (asked?.encoding && encoding && !options.encoding) options = { ...options, encoding };
    else if (asked?.decimalMark && decimalMark && !options.decimalMark) options = { ...options, decimalMark };
    else return accepted(reading, purpose);
  }
}

export async function readAxisFile(
  file: string,
  { unit, axisOrder }: Coordinates,
  given: ReadingOptions,
): Promise<AxisStation[]> {
  const { axisSheet: sheet, axisLayer: layer, alignment, profile } = given;
  const options: ReadOptions = {
    purpose: 'axis',
    assumedUnit: unit,
    assumedOrder: axisOrder,
    sheet,
    layer,
    alignment,
    profile,
  };
  const reading = readOtherFile<AxisRead>(await bytesOf(file), readDesignAxis, options, given);
  for (const note of reading.notes) warn(FILE_NAMES.axis + sentenceOf(noteStatement(note)));
  return reading.stations.map((station) =>
    scaleStation(station, conversionFactor(reading.unit ?? unit, unit)),
  );
}

/** The piles of a schedule, in the project's unit. */
export async function readScheduleFile(
  file: string,
  { unit, axisOrder }: Coordinates,
  given: ReadingOptions,
): Promise<ScheduledPile[]> {
  const { scheduleSheet: sheet, scheduleLayer: layer } = given;
  const options: ReadOptions = {
    purpose: 'schedule',
    assumedUnit: unit,
    assumedOrder: axisOrder,
    sheet,
    layer,
  };
  return pilesInUnit(readOtherFile<ScheduleRead>(await bytesOf(file), readSchedule, options, given), unit);
}

export async function readCheckFile(
  file: string,
  { unit, axisOrder }: Coordinates,
  given: ReadingOptions,
): Promise<PointsRead> {
  const { checkSheet: sheet, checkLayer: layer } = given;
  return readOtherFile<PointsRead>(
    await bytesOf(file),
    readBytes,
    { assumedUnit: unit, assumedOrder: axisOrder, sheet, layer },
    given,
    'check',
  );
}

/** A file without a header takes the columns that were given for the points. */
export async function readEarlierFile(
  file: string,
  { unit, axisOrder }: Coordinates,
  given: ReadingOptions & Partial<EarlierReading>,
): Promise<PointsRead> {
  const { earlierSheet: sheet, earlierLayer: layer, earlierUnit, earlierColumns, thin } = given;
  const options: ReadOptions = {
    assumedUnit: earlierUnit ?? unit,
    assumedOrder: axisOrder,
    sheet,
    layer,
    thin: true,
  };
  const bytes = await bytesOrSampleOf(file, thin);
  const sharesColumns = given.columns && readBytes(bytes, options).table?.header === null;
  const columns = earlierColumns ?? (sharesColumns ? given.columns : undefined);
  const reading = readOtherFile<PointsRead>(bytes, readBytes, { ...options, columns }, given, 'earlier');
  if (reading.leftOut > 0)
    warn(FILE_NAMES.earlier + sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, true)));
  return reading;
}
