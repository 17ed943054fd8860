import type { ReactElement } from 'react';
import { useStored } from '../../state/hooks';
import { Dialog } from '../../ui/dialog';
import { ProgressCard } from './progress-card';
import { ToastBar } from './toast-bar';

/** What may appear over any screen: a question, a toast, or progress. */
export function Overlays(): ReactElement {
  const toast = useStored('toast');
  const question = useStored('question');
  const progress = useStored('progress');
  return (
    <>
      {question && <Dialog {...question} choices={question.choices ?? []} onAnswer={question.answer} />}
      {toast && !question && <ToastBar toast={toast} />}
      {progress && <ProgressCard {...progress} />}
    </>
  );
}
