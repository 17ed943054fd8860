import type { ObjectResult } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { gravestFirst, gravityOf, gravityOfObject, objectsGravestFirst } from '../gravity';

/** With more than `most`, only the gravest of those that need a look. */
function objectsOf({ objects, isWhole }: Subject, most: number): readonly ObjectResult[] {
  if (!isWhole) return [];
  return objects.length <= most
    ? objects
    : objectsGravestFirst(objects).slice(0, most).filter(gravityOfObject);
}

export const objectsInFull = (subject: Subject, most: number): number[] =>
  subject.object
    ? []
    : objectsOf(subject, most).flatMap(({ object, shell }) => [object.id, ...(shell ? [shell.ring.id] : [])]);

export function ringsInFull(subject: Subject, most: number): number[] {
  const all = objectsOf(subject, most).flatMap(({ main, rings }) => (main ? [] : rings));
  const told = all.length <= most ? all : gravestFirst(all, gravityOf).slice(0, most).filter(gravityOf);
  return told.map(({ ring }) => ring.id);
}
