import { read, roundedSummary } from '../../../test/read-summary';
import { dxfFile } from '../../../test/simulated-files';
import { deviationFromAxis } from '../../analysis/design-axis/deviation';
import { readDesignAxis } from '../reading/read-design-axis';
import { readSchedule } from '../reading/read-schedule';

const at = (x: number, y: number, z = 0) => `10|${x}|20|${y}|30|${z}`;
const point = (layer: string, ...place: [number, number, number?]) => `0|POINT|8|${layer}|${at(...place)}`;
const text = (words: string, ...place: [number, number]) => `0|TEXT|8|T|${at(...place)}|40|0.2|1|${words}`;
const MIRRORED = '210|0|220|0|230|-1';
const bytesOf = (...entities: string[]) => Buffer.from(dxfFile(entities));

it.each([
  ['a point, which no extrusion moves', [`${point('A', 1, 2, 3)}|${MIRRORED}`], '1 1 2 3 [A]'],
  ['a layer in another alphabet', [point('\\U+0422\\U+041A', 1, 2, 3)], '1 1 2 3 [ТК]'],
  [
    'a mirrored block with attributes',
    [
      `0|INSERT|8|A|66|1|${at(-1, 2)}|${MIRRORED}`,
      `0|ATTRIB|${at(9, 9)}|1|3.5|2|ELEV2`,
      `0|ATTRIB|${at(9, 9)}|1|P7|2|PT#`,
      '0|SEQEND',
    ],
    'P7 1 2 3.5 [A]',
  ],
  [
    'an upright light polyline',
    ['0|LWPOLYLINE|8|A|38|7|10|1|20|2|10|3|20|4|210|1|220|0|230|0'],
    '1 7 1 2 [A] / 2 7 3 4 [A]',
  ],
  [
    'a 3D polyline through a point',
    [
      point('A', 1, 2, 3),
      `0|POLYLINE|8|A|${at(0, 0)}|70|8`,
      `0|VERTEX|${at(1, 2, 3)}|70|32`,
      `0|VERTEX|${at(4, 5, 6)}|70|32`,
      '0|SEQEND',
    ],
    '1 1 2 3 [A] / 2 4 5 6 [A]',
  ],
  [
    'the ID among the texts by a point, and none from afar',
    [0, 10, 20].flatMap((x) => [
      point('A', x, 0, 5.12),
      ...(x < 20
        ? [text('5.120', x, 0), text('WALL', x, -0.1), text(`P${x}`, x, 0.3)]
        : [text('PLAN', x, 9)]),
    ]),
    'P0 0 0 5.12 [A] / P10 10 0 5.12 [A] / 1 20 0 5.12 [A]',
  ],
  [
    'formatted text',
    [
      point('A', 1, 2, 3),
      `0|MTEXT|${at(1, 2)}|40|1|1|{\\fArial;\\U+0422%%c1}\\Pmore|101|Embedded Object|10|99`,
    ],
    'ТØ1 1 2 3 [A]',
  ],
  [
    'nothing from paper space, and no point without Y',
    [`${point('A', 9, 9)}|67|1`, point('A', 1, 2, 3), '0|POINT|8|A|10|1'],
    '1 1 2 3 [A] / 38: notNumber',
  ],
])('reads %s', (_, entities, expected) => expect(roundedSummary(read(dxfFile(entities)))).toBe(expected));

it('offers all layers, or one', () => {
  const file = dxfFile([point('WALL', 1, 2, 3), point('STN', 1.5, 2, 3), text('S1', 1.6, 2)]);
  const { question } = read(file);
  expect(question).toMatchObject({ code: 'layer', firstIsLikely: true });
  expect(question.choices.map(({ options }) => roundedSummary(read(file, options)))).toEqual([
    '1 1 2 3 [WALL] / S1 1.5 2 3 [STN]',
    '1 1 2 3 [WALL]',
    'S1 1.5 2 3 [STN]',
  ]);
});

it('asks before it believes a unit other than the project’s', () => {
  const file = dxfFile([point('A', 12, 24, 36)], 1);
  const readings = read(file).question.choices.map(({ options }) => read(file, options));
  expect(readings.map((each) => [roundedSummary(each), each.unit, each.question])).toEqual([
    ['1 1 2 3 [A]', 'ft', null],
    ['1 12 24 36 [A]', null, null],
  ]);
});

it('takes circles as a schedule', () => {
  const circles = [
    `0|CIRCLE|8|PILES|${at(10, 20)}|40|1.5`,
    `0|CIRCLE|8|PILES|${at(-15, 20, -3)}|40|0.3|${MIRRORED}`,
  ];
  expect(
    readSchedule(bytesOf(...circles, point('PILES', 0, 0), text('P1', 11.7, 20), text('P2', 15, 20))).piles,
  ).toEqual([
    { name: 'P1', x: 10, y: 20, cutOff: null, diameter: 3 },
    { name: 'P2', x: 15, y: 20, cutOff: 3, diameter: 0.6 },
  ]);
});

describe('as a design axis', () => {
  const line = (layer: string) => `0|LINE|8|${layer}|${at(0, 0, 5)}|11|30|21|40|31|6`;

  it('follows the arcs of a polyline', () => {
    const { stations, notes } = readDesignAxis(
      bytesOf(`0|LWPOLYLINE|38|5|10|100|20|0|42|${Math.tan(Math.PI / 8)}|10|0|20|100`),
    );
    expect(notes).toEqual(['chainageFromZero']);
    expect(deviationFromAxis(stations, { x: 80.08, y: 60.06, z: 5 }, 9)).toMatchObject({
      chainage: expect.closeTo(100 * Math.atan(0.75), 5),
      horizontal: expect.closeTo(0.1, 5),
    });
  });

  it('needs one line with heights', () => {
    expect(readDesignAxis(bytesOf(line('A'), line('B'))).question).toMatchObject({
      code: 'layer',
      firstIsLikely: false,
    });
    expect(readDesignAxis(bytesOf(line('A'), line('B')), { layer: 'B' }).stations[1]).toEqual({
      chainage: 50,
      x: 30,
      y: 40,
      z: 6,
    });
    expect(readDesignAxis(bytesOf(line('A'), line('A'))).failure).toBe('axisNotOneLine');
    expect(readDesignAxis(bytesOf('0|LWPOLYLINE|10|0|20|0|10|5|20|5')).failure).toBe('alignmentNoProfile');
  });
});
