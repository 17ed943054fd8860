import { NOW } from '../../test/simulate';
import { readText } from '../formats/reading/read-points';
import { seededRandom } from '../math/random';
import { convertUnit } from '../project/convert';
import { changeDesign } from '../project/edit-objects';
import { nextPointId, setIncluded } from '../project/edit-points';
import { createProject } from '../project/project';
import { renameColumns } from '../project/rename-columns';
import { mergeImport } from './merge-import';
import { withoutPoint, withPoint, withPointChange } from './point-edits';
import { readingOfText, syncText, withText } from './point-text';

const typed = (text) => withText(createProject('p', 'P', NOW), text);
const rows = (points) => points.map(({ label, x, y, z, code }) => [label, x, y, z, code]);
const excluded = ({ survey }) => survey.points.filter(({ included }) => !included).map(({ x }) => x);
const adding = (project, text, change = {}) =>
  mergeImport(project, {
    reading: readText(text),
    text: readText(text).plain ? text : null,
    unit: 'm',
    axisOrder: 'xy',
    mode: 'add',
    ...change,
  });

it('keeps a toggle when a line is put above it, edited or half typed', () => {
  let project = setIncluded(typed('1 2 3\n4 5 6\n7 8 9'), [1], false);
  for (const text of [
    '0 0 1\n1 2 3\n4 5 6\n7 8 9',
    '0 0 1\n1 2 3\n4 5 6.5\n7 8 9',
    '0 0 1\n1 2 3\n4 5 -\n7 8 9',
    '0 0 1\n1 2 3\n4 5 -6\n7 8 9',
  ])
    project = withText(project, text);
  expect(excluded(project)).toEqual([4]);
});

it('changes only its own line on a table edit, and loses no comment or unread line', () => {
  const project = typed('# job 7\nA;1;2;3\nx;abc;2\nB;4;5;6');
  const edited = withPoint(project, { ...project.survey.points[1], z: 7 });
  expect(edited.survey.text).toMatch(/^# job 7\nA;1;2;3\nx;abc;2\nB.4.5.7$/);
  expect(syncText(convertUnit(project, 'mm')).survey.text).toBe(
    'A,1000,2000,3000\nB,4000,5000,6000\n# job 7\n# not read: x;abc;2',
  );
});

it('takes no points from text that reads two ways, and keeps that text through a table edit', () => {
  const project = typed('A;1,234;5,678;9\nB;2,345;6,789;9\nC;1.234;5.678;9');
  expect([readingOfText(project).question?.code, project.survey.points]).toEqual(['thousandsMark', []]);
  expect(withPoint(project, typed('Q 1 2 3').survey.points[0]).survey.text).toContain(
    '# not read: A;1,234;5,678;9',
  );
});

it("adds points in the project's unit and order, numbering on", () => {
  const project = adding(typed('1 2 3\n4 5 6'), 'N,E,H\n1000,2000,3000', {
    unit: 'mm',
    axisOrder: 'northFirst',
  });
  expect(rows(project.survey.points)[2]).toEqual(['3', 2, 1, 3, null]);
});

it('shows the same points in text and table after any edits', () => {
  for (let seed = 0; seed < 150; seed++) {
    const random = seededRandom(seed);
    const oneOf = (values) => values[Math.floor(random() * values.length)];
    const value = () => Math.round(random() * 2e5 - 1e5) / 1000;
    const line = () =>
      [...oneOf([[], [oneOf(['A', '7', '0.10'])]]), value(), value(), value()].join(oneOf([' ', ',', ';']));
    const change = () => ({
      label: oneOf(['a b', '#1', '5', '塔']),
      x: value(),
      code: oneOf([null, 'TK WALL', '12']),
    });
    let project = typed(`${line()}\n${line()}`);
    for (
      let step = 0;
      step < 12 && project.survey.points.length > 0 && project.survey.text !== null;
      step++
    ) {
      const point = oneOf(project.survey.points);
      project = oneOf([
        () => withText(project, `${project.survey.text}\n${oneOf([line(), '# note', 'x y'])}`),
        () => withPoint(project, { ...point, ...change() }),
        () => withPoint(project, { ...point, ...change(), id: nextPointId(project) }),
        () => withoutPoint(project, point),
        () => adding(project, line()),
        () => syncText(convertUnit(project, oneOf(['m', 'mm']))),
        () => syncText(renameColumns(project, oneOf(['xy', 'northFirst']))),
      ])();
      expect(project.survey.text).not.toBeNull();
      const { question, points } = readingOfText(project);
      expect(rows(project.survey.points)).toEqual(question ? [] : rows(points));
      expect(new Set(project.survey.points.map(({ id }) => id)).size).toBe(project.survey.points.length);
    }
  }
});

it.each(['# Unit inlet flange', '# coordinates in instrument frame'])(
  'keeps the unit while %j is typed',
  (comment) => {
    let project = changeDesign(typed('A 1 2 3'), null, { radius: 3 });
    for (let i = 0; i <= comment.length; i++) project = withText(project, `${comment.slice(0, i)}\nA 1 2 3`);
    expect(project.unit).toBe('m');
    expect(project.objects[0].design.radius).toBeCloseTo(3, 12);
  },
);

it('keeps the unit of a header that is deleted', () => {
  expect(withText(typed('ID,X (mm),Y (mm),Z (mm)\nA,1,2,3'), 'A,1,2,3').unit).toBe('mm');
});

it('drops a target offset that is deleted from the text, and keeps one that the text never held', () => {
  const text = (offset) => `ID,X,Y,Z,Target offset\nA,1,2,3,${offset}\nB,4,5,6,`;
  const project = typed(text('0.05'));
  const edited = withText(withPoint(project, { ...project.survey.points[1], radialOffset: 0.02 }), text(''));
  expect(edited.survey.points.map(({ radialOffset }) => radialOffset)).toEqual([null, 0.02]);
});

it('passes no toggle on to another job that is pasted over the text', () => {
  expect(excluded(withText(setIncluded(typed('1 2 3\n4 5 6'), [1], false), '11 12 13\n14 15 16'))).toEqual(
    [],
  );
});

it.each(['ID,N,E,H', '# Units: cm'])('keeps toggles and offsets when %j moves every point', (header) => {
  const text = 'A,3,0,5\nB,0,3,5\nC,-3,1,5';
  let project = withPointChange(setIncluded(typed(text), [1], false), 2, { radialOffset: 0.02 });
  project = withText(project, `${header}\n${text}`);
  expect(project.survey.points).toMatchObject([
    { id: 0, included: true },
    { id: 1, included: false },
    { id: 2, radialOffset: 0.02 },
  ]);
});

it('numbers only those added points that have no ID, and lists IDs that are taken', () => {
  const project = adding(typed('A 13 20 5\n2 10 23 5'), '12.5 22.5 5\nBM7 7.5 17.5 5');
  expect(project.survey.points.map(({ label }) => label)).toEqual(['A', '2', '3', 'BM7']);
  expect(adding(project, 'ID,X,Y,Z\nA,1,2,3').survey.issues).toMatchObject([
    { line: 2, reason: 'duplicateId' },
  ]);
});
