import { createContext, useContext } from 'react';
import { LIGHT_INKS } from '../presentation/light-inks';

const light = {
  ...LIGHT_INKS,
  isDark: false,
  ground: '#F2F2F7',
  group: '#FFFFFF',
  field: '#ECECF2',
  outline: '#80808A',
  scrim: 'rgba(0, 0, 0, 0.45)',
  onTint: '#FFFFFF',
};

export type Colors = typeof light;

const dark: Colors = {
  isDark: true,
  ground: '#000000',
  group: '#1C1C1E',
  field: '#2E2E32',
  hairline: '#3C3C41',
  outline: '#8E8E96',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  secondary: '#B4B4BC',
  tint: '#6CB2FF',
  onTint: '#00142E',
  tintWash: '#142C4A',
  good: '#5BD87A',
  goodWash: '#11301A',
  caution: '#FFBE4D',
  cautionWash: '#3A2A0A',
  danger: '#FF8A82',
  dangerWash: '#401815',
  setOut: '#D7A1FF',
  in3: '#BFE3FF',
  in2: '#5AA9E6',
  in1: '#2C6391',
  even: '#55555C',
  out1: '#8A5A24',
  out2: '#DE8A2E',
  out3: '#FFD39A',
};

export const PALETTES = { light, dark };
export const ThemeContext = createContext<Colors>(light);
export const useColors = (): Colors => useContext(ThemeContext);

export type Tone = 'text' | 'secondary' | 'tint' | 'onTint' | 'good' | 'caution' | 'danger' | 'setOut';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = 12;
export const TOUCH = 48;
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const TYPE = {
  answer: { fontSize: 44, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, fontWeight: '600' },
  strong: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  label: { fontSize: 15, fontWeight: '600' },
  small: { fontSize: 15 },
  note: { fontSize: 13 },
} as const;
