import type { FittedRing, ObjectResult } from '../../analysis/evaluation';
import { maxBy } from '../../math/lists';
import { noteOf, present, type Fact, type Statement } from '../facts';
import { capitalised, fixed, namesOf, rateText, type Format } from '../format';
import { centreLinePlots } from '../plots/centre-line-plots';
import { tableOf, type Column } from '../tables/table';
import { ringName } from '../titles';
import type { TradeFigure } from './figure';

export function sectionColumns(objects: readonly ObjectResult[], format: Format): Column<FittedRing>[] {
  const tapers = new Map(
    objects
      .flatMap(({ centreLine }) => centreLine?.sections ?? [])
      .map(({ result, taper }) => [result, taper]),
  );
  const isDesigned = objects.some(({ sound }) => sound.some(({ design }) => design.designRadius !== null));
  return present<Column<FittedRing>>([
    { name: 'Diameter', isMain: true, print: format.number, value: ({ fit }) => 2 * fit.radius },
    {
      name: 'Taper mm/m',
      isMain: true,
      print: (value) => fixed(value, 1),
      value: (result) => tapers.get(result)?.perMille,
    },
    isDesigned && {
      name: 'Design radius',
      isMain: false,
      print: format.number,
      value: ({ design }) => design.designRadius,
    },
    isDesigned && {
      name: `ΔR ${format.residualUnit}`,
      isMain: true,
      print: format.residual,
      value: ({ design }) => design.radiusDeviation,
    },
  ]);
}

export function centreLineFigure(whole: ObjectResult, format: Format): TradeFigure | null {
  const { centreLine, sound, object } = whole;
  if (!centreLine) return null;
  const { taper } = centreLine;
  const [base, top] = [sound[0].fit, sound[sound.length - 1].fit];
  const offDesign = ({ design }: FittedRing): number =>
    design.radiusDeviation === null ? -1 : Math.abs(design.radiusDeviation);
  const worst = maxBy(sound, offDesign);
  const facts = present<Fact>([
    taper && {
      label: 'Taper of the diameter',
      value: rateText(taper.perMille),
      note: noteOf(
        taper.perMille95 !== null && `± ${fixed(taper.perMille95, 2)} (95%)`,
        `From ${format.number(2 * base.radius)} at the base to ${format.length(2 * top.radius)} at the top`,
      ),
    },
    worst.design.radiusDeviation !== null && {
      label: 'Worst radius deviation',
      value: format.signedSmall(worst.design.radiusDeviation),
      note: `At ${ringName(object, worst.ring)}, from its design radius`,
    },
  ]);
  return {
    isOfRings: true,
    section: { title: 'Taper and size', facts },
    plots: () => centreLinePlots(centreLine, format),
    table: tableOf({
      title: 'Diameters, from the base up',
      note: 'Taper is what the diameter has lost since the section below, for each metre of height.',
      nameHeading: 'Ring',
      items: sound,
      columns: sectionColumns([whole], format),
      describe: ({ ring }) => ({ key: ring.id, name: ring.name }),
    }),
  };
}

/** The lean is taken at the top, so a bowed tower could pass unseen. */
export function bowFindings({ centreLine, lean, object }: ObjectResult): Statement[] {
  const bowed =
    lean?.mark === 'outside' ? [] : (centreLine?.sections ?? []).filter(({ mark }) => mark === 'outside');
  return present<Statement>([
    bowed.length > 0 && {
      tone: 'caution',
      title: `The top ${lean?.mark === 'within' ? 'is' : 'may be'} within your tolerance, but not all below it`,
      detail: `${capitalised(namesOf(bowed.map(({ result }) => ringName(object, result.ring))))}: over ${object.design.leanTolerance} mm/m from the base.`,
    },
  ]);
}
