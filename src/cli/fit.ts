import type { Command } from 'commander';
import { narrowed, wholeOf, type Subject } from '../analysis/subject';
import { excessToSetOut } from '../formats/writing/points-to-set-out';
import { present } from '../presentation/facts';
import { createFormat } from '../presentation/format';
import { plainFitStatement } from '../presentation/headline';
import { fitFailureStatement } from '../presentation/ring/fit-failures';
import { SCHEDULE_SWAPPED, scheduleStatements } from '../presentation/site/site-facts';
import { isTableFile, TABLE_FILES } from '../presentation/table-files';
import { shortName } from '../presentation/titles';
import type { Project } from '../project/project';
import { computeProject, settingsOf } from './build-project';
import { Failure, warn, WrongCall } from './failure';
import { FIT_OPTIONS } from './fit-options';
import { fitJson } from './json-output';
import type { Options } from './options';
import { codeOf } from './ring-json';
import { exported, run, type Work } from './run';
import { withChecks, withSetup } from './staking';
import { warnOfUnusedLimits } from './trade-options';
import {
  warnOfComparison,
  warnOfDoubts,
  warnOfNameClash,
  warnOfStaking,
  warnOfUnlikelyOffsets,
} from './warnings';

function subjectNamed(project: Project, ringName: string | undefined): Subject {
  const whole = wholeOf(project);
  if (ringName === undefined) return whole;
  const results = whole.objects.flatMap(({ rings }) => rings);
  const result = results.find((each) => shortName(each, whole) === ringName);
  const subject = result && (results.length === 1 ? whole : narrowed(whole, result.ring.id));
  if (!subject) throw new WrongCall('unknownRing', `No ring is named ${ringName}.`);
  return subject;
}

function refuseWithoutResult({ rings, shells, schedule }: Subject): void {
  const failed =
    shells.find(({ ok }) => !ok) ?? (shells.length > 0 || rings.some(({ ok }) => ok) ? null : rings[0]);
  if (failed && !failed.ok) throw new Failure(codeOf(failed), fitFailureStatement(failed));
  if (schedule?.isSwapped) throw new Failure('scheduleSwapped', SCHEDULE_SWAPPED);
}

const fitCommand: Work = async (read, options) => {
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

export function defineFit(command: Command): void {
  for (const addTo of FIT_OPTIONS) addTo(command);
  command.action((file: string, options: Options) => run(fitCommand, file, options));
}
