import { dequal } from 'dequal';
import { fittedOnly } from '../../analysis/evaluation';
import { subjectOf, type Subject } from '../../analysis/subject';
import { DEFAULT_SET_OUT } from '../../project/objects';
import { present, sentences } from '../facts';
import type { Format } from '../format';
import { setOutPlot } from '../plots/set-out-plot';
import { offsetNote, secondCircleFacts, startNote } from '../ring/set-out-facts';
import { asStakedTable } from '../staking/check-facts';
import { designCircleFacts } from '../staking/design-facts';
import { movedTicks, stakeoutFacts, stakeoutStatements, stakeoutTable } from '../staking/stake-facts';
import { asStakedTables } from '../staking/stake-files';
import { partTitle } from '../titles';
import type { Contents } from './sections';

/** Among more rings than this, a station alone does not show that each was set out from it. */
const MOST_FROM_ONE_STATION = 50;

/** The rings with a value of their setting out changed, a point ticked or a check shot, and the design circles. */
function idsSetOut(subject: Subject): number[] {
  const { project, designCircle, rings, shells } = subject;
  if (designCircle) return [designCircle.ring.id];
  const { designCircles, station } = project.staking;
  const ids = [
    ...fittedOnly([...rings, ...shells]).flatMap(({ ring }) =>
      dequal(ring.setOut, DEFAULT_SET_OUT) ? [] : ring.id,
    ),
    ...subject.staked.map(({ layout }) => layout.ring.id),
    ...(partTitle(subject) ? [] : designCircles).flatMap(({ id }) => (subjectOf(project, id) ? id : [])),
  ];
  const isFromStation = ids.length === 0 && station !== null && rings.length <= MOST_FROM_ONE_STATION;
  return isFromStation ? rings.map(({ ring }) => ring.id) : ids;
}

export const isSetOutUsed = (subject: Subject): boolean => idsSetOut(subject).length > 0;

/** Where it was used nowhere, the user has asked for that of every ring. */
export function circlesToSetOut(subject: Subject): number[] {
  const used = idsSetOut(subject);
  return used.length > 0 ? used : [...subject.rings, ...subject.shells].map(({ ring }) => ring.id);
}

/** In the copied text a ring among many may get no chapter, so the whole lists every ring's check shots. */
function checksOfAll(subject: Subject, format: Format): Contents | null {
  const tables = asStakedTables(subject, format).map(({ part, table }) => ({
    ...table,
    title: `${part}: ${table.title}`,
  }));
  return tables.length > 0 ? { tables } : null;
}

export function setOutContents(subject: Subject, format: Format): Contents | null {
  const { stakeout } = subject;
  if (!stakeout) return checksOfAll(subject, format);
  const { layout } = stakeout;
  const points = stakeoutTable(stakeout, format);
  const { offset, startAngleDeg, straddle } = layout.ring.setOut;
  const note = sentences(
    `Offset ${format.length(offset)}.`,
    offsetNote(layout, format),
    `Start angle ${format.angle(startAngleDeg)}${straddle ? ' and half a pitch' : ''}.`,
    startNote(layout, format),
    points.note,
  );
  return {
    statements: present([...stakeoutStatements(stakeout, format), movedTicks(stakeout, format)]),
    facts: present([
      subject.designCircle && designCircleFacts(subject.designCircle, format),
      secondCircleFacts(layout, format),
      stakeoutFacts(stakeout, format),
    ]),
    plots: () => (points.count > 0 ? [setOutPlot(layout, format)] : []),
    tables: [{ ...points, note }, asStakedTable(stakeout, format)],
  };
}
