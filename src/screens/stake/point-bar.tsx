import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAKE } from '../../presentation/words/staking';
import { tick } from '../../state/staking-actions';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { PointProps } from './point-tab';

/** Previous, the tick and Next, each in the same place for every point. */
export function PointBar({ stakeout, index, onGoTo }: Omit<PointProps, 'format'>): ReactElement {
  const colors = useColors();
  const { length } = stakeout.layout.setOut.points;
  const isTicked = stakeout.ticks.has(index);
  const step = (label: string, by: 1 | -1): ReactElement => (
    <Touchable
      repeats
      style={[
        styles.key,
        by > 0 ? { backgroundColor: colors.tint, flexGrow: 3 } : { backgroundColor: colors.tintWash },
      ]}
      onPress={() => onGoTo((index + by + length) % length)}
    >
      <Text variant="strong" tone={by > 0 ? 'onTint' : 'tint'}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.bar}>
      {step(STAKE.previous, -1)}
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        style={[styles.key, { backgroundColor: isTicked ? colors.good : colors.tintWash }]}
        onPress={() => tick(stakeout, index)}
      >
        <Icon shape={isTicked ? SquareCheck : Square} tone={isTicked ? 'onTint' : 'tint'} />
        <Text variant="strong" tone={isTicked ? 'onTint' : 'tint'}>
          {STAKE.staked}
        </Text>
      </Touchable>
      {step(STAKE.next, 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  key: {
    flexGrow: 1,
    minWidth: 76,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS,
  },
});
