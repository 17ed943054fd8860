import { LEAST_TESTABLE_ON_CYLINDER } from '../geometry/cylinder-suspects';
import type { CylinderFit } from '../geometry/fit-cylinder';
import { axisDirection } from '../geometry/tilt';
import { bearingOf, DEGREE } from '../geometry/vector';
import { compareWithDesign, isRingOutside, markOf } from '../survey/design-comparison';
import { evaluate, fittedOnly } from '../survey/evaluate';
import type { FittedRing, RingResult } from '../survey/evaluation';
import { centerShift, isForeign, leanOf, soundRings } from '../survey/lean';
import type { Project, SplitBasis, SurveyPoint } from '../survey/project';
import { presentFacts, type Fact, type FactSection, type Statement } from './facts';
import { fitFailureStatement } from './fit-failures';
import { countOf, fixed, grouped, type Format } from './format';
import { axisFacts, directionFact, intervalNote, northNote, positionFacts } from './ring-facts';
import { toleranceFact } from './tolerances';
import { namesOf, VERDICT_TITLES } from './verdict';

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

const FOREIGN = 'Unlike the other rings, so not counted';

export function ringStatus(
  result: RingResult,
  project: Project,
): { note: string; mark?: 'caution' | 'danger' } {
  if (!result.ok) return { note: fitFailureStatement(result.failure).title, mark: 'danger' };
  const { axis } = compareWithDesign(result, project.design);
  const doubt = isForeign(result, project)
    ? FOREIGN
    : result.fit.verdict !== 'good' && VERDICT_TITLES[result.fit.verdict];
  const outside = isRingOutside(result, project.design) && 'Outside tolerance';
  const offAxis = project.design.axis && !axis && 'Off the design axis';
  return {
    note: [doubt, outside, offAxis].filter(Boolean).join('. '),
    mark: doubt || offAxis ? 'caution' : outside ? 'danger' : undefined,
  };
}

const RINGS_EXPLAINED = 3;

function doubtAbout(result: RingResult, project: Project): string {
  if (!result.ok) return 'no circle';
  if (isForeign(result, project)) return FOREIGN.toLowerCase();
  const { suspects, verdict } = result.fit;
  return verdict === 'checkPoints'
    ? `${namesOf(suspects.map(({ index }) => result.points[index].label))} ${suspects.length === 1 ? 'is' : 'are'} suspect`
    : VERDICT_TITLES[verdict].split(':')[0].toLowerCase();
}

/** Some ring's figures would change without its suspect points. */
export const restsOnSuspects = (project: Project): boolean =>
  soundRings(project).some(({ fit }) => fit.withoutSuspects?.movesAnswer);

export const doubtfulRings = (project: Project): RingResult[] =>
  evaluate(project).rings.filter(
    (result) => !result.ok || result.fit.verdict !== 'good' || isForeign(result, project),
  );

