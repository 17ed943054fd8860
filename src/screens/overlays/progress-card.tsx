import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONTROLS } from '../../presentation/words/controls';
import type { Progress } from '../../state/store';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { useBackPress } from '../../ui/use-back-press';

/** Not a layer: a field that is being typed in keeps its focus and its keyboard. */
export function ProgressCard({ label, cancel }: Progress): ReactElement {
  const colors = useColors();
  useBackPress(() => cancel?.());
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre, { backgroundColor: colors.scrim }]}>
      <View testID="progress" style={[styles.card, { backgroundColor: colors.group }]}>
        <View role="status" style={styles.line}>
          <ActivityIndicator aria-label={label} color={colors.tint} />
          <Text style={styles.label}>{label}…</Text>
        </View>
        {cancel && <Button kind="plain" label={CONTROLS.cancel} onPress={cancel} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  card: {
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
  label: { flexShrink: 1 },
});
