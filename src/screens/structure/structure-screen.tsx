import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { structurePlots } from '../../presentation/plots/structure-plots';
import { sampleIndexes } from '../../math/cloud';
import { ringColumns } from '../../presentation/ring-columns';
import { splitSentence, structureFacts } from '../../presentation/structure-facts';
import { ringStatus } from '../../presentation/structure-verdict';
import { useFormat } from '../../state/hooks';
import { evaluate } from '../../analysis/evaluate';
import type { RingResult } from '../../analysis/evaluation';
import type { Project } from '../../project/project';
import { IconButton } from '../../ui/button';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { TableHead, TableRow, useTableLayout } from '../../ui/table';
import { PlotView } from '../plots/plot-view';
import { DesignFields } from '../shared/design-fields';
import { FactRow } from '../shared/fact-group';
import { LongTable } from '../shared/long-table';
import { openCylinder } from '../shared/open-cylinder';
import { ResultActions } from '../shared/result-actions';
import { goBack, openPage } from '../shared/routes';
import { StructureAnswer } from './structure-answer';

const RINGS_MEASURED = 40;

function RingTable({ project }: { readonly project: Project }): ReactElement {
  const { rings } = evaluate(project);
  const columns = ringColumns(project, useFormat(project)).filter(({ main }) => main);
  const cellsOf = (result: RingResult): string[] =>
    columns.map(({ cell }) => (result.ok ? cell(result) : ''));
  const measured = sampleIndexes(rings.length, RINGS_MEASURED).map((i) => cellsOf(rings[i]));
  const layout = useTableLayout(
    Math.max(4, ...rings.map(({ ring }) => ring.name.length)),
    columns.map(({ name }, i) => Math.max(name.length, ...measured.map((cells) => cells[i].length))),
  );
  return (
    <LongTable
      title="Rings"
      note="Tap a ring for its results and setting out."
      count={rings.length}
      first={(limit) => rings.slice(0, limit)}
      keyOf={({ ring }) => String(ring.key)}
      head={<TableHead layout={layout} name="Ring" cells={columns.map(({ name }) => name)} />}
      renderRow={(result) => {
        const [cells, status] = [cellsOf(result), ringStatus(result, project)];
        return (
          <TableRow
            testID="ring-row"
            layout={layout}
            name={result.ring.name}
            cells={cells}
            {...status}
            legend={columns.map(({ name }) => name).join(', ')}
            onPress={() => openPage(project.id, 'results', result.ring.key)}
          />
        );
      }}
    />
  );
}

export function StructureScreen({ project }: { readonly project: Project }): ReactElement {
  const format = useFormat(project);
  const [answer, ...facts] = structureFacts(project, format).facts;
  return (
    <Screen
      title="Structure"
      subtitle={project.name}
      onBack={goBack}
      actions={<IconButton icon={Share} label="Export" onPress={() => openPage(project.id, 'export')} />}
      footer={<ResultActions project={project} scope={null} />}
    >
      <Page>
        <StructureAnswer project={project} answer={answer} />
        <Group>
          {facts.map((fact) => (
            <FactRow key={fact.label} fact={fact} />
          ))}
          <Row
            opens
            tone="tint"
            label={splitSentence(project)}
            detail="Change or undo the split, rename rings, move points"
            onPress={() => openPage(project.id, 'rings')}
          />
        </Group>
        <RingTable project={project} />
        {structurePlots(project, format).map((plot) => (
          <PlotView key={plot.title} plot={plot} onPick={(key) => openPage(project.id, 'results', key)} />
        ))}
        <DesignFields project={project} />
        <Group>
          <Row
            opens
            label="Fit a cylinder"
            detail="One axis and radius for all points"
            onPress={openCylinder}
          />
        </Group>
      </Page>
    </Screen>
  );
}
