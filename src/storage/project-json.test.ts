import * as fc from 'fast-check';
import { anyProject } from '../../test/any-project';
import { projectV1 } from '../../test/version-1';
import { ringsOf } from '../project/objects';
import { readProject } from './migrations';
import { isStorable, projectJson } from './project-json';

const storedForm = (project) => JSON.parse(projectJson(project));

/** Every value in a tree, as its holder and its key there. */
const placesIn = (tree) =>
  Object.entries(tree).flatMap(([key, value]) => [
    [tree, key],
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

function withValue([holder, key], value, work) {
  const before = holder[key];
  holder[key] = value;
  const result = work();
  holder[key] = before;
  return result;
}

it('reads any project back exactly', () => {
  fc.assert(
    fc.property(anyProject, (project) => {
      expect(isStorable(project)).toBe(true);
      expect(readProject(storedForm(project), 2)).toEqual(project);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('stores no project in which any number has overflowed', () => {
  const stored = fc.sample(anyProject, { seed: 2, numRuns: 6 }).flatMap((project) =>
    placesIn(project)
      .filter(([holder, key]) => typeof holder[key] === 'number')
      .filter((place, i) =>
        withValue(place, i % 2 ? NaN : Infinity, () => isStorable(structuredClone(project))),
      )
      .map(([, key]) => key),
  );
  expect(stored).toEqual([]);
});

describe('a damaged project', () => {
  const samples = [
    ...fc.sample(anyProject, { seed: 3, numRuns: 5 }).map((project) => [storedForm(project), 2]),
    ...['three-a-ring', 'converted-to-feet', 'north-first-feet'].map((id) => [projectV1(id), 1]),
  ];
  const counts = ({ survey, earlierSurveys, objects }) =>
    [survey.points, earlierSurveys, objects, ringsOf(objects)].map(({ length }) => length);

  /** What opens when each value in turn gives way to the junk. */
  const openedWith = (junk) =>
    samples.flatMap(([json, version]) => {
      const whole = readProject(json, version);
      return placesIn(json).flatMap((place) => {
        const project = withValue(place, junk, () => readProject(json, version));
        return project ? { key: place[1], project, whole } : [];
      });
    });

  it.each([[{ valueOf: 0, toString: 0 }], [[[[]]]]])('is refused with %j in place of any value', (junk) => {
    expect(openedWith(junk).map(({ key }) => key)).toEqual([]);
  });

  it.each([undefined, null, -1, 0.5, 999, 'length'])(
    'is refused with %p in place of any value, or has all its parts and can be saved',
    (junk) => {
      const opened = openedWith(junk);
      const isWhole = ({ project, whole }) =>
        isStorable(project) && `${counts(project)}` === `${counts(whole)}`;
      expect(opened.length).toBeGreaterThan(0);
      expect(opened.filter((each) => !isWhole(each)).map(({ key }) => key)).toEqual([]);
    },
  );

  it("never gives a ring or an object another's options for want of its own", () => {
    const keys = openedWith(undefined).map(({ key }) => key);
    expect(keys.filter((key) => ['setOut', 'fitOptions', 'design', 'axis'].includes(key))).toEqual([]);
  });
});
