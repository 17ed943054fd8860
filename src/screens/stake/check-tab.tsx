import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Check } from '../../analysis/staking/check';
import { unbroken } from '../../presentation/format';
import { asStakedTable, FAR_SHOT, isFar, moveOf } from '../../presentation/staking/check-facts';
import { TABLE_FILES } from '../../presentation/table-files';
import type { Table } from '../../presentation/tables/table';
import { CHECK } from '../../presentation/words/staking';
import type { NamedPoint } from '../../project/staking';
import { saveExport } from '../../state/export-actions';
import { clipboardSource, fileSource, type Source } from '../../state/sources';
import { deleteStakes } from '../../state/staking-actions';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Group } from '../../ui/group';
import { LargeText } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { TextArea } from '../../ui/text-field';
import { SPACE } from '../../ui/theme';
import { TableView } from '../results/table-view';
import type { SubjectProps } from '../shared/project-gate';
import type { StakeProps } from './leftovers';

const MOVE_SIZE = 34;

const remove = (checks: readonly Check[]): void =>
  deleteStakes(
    CHECK.deleted(checks.length),
    checks.map(({ shot }) => shot),
  );

const newestFirst = (table: Table): Table => ({
  ...table,
  first: (limit) => table.first(limit).map((place) => table.count - 1 - place),
});

function MoveCard({ stakeout, format, check }: StakeProps & { readonly check: Check }): ReactElement {
  const { shot, nearest } = check;
  const { steps, stance, sentence, note } = moveOf(stakeout, check, format);
  const isOn = steps.length === 0;
  const last = isOn ? sentence : CHECK.to(nearest.label);
  const lines = [...steps, last];
  return (
    <Group padded>
      <View style={styles.head}>
        <Text variant="strong">{isOn ? CHECK.shot(shot.label) : CHECK.move(shot.label)}</Text>
        <IconButton
          icon={Trash}
          tone="secondary"
          label={CHECK.delete(shot.label)}
          onPress={() => remove([check])}
        />
      </View>
      <View accessible role="group" aria-label={sentence} aria-live="polite" testID="move">
        {!!stance && (
          <Text variant="title" tone="tint">
            {stance}
          </Text>
        )}
        {steps.map((step) => (
          <LargeText key={step} size={MOVE_SIZE} among={lines}>
            {step}
          </LargeText>
        ))}
        <LargeText size={MOVE_SIZE} among={lines} tone={isOn ? 'good' : 'setOut'}>
          {last}
        </LargeText>
      </View>
      {!isOn && (
        <Text variant="small" tone="secondary">
          {unbroken(note)}
        </Text>
      )}
      {isFar(stakeout, shot) && <Banner {...FAR_SHOT} />}
    </Group>
  );
}

interface Props extends StakeProps, SubjectProps {
  readonly text: string;
  /** The shot whose move is shown; otherwise the latest. */
  readonly shown: NamedPoint | null;
  readonly onType: (text: string) => void;
  readonly onShow: (shot: NamedPoint) => void;
  readonly onAdd: (source: Source | null) => void;
}

export function CheckTab({ subject, text, shown, onType, onShow, onAdd, ...props }: Props): ReactElement {
  const { stakeout, format } = props;
  const { checks } = stakeout;
  const check = checks.find(({ shot }) => shot === shown) ?? checks[checks.length - 1];
  return (
    <>
      {check && <MoveCard {...props} check={check} />}
      <Group padded note={check ? undefined : CHECK.note}>
        <TextArea
          label={CHECK.field}
          placeholder={CHECK.example(format)}
          value={text}
          onChange={onType}
          style={styles.area}
        />
        <ButtonRow>
          <Button
            icon={ClipboardPaste}
            label={CHECK.paste}
            onPress={() => void clipboardSource().then(onAdd)}
          />
          <Button icon={FileText} label={CHECK.load} onPress={() => void fileSource().then(onAdd)} />
        </ButtonRow>
      </Group>
      <TableView
        table={newestFirst(asStakedTable(stakeout, format))}
        hint={CHECK.hint}
        testID="check-row"
        onOpen={(index) => onShow(checks[index].shot)}
      />
      {check && (
        <ButtonRow>
          <Button
            icon={Download}
            label={TABLE_FILES.checks.label}
            onPress={() => void saveExport('checks', subject)}
          />
          <Button kind="danger" label={CHECK.deleteAll} onPress={() => remove(checks)} />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACE.m,
    marginRight: -SPACE.m,
  },
  area: { minHeight: 64, maxHeight: 160 },
});
