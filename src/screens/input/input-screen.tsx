import { useCallback, useState, type ReactElement } from 'react';
import { wholeOf } from '../../analysis/subject';
import { present } from '../../presentation/facts';
import { plainFitStatement } from '../../presentation/headline';
import { POINTS } from '../../presentation/words/points';
import { TABLES } from '../../presentation/words/results';
import { hasCurrentResult } from '../../project/staleness';
import { withRingsNamed } from '../../state/grouping-actions';
import { useFormat } from '../../state/hooks';
import { updateProject } from '../../state/project-actions';
import { countIncluded, setIncluded } from '../../project/edit-points';
import type { SurveyPoint } from '../../project/project';
import { Checkbox } from '../../ui/checkbox';
import { Group, Heading } from '../../ui/group';
import { Stacked } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { TableHead, TableRow } from '../../ui/table';
import { Statements } from '../results/statement-view';
import { useCoordinateLayout } from '../shared/coordinate-layout';
import { PageList } from '../shared/page-list';
import type { ProjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { ComputeBar } from './compute-bar';
import { UnitAndOrder } from './coordinate-fields';
import { FindBar } from './find-bar';
import { IssueList } from './issue-list';
import { MatchActions } from './match-actions';
import { OptionsInForce } from './options-in-force';
import { OtherWork } from './other-work';
import { PointEditor, type Edited } from './point-editor';
import { PointSource } from './point-source';
import { useSearch } from './use-search';

const keyOf = ({ id }: SurveyPoint): string => String(id);

/** The editor names the ring of a point that was put there by hand. */
function openEditor({ pinned }: SurveyPoint, open: () => void): void {
  if (pinned) void withRingsNamed(open);
  else open();
}

export function InputScreen({ project }: ProjectProps): ReactElement {
  const { points, issues } = project.survey;
  const format = useFormat(project);
  const [editing, setEditing] = useState<Edited | null>(null);
  const search = useSearch(points);
  const matches = search?.matches;
  const layout = useCoordinateLayout(points, format, 1);

  const renderRow = useCallback(
    (point: SurveyPoint) => (
      <TableRow
        testID="point-row"
        layout={layout}
        name={point.label}
        cells={format.coordinates(point)}
        note={POINTS.rowNote(point.code, point.included)}
        tone={point.included ? 'text' : 'secondary'}
        legend={POINTS.rowLegend(format)}
        onPress={() => openEditor(point, () => setEditing({ point }))}
        control={
          <Checkbox
            label={TABLES.include(point.label)}
            checked={point.included}
            onChange={(included) => updateProject((current) => setIncluded(current, [point.id], included))}
          />
        }
      />
    ),
    [layout, format],
  );

  const whole = project.result?.isPlainFit && hasCurrentResult(project) ? wholeOf(project) : null;
  const header = (
    <>
      <Stacked>
        {whole && <Statements statements={present([plainFitStatement(whole, format)])} subject={whole} />}
        <PointSource project={project} onAddRow={() => setEditing({})} />
        {issues.length > 0 && <IssueList issues={issues} onCorrect={(issue) => setEditing({ issue })} />}
        <OptionsInForce project={project} />
        <Group>
          <UnitAndOrder project={project} />
        </Group>
        <OtherWork project={project} />
        {points.length > 0 && (
          <Heading>{POINTS.tally(points.length, countIncluded(points), matches?.length ?? null)}</Heading>
        )}
      </Stacked>
      {search && <FindBar points={points} search={search} />}
      {!!matches?.length && <MatchActions project={project} matches={matches} />}
    </>
  );

  return (
    <Screen title={POINTS.title} onBack={goBack} footer={<ComputeBar project={project} />}>
      <PageList
        items={matches ?? points}
        keyOf={keyOf}
        renderRow={renderRow}
        header={header}
        head={<TableHead layout={layout} name={POINTS.id} cells={format.axisNames} control={TABLES.use} />}
      />
      {editing && <PointEditor project={project} {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
