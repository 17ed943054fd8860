import type { SurveyPoint } from '../../project/project';

export type Leading = Pick<ReadonlySet<number>, 'has' | 'size'>;

/**
 * The indexes of the `limit` included (or excluded) points with the largest residuals, those in `leading`
 * ahead of the rest. It sorts only what it returns, so that the head of a long table is quick.
 */
export function worstFirst(
  points: readonly SurveyPoint[],
  residuals: ArrayLike<number>,
  { included, limit, leading }: { included: boolean; limit: number; leading?: Leading },
): number[] {
  const bySize = (a: number, b: number): number => Math.abs(residuals[b]) - Math.abs(residuals[a]) || a - b;
  const largest = (wanted: number, accepts: (index: number) => boolean): number[] => {
    let kept: number[] = [];
    let bar = -1;
    for (let index = 0; index < points.length && wanted > 0; index++) {
      if (Math.abs(residuals[index]) <= bar || points[index].included !== included || !accepts(index))
        continue;
      kept.push(index);
      if (kept.length < 2 * wanted) continue;
      kept = kept.sort(bySize).slice(0, wanted);
      bar = Math.abs(residuals[kept[wanted - 1]]);
    }
    return kept.sort(bySize).slice(0, wanted);
  };
  if (!leading?.size) return largest(limit, () => true);
  const head = largest(limit, (index) => leading.has(index));
  return head.concat(largest(limit - head.length, (index) => !leading.has(index)));
}
