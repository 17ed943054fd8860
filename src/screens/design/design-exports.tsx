import type { ReactElement } from 'react';
import { tableFilesOf } from '../../presentation/table-files';
import { EXPORT } from '../../presentation/words/export';
import { DESIGN_CIRCLE } from '../../presentation/words/staking';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { fileRows, ProjectFileRow } from '../export/export-controls';
import type { SubjectProps } from '../shared/project-gate';

export function DesignExports({ subject }: SubjectProps): ReactElement {
  const { project } = subject;
  const hasChecks = tableFilesOf(subject, useFormat(project)).includes('checks');
  return (
    <>
      <Group title={EXPORT.setOut}>
        {fileRows(subject, 'txt')}
        <Row opens {...DESIGN_CIRCLE.csv} onPress={() => void saveExport('csv', subject)} />
        {fileRows(subject, 'gsi', 'sdr')}
      </Group>
      <Group title={EXPORT.office}>
        {fileRows(subject, 'dxf', hasChecks && 'checks', 'results')}
        <ProjectFileRow project={project} />
      </Group>
    </>
  );
}
