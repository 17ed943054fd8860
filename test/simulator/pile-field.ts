import { allRound, spread, times, tripodOff } from './fieldwork';
import { measure, rounded, type Setup } from './instrument';
import { Random } from './random';
import { alongAtLevel, gridPlace, roughPoint, shellAbout, type Shell } from './shell';
import { SiteBook, standingObject, type Site, type SiteObject } from './site-book';
import { DEGREE, TURN, UP, moved, pointing, unit, type Vec } from './vec';

interface DesignPile {
  name: string;
  cutOff: Vec;
  capCenter: Vec;
  outwards: Vec;
}

const PILES_A_STATION = 25;

/** Single piles and caps of two to four, three diameters apart, on a grid of columns. */
export function design(
  random: Random,
  count: number,
  radius: number,
  gridHeading: number,
  bay: number,
): DesignPile[] {
  const corner = gridPlace(random);
  const perRow = Math.ceil(Math.sqrt(count / 2.2));
  const piles: DesignPile[] = [];
  for (let cap = 0; piles.length < count; cap++) {
    const inRow = moved(corner, pointing(gridHeading), bay * (cap % perRow));
    const capCenter = moved(inRow, pointing(gridHeading + TURN / 4), bay * Math.floor(cap / perRow));
    const size = Math.min(random.pick([1, 1, 2, 3, 4]), count - piles.length);
    const reach = size === 1 ? 0 : (3 * radius) / Math.sin(Math.PI / size);
    for (let place = 0; place < size; place++) {
      const outwards = pointing(gridHeading + (TURN * (place + 0.5)) / size);
      piles.push({
        name: `P${piles.length + 1}`,
        cutOff: rounded(moved(capCenter, outwards, reach)),
        capCenter,
        outwards,
      });
    }
  }
  return piles;
}

/** Most piles are close to their place at cut-off level, and a few up to 100 mm off. A rake's toe goes outwards. */
export function asBuilt(
  random: Random,
  { cutOff, outwards }: DesignPile,
  radius: number,
  rake: number,
): Shell {
  const miss = random.chance(0.15) ? random.between(0.05, 0.1) : random.between(0, 0.05);
  const axis = unit(moved(UP, outwards, -rake));
  return shellAbout(moved(cutOff, pointing(random.angle()), miss), axis, radius + random.normal(0.002), {
    roughness: 0.0015,
  });
}

export function marksAt(random: Random, pile: Shell, level: number): Vec[] {
  const count = random.whole(3, 6);
  const angles = random.chance(0.7)
    ? allRound(random, count)
    : spread(random, count, random.angle(), random.between(150, 220) * DEGREE);
  return angles.map((angle) =>
    roughPoint(random, pile, angle, alongAtLevel(pile, angle, level + random.normal(0.01))),
  );
}

/** A simulated as-built survey of piles. `pileCount` is the schedule's length: about one in twenty is not shot. */
export function pileField(seed: number, pileCount: number): Site & { schedule: (Vec & { name: string })[] } {
  const random = new Random('pile field', seed);
  const radius = random.pick([0.225, 0.3, 0.375, 0.45, 0.6]);
  const gridHeading = random.angle();
  const bay = 10 * radius + random.between(2, 4);
  const piles = design(random, pileCount, radius, gridHeading, bay);
  const missed = new Set(times(pileCount < 5 ? 0 : Math.ceil(pileCount / 20), () => random.pick(piles)));
  const surveyed = piles.filter((pile) => !missed.has(pile));
  const shotTwice = random.pick(surveyed);
  const rakedShare = seed % 2 === 1 ? 0.3 : 0;
  const book = new SiteBook(random.pick([1, 100, 1001]));

  function survey(setup: Setup, pile: DesignPile): SiteObject {
    const raked = random.chance(rakedShare);
    const shell = asBuilt(random, pile, radius, raked ? 1 / random.between(4, 12) : 0);
    const top = random.between(0, 0.3);
    const rings = (raked ? [top - random.between(0.8, 1.5), top] : [top]).map((level) => {
      const marks = marksAt(random, shell, level);
      if (pile === shotTwice && level === top) marks.push(marks[marks.length - 1]);
      return marks.map((mark) => book.record(measure(random, setup, mark)));
    });
    const { leanPerMille, ...object } = standingObject('pile', shell, rings);
    return raked ? { ...object, leanPerMille } : object;
  }

  const perStation = Math.min(PILES_A_STATION, Math.ceil(surveyed.length / 2));
  const objects = times(Math.ceil(surveyed.length / perStation), (station) => {
    const batch = surveyed.slice(station * perStation, (station + 1) * perStation);
    const setup = tripodOff(
      random.pick(batch).capCenter,
      gridHeading + TURN / 8,
      bay * random.between(0.65, 0.75),
    );
    book.recordStation(setup);
    return batch.map((pile) => survey(setup, pile));
  }).flat();
  return { ...book.close(objects), schedule: piles.map(({ name, cutOff }) => ({ name, ...cutOff })) };
}
