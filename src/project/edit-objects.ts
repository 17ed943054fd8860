import type { FitOptions, Shape } from '../fitting/fit';
import { memoize } from '../math/memoize';
import type { Kind } from './kinds';
import {
  createRing,
  ringsAndShell,
  type Design,
  type Part,
  type Ring,
  type SetOutOptions,
  type SurveyObject,
} from './objects';
import { idSeries } from './parts';
import type { Project } from './project';

/** An object, ring or shell by its id, or null for the whole project. */
export type Scope = number | null;

export const isWithin = (object: SurveyObject, scope: Scope): boolean =>
  scope === null || object.id === scope || ringsAndShell(object).some(({ id }) => id === scope);

/** Edits the object that the scope is or belongs to, or all of them. */
export const editObjects = (
  project: Project,
  scope: Scope,
  edit: (object: SurveyObject) => Partial<SurveyObject>,
): Project => ({
  ...project,
  objects: project.objects.map((object) =>
    isWithin(object, scope) ? { ...object, ...edit(object) } : object,
  ),
});

/** Edits one ring or shell, or all those of an object or of the project. */
export const editRings = (project: Project, scope: Scope, edit: (ring: Ring) => Partial<Ring>): Project =>
  editObjects(project, scope, ({ id, rings, shell }) => {
    const edited = <Edited extends Ring>(ring: Edited): Edited =>
      scope === null || scope === id || scope === ring.id ? { ...ring, ...edit(ring) } : ring;
    return { rings: rings.map(edited), shell: shell && edited(shell) };
  });

/** Choosing a method or a plane anew frees the rings that were held to planes of their own. */
export const changeFitOptions = (project: Project, scope: Scope, change: Partial<FitOptions>): Project =>
  editObjects(project, scope, ({ fitOptions: before, rings }) => {
    const fitOptions = { ...before, ...change };
    const isChosenAnew = fitOptions.method !== before.method || fitOptions.plane !== before.plane;
    return { fitOptions, rings: isChosenAnew ? rings.map((ring) => ({ ...ring, plane: null })) : rings };
  });

/** Objects that share their design values go on sharing them, so that a thousand piles are described and stored once. */
export function changeDesign(project: Project, scope: Scope, change: Partial<Design>): Project {
  const changed = memoize((design: Design) => ({ ...design, ...change }));
  return editObjects(project, scope, ({ design }) => ({ design: changed(design) }));
}

export const chooseKind = (project: Project, scope: Scope, kind: Kind): Project =>
  editObjects(project, scope, () => ({ kind, isKindChosen: true }));

export const changeSetOut = (project: Project, scope: Scope, change: Partial<SetOutOptions>): Project =>
  editRings(project, scope, ({ setOut }) => ({ setOut: { ...setOut, ...change } }));

export const flip = (project: Project, scope: Scope): Project =>
  editRings(project, scope, ({ flipped }) => ({ flipped: !flipped }));

/** Fits a surface through each object's shots, or with `circle` none. Another surface keeps the setting out. */
export function chooseShape(project: Project, scope: Scope, shape: Shape): Project {
  const nextId = idSeries(project);
  return editObjects(project, scope, ({ shell }) => {
    if (shape === 'circle') return { shell: null };
    return shell?.shape === shape
      ? {}
      : { shell: { ...(shell ?? createRing(nextId(), '')), shape, side: null, ends: null } };
  });
}

/** The only ring of an object goes by the object's name. */
export const rename = (project: Project, { id, name, namedBy }: Part): Project =>
  editObjects(project, id, (object) => {
    const named = { name, namedBy };
    const isOneRing = object.rings.length === 1;
    return {
      ...((isOneRing || object.id === id) && named),
      rings: object.rings.map((ring) => (isOneRing || ring.id === id ? { ...ring, ...named } : ring)),
    };
  });

export const isNameTaken = ({ objects }: Project, id: number, name: string): boolean =>
  objects
    .filter((object) => object.rings.length > 1 || !isWithin(object, id))
    .flatMap((object): readonly Part[] => (objects.length > 1 ? [object, ...object.rings] : object.rings))
    .some((part) => part.id !== id && part.name === name);

/** The user's answers about the rows of an earlier schedule go with it. */
export const withSchedule = (project: Project, schedule: Project['schedule']): Project =>
  editObjects({ ...project, schedule }, null, () => ({ scheduleRow: null }));
