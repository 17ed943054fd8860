import { chosenCylinder, fittedOnly, ringsInScope } from '../../analysis/evaluate';
import type { DivisionPoint, RingResult } from '../../analysis/evaluation';
import type { Project } from '../../project/project';

/** One ring by its key, the cylinder, or null for the whole project. */
export type Scope = number | 'cylinder' | null;

export interface Contents {
  readonly rings: readonly RingResult[];
  readonly cylinder: ReturnType<typeof chosenCylinder>;
}

/** A cylinder takes the place of a single ring whose points are not one circle. */
export function contentsOf(project: Project, scope: Scope): Contents {
  const cylinder = typeof scope === 'number' ? null : chosenCylinder(project);
  const rings = scope === 'cylinder' ? [] : ringsInScope(project, scope);
  const [only] = rings;
  const superseded = cylinder && rings.length === 1 && (!only.ok || only.fit.verdict === 'notOneCircle');
  return { rings: superseded ? [] : rings, cylinder };
}

/** Among several rings, each label starts with its ring's name, and a ring that is not one circle gives no points. */
export function pointsToSetOut({ rings, cylinder }: Contents): readonly DivisionPoint[] {
  if (rings.length === 0) return cylinder?.setOut.points ?? [];
  if (rings.length === 1) return fittedOnly(rings).flatMap(({ setOut }) => setOut.points);
  return fittedOnly(rings)
    .filter(({ fit }) => fit.verdict !== 'notOneCircle')
    .flatMap(({ ring, setOut }) =>
      setOut.points.map((point) => ({ ...point, label: `${ring.name}-${point.label}` })),
    );
}
