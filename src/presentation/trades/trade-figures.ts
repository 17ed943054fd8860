import type { FittedRing } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import { hasSection, TRADE_SECTIONS, type TradeSection } from '../../project/kinds';
import { commonKind } from '../../project/parts';
import type { Statement } from '../facts';
import type { Format } from '../format';
import type { TradeFigure } from './figure';
import { settlementOfRing } from './settlement';
import { settlementFindingsOf } from './settlement-findings';

interface Description {
  /** Where it stands on a screen with tabs. */
  readonly tab: 'fit' | 'form';
  /** Null where the subject is not what it is about. */
  readonly describe: (subject: Subject, format: Format) => TradeFigure | null;
}

const FIGURES: Record<TradeSection, Description> = {
  settlement: {
    tab: 'form',
    describe({ ring, object }, format) {
      const edge = ring ?? object?.sound.find(({ isLowest }) => isLowest);
      return edge?.ok ? settlementOfRing(edge, format) : null;
    },
  },
};

/** Null unless the subject's kind has this section. */
export function tradeFigure(name: TradeSection, subject: Subject, format: Format): TradeFigure | null {
  const kind = commonKind(subject.objects.map(({ object }) => object));
  return kind && hasSection(kind, name) ? FIGURES[name].describe(subject, format) : null;
}

export const tradeFigures = (subject: Subject, format: Format, tab?: Description['tab']): TradeFigure[] =>
  TRADE_SECTIONS.filter((name) => FIGURES[name].tab === (tab ?? FIGURES[name].tab)).flatMap(
    (name) => tradeFigure(name, subject, format) ?? [],
  );

/** What the figures of one object's rings fail or leave unsure. */
export const tradeFindings = (rings: readonly FittedRing[], format: Format): Statement[] =>
  rings.flatMap((result) => settlementFindingsOf(result, format));
