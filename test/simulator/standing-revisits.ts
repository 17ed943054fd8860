import { aimAt, allRound, spread, times, tripodsRound } from './fieldwork';
import type { Random } from './random';
import { scenario, shifted, twice, type Fieldwork, type Scenario, type Visit } from './revisit-book';
import { gridPlace, leaning, plateLobes, shellAbout, waveHeight, type Shell, type Wave } from './shell';
import { UP, frameAbout, moved, pointing, scaled, unit, type Vec } from './vec';

/** Tipped about its foot by `lean` more, within about 30° of the way that it already leans. */
function leanedFurther(random: Random, shell: Shell, lean: number): Shell {
  const { origin, axis } = shell;
  const towards = pointing(Math.atan2(axis.y, axis.x) + random.between(-0.5, 0.5));
  return { ...shell, ...frameAbout(origin, unit(moved(scaled(axis, 1 / axis.z), towards, lean))) };
}

const leaningTank = (random: Random): Shell =>
  shellAbout(gridPlace(random), leaning(random, random.between(0.002, 0.01)), random.between(5, 15), {
    roughness: 0.001,
  });

/** Shots all round a wall, at any height in a band. */
export function shootBand(random: Random, tank: Shell, count: number, low: number, high: number): Vec[] {
  const setups = tripodsRound(random, tank.origin, tank.radius, 4);
  return aimAt(random, setups, tank, allRound(random, count), () => random.between(low, high));
}

/** Each date has its own number of sections, at its own heights. */
function chimneyTwice(random: Random, furtherLean: number): Fieldwork {
  const height = random.between(30, 90);
  const taper = random.between(0.01, 0.025);
  const axis = leaning(random, random.between(0.001, 0.005));
  const before = shellAbout(gridPlace(random), axis, random.between(1.2, 2.5) + taper * height, {
    flare: -taper,
    roughness: 0.003,
  });
  const after = furtherLean === 0 ? before : leanedFurther(random, before, furtherLean);
  return twice(before, after, (chimney) => {
    const [low, high] = [random.between(1.5, 0.2 * height), height * random.between(0.8, 0.98)];
    const setups = tripodsRound(random, chimney.origin, height / 3, 3);
    return spread(random, random.whole(4, 7), (low + high) / 2, high - low).map((level) =>
      aimAt(
        random,
        setups,
        chimney,
        allRound(random, random.whole(8, 12)),
        () => level + random.normal(0.03),
      ),
    );
  });
}

/** A dip in a tank's bottom edge. Its waves start at two lobes, so it holds no sinking and no tilt. */
function sag(random: Random, depth: number): Wave[] {
  const crest = random.angle();
  return [0.5, 0.3, 0.2].map((share, index) => ({ lobes: index + 2, amplitude: -share * depth, crest }));
}

function edgeVisit(random: Random, shell: Shell, warp: Wave[]): Visit[] {
  const setups = tripodsRound(random, shell.origin, shell.radius, 4);
  const angles = allRound(random, 2 * random.whole(6, 16));
  return [{ shell, warp, rings: [aimAt(random, setups, shell, angles, (angle) => waveHeight(warp, angle))] }];
}

export const STANDING_REVISITS: Scenario[] = [
  scenario(
    { name: 'Lobed and dented tank wall, hundreds of shots', kind: 'shell', changed: false },
    (random) => {
      const round = leaningTank(random);
      const height = random.between(9, 15);
      const tank = {
        ...round,
        waves: plateLobes(random, round.radius * random.between(0.001, 0.003)),
        dents: times(random.whole(1, 4), () => ({
          angle: random.angle(),
          along: random.between(1, height),
          depth: random.between(0.015, 0.06),
          reach: random.between(0.4, 1.2),
        })),
      };
      return twice(tank, tank, () => [shootBand(random, tank, random.whole(200, 500), 0.3, height)]);
    },
  ),
  scenario({ name: 'Chimney, its sections shot at other heights', kind: 'tower', changed: false }, (random) =>
    chimneyTwice(random, 0),
  ),
  scenario(
    { name: 'Leaning shell, shot over another band of heights', kind: 'shell', changed: false },
    (random) => {
      const tank = leaningTank(random);
      const higherDay = random.whole(0, 1);
      return twice(tank, tank, (_, day) => {
        const low = day === higherDay ? random.between(4, 8) : 0.5;
        return [shootBand(random, tank, random.whole(30, 80), low, low + random.between(5, 8))];
      });
    },
  ),
  scenario(
    { name: 'Bottom edge with an old sag, at new spots', kind: 'bottom edge', changed: false },
    (random) => {
      const tank = leaningTank(random);
      const warp = sag(random, random.between(0, 0.02));
      return { earlier: edgeVisit(random, tank, warp), later: edgeVisit(random, tank, warp) };
    },
  ),
  scenario({ name: 'Chimney that leaned further', kind: 'tower', changed: true }, (random) =>
    chimneyTwice(random, random.between(0.0007, 0.002)),
  ),
  scenario({ name: 'Shell that leaned further', kind: 'shell', changed: true }, (random) => {
    const before = leaningTank(random);
    const height = random.between(9, 15);
    return twice(before, leanedFurther(random, before, random.between(0.001, 0.004)), (tank) => [
      shootBand(random, tank, random.whole(30, 80), 0.5, height),
    ]);
  }),
  scenario(
    { name: 'Bottom edge that sank, tilted and sagged', kind: 'bottom edge', changed: true },
    (random) => {
      const tank = leaningTank(random);
      const warp = sag(random, random.between(0, 0.01));
      const sunk = shifted(tank, UP, -random.between(0.01, 0.05));
      const tilted = leanedFurther(random, sunk, random.between(0.001, 0.003));
      return {
        earlier: edgeVisit(random, tank, warp),
        later: edgeVisit(random, tilted, [...warp, ...sag(random, random.between(0.01, 0.03))]),
      };
    },
  ),
];
