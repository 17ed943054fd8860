import * as v from 'valibot';
import { memoize } from '../math/memoize';
import type { Design, Ring, SurveyObject } from '../project/objects';
import type { EarlierSurvey, Former, Project, Schedule, Survey } from '../project/project';
import type { Staking } from '../project/staking';
import { holdsTogether } from './parse-project';
import { PIECES } from './schema/project';
import { storedNamedPoints, storedPiles, storedPoints, storedStations } from './schema/points';

interface Written {
  readonly json: string;
  /** It would be read back as it is. JSON takes an overflowed number for an empty field. */
  readonly isValid: boolean;
}

/** A piece is checked and written once, so that a save costs little more than what the edit changed. */
const writerOf = <Piece extends object>(schema: v.GenericSchema, store: (piece: Piece) => unknown) =>
  memoize((piece: Piece): Written => {
    const stored = store(piece);
    return { json: JSON.stringify(stored), isValid: v.is(schema, stored) };
  });

const asItIs = (piece: object): object => piece;
const withoutDefaults = (part: object): object =>
  Object.fromEntries(Object.entries(part).filter(([, value]) => value !== null && value !== false));
const storedRing = ({ setOut, ...own }: Ring): object => withoutDefaults(own);

const WRITERS = {
  head: writerOf(
    PIECES.head,
    ({ survey, earlierSurveys, grouping, objects, schedule, staking, ...own }: Project) => own,
  ),
  survey: writerOf(PIECES.survey, ({ points, ...own }: Survey) => own),
  earlierSurvey: writerOf(PIECES.earlierSurvey, ({ points, objects, ...own }: EarlierSurvey) => own),
  grouping: writerOf(PIECES.grouping, ({ formerRings, formerObjects, ...own }: Project['grouping']) => own),
  object: writerOf(PIECES.object, ({ fitOptions, design, rings, shell, ...own }: SurveyObject) =>
    withoutDefaults(own),
  ),
  ring: writerOf(PIECES.ring, storedRing),
  shell: writerOf(PIECES.shell, storedRing),
  setOut: writerOf(PIECES.setOut, asItIs),
  fitOptions: writerOf(PIECES.fitOptions, asItIs),
  design: writerOf(PIECES.design, ({ axis, ...own }: Design) => own),
  axis: writerOf(PIECES.axis, storedStations),
  pointIds: writerOf(PIECES.pointIds, asItIs),
  schedule: writerOf(PIECES.schedule, (schedule: Schedule) => ({
    ...schedule,
    piles: storedPiles(schedule.piles),
  })),
  staking: writerOf(PIECES.staking, (staking: Staking) => ({
    ...staking,
    stakes: staking.stakes.map((stakes) => ({
      ...stakes,
      ticks: storedNamedPoints(stakes.ticks),
      checks: storedNamedPoints(stakes.checks),
    })),
  })),
};

const extended = (json: string, fields: string): string => `${json.slice(0, -1)},${fields}}`;

/** A list that holds each value once. A thousand piles with the same options then store them once. */
function sharedList<Value extends object>(jsonOf: (value: Value) => string) {
  const places = new Map<string, number>();
  const placeOf = memoize((value: Value): number => {
    const json = jsonOf(value);
    const place = places.get(json) ?? places.size;
    places.set(json, place);
    return place;
  });
  return { placeOf, json: () => `[${[...places.keys()]}]` };
}

const written = memoize((project: Project): Written => {
  let isValid = holdsTogether(project);
  const take = (piece: Written): string => {
    isValid &&= piece.isValid;
    return piece.json;
  };
  const shared = <Value extends object>(write: (value: Value) => Written) =>
    sharedList((value: Value) => take(write(value)));
  const [setOuts, fitOptions, axes] = [
    shared(WRITERS.setOut),
    shared(WRITERS.fitOptions),
    shared(WRITERS.axis),
  ];
  const designs = sharedList((design: Design) =>
    extended(take(WRITERS.design(design)), `"axis":${design.axis && axes.placeOf(design.axis)}`),
  );
  const ringJson = (ring: Ring): string =>
    extended(
      take('shape' in ring ? WRITERS.shell(ring) : WRITERS.ring(ring)),
      `"setOut":${setOuts.placeOf(ring.setOut)}`,
    );
  const objectJson = (object: SurveyObject): string =>
    extended(
      take(WRITERS.object(object)),
      `"fitOptions":${fitOptions.placeOf(object.fitOptions)},"design":${designs.placeOf(object.design)},` +
        `"rings":[${object.rings.map(ringJson)}]${object.shell ? `,"shell":${ringJson(object.shell)}` : ''}`,
    );
  const formersJson = <Part>(formers: readonly Former<Part>[], jsonOf: (part: Part) => string): string =>
    `[${formers.map(({ part, pointIds }) => `{"part":${jsonOf(part)},"pointIds":${take(WRITERS.pointIds(pointIds))}}`)}]`;
  const pointsJson = ({ points }: Pick<Survey, 'points'>): string => `"points":${take(storedPoints(points))}`;
  const earlierJson = (earlier: EarlierSurvey): string =>
    extended(
      take(WRITERS.earlierSurvey(earlier)),
      `${pointsJson(earlier)},"objects":[${earlier.objects.map(objectJson)}]`,
    );

  const { survey, earlierSurveys, objects, grouping, schedule } = project;
  const formers =
    `"formerRings":${formersJson(grouping.formerRings, ringJson)},` +
    `"formerObjects":${formersJson(grouping.formerObjects, objectJson)}`;
  const surveys = [
    extended(take(WRITERS.survey(survey)), pointsJson(survey)),
    ...earlierSurveys.map(earlierJson),
  ];
  const fields = [
    `"objects":[${objects.map(objectJson)}]`,
    `"grouping":${extended(take(WRITERS.grouping(grouping)), formers)}`,
    `"schedule":${schedule && take(WRITERS.schedule(schedule))}`,
    `"staking":${take(WRITERS.staking(project.staking))}`,
    `"shared":{"setOuts":${setOuts.json()},"fitOptions":${fitOptions.json()},"designs":${designs.json()},"axes":${axes.json()}}`,
    `"surveys":[${surveys}]`,
  ];
  const json = extended(take(WRITERS.head(project)), fields.join());
  return { json, isValid };
});

export const isStorable = (project: Project): boolean => written(project).isValid;
export const projectJson = (project: Project): string => written(project).json;
