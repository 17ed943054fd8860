import type { PlanPoint, Vec } from '../../math/vector';
import type { SurveyPoint } from '../../project/project';

/** Three numbers among rows that have more: a point without its ID, or an ID without its height. */
interface ShortRow {
  readonly asPoint: Vec;
  /** The second and third numbers, taken as the plan coordinates. */
  readonly asPlan: PlanPoint;
  readonly startsLikeId: boolean;
  readonly underHeader: boolean;
  /** An empty field or some text stands where the height would. */
  readonly hasFourthField: boolean;
}

export type ShortRowJudge = (row: ShortRow) => boolean;

/** Takes a short row as a point unless the full rows around it show that it lacks a height. */
export function judgeBy(full: readonly SurveyPoint[], fullRowsPrevail: boolean): ShortRowJudge {
  const [[x0, x1], [y0, y1], [z0, z1]] = (['x', 'y', 'z'] as const).map((axis) => [
    full.reduce((least, point) => Math.min(least, point[axis]), Infinity),
    full.reduce((most, point) => Math.max(most, point[axis]), -Infinity),
  ]);
  const hasNumericIds = full.some(({ label }) => /^[\d.]+$/.test(label));
  const size = Math.hypot(x1 - x0, y1 - y0, z1 - z0);
  const beyond = (value: number, low: number, high: number): number => Math.max(low - value, value - high, 0);
  const planGap = ({ x, y }: PlanPoint): number => Math.hypot(beyond(x, x0, x1), beyond(y, y0, y1));

  return ({ asPoint, asPlan, startsLikeId, underHeader, hasFourthField }) => {
    const pointGap = Math.hypot(planGap(asPoint), beyond(asPoint.z, z0, z1));
    if (underHeader) return pointGap <= size && (!startsLikeId || pointGap < planGap(asPlan));
    if (!startsLikeId || !hasNumericIds) return true;
    if (hasFourthField) return !fullRowsPrevail && pointGap < 3 * planGap(asPlan);
    return !(planGap(asPlan) < size && pointGap > 2 * size);
  };
}
