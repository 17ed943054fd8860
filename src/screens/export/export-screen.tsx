import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { wholeOf } from '../../analysis/subject';
import { headlineOf } from '../../presentation/headline';
import { partTitle } from '../../presentation/titles';
import { EXPORT, FILES, JOB_LABELS } from '../../presentation/words/export';
import { changeSurvey } from '../../project/edit-points';
import type { Project } from '../../project/project';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { shareProjects } from '../../state/library-actions';
import { updateProject } from '../../state/project-actions';
import { Button } from '../../ui/button';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { saveNow } from '../options/for-all';
import { CarriedVerdict } from '../results/headline-view';
import type { SubjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { SettingChoice } from '../shared/setting-choice';

type Detail = keyof typeof JOB_LABELS;

const withDetail = (project: Project, key: Detail, text: string): Project =>
  key === 'date'
    ? changeSurvey(project, { date: text })
    : { ...project, details: { ...project.details, [key]: text } };

export function ExportScreen({ subject: opened }: SubjectProps): ReactElement {
  const { project } = opened;
  const [isOfAll, setOfAll] = useState(false);
  const subject = isOfAll ? wholeOf(project) : opened;
  const headline = headlineOf(subject, useFormat(project));
  const part = partTitle(opened);
  const file = (kind: keyof typeof FILES): ReactElement => (
    <Row opens {...FILES[kind]} onPress={() => void saveExport(kind, subject)} />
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
      footer={
        <Button
          kind="filled"
          icon={FileText}
          label={EXPORT.pdf}
          onPress={() => void saveExport('html', subject)}
        />
      }
    >
      <Page>
        <Group>
          {part !== '' && (
            <SegmentsRow label={EXPORT.covers} options={covers} value={isOfAll} onChange={setOfAll} />
          )}
          <Disclosure label={EXPORT.details} summary={EXPORT.detailsSummary(project.details)}>
            {(Object.keys(JOB_LABELS) as Detail[]).map((key) => (
              <TextField
                key={key}
                label={JOB_LABELS[key]}
                multiline={key === 'notes'}
                maxLength={key === 'notes' ? 2000 : 120}
                value={key === 'date' ? project.survey.date : project.details[key]}
                onChange={(text) => updateProject((current) => withDetail(current, key, text), 'soon')}
                onBlur={saveNow}
              />
            ))}
            <SettingChoice label={EXPORT.paper} name="paper" />
          </Disclosure>
        </Group>
        <CarriedVerdict subject={subject} headline={headline} />
        <Group title={EXPORT.setOut} note={subject.ring ? undefined : EXPORT.ofSeveral}>
          {file('txt')}
          {file('gsi')}
          {file('sdr')}
        </Group>
        <Group title={EXPORT.office}>
          {!subject.object && file('objects')}
          {file('dxf')}
          {file('csv')}
          {subject.rings.length > subject.objects.length && file('rings')}
          {file('results')}
          <Row opens {...EXPORT.projectFile} onPress={() => void shareProjects([project.id], project.name)} />
        </Group>
      </Page>
    </Screen>
  );
}
