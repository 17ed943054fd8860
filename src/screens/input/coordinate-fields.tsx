import type { ReactElement } from 'react';
import { UNIT_SYMBOLS } from '../../presentation/format';
import { ORDER_CHOICES } from '../../presentation/input';
import { POINTS } from '../../presentation/words/points';
import type { AxisOrder } from '../../project/axis-order';
import type { LengthUnit } from '../../project/units';
import { changeAxisOrder, changeUnit } from '../../state/coordinate-actions';
import { useFormat } from '../../state/hooks';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import type { ProjectProps } from '../shared/project-gate';

const UNITS = (Object.keys(UNIT_SYMBOLS) as LengthUnit[]).map((value) => ({
  value,
  label: UNIT_SYMBOLS[value],
  detail: POINTS.unitDetail(value),
}));

interface Props<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export const UnitField = (props: Props<LengthUnit>): ReactElement => (
  <SegmentsRow label={POINTS.unit} options={UNITS} {...props} />
);

export const OrderField = (props: Props<AxisOrder>): ReactElement => (
  <SegmentsRow label={POINTS.order} options={ORDER_CHOICES} {...props} />
);

export function UnitAndOrder({ project }: ProjectProps): ReactElement {
  const format = useFormat(project);
  return (
    <Disclosure label={POINTS.unitAndOrder} summary={POINTS.unitAndOrderSummary(format, project.unit)}>
      <OrderField value={project.axisOrder} onChange={(order) => void changeAxisOrder(project, order)} />
      <UnitField value={project.unit} onChange={(unit) => void changeUnit(project, unit)} />
    </Disclosure>
  );
}
