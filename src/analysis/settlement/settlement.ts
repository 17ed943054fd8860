import { maxBy } from '../../math/lists';
import { t95 } from '../../math/student';
import type { ShellValues } from '../../project/levels';
import { judgeUnlessFlat, worstOf, type Judgement } from '../judgement';
import type { Profile } from './profile';
import type { Station } from './stations';

/** The factor in Marr's limit. */
const MARR = 11;

export interface JudgedStation extends Station {
  /** The half-width of S at 95%. */
  readonly s95: number;
  readonly allowableS: number | null;
  readonly mark: Judgement;
}

export interface Settlement extends Profile {
  readonly stations: readonly JudgedStation[];
  readonly shell: ShellValues;
  readonly largestU: JudgedStation;
  readonly largestS: JudgedStation;
  /** Its S is the largest share of its allowable S. At uneven spacing that need not be the largest S. */
  readonly gravest: JudgedStation;
  /** Only on a curve. 1 is Marr's limit. */
  readonly curvatureRatio: number | null;
  readonly curvatureRatio95: number | null;
  readonly curvatureMark: Judgement;
  /** One standard deviation of a level, as it was taken for the marks. */
  readonly accuracy: number;
  readonly mark: Judgement;
}

/** The allowable second derivative of U along the edge. */
export const allowableBend = ({ shellHeight, yieldStrength, modulus }: ShellValues): number | null =>
  shellHeight && yieldStrength && modulus && (MARR * yieldStrength) / (modulus * shellHeight);

export function judgeSettlement(profile: Profile, shell: ShellValues, leastNoise: number): Settlement {
  const { bend } = profile;
  const limit = allowableBend(shell);
  const accuracy = Math.max(leastNoise, profile.scatter);
  const doubt = accuracy * t95(Infinity);
  const count = profile.stations.length;
  const stations = profile.stations.map((station): JudgedStation => {
    const { s, arcs, noise } = station;
    const allowableS = s === null ? null : limit && (limit * arcs[0] * arcs[1]) / 2;
    const s95 = doubt * noise;
    return { ...station, s95, allowableS, mark: judgeUnlessFlat(s ?? 0, allowableS, s95, count) };
  });
  const curvatureMark = bend ? judgeUnlessFlat(bend.size, limit, doubt * bend.noise, count) : undefined;
  return {
    ...profile,
    stations,
    shell,
    largestU: maxBy(stations, ({ u }) => Math.abs(u)),
    largestS: maxBy(stations, ({ s }) => (s === null ? -1 : Math.abs(s))),
    gravest: maxBy(stations, ({ s, allowableS }) => (s === null ? -1 : Math.abs(s) / (allowableS ?? 1))),
    curvatureRatio: bend && limit && bend.size / limit,
    curvatureRatio95: bend && limit && (doubt * bend.noise) / limit,
    curvatureMark,
    accuracy,
    mark: worstOf([curvatureMark, ...stations.map(({ mark }) => mark)]),
  };
}
