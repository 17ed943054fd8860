import { ringsOf, type Part, type SurveyObject } from '../../project/objects';
import { takeName } from '../../project/parts';

/**
 * A ring or object that `regroup` has just made or copied. It is named in place, since each further copy
 * takes Hermes longer than all else that is done to it.
 */
export type Fresh<Named extends Part> = { -readonly [Key in keyof Named]: Named[Key] };

/** An empty name is yet to be given. */
function setName(part: Fresh<Part>, inFile: string | null): void {
  part.name = inFile ?? '';
  part.namedBy = inFile === null ? 'app' : 'file';
}

/** The user's name lasts, then the file's, then the number that it had. */
export function nameAfter(part: Fresh<Part>, inFile: string | null, keepsName: boolean): void {
  if (part.namedBy !== 'user' && (inFile !== null || !keepsName)) setName(part, inFile);
}

/** Empties a name that the user has given to another part, or that an earlier part has. Gives the names in use. */
function makeDistinct(parts: readonly Fresh<Part>[]): Set<string> {
  const names = new Set<string>();
  for (const isUsers of [true, false]) {
    for (const part of parts) {
      if (!part.name || (part.namedBy === 'user') !== isUsers) continue;
      if (names.has(part.name)) setName(part, null);
      else names.add(part.name);
    }
  }
  return names;
}

/** Numbers what has no name, so that no two objects and no two rings of a project share one. */
export function numberTheRest(objects: readonly Fresh<SurveyObject>[]): void {
  const rings: Fresh<Part>[] = ringsOf(objects);
  // A number only tells a part from others.
  for (const parts of [objects, rings])
    if (parts.length === 1 && parts[0].namedBy === 'app') parts[0].name = '';
  const isSite = objects.length > 1;
  const ringNames = makeDistinct(rings);
  const taken = isSite ? makeDistinct(objects) : new Set<string>();
  ringNames.forEach((name) => taken.add(name));
  objects.forEach((object, place) => {
    const name = (object.name ||= isSite ? takeName(taken, '', place + 1) : '1');
    const lendsName = object.rings.length === 1 && !ringNames.has(name);
    object.rings.forEach((ring: Fresh<Part>, k) => {
      ring.name ||= lendsName ? name : takeName(taken, isSite ? `${name}.` : '', k + 1);
    });
  });
}
