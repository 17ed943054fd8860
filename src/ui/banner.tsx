import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

export const BANNER_TONES = {
  good: { shape: CircleCheck, ink: 'good', wash: 'goodWash' },
  info: { shape: Info, ink: 'tint', wash: 'tintWash' },
  caution: { shape: TriangleAlert, ink: 'caution', wash: 'cautionWash' },
  danger: { shape: OctagonAlert, ink: 'danger', wash: 'dangerWash' },
} as const;

interface Props {
  readonly tone: keyof typeof BANNER_TONES;
  readonly title: string;
  readonly detail?: string;
  readonly advice?: string;
  /** What to do about it, usually a row of buttons. */
  readonly children?: ReactNode;
}

export function Banner({ tone, title, detail, advice, children }: Props): ReactElement {
  const { shape, ink, wash } = BANNER_TONES[tone];
  const words = [detail, advice].filter(Boolean).join(' ');
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[wash] }]}>
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.message}>
        <Icon shape={shape} tone={ink} />
        <View style={styles.words}>
          <Text variant="strong" tone={ink}>
            {title}
          </Text>
          {!!words && <Text variant="small">{words}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS, padding: SPACE.m, gap: SPACE.m },
  message: { flexDirection: 'row', gap: SPACE.s },
  words: { flex: 1, gap: 2 },
});
