import { Option, type Command } from 'commander';
import { placeCircle, type DesignProblem } from '../analysis/staking/design-circle';
import { subjectOf, type Subject } from '../analysis/subject';
import type { ExportKind } from '../formats/writing/exports';
import { createFormat } from '../presentation/format';
import { NO_SECOND_CIRCLE } from '../presentation/ring/set-out-facts';
import { chainageRange, designHeadline, designProblemStatement } from '../presentation/staking/design-facts';
import { designCircleTitle } from '../presentation/words/staking';
import { changeDesign } from '../project/edit-objects';
import { changeDesignCircle, designCircleOf, nextDesignId } from '../project/edit-staking';
import type { Project } from '../project/project';
import type { DesignCircle } from '../project/staking';
import { LENGTH_UNITS } from '../project/units';
import { bounded, number, oneOf, orRefuse, position, positive } from './arguments';
import { emptyProject, given, givenSetOut, settingsOf, withJobDetails } from './build-project';
import { Failure, warn, WrongCall } from './failure';
import type { Options } from './options';
import { readAxisFile } from './read-input';
import { answerOptions, axisFileOptions } from './reading-options';
import { reportOptions } from './report-options';
import { setOutJson } from './ring-json';
import { exported, run } from './run';
import { exportOptions, pointFileOptions, projectOption, secondCircleOptions } from './shared-options';
import { stakingOptions, typedPosition, withChecks, withSetup, type GivenPosition } from './staking';
import { warnOfStaking } from './warnings';

export type DesignOptions = Record<'bearing' | 'grade' | 'chainage', number> & {
  center: GivenPosition;
  circle: string;
};

const EXPORTS: ExportKind[] = ['results', 'txt', 'csv', 'polar', 'checks', 'gsi', 'sdr', 'dxf', 'html'];

const MISSING_OPTIONS: Partial<Record<DesignProblem, string>> = {
  noCenter: '--center A,B,Z, or --design-axis and --chainage',
  noRadius: '--radius',
  noBearing: '--bearing with --grade',
  noAxis: '--design-axis',
  whichAxis: '--design-axis',
  noChainage: '--chainage',
};

/** A project file's own circle, unless the options place a new one. */
function chosenIn(project: Project, { circle: name, center, chainage }: Options): number {
  const { designCircles } = project.staking;
  const isNew = name === undefined && ((center ?? chainage) !== undefined || designCircles.length === 0);
  if (isNew) return nextDesignId(project);
  const named = designCircles.filter(
    (circle) => designCircleTitle(circle) === (name ?? designCircleTitle(circle)),
  );
  if (named.length === 1) return named[0].id;
  const held = designCircles.map((circle) => `"${designCircleTitle(circle)}"`).join(', ') || 'none';
  throw new WrongCall(
    'unknownCircle',
    `Give --circle NAME, for one design circle. The project holds ${held}.`,
  );
}

async function withCircle(read: Project, id: number, options: Options): Promise<Project> {
  const { center, radius, bearing, grade, chainage, designAxis, startFrom, flip } = options;
  if (startFrom !== undefined && startFrom !== 'north')
    throw new WrongCall('unknownId', 'A design circle has no points to start from. Give --start-from north.');
  const before = designCircleOf(read, id);
  const placings: [unknown, DesignCircle['placing']][] = [
    [chainage ?? designAxis, 'onAxis'],
    [bearing ?? grade, 'facing'],
    [center, 'level'],
  ];
  const project =
    designAxis === undefined
      ? read
      : changeDesign(read, null, { axis: await readAxisFile(designAxis, read, options) });
  return changeDesignCircle(project, id, {
    ...given({
      placing: placings.find(([value]) => value !== undefined)?.[1],
      center: center && typedPosition(center, project),
      radius,
      bearingDeg: bearing,
      gradePercent: grade,
      chainage,
    }),
    flipped: before.flipped !== !!flip,
    setOut: { ...before.setOut, ...givenSetOut(options), ...given({ startFrom }) },
  });
}

async function designCommand(read: Project, options: Options): Promise<string | object> {
  const id = chosenIn(read, options);
  const project = withSetup(withJobDetails(await withCircle(read, id, options), options), options);
  const settings = settingsOf(options);
  const format = createFormat(project, settings);
  const circle = designCircleOf(project, id);
  const placed = placeCircle(project, circle);
  if (typeof placed === 'string') {
    if (MISSING_OPTIONS[placed]) throw new WrongCall(placed, `Give ${MISSING_OPTIONS[placed]}.`);
    throw new Failure(placed, designProblemStatement(placed, chainageRange(project, circle, format)));
  }
  if (placed.setOut.points.length === 0) throw new Failure('cannotExport', NO_SECOND_CIRCLE);
  const subject = await withChecks(subjectOf(project, id) as Subject, options);
  if (options.json ?? options.export) {
    designHeadline(placed, format).carried.forEach(warn);
    warnOfStaking(subject, format);
  }
  if (options.json)
    return { unit: project.unit, axis: placed.axis ?? undefined, ...setOutJson(subject.project, placed) };
  return exported(options.export, subject, settings);
}

async function newProject(file: string, { unit, northFirst }: Options): Promise<Project> {
  if (file !== '') throw new Failure('notAProject', `${file} is not a project file.`);
  return { ...emptyProject('Design'), ...given({ unit }), axisOrder: northFirst ? 'northFirst' : 'xy' };
}

const fullPosition = (text: string): number[] =>
  orRefuse(text.split(',').length === 3 ? position(text) : null, 'three numbers split by commas');

export function defineDesign(command: Command): void {
  const onAxis = ['chainage', 'designAxis'];
  const placing = <Value>(flags: string, description: string, parse: (text: string) => Value): Option =>
    new Option(flags, description).argParser(parse).conflicts(onAxis);
  projectOption(command)
    .argument('[project-file]', 'for its design circle, its design axis or its station')
    .option('--circle <name>', 'which design circle, where the project holds several')
    .optionsGroup('Circle:')
    .addOption(placing('--center <a,b,z>', 'its centre', fullPosition))
    .option('--radius <r>', 'its radius', bounded(positive))
    .addOption(
      placing('--bearing <degrees>', 'it stands upright and faces this way (default: it is level)', number),
    )
    .addOption(
      placing('--grade <percent>', 'of its axis, rising along the bearing (default: 0)', bounded(number)),
    )
    .option('--design-axis <file>', 'chainage and coordinates of a centre line')
    .option('--chainage <c>', 'it stands square to that line here', number)
    .addOption(oneOf('--unit <unit>', 'of all lengths (default: m)', LENGTH_UNITS))
    .option('--north-first', 'the first coordinate is north');
  stakingOptions(secondCircleOptions(command));
  answerOptions(axisFileOptions(command.optionsGroup('Reading:')));
  exportOptions(command, EXPORTS);
  reportOptions(pointFileOptions(command)).action((file: string | undefined, options: Options) =>
    run(designCommand, file ?? '', options, newProject),
  );
}
