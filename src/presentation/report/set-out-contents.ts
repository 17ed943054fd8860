import { dequal } from 'dequal';
import { fittedOnly, type FittedRing } from '../../analysis/evaluation';
import { stakesOf } from '../../analysis/staking/owners';
import { layoutOf, stakeoutOf } from '../../analysis/staking/stakeout';
import { subjectOf, type Subject } from '../../analysis/subject';
import { idsOf } from '../../project/edit-points';
import { DEFAULT_SET_OUT } from '../../project/objects';
import { present, sentenceOf, sentences } from '../facts';
import type { Format } from '../format';
import { setOutPlot } from '../plots/set-out-plot';
import { offsetNote, secondCircleFacts, startNote } from '../ring/set-out-facts';
import { asStakedTable } from '../staking/check-facts';
import { designCircleFacts } from '../staking/design-facts';
import { movedTicks, stakeoutFacts, stakeoutStatements, stakeoutTable } from '../staking/stake-facts';
import { stakeTables } from '../staking/stake-files';
import type { Contents } from './sections';

/** Among more rings than this, a station does not show that each was set out from it. */
const MOST_FROM_ONE_STATION = 50;

/** Those with a station, a value of their setting out changed, a point ticked or a check shot taken. */
function ringsSetOut({ project, rings, shells }: Subject): FittedRing[] {
  const hasStation = project.staking.station !== null && rings.length <= MOST_FROM_ONE_STATION;
  return fittedOnly([...rings, ...shells]).filter(
    ({ ring }) =>
      hasStation || stakesOf(project, ring.id).length > 0 || !dequal(ring.setOut, DEFAULT_SET_OUT),
  );
}

/** A report of the whole project has its design circles too. */
function designCirclesOf({ project, objects, isWhole, designCircle }: Subject): number[] {
  if (designCircle) return [designCircle.ring.id];
  const isAll = isWhole && objects.length === project.objects.length;
  return isAll ? idsOf(project.staking.designCircles).filter((id) => subjectOf(project, id)) : [];
}

const usedIn = (subject: Subject): number[] => [
  ...ringsSetOut(subject).map(({ ring }) => ring.id),
  ...designCirclesOf(subject),
];

export const isSetOutUsed = (subject: Subject): boolean => usedIn(subject).length > 0;

/** Where it was used nowhere, the user has asked for that of every ring. */
export function ringsToSetOut(subject: Subject): number[] {
  const used = usedIn(subject);
  return used.length > 0 ? used : [...subject.rings, ...subject.shells].map(({ ring }) => ring.id);
}

/** A ring among many may get no chapter, so the whole lists every ring's check shots. */
function checksOfAll(subject: Subject, format: Format): Contents | null {
  const tables = stakeTables('checks', subject, format).map(({ part, table }) => ({
    ...table,
    title: `${part}: ${table.title}`,
  }));
  return tables.length > 0 ? { tables } : null;
}

export function setOutContents(subject: Subject, format: Format): Contents | null {
  const layout = layoutOf(subject);
  if (!layout) return checksOfAll(subject, format);
  const stakeout = stakeoutOf(subject.project, layout);
  const { offset, startAngleDeg, straddle } = layout.ring.setOut;
  const table = stakeoutTable(stakeout, format);
  const note = sentences(
    `Offset ${format.length(offset)}.`,
    offsetNote(layout, format),
    `Start angle ${format.angle(startAngleDeg)}${straddle ? ' and half a pitch' : ''}.`,
    startNote(layout, format),
    table.note,
    ...present([...stakeoutStatements(stakeout, format), movedTicks(stakeout, format)]).map(sentenceOf),
  );
  return {
    facts: present([
      subject.designCircle && designCircleFacts(subject.designCircle, format),
      secondCircleFacts(layout, format),
      stakeoutFacts(stakeout, format),
    ]),
    plots: () => (table.count > 0 ? [setOutPlot(layout, format)] : []),
    tables: [{ ...table, note }, asStakedTable(stakeout, format)],
  };
}
