import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { copyText } from '../../state/feedback';
import { useFormat, useSettings } from '../../state/hooks';
import type { DivisionPoint, SetOut } from '../../survey/evaluation';
import type { Project } from '../../survey/project';
import { Button, ButtonRow } from '../../ui/button';
import { Stacked } from '../../ui/page';
import { TableHead, TableRow, useTableLayout } from '../../ui/table';
import { divisionPointsText } from '../../writers/text';
import { FactGroup } from './fact-group';
import { LongTable } from './long-table';
import { SetOutFields, type SetOutFieldsProps } from './set-out-fields';

interface Props extends SetOutFieldsProps {
  readonly project: Project;
  readonly setOut: SetOut;
  /** Repeats a doubt about the fit where the points are taken away. */
  readonly warning?: ReactNode;
  readonly onSaveTxt: () => void;
}

export function SetOutSection({ project, setOut, warning, onSaveTxt, ...fields }: Props): ReactElement {
  const format = useFormat(project);
  const settings = useSettings();
  const { circle, points } = setOut;
  const { x, y, z } = circle.center;
  const reach = {
    x: Math.abs(x) + circle.radius,
    y: Math.abs(y) + circle.radius,
    z: Math.abs(z) + circle.radius,
  };
  const layout = useTableLayout(
    points[points.length - 1].label.length,
    format.coordinates(reach).map((figure) => figure.length + 1),
  );
  const renderRow = (point: DivisionPoint): ReactElement => (
    <TableRow testID="division-point" layout={layout} name={point.label} cells={format.coordinates(point)} />
  );
  return (
    <Stacked>
      <SetOutFields {...fields} format={format} />
      <FactGroup section={secondCircleFacts(setOut, format)} />
      {warning}
      <LongTable
        title="Points to set out"
        count={points.length}
        first={(limit) => points.slice(0, limit)}
        keyOf={({ label }) => label}
        head={<TableHead layout={layout} name="ID" cells={format.axisNames} />}
        renderRow={renderRow}
      />
      <ButtonRow>
        <Button
          icon={Copy}
          label="Copy points"
          onPress={() => void copyText(divisionPointsText(setOut, project, settings), 'Points')}
        />
        <Button icon={Download} label="Save TXT" onPress={onSaveTxt} />
      </ButtonRow>
    </Stacked>
  );
}
