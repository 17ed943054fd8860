export const escaped = (text: string): string =>
  text
    .replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`)
    .replace(/[\u0000-\u0008\u000b\u000c\u000e-\u001f]/g, ' ');

export const INKS = {
  text: '#111114',
  secondary: '#54545C',
  hairline: '#C8C8D0',
  tint: '#0055CC',
  caution: '#9A5600',
  danger: '#B8141C',
  goodWash: '#E1F4E6',
  setOut: '#7A2BB8',
  in3: '#08519C',
  in2: '#4292C6',
  in1: '#A6CEE8',
  even: '#D4D4DA',
  out1: '#FDC98A',
  out2: '#EE8A2B',
  out3: '#A84400',
};
