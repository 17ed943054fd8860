import { present, sentences, type Message, type Statement } from './facts';
import { countOf } from './format';
import type { Asked } from './words/controls';

type Unreadable = 'corrupt' | 'newer';

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(', ');

export const SAVE_FAILURES = {
  writeFailed: 'Your work is still here. Back up and delete old projects, or free some space, then retry.',
  tooLarge:
    'The project is over the 2 MB that a phone can store. Share its project file, then remove points or the design axis.',
  outOfRange: 'A number in the project is too large or too small to store. Correct it, or delete its point.',
};

export const skippedProjects = (problem: Unreadable, count: number): Statement => ({
  tone: 'caution',
  title: `${countOf(count, 'project')} could not be opened`,
  detail:
    problem === 'newer'
      ? 'A newer version of the app saved it. It is kept as it is: update the app to open it.'
      : 'The stored record is damaged. It is kept as it is: open your last project file to get the project back.',
});

export const SETTINGS_RESET: Statement = {
  tone: 'caution',
  title: 'The settings could not be read',
  detail: 'The defaults are in use. Check them before you export.',
};

export const savedAsCopy = (name: string): Message => ({
  title: 'This project was changed in another tab',
  detail: `Both versions are kept. This screen now shows the other tab's; your changes here are in the project "${name}".`,
});

export const notDeleted = (name: string): Message => ({
  title: `"${name}" was not deleted`,
  detail: 'It was changed in another tab. Look at it, and delete it again if you no longer need it.',
});

export const notBackedUp = (names: readonly string[]): Message => ({
  title: `${countOf(names.length, 'project')} ${names.length === 1 ? 'is' : 'are'} not backed up`,
  detail: `Damaged, deleted in another tab, or with a number out of range: ${quoted(names)}. Keep your earlier project files.`,
});

export const BACKUP_TOO_LARGE = {
  title: 'Nothing was backed up',
  detail: 'Together, the projects pass the 200 MB that a project file holds. Share them one at a time.',
};

export const PROJECT_FILE_PROBLEMS = {
  corrupt: {
    title: 'This is not a whole project file',
    detail: 'It is damaged, or of another kind. To read points, make a new project and use Load TXT.',
  },
  newer: {
    title: 'A newer version of the app wrote this file',
    detail: 'Update the app, then open the file again.',
  },
  tooLarge: {
    title: 'This file is too large for a project file',
    detail: 'The limit is 200 MB. Share the projects one at a time.',
  },
};

export const sharingUnavailable = (path: string): Message => ({
  title: 'This device cannot share files',
  detail: `The file is at ${path}`,
});

export const FILE_WORK = {
  opening: 'Opening the file',
  backingUp: 'Writing the project file',
  saving: 'Saving the file',
};

export const DESTINATIONS = [
  { key: 'share', label: 'Share' },
  { key: 'folder', label: 'Save to a folder' },
] as const;

export const SAVED_TO_FOLDER = 'File saved';

/** The local date, year first, so that backups sort by age. */
export function backupName(day: Date): string {
  const parts = [day.getFullYear(), day.getMonth() + 1, day.getDate()];
  return `Circle Fit backup ${parts.map((part) => String(part).padStart(2, '0')).join('-')}`;
}

export const BACKUP_SETTINGS = {
  title: 'Use the settings in this backup?',
  detail: 'They differ from the ones that you chose on this device. The projects are added either way.',
  choices: [
    { key: 'use', label: "Use the backup's" },
    { key: 'keep', label: 'Keep mine' },
  ],
} as const;

export const addFromFile = (count: number): Asked<'add'> => ({
  title: `Restore ${countOf(count, 'project')}?`,
  detail: 'The projects on this device stay as they are.',
  choices: [{ key: 'add', label: 'Restore' }],
});

interface Restored {
  readonly saved: number;
  readonly unsaved: readonly string[];
  readonly alreadyHere: number;
  readonly damaged: number;
  readonly tookSettings: boolean;
}

/** The detail is empty where all went well. */
export const restoreReport = ({ saved, unsaved, alreadyHere, damaged, tookSettings }: Restored): Message => ({
  title: present([
    `${countOf(saved, 'project')} added`,
    alreadyHere > 0 && `${alreadyHere} already here`,
    unsaved.length > 0 && `${unsaved.length} not saved`,
    tookSettings && 'settings restored',
  ]).join(', '),
  detail: sentences(
    unsaved.length > 0 &&
      `There is no room for ${quoted(unsaved)}. Keep the file. Delete old projects or free some space, then open it again.`,
    damaged > 0 &&
      `${countOf(damaged, 'project')} in the file could not be opened. Look for the damaged part in another backup.`,
  ),
});
