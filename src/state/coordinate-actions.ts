import { orderQuestion, unitQuestion } from '../presentation/input';
import type { AxisOrder } from '../project/axis-order';
import { convertUnit, renameColumns, renameUnit } from '../project/convert';
import type { Project } from '../project/project';
import type { LengthUnit } from '../project/units';
import { ask } from './feedback';
import { syncText } from './point-text';
import { updateProject } from './project-actions';

const hasCoordinates = ({ survey, staking: { designCircles, station, backsight } }: Project): boolean =>
  survey.points.length > 0 ||
  (station ?? backsight) !== null ||
  designCircles.some(({ center, radius }) => (center.x ?? center.y ?? radius) !== null);

export async function changeUnit(shown: Project, unit: LengthUnit): Promise<void> {
  const from = shown.unit;
  if (unit === from) return;
  const how = hasCoordinates(shown) ? await ask(unitQuestion(from, unit)) : 'convert';
  if (how)
    updateProject((project) =>
      syncText(how === 'convert' ? convertUnit(project, unit) : renameUnit(project, unit)),
    );
}

export async function changeAxisOrder(shown: Project, axisOrder: AxisOrder): Promise<void> {
  const swaps = (shown.axisOrder === 'northFirst') !== (axisOrder === 'northFirst');
  const how = swaps && hasCoordinates(shown) ? await ask(orderQuestion(axisOrder)) : 'convert';
  if (how)
    updateProject((project) =>
      syncText(how === 'convert' ? { ...project, axisOrder } : renameColumns(project, axisOrder)),
    );
}
