import type { ReactElement } from 'react';
import type { Format } from '../../presentation/format';
import type { PointRemark } from '../../presentation/verdict';
import { updateResult } from '../../state/result-actions';
import { countIncluded, setIncluded } from '../../project/edit-points';
import type { SurveyPoint } from '../../project/project';
import { worstFirst, type Leading } from '../../presentation/tables/worst-first';
import { Checkbox } from '../../ui/checkbox';
import { TableHead, TableRow, useTableLayout } from '../../ui/table';
import { LongTable } from './long-table';

interface Props {
  readonly points: readonly SurveyPoint[];
  /** Each holds one residual a point. A ring that could not be fitted has no columns. */
  readonly columns: readonly { readonly name: string; readonly values: ArrayLike<number> }[];
  /** By index; they are listed first. */
  readonly suspects?: Leading;
  readonly markOf?: (index: number) => PointRemark | null;
  readonly note?: string;
  readonly format: Format;
  readonly onOpenPoint?: (pointId: number) => void;
}

const NAME_LENGTH = 6;
const FIGURE_LENGTH = 9;

/** The points in the fit, then those left out of it; a tick moves a point between the two. */
export function ResidualTable({
  points,
  columns,
  suspects,
  markOf,
  note,
  format,
  onOpenPoint,
}: Props): ReactElement {
  const layout = useTableLayout(
    NAME_LENGTH,
    columns.map(() => FIGURE_LENGTH),
    1,
  );
  const head = <TableHead layout={layout} name="ID" cells={columns.map(({ name }) => name)} control="Use" />;
  const includedCount = countIncluded(points);
  const sizes = columns[0]?.values ?? new Float64Array(points.length);

  const renderRow = (index: number): ReactElement => {
    const { id, label, included } = points[index];
    const marked = markOf?.(index);
    return (
      <TableRow
        testID="residual-row"
        layout={layout}
        name={label}
        cells={columns.map(({ values }) => format.residual(values[index]))}
        tone={included ? 'text' : 'secondary'}
        {...marked}
        legend={columns.map(({ name }) => `${name} in ${format.residualUnit}`).join(', ')}
        onPress={onOpenPoint && (() => onOpenPoint(id))}
        control={
          <Checkbox
            label={`Include ${label}`}
            checked={included}
            onChange={(checked) => updateResult((project) => setIncluded(project, [id], checked))}
          />
        }
      />
    );
  };

  const table = { head, renderRow, keyOf: (index: number) => String(points[index].id) };
  return (
    <>
      {includedCount > 0 && (
        <LongTable
          {...table}
          title={columns.length > 0 ? `Residuals in ${format.residualUnit}, largest first` : 'Points'}
          note={note}
          count={includedCount}
          first={(limit) => worstFirst(points, sizes, { included: true, limit, leading: suspects })}
        />
      )}
      {includedCount < points.length && (
        <LongTable
          {...table}
          title="Excluded points"
          note="They take no part in the fit. Tick one to put it back."
          count={points.length - includedCount}
          first={(limit) => worstFirst(points, sizes, { included: false, limit })}
        />
      )}
    </>
  );
}
