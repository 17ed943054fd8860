// JSON and files of bare figures cannot carry a doubt, so these tell of it on standard error.
import { setAsideIn } from '../analysis/evaluation';
import { setupOf } from '../analysis/staking/polar';
import { narrowed, type Subject } from '../analysis/subject';
import { changeHeadline } from '../presentation/change/change-headline';
import { present, sentenceOf } from '../presentation/facts';
import { labelsOf, type Format } from '../presentation/format';
import { headlineOf } from '../presentation/headline';
import { nameClash } from '../presentation/ring/set-out-facts';
import { isFar } from '../presentation/staking/check-facts';
import { X_AS_EAST } from '../presentation/staking/setup-facts';
import { stakeoutStatements } from '../presentation/staking/stake-facts';
import { partTitle } from '../presentation/titles';
import { CHECK } from '../presentation/words/staking';
import type { Project } from '../project/project';
import { isLikelyOffset } from '../project/target-offset';
import { warn } from './failure';
import type { Options } from './options';

export function warnOfDoubts(subject: Subject, format: Format): void {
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
export function warnOfUnlikelyOffsets(
  { unit }: Project,
  { targetOffset = 0, normalOffset = 0 }: Options,
): void {
  for (const [key, flag, value] of [
    ['radialOffset', '--target-offset', targetOffset],
    ['normalOffset', '--normal-offset', normalOffset],
  ] as const)
    if (!isLikelyOffset(key, value, unit))
      warn(
        `${flag} is taken as ${value} ${unit}, far more than a prism or a pole. Give it in the file's unit.`,
      );
}

export function warnOfNameClash({ ring, project }: Subject): void {
  const clash = ring?.ok && nameClash(ring, project.survey.points);
  if (clash) warn(`${sentenceOf(clash)} Give another --prefix.`);
}

export function warnOfStaking(subject: Subject, format: Format): void {
  const { project } = subject;
  const stakeouts = setupOf(project) ? subject.stakeouts : subject.staked;
  const statements = stakeouts.flatMap((stakeout) => stakeoutStatements(stakeout, format));
  const far = stakeouts.flatMap((stakeout) =>
    stakeout.checks.map(({ shot }) => shot).filter((shot) => isFar(stakeout, shot)),
  );
  const told = present([...statements, far.length > 0 && CHECK.someFar(far.length, labelsOf(far))]);
  for (const statement of new Map(told.map((each) => [each.title, each])).values())
    warn(sentenceOf(statement) + (statement === X_AS_EAST ? ' Give --east-first or --north-first.' : ''));
}

export function warnOfComparison(subject: Subject, format: Format): void {
  const { change } = subject;
  if (!change) return;
  const { leading, following } = changeHeadline(subject, change, format);
  [...leading, ...following.slice(change.verdict ? 1 : 0)].forEach(warn);
}
