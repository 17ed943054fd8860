import { add, along, length, planLength, subtract, type Vec } from '../../math/vector';
import type { AxisStation } from '../../project/project';
import { bearingBeside, bowsOf } from './between-stations';
import { offChord } from './bow';
import type { AxisDeviation } from './deviation';

/** The design axis at one chainage, looking towards rising chainage. */
export interface AxisPlace extends Pick<AxisDeviation, 'chainage' | 'bearingDeg' | 'doubt'> {
  readonly center: Vec;
  readonly gradePercent: number;
}

/** Where chainage and distance between two stations differ by more than this share, the chainages jump. */
const JUMP = 0.1;

/** On the line that `deviationFromAxis` measures from, given the same `within`. */
export function placeOnAxis(
  axis: readonly AxisStation[],
  chainage: number,
  within: number,
): AxisPlace | 'offAxis' | 'inJump' {
  // A conversion of units may leave the chainage of an end a hair beyond it.
  const slack = 1e-6 * within;
  const spans = (index: number): boolean =>
    chainage >= axis[index].chainage - slack && chainage <= axis[index + 1]?.chainage + slack;
  function runsOn(index: number): boolean {
    const step = subtract(axis[index + 1], axis[index]);
    const rise = axis[index + 1].chainage - axis[index].chainage;
    const run = planLength(step);
    return run > 0 && run < (1 + JUMP) * rise && length(step) > (1 - JUMP) * rise;
  }
  const index = axis.findIndex((_, at) => spans(at) && runsOn(at));
  if (index < 0) return axis.some((_, at) => spans(at)) ? 'inJump' : 'offAxis';

  const [from, to] = [axis[index], axis[index + 1]];
  const step = subtract(to, from);
  const run = planLength(step);
  const { plan, profile } = bowsOf(axis, index, within);
  const ofArc = (chainage - from.chainage) / (to.chainage - from.chainage);
  const turn = (run * (plan.startCurvature + plan.endCurvature)) / 2;
  const ofChord = ofArc + (turn * turn * (ofArc - 0.5) * ofArc * (1 - ofArc)) / 6;
  const [aside, above] = [offChord(plan, ofChord), offChord(profile, ofArc)];
  const bow = { x: (-aside.left * step.y) / run, y: (aside.left * step.x) / run, z: above.left };
  return {
    chainage,
    center: add(along(from, step, ofChord), { ...bow, z: bow.z + (ofArc - ofChord) * step.z }),
    bearingDeg: bearingBeside(step, aside.slope),
    gradePercent: 100 * (step.z / run + above.slope),
    doubt: Math.max(plan.doubt, profile.doubt),
  };
}
