import { settlementOfList, type ListFailure } from '../../analysis/settlement/of-list';
import { LEAST_STATIONS } from '../../analysis/settlement/profile';
import type { LevelList, LevelsProblem } from '../../project/levels';
import { plainHeadline, type FactSection, type Headline, type Statement } from '../facts';
import type { Format } from '../format';
import type { TradeFigure } from './figure';
import { settlementFigure } from './settlement';
import { settlementFindings } from './settlement-findings';

const PROBLEMS: Record<LevelsProblem['code'], readonly [string, string]> = {
  notALevel: [
    'is not a station and its elevation',
    'Correct it. For a station that was not levelled, write a dash as its elevation.',
  ],
  notAStation: [
    'is not numbered like the other stations',
    'Rename it. If it is a title or a bench mark, put # before it.',
  ],
  tooManyValues: [
    'has more than two values',
    'Keep only the station and its elevation. Points with coordinates are fitted as a tank instead.',
  ],
  unevenStations: [
    'The station numbers are not evenly spaced',
    'Number the stations in order, clockwise. If the numbers are angles, head their column "Angle".',
  ],
  staffReadings: [
    'These are staff readings',
    'A larger reading is a lower edge. Reduce them to elevations first.',
  ],
  tooLong: [
    'That is too long for a list of levels',
    'Give one line a station. Points with coordinates are fitted as a tank instead.',
  ],
};

export function levelsProblemStatement(problem: LevelsProblem): Statement {
  const [title, detail] = PROBLEMS[problem.code];
  return 'line' in problem
    ? {
        tone: 'danger',
        title: `Line ${problem.line} ${title}`,
        detail: `It reads "${problem.text.trim().slice(0, 60)}". ${detail}`,
      }
    : { tone: 'danger', title, detail };
}

function failureStatement(failure: ListFailure, { diameter }: LevelList, format: Format): Statement {
  const statements: Record<ListFailure, Statement> = {
    tooFewStations: {
      tone: 'info',
      title: `Give at least ${LEAST_STATIONS} stations`,
      detail: 'One a line, clockwise and evenly spaced round the whole tank.',
    },
    noDiameter: {
      tone: 'info',
      title: "Give the tank's diameter",
      detail: 'S means nothing without the distance between the stations.',
    },
    unlikelyDiameter: {
      tone: 'caution',
      title: `No tank is ${format.length(diameter ?? 0)} across`,
      detail: '',
      advice: 'Check the diameter and its unit.',
    },
    unlikelyElevations: {
      tone: 'caution',
      title: 'The elevations differ by over a tenth of the diameter',
      detail: '',
      advice: 'Check their unit, and look for a mistyped one.',
    },
    notAnEdge: {
      tone: 'caution',
      title: 'Levels of one station disagree',
      detail: '',
      advice: 'Look for a station number that is given twice by mistake.',
    },
  };
  return statements[failure];
}

const WITHIN: Statement = {
  tone: 'good',
  title: 'Settlement is within the allowable',
  detail: 'At every station.',
};

/** All that is told of a list of levels. Without a figure, the headline says what to give. */
export function levelListResult(
  list: LevelList,
  format: Format,
): { headline: Headline; figure: TradeFigure | null } {
  const settlement = settlementOfList(list);
  const told = (figure: TradeFigure | null, statements: Statement[]) => ({
    figure,
    headline: plainHeadline(figure?.section.facts[0] ?? null, statements),
  });
  if (typeof settlement === 'string') return told(null, [failureStatement(settlement, list, format)]);
  const first = settlement.stations.find(({ bearingDeg }) => bearingDeg === 0);
  const origin = first ? `station ${first.label}` : 'the start';
  const findings = settlementFindings(settlement, format);
  return told(
    settlementFigure(settlement, { title: 'Settlement', origin, angle: 'Angle', whereToGive: '' }, format),
    findings.length === 0 && settlement.mark ? [WITHIN] : findings,
  );
}

export const levelListMethod = (format: Format): FactSection => ({
  title: 'Method',
  facts: [
    { label: 'Stations', value: 'As listed, clockwise, without coordinates' },
    { label: 'Rigid tilt', value: 'A least-squares cosine' },
    { label: 'Allowable S', value: '11·L1·L2·Y / (2·E·H), after Marr' },
    { label: 'Units', value: `${format.unit}; U and S ${format.residualUnit}` },
  ],
});
