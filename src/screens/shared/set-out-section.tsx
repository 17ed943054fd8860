import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { setOutPlot } from '../../presentation/plots/set-out-plot';
import type { Statement } from '../../presentation/facts';
import { countOf } from '../../presentation/format';
import { secondCircleFacts } from '../../presentation/ring-facts';
import { copyText } from '../../state/feedback';
import { useFormat, useSettings } from '../../state/hooks';
import type { DivisionPoint, SetOut } from '../../analysis/evaluation';
import type { Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Stacked } from '../../ui/page';
import { TableHead, TableRow } from '../../ui/table';
import { pointLines } from '../../formats/delimited/point-lines';
import { PlotView } from '../plots/plot-view';
import { useCoordinateLayout } from './coordinate-layout';
import { FactGroup } from './fact-group';
import { LongTable } from './long-table';
import { SetOutFields, type SetOutFieldsProps } from './set-out-fields';

interface Props extends SetOutFieldsProps {
  readonly project: Project;
  readonly setOut: SetOut;
  /** A doubt about the fit is repeated here, where the points are taken away. */
  readonly verdict: Statement;
  readonly onSaveTxt: () => void;
}

export function SetOutSection({ project, setOut, verdict, onSaveTxt, ...fields }: Props): ReactElement {
  const format = useFormat(project);
  const settings = useSettings();
  const { points } = setOut;
  const layout = useCoordinateLayout(points, format);
  const renderRow = (point: DivisionPoint): ReactElement => (
    <TableRow testID="division-point" layout={layout} name={point.label} cells={format.coordinates(point)} />
  );
  return (
    <Stacked>
      {verdict.tone !== 'good' && <Banner {...verdict} />}
      <SetOutFields {...fields} format={format} />
      <PlotView plot={setOutPlot(setOut, fields.upright, format)} />
      <FactGroup section={secondCircleFacts(setOut, format)} />
      <ButtonRow>
        <Button
          icon={Copy}
          label="Copy points"
          onPress={() =>
            void copyText(
              pointLines(points, format, settings),
              `${countOf(points.length, 'point')} on a radius of ${format.length(setOut.circle.radius)}`,
            )
          }
        />
        <Button icon={Download} label="Save TXT" onPress={onSaveTxt} />
      </ButtonRow>
      <LongTable
        title="Points to set out"
        count={points.length}
        first={(limit) => points.slice(0, limit)}
        keyOf={({ label }) => label}
        head={<TableHead layout={layout} name="ID" cells={format.axisNames} />}
        renderRow={renderRow}
      />
    </Stacked>
  );
}
