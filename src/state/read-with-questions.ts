import type { Choice, FileRead, Question, ReadOptions, Refusal } from '../formats/reading/reading';
import type { Steps } from '../math/steps';
import { choiceLabel, questionStatement } from '../presentation/read-questions';
import { refusalStatement } from '../presentation/reading';
import { ask, tell } from './feedback';
import { withProgress } from './long-work';
import { pickBytes } from './sources';

/** Puts a reader's question in a dialog. Null for Cancel. */
export const askHowToRead = (question: Question): Promise<Choice | null> =>
  ask({
    ...questionStatement(question),
    choices: question.choices.map((key) => ({ key, label: choiceLabel(key) })),
  });

/**
 * Reads under the progress `label`, asking until no question is left.
 * Null if the user cancels, or the input is refused, which it tells.
 */
export async function readAsking<Read extends FileRead>(
  label: string,
  read: (options: ReadOptions) => Steps<Read | Refusal>,
  assumptions: ReadOptions,
): Promise<Read | null> {
  for (let options = assumptions; ;) {
    const reading = await withProgress(label, read(options));
    if (!reading) return null;
    if (!reading.ok) {
      tell(refusalStatement(reading));
      return null;
    }
    const { question } = reading;
    if (!question) return reading;
    const choice = await askHowToRead(question);
    if (!choice) return null;
    options = { ...options, ...choice.options };
  }
}

export async function pickAndRead<Read extends FileRead>(
  label: string,
  read: (bytes: Uint8Array, options: ReadOptions) => Steps<Read | Refusal>,
  assumptions: ReadOptions,
): Promise<Read | null> {
  const file = await pickBytes();
  return file && readAsking(label, (options) => read(file.bytes, options), assumptions);
}
