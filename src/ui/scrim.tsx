import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useColors } from './theme';

export function Scrim({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
