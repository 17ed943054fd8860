import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useColors, type Tone } from './theme';

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const colors = useColors();
  return <NativeText style={[styles.text, TYPE[variant], { color: colors[tone] }, style]} {...rest} />;
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
