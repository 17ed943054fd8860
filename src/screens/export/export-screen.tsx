import { useState, type ReactElement } from 'react';
import { wholeOf } from '../../analysis/subject';
import { headlineOf } from '../../presentation/headline';
import { partTitle } from '../../presentation/titles';
import { TRADE_FILES, tradeFilesOf } from '../../presentation/trades/trade-tables';
import { EXPORT, FILES } from '../../presentation/words/export';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { shareProjects } from '../../state/library-actions';
import { SegmentsRow } from '../../ui/choice';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { CarriedVerdict } from '../results/headline-view';
import type { SubjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { ReportButton } from './report-button';

const WORDS = { ...FILES, ...TRADE_FILES };

export function ExportScreen({ subject: opened }: SubjectProps): ReactElement {
  const { project } = opened;
  const [isOfAll, setOfAll] = useState(false);
  const subject = isOfAll ? wholeOf(project) : opened;
  const format = useFormat(project);
  const headline = headlineOf(subject, format);
  const part = partTitle(opened);
  const tables = tradeFilesOf(subject, format);
  const file = (kind: keyof typeof WORDS): ReactElement => (
    <Row key={kind} opens {...WORDS[kind]} onPress={() => void saveExport(kind, subject)} />
  );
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
          {file('txt')}
          {file('gsi')}
          {file('sdr')}
          {tables.includes('division') && file('division')}
        </Group>
        <Group title={EXPORT.office}>
          {!subject.object && file('objects')}
          {file('dxf')}
          {file('csv')}
          {subject.rings.length > subject.objects.length && file('rings')}
          {tables.filter((name) => name !== 'division').map(file)}
          {file('results')}
          <Row opens {...EXPORT.projectFile} onPress={() => void shareProjects([project.id], project.name)} />
        </Group>
      </Page>
    </Screen>
  );
}
