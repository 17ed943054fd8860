import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactElement } from 'react';
import type { SubjectChange } from '../../analysis/change/subject-change';
import { changeFigures } from '../../presentation/change/change-figures';
import { changeHeadline } from '../../presentation/change/change-headline';
import { present } from '../../presentation/facts';
import { partTitle } from '../../presentation/titles';
import { CHANGE } from '../../presentation/words/change';
import { useFormat } from '../../state/hooks';
import { EmptyState } from '../../ui/empty-state';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { ExportButton } from '../export/export-controls';
import { Answer } from '../results/answer';
import { Statements } from '../results/statement-view';
import { TradeFigureView } from '../results/trade-figures';
import type { SubjectProps } from '../shared/project-gate';
import { goBack, openPage } from '../shared/routes';
import { AddSurvey } from './add-survey';
import { MatchRow } from './match-row';
import { SurveyList } from './survey-list';

function Compared({ subject, change }: SubjectProps & { readonly change: SubjectChange }): ReactElement {
  const { project } = subject;
  const format = useFormat(project);
  const figures = useMemo(() => changeFigures(subject, change, format), [subject, change, format]);
  const { leading, answer, following } = changeHeadline(subject, change, format);
  return (
    <>
      <Statements statements={leading} subject={subject} />
      <Answer fact={answer}>
        <Statements statements={following} subject={subject} />
      </Answer>
      {figures.map((figure, place) => (
        <TradeFigureView key={place} figure={figure} onOpen={(id) => openPage(project.id, 'movement', id)} />
      ))}
      <MatchRow subject={subject} change={change} />
      <SurveyList project={project} />
    </>
  );
}

/** The subject against the project's first earlier survey. */
export function ChangeScreen({ subject }: SubjectProps): ReactElement {
  const { project, change } = subject;
  return (
    <Screen
      title={CHANGE.title}
      subtitle={present([partTitle(subject), project.name]).join(' · ')}
      onBack={goBack}
      actions={change && <ExportButton subject={subject} />}
    >
      <Page key={project.earlierSurveys.length}>
        {change ? (
          <Compared subject={subject} change={change} />
        ) : (
          <EmptyState icon={History} {...CHANGE.empty} />
        )}
        <AddSurvey project={project} title={change ? CHANGE.addAnother : undefined} />
      </Page>
    </Screen>
  );
}
