import type { ReactElement } from 'react';
import type { Format } from '../../messages/format';
import { updateResult } from '../../state/project-actions';
import { setIncluded } from '../../survey/edit-points';
import type { SurveyPoint } from '../../survey/project';
import { Checkbox } from '../../ui/checkbox';
import { TableHead, TableRow, useTableLayout } from '../../ui/table';
import { LongTable } from './long-table';

export interface RowMark {
  readonly note: string;
  readonly mark: 'caution' | 'danger';
}

interface Props {
  readonly points: readonly SurveyPoint[];
  /** Each holds one residual a point. A ring that could not be fitted has no columns. */
  readonly columns: readonly { readonly name: string; readonly values: ArrayLike<number> }[];
  /** The indexes of the included or the excluded points, worst first. */
  readonly worstFirst: (included: boolean, limit: number) => readonly number[];
  readonly markOf?: (index: number) => RowMark | null;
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
  worstFirst,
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
  const includedCount = points.reduce((count, point) => count + (point.included ? 1 : 0), 0);

  const renderRow = (index: number): ReactElement => {
    const { id, label, included } = points[index];
    const marked = markOf?.(index);
    const spoken = columns.map(({ name, values }) => `${name} ${format.signedSmall(values[index])}`);
    return (
      <TableRow
        testID="residual-row"
        layout={layout}
        name={label}
        cells={columns.map(({ values }) => format.residual(values[index]))}
        tone={included ? 'text' : 'secondary'}
        {...marked}
        spokenLabel={[`Point ${label}`, ...spoken, ...(marked ? [marked.note] : [])].join(', ')}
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
          first={(limit) => worstFirst(true, limit)}
        />
      )}
      {includedCount < points.length && (
        <LongTable
          {...table}
          title="Excluded points"
          note="They take no part in the fit. Tick one to put it back."
          count={points.length - includedCount}
          first={(limit) => worstFirst(false, limit)}
        />
      )}
    </>
  );
}
