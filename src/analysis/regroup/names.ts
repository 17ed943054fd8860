import { ringsOf, type Part, type SurveyObject } from '../../project/objects';
import { takeName } from '../../project/parts';

/** The user's name lasts, then the file's, then the number that it had. An empty name is yet to be given. */
export const namedAfter = <Named extends Part>(
  part: Named,
  inFile: string | null,
  keepsName: boolean,
): Named =>
  part.namedBy === 'user' || (inFile === null && keepsName)
    ? part
    : { ...part, name: inFile ?? '', namedBy: inFile === null ? 'app' : 'file' };

/** Empties a name that the user has given to another part, or that an earlier part has. */
function onlyOnce(parts: readonly Part[]): <Named extends Part>(part: Named) => Named {
  const owners = new Map<string, Part>();
  for (const part of [...parts.filter(({ namedBy }) => namedBy === 'user'), ...parts])
    if (!owners.has(part.name)) owners.set(part.name, part);
  return (part) =>
    !part.name || owners.get(part.name) === part ? part : { ...part, name: '', namedBy: 'app' };
}

/** A number only tells a part from others. */
const unnumberedIfLone = <Named extends Part>(parts: readonly Named[]): readonly Named[] =>
  parts.length === 1 && parts[0].namedBy === 'app' ? [{ ...parts[0], name: '' }] : parts;

/** Numbers what has no name, so that no two objects and no two rings of a project share one. */
export function withNames(named: readonly SurveyObject[]): SurveyObject[] {
  const objects =
    named.length > 1
      ? named
      : unnumberedIfLone(named).map((object) => ({ ...object, rings: unnumberedIfLone(object.rings) }));
  const [uniqueObject, uniqueRing] = [objects, ringsOf(objects)].map(onlyOnce);
  const isSite = objects.length > 1;
  const ringNames = new Set(ringsOf(objects).map(({ name }) => name));
  const taken = new Set([...ringNames, ...(isSite ? objects.map(({ name }) => name) : [])]);
  return objects.map(uniqueObject).map((object, place) => {
    const name = object.name || (isSite ? takeName(taken, '', place + 1) : '1');
    const nameRing = (k: number): string =>
      object.rings.length === 1 && !ringNames.has(name)
        ? name
        : takeName(taken, isSite ? `${name}.` : '', k + 1);
    return {
      ...object,
      name,
      rings: object.rings
        .map(uniqueRing)
        .map((ring, k) => (ring.name ? ring : { ...ring, name: nameRing(k) })),
    };
  });
}
