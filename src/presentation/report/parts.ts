import type { ObjectResult } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { gravestFirst, gravityOf, gravityOfObject, objectsGravestFirst } from '../gravity';

/** With more than `most`, only the gravest of those that need a look. */
const gravest = <Item>(
  items: readonly Item[],
  gravity: (item: Item) => number,
  most: number,
  inOrder = (all: readonly Item[]): readonly Item[] => gravestFirst(all, gravity),
): readonly Item[] => (items.length <= most ? items : inOrder(items).slice(0, most).filter(gravity));

const objectsOf = ({ objects, isWhole }: Subject, most: number): readonly ObjectResult[] =>
  isWhole ? gravest(objects, gravityOfObject, most, objectsGravestFirst) : [];

export const objectsInFull = (subject: Subject, most: number): number[] =>
  subject.object
    ? []
    : objectsOf(subject, most).flatMap(({ object, shell }) => [object.id, ...(shell ? [shell.ring.id] : [])]);

export const ringsInFull = (subject: Subject, most: number): number[] =>
  gravest(
    objectsOf(subject, most).flatMap(({ main, rings }) => (main ? [] : rings)),
    gravityOf,
    most,
  ).map(({ ring }) => ring.id);
