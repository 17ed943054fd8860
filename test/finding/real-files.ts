import { referenceText } from '../reference-data';
import type { Known } from './find';

const rowsOf = (name: string): string[][] =>
  referenceText(name)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
const placed = ([x, y, z]: string[]) => ({ x: Number(x), y: Number(y), z: Number(z) });

export const TANK_FILES = ['one-a', 'one-b', 'one-c', 'one-d', 'two', 'three', 'six'];

export const computedTanks = (file: string) =>
  rowsOf('tanks/computed.csv')
    .filter(([name]) => name === `${file}.txt`)
    .map(([, ...values]) => ({ ...placed(values), radius: Number(values[3]) }));

/** A shot belongs to a tank if it is within 100 mm of the computed shell. */
export function realTanks(file: string): Known[] {
  const tanks = computedTanks(file);
  return rowsOf(`tanks/${file}.txt`)
    .filter((row) => row.length > 3)
    .map(([label, ...values]) => {
      const point = placed(values);
      const on = tanks.findIndex(
        ({ x, y, radius }) => Math.abs(Math.hypot(point.x - x, point.y - y) - radius) < 0.1,
      );
      return { ...point, label, object: on < 0 ? undefined : `${file}${on}` };
    });
}

export const realChimney = (): Known[] =>
  rowsOf('rings/chimney.csv').map(([label, ...values]) => ({
    ...placed(values),
    label,
    object: 'chimney',
    ring: Number(label[0]),
  }));

export const realTunnel = (): Known[] =>
  rowsOf('rings/tunnel-points.csv')
    .slice(1)
    .map(([label, ...values]) => ({ ...placed(values), label, object: 'tunnel', ring: parseInt(label, 10) }));

export const realPrismTunnel = (): Known[] =>
  rowsOf('rings/prism-points.csv')
    .slice(1)
    .map(([ringColumn, label, ...values]) => ({
      ...placed(values),
      label,
      ringColumn,
      object: 'prism',
      ring: Number(ringColumn),
    }));
