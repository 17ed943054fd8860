import { ALIGNMENT, alignmentXml, landXmlOf, walkTo, type Element } from '../../../test/alignment-file';
import { deviationFromAxis } from '../../analysis/design-axis/deviation';
import { seededRandom } from '../../math/random';
import { readDesignAxis } from '../reading/read-design-axis';

const axisOf = (xml: string, options?) => readDesignAxis(Buffer.from(xml), options);

const bends = (radius: number, size: number): Element[] =>
  [
    [3, 0, 0],
    [1, 0, 1],
    [2, 1, 1],
    [0.8, 1, 0.4],
    [0.5, 0.4, 0.4],
    [1.5, -1, -1],
    [0.01, 0, 0],
    [1, -0.5, 0],
    [1, 0, 0],
  ].map(([length, from, to]) => [length * size, from / radius, to / radius]);

/** Up at 4%, over a parabola to 3% down, and through a circle to the level. */
function profileOf(size: number) {
  const [crest, sag, radius] = [1000 + 3.5 * size, 1000 + 8 * size, 60 * size];
  const top = 10 + 0.04 * (crest - 1000);
  const floor = top - 0.03 * (sag - crest);
  const lowest = sag + radius * Math.tan(Math.atan(0.03) / 2);
  return {
    xml: `<PVI>1000 10</PVI><ParaCurve length="${2 * size}">${crest} ${top}</ParaCurve><CircCurve radius="${radius}">${sag} ${floor}</CircCurve><PVI>99999 ${floor}</PVI>`,
    heightAt(at: number): number {
      if (at < crest + size)
        return 10 + 0.04 * (at - 1000) - (0.07 * Math.max(0, at - crest + size) ** 2) / (4 * size);
      if (at < lowest - radius * Math.sin(Math.atan(0.03))) return top - 0.03 * (at - crest);
      return floor + radius - Math.sqrt(radius ** 2 - Math.max(0, lowest - at) ** 2);
    },
  };
}

it.each([
  ['a pipe jack', 30, 12, 0.5],
  ['a metro line', 300, 60, 3],
  ['a main line', 4000, 300, 5],
  ['40 km of curves', 1500, 3700, 3],
])('gives deviations from %s to a twentieth of a millimetre', (_, radius, size, ringRadius) => {
  const elements = bends(radius, size);
  const { xml, heightAt } = profileOf(size);
  const { stations } = axisOf(landXmlOf(alignmentXml(elements, xml)));
  expect(stations.length).toBeLessThanOrEqual(10_000);

  const random = seededRandom(1);
  const spread = (most: number) => most * (2 * random() - 1);
  let end = 1000;
  const joints = elements.map(([length]) => (end += length)).slice(0, -1);
  const chainages = [
    ...Array.from({ length: 150 }, () => 1000 + random() * (end - 1000)),
    ...[...joints, 1000 + 2.5 * size, 1000 + 4.5 * size].flatMap((joint) =>
      [0, 0.01, 0.1, 0.3, 1, 1, 3].map((most) => joint + spread(most)),
    ),
  ];
  const errors = chainages.flatMap((chainage) => {
    const { x, y, heading } = walkTo(elements, chainage);
    const [right, up] = [spread(0.3), spread(0.3)];
    const centre = {
      x: x + right * Math.sin(heading),
      y: y - right * Math.cos(heading),
      z: heightAt(chainage) + up,
    };
    const found = deviationFromAxis(stations, centre, 3 * ringRadius);
    return [found.chainage - chainage, found.horizontal - right, found.vertical - up, found.doubt];
  });
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.00005);
});

it('keeps the straights straight beside a corner', () => {
  const elements: Element[] = [
    [100, 0, 0],
    [100, 0, 0, 0.3],
  ];
  const { stations } = axisOf(
    landXmlOf(alignmentXml(elements, '<PVI>1000 0</PVI><PVI>1100 2</PVI><PVI>1200 0</PVI>')),
  );
  for (const chainage of [1090, 1099, 1101, 1110]) {
    const centre = { ...walkTo(elements, chainage), z: 2 - 0.02 * Math.abs(chainage - 1100) };
    expect(deviationFromAxis(stations, centre, 9)).toMatchObject({
      horizontal: expect.closeTo(0, 6),
      vertical: expect.closeTo(0, 6),
      doubt: 0,
    });
  }
});

it('ends where the profile does', () => {
  const { stations } = axisOf(landXmlOf(alignmentXml([[100, 0, 0]], '<PVI>1020 0</PVI><PVI>1070 2</PVI>')));
  expect([stations[0].chainage, stations.at(-1).chainage]).toEqual([1020, 1070]);
});

it('asks for the alignment, then for its profile', () => {
  const level = (height: number) => `<PVI>1000 ${height}</PVI><PVI>1100 ${height}</PVI>`;
  const two = `${level(2)}</ProfAlign><ProfAlign name="Lowered">${level(1)}`;
  const xml = landXmlOf(
    alignmentXml([[100, 0, 0]], level(5), 'Up'),
    alignmentXml([[100, 0, 0]], two, 'Down'),
  );
  const answers = (options?) => axisOf(xml, options).question.choices.map((choice) => choice.options);
  expect(answers()).toEqual([{ alignment: 'Up' }, { alignment: 'Down' }]);
  expect(answers({ alignment: 'down' })).toEqual([{ profile: 'Design' }, { profile: 'Lowered' }]);
  expect(axisOf(xml, { alignment: 'Down', profile: 'Lowered' }).stations[0].z).toBe(1);
  expect(axisOf(xml, { alignment: 'Left' })).toEqual({
    ok: false,
    failure: 'noSuchPart',
    names: ['Up', 'Down'],
  });
});

it.each([
  ['clothoid', 'bloss', 'alignmentElement', { line: 3, text: 'Spiral bloss' }],
  [
    '</CoordGeom>',
    '</CoordGeom><StaEquation staAhead="5"/>',
    'stationEquation',
    { line: 5, text: 'StaEquation' },
  ],
  ['<Curve ', '<Curve staStart="2000" ', 'stationEquation', { line: 4, text: 'Curve' }],
  ['ccw" radiusStart', 'cw" radiusStart', 'alignmentBroken', { line: 3, text: 'Spiral clothoid' }],
  ['ccw" radius=', 'cw" radius=', 'alignmentBroken', { line: 4, text: 'Curve' }],
  ['radiusEnd="300"', 'radiusEnd="200"', 'alignmentBroken', { line: 3, text: 'Spiral clothoid' }],
  [/<Spiral.*/, '', 'alignmentBroken', { line: 4, text: 'Curve' }],
  ['ParaCurve length="10"', 'ParaCurve length="50"', 'alignmentBroken', { line: 6, text: 'ParaCurve' }],
  [/ParaCurve/g, 'UnsymParaCurve', 'alignmentElement', { line: 6, text: 'UnsymParaCurve' }],
  [/ProfAlign/g, 'ProfSurf', 'alignmentNoProfile', undefined],
])('refuses a file with %s changed to %j', (from, to, failure, at) => {
  expect(axisOf(ALIGNMENT.replace(from, to))).toEqual({ ok: false, failure, at });
});
