import { times } from './fieldwork';
import { REVISITS, type Change, type Revisit, type RevisitShot, type Scenario } from './revisits';
import { placeAbout, wallPoint, type Shell } from './shell';
import { labelsOf } from './site-book';
import {
  TURN,
  centroid,
  distance,
  dot,
  frameAbout,
  headingTo,
  minus,
  moved,
  pointing,
  UP,
  type Vec,
} from './vec';

const SEEDS = times(12, (index) => index + 1);
const ROUND = times(36, (index) => (TURN * index) / 36);

const shootAll = ({ shoot }: Scenario): Revisit[] => SEEDS.map(shoot);
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;
const size = ({ x, y, z }: Vec): number => Math.hypot(x, y, z);

function revisitsOf(words: string): Revisit[] {
  const revisits = REVISITS.filter(({ name }) => name.includes(words)).flatMap(shootAll);
  expect(revisits).not.toHaveLength(0);
  return revisits;
}

function offWall(shell: Shell, shot: Vec): number {
  const { angle, along } = placeAbout(shell, shot);
  return distance(shot, wallPoint(shell, angle, along));
}

function laterOnEarlierGrid({ earlier: [pivot], later, otherGrid }: Revisit): RevisitShot[] {
  if (!otherGrid) return later;
  const [east, north] = [pointing(otherGrid.turn), pointing(otherGrid.turn + TURN / 4)];
  return later.map((shot) => {
    const offset = minus(shot, otherGrid.fromEarlier(pivot));
    return { ...shot, ...moved(pivot, { x: dot(offset, east), y: dot(offset, north), z: offset.z }) };
  });
}

function whatChanged({ before, centerAt, radius, lean, ovality }: Change): string[] {
  const sizes = { foot: size(centerAt(before.origin.z)), radius, lean: Math.hypot(lean.x, lean.y), ovality };
  return Object.entries(sizes).flatMap(([name, value]) => (value === 0 ? [] : [name]));
}

const CHANGES: Record<string, string[]> = {
  'Ring of twelve shots, shifted by five times the noise': ['foot'],
  'Twelve shots at random bearings, shifted as far': ['foot'],
  'Ring that only grew': ['radius'],
  'Ring that only became oval': ['ovality'],
  'Tunnel ring that squatted and dropped': ['foot', 'ovality'],
  'Chimney that leaned further': ['lean'],
  'Shell that leaned further': ['lean'],
  'Bottom edge that sank, tilted and sagged': ['foot', 'lean'],
  'Tank farm with one tank moved': ['foot'],
};

describe.each(REVISITS)('simulated revisit: $name', (scenario) => {
  const revisits = shootAll(scenario);

  test('the seed decides both dates, and no date has a label twice', () => {
    expect(JSON.stringify(scenario.shoot(SEEDS[0]))).toBe(JSON.stringify(revisits[0]));
    expect(revisits[1].earlier).not.toEqual(revisits[0].earlier);
    expect(revisits[0].later).not.toEqual(revisits[0].earlier);
    for (const shots of revisits.flatMap(({ earlier, later }) => [earlier, later])) {
      expect(new Set(labelsOf(shots)).size).toBe(shots.length);
    }
  });

  test("each date's shots lie on the object as it then stood", () => {
    const within = /GNSS/.test(scenario.name) ? 0.05 : /coarse|Chimney/.test(scenario.name) ? 0.02 : 0.012;
    for (const revisit of revisits) {
      for (const { object, before, after } of revisit.changes) {
        for (const [shell, shots] of [
          [before, revisit.earlier],
          [after, laterOnEarlierGrid(revisit)],
        ] as const) {
          const offs = shots.filter((shot) => shot.object === object).map((shot) => offWall(shell, shot));
          expect(offs.length).toBeGreaterThanOrEqual(3);
          expect(Math.max(...offs)).toBeLessThan(scenario.kind === 'flange' ? 0.0002 : within);
        }
      }
    }
  });

  test('only what the name says has changed', () => {
    for (const { changes } of revisits) {
      expect(changes.flatMap(whatChanged)).toEqual(CHANGES[scenario.name] ?? []);
      expect(changes.filter(({ changed }) => changed)).toHaveLength(scenario.changed ? 1 : 0);
    }
  });
});

test('the simulated shift is five times the scatter of its shots', () => {
  const revisits = revisitsOf('five times');
  const offs = revisits.flatMap(({ earlier, later, changes: [{ before, after }] }) => [
    ...earlier.map((shot) => offWall(before, shot)),
    ...later.map((shot) => offWall(after, shot)),
  ]);
  expect(offs).toHaveLength(24 * SEEDS.length);
  expect(Math.abs(Math.sqrt(mean(offs.map((off) => off ** 2))) / 0.0015 - 1)).toBeLessThan(0.1);
  for (const { changes } of revisits) expect(size(changes[0].centerAt(0))).toBeCloseTo(0.0075, 7);
});

test('simulated ovality is four times the amplitude of two lobes', () => {
  for (const {
    changes: [{ ovality, after }],
  } of revisitsOf('became oval')) {
    expect(ovality).toBeCloseTo(4 * after.waves[0].amplitude, 5);
  }
});

test('a simulated centre moves by the change of lean for each metre of height', () => {
  for (const {
    changes: [{ before, centerAt, lean }],
  } of revisitsOf('leaned further')) {
    expect(centerAt(before.origin.z + 10).x).toBeCloseTo(10 * lean.x, 4);
    expect(centerAt(before.origin.z + 10).y).toBeCloseTo(10 * lean.y, 4);
  }
});

test('a simulated bottom edge sinks with its centre, dips towards its lean, and is shot where it went', () => {
  for (const {
    earlier,
    later,
    changes: [{ before, centerAt, lean, edgeHeightAt }],
  } of revisitsOf('sank')) {
    expect(mean(ROUND.map(edgeHeightAt))).toBeCloseTo(centerAt(before.origin.z).z, 5);
    const eastwardRise = 2 * mean(ROUND.map((angle) => edgeHeightAt(angle) * Math.cos(angle)));
    expect(eastwardRise / before.radius).toBeCloseTo(-lean.x, 5);
    // With the change taken out, only the old sag of up to 10 mm and the noise are left.
    const restored = later.map((shot) => moved(shot, UP, -edgeHeightAt(headingTo(before.origin, shot))));
    for (const shot of [...earlier, ...restored]) {
      expect(Math.abs(placeAbout(before, shot).along)).toBeLessThan(0.016);
    }
  }
});

test('a simulated tunnel ring is shot again 50 to 300 mm along', () => {
  for (const { earlier, later, changes } of revisitsOf('further along')) {
    const { along } = placeAbout(frameAbout(centroid(earlier), changes[0].before.axis), centroid(later));
    expect(Math.abs(Math.abs(along) - 0.175)).toBeLessThan(0.14);
  }
});

test('a simulated farm loses one tank and all its point names', () => {
  for (const { earlier, later, missing } of revisitsOf('a tank missing')) {
    const earlierLabels = new Set(labelsOf(earlier));
    expect(missing).toHaveLength(1);
    expect(later.filter(({ object, label }) => object === missing[0] || earlierLabels.has(label))).toEqual(
      [],
    );
  }
});

test('another simulated grid is over 100 km away', () => {
  for (const { earlier, later } of revisitsOf('another grid')) {
    expect(distance(earlier[0], later[0])).toBeGreaterThan(1e5);
  }
});
