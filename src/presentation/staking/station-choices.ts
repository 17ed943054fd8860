import { setAsideIn } from '../../analysis/evaluation';
import type { Stakeout } from '../../analysis/staking/stakeout';
import type { Subject } from '../../analysis/subject';
import type { SurveyPoint } from '../../project/project';
import type { SetupPoint } from '../../project/staking';
import { STAKE } from '../words/staking';

const CENTRE_DECIMALS = 5;

interface StationChoice {
  /** A point's id, or the circle's centre. */
  readonly key: number | 'centre';
  readonly label: string;
  readonly value?: string;
}

/** Stations and control come first: they lie on no object, or were set aside from it. */
export function stationChoices({ project, rings }: Subject): StationChoice[] {
  const { points } = project.survey;
  const loose = points.filter(({ ring }) => ring === null);
  const aside = new Set(setAsideIn(rings).filter(({ ring }) => ring !== null));
  const listed = (some: readonly SurveyPoint[], remark?: string): StationChoice[] =>
    some.map(({ id: key, label, code }) => ({ key, label, value: code ?? remark }));
  return [
    ...listed(loose, STAKE.onNoObject),
    ...listed([...aside], STAKE.setAside),
    { key: 'centre', label: STAKE.centre },
    ...listed(points.filter((point) => point.ring !== null && !aside.has(point))),
  ];
}

/** The centre goes into the fields as if it had been typed, and so with few decimals. */
export function chosenStation(key: StationChoice['key'], { project, layout }: Stakeout): SetupPoint {
  const point = project.survey.points.find(({ id }) => id === key);
  const short = (value: number): number => Number(value.toFixed(CENTRE_DECIMALS)) + 0;
  const { x, y, z } = point ?? layout.setOut.circle.center;
  return point ? { label: point.label, x, y, z } : { label: null, x: short(x), y: short(y), z: short(z) };
}
