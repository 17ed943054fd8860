import type { ReactElement } from 'react';
import { MAX_SET_OUT_LENGTH } from '../../analysis/set-out';
import type { Format } from '../../presentation/format';
import { SET_OUT } from '../../presentation/words/set-out';
import { toColumns } from '../../project/axis-order';
import type { TypedPosition } from '../../project/staking';
import { NumberField, positive } from '../../ui/number-field';
import type { NumberRule } from '../../ui/typed-number';

const atMost =
  (most: number): NumberRule =>
  (value) =>
    Math.abs(value) <= most ? null : SET_OUT.tooLarge(most);

export const inRange = atMost(MAX_SET_OUT_LENGTH);
export const isRadius: NumberRule = (value) => positive(value) ?? inRange(value);

/** Room for a national grid in millimetres. */
export const isCoordinate = atMost(100 * MAX_SET_OUT_LENGTH);

/** Rows for a group that is headed by `name`, in the project's column order. */
export const positionFields = (
  name: string,
  position: TypedPosition,
  format: Format,
  onChange: (position: TypedPosition) => void,
  heightHint?: string,
): ReactElement[] =>
  toColumns({ x: 'x', y: 'y', z: 'z' } as const, format.axisOrder).map((key, column) => (
    <NumberField
      key={key}
      optional
      signed
      wide
      label={`${name} ${format.axisNames[column]}`}
      shortLabel={format.axisNames[column]}
      unit={format.unit}
      rule={isCoordinate}
      placeholder={key === 'z' ? heightHint : undefined}
      value={position[key]}
      onChange={(value) => onChange({ ...position, [key]: value })}
    />
  ));
