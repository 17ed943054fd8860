import type { Command } from 'commander';
import { settlementOfList } from '../analysis/settlement/of-list';
import { subjectOfList } from '../analysis/subject';
import { readLevels } from '../formats/levels/read-levels';
import { decodeText } from '../formats/reading/decode';
import { oneLine } from '../formats/writing/cells';
import { sentenceOf } from '../presentation/facts';
import { createFormat } from '../presentation/format';
import { levelListResult, levelsProblemStatement } from '../presentation/trades/level-list';
import { createLevelList, ELEVATION_UNITS, MAX_LEVELS_TEXT, type LevelsProblem } from '../project/levels';
import type { Project } from '../project/project';
import { LENGTH_UNITS } from '../project/units';
import { oneOf, positive } from './arguments';
import { emptyProject, given, settingsOf, withJobDetails } from './build-project';
import { Failure, warn, WrongCall } from './failure';
import { bytesOf } from './file-bytes';
import type { Options } from './options';
import { reportOptions } from './report-options';
import { exported, run } from './run';
import { decimalsOption, exportOptions, projectOption } from './shared-options';
import { settlementJson } from './trade-json';
import { shellOptions } from './trade-options';

const refusal = (problem: LevelsProblem): Failure =>
  new Failure(problem.code, oneLine(sentenceOf(levelsProblemStatement(problem))));

async function readLevelsFile(file: string, options: Options): Promise<Project> {
  const text = decodeText(await bytesOf(file));
  if (text.length > MAX_LEVELS_TEXT) throw refusal({ code: 'tooLong' });
  const { levels, unit, problem } = readLevels(text, options.unit ?? null, options.elevationUnit ?? null);
  if (problem) throw refusal(problem);
  return { ...emptyProject(file), levelList: { ...createLevelList(unit), text, levels } };
}

async function settlementCommand(project: Project, options: Options): Promise<string | object> {
  const { diameter, accuracy, modulus, height: shellHeight, yield: yieldStrength } = options;
  const list = {
    ...(project.levelList ?? createLevelList(project.unit)),
    ...given({ diameter, accuracy, shellHeight, yieldStrength, modulus }),
  };
  const subject = subjectOfList(withJobDetails(project, options), list);
  const settings = settingsOf(options);
  const settlement = settlementOfList(list);
  const { carried } = levelListResult(list, createFormat(subject.project, settings)).headline;
  if (settlement === 'noDiameter') throw new WrongCall(settlement, 'Give --diameter.');
  if (typeof settlement === 'string') throw new Failure(settlement, sentenceOf(carried[0]));
  if (options.json ?? options.export)
    for (const statement of carried) if (statement.tone !== 'good') warn(oneLine(sentenceOf(statement)));
  if (options.json) return { unit: list.unit, settlement: settlementJson(settlement) };
  return exported(options.export === 'csv' ? 'settlement' : options.export, subject, settings);
}

export function defineLevels(command: Command): void {
  projectOption(command)
    .argument('<file>', 'a station and its elevation on each line, clockwise; or - for standard input')
    .option('--diameter <d>', 'of the tank', positive);
  shellOptions(command)
    .option('--accuracy <sigma>', 'one standard deviation of a level (default: 1 mm)', positive)
    .addOption(
      oneOf(
        '--unit <unit>',
        'of all lengths (default: as the heading says, with inches as ft; else m)',
        LENGTH_UNITS,
      ),
    )
    .addOption(
      oneOf('--elevation-unit <unit>', 'where it differs and the heading does not say', ELEVATION_UNITS),
    );
  decimalsOption(exportOptions(command, ['results', 'settlement', 'limits', 'csv', 'html']));
  reportOptions(command).action((file: string, options: Options) =>
    run(settlementCommand, file, options, readLevelsFile),
  );
}
