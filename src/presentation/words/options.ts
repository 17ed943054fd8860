import { KIND_NAMES, KINDS } from '../../project/kinds';
import type { AxisStation } from '../../project/project';
import type { Message } from '../facts';
import { capitalised, countOf, grouped, type Format } from '../format';

export const OPTIONS = {
  title: 'Options',
  forAllRings: 'These apply to every ring of the object.',
  applyToAll: (count: number): string => `Use these for all ${grouped(count)} objects`,
  usedForAll: 'Given to every object',
  goesToAll: (count: number): string => `What you change here goes to all ${grouped(count)} objects.`,
  fit: 'Method and plane',
  method: {
    label: 'Method',
    options: [
      {
        value: 'auto',
        label: 'Auto',
        detail: 'Taubin, corrected for an oval, taper or lean that the shots prove.',
      },
      { value: 'taubin', label: 'Taubin', detail: 'Always the plain algebraic circle.' },
      {
        value: 'geometric',
        label: 'Geometric',
        detail: 'Plain least squares on the distances, as metrology software fits.',
      },
    ],
  },
  plane: {
    label: 'Plane',
    options: [
      { value: 'auto', label: 'Auto', detail: 'Free, unless the kind or the points show a plumb wall.' },
      { value: 'free', label: 'Free', detail: 'The plane that fits the points best, at any tilt.' },
      { value: 'level', label: 'Level', detail: 'Fits in plan; heights only set the level of the centre.' },
      { value: 'vertical', label: 'Vertical', detail: 'Holds the ring on edge, as in a level tunnel.' },
    ],
  },
  heldRadius: {
    label: 'Held radius',
    placeholder: 'Fitted',
    help: 'Where the radius is known, holding it steadies the centre of a short arc.',
  },
  accuracy: {
    label: 'Point accuracy',
    placeholder: 'From scatter',
    help: 'One standard deviation of a shot. It lets as few as five points be tested.',
  },
  surface: { label: 'Fit a cylinder, cone or sphere' },
  surfaceQuestion: (hasOne: boolean) =>
    ({
      title: 'Which surface do the points lie on?',
      choices: [
        { key: 'cylinder', label: 'Cylinder' },
        { key: 'cone', label: 'Cone' },
        { key: 'sphere', label: 'Sphere' },
        ...(hasOne ? ([{ key: 'circle', label: 'None, only circles' }] as const) : []),
      ],
    }) as const,
} as const;

export const KIND = {
  label: 'Kind',
  options: KIND_NAMES.map((value) => ({
    value,
    label: capitalised(KINDS[value].words.noun),
    detail: KINDS[value].words.examples,
  })),
};

export const TARGET = {
  title: 'Target offset',
  toWall: {
    label: 'Target to wall',
    placeholder: 'None',
    help: 'Tap a point in the residuals to give it an offset of its own.',
  },
  unsigned: 'Enter the distance without a sign, and choose the side below.',
  side: {
    label: 'The target stood',
    options: [
      {
        value: 1,
        label: 'Inside the wall',
        detail: 'The wall is further out than the shots, so the radius grows.',
      },
      {
        value: -1,
        label: 'Outside the wall',
        detail: 'The wall is further in than the shots, so the radius shrinks.',
      },
    ],
  },
  alongNormal: {
    label: 'Along the normal',
    placeholder: 'None',
    help: 'Target to surface. On a level ring, a target 0.1 above the surface is -0.1.',
  },
  own: (count: number, total: number): Message => ({
    title: `${grouped(count)} of ${countOf(total, 'point')} ${count === 1 ? 'has an offset of its' : 'have offsets of their'} own`,
    detail: `Those are in force. The values below apply ${count === total ? 'to no point' : 'only to the other points'}.`,
  }),
  dropOwn: 'Use the values below for all',
  droppedOwn: "The points' own offsets are cleared",
  unlikely: (value: number, format: Format): Message => ({
    title: `Is the offset really ${value} ${format.unit}?`,
    detail: 'That is far more than a prism or a pole. It is not in use until you answer.',
  }),
  take: (value: number, unit: string): string => `Use ${value} ${unit}`,
};

/** Under a radius, since a diameter is easily typed in its place. */
export const asDiameter = (radius: number | null, format: Format): string | undefined =>
  radius === null ? undefined : `A diameter of ${format.length(2 * radius)}`;

export const DESIGN = {
  title: 'Design',
  none: 'None',
  radius: 'Design radius',
  radiusHelp: 'Half the nominal diameter',
  ownRadius: 'For this ring only',
  lean: (word: string, tolerance: number | null): { label: string; unit: string; help: string } => ({
    label: `${word}, at most`,
    unit: 'mm/m',
    help: tolerance ? `That is 1:${grouped(Math.round(1000 / tolerance))}` : '1:400 is 2.5 mm/m',
  }),
  center: (axis: string): string => `Design centre ${axis}`,
  centerHelp: 'It counts once the first two are given. Without a height it is compared in plan.',
  loadAxis: 'Load a design axis',
  axisDetail: (axis: readonly AxisStation[] | null, format: Format): string =>
    axis
      ? `${countOf(axis.length, 'station')}, from ${format.number(axis[0].chainage)} to ${format.length(axis[axis.length - 1].chainage)}`
      : `A file of chainage, ${format.axisNames.join(', ')}, unless its header says otherwise`,
  removeAxis: 'Remove the design axis',
  removedAxis: 'Design axis removed',
  loadSchedule: 'Load a schedule',
  scheduleDetail: (count: number | undefined, { axisNames }: Format): string =>
    count
      ? `${countOf(count, 'row')} loaded`
      : `A file of ID, ${axisNames[0]}, ${axisNames[1]}, and perhaps cut-off level and diameter`,
  removeSchedule: 'Remove the schedule',
  removedSchedule: 'Schedule removed',
  forgetMatch: 'Match it to the schedule again',
};
