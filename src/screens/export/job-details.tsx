import type { ReactElement } from 'react';
import { JOB_LABELS, MAX_DETAIL_LENGTH, REPORT_SCREEN } from '../../presentation/words/export';
import { changeSurvey } from '../../project/edit-points';
import type { Project } from '../../project/project';
import { updateProject } from '../../state/project-actions';
import { Group } from '../../ui/group';
import { TextField } from '../../ui/text-field';
import { ProjectName } from '../input/project-name';
import type { ProjectProps } from '../shared/project-gate';

type Detail = keyof typeof JOB_LABELS;

const MAX_NOTES_LENGTH = 2000;

const withDetail = (project: Project, key: Detail, text: string): Project =>
  key === 'date'
    ? changeSurvey(project, { date: text })
    : { ...project, details: { ...project.details, [key]: text } };

export const JobDetails = ({ project }: ProjectProps): ReactElement => (
  <Group title={REPORT_SCREEN.thisJob}>
    <ProjectName name={project.name} layout="stacked" />
    {(Object.keys(JOB_LABELS) as Detail[]).map((key) => (
      <TextField
        key={key}
        label={JOB_LABELS[key]}
        multiline={key === 'notes'}
        maxLength={key === 'notes' ? MAX_NOTES_LENGTH : MAX_DETAIL_LENGTH}
        value={key === 'date' ? project.survey.date : project.details[key]}
        onChange={(text) => updateProject((current) => withDetail(current, key, text), 'soon')}
      />
    ))}
  </Group>
);
