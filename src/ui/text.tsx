import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { OWN_FONT_SCALE } from './font-scale';
import { TYPE, useColors, type Tone } from './theme';

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly tone?: Tone;
}

const MOST_IN_A_BAR = 1.3;
const MostScale = createContext<number | undefined>(undefined);

/** Text that does not scroll away grows only so far with the system's size, to leave room for the page. */
export const PinnedText = ({ children }: { readonly children: ReactNode }): ReactElement => (
  <MostScale value={MOST_IN_A_BAR}>{children}</MostScale>
);

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const most = useContext(MostScale);
  const scale = rest.allowFontScaling === false ? 1 : Math.min(OWN_FONT_SCALE, most ?? Infinity);
  const scaled = scale !== 1 && {
    fontSize: scale * (StyleSheet.flatten(style)?.fontSize ?? TYPE[variant].fontSize),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      style={[styles.text, TYPE[variant], { color: colors[tone] }, style, scaled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
