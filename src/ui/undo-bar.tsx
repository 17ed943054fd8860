import { createContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROLS } from '../presentation/words/controls';
import { Button } from './button';
import { PinnedText, Text } from './text';
import { COLUMN, SPACE, useColors } from './theme';

interface Undo {
  readonly message: string;
  readonly run: () => void;
}

/** The edit that can be taken back, for the screens and sheets of its project. */
export const UndoOnOffer = createContext<Undo | null>(null);

/** It stays until the next edit, so it takes its own room and hides nothing. */
export function UndoBar({ message, run }: Undo): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.group, borderColor: colors.hairline }]}>
      <View role="status" style={styles.line}>
        <PinnedText>
          <Text variant="small" style={styles.message}>
            {message}
          </Text>
          <View>
            <Button kind="plain" label={CONTROLS.undo} onPress={run} />
          </View>
        </PinnedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  line: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  message: { flex: 1, paddingLeft: SPACE.l, paddingVertical: SPACE.xs },
});
