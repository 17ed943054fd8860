/** Length, the curvature at the start and at the end (left is positive), and a corner before it in radians. */
export type Element = readonly [length: number, from: number, to: number, corner?: number];

const START = { chainage: 1000, x: 650_000, y: 5_240_000, heading: 0.7 };

/** Walks the line in short steps, which shares nothing with how the product lays out an element. */
export function walkTo(elements: readonly Element[], chainage: number) {
  let { heading } = START;
  let [x, y, left] = [0, 0, chainage - START.chainage];
  for (const [length, from, to, corner = 0] of elements) {
    if (left <= 0) break;
    const run = Math.min(left, length);
    const headingAt = (at) => heading + corner + at * from + ((to - from) * at * at) / (2 * length);
    const steps = Math.ceil(run * 50);
    for (let step = 0.5; step < steps; step++) {
      x += (Math.cos(headingAt((step * run) / steps)) * run) / steps;
      y += (Math.sin(headingAt((step * run) / steps)) * run) / steps;
    }
    heading = headingAt(run);
    left -= length;
  }
  return { x: START.x + x, y: START.y + y, heading };
}

export function alignmentXml(elements: readonly Element[], profile: string, name = 'Main'): string {
  let { chainage } = START;
  const place = (tag, { x, y }) => `<${tag}>${y.toFixed(7)} ${x.toFixed(7)}</${tag}>`;
  const geometry = elements.map(([length, from, to]) => {
    const [start, end] = [walkTo(elements, chainage), walkTo(elements, (chainage += length))];
    const ends = place('Start', start) + place('End', end);
    const shared = `length="${length}" rot="${from + to > 0 ? 'ccw' : 'cw'}"`;
    const radius = (curvature) => (curvature === 0 ? 'INF' : Math.abs(1 / curvature));
    if (from !== to) {
      const reach =
        ((end.x - start.x) * Math.sin(end.heading) - (end.y - start.y) * Math.cos(end.heading)) /
        Math.sin(end.heading - start.heading);
      const corner = place('PI', {
        x: start.x + reach * Math.cos(start.heading),
        y: start.y + reach * Math.sin(start.heading),
      });
      return `<Spiral ${shared} radiusStart="${radius(from)}" radiusEnd="${radius(to)}" spiType="clothoid">${ends}${corner}</Spiral>`;
    }
    if (from === 0) return `<Line dir="0">${ends}</Line>`;
    const centre = { x: end.x - Math.sin(end.heading) / to, y: end.y + Math.cos(end.heading) / to };
    return `<Curve ${shared} radius="${radius(to)}">${ends}${place('Center', centre)}</Curve>`;
  });
  return `<Alignment name="${name}" staStart="${START.chainage}"><CoordGeom>\n${geometry.join('\n')}\n</CoordGeom>\n<Profile><ProfAlign name="Design">${profile}</ProfAlign></Profile></Alignment>`;
}

export const landXmlOf = (...alignments: string[]): string =>
  `<LandXML><Units><Metric linearUnit="meter"/></Units><Alignments>${alignments.join('\n')}</Alignments></LandXML>`;

/** A line, a clothoid and an arc on lines 2, 3 and 4, and their profile on line 6. */
export const ALIGNMENT = landXmlOf(
  alignmentXml(
    [
      [20, 0, 0],
      [20, 0, 1 / 300],
      [20, 1 / 300, 1 / 300],
    ],
    '<PVI>1000 10</PVI><ParaCurve length="10">1020 11</ParaCurve><CircCurve radius="200">1040 11</CircCurve><PVI>1060 12</PVI>',
  ),
);
