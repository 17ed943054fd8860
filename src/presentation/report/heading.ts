import { usedIn } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { sumBy } from '../../math/lists';
import { KINDS } from '../../project/kinds';
import { commonKind } from '../../project/parts';
import { present, type Fact } from '../facts';
import { capitalised, countOf, formatDate, grouped, type Format } from '../format';
import { nounOf, partTitle } from '../titles';
import { JOB_LABELS, REPORT } from '../words/export';

const kindOf = ({ objects }: Subject) =>
  objects.length > 0 ? commonKind(objects.map(({ object }) => object)) : null;

export function titleOf(subject: Subject): string {
  const { levelList, ring, object } = subject;
  const kind = kindOf(subject);
  if (levelList) return 'Tank settlement report';
  if (subject.designCircle) return 'Setting-out report';
  if (kind && kind !== 'circle') return `${capitalised(KINDS[kind].words.noun)} survey report`;
  return object
    ? `${capitalised(!ring ? 'circle' : ring.ok ? ring.fit.shape : ring.shape)} fit report`
    : 'Survey report';
}

export function scopeOf(subject: Subject, format: Format): string {
  const { levelList, object, objects, rings } = subject;
  if (levelList)
    return `${countOf(levelList.levels.length, 'level')} round a tank${levelList.diameter ? ` ${format.length(levelList.diameter)} across` : ''}`;
  if (subject.designCircle)
    return `${partTitle(subject)} · ${countOf(subject.designCircle.setOut.points.length, 'point')} to set out`;
  const kind = kindOf(subject);
  const unsurveyed = subject.schedule?.notSurveyed.length ?? 0;
  const used = usedIn(rings);
  const shot = sumBy(rings, ({ points }) => points.length) + subject.loose.length;
  return present([
    object ? partTitle(subject) : countOf(objects.length, nounOf(kind)),
    rings.length > objects.length && countOf(rings.length, KINDS[kind ?? 'circle'].words.ring),
    used < shot ? `${grouped(used)} of ${countOf(shot, 'shot')} used` : countOf(shot, 'shot'),
    unsurveyed > 0 && `${grouped(unsurveyed)} scheduled and not surveyed`,
  ]).join(' · ');
}

export function detailsOf({ project, levelList }: Subject): Fact[] {
  const { details, survey, result, updatedAt } = project;
  const given = (key: keyof typeof details): Fact => ({ label: JOB_LABELS[key], value: details[key].trim() });
  // Coordinates without their system could be taken for any, so the lack is told.
  const stated = (fact: Fact): Fact => ({ ...fact, value: fact.value || REPORT.notStated });
  return [
    given('job'),
    given('client'),
    given('site'),
    { label: JOB_LABELS.date, value: survey.date.trim() },
    given('instrument'),
    levelList ? given('coordinateSystem') : stated(given('coordinateSystem')),
    stated(given('datum')),
    { label: 'Computed', value: formatDate(result?.computedAt ?? updatedAt) },
  ].filter(({ value }) => value);
}
