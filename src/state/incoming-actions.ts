import type { PickedFile } from '../platform/file-port';
import { watchIncoming } from '../platform/incoming';
import { incomingKind } from '../platform/incoming-link';
import { FILE_WORK } from '../presentation/storage';
import { INCOMING } from '../presentation/words/incoming';
import { isProjectFile } from '../storage/project-file/kind';
import { showToast } from './feedback';
import { beginImport, type Draft } from './import-actions';
import { whileWaiting } from './long-work';
import { loadProject, startProject } from './project-actions';
import { restoreFrom } from './restore-actions';
import { sourceOfFile, type Source } from './sources';
import { store } from './store';

export const isIncomingLink = (url: string): boolean => incomingKind(url) !== null;

interface Receiver {
  readonly onArrival: () => void;
  /** The user has yet to say which project they are for. */
  readonly onPoints: (source: Source) => void;
  readonly onRestored: () => void;
}

async function identify(
  fetchFile: () => Promise<PickedFile>,
): Promise<{ file: PickedFile; holdsProjects: boolean }> {
  const file = await fetchFile();
  return { file, holdsProjects: await isProjectFile(file.readPart) };
}

/** Takes the files that are opened with the app, shared to it or dropped on it. Returns the way to stop. */
export const receiveFiles = ({ onArrival, onPoints, onRestored }: Receiver): (() => void) =>
  watchIncoming(async (fetchFile, othersIgnored) => {
    store.question?.answer(null);
    onArrival();
    const incoming = await whileWaiting(FILE_WORK.opening, identify(fetchFile));
    if (!incoming) return;
    if (incoming.holdsProjects) {
      if (await restoreFrom(incoming.file, { asksFirst: true })) onRestored();
    } else {
      const source = await sourceOfFile(incoming.file);
      if (source) onPoints(source);
    }
    if (othersIgnored) showToast(INCOMING.onlyFirst);
  });

/** Opens the project, or with null a new one, and reads the points for its preview. */
export async function previewIn(
  id: string | null,
  source: Source,
  show: (id: string) => void,
): Promise<Draft | null> {
  if (id !== null) await loadProject(id);
  const opened = id ?? startProject();
  show(opened);
  if (store.project?.id !== opened) return null;
  // With a note, even plain points wait in the preview.
  const note = source.note ?? INCOMING.goesInto(id === null ? null : store.project.name);
  return beginImport({ ...source, note });
}
