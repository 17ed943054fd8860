import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROLS } from '../presentation/words/controls';
import { IconButton } from './button';
import { AboveKeyboard } from './page';
import { PinnedText, Text } from './text';
import { COLUMN, SPACE, TOUCH, useColors } from './theme';
import { UndoBar, UndoOnOffer } from './undo-bar';

// On a phone held sideways, the keyboard leaves room for the field alone.
const LEAST_HEIGHT_TO_LIFT = 480;

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly onBack?: () => void;
  /** At most two icon buttons. */
  readonly actions?: ReactNode;
  /** Stays under the bar while the page scrolls. */
  readonly tabs?: ReactNode;
  /** The main action, kept under the thumb. */
  readonly footer?: ReactNode;
  /** A `Page`, a `List`, or anything that fills the rest. */
  readonly children: ReactNode;
}

export function Screen({ title, subtitle, onBack, actions, tabs, footer, children }: Props): ReactElement {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const undo = useContext(UndoOnOffer);
  const liftsFooter = useWindowDimensions().height >= LEAST_HEIGHT_TO_LIFT;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.ground,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: bottom,
        },
      ]}
    >
      <PinnedText>
        <View style={[styles.top, { borderColor: colors.hairline }]}>
          <View style={[styles.bar, !onBack && styles.withoutBack]}>
            {onBack && <IconButton icon={ChevronLeft} label={CONTROLS.back} onPress={onBack} />}
            <View style={styles.fill}>
              <Text role="heading" aria-level={1} variant="title" numberOfLines={1}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="note" tone="secondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
          </View>
          {!!tabs && <View style={styles.tabs}>{tabs}</View>}
        </View>
      </PinnedText>
      <View role="main" style={styles.fill}>
        <AboveKeyboard value={liftsFooter ? footerHeight : 0}>{children}</AboveKeyboard>
      </View>
      <KeyboardStickyView
        enabled={liftsFooter}
        offset={{ opened: bottom }}
        style={{ backgroundColor: colors.ground }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {undo && <UndoBar {...undo} />}
        {!!footer && (
          <View style={[styles.bottom, { borderColor: colors.hairline }]}>
            <View style={styles.footer}>
              <PinnedText>{footer}</PinnedText>
            </View>
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  bar: {
    ...COLUMN,
    minHeight: TOUCH + SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
  },
  tabs: { ...COLUMN, paddingHorizontal: SPACE.m, paddingBottom: SPACE.xs },
  withoutBack: { paddingLeft: SPACE.l },
  bottom: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { ...COLUMN, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: SPACE.s },
});
