import type { FileRead, Question, ReadNote, ReadOptions, Refusal } from '../formats/reading/reading';
import { oneLine } from '../formats/writing/cells';
import { sentenceOf } from '../presentation/facts';
import { choiceLabel, questionStatement } from '../presentation/read-questions';
import { issueReason, noteStatement, refusalStatement } from '../presentation/reading';
import { Failure, warn } from './failure';
import type { OtherFile } from './reading-options';

export const FILE_NAMES: Record<OtherFile, string> = {
  axis: 'Design axis: ',
  schedule: 'Schedule: ',
  check: 'Check shots: ',
  earlier: 'Earlier survey: ',
};

/** The option that gives an answer, if there is one. */
function flagFor(answer: ReadOptions, purpose?: OtherFile): string | null {
  const [[name, value]] = Object.entries(answer);
  const columnsFlag = !purpose ? '--columns' : purpose === 'earlier' ? '--earlier-columns' : null;
  if (answer.columns) return columnsFlag && `${columnsFlag} ${answer.columns.join('')}`;
  if (answer.decimalMark) return `--decimal-mark ${answer.decimalMark}`;
  if (answer.ignoreDrawingUnit) return '--ignore-drawing-unit';
  if (typeof value !== 'string') return null;
  const prefix = purpose && (answer.sheet ?? answer.layer) ? `${purpose}-` : '';
  return `--${prefix}${name} ${/^[\w.-]+$/.test(value) ? value : JSON.stringify(value)}`;
}

function howToAnswer({ choices }: Question, purpose?: OtherFile): string {
  const flags = choices.flatMap((choice) => {
    const flag = flagFor(choice.options, purpose);
    return flag === null ? [] : choice.code === 'part' ? flag : `${flag} (${choiceLabel(choice)})`;
  });
  return flags.length > 0
    ? `Give ${flags.join(' or ')}.`
    : 'Give the file a header that names each column once.';
}

/** Refuses what cannot be read or needs an answer, and tells of the lines that were passed over. */
export function accepted<Read extends FileRead & { notes?: readonly ReadNote[] }>(
  reading: Read | Refusal,
  purpose?: OtherFile,
): Read {
  const where = purpose ? FILE_NAMES[purpose] : '';
  if (!reading.ok) {
    const wayOn =
      reading.table && !purpose ? ' If it does hold grid coordinates, name its columns with --columns.' : '';
    throw new Failure(reading.failure, where + sentenceOf(refusalStatement(reading)) + wayOn);
  }
  const { question, issues, notes = [] } = reading;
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
  // Offsets and missing heights mean something else in check shots, which have their own words for them.
  if (purpose !== 'check') for (const note of notes) warn(where + sentenceOf(noteStatement(note)));
  return reading;
}
