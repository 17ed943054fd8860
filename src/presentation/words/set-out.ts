import type { Message } from '../facts';
import { countOf, grouped } from '../format';

export const SET_OUT = {
  offset: 'Offset',
  tooLarge: (most: number): string => `Enter a number of at most ${grouped(most)}.`,
  flip: 'Flip',
  flipDetail: (hasEnds: boolean): string =>
    hasEnds
      ? 'Count from the other end, which reverses the numbering'
      : 'Reverse the normal, the offset and the numbering',
  radiusHelp: 'For bolt holes, half the diameter of their circle',
  useDesignRadius: 'Use the design radius',
  partsHelp: 'The number of points or bolt holes',
  useHoleCount: "Use the design's number of holes",
  startAngle: 'Start angle',
  more: 'Start line and numbering',
  startFrom: 'Start from',
  north: 'North',
  aPoint: 'A point',
  startPoint: 'Start point',
  chooseStart: 'Start from a measured point',
  sense: {
    label: 'Numbering',
    options: [
      { value: false, label: 'Anticlockwise' },
      { value: true, label: 'Clockwise' },
    ],
  },
  straddle: { label: 'Straddle', detail: 'Half a pitch on, so that no hole is on the start line' },
  prefix: 'Name prefix',
  firstNumber: 'First number',
  unsettled: (labels: readonly string[]): Message => ({
    title: `Correct ${labels.join(' and ')} first`,
    detail: 'These points do not follow what is typed above.',
  }),
  copy: 'Copy points',
  copied: (count: number, radius: string): string => `${countOf(count, 'point')} on a radius of ${radius}`,
  save: 'Save TXT',
};
