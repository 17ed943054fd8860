import type { Steps } from '../../../math/steps';
import { along, DEGREE, dot, normalize, subtract, type Vec } from '../../../math/vector';
import type { Settled } from '../circles/contrast';
import { hoopAcross } from '../circles/guesses';
import { PARALLEL } from '../circles/neighbours';
import { nearTo, type Hoop } from '../circles/outline';
import { canStandAlone } from '../circles/proof';
import { separationOf } from '../circles/separation';
import { traceSettled, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { pointAt } from '../points/site';
import { setTaken, settleIn, surroundingsOf, type Pool } from './pool';

/** The evidence that the next ring of a string needs, and what chance would give it on an evenly shot wall. */
const NEXT = { least: 3, turned: 17, byChance: 6 };
const AS_EXPECTED = Math.cos(3 * DEGREE);
/** A ring with this share of the last one's shots is taken without trying for a better. */
const AS_MANY = 0.8;
const SEEDS_FOR_NEXT = 3;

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
  if (
    straightOn &&
    straightOn.members.length >= count &&
    Math.abs(dot(normal, straightOn.outline.normal)) > AS_EXPECTED
  )
    return straightOn;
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
  const enough = AS_MANY * last.members.length;
  let best: { trace: Trace; evidence: number } | null = null;
  for (const seed of onWall.slice(0, SEEDS_FOR_NEXT)) {
    const ring = ringAfter(pool, hoop, enough, seed);
    if (!ring || ring.evidence <= (best?.evidence ?? NEXT.least)) continue;
    if (Math.abs(dot(ring.outline.normal, normal)) < PARALLEL && ring.evidence < NEXT.turned) continue;
    const trace = traceSettled(site, ring, true);
    if (separationOf(site, last, trace) < LIMITS.gapProof) continue;
    best = { trace, evidence: ring.evidence };
    if (ring.members.length >= enough) break;
  }
  return best;
}

/** Goes on from ring to ring along their axis. Rings too weak to be believed alone prove each other. */
export function* stringFrom(pool: Pool, first: Trace, ownEvidence: number): Steps<Trace[]> {
  const string = [first];
  let evidence = ownEvidence;
  setTaken(pool, first.members, true);
  for (let last = first, ends = 0; ends < 2;) {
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
  if ((string.length > 1 || canStandAlone(pool.site, first.outline)) && evidence - crowd >= LIMITS.proof)
    return string;
  for (const { members } of string) setTaken(pool, members, false);
  return [];
}
