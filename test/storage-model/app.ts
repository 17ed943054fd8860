import { beginImport } from '../../src/state/import-actions';
import { deleteProject, duplicateProject, shareProjects } from '../../src/state/library-actions';
import { changeSettings, flushSaves, readProject, startApp } from '../../src/state/persistence';
import { appended } from '../../src/state/point-edits';
import { withText } from '../../src/state/point-text';
import { loadProject, startProject, updateProject, updateWithUndo } from '../../src/state/project-actions';
import { openProjectFile } from '../../src/state/restore-actions';
import { computeProject, updateResult } from '../../src/state/result-actions';
import { fileSource } from '../../src/state/sources';
import { store } from '../../src/state/store';

export const app = {
  appended,
  beginImport,
  changeSettings,
  computeProject,
  deleteProject,
  duplicateProject,
  fileSource,
  flushSaves,
  loadProject,
  openProjectFile,
  readProject,
  shareProjects,
  startApp,
  startProject,
  store,
  updateProject,
  updateResult,
  updateWithUndo,
  withText,
};
