import { memoize } from '../math/memoize';
import type { Design, Ring, SurveyObject } from '../project/objects';
import type { AxisStation, Project } from '../project/project';
import { holdsTogether, parseProject } from './project-schema';
import { storedPiles, storedPoints, storedStations } from './stored-points';

/** A list that holds each value once. A thousand piles with the same options then store them once. */
function sharedList<Value extends object>(store: (value: Value) => unknown = (value) => value) {
  const places = new Map<string, number>();
  const list: unknown[] = [];
  const placeOf = memoize((value: Value): number => {
    const stored = store(value);
    // JSON would take an overflowed number for an empty field.
    const key = JSON.stringify(stored, (_, part) => (typeof part === 'number' ? `${part}` : part));
    if (!places.has(key)) places.set(key, list.push(stored) - 1);
    return places.get(key) as number;
  });
  return { list, placeOf };
}

const withoutDefaults = (part: object): object =>
  Object.fromEntries(Object.entries(part).filter(([, value]) => value !== null && value !== false));

/** All but the surveys, whose points are written apart. */
const storedBody = memoize(
  ({ survey: _, earlierSurveys: __, objects, grouping, schedule, ...rest }: Project): object => {
    const [setOuts, fitOptions] = [sharedList(), sharedList()];
    const axes: unknown[] = [];
    const placeOfAxis = memoize((axis: readonly AxisStation[]) => axes.push(storedStations(axis)) - 1);
    const designs = sharedList<Design>((design) => ({
      ...design,
      axis: design.axis && placeOfAxis(design.axis),
    }));
    const storedRing = (ring: Ring): object =>
      withoutDefaults({ ...ring, setOut: setOuts.placeOf(ring.setOut) });
    const storedObject = (object: SurveyObject): object =>
      withoutDefaults({
        ...object,
        fitOptions: fitOptions.placeOf(object.fitOptions),
        design: designs.placeOf(object.design),
        rings: object.rings.map(storedRing),
        shell: object.shell && storedRing(object.shell),
      });
    return {
      ...rest,
      objects: objects.map(storedObject),
      grouping: {
        ...grouping,
        formerRings: grouping.formerRings.map((former) => ({ ...former, part: storedRing(former.part) })),
        formerObjects: grouping.formerObjects.map((former) => ({
          ...former,
          part: storedObject(former.part),
        })),
      },
      schedule: schedule && { ...schedule, piles: storedPiles(schedule.piles) },
      shared: { setOuts: setOuts.list, fitOptions: fitOptions.list, designs: designs.list, axes },
    };
  },
);

const surveysOf = ({ survey, earlierSurveys }: Project) => [survey, ...earlierSurveys];

/** Whether it would be read back as it is. Points are checked again only when one has changed. */
export const isStorable = (project: Project): boolean =>
  holdsTogether(project) &&
  surveysOf(project).every(({ points }) => storedPoints(points).areValid) &&
  parseProject({
    ...storedBody(project),
    surveys: surveysOf(project).map((survey) => ({ ...survey, points: [] })),
  }) !== null;

const withField = (object: object, name: string, json: string): string =>
  `${JSON.stringify(object).slice(0, -1)},"${name}":${json}}`;

export function projectJson(project: Project): string {
  const surveys = surveysOf(project).map(({ points, ...rest }) =>
    withField(rest, 'points', storedPoints(points).json),
  );
  return withField(storedBody(project), 'surveys', `[${surveys.join()}]`);
}
