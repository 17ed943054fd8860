import { orderQuestion, unitQuestion } from '../presentation/input';
import type { AxisOrder } from '../project/axis-order';
import { convertUnit, renameColumns, renameUnit } from '../project/convert';
import type { Project } from '../project/project';
import type { LengthUnit } from '../project/units';
import { ask } from './feedback';
import { syncText } from './point-text';
import { updateProject } from './project-actions';

export async function changeUnit(
  { survey: { points }, unit: from }: Project,
  unit: LengthUnit,
): Promise<void> {
  if (unit === from) return;
  const how = points.length === 0 ? 'convert' : await ask(unitQuestion(from, unit));
  if (how)
    updateProject((project) =>
      syncText(how === 'convert' ? convertUnit(project, unit) : renameUnit(project, unit)),
    );
}

export async function changeAxisOrder(
  { survey: { points }, axisOrder: from }: Project,
  axisOrder: AxisOrder,
): Promise<void> {
  const swaps = (from === 'northFirst') !== (axisOrder === 'northFirst');
  const how = swaps && points.length > 0 ? await ask(orderQuestion(axisOrder)) : 'convert';
  if (how)
    updateProject((project) =>
      syncText(how === 'convert' ? { ...project, axisOrder } : renameColumns(project, axisOrder)),
    );
}
