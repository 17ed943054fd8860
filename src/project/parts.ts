import type { Kind } from './kinds';
import {
  createObject,
  DEFAULT_SET_OUT,
  ringsAndShell,
  type Part,
  type Ring,
  type SurveyObject,
} from './objects';
import type { Project } from './project';

/** Gives ids that no object, ring or shell has, may come back with, or was matched by. */
export function idSeries({ objects, grouping, earlierSurveys }: Project): () => number {
  const all = [...objects, ...grouping.formerObjects.map(({ part }) => part)];
  const parts = [
    ...all,
    ...all.flatMap(ringsAndShell),
    ...grouping.formerRings.map(({ part }) => part),
    ...earlierSurveys.flatMap(({ matches }) => matches),
  ];
  let last = parts.reduce((most, { id }) => Math.max(most, id), 0);
  return () => ++last;
}

/** Takes the first free name of a stem and a number. */
export function takeName(taken: Set<string>, stem: string, from: number): string {
  let number = from;
  while (taken.has(stem + number)) number++;
  taken.add(stem + number);
  return stem + number;
}

export const commonKind = (objects: readonly SurveyObject[]): Kind | null =>
  objects.every(({ kind }) => kind === objects[0].kind) ? objects[0].kind : null;

/** The values on which all agree, and the defaults for the rest. */
function agreed<Values extends object>(all: readonly Values[], defaults: Values): Values {
  if (all.length > 0 && all.every((values) => values === all[0])) return all[0];
  const values = { ...all[0] };
  for (const key in values) if (all.some((other) => other[key] !== values[key])) values[key] = defaults[key];
  return values;
}

/** What these rings agree on, for a new one beside them. A start point belongs to its own ring. */
export function commonSetOut(rings: readonly Ring[]): Pick<Ring, 'setOut' | 'flipped'> {
  const setOut = agreed(
    rings.map((ring) => ring.setOut),
    DEFAULT_SET_OUT,
  );
  return {
    setOut: typeof setOut.startFrom === 'object' ? { ...setOut, startFrom: 'default' } : setOut,
    flipped: rings.every(({ flipped }) => flipped),
  };
}

/** A new object with the kind, options and design values that these have in common. */
export function likeObjects(
  others: readonly SurveyObject[],
  id: number,
  name: string,
  rings: readonly Ring[],
): SurveyObject {
  const fresh = createObject(id, name, rings);
  const kind = commonKind(others);
  return Object.assign(fresh, {
    kind: kind ?? fresh.kind,
    isKindChosen: !!kind && others.every((other) => other.isKindChosen),
    fitOptions: agreed(
      others.map(({ fitOptions }) => fitOptions),
      fresh.fitOptions,
    ),
    design: agreed(
      others.map(({ design }) => design),
      fresh.design,
    ),
  });
}

/** Names that differ only in letter case and spaces are the same. */
export const nameKey = (name: string): string => name.toLowerCase().replace(/\s+/g, '');

/** Null where the app only numbered it. */
export const givenName = ({ name, namedBy }: Part): string | null =>
  namedBy === 'app' ? null : nameKey(name);
