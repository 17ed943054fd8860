import type { FittedRing, ObjectResult } from '../../analysis/evaluation';
import { narrowed, type Subject } from '../../analysis/subject';
import { memoize } from '../../math/memoize';
import { hasSection, TRADE_SECTIONS, type TradeSection } from '../../project/kinds';
import { present } from '../facts';
import type { Format } from '../format';
import type { Column, PartTable } from '../tables/table';
import { partTitle } from '../titles';
import { holesFigure } from './bolt-holes';
import { centreLineFigure, sectionColumns } from './centre-line';
import { coursesFigure, stationsFigure } from './courses';
import type { TradeFigure } from './figure';
import { pairFigure } from './flange-pair';
import { levelListResult } from './level-list';
import { diametersFigure, liningColumns, liningFigure } from './lining';
import { plumbnessFigure } from './plumbness';
import { settlementOfRing } from './settlement';
import { unrolledFigure } from './unrolled-shell';

interface Description {
  /** On a screen without tabs, `fit` comes under the answer and `form` last. */
  readonly tab: 'fit' | 'form';
  /** Null where the subject is not what it is about. */
  readonly describe: (subject: Subject, format: Format) => TradeFigure | null;
  /** What it adds to the ring table of these objects. */
  readonly ringColumns?: (objects: readonly ObjectResult[], format: Format) => Column<FittedRing>[];
}

const FIGURES: Record<TradeSection, Description> = {
  unrolled: { tab: 'fit', describe: ({ wall }, format) => wall && unrolledFigure(wall, format) },
  plumbness: {
    tab: 'form',
    describe: ({ object, isWhole }, format) =>
      isWhole && object?.wall ? plumbnessFigure(object, format) : null,
  },
  courses: { tab: 'form', describe: ({ wall }, format) => wall && coursesFigure(wall, format) },
  stations: { tab: 'form', describe: ({ wall }, format) => wall && stationsFigure(wall, format) },
  settlement: {
    tab: 'form',
    describe({ ring, object }, format) {
      const edge = ring ?? object?.sound.find(({ isLowest }) => isLowest);
      return edge?.ok ? settlementOfRing(edge, format) : null;
    },
  },
  lining: {
    tab: 'form',
    describe: ({ ring, object }, format) =>
      ring
        ? ring.ok
          ? diametersFigure(ring, format)
          : null
        : object?.lining
          ? liningFigure(object.lining, object, format)
          : null,
    ringColumns: (_, format) => liningColumns(format),
  },
  centreLine: {
    tab: 'form',
    describe: ({ ring, object }, format) => (ring ? null : object && centreLineFigure(object, format)),
    ringColumns: sectionColumns,
  },
  pair: { tab: 'fit', describe: pairFigure },
  holes: {
    tab: 'fit',
    describe: ({ ring }, format) =>
      ring?.ok && ring.fit.shape === 'circle' ? holesFigure(ring, format) : null,
  },
};

const kindsAmong = memoize((objects: readonly ObjectResult[]) => [
  ...new Set(objects.map(({ object }) => object.kind)),
]);

const someHave = (objects: readonly ObjectResult[], name: TradeSection): boolean =>
  kindsAmong(objects).some((kind) => hasSection(kind, name));

/** Null unless a kind in the subject has this section. */
export function tradeFigure(name: TradeSection, subject: Subject, format: Format): TradeFigure | null {
  if (subject.levelList && name === 'settlement') return levelListResult(subject.levelList, format).figure;
  return someHave(subject.objects, name) ? FIGURES[name].describe(subject, format) : null;
}

export const tradeFigures = (subject: Subject, format: Format, tab?: Description['tab']): TradeFigure[] =>
  TRADE_SECTIONS.filter((name) => FIGURES[name].tab === (tab ?? FIGURES[name].tab)).flatMap(
    (name) => tradeFigure(name, subject, format) ?? [],
  );

export const tradeColumns = (objects: readonly ObjectResult[], format: Format): Column<FittedRing>[] =>
  TRADE_SECTIONS.flatMap((name) => {
    const having = objects.filter(({ object }) => hasSection(object.kind, name));
    return (having.length > 0 && FIGURES[name].ringColumns?.(having, format)) || [];
  });

/** The subject's own table or, where it has none, those of its objects or rings. */
export function tradeTables(name: TradeSection, subject: Subject, format: Format): PartTable[] {
  const { ring, object, objects } = subject;
  const figure = tradeFigure(name, subject, format);
  if (figure?.table) return [{ part: partTitle(subject), table: figure.table }];
  if (figure || ring || !someHave(objects, name)) return [];
  const parts = objects
    .filter((each) => hasSection(each.object.kind, name))
    .flatMap((each) => (object ? each.object.rings.map(({ id }) => id) : each.object.id));
  return present(parts.map((id) => narrowed(subject, id))).flatMap((part) => tradeTables(name, part, format));
}
