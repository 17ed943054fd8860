import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Figures from before the last edit fade, and can be neither tapped nor read out, until they have caught up. */
export function Outdated({ when, style, children }: ViewProps & { readonly when: boolean }): ReactElement {
  // Were it flattened until it fades, each edit would move its children to another native parent.
  return (
    <View collapsable={false} aria-busy={when} aria-hidden={when} style={[style, when && styles.faded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.2, pointerEvents: 'none' } });
