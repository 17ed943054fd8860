import { randomUUID } from 'node:crypto';
import { createLimitedStore } from './limited-store';
import { pickedFile } from './picked-file';

const MODULES = [
  'store',
  'persistence',
  'point-text',
  'point-edits',
  'long-work',
  'project-actions',
  'result-actions',
  'import-actions',
  'sources',
  'library-actions',
  'restore-actions',
  'coordinate-actions',
  'design-actions',
  'grouping-actions',
  'remedy-actions',
  'change-actions',
];

export const pause = (milliseconds = 5) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Starts the app's state and actions afresh, as a new tab or a relaunch does, on the given stored values. */
export async function openApp(values = new Map()) {
  jest.resetModules();
  globalThis.requestAnimationFrame = (work) => setTimeout(work);
  const app = {
    values,
    device: createLimitedStore(undefined, values),
    project: () => app.store.project,
    type: (text) => app.updateProject((project) => app.withText(project, text)),
    choose: (text) => (app.picked = pickedFile('file.txt', text)),
    async relaunch() {
      await app.flushSaves();
      return openApp(values);
    },
    async answer(key, work) {
      while (!app.store.question) await pause();
      app.store.question.answer(key);
      return work;
    },
  };
  const files = { pick: async () => app.picked, share: async (file) => void (app.shared = file) };
  jest.doMock('../src/platform/device', () => ({ deviceStore: app.device, newId: randomUUID }));
  jest.doMock('../src/platform/files', () => ({ files }));
  jest.doMock('../src/platform/lifecycle', () => ({ watchLifecycle: (events) => (app.lifecycle = events) }));
  for (const name of MODULES) Object.assign(app, jest.requireActual(`../src/state/${name}`));
  await app.startApp();
  return app;
}
