/**
 * The `limit` indexes with the largest residuals, those that lead ahead of the rest. It sorts only what
 * it returns, so that the head of a long table is quick.
 */
export function worstFirst(
  indexes: readonly number[],
  residuals: ArrayLike<number>,
  limit: number,
  leads?: (index: number) => boolean,
): number[] {
  const bySize = (a: number, b: number): number => Math.abs(residuals[b]) - Math.abs(residuals[a]) || a - b;
  const largest = (wanted: number, accepts: (index: number) => boolean): number[] => {
    let kept: number[] = [];
    let bar = -1;
    for (let k = 0; k < indexes.length && wanted > 0; k++) {
      const index = indexes[k];
      if (Math.abs(residuals[index]) <= bar || !accepts(index)) continue;
      kept.push(index);
      if (kept.length < 2 * wanted) continue;
      kept = kept.sort(bySize).slice(0, wanted);
      bar = Math.abs(residuals[kept[wanted - 1]]);
    }
    return kept.sort(bySize).slice(0, wanted);
  };
  if (!leads) return largest(limit, () => true);
  const head = largest(limit, leads);
  return head.concat(largest(limit - head.length, (index) => !leads(index)));
}
