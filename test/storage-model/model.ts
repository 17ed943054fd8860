import assert from 'node:assert/strict';
import { notDeleted, savedAsCopy } from '../../src/presentation/storage';
import { ringsOf } from '../../src/project/objects';
import { summarise } from '../../src/storage/summary';

const { isArray } = Array;
const { keys } = Object;

/** Far quicker than `toEqual`, and like JSON it knows no negative zero. */
function isSame(a, b) {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (isArray(a)) return a.length === b.length && a.every((item, i) => isSame(item, b[i]));
  for (const name in a) if (a[name] !== b[name] && !isSame(a[name], b[name])) return false;
  return keys(a).length === keys(b).length;
}

function assertSame(actual, expected, rule) {
  if (isSame(actual, expected)) return;
  const { message } = new assert.AssertionError({ actual, expected, operator: 'deepStrictEqual' });
  assert.fail(`This rule is broken: ${rule}\n${message}`);
}

const byId = (items) => [...items].sort((a, b) => (a.id < b.id ? -1 : 1));

/**
 * What a user may rely on, with one rule for each event of a tab's journal. It knows nothing of records or
 * queues: only what the last relaunch found (`saved`), and which newer states this tab has shown.
 */
function createTabModel({ atFirst, saved, versions, met }) {
  /** For each id: the newer states in order, null for deleted, and the versions that they may replace. */
  const newer = new Map();
  const owed = { additions: [], messages: [], offset: null };
  let isPausing = false;

  const latest = (id) => (newer.has(id) ? newer.get(id).states.at(-1) : (saved.get(id) ?? null));
  const isChangedUnseen = (id) => saved.has(id) && !newer.get(id).seen.has(saved.get(id).updatedAt);

  function addState(id, state, seen) {
    if (!newer.has(id)) newer.set(id, { states: [], seen: new Set() });
    newer.get(id).states.push(state);
    newer.get(id).seen.add(seen?.updatedAt).add(state?.updatedAt);
    versions.set(id, (versions.get(id) ?? new Set()).add(state?.updatedAt));
  }

  function clashingWork({ name, updatedAt }) {
    const id = [...newer.keys()].find(
      (each) => latest(each)?.updatedAt === updatedAt && isChangedUnseen(each),
    );
    assert(id, `"${name}" appears, though nobody added it and no two tabs clash`);
    const work = latest(id);
    newer.delete(id);
    owed.messages.push(savedAsCopy(name).detail);
    met.add('a copy after a clash');
    return work;
  }

  return {
    edited(expected, shown) {
      assertSame(shown, { ...expected, updatedAt: shown.updatedAt }, 'An edit is shown');
    },
    imported: (count, shown) => assert.equal(shown.survey.points.length, count),
    setsOffset: (id, offset) => (owed.offset = { id, offset }),
    duplicates: (id) => (owed.additions = [() => latest(id)]),
    opensFile: (projects) => (owed.additions = projects.map((project) => () => project)),
    added: () => assert(!owed.additions.splice(0).some((source) => source()), 'A project is not added'),
    deleted(summary) {
      addState(summary.id, null, summary);
      newer.get(summary.id).refusal = notDeleted(summary.name).title;
    },
    pauses: (value) => (isPausing = value),

    shows(project, before) {
      const { id, updatedAt, name, survey, objects } = project;
      if (versions.get(id)?.has(updatedAt)) {
        if (before?.id === id) met.add('a tab that follows another');
        return assertSame(project, latest(id), 'The latest state opens');
      }
      assert(!versions.has(id) || before?.id === id, 'A project that is not open is edited');
      if (isPausing) {
        assertSame(
          [name, survey.text],
          [before.name, before.survey.text],
          'Long work keeps what was typed meanwhile',
        );
        met.add('long work that ends behind other actions');
      }
      if (isSame(owed.offset, { id, offset: objects[0].rings[0].setOut.offset })) owed.offset = null;
      addState(id, project, before);
    },
    lists(summaries) {
      for (const summary of summaries.filter(({ id }) => !versions.has(id))) {
        const { id, name, updatedAt } = summary;
        const source = owed.additions.shift()?.() ?? clashingWork(summary);
        // A copy of a copy is numbered, and gets no second remark.
        const stem = source.name.replace(/ \([^()]*\)$/, '').slice(0, 40);
        assert(name.startsWith(stem), `"${source.name}" comes in as "${name}"`);
        addState(id, { ...source, id, name, updatedAt });
      }
    },
    says({ title, detail }) {
      owed.messages = owed.messages.filter((each) => each !== detail);
      const id = [...newer.keys()].find((each) => newer.get(each).refusal === title && isChangedUnseen(each));
      if (newer.delete(id)) met.add('a refused delete');
    },

    /** What a launch would find after a kill that follows this write. */
    wrote({ summaries, projects, notices, settings }, removedKey) {
      assertSame(notices, [], 'Everything can be read');
      assertSame(settings, { ...atFirst.settings, decimals: settings.decimals }, 'The other settings stay');
      assertSame(summaries, projects.map(summarise), 'The list tells the truth after a launch');
      const found = new Map(projects.map((project) => [project.id, project]));
      for (const id of new Set([...saved.keys(), ...found.keys()])) {
        const project = found.get(id) ?? null;
        if (isSame(project, saved.get(id) ?? null)) continue;
        assert(newer.has(id), `${id} changes in storage, though this tab did nothing to it`);
        assert(!isChangedUnseen(id), `Another tab's work on ${id} is overwritten`);
        const { states } = newer.get(id);
        const index = states.findIndex((state) => state?.updatedAt === project?.updatedAt);
        assertSame(project, states.at(index), 'A project is whole, in its saved or a newer state');
        states.splice(0, index + 1);
        if (states.length === 0) newer.delete(id);
        if (project) saved.set(id, project);
        else saved.delete(id);
        if (project && atFirst.projects.some((old) => old.id === id))
          met.add('a project of release 1.1.0 that is saved anew');
        if (project?.result && ringsOf(project.objects).length > 1)
          met.add('a saved result of several rings');
      }
      // A deletion is also done where there was nothing left to delete.
      for (const id of newer.keys()) if (removedKey?.endsWith(id) && !latest(id)) newer.delete(id);
    },
    seemsSaved() {
      assertSame([...newer.keys()], [], 'With no warning shown, everything is saved');
      assertSame(owed, { additions: [], messages: [], offset: null }, 'No edit or message is dropped');
    },
    retriedWithRoom: (failure) => assert.equal(failure, null),
    caughtUp(summaries, open) {
      const all = [...new Set([...saved.keys(), ...newer.keys()])].map(latest).filter(Boolean);
      assertSame(byId(summaries), byId(all.map(summarise)), 'The list is up to date');
      if (open) assertSame(open, latest(open.id) ?? open, 'The open project is up to date');
    },
    backedUp(ids, projects, message) {
      for (const id of ids) {
        const project = projects.find((each) => each.id === id);
        if (latest(id)) assertSame(project, latest(id), 'A backup holds the latest state');
        else assert(project || message, `A backup leaves ${id} out without a word`);
      }
    },
  };
}

/** Throws at the first event that breaks a rule. `met` gathers the rarer situations that came up. */
export async function checkJournal(start, journal, relaunch, met) {
  const atFirst = await relaunch(start.values);
  const saved = new Map(atFirst.projects.map((project) => [project.id, project]));
  assertSame([...saved.keys()].sort(), [...start.ids].sort(), "An earlier release's projects open");
  const versions = new Map(atFirst.projects.map(({ id, updatedAt }) => [id, new Set([updatedAt])]));
  const device = { atFirst, saved, versions, met };
  const models = new Map();
  for (const { tab, event, details } of journal) {
    if (!models.has(tab)) models.set(tab, createTabModel(device));
    const [first, ...rest] = details;
    models.get(tab)[event](event === 'wrote' ? await relaunch(first) : first, ...rest);
  }
}
