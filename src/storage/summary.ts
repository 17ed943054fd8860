import * as v from 'valibot';
import { hasCurrentResult } from '../analysis/compute';
import type { Project } from '../project/project';

/** All that the list of projects shows, so that it need not read a single project. */
export const Summary = v.object({
  id: v.string(),
  name: v.string(),
  updatedAt: v.string(),
  unit: v.picklist(['m', 'mm', 'ft', 'usft']),
  pointCount: v.number(),
  ringCount: v.number(),
  computed: v.boolean(),
  radius: v.nullable(v.number()),
});

export type ProjectSummary = Readonly<v.InferOutput<typeof Summary>>;

export function summarise(project: Project): ProjectSummary {
  const { id, name, updatedAt, unit, points, rings, result } = project;
  const computed = hasCurrentResult(project);
  const radius = result && computed ? result.radius : null;
  return { id, name, updatedAt, unit, pointCount: points.length, ringCount: rings.length, computed, radius };
}
