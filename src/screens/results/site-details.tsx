import { useCallback, useState, type ReactElement } from 'react';
import { withoutAnswer } from '../../presentation/facts';
import { sitePlan } from '../../presentation/plots/site-plan';
import { siteFacts } from '../../presentation/site/site-facts';
import { arranged, type ArrangeableTable, type Arrangement } from '../../presentation/tables/arrange';
import { notSurveyedTable, objectTable } from '../../presentation/tables/object-table';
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
import { FactGroups } from './fact-group';
import type { DetailProps } from './headline-view';
import { TableView } from './table-view';

const FILTER_FROM = 5;

interface ListProps {
  readonly table: ArrangeableTable;
  readonly onOpen: (id: number) => void;
}

function ObjectList({ table, onOpen }: ListProps): ReactElement {
  const [sortBy, setSortBy] = useState<Arrangement['sortBy']>('gravity');
  const [show, setShow] = useState<Arrangement['show']>('all');
  const [query, setQuery] = useState('');
  const shown = arranged(table, { sortBy, show, query });
  const orders: Choice<Arrangement['sortBy']>[] = [
    { key: 'gravity', label: SITE.orders.gravity },
    { key: 'name', label: SITE.orders.name },
    ...table.columns.flatMap(({ name, isMain, isSortable }, key) =>
      isMain || isSortable ? { key, label: SITE.largestFirst(name) } : [],
    ),
  ];
  const controls = (
    <>
      {table.count >= FILTER_FROM && (
        <Group padded>
          <SearchField label={SITE.find} value={query} onChange={setQuery} />
          <Segments {...SITE.show} value={show} onChange={setShow} />
        </Group>
      )}
      <Row
        opens
        label={SITE.sort}
        value={orders.find(({ key }) => key === sortBy)?.label}
        onPress={() =>
          void ask({ title: SITE.sort, choices: orders }).then((key) => setSortBy(key ?? sortBy))
        }
      />
    </>
  );
  const hint = shown.count > 0 ? RESULTS.tapARow : SITE.none;
  return <TableView table={shown} hint={hint} testID="object-row" above={controls} onOpen={onOpen} />;
}

export function SiteDetails({ subject, headline, onOpenPart }: DetailProps): ReactElement {
  const { project, objects } = subject;
  const format = useFormat(project);
  const plan = useCallback(() => sitePlan({ objects }, format), [objects, format]);
  const table = objectTable(subject, format);
  return (
    <>
      {wantsSchedule(subject) && (
        <Group>
          <LoadSchedule project={project} />
        </Group>
      )}
      <Plots draw={plan} onPick={onOpenPart} />
      <ObjectList key={table.columns.length} table={table} onOpen={onOpenPart} />
      <FactGroups sections={[withoutAnswer({ title: '', facts: siteFacts(subject, format) }, headline)]} />
      <TableView table={notSurveyedTable(subject, format)} />
    </>
  );
}
