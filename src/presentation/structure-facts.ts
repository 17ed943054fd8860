import { distanceFromAxis } from '../analysis/design-axis/deviation';
import { compareWithDesign, markOf } from '../analysis/design-comparison';
import { evaluate, fittedOnly } from '../analysis/evaluate';
import { leanOf, soundRings } from '../analysis/lean';
import type { Project, SplitBasis } from '../project/project';
import { presentFacts, type Fact, type FactSection } from './facts';
import { countOf, fixed, grouped, type Format } from './format';
import { intervalNote, northNote } from './ring-facts';
import { restsOnSuspects } from './structure-verdict';
import { toleranceFact } from './tolerances';

const SPLIT_BASES: Record<SplitBasis, string> = {
  column: 'by the ring column',
  id: 'by ID',
  code: 'by code',
  height: 'by gaps in height',
  axis: 'by gaps along the axis',
};

export function splitSentence({ split: { rule, basis }, rings }: Project): string {
  if (rings.length === 1)
    return rule === 'auto' || rule === 'one'
      ? 'The points are taken as one ring'
      : 'This rule finds only one ring';
  return `${countOf(rings.length, 'ring')}, ${rule === 'manual' || !basis ? 'arranged by hand' : `split ${SPLIT_BASES[basis]}`}`;
}

function leanFacts(project: Project, format: Format): Fact[] {
  const lean = leanOf(project);
  if (!lean) {
    const isSpoilt = project.split.shape === 'upright' && restsOnSuspects(project);
    return isSpoilt
      ? [{ label: 'Lean', value: 'Not known', note: 'Suspect points pull a ring out of place' }]
      : [];
  }
  const { shift, shift95, height, perMille, bearingDeg, bearing95Deg, base, top } = lean;
  const tolerance = project.design.leanTolerance;
  const rateNotes = [
    shift95 !== null && `± ${fixed((1000 * shift95) / height, 2)} (95%)`,
    tolerance !== null && `your tolerance: ${tolerance} mm/m`,
  ];
  const plumb = Number(format.residual(shift)) === 0;
  return presentFacts([
    { label: 'Lean', value: format.small(shift), note: intervalNote(shift95, format) },
    {
      label: 'Towards bearing',
      value: plumb ? 'None' : format.bearing(bearingDeg),
      note: [
        bearing95Deg === null
          ? 'Not certain: the lean may be scatter'
          : `± ${format.angle(bearing95Deg)} (95%)`,
        northNote(format),
      ]
        .filter(Boolean)
        .join('. '),
    },
    {
      label: 'Lean rate',
      value: `${fixed(perMille, 2)} mm/m`,
      note: rateNotes.filter(Boolean).join(', '),
      tolerance: markOf(perMille, tolerance),
    },
    !plumb && { label: 'Lean ratio', value: `1:${grouped(Math.round(height / shift))}` },
    {
      label: 'Over a height of',
      value: format.length(height),
      note: `From ring ${base.ring.name} to ring ${top.ring.name}`,
    },
  ]);
}

function deviationFacts(project: Project, format: Format): Fact[] {
  const placed = soundRings(project).flatMap((result) => {
    const { axis } = compareWithDesign(result, project.design);
    return axis ? [{ ...axis, name: result.ring.name }] : [];
  });
  if (placed.length === 0)
    return project.design.axis
      ? [{ label: 'Design axis', value: 'No ring is on it', note: 'Check its unit and column order' }]
      : [];
  const worst = (key: 'horizontal' | 'vertical', [negative, positive]: readonly string[]): Fact => {
    const ring = placed.reduce((most, each) => (Math.abs(each[key]) > Math.abs(most[key]) ? each : most));
    return {
      label: `Worst ${key} deviation`,
      value: format.signedSmall(ring[key]),
      note: `${ring[key] < 0 ? negative : positive} the design axis, at ring ${ring.name}`,
    };
  };
  const chainages = placed.map(({ chainage }) => chainage);
  const range = `${format.number(Math.min(...chainages))} to ${format.length(Math.max(...chainages))}`;
  const furthest = placed.reduce((most, each) =>
    distanceFromAxis(each) > distanceFromAxis(most) ? each : most,
  );
  return presentFacts([
    project.design.axisTolerance !== null && {
      label: 'Furthest from the axis',
      value: format.small(distanceFromAxis(furthest)),
      note: `At ring ${furthest.name}`,
    },
    worst('horizontal', ['Left of', 'Right of']),
    worst('vertical', ['Below', 'Above']),
    { label: 'Chainage', value: range },
  ]);
}

/** The first fact is the answer. */
export function structureFacts(project: Project, format: Format): FactSection {
  const radii = soundRings(project).map(({ fit }) => fit.radius);
  const mean = radii.reduce((sum, radius) => sum + radius, 0) / radii.length;
  return {
    title: 'Structure',
    facts: presentFacts([
      ...leanFacts(project, format),
      ...deviationFacts(project, format),
      radii.length > 0 && {
        label: 'Mean radius',
        value: format.length(mean),
        note: `From ${format.number(Math.min(...radii))} to ${format.length(Math.max(...radii))}${restsOnSuspects(project) ? ', with the suspect points' : ''}`,
      },
      toleranceFact(project),
      {
        label: 'Rings fitted',
        value: `${grouped(fittedOnly(evaluate(project).rings).length)} of ${grouped(project.rings.length)}`,
      },
    ]),
  };
}
