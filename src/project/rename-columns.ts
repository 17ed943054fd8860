import { memoize } from '../math/memoize';
import { swapPlan, swapsPlan, type AxisOrder } from './axis-order';
import type { LineIssue } from './line-issues';
import { mapProject, mapStaking } from './map-project';
import type { AxisStation, Project } from './project';

function withPlanSwapped(issue: LineIssue): LineIssue {
  const { parts } = issue;
  return parts ? { ...issue, parts: { ...parts, x: parts.y, y: parts.x } } : issue;
}

const swapped = memoize((axis: readonly AxisStation[]) => axis.map(swapPlan));

/** The columns stay as they stand and take on another meaning, which mirrors the points if north and east trade places. */
export function renameColumns(project: Project, axisOrder: AxisOrder): Project {
  if (!swapsPlan(project.axisOrder, axisOrder)) return { ...project, axisOrder };
  return mapProject(
    { ...project, axisOrder, staking: mapStaking(project.staking, swapPlan, (length) => length) },
    {
      point: swapPlan,
      issue: withPlanSwapped,
      ring: ({ side, designCenter }) => ({
        side: side && swapPlan(side),
        designCenter: designCenter && swapPlan(designCenter),
      }),
      object: ({ design }) =>
        design.axisStatesOrder ? {} : { design: { ...design, axis: design.axis && swapped(design.axis) } },
      piles: ({ piles, statesOrder }) => (statesOrder ? piles : piles.map(swapPlan)),
    },
  );
}
