import { openApp } from '../../test/open-app';
import { readProjectFile, writeProjectFile } from '../../test/project-files';
import { NOW } from '../../test/simulate';
import { fileV1, IDS_V1, projectV1, SET_OUT_V1, STORE_V1, valuesV1 } from '../../test/version-1';
import { compute, refit } from '../analysis/compute';
import { evaluate } from '../analysis/evaluate';
import { distance } from '../math/vector';
import { changeSurvey } from '../project/edit-points';
import { ringsOf } from '../project/objects';
import { FRESH_POINT } from '../project/project';
import { hasCurrentResult } from '../project/staleness';

const opened = (id) => readProjectFile(fileV1([projectV1(id)])).value[0];
const reopened = (project) => readProjectFile(writeProjectFile([project])).value[0];
const WHOLE = IDS_V1.filter((id) => id !== 'ring-gone');
const CURRENT = Object.keys(SET_OUT_V1);

const pointOf = ([id, label, x, y, z, included, , sourceLine, ...rest]) => {
  const [code = null, ringColumn = null, radialOffset = null, normalOffset = null] = rest;
  return {
    id,
    label,
    x,
    y,
    z,
    included: !!included,
    sourceLine,
    code,
    ringColumn,
    radialOffset,
    normalOffset,
  };
};

/** Each ring, with its shots and all the options that act on it. */
const ringsIn = ({ objects, survey }) =>
  objects.flatMap(({ rings, fitOptions, design, shell }) =>
    rings.map(({ id, name, side, flipped, setOut, designRadius, designCenter }) => ({
      ...{ key: id, name, side, flipped, setOut, designRadius, designCenter, fitOptions, design },
      cylinderSetOut: shell?.shape === 'cylinder' ? shell.setOut : shell,
      members: survey.points.filter(({ ring }) => ring === id).map(({ label }) => label),
    })),
  );

const ringsInV1 = ({ rings, points, fitOptions, design, cylinderSetOut }) =>
  rings.map((ring) => ({
    ...ring,
    fitOptions: { ...fitOptions, method: fitOptions.method.replace('taubin', 'auto') },
    design: { ...design, axis: design.axis?.map(([chainage, x, y, z]) => ({ chainage, x, y, z })) ?? null },
    cylinderSetOut,
    members: points.filter((point) => point[6] === ring.key).map(([, label]) => label),
  }));

/** As it opens, or after the tap that keeps the plain fit. */
function asStaked(id) {
  const project = opened(id);
  const { plainFit } = evaluate(project);
  return plainFit ? reopened(refit(plainFit.project, NOW)) : project;
}

/** The edit adds an excluded shot far away, which moves no answer. */
function editedAndComputed(project) {
  const { points } = project.survey;
  const check = { ...points[0], ...FRESH_POINT, id: 100, label: 'STN1', x: 9000, included: false };
  return reopened(compute(changeSurvey(project, { points: [...points, check] }), NOW));
}

/** How far the points to set out are from those that 1.1.0 gave, in last decimal places of the shots. */
function shiftFromStaked(project) {
  const points = evaluate(project)
    .objects.flatMap(({ rings, shell }) => (shell ? [...rings, shell] : rings))
    .flatMap(({ setOut }) => setOut?.points ?? []);
  const staked = SET_OUT_V1[project.id].flat();
  expect(points.map(({ label }) => label)).toEqual(staked.map(([label]) => label));
  const lastDecimal = { m: 0.0001, mm: 0.01, ft: 0.0003, usft: 0.001 }[project.unit];
  return Math.max(...staked.map(([, x, y, z], i) => distance({ x, y, z }, points[i]))) / lastDecimal;
}

