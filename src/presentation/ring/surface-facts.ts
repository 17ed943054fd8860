import type { FittedRing } from '../../analysis/evaluation';
import { radiusAt } from '../../analysis/read-fit';
import { tiltOf } from '../../math/tilt';
import { DEGREE } from '../../math/vector';
import { present, type Fact, type FactSection } from '../facts';
import { capitalised, type Format } from '../format';
import {
  axisFacts,
  diameterFact,
  directionFact,
  positionFacts,
  radiusFact,
  scatterFact,
} from './circle-facts';

/** Of a cylinder or a cone. */
export function surfaceFacts(result: FittedRing, format: Format): FactSection {
  const { fit, setOut } = result;
  const { intervals, extent, normal } = fit;
  const { slopeDeg, downhillBearingDeg } = tiltOf(normal);
  const ofCone: Fact[] = [
    {
      label: 'Half angle',
      value: format.angle(Math.atan(Math.abs(fit.taper)) / DEGREE),
      note: format.angleInterval(intervals?.halfAngleDeg),
    },
    { label: 'Radius at the start', value: format.length(setOut.base.radius) },
    { label: 'Radius at the far end', value: format.length(radiusAt(fit, extent.to)) },
  ];
  const fromPlumb = {
    label: 'Axis from plumb',
    value: format.angle(slopeDeg),
    note:
      downhillBearingDeg === null
        ? undefined
        : `Its top towards bearing ${format.bearing(downhillBearingDeg)}`,
  };
  return {
    title: capitalised(fit.shape),
    facts: present([
      radiusFact(result, format),
      diameterFact(fit, format),
      ...(fit.shape === 'cone' ? ofCone : []),
      scatterFact('RMSE', fit.rmse, format),
      ...positionFacts('Axis start', setOut.base.center, format),
      intervals && {
        label: 'Axis position',
        value: format.interval(Math.max(intervals.centerAlong(fit.u), intervals.centerAlong(fit.v))) ?? '',
        note: 'Across the axis, at the middle of the shots',
      },
      { ...directionFact('Axis', normal, format), note: format.angleInterval(intervals?.tiltDeg) },
      ...(slopeDeg > 45 ? axisFacts(normal, format) : [fromPlumb]),
      { label: 'Length shot', value: format.length(extent.to - extent.from) },
    ]),
  };
}
