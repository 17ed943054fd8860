import { readdirSync } from 'node:fs';
import { ALTERED_REAL_DAYS } from '../../../test/finding/days';
import {
  faultOf,
  find,
  scaled,
  SEARCH,
  shuffled,
  sizes,
  unnamed,
  type Known,
} from '../../../test/finding/find';
import {
  computedTanks,
  realChimney,
  realPrismTunnel,
  realTanks,
  realTunnel,
  TANK_FILES,
} from '../../../test/finding/real-files';
import { times } from '../../../test/finding/shapes';
import { describeWithReferenceData, referencePath, referenceText } from '../../../test/reference-data';
import { fitShots } from '../../fitting/fit-shots';
import { atOnce } from '../../math/steps';
import { DEFAULT_FIT_OPTIONS } from '../../project/objects';

const fitOf = (points: Known[]) =>
  atOnce(fitShots)(
    points.map(({ x, y, z }) => ({
      x,
      y,
      z,
      included: true,
      kept: false,
      radialOffset: null,
      normalOffset: null,
    })),
    DEFAULT_FIT_OPTIONS,
    { ...SEARCH, shape: 'circle', side: null, liesOn: null, axisHint: null },
  ).fit;

const placesIn = (points: Known[]) =>
  find(points).objects.map(({ rings }) =>
    rings.map(({ members }) => members.map((i) => `${points[i].x} ${points[i].z}`).sort()),
  );

describeWithReferenceData('real files', () => {
  describe.each(TANK_FILES)('%s', (file) => {
    it('gives exactly its tanks, within 20 mm in radius and 35 mm in plan', () => {
      const points = realTanks(file);
      const found = find(points);
      expect(faultOf(points, found)).toBeNull();
      if (found.objects.length === 1) expect(sizes(found)).toEqual([[points.length]]);
      const fits = found.objects.map(({ rings }) => fitOf(rings[0].members.map((i) => points[i])));
      for (const { x, y, radius } of computedTanks(file)) {
        const fit = fits.find(({ center }) => Math.hypot(center.x - x, center.y - y) < 0.035);
        expect(Math.abs(fit?.radius - radius)).toBeLessThan(0.02);
      }
    });

    it('gives the same when shuffled, without IDs, and in other units', () => {
      const points = realTanks(file);
      expect(placesIn(unnamed(shuffled(points)))).toEqual(placesIn(points));
      for (const metre of [1000, 1 / 0.3048])
        expect(sizes(find(scaled(points, metre), { metre, decimalStep: metre / 1000 }))).toEqual(
          sizes(find(points)),
        );
    });
  });

  it.each([
    ['chimney', 5, 'tower', 'id', ['1', '2', '3'], realChimney],
    ['tunnel', 108, 'tunnel', 'id', ['0', '1', '2'], realTunnel],
    ['prism tunnel', 46, 'tunnel', 'column', ['0', '1', '4'], realPrismTunnel],
  ])(
    'keeps the %s one object of %d rings, also shuffled and without IDs',
    (_, count, kind, basis, names, read) => {
      for (const points of [read(), unnamed(shuffled(read()))]) {
        const found = find(points);
        expect([faultOf(points, found), found.objects[0].kind, sizes(found)[0].length]).toEqual([
          null,
          kind,
          count,
        ]);
      }
      const found = find(read());
      expect([found.basis, found.objects[0].rings.slice(0, 3).map(({ name }) => name)]).toEqual([
        basis,
        names,
      ]);
    },
  );

  it.each(ALTERED_REAL_DAYS)('groups them when altered: $name', ({ shoot }) =>
    expect(times(4, (seed) => faultOf(shoot(seed + 3)))).toEqual([null, null, null, null]),
  );

  it.each([5, 14, 5032, 5058])(
    'takes no stair for a pile or a section, and loses no weak section: mix %d',
    (seed) =>
      expect(
        faultOf(ALTERED_REAL_DAYS.find(({ name }) => name.startsWith('The chimney')).shoot(seed)),
      ).toBeNull(),
  );

  it('makes no object of the plumb lines of shots round two tanks', () =>
    expect(
      faultOf(ALTERED_REAL_DAYS.find(({ name }) => name.startsWith('Two tanks')).shoot(90049)),
    ).toBeNull());

  it('splits no single real ring', () => {
    for (const points of [realChimney(), realTunnel(), realPrismTunnel()]) {
      for (const each of new Set(points.map(({ ring }) => ring))) {
        const shots = points.filter(({ ring }) => ring === each);
        expect([shots, unnamed(shots)].map((rows) => sizes(find(rows)))).toEqual([
          [[shots.length]],
          [[shots.length]],
        ]);
      }
    }
  });

  it("splits none of NIST's circles, and keeps each of its surfaces one object with every point", () => {
    for (const file of readdirSync(referencePath('nist')).filter((name) => name.endsWith('.ds'))) {
      const rows = referenceText(`nist/${file}`).trim().split('\n').slice(1);
      const points = rows.map((row) => row.trim().split(/\s+/).map(Number)).map(([x, y, z]) => ({ x, y, z }));
      const [rings, ...others] = sizes(find(points, { decimalStep: 1e-5 }));
      const held = file.startsWith('cir') ? rings[0] : rings.reduce((sum, size) => sum + size);
      expect([file, held, others]).toEqual([file, points.length, []]);
    }
  });
});