describe('a project of release 1.1.0', () => {
  it.each(WHOLE)('opens with all that it held, and is saved so: %s', (id) => {
    const stored = projectV1(id);
    const { name, createdAt, updatedAt, unit, axisOrder, text, issues, points, split, result } = stored;
    const { date, ...details } = stored.details;
    const project = opened(id);
    expect(project).toMatchObject({
      ...{ id, name, createdAt, updatedAt, unit, axisOrder, details, result },
      survey: { date, text, issues, points: points.map(pointOf) },
      grouping: { rule: split.rule.replace('manual', 'auto'), basis: split.basis },
    });
    expect(ringsIn(project)).toMatchObject(ringsInV1(stored));
    expect(hasCurrentResult(project)).toBe(CURRENT.includes(id));
    expect(reopened(project)).toEqual(project);
  });

  it.each(CURRENT)('is left as it is by Compute: %s', (id) => {
    const project = opened(id);
    expect(compute(project, NOW)).toBe(project);
  });

  it.each(WHOLE.filter((id) => id !== 'empty'))('keeps its rings through an edit and Compute: %s', (id) => {
    const computed = editedAndComputed(opened(id));
    // A station is free to leave the ring that 1.1.0 had to put it in.
    const onTheObject = (ring) => ({ ...ring, members: ring.members.filter((label) => label !== 'STN1') });
    expect(ringsIn(computed).map(onTheObject)).toMatchObject(ringsInV1(projectV1(id)).map(onTheObject));
    expect(hasCurrentResult(computed)).toBe(true);
  });

  it.each(CURRENT)('gives the points to set out that it gave, or offers them with one tap: %s', (id) => {
    expect(shiftFromStaked(asStaked(id))).toBeLessThanOrEqual(1);
  });

  it.each(CURRENT)('still gives those points after an edit and Compute: %s', (id) => {
    expect(shiftFromStaked(editedAndComputed(asStaked(id)))).toBeLessThanOrEqual(1);
  });

  it('keeps points under a ring that is gone, and Compute gives them one', () => {
    const project = opened('ring-gone');
    expect(project.survey.points).toMatchObject(projectV1('ring-gone').points.map(pointOf));
    expect([evaluate(project).loose.length, project.result]).toEqual([6, null]);
    expect(ringsIn(compute(project, NOW))).toMatchObject([
      ...ringsInV1(projectV1('ring-gone')),
      { members: ['C1', 'C2', 'C3', 'C4', 'C5', 'C6'] },
    ]);
  });

  it.each(['chimney', 'by-hand'])('gives a new section a ring of its own: %s', (id) => {
    const project = opened(id);
    const { points } = project.survey;
    const top = points.slice(6, 12).map((point, i) => ({
      ...point,
      ...{ id: 100 + i, label: point.label.replace(/^2/, '5').replace(/^B/, 'D'), z: point.z + 24 },
      ...{ ring: null, pinned: false },
    }));
    const rings = ringsIn(compute(changeSurvey(project, { points: [...points, ...top] }), NOW));
    expect(rings.sort((a, b) => a.key - b.key)).toMatchObject([
      ...ringsInV1(projectV1(id)),
      { members: top.map(({ label }) => label) },
    ]);
  });

  it('names the object after its only ring, and calls only a string of rings a tunnel', () => {
    const objects = ['one-ring', 'two-faces', 'tunnel'].flatMap((id) => opened(id).objects);
    expect(objects).toMatchObject([
      { name: 'Whole wall', namedBy: 'user', kind: 'circle' },
      { kind: 'circle' },
      { kind: 'tunnel' },
    ]);
  });

  it.each([
    ['a flag that it never wrote', ({ points }) => (points[0][5] = 2)],
    ['a point without a ring', ({ points }) => (points[0][6] = null)],
    ['two rings under one key', ({ rings }) => (rings[1].key = rings[0].key)],
    ['an unknown shape', ({ split }) => (split.shape = 'ball')],
    ['no end of rings', (project) => (project.rings = Array(150_000).fill({ key: 1, name: '', setOut: {} }))],
  ])('is refused with %s', (_, damage) => {
    const project = structuredClone(projectV1('chimney'));
    damage(project);
    expect(readProjectFile(fileV1([project]))).toEqual({ ok: false, problem: 'corrupt' });
  });
});

describe('the app, on what release 1.1.0 left behind', () => {
  const recordsIn = (values) => [...values].filter(([key]) => !key.startsWith('projects:'));
  const unnamed = (projects) => projects.map((project) => ({ ...project, id: null }));
  const allIn = (app) => Promise.all(app.store.summaries.map(({ id }) => app.readProject(id)));

  it('shows the same list and settings, and writes to no project for opening it', async () => {
    const app = await openApp(valuesV1());
    const { version: _, ...settings } = STORE_V1.settings;
    const summaries = STORE_V1['projects:summaries'].entries.map(({ summary }) =>
      summary.id === 'ring-gone' ? { ...summary, computed: false } : summary,
    );
    expect(app.store).toMatchObject({ settings, summaries: summaries.reverse(), notices: [] });
    for (const id of IDS_V1) await app.loadProject(id, true);
    await app.flushSaves();
    expect(recordsIn(app.values)).toEqual(recordsIn(valuesV1()));
  });

  it('saves an edit over the old record, and a setting beside the old ones', async () => {
    const app = await openApp(valuesV1());
    await app.loadProject('tunnel');
    app.updateProject((project) => ({ ...project, name: 'Drive 2' }));
    app.changeSettings({ decimals: 2 });
    await app.flushSaves();
    const again = await openApp(app.values);
    expect(again.store.settings).toMatchObject({ decimals: 2, angleUnit: 'gon', lastColumns: 'PNEZD' });
    expect(again.store.summaries).toHaveLength(IDS_V1.length);
    expect(await again.readProject('tunnel')).toEqual(app.project());
    expect(ringsOf(app.project().objects)).toEqual(ringsOf(opened('tunnel').objects));
  });

  it('restores its backup, and a new backup of its records, as the same projects', async () => {
    const old = await openApp(valuesV1());
    await old.shareProjects(IDS_V1, 'All');
    for (const backup of [fileV1(IDS_V1.map(projectV1)), old.shared.content]) {
      const app = await openApp();
      app.choose(backup);
      await app.openProjectFile();
      await app.flushSaves();
      expect(unnamed(await allIn(await openApp(app.values)))).toEqual(unnamed(await allIn(old)));
    }
  });
});
