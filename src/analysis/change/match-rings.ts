import { memoize } from '../../math/memoize';
import { KINDS } from '../../project/kinds';
import { givenName } from '../../project/parts';
import type { FittedRing, ObjectResult } from '../evaluation';
import { createMemory } from './memory';
import { hasDepth } from './ring-frame';
import { neighboursOf, reachAlong, ringsNear } from './same-place';

const ringsByName = memoize(
  (rings: readonly FittedRing[]) => new Map(rings.map((result) => [givenName(result.ring), result])),
);

const nearestRings = createMemory<FittedRing[]>();

export const soundShellOf = ({ shell }: ObjectResult): FittedRing[] =>
  shell?.ok && shell.fit.verdict !== 'notOneCircle' ? [shell] : [];

/** The ring of the earlier object from which this one's section is taken; null where that survey does not reach it. */
export function matchRing(
  ring: FittedRing,
  now: ObjectResult,
  earlier: ObjectResult,
  isSameGrid: boolean,
): FittedRing | null {
  if (ring === now.shell) return soundShellOf(earlier)[0] ?? null;
  const { center } = ring.fit;
  const name = givenName(ring.ring);
  const named = name === null ? undefined : ringsByName(earlier.sound).get(name);
  const { isStrung } = KINDS[now.object.kind];
  if (!isSameGrid) {
    const isInOrder = now.sound.length === earlier.sound.length && (!isStrung || now.sound.length === 1);
    return named ?? (isInOrder ? earlier.sound[now.sound.indexOf(ring)] : null);
  }
  const [nearest] = nearestRings(ring.fit, earlier, [], () => ringsNear(earlier, center, 1));
  if (!nearest) return null;
  const [next] = neighboursOf(earlier, nearest, center);
  if (!next)
    return (
      named ?? (hasDepth(nearest.fit) || ringsNear(now, nearest.fit.center, 1)[0] === ring ? nearest : null)
    );
  // Along a wall a name gives way to the place, since a section must be compared with the same section.
  const reach = reachAlong(nearest, center);
  const share = reach / reachAlong(nearest, next.fit.center);
  const isReached = isStrung ? share >= -0.5 && Math.abs(reach) <= ring.fit.radius : share >= -1;
  return isReached || (nearest === named && Math.abs(share) <= 1) ? nearest : null;
}
