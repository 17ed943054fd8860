import type { ReactElement } from 'react';
import { EXPORT, JOB_LABELS } from '../../presentation/words/export';
import { changeSurvey } from '../../project/edit-points';
import type { Project } from '../../project/project';
import { updateProject } from '../../state/project-actions';
import { Disclosure } from '../../ui/disclosure';
import { TextField } from '../../ui/text-field';
import { saveNow } from '../options/for-all';
import { SettingChoice } from '../shared/setting-choice';

type Detail = keyof typeof JOB_LABELS;

const withDetail = (project: Project, key: Detail, text: string): Project =>
  key === 'date'
    ? changeSurvey(project, { date: text })
    : { ...project, details: { ...project.details, [key]: text } };

/** What heads a report, folded. */
export const JobDetails = ({ project }: { readonly project: Project }): ReactElement => (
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
);
