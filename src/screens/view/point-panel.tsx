import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROLS } from '../../presentation/words/controls';
import { VIEW } from '../../presentation/words/results';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { COLUMN, SPACE, useColors } from '../../ui/theme';
import { useBackPress } from '../../ui/use-back-press';

/** How much of the scene lies under the panel, in pixels from each edge. */
export interface Cover {
  readonly right: number;
  readonly bottom: number;
}

export const NO_COVER: Cover = { right: 0, bottom: 0 };

interface Props {
  readonly title: string;
  readonly onPrevious: () => void;
  readonly onClose: () => void;
  readonly onCover: (cover: Cover) => void;
  readonly children: ReactNode;
}

/** Below the scene, or beside it on a screen that is wider than tall. */
export function PointPanel({ title, onPrevious, onClose, onCover, children }: Props): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isBeside = width > height;
  useBackPress(onClose);
  return (
    <View
      testID="point-panel"
      aria-live="polite"
      style={[
        isBeside ? styles.beside : styles.below,
        { backgroundColor: colors.ground, borderColor: colors.hairline },
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        onCover(isBeside ? { right: layout.width, bottom: 0 } : { right: 0, bottom: layout.height })
      }
    >
      <View style={styles.bar}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton repeats icon={ChevronLeft} label={VIEW.previous} onPress={onPrevious} />
        <IconButton icon={X} label={CONTROLS.close} tone="secondary" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  below: {
    ...COLUMN,
    position: 'absolute',
    bottom: 0,
    maxHeight: '65%',
    borderTopWidth: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  beside: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '50%',
    maxWidth: 400,
    borderLeftWidth: 1,
  },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.l },
  title: { flexGrow: 1 },
  body: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.s, gap: SPACE.s },
});
