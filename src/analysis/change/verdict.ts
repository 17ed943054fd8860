import { LIMITS } from '../../fitting/limits';
import type { ObjectChange } from './comparison';
import { ONE_IN_20, type Change } from './estimate';
import type { RingChange } from './ring-change';

/**
 * `moved` is the centre's shift across the axis, and `changed` any other figure. With `alongAxis` only the heights
 * or a face differ, which is movement only if both dates followed the same edge.
 */
export const VERDICTS_GRAVEST_FIRST = ['moved', 'changed', 'alongAxis', 'none'] as const;
export type ChangeVerdict = (typeof VERDICTS_GRAVEST_FIRST)[number];

export type Compared = Pick<ObjectChange, 'rings' | 'lean'>;

/** A ring has several figures beside its centre, so each must be rarer to count. */
const BESIDE_CENTRE = 2 * LIMITS.luck;

export const hasMoved = ({ shift }: RingChange, among = 1): boolean =>
  shift?.isRarerThan(ONE_IN_20 / among) ?? false;

export const isBeyondLuck = (change: Change | null | undefined, among = 1): boolean =>
  change?.isRarerThan(BESIDE_CENTRE / among) ?? false;

const OTHER_FIGURES = {
  radius: ({ rings }) => rings.map(({ radius }) => radius),
  lean: ({ lean }) => [lean],
  ovality: ({ rings }) => rings.map(({ oval, ovality }) => oval ?? ovality),
  seenSide: ({ rings }) => rings.map(({ seenSide }) => seenSide),
  alongAxis: ({ rings }) =>
    rings.flatMap(({ settlement, face }) => [
      settlement?.mean,
      settlement?.tilt,
      settlement?.uneven,
      face?.rise,
      face?.tilt,
    ]),
} satisfies Record<string, (compared: Compared) => (Change | null | undefined)[]>;

type OtherFigure = keyof typeof OTHER_FIGURES;

export const otherChanges = (compared: Compared, among: number): OtherFigure[] =>
  (Object.keys(OTHER_FIGURES) as OtherFigure[]).filter((name) =>
    OTHER_FIGURES[name](compared).some((change) => isBeyondLuck(change, among)),
  );

/** Among many rings some pass their limit by luck, so the limit is set for all of them together. */
export function verdictOf(compared: Compared, among = compared.rings.length): ChangeVerdict {
  if (compared.rings.some((ring) => hasMoved(ring, among))) return 'moved';
  const [first] = otherChanges(compared, among);
  return !first ? 'none' : first === 'alongAxis' ? first : 'changed';
}
