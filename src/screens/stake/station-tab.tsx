import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { setAsideIn } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import type { Vec } from '../../math/vector';
import { backsightFacts, setupStatements } from '../../presentation/staking/setup-facts';
import { stakeoutTable } from '../../presentation/staking/stake-facts';
import { TABLE_FILES } from '../../presentation/table-files';
import { STAKE } from '../../presentation/words/staking';
import { changeStaking } from '../../project/edit-staking';
import type { SurveyPoint } from '../../project/project';
import { NO_POSITION, type SetupPoint } from '../../project/staking';
import { saveExport } from '../../state/export-actions';
import type { SaveWhen } from '../../state/persistence';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { FactGroups } from '../results/fact-group';
import { Statements } from '../results/statement-view';
import { TableView } from '../results/table-view';
import { Chooser, type Choice } from '../shared/chooser';
import type { SubjectProps } from '../shared/project-gate';
import { SettingChoice } from '../shared/setting-choice';
import type { StakeProps } from './leftovers';
import { positionFields } from './position-fields';

const ROLES = ['station', 'backsight'] as const;
type Role = (typeof ROLES)[number];

const CENTRE_DECIMALS = 5;

/** Stations and control come first: they lie on no object, or were set aside from it. */
function choicesIn({ project, rings }: Subject): Choice<number | 'centre'>[] {
  const { points } = project.survey;
  const aside = new Set(setAsideIn(rings).filter(({ ring }) => ring !== null));
  const listed = (some: readonly SurveyPoint[], remark?: string): Choice<number>[] =>
    some.map(({ id: key, label, code }) => ({ key, label, value: code ?? remark }));
  return [
    ...listed(
      points.filter(({ ring }) => ring === null),
      STAKE.onNoObject,
    ),
    ...listed([...aside], STAKE.setAside),
    { key: 'centre', label: STAKE.centre },
    ...listed(points.filter((point) => point.ring !== null && !aside.has(point))),
  ];
}

function asTyped({ x, y, z }: Vec): SetupPoint {
  const short = (value: number): number => Number(value.toFixed(CENTRE_DECIMALS)) + 0;
  return { label: null, x: short(x), y: short(y), z: short(z) };
}

interface Props extends StakeProps, SubjectProps {
  /** A coordinate is half typed, so the figures would not follow it. */
  readonly isHeld: boolean;
  readonly onOpen: (index: number) => void;
}

export function StationTab({ subject, stakeout, format, isHeld, onOpen }: Props): ReactElement {
  const { project, layout, setup } = stakeout;
  const [picking, setPicking] = useState<Role | null>(null);
  const set = (role: Role, point: SetupPoint, when: SaveWhen): void =>
    updateProject((current) => changeStaking(current, { [role]: point }), when);
  function pick(role: Role, key: number | 'centre'): void {
    const { label, x, y, z } =
      project.survey.points.find(({ id }) => id === key) ?? asTyped(layout.setOut.circle.center);
    set(role, { label, x, y, z }, 'now');
  }
  const clear = (): void =>
    updateWithUndo(STAKE.clearedSetup, (current) =>
      changeStaking(current, { station: null, backsight: null }),
    );
  return (
    <>
      {ROLES.map((role) => (
        <Group key={role} title={STAKE[role]}>
          <Row
            opens
            tone="tint"
            label={STAKE.pick(role)}
            value={project.staking[role]?.label ?? undefined}
            onPress={() => setPicking(role)}
          />
          {positionFields(
            STAKE[role],
            project.staking[role] ?? NO_POSITION,
            format,
            (position) => set(role, { ...position, label: null }, 'soon'),
            STAKE.optional,
          ).slice(0, role === 'station' ? 3 : 2)}
        </Group>
      ))}
      <Statements statements={setupStatements(stakeout, format)} subject={subject} />
      {setup && !isHeld && (
        <>
          <FactGroups sections={[{ title: '', facts: backsightFacts(setup, format) }]} />
          <TableView
            table={{ ...stakeoutTable(stakeout, format), title: STAKE.polar(format) }}
            above={<SettingChoice label={STAKE.angles} name="angleUnit" />}
            testID="polar-row"
            onOpen={onOpen}
          />
          <Button
            icon={Download}
            label={TABLE_FILES.polar.label}
            onPress={() => void saveExport('polar', subject)}
          />
        </>
      )}
      {ROLES.some((role) => project.staking[role]) && (
        <Button kind="plain" label={STAKE.clearSetup} onPress={clear} />
      )}
      {picking && (
        <Chooser
          title={STAKE.pick(picking)}
          choices={choicesIn(subject)}
          onChoose={(key) => pick(picking, key)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
