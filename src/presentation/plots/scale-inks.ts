/** From far inside to far outside. Blue against orange, and both by lightness, holds for colour-blind readers. */
export const SCALE_ON_LIGHT = {
  in3: '#08519C',
  in2: '#4292C6',
  in1: '#A6CEE8',
  even: '#D4D4DA',
  out1: '#FDC98A',
  out2: '#EE8A2B',
  out3: '#A84400',
};

export const SCALE_ON_DARK: typeof SCALE_ON_LIGHT = {
  in3: '#BFE3FF',
  in2: '#5AA9E6',
  in1: '#2C6391',
  even: '#55555C',
  out1: '#8A5A24',
  out2: '#DE8A2E',
  out3: '#FFD39A',
};

export type ScaleInk = keyof typeof SCALE_ON_LIGHT;
export const SCALE_INKS = Object.keys(SCALE_ON_LIGHT) as ScaleInk[];
