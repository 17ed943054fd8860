import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { cylinderPlot } from '../../presentation/plots/structure-plots';
import { cylinderFailureStatement } from '../../presentation/fit-failures';
import { countOf } from '../../presentation/format';
import { cylinderFacts, cylinderVerdict } from '../../presentation/cylinder-facts';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { updateProject } from '../../state/project-actions';
import { updateResult } from '../../state/result-actions';
import { setIncluded } from '../../project/edit-points';
import { cylinderOf } from '../../analysis/evaluate';
import { DEFAULT_SET_OUT, type Project } from '../../project/project';
import { setOutOn } from '../../analysis/set-out';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Note } from '../../ui/group';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { PlotView } from '../plots/plot-view';
import { PointSheet } from '../plots/point-sheet';
import { Answer } from '../shared/answer';
import { FactGroup } from '../shared/fact-group';
import { ResidualTable } from '../shared/residual-table';
import { ResultActions } from '../shared/result-actions';
import { goBack, openPage } from '../shared/routes';
import { SetOutSection } from '../shared/set-out-section';

function remove(): void {
  updateProject((current) => ({ ...current, cylinderSetOut: null }));
  goBack();
}

export function CylinderScreen({ project }: { readonly project: Project }): ReactElement {
  const format = useFormat(project);
  const [pointId, setPointId] = useState<number | null>(null);
  const { points } = project;
  const outcome = cylinderOf(project);
  const frame = { title: 'Cylinder', subtitle: project.name, onBack: goBack };
  const leaveOut = <Button kind="plain" label="Leave the cylinder out of this project" onPress={remove} />;
  if (!outcome.ok) {
    const strays = outcome.suspects.map((index) => points[index].id);
    return (
      <Screen {...frame}>
        <Page>
          <Banner {...cylinderFailureStatement(outcome, points)}>
            {strays.length > 0 && (
              <Button
                kind="filled"
                label={`Exclude ${countOf(strays.length, 'point')}`}
                onPress={() => updateResult((current) => setIncluded(current, strays, false))}
              />
            )}
          </Banner>
          <ResidualTable points={points} columns={[]} format={format} />
          {leaveOut}
        </Page>
      </Screen>
    );
  }
  const { fit } = outcome;
  const options = project.cylinderSetOut ?? DEFAULT_SET_OUT;
  const {
    title,
    facts: [answer, ...facts],
  } = cylinderFacts(fit, format);
  const verdict = cylinderVerdict(fit, points, format);
  const suspects = new Set(fit.suspects);
  return (
    <Screen
      {...frame}
      actions={<IconButton icon={Share} label="Export" onPress={() => openPage(project.id, 'export')} />}
      footer={<ResultActions project={project} scope="cylinder" />}
    >
      <Page>
        <Answer {...answer} doubtful={verdict.tone !== 'good'}>
          <Banner {...verdict} />
        </Answer>
        {project.fitOptions.heldRadius !== null && (
          <Note>The held radius applies to rings, not to the cylinder.</Note>
        )}
        <FactGroup section={{ title, facts }} />
        <PlotView plot={cylinderPlot(fit, points, format)} onPick={setPointId} />
        <ResidualTable
          points={points}
          columns={[{ name: 'Radial', values: fit.radial }]}
          suspects={suspects}
          markOf={(index) => (suspects.has(index) ? { note: 'Suspect', mark: 'caution' } : null)}
          format={format}
          onOpenPoint={setPointId}
        />
        <Note>{`The offset below runs along the axis from its start. The points reach from 0 to ${format.length(fit.length)}.`}</Note>
        <SetOutSection
          project={project}
          fitted={fit}
          upright={fit.upright}
          setOut={setOutOn(fit, options, points)}
          options={options}
          points={points}
          verdict={verdict}
          onChange={(change, when) =>
            updateProject((current) => ({ ...current, cylinderSetOut: { ...options, ...change } }), when)
          }
          onSaveTxt={() => void saveExport('txt', project, 'cylinder')}
        />
        {leaveOut}
      </Page>
      {pointId !== null && (
        <PointSheet onCylinder project={project} pointId={pointId} onClose={() => setPointId(null)} />
      )}
    </Screen>
  );
}
