import path from 'node:path';
import { compute, refit } from '../analysis/compute';
import { putBack } from '../analysis/put-back';
import type { PointsRead } from '../formats/reading/reading';
import { withRule } from '../project/edit-grouping';
import {
  changeDesign,
  changeFitOptions,
  changeSetOut,
  chooseKind,
  chooseShape,
  editObjects,
  editRings,
  flip,
  withSchedule,
} from '../project/edit-objects';
import { changePoints, changeSurvey, idsOf, setIncluded } from '../project/edit-points';
import { withCodes, withParts } from '../project/find-points';
import { ringsOf, type SetOutOptions } from '../project/objects';
import { createProject, JOB_DETAIL_NAMES, type Project } from '../project/project';
import { DEFAULT_SETTINGS, type Settings } from '../project/settings';
import { hasCurrentResult } from '../project/staleness';
import { withEarlierSurveys } from './earlier';
import { WrongCall } from './failure';
import type { Options } from './options';
import { readAxisFile, readScheduleFile } from './read-input';
import { typedPosition } from './staking';
import { impliedKind, tradeDesign, withOwnValues } from './trade-options';

/** Without the options that were not given, so that they leave a stored or default value alone. */
export const given = <Values extends object>(values: Values): Partial<Values> =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Partial<Values>;

export function settingsOf(options: Options): Settings {
  const { decimals, residualUnit, angleUnit, paper, company, logo, threshold, separator, ids } = options;
  return {
    ...DEFAULT_SETTINGS,
    ...given({ decimals, residualUnit, angleUnit, paper, company, logo }),
    ...given({ thresholdFactor: threshold, exportSeparator: separator, exportIds: ids }),
  };
}

const idsLabelled = ({ survey }: Project, labels: readonly string[] = []): number[] =>
  labels.flatMap((label) => {
    const ids = idsOf(survey.points.filter((point) => point.label === label));
    if (ids.length === 0) throw new WrongCall('unknownId', `No point has the ID ${label}.`);
    return ids;
  });

export const emptyProject = (file: string): Project =>
  createProject('', file === '-' ? 'Standard input' : path.parse(file).name, new Date().toISOString());

export function projectOf(
  file: string,
  { points, issues, unit, axisOrder }: PointsRead,
  options: Options,
): Project {
  const empty = emptyProject(file);
  return {
    ...changeSurvey(empty, { points, issues, text: null }),
    unit: options.unit ?? unit ?? empty.unit,
    axisOrder: axisOrder ?? (options.northFirst ? 'northFirst' : 'xy'),
  };
}

function withChosenPoints(project: Project, { only, code, exclude, keep }: Options): Project {
  const { points } = project.survey;
  const unknown = code?.find((each) => withCodes(points, [each]).length === 0);
  if (unknown !== undefined) throw new WrongCall('unknownCode', `No point has the code ${unknown}.`);
  const wanted = new Set(withParts(code ? withCodes(points, code) : points, only ?? ''));
  // The others are excluded, and none is put back: a project file's own exclusions stand.
  const others = wanted.size < points.length ? points.filter((point) => !wanted.has(point)) : null;
  let chosen = others ? setIncluded(project, idsOf(others), false) : project;
  if (keep) chosen = changePoints(chosen, idsLabelled(project, keep), { kept: true });
  return exclude ? setIncluded(chosen, idsLabelled(project, exclude), false) : chosen;
}

/** All that can change a fit. The project comes back as it is where none of it is given. */
function withFitOptions(read: Project, options: Options): Project {
  const { method, plane, accuracy, normalOffset, kind = impliedKind(options), rings } = options;
  const fitOptions = given({
    method,
    plane,
    accuracy,
    normalOffset,
    heldRadius: options.radius,
    radialOffset: options.targetOffset,
  });
  const shape = (['cylinder', 'cone', 'sphere'] as const).find((each) => options[each]);
  let project = withChosenPoints(read, options);
  if (Object.keys(fitOptions).length > 0) project = changeFitOptions(project, null, fitOptions);
  if (kind === 'auto')
    project = { ...editObjects(project, null, () => ({ isKindChosen: false })), result: null };
  else if (kind) project = chooseKind(project, null, kind);
  if (rings ?? (shape && project.objects.length > 1)) project = withRule(project, rings ?? 'one');
  if (shape && project.objects.length > 1) project = compute(project, project.updatedAt);
  return shape ? chooseShape(project, null, shape) : project;
}

async function withDesign(project: Project, options: Options): Promise<Project> {
  const { radialTolerance, planeTolerance, leanTolerance, axisTolerance, positionTolerance, designCenter } =
    options;
  if (designCenter && ringsOf(project.objects).length > 1)
    throw new WrongCall('severalRings', '--design-center is for a file of one ring.');
  const axis =
    options.designAxis === undefined ? undefined : await readAxisFile(options.designAxis, project, options);
  const design = given({
    radius: options.designRadius,
    radialTolerance,
    planeTolerance,
    leanTolerance,
    axisTolerance,
    positionTolerance,
    axis,
    ...tradeDesign(options, project),
  });
  const centred = designCenter
    ? editRings(project, null, () => ({ designCenter: typedPosition(designCenter, project) }))
    : project;
  const designed = withOwnValues(changeDesign(centred, null, design), options);
  if (options.schedule === undefined) return designed;
  const piles = await readScheduleFile(options.schedule, project, options);
  return withSchedule(designed, { piles, statesOrder: true });
}

export function givenSetOut(options: Options): Partial<SetOutOptions> {
  const { offset, radius2, parts, start, clockwise, straddle, prefix, firstNumber } = options;
  return given({
    offset,
    radius: radius2,
    parts,
    startAngleDeg: start,
    clockwise,
    straddle,
    prefix,
    firstNumber,
  });
}

function withSetOut(project: Project, options: Options): Project {
  const startFrom =
    options.startFrom === undefined || options.startFrom === 'north'
      ? options.startFrom
      : { pointId: idsLabelled(project, [options.startFrom])[0] };
  const flipped = options.flip ? flip(project, null) : project;
  return changeSetOut(flipped, null, { ...givenSetOut(options), ...given({ startFrom }) });
}

export const withJobDetails = (project: Project, options: Options): Project => ({
  ...changeSurvey(project, given({ date: options.date })),
  details: {
    ...project.details,
    ...given(Object.fromEntries(JOB_DETAIL_NAMES.map((name) => [name, options[name]]))),
  },
  reportSections: { ...project.reportSections, ...options.sections, ...options.withoutSections },
});

export async function computeProject(read: Project, options: Options): Promise<Project> {
  const now = new Date().toISOString();
  const asked = withFitOptions(read, options);
  // A project file keeps its rings, as it does when a point is excluded beside the result.
  const keepsRings = asked !== read && hasCurrentResult(read) && asked.result !== null;
  const computed = (keepsRings ? refit : compute)(asked, now);
  const fitted = options.keep ? refit(putBack(computed, idsLabelled(read, options.keep)), now) : computed;
  const designed = withJobDetails(withSetOut(await withDesign(fitted, options), options), options);
  return designed.result ? withEarlierSurveys(designed, options) : designed;
}
