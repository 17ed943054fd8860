import { compareWithDesign, isOutsideTolerance, isRingOutside, markOf } from '../survey/design-comparison';
import { evaluate, fittedOnly } from '../survey/evaluate';
import type { FittedRing } from '../survey/evaluation';
import { leanOf } from '../survey/lean';
import type { Design, Project } from '../survey/project';
import type { Fact, Statement } from './facts';
import { countOf, grouped } from './format';
import { namesOf } from './verdict';

/** A good fit says that the shots agree, not that the object is as designed; so this stands beside the verdict. */
function outside(findings: readonly (string | false)[]): Statement[] {
  const detail = findings.filter(Boolean).join(' ');
  return detail ? [{ tone: 'danger', title: 'Outside your tolerance', detail }] : [];
}

export function ringFindings(result: FittedRing, design: Design): Statement[] {
  if (!isRingOutside(result, design) || result.fit.verdict === 'notOneCircle') return [];
  const { points, fit } = result;
  const count = points.filter(({ included }, i) => included && isOutsideTolerance(result, design, i)).length;
  return outside([
    count > 0 &&
      `${grouped(count)} of ${countOf(fit.usedCount, 'point')} ${count === 1 ? 'is' : 'are'} too far off.`,
    compareWithDesign(result, design).axisMark === 'outside' && 'The centre is too far from the design axis.',
  ]);
}

const namesOutside = (project: Project): string[] =>
  fittedOnly(evaluate(project).rings)
    .filter((result) => isRingOutside(result, project.design))
    .map(({ ring }) => ring.name);

export function structureFindings(project: Project): Statement[] {
  const names = namesOutside(project);
  const lean = leanOf(project);
  return outside([
    lean !== null &&
      markOf(lean.perMille, project.design.leanTolerance) === 'outside' &&
      'The lean is too large.',
    names.length > 0 && `${names.length === 1 ? 'Ring' : 'Rings'} ${namesOf(names)}.`,
  ]);
}

/** It names what was checked, and passes nothing while a ring could not be. */
export function toleranceFact(project: Project): Fact | null {
  const { radialTolerance, planeTolerance, axisTolerance, axis } = project.design;
  const checked = [
    radialTolerance !== null && 'radial',
    planeTolerance !== null && 'out of plane',
    axisTolerance !== null && axis !== null && 'from the axis',
  ].filter(Boolean);
  if (checked.length === 0) return null;
  const count = namesOutside(project).length;
  const unfitted = evaluate(project).rings.filter(({ ok }) => !ok).length;
  return {
    label: 'Rings outside tolerance',
    value: grouped(count),
    note: `Checked: ${checked.join(', ')}${unfitted > 0 ? `. ${countOf(unfitted, 'ring')} not fitted` : ''}`,
    tolerance: count > 0 ? 'outside' : unfitted > 0 ? undefined : 'within',
  };
}
