import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

export function Hairline(): ReactElement {
  return <View style={[styles.hairline, { backgroundColor: useColors().hairline }]} />;
}

export function Heading({ children }: { readonly children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="secondary" style={styles.aside}>
      {children}
    </Text>
  );
}

export function Note({ children }: { readonly children: string }): ReactElement {
  return (
    <Text variant="note" tone="secondary" style={styles.aside}>
      {children}
    </Text>
  );
}

interface Props {
  readonly title?: string;
  readonly note?: string;
  /** Free content with padding and gaps, instead of rows between hairlines. */
  readonly padded?: boolean;
  readonly children: ReactNode;
}

export function Group({ title, note, padded, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.section}>
      {!!title && <Heading>{title}</Heading>}
      <View style={[styles.card, padded && styles.padded, { backgroundColor: colors.group }]}>
        {padded ? children : <Separated>{children}</Separated>}
      </View>
      {!!note && <Note>{note}</Note>}
    </View>
  );
}

export function Separated({ children }: { readonly children: ReactNode }): ReactNode {
  let count = 0;
  return Children.map(children, (child) =>
    child ? (
      <Fragment>
        {count++ > 0 && <Hairline />}
        {child}
      </Fragment>
    ) : null,
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  aside: { paddingHorizontal: SPACE.l },
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  padded: { padding: SPACE.l, gap: SPACE.m },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: SPACE.l },
});
