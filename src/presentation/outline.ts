import type { Plot } from './plots/plot';
import { ringPlots } from './plots/ring-plots';
import { cylinderPlot, structurePlots } from './plots/structure-plots';
import type { Circle } from '../math/circle';
import type { FactSection, Statement } from './facts';
import { fitFailureStatement } from './fit-failures';
import { designFacts, formFacts, settlementFacts } from './form-facts';
import { createFormat, type Format } from './format';
import {
  circleFacts,
  methodFacts,
  planeFacts,
  qualityFacts,
  radiusFact,
  secondCircleFacts,
} from './ring-facts';
import { cylinderFacts, cylinderVerdict } from './cylinder-facts';
import { splitSentence, structureFacts } from './structure-facts';
import { structureVerdict } from './structure-verdict';
import { ringFindings, structureFindings } from './tolerances';
import { cautionsOf, offsetDirection, startDirection, verdictOf, withoutSuspectsFacts } from './verdict';
import type { Steps } from '../math/steps';
import { isRingOutside } from '../analysis/design-comparison';
import type { RingResult, SetOut } from '../analysis/evaluation';
import type { Project, SetOutOptions, SurveyPoint } from '../project/project';
import { settlementOf } from '../analysis/ring-form';
import type { Settings } from '../project/settings';
import { contentsOf, type Contents, type Scope } from '../formats/writing/scope';
import {
  cylinderResiduals,
  divisionTable,
  residualTable,
  ringTable,
  settlementTable,
  type Table,
} from './tables/tables';

/** A structure, a ring or a cylinder, as the copied text and the report both tell it. The first fact is its answer. */
export interface Chapter {
  readonly title: string;
  readonly statements: readonly Statement[];
  readonly sections: readonly FactSection[];
  readonly plots: () => readonly Plot[];
  readonly tables: readonly Table[];
}

export interface OutlineLimits {
  /** Rows of a table. */
  readonly rows: number;
  /** With more rings than this, only those with a finding get a chapter, up to this many. */
  readonly rings: number;
}

interface Context {
  readonly project: Project;
  readonly settings: Settings;
  readonly format: Format;
  readonly limits: OutlineLimits;
}

function setOutTable(
  fitted: Circle,
  upright: boolean,
  options: SetOutOptions,
  setOut: SetOut,
  points: readonly SurveyPoint[],
  { format, limits }: Context,
): Steps<Table> {
  const { startFrom } = options;
  const start =
    typeof startFrom === 'object' ? points.find(({ id }) => id === startFrom.pointId)?.label : undefined;
  const angle = `Start angle ${format.angle(options.startAngleDeg)}${options.straddle ? ' and half a pitch' : ''}.`;
  const note = `Offset ${format.length(options.offset)}. ${offsetDirection(fitted, format)} ${angle} ${startDirection(fitted, upright, options, start, format)}`;
  return divisionTable(setOut, note, format, limits.rows);
}

function* ringChapter(result: RingResult, context: Context): Steps<Chapter> {
  const { project, settings, format, limits } = context;
  const title = project.rings.length > 1 ? `Ring ${result.ring.name}` : 'Result';
  if (!result.ok)
    return {
      title,
      statements: [fitFailureStatement(result.failure)],
      sections: [],
      plots: () => [],
      tables: [],
    };
  const { fit, points, ring, setOut } = result;
  const circle = circleFacts(fit, format);
  const settlement = settlementOf(result);
  yield;
  const sections = [
    { ...circle, facts: [radiusFact(fit, project.fitOptions, format), ...circle.facts] },
    withoutSuspectsFacts(fit, format),
    designFacts(result, project.design, format),
    planeFacts(fit, format),
    qualityFacts(fit, points.length, format),
    formFacts(result, format),
    ...(settlement ? [settlementFacts(settlement, format)] : []),
    secondCircleFacts(setOut, format),
  ];
  yield;
  return {
    title,
    statements: [
      verdictOf(result, format),
      ...ringFindings(result, project.design, format),
      ...cautionsOf(result, format),
    ],
    sections: sections.filter(({ facts }) => facts.length > 0),
    plots: () => ringPlots(result, project.design, format),
    tables: [
      yield* residualTable(result, project.design, settings.thresholdFactor, format, limits.rows),
      ...(settlement && settlement.stations.length <= limits.rows
        ? [yield* settlementTable(settlement, format)]
        : []),
      yield* setOutTable(fit, fit.uprightAxis !== null, ring.setOut, setOut, points, context),
    ],
  };
}

function* cylinderChapter(
  { fit, setOut }: NonNullable<Contents['cylinder']>,
  options: SetOutOptions,
  context: Context,
): Steps<Chapter> {
  const {
    project: { points },
    format,
    limits,
  } = context;
  return {
    title: 'Cylinder',
    statements: [cylinderVerdict(fit, points, format)],
    sections: [cylinderFacts(fit, format), secondCircleFacts(setOut, format)],
    plots: () => [cylinderPlot(fit, points, format)],
    tables: [
      yield* cylinderResiduals(fit, points, format, limits.rows),
      yield* setOutTable(fit, fit.upright, options, setOut, points, context),
    ],
  };
}

export function* outlineOf(
  project: Project,
  settings: Settings,
  scope: Scope,
  limits: OutlineLimits,
): Steps<{ chapters: Chapter[]; method: FactSection }> {
  const format = createFormat(project, settings);
  const context = { project, settings, format, limits };
  const { rings, cylinder } = contentsOf(project, scope);
  const hasFinding = (result: RingResult): boolean =>
    !result.ok ||
    result.fit.verdict !== 'good' ||
    isRingOutside(result, project.design) ||
    result.points.some(({ included }) => !included);
  const detailed = rings.length > limits.rings ? rings.filter(hasFinding).slice(0, limits.rings) : rings;
  const abridged =
    detailed.length < rings.length
      ? ` Only rings with a doubt, a finding or an excluded point are shown in full, ${limits.rings} at most.`
      : '';
  const chapters: Chapter[] = [];
  if (rings.length > 1) {
    chapters.push({
      title: 'Structure',
      statements: [structureVerdict(project, format), ...structureFindings(project, format)],
      sections: [structureFacts(project, format)],
      plots: () => structurePlots(project, format),
      tables: [{ ...(yield* ringTable(project, format)), note: `${splitSentence(project)}.${abridged}` }],
    });
  }
  if (cylinder && project.cylinderSetOut)
    chapters.push(yield* cylinderChapter(cylinder, project.cylinderSetOut, context));
  for (const result of detailed) chapters.push(yield* ringChapter(result, context));
  const ownOffsets = project.points.some((point) => point.radialOffset || point.normalOffset);
  return { chapters, method: methodFacts(project.fitOptions, ownOffsets, format) };
}
