import type { Subject } from '../../analysis/subject';
import { KINDS } from '../../project/kinds';
import { sentences } from '../facts';
import type { Format } from '../format';
import { gravestFirst, gravityOf } from '../gravity';
import { objectFacts } from '../object/object-facts';
import { objectPlots } from '../plots/object-plots';
import { ringPlots } from '../plots/ring-plots';
import { sitePlan } from '../plots/site-plan';
import { outlineFacts } from '../ring/circle-facts';
import { ringSections } from '../ring/ring-sections';
import { siteFacts } from '../site/site-facts';
import { arranged } from '../tables/arrange';
import { notSurveyedTable, objectTable } from '../tables/object-table';
import { residualTables } from '../tables/point-tables';
import { ringTable } from '../tables/ring-table';
import { groupingSentence, subjectTitle } from '../titles';
import type { Contents } from './sections';

export function fitContents(subject: Subject, format: Format): Contents | null {
  const { object, objects, ring, isWhole } = subject;
  if (ring?.ok)
    return {
      facts: [
        ...ringSections(ring, isWhole ? object : null, format),
        outlineFacts('Without the suspect points', ring.fit.withoutSuspects, format),
      ],
      plots: () => ringPlots(ring, format),
    };
  if (ring || objects.length === 0) return null;
  const facts = object ? objectFacts(object, format) : siteFacts(subject, format);
  return {
    facts: [{ title: subjectTitle(subject), facts }],
    plots: () => (object ? objectPlots(object, format) : sitePlan(subject, format)),
  };
}

/** The rings of an object, or the objects of a site. */
export function memberContents(subject: Subject, format: Format): Contents | null {
  const { project, object, objects, ring } = subject;
  if (ring || objects.length === 0) return null;
  const gravestFirst = !!object && KINDS[object.object.kind].isStrung && object.rings.some(gravityOf);
  const table = object
    ? ringTable(subject, format, { gravestFirst, withTrades: false })
    : arranged(objectTable(subject, format), { sortBy: 'name', show: 'all', query: '' });
  const note = sentences(
    objects.length === project.objects.length && `${groupingSentence(project)}.`,
    gravestFirst && 'The worst come first.',
    table.note,
  );
  return { tables: [{ ...table, note }, ...(object ? [] : [notSurveyedTable(subject, format)])] };
}

export function residualContents({ ring }: Subject, format: Format): Contents | null {
  if (!ring?.ok) return null;
  const { used, setAside, excluded } = residualTables(ring, format);
  // The furthest are mostly stations. Those that fail a tolerance matter more.
  const first = (limit: number): number[] =>
    limit === 0
      ? []
      : gravestFirst(setAside.first(setAside.count), (i) => Number(ring.design.pointsOutside.has(i))).slice(
          0,
          limit,
        );
  return { tables: [used, { ...setAside, first }, excluded] };
}
