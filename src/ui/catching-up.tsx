import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props {
  readonly when: boolean;
  readonly children: ReactNode;
}

/** Gives the way to call it off. */
export function afterNextFrame(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Goes on showing the children that it had, and catches up when it is let go. */
export const Held = memo(
  function Held({ children }: Props): ReactNode {
    return children;
  },
  (_, after) => after.when,
);

/** The foot of a page, which lets what is in sight be drawn first. */
export function DrawnLast({ when, children }: Props): ReactNode {
  const [isWaiting, setWaiting] = useState(when);
  useEffect(() => (isWaiting ? afterNextFrame(() => setWaiting(false)) : undefined), [isWaiting]);
  return isWaiting ? <View aria-busy /> : children;
}

/** Figures from before the last edit fade, and can be neither tapped nor read out, until they have caught up. */
export function Outdated({ when, style, children }: Props & Pick<ViewProps, 'style'>): ReactElement {
  // Were it flattened until it fades, each edit would move its children to another native parent.
  return (
    <View collapsable={false} aria-busy={when} aria-hidden={when} style={[style, when && styles.faded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.2, pointerEvents: 'none' } });
