import * as v from 'valibot';
import { pointsByRing } from '../project/edit-points';
import { ringsAndShell, ringsOf, type SurveyObject } from '../project/objects';
import type { EarlierSurvey, Project } from '../project/project';
import { NO_STAKING } from '../project/staking';
import type { StoredObject, StoredRing } from './schema/objects';
import { hasUniqueIds } from './schema/points';
import { Stored } from './schema/project';

/** Every id names one part, every object has a ring, and every point's ring exists. */
function isConsistent({ objects, points }: Pick<EarlierSurvey, 'objects' | 'points'>): boolean {
  const rings = new Set<number | null>([null, ...ringsOf(objects).map(({ id }) => id)]);
  return (
    hasUniqueIds([...objects, ...objects.flatMap(ringsAndShell)]) &&
    objects.every((object) => object.rings.length > 0) &&
    [...pointsByRing(points).keys()].every((ring) => rings.has(ring))
  );
}

export const holdsTogether = ({ objects, survey: { points }, earlierSurveys }: Project): boolean =>
  [{ objects, points }, ...earlierSurveys].every(isConsistent);

/** Null where a place lies beyond its list. */
function projectOf({
  surveys: [survey, ...earlier],
  shared,
  objects,
  grouping,
  ...rest
}: v.InferOutput<typeof Stored>): Project | null {
  let isWhole = true;
  const at = <Value>(list: readonly Value[], place: number): Value => {
    isWhole &&= place in list;
    return list[place];
  };
  const designs = shared.designs.map((design) => ({
    ...design,
    axis: design.axis === null ? null : at(shared.axes, design.axis),
  }));
  const ringOf = <Read extends v.InferOutput<typeof StoredRing>>(ring: Read) => ({
    ...ring,
    setOut: at(shared.setOuts, ring.setOut),
  });
  const objectOf = (object: v.InferOutput<typeof StoredObject>): SurveyObject => ({
    ...object,
    fitOptions: at(shared.fitOptions, object.fitOptions),
    design: at(designs, object.design),
    rings: object.rings.map(ringOf),
    shell: object.shell && ringOf(object.shell),
  });
  const project = {
    ...rest,
    staking: rest.staking ?? NO_STAKING,
    survey,
    earlierSurveys: earlier.map((each) => ({ ...each, objects: each.objects.map(objectOf) })),
    objects: objects.map(objectOf),
    grouping: {
      ...grouping,
      formerRings: grouping.formerRings.map((former) => ({ ...former, part: ringOf(former.part) })),
      formerObjects: grouping.formerObjects.map((former) => ({ ...former, part: objectOf(former.part) })),
    },
  };
  return isWhole && holdsTogether(project) ? project : null;
}

/** A project of the present format version, or null if it is damaged. A field that it lacks takes its default. */
export function parseProject(json: unknown): Project | null {
  const parsed = v.safeParse(Stored, json, { abortEarly: true });
  return parsed.success ? projectOf(parsed.output) : null;
}