export function structureVerdict(project: Project): Statement {
  const { rings } = evaluate(project);
  const doubtful = doubtfulRings(project);
  const untested = fittedOnly(rings).filter(({ fit }) => fit.warnings.includes('untested'));
  if (doubtful.length === 0 && untested.length > 0)
    return {
      tone: 'info',
      title: 'Too few points to find a bad shot',
      detail: `The rings fit, but it takes five points to test one. Not tested: ${namesOf(untested.map(({ ring }) => ring.name))}.`,
    };
  if (doubtful.length === 0)
    return {
      tone: 'good',
      title: 'Every ring fits well',
      detail: `No suspect point in ${countOf(rings.length, 'ring')}.`,
    };
  const lean = leanOf(project);
  const touchesLean = lean && doubtful.some((result) => result === lean.base || result === lean.top);
  const detail = [
    ...doubtful
      .slice(0, RINGS_EXPLAINED)
      .map((result) => `Ring ${result.ring.name}: ${doubtAbout(result, project)}.`),
    doubtful.length > RINGS_EXPLAINED &&
      `Also ${namesOf(doubtful.slice(RINGS_EXPLAINED).map(({ ring }) => ring.name))}.`,
    touchesLean && `The lean depends on ${doubtful.length === 1 ? 'this ring' : 'one of these rings'}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return {
    tone: 'caution',
    title: `Check ${countOf(doubtful.length, 'ring')} of ${grouped(rings.length)}`,
    detail,
  };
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
  return [
    worst('horizontal', ['Left of', 'Right of']),
    worst('vertical', ['Below', 'Above']),
    { label: 'Chainage', value: range },
  ];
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

export interface RingColumn {
  readonly name: string;
  readonly cell: (result: FittedRing) => string;
  /** Shown where there is only room for a few. */
  readonly main: boolean;
}

/** The ring table's figures, for the screen, the report and the CSV alike. */
export function ringColumns(project: Project, format: Format): RingColumn[] {
  const lean = leanOf(project);
  const hasAxis = project.design.axis !== null;
  const small = format.residualUnit;
  const onAxis = (
    name: string,
    print: (deviation: NonNullable<ReturnType<typeof compareWithDesign>['axis']>) => string,
  ): RingColumn => ({
    name,
    main: true,
    cell: (result) => {
      const { axis } = compareWithDesign(result, project.design);
      return axis ? print(axis) : '';
    },
  });
  const fromBase = (name: string, print: (shift: ReturnType<typeof centerShift>) => string): RingColumn[] =>
    lean
      ? [
          {
            name,
            main: !hasAxis,
            cell: (result) => (result === lean.base ? '' : print(centerShift(result, lean.base))),
          },
        ]
      : [];
  return [
    ...format.axisNames.map((name, i) => ({
      name,
      main: i === 2 && !hasAxis,
      cell: ({ fit }: FittedRing) => format.coordinates(fit.center)[i],
    })),
    { name: 'Radius', main: true, cell: ({ fit }) => format.number(fit.radius) },
    {
      name: `RMSE ${small}`,
      main: !lean && !hasAxis,
      cell: ({ fit }) => format.residual(fit.rmse).replace('+', ''),
    },
    ...fromBase(`Shift ${small}`, ({ x, y }) => format.residual(Math.hypot(x, y)).replace('+', '')),
    ...fromBase('Bearing', (shift) => format.bearing(bearingOf(shift))),
    ...(hasAxis
      ? [
          onAxis('Chainage', ({ chainage }) => format.number(chainage)),
          onAxis(`Hz ${small}`, ({ horizontal }) => format.residual(horizontal)),
          onAxis(`Vt ${small}`, ({ vertical }) => format.residual(vertical)),
        ]
      : []),
  ];
}

export function cylinderVerdict(fit: CylinderFit, points: readonly SurveyPoint[], format: Format): Statement {
  const statements: Record<CylinderFit['verdict'], Statement> = {
    good: {
      tone: 'good',
      title: VERDICT_TITLES.good,
      detail: `The points agree, with an RMSE of ${format.small(fit.rmse)}.`,
    },
    checkPoints: {
      tone: 'caution',
      title: VERDICT_TITLES.checkPoints,
      detail: `Far outside the scatter of the rest: ${namesOf(fit.suspects.map((i) => points[i].label))}. Exclude a bad shot; keep a real dent.`,
    },
    weakAxis: {
      tone: 'caution',
      title: 'The cylinder is poorly fixed',
      detail:
        'The points scatter widely or cover little of it. Check them, and shoot further round and along the surface.',
    },
    untested: {
      tone: 'caution',
      title: 'Too few points to find a bad shot',
      detail: `The RMSE is ${format.small(fit.rmse)}, but on a cylinder it takes ${LEAST_TESTABLE_ON_CYLINDER} points to single one out, and a spot shot twice counts once. Shoot more.`,
    },
    notACylinder: {
      tone: 'danger',
      title: 'Not one cylinder',
      detail:
        'The points scatter too widely about any cylinder, so do not use these figures. Exclude what does not belong.',
    },
  };
  return statements[fit.verdict];
}

/** The first fact is the answer. */
export const cylinderFacts = (fit: CylinderFit, format: Format): FactSection => ({
  title: 'Cylinder',
  facts: [
    { label: 'Radius', value: format.length(fit.radius), note: intervalNote(fit.radius95, format) },
    { label: 'Diameter', value: format.length(2 * fit.radius) },
    { label: 'RMSE', value: format.small(fit.rmse) },
    ...positionFacts('Axis start', fit.center, format),
    {
      label: 'Axis position',
      value: intervalNote(fit.position95, format) ?? '',
      note: 'Across the axis, amid the points',
    },
    { ...directionFact('Axis', fit.normal, format), note: `± ${format.angle(fit.axis95Deg)} (95%)` },
    ...(fit.normal.z < Math.SQRT1_2
      ? axisFacts(axisDirection(fit.normal), format)
      : [
          {
            label: 'Axis from plumb',
            value: format.angle(Math.acos(Math.min(1, fit.normal.z)) / DEGREE),
            note: `Towards bearing ${format.bearing(bearingOf(fit.normal))}`,
          },
        ]),
    { label: 'Length shot', value: format.length(fit.length) },
    { label: 'Arc covered', value: format.angle(fit.arcDeg) },
  ],
});
