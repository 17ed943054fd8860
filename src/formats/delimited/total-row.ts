import { sumBy } from '../../math/lists';
import type { PointCollector } from '../reading/point-collector';

const TOTAL =
  /^((grand )?totals?|sum(me|a)?|somme|mean|average|avg|mittel(wert)?|moyenne|promedio|m[eé]dia|итого|合[计計]|平均)\W*$/i;
/** A sheet may show its total with fewer decimals. */
const ROUNDING = 0.05;

/** A spreadsheet's last row may hold the sums or the means of its columns, which read as well as any point. */
export function retractTotalRow(collector: PointCollector): void {
  const last = collector.points[collector.points.length - 1];
  if (!last || !TOTAL.test(last.label)) return;
  const others = collector.points.slice(0, -1);
  const isTotalOver = (divisor: number): boolean =>
    (['x', 'y'] as const).every(
      (axis) => Math.abs(sumBy(others, (point) => point[axis]) / divisor - last[axis]) <= ROUNDING,
    );
  if (others.length > 1 && (isTotalOver(1) || isTotalOver(others.length)))
    collector.retract(last.label, 'totalRow');
}
