import Box from 'lucide-react-native/icons/box';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { headlineOf } from '../../presentation/headline';
import { looseTable } from '../../presentation/tables/point-tables';
import { subjectTitle } from '../../presentation/titles';
import { RESULTS } from '../../presentation/words/results';
import { copyResults } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { Button, ButtonRow } from '../../ui/button';
import { Segments } from '../../ui/choice';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { ChangeRow } from '../change/change-row';
import { DesignRings } from '../design/design-entry';
import { ExportButton } from '../export/export-controls';
import { OptionsGroup } from '../options/options-group';
import { PointSheet } from '../plots/point-sheet';
import type { SubjectProps } from '../shared/project-gate';
import { goBack, openPage } from '../shared/routes';
import { CarriedVerdict, HeadlineView, type DetailProps } from './headline-view';
import { ObjectDetails } from './object-details';
import { RingFit, RingForm } from './ring-tabs';
import { SetOutSection } from './set-out-section';
import { SiteDetails } from './site-details';
import { TableView } from './table-view';
import { TradeFigures } from './trade-figures';

type Tab = (typeof RESULTS.tabs.options)[number]['value'];

/** The figures, tables and drawings under the answer. */
function Details(props: DetailProps): ReactElement {
  const { subject, onOpenPoint } = props;
  const { project, ring, object, loose } = subject;
  return (
    <>
      <ChangeRow subject={subject} />
      {ring ? (
        <RingFit {...props} result={ring} />
      ) : (
        <>
          <TradeFigures {...props} tab="fit" />
          {object ? <ObjectDetails {...props} result={object} /> : <SiteDetails {...props} />}
          <TradeFigures {...props} tab="form" />
        </>
      )}
      <TableView table={looseTable(loose, useFormat(project))} testID="loose-row" onOpen={onOpenPoint} />
    </>
  );
}

/** The result of a site, an object, a ring or a shell. Only the last two have tabs. */
export function ResultsScreen({ subject }: SubjectProps): ReactElement {
  const { project, scope, ring, object } = subject;
  const format = useFormat(project);
  const [chosenTab, setTab] = useState<Tab>('fit');
  const [pointId, setPointId] = useState<number | null>(null);
  const fitted = ring?.ok ? ring : null;
  const tab = fitted ? chosenTab : 'fit';
  const headline = headlineOf(subject, format);
  const onOpenPart = (id: number): void => openPage(project.id, 'results', id);
  const shown = { subject, headline, onOpenPart, onOpenPoint: setPointId };
  const footer = (
    <ButtonRow>
      <Button icon={Copy} label={RESULTS.copy} onPress={() => void copyResults(subject)} />
      <Button icon={Box} label={RESULTS.open3d} onPress={() => openPage(project.id, 'view', scope)} />
    </ButtonRow>
  );
  return (
    <Screen
      title={subjectTitle(subject)}
      subtitle={project.name}
      onBack={goBack}
      actions={headline.answer && <ExportButton subject={subject} />}
      tabs={fitted && <Segments {...RESULTS.tabs} value={tab} onChange={setTab} />}
      footer={headline.answer && footer}
    >
      {/* A surface is chosen at the foot of the page, and its answer stands at the top. */}
      <Page key={`${tab} ${object?.object.shell?.shape}`}>
        {tab === 'fit' ? (
          <>
            <HeadlineView {...shown} />
            <Details {...shown} />
            <DesignRings subject={subject} />
            <OptionsGroup subject={subject} />
          </>
        ) : (
          <CarriedVerdict {...shown} />
        )}
        {fitted && tab === 'form' && <RingForm {...shown} result={fitted} />}
        {fitted && tab === 'setOut' && <SetOutSection subject={subject} result={fitted} />}
      </Page>
      {pointId !== null && (
        <PointSheet subject={subject} pointId={pointId} onClose={() => setPointId(null)} />
      )}
    </Screen>
  );
}
