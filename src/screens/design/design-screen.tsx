import { useMemo, useState, type ReactElement } from 'react';
import { placeCircle } from '../../analysis/staking/design-circle';
import { stakesOf } from '../../analysis/staking/owners';
import { subjectOf } from '../../analysis/subject';
import { sentenceOf } from '../../presentation/facts';
import { headlineOf } from '../../presentation/headline';
import {
  chainageRange,
  designCircleFacts,
  designProblemStatement,
} from '../../presentation/staking/design-facts';
import { DESIGN_CIRCLE, designCircleTitle, STAKE } from '../../presentation/words/staking';
import { designCircleOf, isDesignCircle, withoutDesignCircle } from '../../project/edit-staking';
import { useFormat } from '../../state/hooks';
import { updateWithUndo } from '../../state/project-actions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Segments } from '../../ui/choice';
import { Note } from '../../ui/group';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { UnsettledFields, useUnsettled } from '../../ui/unsettled';
import { ReportButton } from '../export/export-controls';
import { FactGroups } from '../results/fact-group';
import { SetOutSection } from '../results/set-out-section';
import { Statements } from '../results/statement-view';
import type { ProjectProps } from '../shared/project-gate';
import { goBack, openPage, useProjectRoute } from '../shared/routes';
import { CircleFields } from './circle-fields';
import { DesignExports } from './design-exports';

type Tab = (typeof DESIGN_CIRCLE.tabs.options)[number]['value'];

/** A circle to set out from its centre and radius, or from a chainage. */
export function DesignScreen({ project }: ProjectProps): ReactElement {
  const { scope } = useProjectRoute();
  const id = isDesignCircle(scope) && Number.isInteger(scope) ? scope : -1;
  const format = useFormat(project);
  const unsettled = useUnsettled();
  const [chosenTab, setTab] = useState<Tab>('circle');
  const circle = useMemo(() => designCircleOf(project, id), [project, id]);
  const subject = useMemo(() => subjectOf(project, id), [project, id]);
  const placed = placeCircle(project, circle);
  const problem =
    typeof placed === 'string' && designProblemStatement(placed, chainageRange(project, circle, format));
  const tab = subject ? chosenTab : 'circle';
  const open = (next: Tab): void => unsettled.leave(() => setTab(subject ? next : 'circle'));

  function remove(): void {
    const message = DESIGN_CIRCLE.deleted(stakesOf(project, id).length > 0);
    goBack();
    updateWithUndo(message, (current) => withoutDesignCircle(current, id));
  }

  const footers = {
    circle: (
      <>
        {problem && (problem.tone === 'info' ? <Note>{sentenceOf(problem)}</Note> : <Banner {...problem} />)}
        <Button kind="filled" label={DESIGN_CIRCLE.next} disabled={!subject} onPress={() => open('setOut')} />
      </>
    ),
    setOut: (
      <Button
        kind="filled"
        label={STAKE.entry}
        disabled={unsettled.labels.length > 0}
        onPress={() => openPage(project.id, 'stake', id)}
      />
    ),
    export: subject && <ReportButton subject={subject} />,
  };
  return (
    <Screen
      title={designCircleTitle(circle)}
      subtitle={project.name}
      onBack={() => unsettled.leave(goBack)}
      tabs={<Segments {...DESIGN_CIRCLE.tabs} value={tab} onChange={open} />}
      footer={footers[tab]}
    >
      <Page key={tab}>
        <UnsettledFields value={unsettled.note}>
          {tab === 'circle' && <CircleFields project={project} circle={circle} format={format} />}
          {subject && <Statements statements={headlineOf(subject, format).carried} subject={subject} />}
          {tab === 'circle' && subject?.designCircle?.axis && (
            <FactGroups sections={[designCircleFacts(subject.designCircle, format)]} />
          )}
          {tab === 'circle' && project.staking.designCircles.includes(circle) && (
            <Button kind="danger" label={DESIGN_CIRCLE.delete} onPress={remove} />
          )}
          {tab === 'setOut' && subject?.designCircle && (
            <SetOutSection subject={subject} result={subject.designCircle} />
          )}
          {tab === 'export' && subject && <DesignExports subject={subject} />}
        </UnsettledFields>
      </Page>
      {unsettled.question}
    </Screen>
  );
}
