/** From far inside to far outside: blue against orange, and both by lightness, which holds for colour-blind readers. */
export const SCALE_INKS = ['in3', 'in2', 'in1', 'even', 'out1', 'out2', 'out3'] as const;
export type ScaleInk = (typeof SCALE_INKS)[number];
