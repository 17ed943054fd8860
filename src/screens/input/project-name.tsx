import { useState, type ReactElement } from 'react';
import { POINTS } from '../../presentation/words/points';
import { MAX_NAME_LENGTH, UNNAMED_PROJECT } from '../../project/project';
import { updateProject } from '../../state/project-actions';
import { TextField } from '../../ui/text-field';

export function ProjectName({
  name,
  layout = 'bare',
}: {
  readonly name: string;
  readonly layout?: 'bare' | 'stacked';
}): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextField
      layout={layout}
      label={POINTS.name}
      placeholder={POINTS.name}
      maxLength={MAX_NAME_LENGTH}
      value={typed ?? (name === UNNAMED_PROJECT ? '' : name)}
      onChange={(text) => {
        setTyped(text);
        updateProject((project) => ({ ...project, name: text.trim() || UNNAMED_PROJECT }), 'soon');
      }}
      onBlur={() => setTyped(null)}
    />
  );
}
