import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStored } from '../../state/hooks';
import type { Draft } from '../../state/import-actions';
import { previewIn, receiveFiles } from '../../state/incoming-actions';
import type { Source } from '../../state/sources';
import { ImportPreview } from '../input/import-preview';
import { goHome, openProject } from '../shared/routes';
import { ProjectChooser } from './project-chooser';

function showProject(id: string): void {
  goHome();
  openProject(id);
}

/** Leads a file from another app to the choice of a project, and then to the preview. */
export function IncomingFile(): ReactNode {
  const summaries = useStored('summaries');
  const project = useStored('project');
  const [waiting, setWaiting] = useState<Source | null>(null);
  const [draft, setDraft] = useState<Draft | null>(null);

  async function openIn(id: string | null, source: Source): Promise<void> {
    setWaiting(null);
    setDraft(await previewIn(id, source, showProject));
  }

  // On iOS the settings lie over everything that the app draws, so they would hide the file's questions.
  const isInSettings = usePathname() === '/settings';
  const onArrival = useEffectEvent(() => isInSettings && goHome());
  const onPoints = useEffectEvent((source: Source) => {
    setDraft(null);
    if (summaries?.length) setWaiting(source);
    else void openIn(null, source);
  });
  const isListed = summaries !== null;
  useEffect(() => {
    if (isListed)
      return receiveFiles({
        onArrival: () => onArrival(),
        onPoints: (source) => onPoints(source),
        onRestored: goHome,
      });
  }, [isListed]);

  if (waiting)
    return (
      <ProjectChooser
        fileName={waiting.name ?? ''}
        summaries={summaries ?? []}
        onChoose={(id) => void openIn(id, waiting)}
        onClose={() => setWaiting(null)}
      />
    );
  return (
    draft && project && <ImportPreview project={project} initial={draft} onClose={() => setDraft(null)} />
  );
}
