import path from 'node:path';
import type { Command } from 'commander';
import { surveyOfFile, surveyOfProject } from '../analysis/change/add-survey';
import type { Change } from '../analysis/change/estimate';
import type { RingChange } from '../analysis/change/ring-change';
import { changeOf } from '../analysis/change/subject-change';
import { hasMoved, verdictOf } from '../analysis/change/verdict';
import type { ObjectResult, RingResult } from '../analysis/evaluation';
import type { Subject } from '../analysis/subject';
import { atOnce } from '../math/steps';
import { along, scale } from '../math/vector';
import { changeHeadline } from '../presentation/change/change-headline';
import { sentenceOf } from '../presentation/facts';
import type { Format } from '../presentation/format';
import { MAX_EARLIER_SURVEYS } from '../project/earlier-surveys';
import type { EarlierSurvey, Project } from '../project/project';
import { LENGTH_UNITS } from '../project/units';
import { oneOf } from './arguments';
import { Failure, warn } from './failure';
import type { Options } from './options';
import { readProjectInput } from './project-input';
import { readEarlierFile, type EarlierReading } from './read-input';
import { columnLetters } from './reading-options';

export type EarlierOptions = Record<'earlier' | 'earlierDate', string[]> &
  EarlierReading & { earlierProject: string };

const gathered = (value: string, before: string[] = []): string[] => [...before, value];

export const earlierOptions = (command: Command): Command =>
  command
    .optionsGroup('Two dates:')
    .option(
      '--earlier <file>',
      'points or a project file of an earlier survey; repeat it for more dates',
      gathered,
    )
    .option('--earlier-date <date>', 'the date of each, in the same order', gathered)
    .addOption(
      oneOf(
        '--earlier-unit <unit>',
        "where its file does not say (default: the present survey's)",
        LENGTH_UNITS,
      ),
    )
    .option(
      '--earlier-columns <letters>',
      'as --columns, which it takes where it has no header',
      columnLetters,
    )
    .option('--earlier-sheet <name>', 'of its workbook')
    .option('--earlier-layer <name>', 'of its drawing')
    .option('--earlier-project <name>', 'of its project file');

async function earlierSurvey(
  file: string,
  project: Project,
  options: Options,
): Promise<EarlierSurvey | null> {
  const source = await readProjectInput(file, { project: options.earlierProject }, '--earlier-project');
  if (source) return atOnce(surveyOfProject)(source, project);
  const { points, unit } = await readEarlierFile(file, project, options);
  return atOnce(surveyOfFile)(
    { name: path.basename(file), points, unit: options.earlierUnit ?? unit ?? project.unit },
    project,
  );
}

export async function withEarlierSurveys(project: Project, options: Options): Promise<Project> {
  const { earlier: files = [], earlierDate: dates = [] } = options;
  if (dates.length > files.length)
    throw new Failure('noEarlier', 'Give an --earlier FILE for each --earlier-date.', 2);
  if (files.length > MAX_EARLIER_SURVEYS)
    throw new Failure('tooManySurveys', `Give --earlier ${MAX_EARLIER_SURVEYS} times at most.`, 2);
  const added: EarlierSurvey[] = [];
  for (const [place, file] of files.entries()) {
    const survey = await earlierSurvey(file, project, options);
    if (!survey)
      throw new Failure(
        'noEarlierCircle',
        `The points of ${file} make no circle. Fit that file alone to see why.`,
      );
    added.push({ ...survey, date: dates[place] ?? survey.date });
  }
  return added.length > 0 ? { ...project, earlierSurveys: [...added, ...project.earlierSurveys] } : project;
}

/** JSON and a CSV cannot carry a doubt. */
export function warnOfComparison(subject: Subject, format: Format): void {
  const [comparison] = subject.comparisons;
  if (!comparison) return;
  const change = changeOf(subject, comparison);
  const { leading, following } = changeHeadline(subject, change, format);
  for (const statement of [...leading, ...following.slice(change.verdict ? 1 : 0)])
    warn(sentenceOf(statement));
}

const withInterval = (name: string, change: Change | null | undefined, times = 1): object => ({
  [name]: change ? times * change.size : null,
  [`${name}95`]: change ? times * change.size95 : null,
});

function ringChangeJson(change: RingChange): object {
  const { earlier, axis, shift, radius, ovality, settlement, face } = change;
  return {
    earlier: earlier.ring.name,
    shift: shift && along(shift.vector, axis, (settlement?.mean ?? face?.rise)?.size ?? 0),
    significant: hasMoved(change),
    verdict: verdictOf({ rings: [change], lean: null }),
    ...withInterval('across', shift),
    ...withInterval('radius', radius),
    ...withInterval('ovality', ovality),
    settlement: settlement && {
      ...withInterval('mean', settlement.mean),
      ...withInterval('tiltPerMille', settlement.tilt, 1000),
      ...withInterval('uneven', settlement.uneven),
    },
    face: face && { ...withInterval('rise', face.rise), ...withInterval('tiltPerMille', face.tilt, 1000) },
  };
}

/** The `change` of each ring, shell and object that has one, and the `earlier` of the whole. */
export function changeJson(subject: Subject): {
  of: (part: RingResult | ObjectResult) => object | undefined;
  earlier?: object;
} {
  const [comparison] = subject.comparisons;
  if (!comparison) return { of: () => undefined };
  const { survey, grid, verdict, objects, rings } = changeOf(subject, comparison);
  const parts = new Map<RingResult | ObjectResult, object>(
    rings.map((ring) => [ring.now, ringChangeJson(ring)]),
  );
  for (const each of objects.filter((object) => object.rings.length > 0))
    parts.set(each.now, {
      earlier: each.earlier?.object.name,
      matchedBy: each.by,
      verdict: verdictOf(each, rings.length),
      lean: each.lean && {
        ...withInterval('perMille', each.lean, 1000),
        vector: grid === 'same' ? scale(each.lean.vector, 1000) : null,
      },
    });
  return {
    of: (part) => parts.get(part),
    earlier: {
      name: survey.name,
      date: survey.date,
      grid: typeof grid === 'string' ? grid : 'otherUnit',
      verdict,
    },
  };
}
