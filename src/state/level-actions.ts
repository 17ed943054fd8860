import { readLevels } from '../formats/levels/read-levels';
import { decodeText } from '../formats/reading/decode';
import { levelsProblemStatement } from '../presentation/trades/level-list';
import { LEVELS } from '../presentation/words/levels';
import { createLevelList, MAX_LEVELS_TEXT, type LevelList } from '../project/levels';
import type { Project } from '../project/project';
import { tell } from './feedback';
import { updateProject, updateWithUndo } from './project-actions';
import { clipboardSource, pickBytes } from './sources';
import { store } from './store';

export const levelListOf = ({ levelList, unit }: Project): LevelList => levelList ?? createLevelList(unit);

function withLevels(project: Project, change: Partial<LevelList>): Project {
  const list = { ...levelListOf(project), ...change };
  return {
    ...project,
    levelList: { ...list, levels: readLevels(list.text, list.unit, list.elevationUnit).levels },
  };
}

/** A heading in feet or inches puts the tank in feet, and a metric one in metres, until a length has been typed. */
function withText(project: Project, text: string): Project {
  const before = levelListOf(project);
  const { statedUnit, unit } = readLevels(text, null, null);
  const isNews = statedUnit !== null && statedUnit !== readLevels(before.text, null, null).statedUnit;
  const hasLengths = (before.diameter ?? before.shellHeight ?? before.accuracy) !== null;
  return withLevels(project, {
    text,
    unit: isNews && !hasLengths ? (unit === 'mm' ? 'm' : unit) : before.unit,
  });
}

export const changeLevels = (change: Partial<LevelList>): void =>
  updateProject((project) => withLevels(project, change), 'soon');

export function setLevelsText(text: string, { isTyped = false } = {}): void {
  const edit = (project: Project): Project => withText(project, text);
  if (text.length > MAX_LEVELS_TEXT) tell(levelsProblemStatement({ code: 'tooLong' }));
  else if (!isTyped && store.project?.levelList?.text) updateWithUndo(LEVELS.replaced, edit);
  else updateProject(edit, isTyped ? 'soon' : 'now');
}

async function bringIn(read: () => Promise<string | undefined>): Promise<void> {
  const id = store.project?.id;
  const text = await read();
  if (text !== undefined && store.project?.id === id) setLevelsText(text);
}

export const pasteLevels = (): Promise<void> => bringIn(async () => (await clipboardSource())?.text());

export const loadLevels = (): Promise<void> =>
  bringIn(() => pickBytes().then((file) => (file ? decodeText(file.bytes) : undefined)));

export const clearLevels = (): void =>
  updateWithUndo(LEVELS.cleared, (project) => ({ ...project, levelList: null }));
