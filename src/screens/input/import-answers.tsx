import type { ReactElement } from 'react';
import type { Choice, Question } from '../../formats/reading/reading';
import { ANSWER_NAMES, choiceName } from '../../presentation/read-questions';
import { askHowToRead } from '../../state/read-with-questions';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';

export interface Answer {
  readonly question: Question;
  readonly choice: Choice;
}

interface Props {
  readonly answers: readonly Answer[];
  readonly onChange: (answer: Answer) => void;
}

/** The sheet, layer or encoding that was chosen, each a tap away from another. */
export function ImportAnswers({ answers, onChange }: Props): ReactElement | null {
  async function askAgain(question: Question): Promise<void> {
    const choice = await askHowToRead(question);
    if (choice) onChange({ question, choice });
  }
  const rows = answers.flatMap(({ question, choice }) => {
    const label = ANSWER_NAMES[question.code];
    return label ? (
      <Row
        key={label}
        opens
        label={label}
        value={choiceName(choice)}
        onPress={() => void askAgain(question)}
      />
    ) : (
      []
    );
  });
  return rows.length > 0 ? <Group>{rows}</Group> : null;
}
