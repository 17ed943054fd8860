import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { adjusterValues } from '../../presentation/option-summaries';
import { DESIGN, KIND, TARGET } from '../../presentation/words/options';
import { chooseKind } from '../../project/edit-objects';
import { commonKind } from '../../project/parts';
import { isJudgedAfterPause } from '../../state/design-actions';
import { useFormat } from '../../state/hooks';
import { updateResult } from '../../state/result-actions';
import { ChoiceList } from '../../ui/choice';
import { Group } from '../../ui/group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { SubjectProps } from '../shared/project-gate';
import { DesignFields } from './design-fields';
import { TargetFields } from './target-fields';

const TITLES = { kind: KIND.label, target: TARGET.title, design: DESIGN.title };
type Name = keyof typeof TITLES;

/** What changes the answer, each with its present value. A tap opens its sheet. */
export function Adjusters({ subject }: SubjectProps): ReactElement {
  const [open, setOpen] = useState<Name | null>(null);
  const { group } = useColors();
  const values = adjusterValues(subject, useFormat(subject.project));
  return (
    <View style={styles.row}>
      {(Object.keys(TITLES) as Name[]).map((name) => (
        <Touchable
          key={name}
          testID={`adjust-${name}`}
          style={[styles.button, { backgroundColor: group }]}
          onPress={() => setOpen(name)}
        >
          <Text variant="note" tone="secondary">
            {TITLES[name]}
          </Text>
          <Text variant="label" tone="tint">
            {values[name]}
          </Text>
        </Touchable>
      ))}
      {open && (
        <Sheet
          title={TITLES[open]}
          isTall={open === 'design' && isJudgedAfterPause(subject)}
          onClose={() => setOpen(null)}
        >
          {open === 'kind' && (
            <Group>
              <ChoiceList
                {...KIND}
                value={commonKind(subject.objects.map(({ object }) => object))}
                onChange={(kind) => {
                  setOpen(null);
                  updateResult((project) => chooseKind(project, subject.scope, kind));
                }}
              />
            </Group>
          )}
          {open === 'target' && <TargetFields subject={subject} />}
          {open === 'design' && <DesignFields subject={subject} />}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, marginTop: -SPACE.m },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.s,
    borderRadius: RADIUS,
  },
});
