import type { Reading, ReadOptions } from '../formats/reading/reading';
import { convertedNote, thinChoices } from '../presentation/input';
import { leftOutStatement, refusalStatement } from '../presentation/reading';
import { IMPORT } from '../presentation/words/import';
import { NORTH_SO_FAR } from '../presentation/words/staking';
import { holdsPlacesBesidePoints } from '../project/edit-staking';
import { MAX_NAME_LENGTH, MAX_POINTS, UNNAMED_PROJECT } from '../project/project';
import { renameColumns } from '../project/rename-columns';
import { ask, tell } from './feedback';
import { mergeImport, type Import } from './merge-import';
import { assumptionsOf, fitsTextArea, MAX_TEXT_LENGTH } from './point-text';
import { updateProject, updateWithUndo } from './project-actions';
import { readSource, type Source } from './sources';
import { store } from './store';

export interface Draft {
  readonly source: Source;
  readonly options: ReadOptions;
  readonly reading: Reading;
}

export async function finishImport(
  draft: Draft,
  { unit, axisOrder }: Pick<Import, 'unit' | 'axisOrder'>,
): Promise<void> {
  const { source, options, reading: first } = draft;
  const { project } = store;
  if (!project || !first.ok) return;
  const held = project.survey.points.length;
  const keepsText = held === 0 && !!project.survey.text?.trim();
  const mode = source.replaces
    ? 'reread'
    : held > 0
      ? await ask(IMPORT.addOrReplace(held, first.points.length + first.leftOut))
      : keepsText && first.plain
        ? 'add'
        : 'replace';
  if (!mode) return;
  const mayMirror =
    mode !== 'add' &&
    axisOrder === 'northFirst' &&
    project.axisOrder === 'xy' &&
    holdsPlacesBesidePoints(project);
  const orderSoFar = mayMirror ? await ask(NORTH_SO_FAR) : project.axisOrder;
  if (!orderSoFar) return;

  const maxPoints = MAX_POINTS - (mode === 'add' ? held : 0);
  const leftOut = first.points.length + first.leftOut - maxPoints;
  let reading: Reading | undefined = first;
  if (leftOut > 0) {
    const keep = await ask({
      ...leftOutStatement(maxPoints, leftOut),
      choices: maxPoints > 0 ? thinChoices(maxPoints) : [],
    });
    reading = keep ? await readSource(source, { ...options, maxPoints, thin: keep === 'thin' }) : undefined;
  }
  if (!reading?.ok || store.project?.id !== project.id) return;
  // The answers, and the room that is left, were for the points as they stood.
  if (store.project.survey.points.length !== held) return finishImport(draft, { unit, axisOrder });

  const isShort = reading.plain && source.size <= MAX_TEXT_LENGTH && fitsTextArea(source.text());
  const text = source.replaces || isShort ? source.text() : null;
  const name =
    store.project.name === UNNAMED_PROJECT && source.name
      ? source.name.replace(/(.)\.\w+$/, '$1').slice(0, MAX_NAME_LENGTH)
      : store.project.name;
  const incoming: Import = { reading, text, unit, axisOrder, mode };
  const edit = (current: typeof project): typeof project => ({
    ...mergeImport(orderSoFar === project.axisOrder ? current : renameColumns(current, orderSoFar), incoming),
    name,
  });
  const converted = mode === 'add' && unit !== project.unit ? convertedNote(unit, project.unit) : '';
  const message = IMPORT.done(reading.points.length, mode === 'add') + converted;
  if (held > 0 || keepsText) updateWithUndo(message, edit);
  else updateProject(edit);
}

/** Null if the user cancels, or if the source is refused and has no columns to put right, which it tells. */
export async function draftFrom(source: Source, options: ReadOptions): Promise<Draft | null> {
  const reading = await readSource(source, options);
  if (reading && (reading.ok || reading.table)) return { source, options, reading };
  if (reading) tell(refusalStatement(reading));
  return null;
}

/** Plain points go straight in. Anything else comes back as a draft for the user to look over. */
export async function beginImport(source: Source | null): Promise<Draft | null> {
  const { project } = store;
  if (!source || !project) return null;
  const draft = await draftFrom(source, assumptionsOf(project));
  if (!draft || store.project?.id !== project.id) return null;
  const { reading } = draft;
  if (!reading.ok || !reading.plain || reading.question || source.note) return draft;
  // Lines without a point may go into an empty project, to be corrected there, but never over points.
  if (reading.points.length === 0 && project.survey.points.length > 0 && !source.replaces) return draft;
  await finishImport(draft, project);
  return null;
}
