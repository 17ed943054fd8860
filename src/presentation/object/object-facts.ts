import { distanceFromAxis } from '../../analysis/design-axis/deviation';
import { fittedOnly, type ObjectResult } from '../../analysis/evaluation';
import { maxBy } from '../../math/lists';
import { toColumns } from '../../project/axis-order';
import { KINDS } from '../../project/kinds';
import { noteOf, present, type Fact, type FactSection } from '../facts';
import { capitalised, fixed, grouped, rateText, type Format } from '../format';
import { northNote } from '../ring/circle-facts';
import { ringName } from '../titles';
import { toleranceFact } from '../tolerances';
import { marked } from '../trades/figure';

/** Some ring's figures would change without its suspect points, or with an answer to its question. */
export const isUnsettled = ({ sound }: ObjectResult): boolean =>
  sound.some(({ fit }) => fit.withoutSuspects?.movesAnswer || fit.alternative);

export function leanFacts(result: ObjectResult, format: Format): FactSection {
  const { lean, object, main } = result;
  const { words, sections } = KINDS[object.kind];
  const title = words.lean;
  if (!lean) {
    const isSpoilt = !main && sections.includes('lean') && isUnsettled(result);
    return {
      title,
      facts: isSpoilt
        ? [
            {
              figure: 'lean',
              label: title,
              value: 'Not known',
              note: 'Suspect points pull a ring out of place',
            },
          ]
        : [],
    };
  }
  const { shift, shift95, height, perMille, perMille95, bearingDeg, bearing95Deg, between } = lean;
  const tolerance = object.design.leanTolerance;
  const isPlumb = Number(format.residual(shift)) === 0;
  const facts = present<Fact>([
    { figure: 'lean', label: title, value: format.small(shift), note: format.interval(shift95) },
    {
      label: 'Towards bearing',
      value: isPlumb ? 'None' : format.bearing(bearingDeg),
      note: noteOf(
        format.angleInterval(bearing95Deg) ?? `Not certain: the ${title.toLowerCase()} may be scatter`,
        northNote(format),
      ),
    },
    marked(
      {
        label: `${title} rate`,
        value: rateText(perMille),
        note: present([
          perMille95 !== null && `± ${fixed(perMille95, 2)} (95%)`,
          tolerance !== null && `your tolerance: ${tolerance} mm/m`,
        ]).join(', '),
      },
      lean.mark,
    ),
    !isPlumb && { label: `${title} ratio`, value: `1:${grouped(Math.round(height / shift))}` },
    {
      label: 'Over a height of',
      value: format.length(height),
      note: between
        ? `From ${ringName(object, between.base.ring)} to ${ringName(object, between.top.ring)}`
        : 'From the lowest shot to the highest',
    },
  ]);
  return { title, facts };
}

export function positionFactsOf({ placement, outline, object }: ObjectResult, format: Format): FactSection {
  const title = 'Against the schedule';
  if (!placement || !outline) return { title, facts: [] };
  const { pile, dx, dy, distance, isAtCutOff, carry95, mark } = placement;
  const tolerance = object.design.positionTolerance;
  const facts = present<Fact>([
    {
      figure: 'position',
      label: 'Out of position',
      value: format.small(distance),
      note: present([
        `From ${pile.name}`,
        isAtCutOff && 'at cut-off',
        carry95 !== null && `± ${format.small(carry95)} (95%) from the rake`,
        tolerance !== null && `your tolerance: ${format.tolerance(tolerance)}`,
      ]).join(', '),
      tolerance: mark,
    },
    ...toColumns({ x: dx, y: dy, z: 0 }, format.axisOrder)
      .slice(0, 2)
      .map((value, i) => ({ label: `Δ${format.axisNames[i]}`, value: format.signedSmall(value) })),
    pile.diameter !== null && {
      label: 'Diameter less scheduled',
      value: format.signedSmall(2 * outline.radius - pile.diameter),
      note: `Scheduled diameter ${format.length(pile.diameter)}`,
    },
  ]);
  return { title, facts };
}

function deviationFacts({ sound, object }: ObjectResult, format: Format): Fact[] {
  const placed = sound.flatMap(({ design: { axis }, ring }) =>
    axis ? [{ ...axis, name: ringName(object, ring) }] : [],
  );
  if (placed.length === 0)
    return object.design.axis
      ? [
          {
            figure: 'axis',
            label: 'Design axis',
            value: 'No ring is on it',
            note: 'Its unit or column order may be wrong',
          },
        ]
      : [];
  const worst = (key: 'horizontal' | 'vertical', [negative, positive]: readonly string[]): Fact => {
    const ring = maxBy(placed, (each) => Math.abs(each[key]));
    return {
      figure: 'axis',
      label: `Worst ${key} deviation`,
      value: format.signedSmall(ring[key]),
      note: `${ring[key] < 0 ? negative : positive} the design axis, at ${ring.name}`,
    };
  };
  const chainages = placed.map(({ chainage }) => chainage);
  const furthest = maxBy(placed, distanceFromAxis);
  return present<Fact>([
    object.design.axisTolerance !== null && {
      figure: 'axis',
      label: 'Furthest from the axis',
      value: format.small(distanceFromAxis(furthest)),
      note: `At ${furthest.name}`,
    },
    worst('horizontal', ['Left of', 'Right of']),
    worst('vertical', ['Below', 'Above']),
    {
      label: 'Chainage',
      value: `${format.number(Math.min(...chainages))} to ${format.length(Math.max(...chainages))}`,
    },
  ]);
}

/** Of an object of several rings. */
export function objectFacts(result: ObjectResult, format: Format): Fact[] {
  const { sound, counted, object, meanRadius } = result;
  const { answer, words } = KINDS[object.kind];
  const [figure, factor] =
    answer.ofRings === 'diameter' ? (['diameter', 2] as const) : (['radius', 1] as const);
  const sizes = sound.map(({ fit }) => factor * fit.radius);
  const hasSuspects = sound.some(({ fit }) => fit.withoutSuspects?.movesAnswer);
  return present<Fact>([
    ...positionFactsOf(result, format).facts,
    ...leanFacts(result, format).facts,
    ...deviationFacts(result, format),
    meanRadius !== null && {
      figure,
      label: `Mean ${figure}`,
      value: format.length(factor * meanRadius),
      note: `From ${format.number(Math.min(...sizes))} to ${format.length(Math.max(...sizes))}${hasSuspects ? ', with the suspect points' : ''}`,
    },
    toleranceFact(result),
    {
      label: `${capitalised(words.ring)}s fitted`,
      value: `${grouped(fittedOnly(counted).length)} of ${grouped(counted.length)}`,
    },
  ]);
}
