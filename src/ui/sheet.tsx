import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROLS } from '../presentation/words/controls';
import { IconButton } from './button';
import { Layer } from './layer';
import { Scrim } from './scrim';
import { PinnedText, Text } from './text';
import { COLUMN, SPACE, useColors } from './theme';
import { UndoBar, UndoOnOffer } from './undo-bar';
import { UnsettledFields, useUnsettled } from './unsettled';

interface Props {
  readonly title: string;
  readonly onClose: () => void;
  /** In place of `onClose`, once the user has agreed to lose a number that was not settled. */
  readonly onDiscard?: () => void;
  /** Takes the full height and leaves the scrolling to a list inside. */
  readonly holdsList?: boolean;
  /** Takes the full height, so that rows which come late do not push the others up under a finger. */
  readonly isTall?: boolean;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: Props): ReactElement {
  const { title, onClose, onDiscard, holdsList, isTall = holdsList, footer, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const undo = useContext(UndoOnOffer);
  const [undoBeforeOpening] = useState(undo);
  const unsettled = useUnsettled();
  const close = (): void => unsettled.leave(onClose, onDiscard);
  useEffect(() => Keyboard.dismiss(), []);
  const content = <UnsettledFields value={unsettled.note}>{children}</UnsettledFields>;
  return (
    <Layer onClose={close}>
      {unsettled.question}
      <Scrim onPress={close} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          { paddingTop: insets.top + SPACE.xl, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            isTall && styles.tall,
            { backgroundColor: colors.ground, borderColor: colors.hairline, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.bar}>
            <PinnedText>
              <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.tall}>
                {title}
              </Text>
            </PinnedText>
            <IconButton icon={X} label={CONTROLS.close} tone="secondary" onPress={close} />
          </View>
          {holdsList ? (
            <View style={styles.tall}>{content}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {content}
            </ScrollView>
          )}
          {undo && undo !== undoBeforeOpening && <UndoBar {...undo} />}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  tall: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.l },
  content: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.m, gap: SPACE.l },
  footer: { padding: SPACE.m, paddingTop: SPACE.s, gap: SPACE.s },
});
