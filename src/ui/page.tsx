import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { COLUMN, SPACE, TOUCH } from './theme';

export type PageHandle = KeyboardAwareScrollViewRef;

/** The height of what rides on top of the keyboard. */
export const AboveKeyboard = createContext(0);

/** Scrolls the focused field, and the message under it, clear of the keyboard. */
export function FormScroller(props: ScrollViewProps & { readonly ref?: Ref<PageHandle> }): ReactElement {
  const clearance = TOUCH + useContext(AboveKeyboard);
  return <KeyboardAwareScrollView bottomOffset={clearance} keyboardShouldPersistTaps="handled" {...props} />;
}

/** Groups one under another, as in a page or a list's header. */
export function Stacked({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.stacked}>{children}</View>;
}

export function Page({
  ref,
  children,
}: {
  readonly ref?: Ref<PageHandle>;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <FormScroller ref={ref} contentContainerStyle={styles.page}>
      <Stacked>{children}</Stacked>
    </FormScroller>
  );
}

export const PAGE_PADDING = { ...COLUMN, padding: SPACE.m, paddingBottom: SPACE.xl } as const;

const styles = StyleSheet.create({ page: PAGE_PADDING, stacked: { gap: 20 } });
