import { groupedBy } from '../../../math/lists';
import type { Steps } from '../../../math/steps';
import type { Findable } from '../found';
import { addNamesakes, type Draft } from '../objects/drafts';
import { beforeLastMark, type Naming, type Namings } from './namings';

/** Of the points that carry a group's name, at least this share is in it. */
const ITS_OWN = 0.8;

/** For each group, the name that most of its points carry and few of the other groups' points do. */
function ownNames(groups: readonly (readonly number[])[], { names }: Naming): (string | null)[] {
  const tallies = groups.map((rows) => groupedBy(rows, (row) => names[row]));
  const totals = new Map<string, number>();
  const claims = new Map<string, number>();
  const commonest = tallies.map((tally, k) => {
    let most: string | null = null;
    tally.forEach(({ length }, name) => {
      totals.set(name, (totals.get(name) ?? 0) + length);
      if (2 * length > groups[k].length) claims.set((most = name), (claims.get(name) ?? 0) + 1);
    });
    return most;
  });
  return commonest.map((name, k) => {
    if (name === null || claims.get(name) !== 1) return null;
    return (tallies[k].get(name)?.length ?? 0) >= ITS_OWN * (totals.get(name) ?? 0) ? name : null;
  });
}

/** Names the rings that geometry found, in each object where the naming suits most of them. True if it named any. */
function nameRings(drafts: readonly Draft[], naming: Naming): boolean {
  const rings = drafts.flatMap((draft) => draft.rings);
  if (rings.every(({ name }) => name !== null)) return false;
  const own = ownNames(
    rings.map(({ rows }) => rows),
    naming,
  );
  const used = new Set(rings.map(({ name }) => name));
  let hasNamed = false;
  let at = 0;
  for (const draft of drafts) {
    const names = own.slice(at, (at += draft.rings.length));
    if (2 * names.filter((name) => name !== null).length <= names.length) continue;
    draft.rings.forEach((ring, k) => {
      if (ring.name !== null || used.has(names[k])) return;
      ring.name = names[k];
      hasNamed = true;
    });
  }
  return hasNamed;
}

function nameObjects(drafts: readonly Draft[], naming: Naming): void {
  const own = ownNames(
    drafts.map(({ rings }) => rings.flatMap(({ rows }) => rows)),
    naming,
  );
  drafts.forEach((draft, k) => (draft.name ??= own[k]));
}

const stemOf = (name: string): string | null =>
  beforeLastMark(name) ?? /^(.*\d)[a-z]+$/i.exec(name)?.[1] ?? null;

/** An object of one ring is named after it, and P7 after its rings P7-top and P7-toe. */
function nameAfterRings(drafts: readonly Draft[]): void {
  const stems = groupedBy(drafts, ({ rings }) => {
    if (rings.length === 1) return rings[0].name;
    const each = rings.map(({ name }) => name && stemOf(name));
    return each.every((stem) => stem === each[0]) ? each[0] : null;
  });
  stems.forEach((sharing, stem) => {
    if (sharing.length === 1) sharing[0].name ??= stem;
  });
}

/** Names what geometry found, and returns the first naming that gave a ring its name. */
export function* giveNames(
  points: readonly Findable[],
  drafts: Draft[],
  namings: Namings,
  used: Naming | null,
): Steps<Naming | null> {
  let first = used;
  if (used) {
    nameRings(drafts, used);
    addNamesakes(points, drafts, used);
  }
  for (const read of used ? [] : namings) {
    const naming = yield* read();
    if (!naming || !nameRings(drafts, naming)) continue;
    addNamesakes(points, drafts, naming);
    first ??= naming;
  }
  if (drafts.length === 1) return first;
  yield;
  nameAfterRings(drafts);
  for (const read of namings) {
    const naming = drafts.some((draft) => draft.name === null) ? yield* read() : null;
    if (naming) nameObjects(drafts, naming);
  }
  return first;
}
