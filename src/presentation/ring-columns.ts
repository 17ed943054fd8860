import { bearingOf } from '../math/vector';
import { distanceFromAxis } from '../analysis/design-axis/deviation';
import { compareWithDesign } from '../analysis/design-comparison';
import type { FittedRing } from '../analysis/evaluation';
import { centerShift, leanOf } from '../analysis/lean';
import type { Project } from '../project/project';
import type { Format } from './format';

export interface RingColumn {
  readonly name: string;
  readonly cell: (result: FittedRing) => string;
  /** Shown where there is only room for a few. */
  readonly main: boolean;
}

/** The ring table's figures, for the screen, the report and the CSV alike. */
export function ringColumns(project: Project, format: Format): RingColumn[] {
  const lean = leanOf(project);
  const hasAxis = project.design.axis !== null;
  const small = format.residualUnit;
  const onAxis = (
    name: string,
    print: (deviation: NonNullable<ReturnType<typeof compareWithDesign>['axis']>) => string,
  ): RingColumn => ({
    name,
    main: true,
    cell: (result) => {
      const { axis } = compareWithDesign(result, project.design);
      return axis ? print(axis) : '';
    },
  });
  const fromBase = (name: string, print: (shift: ReturnType<typeof centerShift>) => string): RingColumn[] =>
    lean
      ? [
          {
            name,
            main: !hasAxis,
            cell: (result) => (result === lean.base ? '' : print(centerShift(result, lean.base))),
          },
        ]
      : [];
  return [
    ...format.axisNames.map((name, i) => ({
      name,
      main: i === 2 && !hasAxis,
      cell: ({ fit }: FittedRing) => format.coordinates(fit.center)[i],
    })),
    {
      name: 'Radius',
      main: !hasAxis || project.design.axisTolerance === null,
      cell: ({ fit }) => format.number(fit.radius),
    },
    {
      name: `RMSE ${small}`,
      main: !lean && !hasAxis,
      cell: ({ fit }) => format.smallNumber(fit.rmse),
    },
    ...fromBase(`Shift ${small}`, ({ x, y }) => format.smallNumber(Math.hypot(x, y))),
    ...fromBase('Bearing', (shift) => format.bearing(bearingOf(shift))),
    ...(hasAxis
      ? [
          onAxis('Chainage', ({ chainage }) => format.number(chainage)),
          onAxis(`Hz ${small}`, ({ horizontal }) => format.residual(horizontal)),
          onAxis(`Vt ${small}`, ({ vertical }) => format.residual(vertical)),
        ]
      : []),
    ...(hasAxis && project.design.axisTolerance !== null
      ? [onAxis(`Off ${small}`, (axis) => format.smallNumber(distanceFromAxis(axis)))]
      : []),
  ];
}
