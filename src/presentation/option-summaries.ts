import type { RingResult } from '../analysis/evaluation';
import type { Subject } from '../analysis/subject';
import type { FitOptions } from '../fitting/fit';
import { KINDS } from '../project/kinds';
import { DEFAULT_SET_OUT, type SetOutOptions, type SurveyObject, type Design } from '../project/objects';
import type { SurveyPoint } from '../project/project';
import { present } from './facts';
import { capitalised, type Format } from './format';
import { DESIGN } from './words/options';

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

export const hasTolerances = ({ radius, axis, axisStatesOrder, ...tolerances }: Design): boolean =>
  Object.values(tolerances).some(Boolean);

/** What the three buttons under the answer show, so that nothing changes it unseen. */
export function adjusterValues(
  { project, objects, rings }: Subject,
  format: Format,
): Record<'kind' | 'target' | 'design', string> {
  const ofAll = <Key extends keyof SurveyObject>(
    key: Key,
    describe: (value: SurveyObject[Key]) => string,
  ): string => {
    const values = new Set(Array.from(new Set(objects.map(({ object }) => object[key])), describe));
    return values.size > 1 ? 'Varies' : [...values][0] || DESIGN.none;
  };
  const hasOwnDesign = rings.some(({ ring }) => ring.designRadius !== null || ring.designCenter);
  const hasCourses = rings.some(({ ring }) => ring.radialTolerance ?? ring.courses);
  return {
    kind: ofAll('kind', (kind) => capitalised(KINDS[kind].words.noun)),
    target: hasOwnOffsets(rings)
      ? 'By point'
      : ofAll('fitOptions', (fitOptions) =>
          present([fitOptions.radialOffset, fitOptions.normalOffset]).map(format.signedSmall).join(', '),
        ),
    design: ofAll('design', (design) => {
      const { radius, axis } = design;
      const given = present([
        project.schedule && 'Schedule',
        axis && 'Axis',
        hasOwnDesign && 'Circle',
        radius !== null && `R ${format.number(radius)}`,
        hasCourses && 'Courses',
      ]);
      return given[0] ?? (hasTolerances(design) ? 'Tolerance' : '');
    }),
  };
}
