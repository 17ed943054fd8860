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
import { Chooser } from '../shared/chooser';
import type { ProjectProps } from '../shared/project-gate';

export function AddSurvey({ project, title }: ProjectProps & { readonly title?: string }): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const others = (useStored('summaries') ?? []).filter(
    ({ id, pointCount }) => id !== project.id && pointCount > 0,
  );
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
          <Row
            tone="tint"
            icon={FolderOpen}
            label={CHANGE.sources.project}
            onPress={() => setChoosing(true)}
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
      {isChoosing && (
        <Chooser
          title={CHANGE.sources.project}
          choices={others.map(({ id, name, pointCount }) => ({
            key: id,
            label: name,
            value: countOf(pointCount, 'point'),
          }))}
          onChoose={(id) => void addEarlierProject(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
