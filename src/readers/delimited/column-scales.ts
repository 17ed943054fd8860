import type { FileUnit, StatedUnit } from '../file-unit';
import type { Layout } from './layout';

/** Factors that bring each column to the file's unit. */
export interface Scales {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly radialOffset: number;
  readonly normalOffset: number;
}

/** A column that states no unit shares that of the coordinates. Null where nothing needs converting. */
export function scalesOf(
  layout: Layout,
  units: readonly (StatedUnit | null)[],
  titleUnit: StatedUnit | null,
  fileUnit: FileUnit,
): Scales | null {
  const shared = units[layout.x] ?? units[layout.y] ?? units[layout.z] ?? titleUnit;
  const [x, y, z] = [layout.x, layout.y, layout.z].map((at) =>
    shared ? fileUnit.adopt(units[at] ?? shared) : 1,
  );
  const [radialOffset, normalOffset] = [layout.radialOffset, layout.normalOffset].map((at) => {
    const unit = units[at];
    return unit ? fileUnit.factor(unit) : x;
  });
  const scales = { x, y, z, radialOffset, normalOffset };
  return Object.values(scales).every((scale) => scale === 1) ? null : scales;
}
