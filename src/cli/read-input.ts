import { createReadStream } from 'node:fs';
import {
  choiceLabel,
  issueReason,
  leftOutStatement,
  noteStatement,
  questionStatement,
  readFailureStatement,
} from '../presentation/reading';
import { readDesignAxis } from '../formats/reading/read-design-axis';
import { readBytes } from '../formats/reading/read-points';
import { pilesInUnit, readSchedule } from '../formats/reading/read-schedule';
import {
  MAX_FILE_BYTES,
  type AxisRead,
  type FileRead,
  type PointsRead,
  type ReadOptions,
  type Refusal,
  type ScheduledPile,
  type ScheduleRead,
} from '../formats/reading/reading';
import { scaleStation } from '../project/convert';
import type { AxisStation, Project } from '../project/project';
import { conversionFactor } from '../project/units';
import { oneLine } from '../formats/writing/cells';
import { Failure, sentenceOf, warn } from './failure';
import type { ReadingOptions } from './reading-options';

const MOST_ISSUES = 1000;

/** Stops one byte past the limit, which is enough for the reader to refuse the file. */
async function bytesOf(file: string): Promise<Uint8Array> {
  try {
    return Buffer.concat(
      await createReadStream(file, { end: MAX_FILE_BYTES, ...(file === '-' && { fd: 0 }) }).toArray(),
    );
  } catch (error) {
    throw new Failure('unreadable', `Cannot read ${file} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

function accepted<Read extends FileRead>(reading: Read | Refusal, where = ''): Read {
  if (!reading.ok)
    throw new Failure(reading.failure, where + sentenceOf(readFailureStatement(reading.failure)));
  const { question, issues } = reading;
  if (question) {
    const flagsOf = ({ columns, decimalMark }: ReadOptions): string =>
      columns ? `--columns ${columns.join('')}` : `--decimal-mark ${decimalMark}`;
    const choices = question.choices.map((choice) => `${flagsOf(choice.options)} (${choiceLabel(choice)})`);
    const message = `${where}${sentenceOf(questionStatement(question))} ${where ? 'Give the file a header.' : `Give ${choices.join(' or ')}.`}`;
    if (!question.firstIsLikely) throw new Failure('ambiguous', message);
    warn(`${message} Going on with the first reading.`);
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

export async function readPointFile(
  file: string,
  { columns, decimalMark, unit, northFirst, thin }: ReadingOptions,
): Promise<PointsRead> {
  const options: ReadOptions = {
    columns,
    decimalMark,
    thin,
    assumedUnit: unit,
    assumedOrder: northFirst ? 'northFirst' : 'xy',
    maxIssues: MOST_ISSUES,
  };
  const reading = accepted<PointsRead>(readBytes(await bytesOf(file), options));
  for (const note of reading.notes) warn(sentenceOf(noteStatement(note)));
  if (reading.leftOut > 0)
    warn(
      sentenceOf(leftOutStatement(reading.points.length, reading.leftOut, thin)) +
        (thin ? '' : ' Give --thin for that.'),
    );
  return reading;
}

export async function readAxisFile(file: string, { unit, axisOrder }: Project): Promise<AxisStation[]> {
  const reading = accepted<AxisRead>(
    readDesignAxis(await bytesOf(file), { assumedUnit: unit, assumedOrder: axisOrder }),
    'Design axis: ',
  );
  return reading.stations.map((station) =>
    scaleStation(station, conversionFactor(reading.unit ?? unit, unit)),
  );
}

/** The piles of a schedule, in the project's unit. */
export async function readScheduleFile(
  file: string,
  { unit, axisOrder }: Pick<Project, 'unit' | 'axisOrder'>,
  { decimalMark }: ReadingOptions,
): Promise<ScheduledPile[]> {
  const reading = accepted<ScheduleRead>(
    readSchedule(await bytesOf(file), { assumedUnit: unit, assumedOrder: axisOrder, decimalMark }),
    'Schedule: ',
  );
  return pilesInUnit(reading, unit);
}
