import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStored } from '../../state/hooks';
import { Dialog } from '../../ui/dialog';
import { ProgressCard } from './progress-card';
import { ToastBar } from './toast-bar';

function useAnnouncement(news: { readonly message: string } | null): void {
  useEffect(() => {
    if (news) AccessibilityInfo.announceForAccessibility(news.message);
  }, [news]);
}

/** What may appear over any screen: a question, a toast, or progress. */
export function Overlays(): ReactElement {
  const toast = useStored('toast');
  const question = useStored('question');
  const progress = useStored('progress');
  useAnnouncement(toast);
  useAnnouncement(useStored('undo'));
  return (
    <>
      {question && <Dialog {...question} onAnswer={question.answer} />}
      {toast && !question && <ToastBar toast={toast} />}
      {progress && <ProgressCard {...progress} />}
    </>
  );
}
