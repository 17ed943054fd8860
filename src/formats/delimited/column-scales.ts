import type { FileUnit, StatedUnit } from '../reading/file-unit';
import type { Layout } from './layout';
import type { TitleUnits } from './title-units';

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
  title: TitleUnits,
  fileUnit: FileUnit,
): Scales | null {
  const height = units[layout.z] ?? title.height;
  const shared = units[layout.x] ?? units[layout.y] ?? title.plan ?? height;
  const [x, y, z] = [units[layout.x], units[layout.y], height].map((unit) =>
    shared ? fileUnit.adopt(unit ?? shared) : 1,
  );
  const [radialOffset, normalOffset] = [layout.radialOffset, layout.normalOffset].map((at) => {
    const unit = units[at];
    return unit ? fileUnit.factor(unit) : x;
  });
  const scales = { x, y, z, radialOffset, normalOffset };
  return Object.values(scales).every((scale) => scale === 1) ? null : scales;
}
