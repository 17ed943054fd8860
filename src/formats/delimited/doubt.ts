import { clip } from '../reading/point-collector';
import type { ColumnRole, Question } from '../reading/reading';

/** Columns that can be read in more than one way; the first layout is the one taken. */
export interface Doubt extends Pick<Question, 'code' | 'firstIsLikely'> {
  readonly layouts: readonly (readonly ColumnRole[])[];
}

export const askAbout = ({ code, firstIsLikely, layouts }: Doubt, line: number, text: string): Question => ({
  code,
  line,
  text: clip(text.trim()),
  firstIsLikely,
  choices: layouts.map((columns) => ({ code: 'columns', options: { columns } })),
});
