import type { ReactElement } from 'react';
import { outOfPlaneName } from '../../presentation/ring-facts';
import { remarkOn, suspectsByIndex } from '../../presentation/verdict';
import { useFormat, useSettings } from '../../state/hooks';
import type { RingResult } from '../../analysis/evaluation';
import type { Project } from '../../project/project';
import { ResidualTable } from '../shared/residual-table';

interface Props {
  readonly project: Project;
  readonly result: RingResult;
  readonly onOpenPoint: (pointId: number) => void;
}

export function RingResiduals({ project, result, onOpenPoint }: Props): ReactElement {
  const format = useFormat(project);
  const { thresholdFactor } = useSettings();
  const table = { points: result.points, format, onOpenPoint };
  if (!result.ok) return <ResidualTable {...table} columns={[]} />;
  const { radial, outOfPlane } = result.fit.residuals;
  return (
    <ResidualTable
      {...table}
      columns={[
        { name: 'Radial', values: radial },
        { name: outOfPlaneName(result.fit), values: outOfPlane },
      ]}
      suspects={suspectsByIndex(result.fit)}
      markOf={(index) => remarkOn(result, index, project.design, thresholdFactor, format)}
      note="Radial is positive outside the circle. Untick a point to refit without it."
    />
  );
}
