import type { ReactElement } from 'react';
import type { Format } from '../../presentation/format';
import { toColumns } from '../../project/axis-order';
import type { TypedPosition } from '../../project/staking';
import { NumberField } from '../../ui/number-field';
import { isCoordinate } from './number-rules';

type Axis = keyof TypedPosition;
type Words = { readonly label: string } & Partial<Record<'shortLabel' | 'placeholder' | 'help', string>>;

/** Rows of a group, in the project's column order. The height comes last. */
export const positionFields = (
  position: TypedPosition,
  format: Format,
  wordsFor: (axisName: string, axis: Axis) => Words,
  onChange: (position: TypedPosition) => void,
): ReactElement[] =>
  toColumns({ x: 'x', y: 'y', z: 'z' } as const, format.axisOrder).map((axis, column) => (
    <NumberField
      key={axis}
      optional
      signed
      wide
      {...wordsFor(format.axisNames[column], axis)}
      unit={format.unit}
      rule={isCoordinate}
      value={position[axis]}
      onChange={(value) => onChange({ ...position, [axis]: value })}
    />
  ));

/** The words of such rows in a group that has this heading. */
export const underHeading =
  (heading: string, heightHint?: string) =>
  (axisName: string, axis: Axis): Words => ({
    label: `${heading} ${axisName}`,
    shortLabel: axisName,
    placeholder: axis === 'z' ? heightHint : undefined,
  });
