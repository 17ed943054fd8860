import { readProjectFile, writeProjectFile } from '../../test/project-files';
import { NOW } from '../../test/simulate';
import { fileV1, projectV1 } from '../../test/version-1';
import { readText } from '../formats/reading/read-points';
import { convertUnit, renameUnit } from '../project/convert';
import { nextLabel, nextPointId } from '../project/edit-points';
import { countIssues } from '../project/line-issues';
import { createProject, FRESH_POINT } from '../project/project';
import { renameColumns } from '../project/rename-columns';
import { mergeImport } from './merge-import';
import { withAddedPoint, withoutLine, withoutPoint, withPointChange } from './point-edits';
import { syncText, withText } from './point-text';

const EMPTY = createProject('p', 'P', NOW);
const BAD = 'C,7.5,2O.5,5.5';
const LINES = `A,13.5,20.5,5.5\nB,10.5,23.5,5.5\n${BAD}\nD,10.5,17.5,5.5`;
const manyLines = (count, line) => Array.from({ length: count }, (_, i) => line(i)).join('\n');
const MANY = manyLines(310, (i) => `P${i},${i}.5,2.5,3.5`);

function loaded(text, project = EMPTY, change = {}) {
  const reading = readText(text, { assumedOrder: change.axisOrder });
  const stated = { unit: reading.unit ?? project.unit, axisOrder: reading.axisOrder ?? 'xy' };
  return mergeImport(project, {
    reading,
    text: null,
    mode: project === EMPTY ? 'replace' : 'add',
    ...stated,
    ...change,
  });
}
const withRow = (project, label, issue) =>
  withAddedPoint(
    project,
    { ...FRESH_POINT, id: nextPointId(project), label, x: 7.5, y: 20.5, z: 5.5, code: null, sourceLine: 0 },
    issue,
  );
const typing = (more) => (project) =>
  project.survey.text === null ? loaded(more, project) : withText(project, `${more}\n${project.survey.text}`);
const converted = (project, unit = 'mm') => syncText(convertUnit(project, unit));
const listed = ({ survey }) => survey.issues.map(({ text }) => text);
const labels = ({ survey }) => survey.points.map(({ label }) => label);

describe.each([
  ['typed', () => withText(EMPTY, LINES)],
  ['typed, and since converted', () => converted(withText(EMPTY, LINES), 'ft')],
  ['in a file', () => loaded(`ID,E,N,H\n${LINES}`)],
  ['in a file too long for the text area', () => loaded(`${LINES}\n${MANY}`)],
])('a bad line that was %s', (_, start) => {
  it('stays listed, once, through every other edit', () => {
    const edits = [
      (project) => withRow(project, 'E'),
      (project) => withPointChange(project, 0, { z: 6 }),
      (project) => withoutPoint(project, project.survey.points[1]),
      typing('F,1.5,2.5,3.5'),
      (project) => loaded('G 1 2 3', project, { text: 'G 1 2 3' }),
      (project) => readProjectFile(writeProjectFile([project])).value[0],
      converted,
      (project) => loaded('ID,E,N,H\nH,1,2,3', project),
      (project) => syncText(renameColumns(project, 'northFirst')),
      (project) => syncText(renameUnit(project, 'm')),
      typing('I,4.5,2.5,3.5'),
    ];
    let project = start();
    expect(edits.map((edit) => listed((project = edit(project))))).toEqual(edits.map(() => [BAD]));
  });

  it('keeps what reads of it, in its own unit', () => {
    const parts = { label: 'C', x: 7.5, z: 5.5 };
    const [issue] = converted(start()).survey.issues;
    expect([issue.parts, issue.unit]).toEqual([parts, 'm']);
    expect(converted(converted(start()), 'm').survey.issues[0].unit).toBeUndefined();
  });

  it.each([
    ['in the editor', (project) => withRow(project, 'C1', project.survey.issues[0]), 'C1'],
    ['by a row with its ID', (project) => withRow(project, 'C'), 'C'],
  ])('goes when it is corrected %s', (_how, correct, label) => {
    const project = correct(start());
    expect(labels(project).sort()).toEqual([...labels(start()), label].sort());
    expect([listed(project), listed(converted(project))]).toEqual([[], []]);
    expect(project.survey.text ?? '').not.toContain(BAD);
  });

  it('goes when it is removed, and takes no point with it', () => {
    const before = start();
    const project = withoutLine(before, before.survey.issues[0]);
    expect([labels(project), listed(project)]).toEqual([labels(before), []]);
    expect(project.survey.text ?? '').not.toContain(BAD);
    expect(withoutLine(project, before.survey.issues[0])).toEqual(project);
  });
});

