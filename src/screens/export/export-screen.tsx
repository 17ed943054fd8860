import { useState, type ReactElement } from 'react';
import { wholeOf } from '../../analysis/subject';
import { headlineOf } from '../../presentation/headline';
import { tableFilesOf } from '../../presentation/table-files';
import { partTitle } from '../../presentation/titles';
import { EXPORT } from '../../presentation/words/export';
import { useFormat } from '../../state/hooks';
import { SegmentsRow } from '../../ui/choice';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { CarriedVerdict } from '../results/headline-view';
import type { SubjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { fileRows, ProjectFileRow, ReportButton } from './export-controls';

export function ExportScreen({ subject: opened }: SubjectProps): ReactElement {
  const { project } = opened;
  const [isOfAll, setOfAll] = useState(false);
  const subject = isOfAll ? wholeOf(project) : opened;
  const format = useFormat(project);
  const headline = headlineOf(subject, format);
  const part = partTitle(opened);
  const tables = tableFilesOf(subject, format);
  const hasRingTable = subject.rings.length > subject.objects.length;
  const covers = [
    { value: false, label: part },
    { value: true, label: EXPORT.everything },
  ];
  return (
    <Screen
      title={EXPORT.title}
      subtitle={project.name}
      onBack={goBack}
      footer={<ReportButton subject={subject} />}
    >
      <Page>
        {part !== '' && (
          <Group>
            <SegmentsRow label={EXPORT.covers} options={covers} value={isOfAll} onChange={setOfAll} />
          </Group>
        )}
        <CarriedVerdict subject={subject} headline={headline} />
        <Group title={EXPORT.setOut} note={subject.ring ? undefined : EXPORT.ofSeveral}>
          {fileRows(subject, 'txt', 'gsi', 'sdr', tables.includes('division') && 'division')}
        </Group>
        <Group title={EXPORT.office}>
          {fileRows(subject, !subject.object && 'objects', 'dxf', 'csv', hasRingTable && 'rings')}
          {fileRows(subject, ...tables.filter((name) => name !== 'division'), 'results')}
          <ProjectFileRow project={project} />
        </Group>
      </Page>
    </Screen>
  );
}
