import { setAsideIn } from '../analysis/evaluation';
import { narrowed, wholeOf, type Subject } from '../analysis/subject';
import { pointsToText } from '../formats/delimited/point-table';
import { excessToSetOut } from '../formats/writing/points-to-set-out';
import { present, sentenceOf } from '../presentation/facts';
import { createFormat, type Format } from '../presentation/format';
import { headlineOf, plainFitStatement } from '../presentation/headline';
import { fitFailureStatement } from '../presentation/ring/fit-failures';
import { nameClash } from '../presentation/ring/set-out-facts';
import { SCHEDULE_SWAPPED, scheduleStatements } from '../presentation/site/site-facts';
import { isTableFile, TABLE_FILES } from '../presentation/table-files';
import { partTitle, shortName } from '../presentation/titles';
import type { Project } from '../project/project';
import { isLikelyOffset } from '../project/target-offset';
import { computeProject, settingsOf } from './build-project';
import { warnOfComparison } from './earlier';
import { Failure, warn } from './failure';
import { fitJson } from './json-output';
import type { Options } from './options';
import { codeOf } from './ring-json';
import { exported, type Command } from './run';
import { warnOfStaking, withChecks, withSetup } from './staking';
import { warnOfUnusedLimits } from './trade-options';

function subjectNamed(project: Project, ringName: string | undefined): Subject {
  const whole = wholeOf(project);
  if (ringName === undefined) return whole;
  const results = whole.objects.flatMap(({ rings }) => rings);
  const result = results.find((each) => shortName(each, whole) === ringName);
  const subject = result && (results.length === 1 ? whole : narrowed(whole, result.ring.id));
  if (!subject) throw new Failure('unknownRing', `No ring is named ${ringName}.`, 2);
  return subject;
}

function refuseWithoutResult({ rings, shells, schedule }: Subject): void {
  const failed =
    shells.find(({ ok }) => !ok) ?? (shells.length > 0 || rings.some(({ ok }) => ok) ? null : rings[0]);
  if (failed && !failed.ok) throw new Failure(codeOf(failed), fitFailureStatement(failed));
  if (schedule?.isSwapped) throw new Failure('scheduleSwapped', SCHEDULE_SWAPPED);
}

/** A file of bare points cannot carry a doubt, so it is told here. */
function warnOfDoubts(subject: Subject, format: Format): void {
  const doubtful = subject.ring ? [] : subject.objects.flatMap((each) => each.doubtful);
  for (const part of [
    subject,
    ...present(doubtful.map(({ ring }) => narrowed({ ...subject, plainFit: null }, ring.id))),
  ]) {
    const leavesShotsOut = setAsideIn(part.rings).length + part.loose.length > 0;
    for (const statement of headlineOf(part, format).carried)
      if (statement.tone !== 'good' || leavesShotsOut)
        warn(present([partTitle(part), sentenceOf(statement)]).join(': '));
  }
}

/** The app asks about these. Here they are taken as given. */
function warnOfUnlikelyOffsets({ unit }: Project, { targetOffset = 0, normalOffset = 0 }: Options): void {
  for (const [key, flag, value] of [
    ['radialOffset', '--target-offset', targetOffset],
    ['normalOffset', '--normal-offset', normalOffset],
  ] as const)
    if (!isLikelyOffset(key, value, unit))
      warn(
        `${flag} is taken as ${value} ${unit}, far more than a prism or a pole. Give it in the file's unit.`,
      );
}

function warnOfNameClash({ ring, project }: Subject): void {
  const clash = ring?.ok && nameClash(ring, project.survey.points);
  if (clash) warn(`${sentenceOf(clash)} Give another --prefix.`);
}

export const fitCommand: Command = async (read, options) => {
  const fitted = subjectNamed(await computeProject(withSetup(read, options), options), options.ring);
  refuseWithoutResult(fitted);
  const subject = await withChecks(fitted, options);
  const settings = settingsOf(options);
  const format = createFormat(subject.project, settings);
  warnOfUnusedLimits(subject.project, options);
  warnOfUnlikelyOffsets(subject.project, options);
  const topic = options.export && isTableFile(options.export) && TABLE_FILES[options.export].topic;
  const excess = excessToSetOut(subject);
  if (!excess && (options.json ?? topic === 'staking')) warnOfStaking(subject, format);
  if (options.json ?? topic === 'movement') warnOfComparison(subject, format);
  if (options.json) {
    if (excess) throw new Failure('cannotExport', excess);
    present([plainFitStatement(subject, format), ...scheduleStatements(subject, format)]).forEach(warn);
    return fitJson(subject, settings.thresholdFactor);
  }
  if (options.export) warnOfDoubts(subject, format);
  if (['txt', 'gsi', 'sdr'].includes(options.export ?? '')) warnOfNameClash(subject);
  return exported(options.export, subject, settings);
};

export const pointsCommand: Command = async ({ survey: { points }, axisOrder }, { json }) => {
  if (points.length === 0) throw new Failure('noPoints', 'No point could be read.');
  return json
    ? { points: points.map(({ label, x, y, z, code }) => ({ label, x, y, z, code })) }
    : `${pointsToText(points, axisOrder)}\n`;
};