it('corrects a typed line in its place', () => {
  const project = withRow(withText(EMPTY, LINES), 'C');
  expect([project.survey.text, labels(project)]).toEqual([LINES.replace('2O', '20'), [...'ABCD']]);
});

it("takes a typed or loaded point with its ID for a file's line, but no running number", () => {
  const project = loaded('ID,E,N,H\n1,3,0,5\n2,0,3,5\n3,-3,,5');
  expect(listed(typing('3,-3,0,5')(project))).toEqual([]);
  expect(listed(loaded('ID,E,N,H\n3,-3,0,5', project))).toEqual([]);
  expect(listed(loaded('9.5 8.5 7.5', project))).toEqual(['3,-3,,5']);
});

it('offers Add row no ID that a bad line has', () => {
  const { points, issues } = loaded('ID,E,N,H\n1,3,0,5\n2,0,3,5\n3,-3,,5').survey;
  expect(nextLabel(points, issues)).toBe('4');
});

it('lists a line once when its comment mark is deleted, and not at all when it is then mended', () => {
  const before = converted(withText(EMPTY, '1.5 2.5 3.5\n4.5 x 6.5\n7.5 8.5 9.5'));
  const project = withText(before, before.survey.text.replace('# not read: ', ''));
  expect(listed(project)).toEqual(['4.5 x 6.5']);
  expect(listed(withText(project, project.survey.text.replace('x', '5.5')))).toEqual([]);
});

it.each([
  ['north first', 'Pt,N,E,Z,Desc\n1,20,10,5,EP\n2,21,1l,6,EP', {}, { label: '2', y: 21, z: 6, code: 'EP' }],
  [
    'taken as north first',
    'A 20 10 5\nB 21 11 5\nC 22 ? 6',
    { axisOrder: 'northFirst' },
    { label: 'C', y: 22, z: 6 },
  ],
  ['with decimal commas', 'ID;X;Y;Z\nA;1,5;2,5;3,5\nB;4,5;;6,5', {}, { label: 'B', x: 4.5, z: 6.5 }],
  [
    'with rings and offsets',
    'ID,X,Y,Z,Ring,Target offset\nA,1,2,3,Top,0.03\nB,4,5,?,Top,0.04',
    {},
    { label: 'B', x: 4, y: 5, ringColumn: 'Top', radialOffset: 0.04 },
  ],
  ['with heights in another unit', 'ID,X (m),Y (m),Z (mm)\nA,1,2,3000\nB,4,?,6000', {}, { label: 'B', x: 4 }],
  ['with stray commas', 'ID,X,Y,Z\nA,1.5,2.5,3.5\nB,2.5,3.5,4.5\nC,1,234.5,2,345.5,6.5', {}, { label: 'C' }],
])('offers only the values that are sure, from a file %s', (_, text, change, parts) => {
  expect(loaded(text, EMPTY, change).survey.issues.map((issue) => issue.parts)).toEqual([parts]);
});

it("turns a line's values with the points when the columns are renamed", () => {
  const { issues } = syncText(renameColumns(loaded(`ID,E,N,H\n${LINES}`), 'northFirst')).survey;
  expect(issues[0].parts).toEqual({ label: 'C', y: 7.5, z: 5.5 });
});

it('keeps the count of bad lines that are too many to list', () => {
  const project = loaded(`ID,E,N,H\n${MANY}\n${manyLines(250, (i) => `Q${i},1.5,,3.5`)}`);
  expect(countIssues(withRow(project, 'Q0').survey.issues)).toBe(249);
});

it('forgets the bad lines of points that are replaced', () => {
  expect(listed(loaded('ID,E,N,H\nH,1,2,3', loaded(`ID,E,N,H\n${LINES}`), { mode: 'replace' }))).toEqual([]);
});

it('keeps a bad line that release 1.1.0 listed', () => {
  const [project] = readProjectFile(fileV1([projectV1('north-first-feet')])).value;
  expect(converted(withRow(project, 'E'), 'm').survey.issues).toMatchObject([{ line: 10, unit: 'usft' }]);
});

describe.each([
  ['short', ''],
  ['long', MANY],
])('a repeated ID in a %s file', (_, more) => {
  const project = loaded(`ID,E,N,H\nA,1,2,3\nA,4,5,6\n${more}`);
  const reasons = ({ survey }) => survey.issues.map(({ reason }) => reason);

  it('stays listed through other edits', () => {
    expect(reasons(converted(withRow(project, 'E')))).toEqual(['duplicateId']);
    expect(reasons(loaded('ID,E,N,H\nH,1,2,3', project))).toEqual(['duplicateId']);
  });

  it('goes when either point is renamed or deleted', () => {
    expect(reasons(withPointChange(project, 1, { label: 'A2' }))).toEqual([]);
    expect(reasons(withoutPoint(project, project.survey.points[0]))).toEqual([]);
  });
});
