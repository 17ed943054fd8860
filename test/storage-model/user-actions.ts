import { setIncluded, withoutPoints } from '../../src/project/edit-points';
import { changeSetOut } from '../../src/project/edit-objects';
import { readProjectFile, writeProjectFile } from '../project-files';
import { asText, GRID, projectFromText, simulateRing } from '../simulate';
import { NO_TIME } from './tab';

const at = (items, share) => items[Math.floor(share * items.length)];

function pointLines(random, prefix = at(['A', 'B', 'Ø'], random())) {
  const center = { ...GRID, z: GRID.z + 4 * Math.floor(3 * random()) };
  return asText(simulateRing(random, { count: 5, center }), (i) => `${prefix}${i + 1}`, 3);
}

/** Tells the model what the edit makes of the open project, and has the app make it. */
const editing = (edit, apply) => (tab) => {
  if (!tab.store.project) return;
  const edited = edit(tab.store.project, tab.app);
  apply(tab.app, () => edited);
  tab.note('edited', edited, tab.store.project);
};
const typing = (edit) => editing(edit, (app, edited) => app.updateProject(edited, 'soon'));
const tapping = (edit) => editing(edit, (app, edited) => app.updateProject(edited));
const withUndo = (edit) => editing(edit, (app, edited) => app.updateWithUndo('Done', edited));

const onListed = (share, act) => async (tab) => {
  const summary = at(tab.store.summaries, share);
  if (summary) await act(tab, summary);
};

/** Work that is begun slowly goes on behind the next actions. */
const beginning = (isSlow, begin) => (tab) => {
  if (!tab.store.project) return;
  tab.slowness = isSlow ? 100 : 0;
  begin(tab);
  tab.slowness = 0;
};

/** Each action draws its random choices once, and gives what to do in a tab each time the sequence is played. */
export const ACTIONS = {
  create(random) {
    const type = ACTIONS.type(random);
    return (tab) => {
      tab.app.startProject();
      type(tab);
    };
  },
  open(random) {
    const withResult = random() < 0.5;
    return onListed(random(), (tab, { id }) => tab.finish(tab.app.loadProject(id, withResult)));
  },
  type(random) {
    const lines = `${pointLines(random)}${at(['', '\n# 塔 "7"', '\nA9,1,'], random())}`;
    return typing((project, app) => app.withText(project, app.appended(project.survey.text ?? '', lines)));
  },
  rename(random) {
    const name = `Tank ${Math.floor(1000 * random())}`;
    return typing((project) => ({ ...project, name }));
  },
  toggle(random) {
    const share = random();
    return tapping((project) => {
      const point = at(project.survey.points, share);
      return point ? setIncluded(project, [point.id], !point.included) : project;
    });
  },
  clear: () => (tab) => {
    tab.beforeClear = tab.store.project;
    withUndo(withoutPoints)(tab);
    tab.undo = tab.store.undo;
  },
  undo: () => (tab) => {
    const action = tab.store.undo;
    action?.run();
    if (action && action === tab.undo) tab.note('edited', tab.beforeClear, tab.store.project);
  },
  compute: (random) => beginning(random() < 0.5, (tab) => void tab.app.computeProject()),
  cancel: () => (tab) => tab.store.progress?.cancel?.(),
  setOut(random) {
    const change = { offset: random(), parts: 2 + Math.floor(40 * random()) };
    return beginning(random() < 0.5, (tab) => {
      tab.note('setsOffset', tab.store.project.id, change.offset);
      tab.app.updateResult(
        (project) => changeSetOut(project, project.objects[0].rings[0].id, change),
        'soon',
      );
    });
  },
  importPoints(random) {
    const [lines, answer] = [pointLines(random, 'F'), at(['add', 'replace', null], random())];
    return async (tab) => {
      const before = tab.store.project;
      if (!before) return;
      tab.file = lines;
      await tab.finish(tab.app.fileSource().then(tab.app.beginImport), answer);
      const kept = answer === 'add' ? before.survey.points.length : 0;
      if (answer) tab.note('imported', kept + 5, tab.store.project);
    };
  },
  duplicate: (random) =>
    onListed(random(), async (tab, { id }) => {
      tab.note('duplicates', id);
      await tab.finish(tab.app.duplicateProject(id));
      tab.note('added');
    }),
  delete: (random) =>
    onListed(random(), async (tab, summary) => {
      await tab.finish(tab.app.deleteProject(summary), 'delete');
      tab.note('deleted', summary);
    }),
  openFile(random) {
    const projects = Array.from({ length: at([1, 2], random()) }, () => projectFromText(pointLines(random)));
    const file = writeProjectFile(projects);
    return async (tab) => {
      tab.file = file;
      tab.note('opensFile', projects);
      await tab.finish(tab.app.openProjectFile());
      tab.note('added');
    };
  },
  backUp: () => async (tab) => {
    const ids = tab.store.summaries.map(({ id }) => id);
    tab.file = null;
    await tab.finish(tab.app.shareProjects(ids, 'All'));
    tab.note('backedUp', ids, tab.file ? readProjectFile(tab.file).value : [], tab.store.question);
  },
  setDecimals(random) {
    const decimals = Math.floor(6 * random());
    return (tab) => tab.app.changeSettings({ decimals });
  },
  retry: () => (tab) => tab.finish(tab.app.flushSaves()),
  comeBack: () => async (tab) => {
    tab.lifecycle.onStorageChange();
    await tab.wait(NO_TIME);
    tab.note('caughtUp', tab.store.summaries, tab.store.project);
  },
  close: () => async (tab) => {
    tab.lifecycle.onLeave();
    await tab.wait(NO_TIME);
    if (!tab.lifecycle.wouldLoseWork()) tab.note('seemsSaved');
    tab.isKilled = true;
  },
  crash: () => (tab) => void (tab.isKilled = true),
};
