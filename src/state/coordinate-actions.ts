import { orderQuestion, unitQuestion } from '../presentation/input';
import { swapsPlan, type AxisOrder } from '../project/axis-order';
import { convertUnit, renameUnit } from '../project/convert';
import { holdsPlacesBesidePoints } from '../project/edit-staking';
import type { Project } from '../project/project';
import { renameColumns } from '../project/rename-columns';
import type { LengthUnit } from '../project/units';
import { ask } from './feedback';
import { syncText } from './point-text';
import { updateProject } from './project-actions';

const hasCoordinates = (project: Project): boolean =>
  project.survey.points.length > 0 || holdsPlacesBesidePoints(project);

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
  const swaps = swapsPlan(shown.axisOrder, axisOrder);
  const how = swaps && hasCoordinates(shown) ? await ask(orderQuestion(axisOrder)) : 'convert';
  if (how)
    updateProject((project) =>
      syncText(how === 'convert' ? { ...project, axisOrder } : renameColumns(project, axisOrder)),
    );
}
