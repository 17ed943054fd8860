import { Option, type Command } from 'commander';
import { distanceFromCircle } from '../analysis/staking/check';
import { setupOf } from '../analysis/staking/polar';
import { layoutsOf, withStakes } from '../analysis/staking/stakeout';
import { subjectOf, type Subject } from '../analysis/subject';
import { checkShotsOf, lacksHeights } from '../formats/reading/check-shots';
import { excessToSetOut, lacksPointsToSetOut } from '../formats/writing/points-to-set-out';
import { groupedBy, minBy } from '../math/lists';
import { atOnce } from '../math/steps';
import type { PlanPoint } from '../math/vector';
import { grouped } from '../presentation/format';
import { NO_SECOND_CIRCLE } from '../presentation/ring/set-out-facts';
import { setupFailureStatement } from '../presentation/staking/setup-facts';
import { CHECK } from '../presentation/words/staking';
import { fromColumns } from '../project/axis-order';
import { changeStaking } from '../project/edit-staking';
import type { Project } from '../project/project';
import { MAX_STAKES, type TypedPosition } from '../project/staking';
import { position } from './arguments';
import { Failure, warn, WrongCall } from './failure';
import type { Options } from './options';
import { readCheckFile } from './read-input';

export type GivenPosition = readonly [number, number, number?];

export type StakingOptions = Record<'station' | 'backsight', GivenPosition> & {
  check: string;
  eastFirst: boolean;
};

export const stakingOptions = (command: Command): Command =>
  command
    .optionsGroup('On site:')
    .option('--station <a,b,z>', 'polar values from here; without z, no height differences', position)
    .option('--backsight <a,b>', 'the angles are turned clockwise from this point', position)
    .option('--check <file>', 'shots on the marks, each compared with its nearest point')
    .option('--check-sheet <name>', "of the check shots' workbook")
    .option('--check-layer <name>', "of the check shots' drawing")
    .addOption(
      new Option(
        '--east-first',
        'confirm that the first coordinate is east, where nothing says so',
      ).conflicts('northFirst'),
    );

export const typedPosition = (
  [first, second, z]: GivenPosition,
  { axisOrder }: Project,
): PlanPoint & TypedPosition => ({
  ...fromColumns([first, second, 0], axisOrder),
  z: z ?? null,
});

export function withSetup(read: Project, options: Options): Project {
  let project: Project =
    options.eastFirst && read.axisOrder === 'xy' ? { ...read, axisOrder: 'eastFirst' } : read;
  for (const role of ['station', 'backsight'] as const) {
    const place = options[role];
    if (place)
      project = changeStaking(project, { [role]: { ...typedPosition(place, project), label: null } });
  }
  const setup = setupOf(project);
  if (setup?.ok || !(options.station ?? options.backsight ?? options.export === 'polar')) return project;
  if (!setup || setup.problem === 'missing')
    throw new WrongCall('noSetup', 'Give both --station and --backsight.');
  const code = setup.problem === 'onBacksight' ? 'stationOnBacksight' : 'setupChanged';
  throw new WrongCall(code, setupFailureStatement(setup));
}

/** Each shot goes to the circle that it lies nearest. */
export async function withChecks(subject: Subject, options: Options): Promise<Subject> {
  if (options.check === undefined) {
    if (options.export === 'checks' && subject.staked.every(({ checks }) => checks.length === 0))
      throw new WrongCall('noChecks', 'Give --check FILE.');
    return subject;
  }
  const obstacle = excessToSetOut(subject) ?? (atOnce(lacksPointsToSetOut)(subject) && NO_SECOND_CIRCLE);
  if (obstacle) throw new Failure('cannotCheck', obstacle);
  const layouts = layoutsOf(subject);
  const reading = await readCheckFile(options.check, subject.project, options);
  const shots = checkShotsOf(reading, subject.project);
  if (shots.length === 0) throw new Failure('noChecks', 'No check shot could be read.');
  if (shots.length > MAX_STAKES.checks)
    throw new Failure(
      'tooManyChecks',
      `A file may hold ${grouped(MAX_STAKES.checks)} check shots. Split it.`,
    );
  if (layouts.some(({ setOut }) => lacksHeights(reading, setOut.points)))
    throw new Failure('noHeights', CHECK.noHeights);
  if (reading.notes.includes('targetOffsets')) warn(CHECK.targetOffsets);

  const shares = groupedBy(shots, (shot) =>
    minBy(layouts, ({ setOut }) => distanceFromCircle(setOut.circle, shot)),
  );
  let { project } = subject;
  for (const [layout, own] of shares) project = withStakes(project, layout, 'checks', own);
  return subjectOf(project, subject.scope) ?? subject;
}
