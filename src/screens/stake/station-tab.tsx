import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { backsightFacts, setupStatements } from '../../presentation/staking/setup-facts';
import { stakeoutTable } from '../../presentation/staking/stake-facts';
import { chosenStation, stationChoices } from '../../presentation/staking/station-choices';
import { TABLE_FILES } from '../../presentation/table-files';
import { STAKE } from '../../presentation/words/staking';
import { changeStaking } from '../../project/edit-staking';
import { NO_POSITION, type SetupPoint } from '../../project/staking';
import { saveExport } from '../../state/export-actions';
import type { SaveWhen } from '../../state/persistence';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { FactGroups } from '../results/fact-group';
import { Statements } from '../results/statement-view';
import { TableView } from '../results/table-view';
import { ChoosingRow } from '../shared/chooser';
import { positionFields, underHeading } from '../shared/position-fields';
import type { SubjectProps } from '../shared/project-gate';
import { SettingChoice } from '../shared/setting-choice';
import type { StakeProps } from './leftovers';

const ROLES = ['station', 'backsight'] as const;
type Role = (typeof ROLES)[number];

interface Props extends StakeProps, SubjectProps {
  /** A coordinate is half typed, so the figures would not follow it. */
  readonly isHeld: boolean;
  readonly onOpen: (index: number) => void;
}

export function StationTab({ subject, stakeout, format, isHeld, onOpen }: Props): ReactElement {
  const { project, setup } = stakeout;
  const set = (role: Role, point: SetupPoint, when: SaveWhen): void =>
    updateProject((current) => changeStaking(current, { [role]: point }), when);
  const clear = (): void =>
    updateWithUndo(STAKE.clearedSetup, (current) =>
      changeStaking(current, { station: null, backsight: null }),
    );
  return (
    <>
      {ROLES.map((role) => (
        <Group key={role} title={STAKE[role]}>
          <ChoosingRow
            tone="tint"
            label={STAKE.pick(role)}
            value={project.staking[role]?.label ?? undefined}
            choices={() => stationChoices(subject)}
            onChoose={(key) => set(role, chosenStation(key, stakeout), 'now')}
          />
          {positionFields(
            project.staking[role] ?? NO_POSITION,
            format,
            underHeading(STAKE[role], STAKE.optional),
            (position) => set(role, { ...position, label: null }, 'soon'),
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
    </>
  );
}
