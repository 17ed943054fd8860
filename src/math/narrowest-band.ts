import { innerProduct } from './linear-solve';

const MOST_EXCHANGES = 200;

/** Gauss-Jordan with row pivoting, on rows that end in their right-hand side. Null when singular. */
function solve(rows: number[][]): number[] | null {
  for (let k = 0; k < rows.length; k++) {
    for (let i = k + 1; i < rows.length; i++)
      if (Math.abs(rows[i][k]) > Math.abs(rows[k][k])) [rows[k], rows[i]] = [rows[i], rows[k]];
    const pivot = rows[k];
    if (!(Math.abs(pivot[k]) > 1e-13)) return null;
    rows.forEach((row, i) => {
      if (i !== k) rows[i] = row.map((value, j) => value - (row[k] / pivot[k]) * pivot[j]);
    });
  }
  return rows.map((row, k) => row[rows.length] / row[k]);
}

/**
 * The a and b that make the range of `value − a·cos − b·sin` least. It is a linear programme, solved by the dual
 * simplex method: four points touch the band, and the one furthest outside takes the place of one of them.
 * `start` is three points at different angles.
 */
export function narrowestBand(
  cos: Float64Array,
  sin: Float64Array,
  value: Float64Array,
  start: readonly [number, number, number],
  slack: number,
): [number, number] | null {
  // One point on both edges is a band of no width, which is where the dual starts.
  const touching = [
    { index: start[0], side: -1 },
    ...start.map((index, k) => ({ index, side: k === 1 ? -1 : 1 })),
  ];
  const rowOf = ({ index, side }: (typeof touching)[number]): number[] => [
    side * cos[index],
    side * sin[index],
    side,
    1,
  ];
  const asSumOfRows = (wanted: readonly number[]): number[] | null =>
    solve(wanted.map((sum, j) => [...touching.map((each) => rowOf(each)[j]), sum]));
  for (let exchange = 0; exchange < MOST_EXCHANGES; exchange++) {
    const band = solve(touching.map((each) => [...rowOf(each), each.side * value[each.index]]));
    if (!band) return null;
    const [a, b, middle] = band;
    let [index, furthest] = [0, 0];
    for (let i = 0; i < value.length; i++) {
      const off = value[i] - middle - a * cos[i] - b * sin[i];
      if (Math.abs(off) > Math.abs(furthest)) [index, furthest] = [i, off];
    }
    const entering = { index, side: furthest < 0 ? -1 : 1 };
    if (entering.side * value[index] <= innerProduct(rowOf(entering), band) + slack) return [a, b];
    const [weights, shares] = [asSumOfRows([0, 0, 0, 1]), asSumOfRows(rowOf(entering))];
    if (!weights || !shares) return null;
    const ratios = shares.map((share, k) => (share > 1e-9 ? Math.max(0, weights[k]) / share : Infinity));
    touching[ratios.indexOf(Math.min(...ratios))] = entering;
  }
  return null;
}
