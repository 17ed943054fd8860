import type { Subject } from '../analysis/subject';
import type { SurveyPoint } from '../project/project';
import { present, type Fact } from './facts';
import type { Format } from './format';
import { referenceOf, remarkOn, type Remark } from './ring/point-remarks';
import type { Target } from './scene/scene';
import { residualColumns } from './tables/point-tables';

interface PointDescription {
  /** Only for a measured point. */
  readonly point: SurveyPoint | undefined;
  readonly figures: readonly Fact[];
  readonly remarks: readonly Remark[];
  /** It is included, yet in no fit. */
  readonly isAside: boolean;
}

/** The same residuals as in the subject's table. */
export function describePoint({ project, rings }: Subject, target: Target, format: Format): PointDescription {
  const point = project.survey.points.find(({ id }) => id === target.id);
  const result = point && rings.find(({ points }) => points.includes(point));
  const index = result?.points.indexOf(point as SurveyPoint) ?? -1;
  const fitted = result?.ok ? result : null;
  return {
    point,
    figures: present([
      ...format.coordinates(target).map((value, axis) => ({ label: format.axisNames[axis], value })),
      ...(fitted ? residualColumns(fitted, format) : []).map(({ name, value }) => ({
        label: name,
        value: format.signedSmall(value(index) ?? 0),
      })),
      point?.code && { label: 'Code', value: point.code },
    ]),
    remarks: present([
      fitted && remarkOn(fitted, index, format),
      fitted?.design.hasCircle && { note: `Radial counts from ${referenceOf(fitted)}.` },
    ]),
    isAside:
      !!point?.included &&
      (result ? !!fitted?.fit.setAside.some((aside) => aside.index === index) : point.ring === null),
  };
}
