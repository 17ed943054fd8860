import { convertedNote, EMPTY_CLIPBOARD, thinChoices } from '../presentation/input';
import type { Statement } from '../presentation/facts';
import { leftOutStatement, readFailureStatement, refusalStatement } from '../presentation/reading';
import { IMPORT } from '../presentation/words/import';
import { NORTH_SO_FAR } from '../presentation/words/staking';
import type { PickedFile } from '../platform/file-port';
import { readClipboard } from '../platform/device';
import { files } from '../platform/files';
import { decodeText } from '../formats/reading/decode';
import { readBytesInSteps, readTextInSteps } from '../formats/reading/read-points';
import { MAX_FILE_BYTES, type Reading, type ReadOptions } from '../formats/reading/reading';
import type { Steps } from '../math/steps';
import { renameColumns } from '../project/convert';
import { holdsPlacesBesidePoints } from '../project/edit-staking';
import { MAX_NAME_LENGTH, MAX_POINTS, UNNAMED_PROJECT } from '../project/project';
import { ask, reportingFailure, showToast, tell } from './feedback';
import { withProgress } from './long-work';
import { mergeImport, type Import } from './merge-import';
import { assumptionsOf, fitsTextArea, MAX_TEXT_LENGTH } from './point-text';
import { updateProject, updateWithUndo } from './project-actions';
import { offerSample } from './scan-sample';
import { store } from './store';

export interface Source {
  readonly name: string | null;
  readonly size: number;
  readonly read: (options: ReadOptions) => Steps<Reading>;
  readonly text: () => string;
  /** The source is the text area itself, so there is nothing to add it to. */
  readonly replaces?: boolean;
  /** What the preview should say of the source itself. */
  readonly note?: Statement;
}

export interface Draft {
  readonly source: Source;
  readonly options: ReadOptions;
  readonly reading: Reading;
}

export const textSource = (text: string): Source => ({
  name: null,
  size: text.length,
  read: (options) => readTextInSteps(text, options),
  text: () => text,
});

export async function clipboardSource(): Promise<Source | null> {
  const text = await readClipboard().catch(() => '');
  if (text.trim() === '') showToast(EMPTY_CLIPBOARD);
  return text.trim() === '' ? null : textSource(text);
}

const pickFile = (): Promise<PickedFile | null | undefined> => reportingFailure(IMPORT.choosing, files.pick);

export async function pickBytes(): Promise<{ name: string; bytes: Uint8Array } | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) {
    tell(readFailureStatement('tooLarge'));
    return null;
  }
  const bytes = await reportingFailure(IMPORT.readingFile, file.read);
  return bytes ? { name: file.name, bytes } : null;
}

/** Of a scan that is too large to read whole, it offers a sample. */
export async function sourceOfFile(file: PickedFile): Promise<Source | null> {
  const { bytes, note }: { bytes?: Uint8Array; note?: Statement } =
    file.size > MAX_FILE_BYTES
      ? await offerSample(file)
      : { bytes: await reportingFailure(IMPORT.readingFile, file.read) };
  if (!bytes) return null;
  return {
    name: file.name,
    size: bytes.length,
    read: (options) => readBytesInSteps(bytes, options),
    text: () => decodeText(bytes),
    note,
  };
}

export async function fileSource(): Promise<Source | null> {
  const file = await pickFile();
  return file ? sourceOfFile(file) : null;
}

export const readSource = (source: Source, options: ReadOptions): Promise<Reading | undefined> =>
  withProgress(IMPORT.readingPoints, source.read(options));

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

/** Plain points go straight in. Anything else comes back as a draft for the user to look over. */
export async function beginImport(source: Source | null): Promise<Draft | null> {
  const { project } = store;
  if (!source || !project) return null;
  const options = assumptionsOf(project);
  const reading = await readSource(source, options);
  if (!reading || store.project?.id !== project.id) return null;
  if (!reading.ok && !reading.table) {
    tell(refusalStatement(reading));
    return null;
  }
  const draft = { source, options, reading };
  if (!reading.ok || !reading.plain || reading.question || source.note) return draft;
  // Lines without a point may go into an empty project, to be corrected there, but never over points.
  if (reading.points.length === 0 && project.survey.points.length > 0 && !source.replaces) return draft;
  await finishImport(draft, project);
  return null;
}
