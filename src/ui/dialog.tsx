import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { CONTROLS, type Asked } from '../presentation/words/controls';
import { Button } from './button';
import { Layer } from './layer';
import { Scrim } from './scrim';
import { Text } from './text';
import { SPACE, useColors } from './theme';

interface Props<Key> extends Asked<Key> {
  /** Null for Cancel. */
  readonly onAnswer: (key: Key | null) => void;
}

/** A question, open for as long as it is mounted. */
export function Dialog<Key>({ title, detail, choices = [], onAnswer }: Props<Key>): ReactElement {
  const colors = useColors();
  const cancel = (): void => onAnswer(null);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Layer onClose={cancel}>
      <Scrim onPress={cancel} />
      <View style={styles.frame}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={[styles.card, { backgroundColor: colors.group }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {!!detail && <Text variant="small">{detail}</Text>}
            <View style={styles.buttons}>
              {choices.map(({ key, label, destructive }) => (
                <Button
                  key={label}
                  label={label}
                  kind={destructive ? 'danger' : 'tinted'}
                  onPress={() => onAnswer(key)}
                />
              ))}
              <Button
                label={choices.length > 0 ? CONTROLS.cancel : CONTROLS.ok}
                kind="plain"
                onPress={cancel}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 380, maxHeight: '90%', borderRadius: 16 },
  content: { padding: SPACE.l, gap: SPACE.s },
  buttons: { gap: SPACE.s, marginTop: SPACE.s },
});
