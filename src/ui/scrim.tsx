import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { shielded } from './tap-shield';
import { useColors } from './theme';

export function Scrim({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={shielded(onPress)}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
