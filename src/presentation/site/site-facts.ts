import type { Evaluation, ObjectResult } from '../../analysis/evaluation';
import type { Placement } from '../../analysis/schedule';
import { maxBy } from '../../math/lists';
import { planDistance } from '../../math/vector';
import { present, sentences, type Fact, type Remedy, type Statement } from '../facts';
import { capitalised, countOf, grouped, isOrAre, namesOf, uncapitalised, type Format } from '../format';
import { allowed } from '../limit-words';
import { doubtAbout, verdictOnMembers } from '../object/object-verdict';
import { objectName, objectTitle, siteNoun } from '../titles';
import { openLimits, outsideStatement } from '../tolerances';
import { pairFindings } from '../trades/flange-pair';

/** Three shots to a pile are usual. The verdict counts those as untested, and not as faults to look into. */
export const needsChecking = ({ verdict }: ObjectResult): boolean =>
  verdict !== 'good' && verdict !== 'noRedundancy';

export const siteVerdict = ({ project, objects, loose }: Evaluation, format: Format): Statement =>
  verdictOnMembers({
    noun: siteNoun(project),
    scope: null,
    count: objects.filter(({ counted }) => counted.length > 0).length,
    rings: objects.flatMap(({ counted }) => counted),
    loose,
    doubtful: objects.filter(needsChecking).map((result) => ({
      id: result.object.id,
      name: objectName(result),
      doubt: () =>
        [...new Set(result.doubtful.slice(0, 2).map((ring) => doubtAbout(ring, result, format)))].join('; '),
    })),
  });

export function siteFacts({ project, objects, schedule }: Evaluation, format: Format): Fact[] {
  const noun = siteNoun(project);
  const placed = present(objects.map(({ placement }) => placement));
  const furthest = maxBy(placed, ({ distance }) => distance);
  return present<Fact>([
    furthest && {
      figure: 'position',
      label: 'Furthest from its place',
      value: format.small(furthest.distance),
      note: `${capitalised(noun)} ${furthest.pile.name}`,
      tolerance: furthest.mark,
    },
    { figure: 'count', label: 'Found', value: countOf(objects.length, noun) },
    schedule &&
      !schedule.isSwapped && {
        label: 'Matched to the schedule',
        value: `${grouped(placed.length)} of ${grouped(project.schedule?.piles.length ?? 0)}`,
      },
    placed.some(({ mark }) => mark) && {
      label: 'Out of position',
      value: grouped(placed.filter(({ mark }) => mark === 'outside').length),
    },
  ]);
}

export const placementLabel = ({ pile, distance, mark }: Placement, format: Format): string =>
  `${pile.name}: ${format.small(distance)}${mark === 'outside' ? ', outside tolerance' : ''}`;

export function siteFindings(site: Evaluation, format: Format): Statement[] {
  const { project, objects, pair } = site;
  const outside = objects.filter(({ isOutside }) => isOutside);
  const named = (some: readonly ObjectResult[]): string =>
    `${capitalised(siteNoun(project))}${some.length > 1 ? 's' : ''} ${namesOf(some.map(objectName))}`;
  return present<Statement>([
    outside.length > 0 &&
      outsideStatement(
        sentences(
          `${named(outside)}. That is ${grouped(outside.length)} of ${grouped(objects.length)}.`,
          allowed(
            outside.flatMap((each) => each.readings),
            format,
          ),
        ),
      ),
    ...pairFindings(pair, format),
    ...openLimits(site),
  ]);
}

export const SCHEDULE_SWAPPED: Statement = {
  tone: 'danger',
  title: 'The schedule has east and north swapped',
  detail: 'The objects stand where it would put them with the two the other way round.',
  advice: 'If it is the points that are swapped, change their column order instead.',
  remedies: [{ act: 'swapSchedule', weight: 'filled', label: 'Swap E and N of the schedule' }],
};

const ROWS_OFFERED = 4;

/** One question at a time, about the first of these objects that has one, and then those that match no row. */
export function scheduleStatements({ project, objects, schedule }: Evaluation, format: Format): Statement[] {
  if (!schedule || !project.schedule) return [];
  if (schedule.isSwapped) return [SCHEDULE_SWAPPED];
  const { piles } = project.schedule;
  const [asked, ...waiting] = objects.filter(({ object }) => schedule.questions.has(object.id));
  const unlisted = objects.filter(
    ({ object, placement, sound }) =>
      sound.length > 0 && !placement && object.scheduleRow === null && !schedule.questions.has(object.id),
  );
  const offDatum = objects.filter(({ placement }) => placement?.isOffDatum);
  const rows = (asked && schedule.questions.get(asked.object.id)?.slice(0, ROWS_OFFERED)) ?? [];
  const center = asked?.outline?.center ?? { x: 0, y: 0 };
  const described = (row: number): string =>
    `${piles[row].name}, ${format.length(planDistance(piles[row], center))} away`;
  return present<Statement>([
    asked && {
      tone: 'caution',
      title: `Which row of the schedule is ${uncapitalised(objectTitle(asked))}?`,
      detail: `It may be ${rows.map(described).join(', or ')}${rows.length === 1 ? ', but so may another' : ''}. It is not compared until that is settled.${waiting.length > 0 ? ` Also unsettled: ${namesOf(waiting.map(objectName))}.` : ''}`,
      remedies: [
        ...rows.map((row): Remedy => ({ act: 'match', scope: asked.object.id, row, label: described(row) })),
        { act: 'match', scope: asked.object.id, row: 'none', weight: 'plain', label: 'Not in the schedule' },
      ],
    },
    offDatum.length > 0 && {
      tone: 'caution',
      title: 'The cut-off levels are far from the shots',
      detail: `They may be on another height datum. These are given at their tops, and not judged: ${namesOf(offDatum.map(objectName))}.`,
    },
    unlisted.length > 0 && {
      tone: 'caution',
      title: `${countOf(unlisted.length, siteNoun(project))} ${isOrAre(unlisted.length)} not in the schedule`,
      detail: `No row has the name of, or lies near: ${namesOf(unlisted.map(objectName))}.`,
      advice: "Check the schedule's unit and grid.",
    },
  ]);
}
