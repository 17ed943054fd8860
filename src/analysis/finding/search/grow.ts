import type { Hoop } from '../../../math/hoop';
import type { Steps } from '../../../math/steps';
import { UP } from '../../../math/vector';
import { contrastOf, type Settled } from '../circles/contrast';
import type { Outline } from '../circles/outline';
import { canStandAlone } from '../circles/proof';
import { isThin, traceSettled, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { stackAlong } from './stacks';
import { settleIn, surroundingsOf, type Pool } from './pool';
import { stringFrom } from './strings';

/** The evidence that is worth a closer look. */
const PROMISING = 6;
/** The evidence that chance gives the best circle through three of so many points. */
const chanceAmong = (count: number): number => Math.log(Math.min(count, 100) ** 3 / 6);

const isWall = (pool: Pool, wall: Settled | null): wall is Settled =>
  wall !== null &&
  canStandAlone(pool.site, wall.outline) &&
  wall.evidence - chanceAmong(pool.indexes.length) >= LIMITS.proof;

/** A section that reaches out of the points gathered may have been cut short, and is left for its own turn. */
const isInside = (column: Hoop, { outline: { center, radius } }: Trace): boolean =>
  Math.hypot(center.x - column.center.x, center.y - column.center.y) + radius <
  (1 + LIMITS.surroundings - LIMITS.thickest) * column.radius;

/** The sections of a tower, or the shell, of which a settled hoop is a part; null where it is a ring of its own. */
function* standingRound(pool: Pool, part: Settled, plan: Outline, trace: Trace): Steps<Trace[] | null> {
  const { site } = pool;
  const stack = yield* stackAlong(site, surroundingsOf(pool, plan), UP);
  if (stack) return stack.filter((section) => isInside(plan, section));
  yield;
  // One sweep across a tank lies in a plane too.
  const wall = part.outline.view === 'plan' ? part : settleIn(pool, plan);
  if (!isWall(pool, wall)) return null;
  if (wall !== part && (wall.members.length <= part.members.length || wall.evidence <= part.evidence))
    return null;
  yield;
  return (
    (yield* stackAlong(site, wall.members, UP)) ?? [wall === part ? trace : traceSettled(site, wall, true)]
  );
}

function* wholeOf(pool: Pool, part: Settled): Steps<Trace[]> {
  const { outline } = part;
  if (outline.view === 'plan' && !isThin(outline) && !canStandAlone(pool.site, outline)) return [];
  const trace = traceSettled(pool.site, part, true);
  const standing = trace.plan && (yield* standingRound(pool, part, trace.plan, trace));
  if (standing || outline.view === 'plan') return standing ?? [];
  return yield* stringFrom(pool, trace, part.evidence - chanceAmong(pool.indexes.length));
}

/** Follows up the guess that stands out most among the points that it was made from. */
export function* growBest(
  pool: Pool,
  guesses: readonly (Hoop | null)[],
  near: readonly number[],
): Steps<Trace[]> {
  let best: Hoop | null = null;
  let most = PROMISING;
  const isBesideShell = (i: number): boolean => pool.besideShells.has(i);
  for (const guess of guesses) {
    const contrast = guess && contrastOf(pool.site, near, guess);
    if (!contrast || contrast.members.length < LIMITS.provingSpots || contrast.evidence <= most) continue;
    if (2 * contrast.members.filter(isBesideShell).length > contrast.members.length) continue;
    best = guess;
    most = contrast.evidence;
  }
  const part = best && settleIn(pool, best);
  yield;
  return part && part.evidence >= PROMISING && part.outline.spots >= LIMITS.provingSpots
    ? yield* wholeOf(pool, part)
    : [];
}
