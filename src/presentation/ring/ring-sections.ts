import type { FittedRing, ObjectResult } from '../../analysis/evaluation';
import { KINDS, type SectionName } from '../../project/kinds';
import { present, type FactSection } from '../facts';
import type { Format } from '../format';
import { leanFacts, positionFactsOf } from '../object/object-facts';
import { circleFacts, coverageFacts, outlineFacts, planeFacts } from './circle-facts';
import { designFacts } from './design-facts';
import { formFacts } from './form-facts';
import { surfaceFacts } from './surface-facts';

/** `whole` is the object, where this ring is all of it. */
type Describe = (
  result: FittedRing,
  format: Format,
  whole: ObjectResult | null,
) => readonly (FactSection | null | false)[];

const SECTIONS: Record<SectionName, { readonly tab: 'fit' | 'form'; readonly describe: Describe }> = {
  circle: {
    tab: 'fit',
    describe: (result, format) => [
      result.fit.shape === 'cylinder' || result.fit.shape === 'cone'
        ? surfaceFacts(result, format)
        : circleFacts(result, format),
    ],
  },
  position: { tab: 'fit', describe: (_, format, whole) => [whole && positionFactsOf(whole, format)] },
  design: { tab: 'fit', describe: (result, format) => [designFacts(result, format)] },
  lean: { tab: 'fit', describe: (_, format, whole) => [whole && leanFacts(whole, format)] },
  plane: { tab: 'fit', describe: ({ fit }, format) => [fit.shape === 'circle' && planeFacts(fit, format)] },
  coverage: {
    tab: 'fit',
    describe: (result, format) => [
      coverageFacts(result, format),
      outlineFacts(
        result.fit.shape === 'circle' ? 'Plain Taubin circle' : `Plain ${result.fit.shape}`,
        result.fit.plain,
        format,
      ),
    ],
  },
  form: { tab: 'form', describe: (result, format) => [formFacts(result, format)] },
  machinedForm: {
    tab: 'form',
    describe: (result, format) => [formFacts(result, format, { withMinimumZone: true })],
  },
};

/** The sections that the ring's kind asks for, in its order, on one tab of the screen or all of them. */
export const ringSections = (
  result: FittedRing,
  whole: ObjectResult | null,
  format: Format,
  tab?: 'fit' | 'form',
): FactSection[] =>
  KINDS[result.object.kind].sections
    .filter((name): name is SectionName => name in SECTIONS)
    .map((name) => SECTIONS[name])
    .filter((section) => section.tab === (tab ?? section.tab))
    .flatMap(({ describe }) => present(describe(result, format, whole)))
    .filter(({ facts }) => facts.length > 0);
