import { KINDS } from '../../project/kinds';
import type { Ring, SurveyObject } from '../../project/objects';
import { capitalised, countOf, grouped, type Format } from '../format';
import { ringName } from '../titles';

export const HOLE_COUNT = {
  label: 'Number of holes',
  help: 'Where the shots are hole centres. Count those that were not shot too',
};

/** Those that are typed in millimetres or inches. */
export const TOLERANCE_FIELDS = {
  radialTolerance: { label: 'Radial, ±' },
  planeTolerance: { label: 'Out of plane, ±', help: 'For a flatness tolerance, give half of it' },
  axisTolerance: {
    label: 'From the axis, at most',
    help: 'Horizontal and vertical together, as one distance',
  },
  positionTolerance: {
    label: 'From its place, at most',
    help: 'The centre from its place in the schedule, in plan',
  },
  truePositionTolerance: {
    label: 'True position, at most',
    help: 'A diameter: twice the distance that a hole may be off',
  },
  offsetTolerance: {
    label: 'Offset, at most',
    help: "One face's centre from the other's axis. Often 1.5 mm",
  },
  parallelismTolerance: { label: 'Parallelism, at most', help: 'Widest less narrowest gap. Often 0.8 mm' },
};

export const EACH_RING = {
  folded(
    name: string,
    { kind, rings }: SurveyObject,
    valueOf: (ring: Ring) => number | null,
  ): { label: string; summary?: string } {
    const given = rings.filter(valueOf).length;
    return {
      label: `A ${name} for each ${KINDS[kind].words.ring}`,
      summary: given > 0 ? `Given for ${grouped(given)} of ${grouped(rings.length)}` : undefined,
    };
  },
  label: (object: SurveyObject, ring: Ring): string => capitalised(ringName(object, ring)),
};

export const PLUMB = 'Wall out of plumb';

export const COURSES = {
  label: 'Courses',
  summary: (count: number): string =>
    count > 0 ? countOf(count, 'course') : 'Their heights, and a tolerance for each',
  top: (place: number, { unit, axisNames }: Format): { label: string; unit: string; help?: string } => ({
    label: `Top of course ${place + 1}`,
    unit,
    help: place === 0 ? `The ${axisNames[2]} of its upper seam, as the points have it` : undefined,
  }),
  tolerance: (place: number): string => `Course ${place + 1}, ±`,
  add: 'Add a course',
  remove: 'Remove the last course',
};
