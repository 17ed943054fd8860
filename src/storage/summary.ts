import * as v from 'valibot';
import { KIND_NAMES } from '../project/kinds';
import { ringsOf } from '../project/objects';
import { commonKind } from '../project/parts';
import type { Project } from '../project/project';
import { hasCurrentResult } from '../project/staleness';
import { LENGTH_UNITS } from '../project/units';

/** All that the list of projects shows, so that it need not read a single project. */
export const Summary = v.object({
  id: v.string(),
  name: v.string(),
  job: v.string(),
  site: v.string(),
  updatedAt: v.string(),
  unit: v.picklist(LENGTH_UNITS),
  pointCount: v.number(),
  levelCount: v.optional(v.number()),
  designCircleCount: v.optional(v.number()),
  ringCount: v.number(),
  objectCount: v.number(),
  kind: v.nullable(v.picklist(KIND_NAMES)),
  computed: v.boolean(),
  radius: v.nullable(v.number()),
});

export type ProjectSummary = Readonly<v.InferOutput<typeof Summary>>;

export function summarise(project: Project): ProjectSummary {
  const { id, name, details, updatedAt, unit, survey, objects, staking, result } = project;
  const computed = hasCurrentResult(project);
  const radius = result && computed ? result.radius : null;
  return {
    id,
    name,
    job: details.job.trim(),
    site: details.site.trim(),
    updatedAt,
    unit,
    pointCount: survey.points.length,
    ...(project.levelList && { levelCount: project.levelList.levels.length }),
    ...(staking.designCircles.length > 0 && { designCircleCount: staking.designCircles.length }),
    ringCount: ringsOf(objects).length,
    objectCount: objects.length,
    kind: commonKind(objects),
    computed,
    radius,
  };
}
