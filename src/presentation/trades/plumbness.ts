import type { ObjectResult } from '../../analysis/evaluation';
import type { PlumbStation } from '../../analysis/tank-wall/plumbness';
import { noteOf, present, type Fact, type Statement } from '../facts';
import { countOf, fixed, grouped, inResidualUnit, namesOf, rateText, type Format } from '../format';
import { gravestFirst } from '../gravity';
import { bearingColumn, heightColumn, smallColumn, tableOf } from '../tables/table';
import { leftOut, marked, rowStatus, type TradeFigure } from './figure';

const TITLE = 'Plumbness';
const WORST = 'Most out of plumb';
const UNSEEN = 'The foot or the top of the wall was not shot';
const NEEDS = 'Shoot both the foot and the top of the wall at each station';

export function plumbnessFigure({ wall, lean, object }: ObjectResult, format: Format): TradeFigure {
  const plumbness = wall?.plumbness;
  if (!plumbness) return leftOut(TITLE, WORST, UNSEEN, NEEDS);
  const { stations, worst, missing } = plumbness;
  const tolerance = object.design.plumbTolerance;
  const facts = present<Fact>([
    marked(
      {
        label: WORST,
        value: rateText(Math.abs(worst.perMille)),
        note: noteOf(
          `At station ${worst.label}: ${format.small(Math.abs(worst.out))} ${worst.out < 0 ? 'inward' : 'outward'} over ${format.length(worst.height)}`,
          tolerance !== null && `Your tolerance: ${tolerance} mm/m`,
        ),
      },
      plumbness.mark,
    ),
    lean && {
      label: "The whole tank's lean",
      value: rateText(lean.perMille),
      note:
        lean.bearing95Deg === null
          ? 'It may be scatter'
          : `Towards bearing ${format.bearing(lean.bearingDeg)}`,
    },
    missing > 0 && {
      label: 'Stations not measured',
      value: `${grouped(missing)} of ${grouped(missing + stations.length)}`,
      note: NEEDS,
      paperNote: UNSEEN,
    },
  ]);
  return {
    section: { title: TITLE, facts },
    plots: () => [],
    table: tableOf<PlumbStation>({
      title: 'Plumbness at each station',
      note: `Out is how far the top of the wall stands outside its foot, ${inResidualUnit(format)}.`,
      nameHeading: 'Station',
      items: stations,
      columns: [
        bearingColumn(({ bearingDeg }) => bearingDeg, format, true),
        smallColumn('Out', ({ out }) => out, format),
        heightColumn('Height', ({ height }) => height, format),
        { name: 'mm/m', isMain: true, value: ({ perMille }) => perMille, print: (value) => fixed(value, 2) },
      ],
      describe: ({ label, mark }, key) => ({ key, name: label, ...rowStatus(mark) }),
    }),
  };
}

export function plumbnessFindings({ wall, object, readings }: ObjectResult): Statement[] {
  if (!readings.some(({ name }) => name === 'plumb')) return [];
  const plumbness = wall?.plumbness;
  const plumbMark = plumbness?.mark;
  const over = gravestFirst(plumbness?.stations ?? [], ({ perMille }) => Math.abs(perMille))
    .filter(({ mark }) => mark === plumbMark)
    .map(({ label }) => label);
  const detail = `It is ${plumbMark === 'outside' ? 'over' : 'close to'} ${object.design.plumbTolerance} mm/m at station${over.length > 1 ? 's' : ''} ${namesOf(over)}.`;
  return present<Statement>([
    plumbMark === 'outside' && { tone: 'danger', title: 'The wall is too far out of plumb', detail },
    plumbMark === 'tooClose' && {
      tone: 'caution',
      title: 'The plumbness is too close to call',
      detail: `${detail} Noise could put it on either side.`,
      advice: 'Shoot there again.',
    },
    plumbness?.missing !== 0 && {
      tone: 'caution',
      title: `Plumbness is not checked${plumbness ? ` at ${countOf(plumbness.missing, 'station')}` : ''}`,
      detail: `${UNSEEN}.`,
      advice: 'Shoot both at each station.',
    },
  ]);
}
