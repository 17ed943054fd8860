import type { Command } from 'commander';
import path from 'node:path';
import { surveyOfFile, surveyOfProject } from '../analysis/change/add-survey';
import { atOnce } from '../math/steps';
import { MAX_EARLIER_SURVEYS } from '../project/earlier-surveys';
import type { EarlierSurvey, Project } from '../project/project';
import { LENGTH_UNITS } from '../project/units';
import { oneOf } from './arguments';
import { Failure, WrongCall } from './failure';
import type { Options } from './options';
import { readProjectInput } from './project-input';
import { readEarlierFile } from './read-input';
import { columnLetters } from './reading-options';

export type EarlierOptions = Record<'earlier' | 'earlierDate', string[]> & { earlierProject: string };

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
    throw new WrongCall('noEarlier', 'Give an --earlier FILE for each --earlier-date.');
  if (files.length > MAX_EARLIER_SURVEYS)
    throw new WrongCall('tooManySurveys', `Give --earlier ${MAX_EARLIER_SURVEYS} times at most.`);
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
