import type { ReactElement } from 'react';
import { useWindowDimensions, type TextProps } from 'react-native';
import { Text } from './text';
import { COLUMN, type Tone } from './theme';

const MARGINS = 56;
const BOLD_DIGIT_EMS = 0.66;

interface Props extends Pick<TextProps, 'selectable' | 'style'> {
  readonly size: number;
  /** Lines that are read together take the size at which the longest of them fits the screen. */
  readonly among: readonly string[];
  readonly tone?: Tone;
  readonly children: string;
}

/** One line to read at arm's length. */
export function LargeText({ size, among, style, ...text }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - MARGINS;
  const longest = Math.max(...among.map(({ length }) => length));
  const fontSize = Math.min(size, room / (longest * BOLD_DIGIT_EMS));
  return <Text allowFontScaling={false} variant="answer" style={[style, { fontSize }]} {...text} />;
}
