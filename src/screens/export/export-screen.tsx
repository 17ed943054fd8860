import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import type { Statement } from '../../presentation/facts';
import type { Format } from '../../presentation/format';
import { cylinderVerdict } from '../../presentation/cylinder-facts';
import { structureVerdict } from '../../presentation/structure-verdict';
import { verdictOf } from '../../presentation/verdict';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { shareProjects } from '../../state/library-actions';
import { flushSaves } from '../../state/persistence';
import { updateProject } from '../../state/project-actions';
import type { JobDetails, Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import type { ExportKind } from '../../formats/writing/exports';
import { contentsOf, type Scope } from '../../formats/writing/scope';
import { goBack } from '../shared/routes';
import { SettingChoice } from '../shared/setting-choice';

const DETAILS: readonly (readonly [keyof JobDetails, string])[] = [
  ['job', 'Job'],
  ['site', 'Site'],
  ['surveyor', 'Surveyor'],
  ['date', 'Survey date'],
  ['notes', 'Notes'],
];
const SUBJECTS = [
  { value: false, label: 'Rings' },
  { value: true, label: 'Cylinder' },
];

function verdictOn(project: Project, scope: Scope, format: Format): Statement | null {
  const { rings, cylinder } = contentsOf(project, scope);
  if (rings.length > 1) return structureVerdict(project, format);
  if (rings[0]?.ok) return verdictOf(rings[0], format);
  return cylinder && cylinderVerdict(cylinder.fit, project.points, format);
}

export function ExportScreen({
  project,
  ringKey,
}: {
  readonly project: Project;
  readonly ringKey: number | null;
}): ReactElement {
  const [ofCylinder, setOfCylinder] = useState(false);
  const { rings, cylinder } = contentsOf(project, ringKey);
  const scope = ofCylinder ? 'cylinder' : ringKey;
  const several = rings.length > 1 && !ofCylinder;
  // A file of bare points cannot carry a doubt, so it is repeated here.
  const verdict = verdictOn(project, scope, useFormat(project));
  const file = (kind: ExportKind, label: string, detail: string): ReactElement => (
    <Row opens label={label} detail={detail} onPress={() => void saveExport(kind, project, scope)} />
  );
  return (
    <Screen
      title={ringKey === null ? 'Export' : `Export ring ${rings[0].ring.name}`}
      subtitle={project.name}
      onBack={goBack}
      footer={
        <Button
          kind="filled"
          icon={FileText}
          label="PDF report"
          onPress={() => void saveExport('html', project, scope)}
        />
      }
    >
      <Page>
        {verdict && verdict.tone !== 'good' && <Banner {...verdict} />}
        <Group title="Report">
          {cylinder && rings.length > 0 && (
            <SegmentsRow label="Export" options={SUBJECTS} value={ofCylinder} onChange={setOfCylinder} />
          )}
          <Disclosure
            label="Job details and paper"
            summary={
              [project.details.job, project.details.site, project.details.surveyor]
                .filter(Boolean)
                .join(' · ') || 'Job, site, surveyor, date and notes'
            }
          >
            {DETAILS.map(([key, label]) => (
              <TextField
                key={key}
                label={label}
                multiline={key === 'notes'}
                maxLength={key === 'notes' ? 2000 : 120}
                value={project.details[key]}
                onChange={(text) =>
                  updateProject(
                    (current) => ({ ...current, details: { ...current.details, [key]: text } }),
                    'soon',
                  )
                }
                onBlur={() => void flushSaves()}
              />
            ))}
            <SettingChoice label="Paper" name="paper" />
          </Disclosure>
        </Group>
        <Group
          title="Points to set out"
          note={
            several
              ? "Each ID starts with its ring's name. A ring that is not one circle gives no points."
              : undefined
          }
        >
          {file('txt', 'TXT', 'For CAD and most controllers')}
          {file('gsi', 'GSI-16', 'For Leica instruments')}
          {file('sdr', 'SDR33', 'For Sokkia and Topcon instruments')}
        </Group>
        <Group title="For the office">
          {file('dxf', 'DXF drawing', 'Circles, centres, points and axis, in 3D')}
          {file('csv', 'Residuals as CSV', 'Every measured point')}
          {several && file('rings', 'Ring table as CSV', 'Centre, radius and deviations of each ring')}
          {file('results', 'Results as TXT', 'Every figure, as plain text')}
          <Row
            opens
            label="Project file"
            detail="The whole project, to keep or to open on another device"
            onPress={() => void shareProjects([project.id], project.name)}
          />
        </Group>
      </Page>
    </Screen>
  );
}
