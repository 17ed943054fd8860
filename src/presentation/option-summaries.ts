import type { RingResult } from '../analysis/evaluation';
import type { FitOptions } from '../fitting/fit';
import { DEFAULT_SET_OUT, type SetOutOptions } from '../project/objects';
import type { SurveyPoint } from '../project/project';
import { capitalised, type Format } from './format';

const listed = (parts: readonly (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

/** The folded setting-out options that differ from the defaults. */
export const setOutSummary = (options: SetOutOptions, startPoint: SurveyPoint | null): string =>
  listed([
    options.startFrom === 'north' && 'From north',
    startPoint && `From point ${startPoint.label}`,
    options.clockwise && 'Clockwise',
    options.straddle && 'Straddling',
    (options.prefix !== DEFAULT_SET_OUT.prefix || options.firstNumber !== DEFAULT_SET_OUT.firstNumber) &&
      `First name ${options.prefix}${options.firstNumber}`,
  ]);

export const fitSummary = (options: FitOptions, format: Format): string =>
  listed([
    options.method !== 'auto' && capitalised(options.method),
    options.plane !== 'auto' && `Plane ${options.plane}`,
    options.heldRadius !== null && `Radius held at ${format.length(options.heldRadius)}`,
    options.accuracy !== null && `Accuracy ${format.small(options.accuracy)}`,
  ]);

export const targetOffsetSummary = ({ radialOffset, normalOffset }: FitOptions, format: Format): string =>
  listed([
    radialOffset !== 0 &&
      `${format.small(Math.abs(radialOffset))} ${radialOffset > 0 ? 'inside' : 'outside'} the wall`,
    normalOffset !== 0 && `${format.signedSmall(normalOffset)} along the normal`,
  ]);

export const hasOwnOffsets = (rings: readonly RingResult[]): boolean =>
  rings.some(({ points }) => points.some((point) => point.radialOffset || point.normalOffset));
