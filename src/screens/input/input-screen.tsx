import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { countOf, grouped } from '../../presentation/format';
import { UNIT_NAMES } from '../../presentation/input';
import { changeAxisOrder, changeUnit } from '../../state/coordinate-actions';
import { useFormat } from '../../state/hooks';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { countIncluded, findPoints, keepOnly, setIncluded } from '../../project/edit-points';
import type { Project, SurveyPoint } from '../../project/project';
import { Button, ButtonRow } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Disclosure } from '../../ui/disclosure';
import { Group, Heading } from '../../ui/group';
import { Stacked } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { TableHead, TableRow } from '../../ui/table';
import { TextField } from '../../ui/text-field';
import { useCoordinateLayout } from '../shared/coordinate-layout';
import { PageList } from '../shared/page-list';
import { goBack } from '../shared/routes';
import { ComputeBar } from './compute-bar';
import { OrderField, UnitField } from './coordinate-fields';
import { IssueList } from './issue-list';
import { PointEditor } from './point-editor';
import { PointSource } from './point-source';

const FIND_FROM = 9;
const keyOf = ({ id }: SurveyPoint): string => String(id);

function MatchActions({ matches }: { readonly matches: readonly SurveyPoint[] }): ReactElement {
  const count = countOf(matches.length, 'point');
  const include = (included: boolean): void =>
    updateWithUndo(`${count} ${included ? 'included' : 'excluded'}`, (project) =>
      setIncluded(
        project,
        matches.map(({ id }) => id),
        included,
      ),
    );
  return (
    <ButtonRow>
      <Button
        label="Only these"
        onPress={() => updateWithUndo(`Only ${count} included`, (project) => keepOnly(project, matches))}
      />
      <Button label="Include" spokenLabel="Include all matches" onPress={() => include(true)} />
      <Button label="Exclude" spokenLabel="Exclude all matches" onPress={() => include(false)} />
    </ButtonRow>
  );
}

export function InputScreen({ project }: { readonly project: Project }): ReactElement {
  const { points, issues } = project;
  const format = useFormat(project);
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ point: SurveyPoint | null } | null>(null);
  const wanted = points.length >= FIND_FROM ? query.trim() : '';
  const shown = useMemo(() => findPoints(points, wanted), [points, wanted]);
  const layout = useCoordinateLayout(points, format, 1);

  const renderRow = useCallback(
    (point: SurveyPoint) => (
      <TableRow
        testID="point-row"
        layout={layout}
        name={point.label}
        cells={format.coordinates(point)}
        note={[point.code, !point.included && 'excluded'].filter(Boolean).join(' · ')}
        tone={point.included ? 'text' : 'secondary'}
        legend={`${format.axisNames.join(', ')}. Edit`}
        onPress={() => setEditing({ point })}
        control={
          <Checkbox
            label={`Include ${point.label}`}
            checked={point.included}
            onChange={(included) => updateProject((current) => setIncluded(current, [point.id], included))}
          />
        }
      />
    ),
    [layout, format],
  );

  const tally = `${countOf(points.length, 'point')}, ${grouped(countIncluded(points))} included`;
  const header = (
    <>
      <Stacked>
        <PointSource project={project} onAddRow={() => setEditing({ point: null })} />
        {issues.length > 0 && <IssueList issues={issues} />}
        <Group>
          <Disclosure
            label="Unit and column order"
            summary={`${format.axisNames.join(', ')} in ${UNIT_NAMES[project.unit]}`}
          >
            <OrderField
              value={project.axisOrder}
              onChange={(order) => void changeAxisOrder(project, order)}
            />
            <UnitField value={project.unit} onChange={(unit) => void changeUnit(project, unit)} />
          </Disclosure>
        </Group>
        {points.length > 0 && (
          <Heading>{wanted ? `${grouped(shown.length)} found of ${tally}` : tally}</Heading>
        )}
      </Stacked>
      {points.length >= FIND_FROM && (
        <TextField
          layout="bare"
          label="Find by ID or code"
          placeholder="Find by ID or code"
          autoCapitalize="none"
          value={query}
          onChange={setQuery}
        />
      )}
      {wanted !== '' && shown.length > 0 && <MatchActions matches={shown} />}
    </>
  );

  return (
    <Screen title="Points" onBack={goBack} footer={<ComputeBar project={project} />}>
      <PageList
        items={shown}
        keyOf={keyOf}
        renderRow={renderRow}
        header={header}
        head={<TableHead layout={layout} name="ID" cells={format.axisNames} control="Use" />}
      />
      {editing && <PointEditor project={project} point={editing.point} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
