import type { Statement } from './facts';
import { countOf } from './format';

type Unreadable = 'corrupt' | 'newer';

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

export const savedAsCopy = (name: string): Pick<Statement, 'title' | 'detail'> => ({
  title: 'This project was changed in another tab',
  detail: `Both versions are kept. This screen now shows the other tab's; your changes here are in the project "${name}".`,
});

export const notDeleted = (name: string): Pick<Statement, 'title' | 'detail'> => ({
  title: `"${name}" was not deleted`,
  detail: 'It was changed in another tab. Look at it, and delete it again if you no longer need it.',
});

export const notBackedUp = (names: readonly string[]): Pick<Statement, 'title' | 'detail'> => ({
  title: `${countOf(names.length, 'project')} ${names.length === 1 ? 'is' : 'are'} not backed up`,
  detail: `Damaged, deleted in another tab, or with a number out of range: ${names.map((name) => `"${name}"`).join(', ')}. Keep your earlier project files.`,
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

export const sharingUnavailable = (path: string): Pick<Statement, 'title' | 'detail'> => ({
  title: 'This device cannot share files',
  detail: `The file is at ${path}`,
});

export const damagedInFile = (added: number, damaged: number): Pick<Statement, 'title' | 'detail'> => ({
  title: `${countOf(damaged, 'project')} in the file could not be opened`,
  detail: `The rest, ${countOf(added, 'project')}, ${added === 1 ? 'was' : 'were'} added. Look for the damaged part in another backup.`,
});
