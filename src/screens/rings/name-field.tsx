import { useState, type ReactElement } from 'react';
import { GROUPING } from '../../presentation/words/grouping';
import { isNameTaken, rename } from '../../project/edit-objects';
import type { Part } from '../../project/objects';
import { MAX_NAME_LENGTH } from '../../project/project';
import { updateProject } from '../../state/project-actions';
import { TextField } from '../../ui/text-field';
import type { ProjectProps } from '../shared/project-gate';

/** While the text is refused, the name from before the edit stands, and not a half-typed one. */
export function NameField({ project, part }: ProjectProps & { readonly part: Part }): ReactElement {
  const [before] = useState(part);
  const [text, setText] = useState(part.name);
  const problemWith = (name: string): string | null =>
    name === '' ? GROUPING.noName : isNameTaken(project, part.id, name) ? GROUPING.nameTaken : null;
  function change(typed: string): void {
    const name = typed.trim();
    setText(typed);
    updateProject(
      (current) => rename(current, problemWith(name) ? before : { id: part.id, name, namedBy: 'user' }),
      'soon',
    );
  }
  return (
    <TextField
      layout="inline"
      label={GROUPING.name}
      maxLength={MAX_NAME_LENGTH}
      value={text}
      error={text === before.name ? null : problemWith(text.trim())}
      onChange={change}
    />
  );
}
