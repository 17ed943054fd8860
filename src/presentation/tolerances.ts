import { compareWithDesign, isOutsideTolerance, isRingOutside, markOf } from '../analysis/design-comparison';
import { evaluate, fittedOnly } from '../analysis/evaluate';
import type { FittedRing } from '../analysis/evaluation';
import { leanOf, type Lean } from '../analysis/lean';
import type { Design, Project } from '../project/project';
import type { Fact, Statement } from './facts';
import { countOf, grouped, type Format } from './format';
import { namesOf } from './verdict';

const ringsNamed = (results: readonly FittedRing[]): string =>
  `${results.length === 1 ? 'Ring' : 'Rings'} ${namesOf(results.map(({ ring }) => ring.name))}`;

/** A good fit says that the shots agree, not that the object is as designed; so this stands beside the verdict. */
function outside(findings: readonly (string | false)[]): Statement[] {
  const detail = findings.filter(Boolean).join(' ');
  return detail ? [{ tone: 'danger', title: 'Outside your tolerance', detail }] : [];
}

function limitsPassed(results: readonly FittedRing[], design: Design, format: Format): string | false {
  const limits = (
    [
      ['radialMark', `± ${format.small(design.radialTolerance ?? 0)} radially`],
      ['planeMark', `± ${format.small(design.planeTolerance ?? 0)} out of plane`],
      ['axisMark', `${format.small(design.axisTolerance ?? 0)} from the axis`],
    ] as const
  ).filter(([mark]) => results.some((result) => compareWithDesign(result, design)[mark] === 'outside'));
  return limits.length > 0 && `Allowed: ${limits.map(([, words]) => words).join(', ')}.`;
}

function unsureAxis(results: readonly FittedRing[], design: Design, format: Format): Statement[] {
  const unsure = results.filter((result) => compareWithDesign(result, design).isAxisUnsure);
  if (unsure.length === 0) return [];
  const doubt = Math.max(...unsure.map((result) => compareWithDesign(result, design).axis?.doubt ?? 0));
  return [
    {
      tone: 'caution',
      title: 'The design axis needs more stations',
      detail: `${ringsNamed(unsure)}: the deviations may be off by ${format.small(doubt)}, as the stations do not show whether or how the axis curves there. Load it with a station every metre or two.`,
    },
  ];
}

export function ringFindings(result: FittedRing, design: Design, format: Format): Statement[] {
  const { points, fit } = result;
  if (fit.verdict === 'notOneCircle') return [];
  const off = isRingOutside(result, design)
    ? points.filter(({ included }, i) => included && isOutsideTolerance(result, design, i))
    : [];
  return [
    ...unsureAxis([result], design, format),
    ...outside([
      off.length > 0 &&
        `${grouped(off.length)} of ${countOf(fit.usedCount, 'point')} ${off.length === 1 ? 'is' : 'are'} too far off: ${namesOf(off.map(({ label }) => label))}.`,
      compareWithDesign(result, design).axisMark === 'outside' &&
        'The centre is too far from the design axis.',
      limitsPassed([result], design, format),
    ]),
  ];
}

const ringsOutside = (project: Project): FittedRing[] =>
  fittedOnly(evaluate(project).rings).filter((result) => isRingOutside(result, project.design));

function closeLean(lean: Lean | null, tolerance: number | null): Statement[] {
  if (!lean?.shift95 || tolerance === null) return [];
  const isClose = Math.abs(lean.perMille - tolerance) < (1000 * lean.shift95) / lean.height;
  const detail =
    'Your limit lies within its 95% interval, so another survey could fall on the other side. Shoot more points, further round.';
  return isClose ? [{ tone: 'caution', title: 'The lean is too close to call', detail }] : [];
}

export function structureFindings(project: Project, format: Format): Statement[] {
  const { design } = project;
  const rings = ringsOutside(project);
  const lean = leanOf(project);
  return [
    ...unsureAxis(fittedOnly(evaluate(project).rings), design, format),
    ...outside([
      lean !== null &&
        markOf(lean.perMille, design.leanTolerance) === 'outside' &&
        `The measured lean is over ${design.leanTolerance} mm/m.`,
      rings.length > 0 && `${ringsNamed(rings)}.`,
      limitsPassed(rings, design, format),
    ]),
    ...closeLean(lean, design.leanTolerance),
  ];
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
  const count = ringsOutside(project).length;
  const unfitted = evaluate(project).rings.filter(({ ok }) => !ok).length;
  return {
    label: 'Rings outside tolerance',
    value: grouped(count),
    note: `Checked: ${checked.join(', ')}${unfitted > 0 ? `. ${countOf(unfitted, 'ring')} not fitted` : ''}`,
    tolerance: count > 0 ? 'outside' : unfitted > 0 ? undefined : 'within',
  };
}
