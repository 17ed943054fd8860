import type { Change } from '../analysis/change/estimate';
import type { RingChange } from '../analysis/change/ring-change';
import { hasMoved, verdictOf } from '../analysis/change/verdict';
import type { ObjectResult, RingResult } from '../analysis/evaluation';
import type { Subject } from '../analysis/subject';
import { along, scale } from '../math/vector';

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
  const { change } = subject;
  if (!change) return { of: () => undefined };
  const { survey, grid, verdict, objects, rings } = change;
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
