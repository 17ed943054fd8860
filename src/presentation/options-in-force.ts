import { ringsAndShell } from '../project/objects';
import type { Project } from '../project/project';
import { present } from './facts';
import type { Format } from './format';
import { hasTolerances } from './option-summaries';

/** An option with its value, or by its name alone where objects or rings differ. Null where none has it set. */
function named<Item, Value>(
  name: string,
  items: readonly Item[],
  valueOf: (item: Item) => Value | null,
  print: (value: Value) => string,
): string | null {
  const [value, ...others] = new Set(items.map(valueOf));
  return others.length > 0 ? `${name} varies` : value ? `${name} ${print(value)}` : null;
}

/** What acts on the points without being seen among them, one a line; empty if nothing does. */
export function optionsInForce(
  { objects, schedule }: Pick<Project, 'objects' | 'schedule'>,
  format: Format,
): string {
  const fits = objects.map(({ fitOptions }) => fitOptions);
  const designs = objects.map(({ design }) => design);
  const rings = objects.flatMap(ringsAndShell);
  const planes = objects.flatMap((object) =>
    object.rings.map(({ plane }) => plane ?? object.fitOptions.plane),
  );
  return present([
    named('Target offset', fits, (fit) => fit.radialOffset, format.signedSmall),
    named('Target offset along the normal', fits, (fit) => fit.normalOffset, format.signedSmall),
    named('Held radius', fits, (fit) => fit.heldRadius, format.length),
    named('Plane', planes, (plane) => (plane === 'auto' ? null : plane), String),
    named('Set-out offset', rings, ({ setOut }) => setOut.offset, format.length),
    named('Set-out radius', rings, ({ setOut }) => setOut.radius, format.length),
    named('Design radius', designs, (design) => design.radius, format.length),
    rings.some((ring) => ring.designRadius ?? ring.designCenter) && 'Design circle',
    [...new Set(designs)].some(hasTolerances) && 'Tolerances',
    rings.some((ring) => ring.radialTolerance ?? ring.courses) && 'Courses',
    designs.some(({ axis }) => axis) && 'Design axis',
    schedule && 'Schedule',
  ]).join('\n');
}
