import { useState, type ReactElement } from 'react';
import { PROJECTS } from '../../presentation/words/projects';
import { MAX_NAME_LENGTH } from '../../project/project';
import { leaveForm } from '../../state/feedback';
import { renameProject } from '../../state/library-actions';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';

interface Props {
  readonly id: string;
  readonly name: string;
  readonly onClose: () => void;
}

export function RenameSheet({ id, name, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState(name);
  const wanted = typed.trim();

  function save(): void {
    onClose();
    if (wanted !== '' && wanted !== name) void renameProject(id, wanted);
  }

  return (
    <Sheet
      title={PROJECTS.rename}
      onClose={() => void leaveForm(wanted !== name, onClose)}
      footer={<Button kind="filled" label={PROJECTS.save} disabled={wanted === ''} onPress={save} />}
    >
      <Group>
        <TextField
          autoFocus
          selectTextOnFocus
          label={PROJECTS.name}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          value={typed}
          onChange={setTyped}
          onSubmitEditing={save}
        />
      </Group>
    </Sheet>
  );
}
