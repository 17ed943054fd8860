import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { PinnedText, Text } from './text';
import { COLUMN, SPACE, TOUCH, useColors } from './theme';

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
            {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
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
        {children}
      </View>
      {!!footer && (
        <View style={[styles.bottom, { borderColor: colors.hairline }]}>
          <View style={styles.footer}>
            <PinnedText>{footer}</PinnedText>
          </View>
        </View>
      )}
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
