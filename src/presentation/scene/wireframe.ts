import { fittedOnly, type FittedRing } from '../../analysis/evaluation';
import { sectionAt } from '../../analysis/set-out';
import type { Subject } from '../../analysis/subject';
import type { Circle } from '../../math/circle';
import type { Vec } from '../../math/vector';
import type { NamedPoint } from '../../project/staking';
import { ringTitle } from '../titles';

/** What was fitted, as lines in space, for the 3D view and the drawing alike. */
export interface Wireframe {
  readonly circles: readonly Circle[];
  /** Those of the circles that outline a surface. */
  readonly shells: readonly Circle[];
  readonly centers: readonly NamedPoint[];
  readonly axes: readonly (readonly Vec[])[];
  readonly designAxes: readonly (readonly Vec[])[];
}

function sectionsOf({ fit }: FittedRing, count: number): Circle[] {
  const { center, radius, normal, u, v, extent } = fit;
  if (fit.shape === 'sphere')
    return [
      fit,
      { center, radius, normal: u, u: v, v: normal },
      { center, radius, normal: v, u: normal, v: u },
    ];
  return Array.from({ length: count }, (_, k) =>
    sectionAt(fit, extent.from + ((extent.to - extent.from) * k) / (count - 1)),
  );
}

export function wireframeOf(subject: Subject, sectionsAShell: number): Wireframe {
  const fitted = fittedOnly([...subject.rings, ...subject.shells]);
  const rings = fitted.filter(({ fit }) => fit.shape === 'circle');
  const surfaces = fitted.filter(({ fit }) => fit.shape !== 'circle');
  const shells = surfaces
    .flatMap((result) => sectionsOf(result, sectionsAShell))
    .filter(({ radius }) => radius > 0);
  const lines = [
    ...(subject.isWhole ? subject.objects.map(({ sound }) => sound.map(({ fit }) => fit)) : []),
    ...surfaces.filter(({ fit }) => fit.shape !== 'sphere').map((result) => sectionsOf(result, 2)),
  ];
  return {
    circles: [...rings.map(({ fit }) => fit), ...shells],
    shells,
    centers: fitted
      .filter(({ fit }) => fit.shape === 'circle' || fit.shape === 'sphere')
      .map((result) => ({
        ...result.fit.center,
        label: subject.ring ? 'Centre' : ringTitle(result, subject),
      })),
    axes: lines.filter((line) => line.length > 1).map((line) => line.map(({ center }) => center)),
    designAxes: [...new Set(subject.objects.map(({ object }) => object.design.axis))].filter(
      (axis) => axis !== null,
    ),
  };
}
