import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { countOf } from '../../presentation/format';
import { CHANGE } from '../../presentation/words/change';
import { addEarlierFile, addEarlierProject, draftEarlierSurvey } from '../../state/change-actions';
import { useStored } from '../../state/hooks';
import type { Draft } from '../../state/import-actions';
import { clipboardSource, fileSource, type Source } from '../../state/sources';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { ImportPreview } from '../input/import-preview';
import { ChoosingRow } from '../shared/chooser';
import type { ProjectProps } from '../shared/project-gate';

export function AddSurvey({ project, title }: ProjectProps & { readonly title?: string }): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);
  const others = (useStored('summaries') ?? [])
    .filter(({ id, pointCount }) => id !== project.id && pointCount > 0)
    .map(({ id, name, pointCount }) => ({ key: id, label: name, value: countOf(pointCount, 'point') }));
  const read = (source: Promise<Source | null>): void => void source.then(draftEarlierSurvey).then(setDraft);
  return (
    <>
      <Group title={title}>
        <Row tone="tint" icon={FileUp} label={CHANGE.sources.file} onPress={() => read(fileSource())} />
        <Row
          tone="tint"
          icon={ClipboardPaste}
          label={CHANGE.sources.paste}
          onPress={() => read(clipboardSource())}
        />
        {others.length > 0 && (
          <ChoosingRow
            tone="tint"
            icon={FolderOpen}
            label={CHANGE.sources.project}
            choices={() => others}
            onChoose={(id) => void addEarlierProject(id)}
          />
        )}
      </Group>
      {draft && (
        <ImportPreview
          project={project}
          initial={draft}
          onConfirm={addEarlierFile}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
