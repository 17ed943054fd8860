import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { shielded } from './tap-shield';
import { TOUCH } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** Takes quick taps one after another, as a button that steps through a list must. */
  readonly repeats?: boolean;
}

/** Anything that can be tapped: large enough for a glove, and dimmed while pressed. */
export function Touchable({ style, repeats, onPress, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      onPress={onPress && !repeats ? shielded(onPress) : onPress}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.45 },
});
