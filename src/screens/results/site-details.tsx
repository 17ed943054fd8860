import { useCallback, useState, type ReactElement } from 'react';
import { withoutAnswer } from '../../presentation/facts';
import { sitePlan } from '../../presentation/plots/site-plan';
import { siteFacts } from '../../presentation/site/site-facts';
import { arranged, type ArrangeableTable, type Arrangement } from '../../presentation/tables/arrange';
import { notSurveyedTable, objectTable } from '../../presentation/tables/object-table';
import type { Table } from '../../presentation/tables/table';
import { RESULTS, SITE } from '../../presentation/words/results';
import { ask } from '../../state/feedback';
import { useFormat } from '../../state/hooks';
import { Segments } from '../../ui/choice';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { SearchField } from '../../ui/text-field';
import { LoadSchedule, wantsSchedule } from '../options/design-files';
import { Plots } from '../plots/plot-view';
import type { Choice } from '../shared/chooser';
import { openPage } from '../shared/routes';
import { FactGroups } from './fact-group';
import type { ResultProps } from './headline-view';
import { TableView } from './table-view';

const FILTER_FROM = 5;

interface ArrangeProps {
  readonly table: Table;
  readonly value: Arrangement;
  readonly onChange: (arrangement: Arrangement) => void;
}

function Arrange({ table, value, onChange }: ArrangeProps): ReactElement {
  const orders: Choice<Arrangement['sortBy']>[] = [
    { key: 'gravity', label: SITE.orders.gravity },
    { key: 'name', label: SITE.orders.name },
    ...table.columns.flatMap(({ name, isMain, isSortable }, key) =>
      isMain || isSortable ? { key, label: SITE.largestFirst(name) } : [],
    ),
  ];

  async function chooseOrder(): Promise<void> {
    const sortBy = await ask({ title: SITE.sort, choices: orders });
    if (sortBy !== null) onChange({ ...value, sortBy });
  }
  return (
    <>
      {table.count >= FILTER_FROM && (
        <Group padded>
          <SearchField
            label={SITE.find}
            value={value.query}
            onChange={(query) => onChange({ ...value, query })}
          />
          <Segments {...SITE.show} value={value.show} onChange={(show) => onChange({ ...value, show })} />
        </Group>
      )}
      <Row
        opens
        label={SITE.sort}
        value={orders.find(({ key }) => key === value.sortBy)?.label}
        onPress={() => void chooseOrder()}
      />
    </>
  );
}

function ObjectList({
  table,
  onOpen,
}: {
  readonly table: ArrangeableTable;
  readonly onOpen: (id: number) => void;
}): ReactElement {
  const [arrangement, setArrangement] = useState<Arrangement>({ sortBy: 'gravity', show: 'all', query: '' });
  const shown = arranged(table, arrangement);
  return (
    <TableView
      table={shown}
      hint={shown.count > 0 ? RESULTS.tapARow : SITE.none}
      testID="object-row"
      above={<Arrange table={table} value={arrangement} onChange={setArrangement} />}
      onOpen={onOpen}
    />
  );
}

export function SiteDetails({ subject, headline }: ResultProps): ReactElement {
  const { project, objects } = subject;
  const format = useFormat(project);
  const open = (id: number): void => openPage(project.id, 'results', id);
  const plan = useCallback(() => sitePlan({ objects }, format), [objects, format]);
  const table = objectTable(subject, format);
  return (
    <>
      {wantsSchedule(subject) && (
        <Group>
          <LoadSchedule project={project} />
        </Group>
      )}
      <Plots draw={plan} onPick={open} />
      <ObjectList key={table.columns.length} table={table} onOpen={open} />
      <FactGroups sections={[withoutAnswer({ title: '', facts: siteFacts(subject, format) }, headline)]} />
      <TableView table={notSurveyedTable(subject, format)} />
    </>
  );
}
