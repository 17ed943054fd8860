import { chimneyText, named } from '../../test/arrangements';
import { commandLine } from '../../test/command-line';
import { QUARTERS, RING_WITH_BAD_C } from '../../test/jobs';
import { NOW, projectFromText } from '../../test/simulate';
import { refit } from '../analysis/compute';
import { atOnce } from '../math/steps';
import { movePoints } from '../project/edit-grouping';
import { changeSetOut } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { writeProjectFileInSteps } from '../storage/project-file';

const { run, json, refusal, fileOf } = commandLine();

const VERSION_1 = 'test/fixtures/projects-v1.json';
const projectFile = (...projects) => fileOf('projects.json', atOnce(writeProjectFileInSteps)(projects));

function tank() {
  const project = projectFromText(RING_WITH_BAD_C.replace(/$/gm, ',WALL'), { name: 'Tank' });
  return changeSetOut(refit(setIncluded(project, [2], false), NOW), null, { offset: -1.5, parts: 4 });
}

it('fits a project with its stored options and exclusions, under those that are given', () => {
  const file = projectFile(tank());
  for (const choice of [[], ['--code', 'wall'], ['--only', 'wall']])
    expect(run(['fit', file, '--export', 'txt', ...choice])).toMatchObject({
      status: 0,
      stdout: `${QUARTERS}\n`,
    });
  expect(run(['fit', file, '--export', 'txt', '--parts', '2', '--target-offset', '0.5']).stdout).toBe(
    'P1,13.500,20.000,3.500\nP2,6.500,20.000,3.500\n',
  );
});

it('keeps its names, and the points that were moved by hand', () => {
  const chimney = projectFromText(chimneyText([0, 1, 2]));
  const [base, middle] = chimney.objects[0].rings;
  const file = projectFile(refit(movePoints(named(chimney, base, 'Base'), [0], middle.id), NOW));
  for (const options of [[], ['--exclude', '20'], ['--rings', 'auto']])
    expect(
      json(['fit', file, ...options]).rings.map(({ name, residuals }) => `${name}: ${residuals.length}`),
    ).toEqual(['Base: 7', '2: 9', '3: 8']);
});

it('takes one of several projects by name, in either version', () => {
  const file = projectFile(projectFromText(chimneyText([0, 1])), tank());
  expect(json(['fit', file, '--project', 'Tank']).rings).toMatchObject([{ radius: expect.closeTo(3, 6) }]);
  expect(json(['fit', VERSION_1, '--project', 'Simulated chimney']).objects).toMatchObject([
    { rings: [0, 1, 2, 3, 4] },
  ]);
  expect(json(['fit', VERSION_1, '--project', 'Simulated tunnel', '--ring', 'R102']).rings).toMatchObject([
    { name: 'R102', design: { chainage: expect.any(Number) } },
  ]);
});

it.each([
  [[VERSION_1], 'severalProjects'],
  [[VERSION_1, '--project', 'Silo'], 'unknownProject'],
  [['-', '--project', 'Silo'], 'unknownProject'],
  [[VERSION_1, '--project', 'Simulated chimney', '--unit', 'mm'], 'storedOption'],
])('refuses the call %j', (args, code) => expect(refusal(['fit', ...args])).toEqual([2, code]));

it('refuses a project file that is cut short, or from a later version', () => {
  const text = atOnce(writeProjectFileInSteps)([tank()]);
  const spoilt = [text.slice(0, -40), text.replace(/"version":\d+/, '"version":99')];
  expect(spoilt.map((each) => refusal(['fit', fileOf('spoilt.json', each)]))).toEqual([
    [1, 'corrupt'],
    [1, 'newer'],
  ]);
});
