import type { FittedRing } from '../../analysis/evaluation';
import { LEAST_STATIONS, type ProfileFailure } from '../../analysis/settlement/profile';
import type { JudgedStation, Settlement } from '../../analysis/settlement/settlement';
import { noteOf, present, type Fact } from '../facts';
import { countOf, fixed, grouped, inResidualUnit, listInWords, type Format } from '../format';
import {
  bearingColumn,
  heightColumn,
  sizeColumn,
  smallColumn,
  tableOf,
  type Column,
  type Table,
} from '../tables/table';
import { ringName } from '../titles';
import { leftOut, marked, rowStatus, type TradeFigure } from './figure';
import { cosinePlot } from './settlement-plot';

/** How a list of levels and a ring of shots differ in words. */
export interface SettlementWords {
  readonly title: string;
  /** What the angles count from. */
  readonly origin: string;
  readonly angle: string;
  /** Follows "Give the shell height". Null where no allowable S is to be had. */
  readonly whereToGive: string | null;
}

const NO_SETTLEMENT: Record<ProfileFailure, readonly [reason: string, advice: string]> = {
  tooFewStations: [
    'Too few stations were shot',
    `Shoot at least ${LEAST_STATIONS}, evenly round the bottom edge`,
  ],
  notAnEdge: ['The shots do not follow the bottom edge or one seam', 'Shoot along one, or crop a scan to it'],
};

export const whyNone = (result: FittedRing | null): readonly [reason: string, advice: string] =>
  NO_SETTLEMENT[typeof result?.edge === 'string' ? result.edge : 'notAnEdge'];

function stationsFact({ basis, stations, levels, usualCount, largestS }: Settlement, format: Format): Fact {
  const shots = countOf(levels.length, 'shot');
  const withoutS = stations.filter(({ s }) => s === null).length;
  const source = {
    stations:
      levels.length > stations.length && `From ${grouped(levels.length)} heights; repeated ones are averaged`,
    curve: `${format.length(largestS.arcs[0])} apart from north, on a curve through ${shots}`,
    nearestShots: `From the nearest of ${shots}. A gap in them is too wide for a curve`,
  };
  return {
    label: 'Stations',
    value: grouped(stations.length),
    note: noteOf(
      source[basis],
      withoutS > 0 && `${grouped(withoutS)} beside a gap have no S`,
      stations.length < usualCount && `${usualCount} are usual at this diameter`,
    ),
  };
}

function allowableFact(
  { shell, largestS }: Settlement,
  { whereToGive }: SettlementWords,
  format: Format,
): Fact {
  const label = 'Allowable S';
  const { shellHeight, yieldStrength, modulus } = shell;
  if (largestS.allowableS !== null) {
    const arcs = [...new Set(largestS.arcs.map(format.length))].join(' and ');
    return {
      label,
      value: format.small(largestS.allowableS),
      note: `After Marr, for stations ${arcs} apart, a shell of ${format.length(shellHeight ?? 0)}, yield ${yieldStrength} and modulus ${modulus}`,
    };
  }
  if (whereToGive === null)
    return { label, value: 'Not known', note: 'It is given for the lowest course only' };
  const missing = present([
    !shellHeight && 'shell height',
    !yieldStrength && 'yield strength',
    !modulus && 'modulus',
  ]);
  return {
    label,
    value: 'Not known',
    note: `Give the ${listInWords(missing)}${whereToGive}`,
    paperNote: `It needs the ${listInWords(missing)}`,
  };
}

function settlementFacts(settlement: Settlement, words: SettlementWords, format: Format): Fact[] {
  const { amplitude, lowBearingDeg, r2, largestU, largestS, gravest, curvatureRatio, bend } = settlement;
  const place = (degrees: number): string => `${format.bearing(degrees)} clockwise from ${words.origin}`;
  const sFact = (label: string, { s, mark }: JudgedStation, note: string): Fact =>
    marked({ label, value: format.signedSmall(s ?? 0), note }, mark);
  return present<Fact>([
    { ...sFact('Largest S', largestS, `At station ${largestS.label}`), figure: 'settlement' },
    allowableFact(settlement, words, format),
    gravest.mark !== largestS.mark &&
      sFact(
        'Worst S for its spacing',
        gravest,
        `At station ${gravest.label}, where ${format.small(gravest.allowableS ?? 0)} is allowable`,
      ),
    bend &&
      curvatureRatio !== null &&
      marked(
        {
          label: 'Curvature ratio',
          value: fixed(curvatureRatio, 2),
          note: `1 is Marr's limit. Sharpest at ${place(bend.bearingDeg)}`,
        },
        settlement.curvatureMark,
      ),
    { label: 'Largest U', value: format.signedSmall(largestU.u), note: `At station ${largestU.label}` },
    {
      label: 'Rigid tilt, amplitude',
      value: format.small(amplitude),
      note: Number(format.residual(amplitude)) === 0 ? undefined : `Lowest at ${place(lowBearingDeg)}`,
    },
    {
      label: 'R² of the cosine',
      value: fixed(r2, 3),
      note: "The share of the heights' variance that the tilt explains",
    },
    stationsFact(settlement, format),
  ]);
}

const settlementTable = ({ stations, mark }: Settlement, words: SettlementWords, format: Format): Table =>
  tableOf<JudgedStation>({
    title: `Settlement ${inResidualUnit(format)}, clockwise`,
    note: 'U is the height above the rigid tilt. S is U less the straight line between its two neighbours.',
    nameHeading: 'Station',
    items: stations,
    columns: present<Column<JudgedStation>>([
      { ...bearingColumn(({ bearingDeg }: JudgedStation) => bearingDeg, format, true), name: words.angle },
      heightColumn('Elevation', ({ height }) => height, format),
      smallColumn('U', ({ u }) => u, format),
      smallColumn('S', ({ s }) => s, format),
      mark && {
        ...sizeColumn<JudgedStation>('Allowable', ({ allowableS }) => allowableS, format),
        isMain: false,
      },
    ]),
    describe: (station, key) => ({
      key,
      name: station.label,
      ...rowStatus(station.mark, 'Over the allowable S'),
    }),
  });

export const settlementFigure = (
  settlement: Settlement,
  words: SettlementWords,
  format: Format,
): TradeFigure => ({
  section: { title: words.title, facts: settlementFacts(settlement, words, format) },
  plots: () => [cosinePlot(settlement, words.origin, format)],
  table: settlementTable(settlement, words, format),
});

export function settlementOfRing(result: FittedRing, format: Format): TradeFigure {
  const { settlement, object, ring, isLowest } = result;
  const title =
    object.rings.length > 1 && ring.name ? `Settlement of ${ringName(object, ring)}` : 'Settlement';
  if (!settlement) return leftOut(title, 'Largest S', whyNone(result)[0], whyNone(result).join('. '));
  const whereToGive = isLowest ? ' under Design' : null;
  return settlementFigure(settlement, { title, origin: 'north', angle: 'Bearing', whereToGive }, format);
}
