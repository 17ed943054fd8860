import type { Vec } from '../math/vector';

/** How the user writes coordinates. `xy` is "as the columns stand": X is taken as east. */
export type AxisOrder = 'xy' | 'eastFirst' | 'northFirst';

export const toColumns = <Value>(
  { x, y, z }: Record<keyof Vec, Value>,
  order: AxisOrder,
): [Value, Value, Value] => (order === 'northFirst' ? [y, x, z] : [x, y, z]);

export const fromColumns = ([first, second, z]: readonly [number, number, number], order: AxisOrder): Vec =>
  order === 'northFirst' ? { x: second, y: first, z } : { x: first, y: second, z };

export const swapPlan = <Point extends Record<'x' | 'y', number | null>>(point: Point): Point => ({
  ...point,
  x: point.y,
  y: point.x,
});

export const swapsPlan = (from: AxisOrder, to: AxisOrder): boolean =>
  (from === 'northFirst') !== (to === 'northFirst');
