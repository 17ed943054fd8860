import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { fitFailureStatement } from '../../presentation/fit-failures';
import { designFacts } from '../../presentation/form-facts';
import { circleFacts, planeFacts, qualityFacts } from '../../presentation/ring-facts';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { ringsInScope } from '../../analysis/evaluate';
import type { Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Segments } from '../../ui/choice';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { PointSheet } from '../plots/point-sheet';
import { DesignFields } from '../shared/design-fields';
import { FactGroup } from '../shared/fact-group';
import { openCylinder } from '../shared/open-cylinder';
import { ResultActions } from '../shared/result-actions';
import { goBack, openPage } from '../shared/routes';
import { FitOptionFields } from './fit-option-fields';
import { FormSection } from './form-section';
import { RingResiduals } from './ring-residuals';
import { RingSetOut } from './ring-set-out';
import { VerdictSection } from './verdict-section';

const TABS = [
  { value: 'fit', label: 'Fit' },
  { value: 'form', label: 'Plots and form' },
  { value: 'setOut', label: 'Set out' },
] as const;

interface Props {
  readonly project: Project;
  readonly ringKey: number | null;
}

export function ResultsScreen({ project, ringKey }: Props): ReactElement {
  const [result] = ringsInScope(project, ringKey);
  const { key, name } = result.ring;
  const severalRings = project.rings.length > 1;
  const format = useFormat(project);
  const [chosenTab, setTab] = useState<(typeof TABS)[number]['value']>('fit');
  const [pointId, setPointId] = useState<number | null>(null);
  const tab = result.ok ? chosenTab : 'fit';
  const scope = severalRings ? key : null;
  const design = result.ok && tab !== 'setOut' && designFacts(result, project.design, format);
  const againstDesign = design && design.facts.length > 0 && <FactGroup section={design} />;
  // A ring of a tunnel is opened for its place against the axis.
  const designLeads = project.design.axis !== null;
  return (
    <Screen
      title={severalRings ? `Ring ${name}` : 'Results'}
      subtitle={project.name}
      onBack={goBack}
      actions={
        result.ok && (
          <IconButton icon={Share} label="Export" onPress={() => openPage(project.id, 'export', scope)} />
        )
      }
      tabs={result.ok && <Segments label="Section" options={TABS} value={tab} onChange={setTab} />}
      footer={result.ok && <ResultActions project={project} scope={key} />}
    >
      <Page key={tab}>
        {!result.ok && <Banner {...fitFailureStatement(result.failure)} />}
        {result.ok && tab === 'fit' && <VerdictSection project={project} result={result} format={format} />}
        {tab === 'fit' && designLeads && againstDesign}
        {result.ok && tab === 'fit' && <FactGroup section={circleFacts(result.fit, format)} />}
        {tab === 'fit' && <RingResiduals project={project} result={result} onOpenPoint={setPointId} />}
        {result.ok && tab === 'fit' && (
          <>
            {!designLeads && againstDesign}
            <FactGroup section={planeFacts(result.fit, format)} />
            <FactGroup section={qualityFacts(result.fit, result.points.length, format)} />
            <Button
              icon={Download}
              label="Save results as TXT"
              onPress={() => void saveExport('results', project, scope)}
            />
          </>
        )}
        {tab === 'fit' && (
          <>
            {result.ok && <DesignFields project={project} result={result} />}
            <FitOptionFields options={project.fitOptions} severalRings={severalRings} format={format} />
            {!severalRings && (
              <Group>
                <Row opens label="Split into rings" onPress={() => openPage(project.id, 'rings')} />
                <Row opens label="Fit a cylinder" onPress={openCylinder} />
              </Group>
            )}
          </>
        )}
        {result.ok && tab === 'form' && (
          <>
            <FormSection result={result} design={project.design} format={format} onOpenPoint={setPointId} />
            {againstDesign}
            <DesignFields project={project} result={result} />
          </>
        )}
        {result.ok && tab === 'setOut' && <RingSetOut project={project} result={result} />}
      </Page>
      {pointId !== null && (
        <PointSheet project={project} pointId={pointId} onClose={() => setPointId(null)} />
      )}
    </Screen>
  );
}
