import type { Steps } from '../../math/steps';
import { along, DEGREE, dot, normalize, subtract, UP, type Vec } from '../../math/vector';
import { pointAt } from './site';
import { contrastOf, type Settled } from './contrast';
import { stackAlong } from './gaps';
import { hoopAcross } from './guesses';
import { LIMITS } from './limits';
import { PARALLEL, separation } from './neighbours';
import { nearTo, type Hoop, type Outline } from './outline';
import { setTaken, settleIn, surroundingsOf, type Pool } from './pool';
import { isThin, looksBuilt, traceSettled, type Trace } from './trace';

/** The evidence that is worth a closer look. */
const PROMISING = 6;
/** The evidence that the next ring of a string needs, and what chance would give it on an evenly shot wall. */
const NEXT = { least: 3, turned: 17, byChance: 6 };
const AS_EXPECTED = Math.cos(3 * DEGREE);
const SEEDS_FOR_NEXT = 3;

/** The evidence that chance gives the best circle through three of so many points. */
const chanceAmong = (count: number): number => Math.log(Math.min(count, 100) ** 3 / 6);

function canStandAlone({ site }: Pool, outline: Outline): boolean {
  const { spots, arcDeg, filledDeg, scatter, radius } = outline;
  // Some circle passes roughly through any three bunches of stray shots.
  const isBunched = filledDeg < Math.max(LIMITS.leastLoneArcDeg, Math.min(150, 0.6 * arcDeg));
  const mostScatter = isBunched ? LIMITS.roundScatter / 8 : 2 * LIMITS.roundScatter;
  return spots >= LIMITS.provingSpots && arcDeg >= LIMITS.leastLoneArcDeg && scatter <= mostScatter * radius && looksBuilt(site, outline);
}

/** The ring through a point that follows on from the last one. */
function ringAfter(pool: Pool, last: Hoop, count: number, seed: number): Settled | null {
  const { site } = pool;
  const across = (near: readonly number[], axis: Vec): Settled | null => {
    const rough = hoopAcross(site, seed, near, axis);
    return rough && settleIn(pool, rough);
  };
  const run = dot(subtract(pointAt(site, seed), last.center), last.normal);
  const { normal, radius } = last;
  const ahead: Hoop = { view: 'space', center: along(last.center, normal, run), normal, radius };
  const straightOn = settleIn(pool, ahead);
  if (straightOn && straightOn.members.length >= count && Math.abs(dot(normal, straightOn.outline.normal)) > AS_EXPECTED) return straightOn;
  const ring = across(surroundingsOf(pool, ahead), normal);
  if (!ring || Math.abs(run) < last.radius / 2) return ring;
  // Halves of two rings can make a slanting one. Its centre still shows how the line has curved.
  const chord = normalize(subtract(ring.outline.center, last.center));
  const turned = along(last.normal, chord, -2 * dot(chord, last.normal));
  if (Math.abs(dot(turned, ring.outline.normal)) > AS_EXPECTED) return ring;
  const second = across(surroundingsOf(pool, ring.outline), turned);
  return second && second.evidence > ring.evidence ? second : ring;
}

function nextRing(pool: Pool, last: Trace): { trace: Trace; evidence: number } | null {
  const { site } = pool;
  const hoop = last.space ?? last.outline;
  const { center, normal, radius } = hoop;
  const near = pool.nearest(center, 2 * SEEDS_FOR_NEXT, 'space');
  const onWall = nearTo(site, near, { center, normal, radius, view: 'plan' }, LIMITS.alike * radius);
  const enough = 0.8 * last.members.length;
  let best: { trace: Trace; evidence: number } | null = null;
  for (const seed of onWall.slice(0, SEEDS_FOR_NEXT)) {
    const ring = ringAfter(pool, hoop, enough, seed);
    if (!ring || ring.evidence <= (best?.evidence ?? NEXT.least)) continue;
    if (Math.abs(dot(ring.outline.normal, normal)) < PARALLEL && ring.evidence < NEXT.turned) continue;
    const trace = traceSettled(site, ring, true);
    if (separation(site, last, trace) < LIMITS.gapProof) continue;
    best = { trace, evidence: ring.evidence };
    if (ring.members.length >= enough) break;
  }
  return best;
}

/** Goes on from ring to ring along their axis. Rings too weak to be believed alone prove each other. */
function* stringFrom(pool: Pool, first: Trace, ownEvidence: number): Steps<Trace[]> {
  const string = [first];
  let evidence = ownEvidence;
  setTaken(pool, first.members, true);
  for (let last = first, ends = 0; ends < 2; ) {
    const next = nextRing(pool, last);
    if (next) {
      setTaken(pool, next.trace.members, true);
      evidence += next.evidence - NEXT.byChance;
      if (string.push(next.trace) % 10 === 0) yield;
    } else ends += last === first ? 2 : 1;
    last = next?.trace ?? first;
  }
  // On a surface that was shot all over, some slice always looks like a ring.
  const crowd = Math.min(surroundingsOf(pool, first.outline).length, first.members.length * 2);
  if ((string.length > 1 || canStandAlone(pool, first.outline)) && evidence - crowd >= LIMITS.proof) return string;
  for (const { members } of string) setTaken(pool, members, false);
  return [];
}

const isWall = (pool: Pool, wall: Settled | null): wall is Settled =>
  wall !== null && canStandAlone(pool, wall.outline) && wall.evidence - chanceAmong(pool.indexes.length) >= LIMITS.proof;

/** A section that reaches out of the points gathered may have been cut short, and is left for its own turn. */
const isInside = (column: Hoop, { outline: { center, radius } }: Trace): boolean =>
  Math.hypot(center.x - column.center.x, center.y - column.center.y) + radius <
  (1 + LIMITS.surroundings - LIMITS.thickest) * column.radius;

/** The sections of a tower, a shell or a string of rings, of which a settled hoop is a part. */
function* wholeOf(pool: Pool, part: Settled): Steps<Trace[]> {
  const { site } = pool;
  if (part.outline.view === 'plan' && !isThin(part.outline) && !canStandAlone(pool, part.outline)) return [];
  const trace = traceSettled(site, part, true);
  const { plan } = trace;
  if (plan) {
    const stack = yield* stackAlong(site, surroundingsOf(pool, plan), UP);
    if (stack) return stack.filter((section) => isInside(plan, section));
    // One sweep across a tank lies in a plane too.
    const wall = part.outline.view === 'plan' ? part : settleIn(pool, plan);
    if (isWall(pool, wall) && (wall === part || (wall.members.length > part.members.length && wall.evidence > part.evidence))) {
      return (yield* stackAlong(site, wall.members, UP)) ?? [wall === part ? trace : traceSettled(site, wall, true)];
    }
  }
  if (part.outline.view === 'plan') return [];
  return yield* stringFrom(pool, trace, part.evidence - chanceAmong(pool.indexes.length));
}

/** Follows up the guess that stands out most among the points that it was made from. */
export function* growBest(pool: Pool, guesses: readonly (Hoop | null)[], near: readonly number[]): Steps<Trace[]> {
  let best: Hoop | null = null;
  let most = PROMISING;
  for (const guess of guesses) {
    const contrast = guess && contrastOf(pool.site, near, guess);
    if (!contrast || contrast.members.length < LIMITS.provingSpots || contrast.evidence <= most) continue;
    best = guess;
    most = contrast.evidence;
  }
  const part = best && settleIn(pool, best);
  yield;
  return part && part.evidence >= PROMISING && part.outline.spots >= LIMITS.provingSpots ? yield* wholeOf(pool, part) : [];
}
