import { isAboveThreshold } from '../fitting/describe-fit';
import { suspectsByIndex } from '../presentation/verdict';
import { compareWithDesign } from '../analysis/design-comparison';
import { chosenCylinder, fittedOnly, ringsInScope } from '../analysis/evaluate';
import type { FittedRing, SetOut } from '../analysis/evaluation';
import { leanOf } from '../analysis/lean';
import type { Project } from '../project/project';
import { formOf, settlementOf } from '../analysis/ring-form';
import type { Settings } from '../project/settings';

const secondCircle = ({ circle: { center, radius }, points, chord }: SetOut): object => ({
  center,
  radius,
  chord,
  divisionPoints: points,
});

function ringJson(result: FittedRing, project: Project, { thresholdFactor }: Settings): object {
  const { fit, points, ring } = result;
  const {
    plane,
    center,
    radius,
    normal,
    centroid,
    rmse,
    planeRmse,
    tilt,
    intervals,
    verdict,
    warnings,
    arcDeg,
    withoutSuspects,
  } = fit;
  const { axis, radiusDeviation, centerDeviation, largestRadial, radialMark, planeMark, axisMark } =
    compareWithDesign(result, project.design);
  const suspects = suspectsByIndex(fit);
  const settlement = settlementOf(result);
  return {
    ...{
      name: ring.name,
      plane,
      center,
      radius,
      diameter: 2 * radius,
      normal,
      centroid,
      rmse,
      planeRmse,
      verdict,
      warnings,
      arcDeg,
      withoutSuspects,
    },
    radius95: intervals?.radius ?? null,
    center95: intervals?.center ?? null,
    tilt95deg: intervals?.tiltDeg ?? null,
    tiltXZdeg: tilt.xzDeg,
    tiltYZdeg: tilt.yzDeg,
    tiltXZpct: tilt.xzPercent,
    tiltYZpct: tilt.yzPercent,
    axis: fit.uprightAxis,
    form: formOf(result),
    settlement: settlement && {
      ...settlement,
      stations: settlement.stations.map(({ point, ...station }) => ({ label: point.label, ...station })),
    },
    design: axis ?? undefined,
    deviations: {
      radius: radiusDeviation,
      center: centerDeviation,
      largestRadial,
      radialTolerance: radialMark,
      planeTolerance: planeMark,
      axisTolerance: axisMark,
    },
    residuals: points.map(({ label, included }, i) => ({
      label,
      radial: fit.residuals.radial[i],
      outOfPlane: fit.residuals.outOfPlane[i],
      included,
      highlighted: included && (suspects.has(i) || isAboveThreshold(fit, i, thresholdFactor)),
      suspect: suspects.has(i),
    })),
    secondCircle: secondCircle(result.setOut),
  };
}

function cylinderJson(
  { fit, setOut }: NonNullable<ReturnType<typeof chosenCylinder>>,
  { points }: Project,
): object {
  const { center, normal, radius, rmse, length, radius95, axis95Deg, verdict } = fit;
  const residuals = points.map(({ label, included }, i) => ({ label, radial: fit.radial[i], included }));
  return {
    point: center,
    axis: normal,
    radius,
    rmse,
    length,
    radius95,
    axis95Deg,
    verdict,
    residuals,
    secondCircle: secondCircle(setOut),
  };
}

export function fitJson(project: Project, settings: Settings, ringKey: number | null): object {
  const results = ringsInScope(project, ringKey);
  const lean = leanOf(project);
  const cylinder = chosenCylinder(project);
  return {
    unit: project.unit,
    splitBy: project.split.basis,
    rings: fittedOnly(results).map((result) => ringJson(result, project, settings)),
    failedRings: results.flatMap((result) =>
      result.ok ? [] : { name: result.ring.name, code: result.failure },
    ),
    lean: lean ? { ...lean, base: lean.base.ring.name, top: lean.top.ring.name } : undefined,
    cylinder: cylinder ? cylinderJson(cylinder, project) : undefined,
  };
}
