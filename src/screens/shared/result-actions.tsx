import Box from 'lucide-react-native/icons/box';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { copyResults } from '../../state/export-actions';
import type { Project } from '../../project/project';
import { Button, ButtonRow } from '../../ui/button';
import type { Scope } from '../../formats/writing/scope';
import { openPage } from './routes';

export function ResultActions({
  project,
  scope,
}: {
  readonly project: Project;
  readonly scope: Scope;
}): ReactElement {
  return (
    <ButtonRow>
      <Button icon={Copy} label="Copy results" onPress={() => void copyResults(project, scope)} />
      <Button
        icon={Box}
        label="Open 3D"
        onPress={() => openPage(project.id, 'view', scope === 'cylinder' ? null : scope)}
      />
    </ButtonRow>
  );
}
