import { aimAt, spread, times, tripodOff, tripodsRound } from './fieldwork';
import { measure } from './instrument';
import { Random } from './random';
import { gridPlace, leaning, shellAbout } from './shell';
import { SiteBook, standingObject, type Site, type SiteShot } from './site-book';
import { ARC_SECOND, DEGREE, headingTo } from './vec';

/**
 * A simulated tapering chimney with its control. Each of three stations shoots its side of every section,
 * so a section's shots are not together in the file.
 */
export function chimneyWithControl(seed: number): Site {
  const random = new Random('chimney', seed);
  const height = random.between(30, 90);
  const taper = random.between(0.01, 0.025);
  const baseRadius = random.between(1.2, 2.5) + taper * height;
  const axis = leaning(random, random.between(0.0005, 0.005));
  const chimney = shellAbout(gridPlace(random), axis, baseRadius, { flare: -taper, roughness: 0.003 });
  const levels = spread(random, random.whole(4, 7), height / 2, height - 3);
  const rings = levels.map((): SiteShot[] => []);
  const coded = (code: string) => (seed % 2 === 0 ? code : null);

  const book = new SiteBook(101);
  const control = times(
    random.whole(2, 4),
    () => tripodOff(chimney.origin, random.angle(), random.between(100, 250)).at,
  );
  control.forEach((point, index) => book.record(point, { label: `CP${index + 1}`, code: coded('CTRL') }));
  tripodsRound(random, chimney.origin, height / 3, 3).forEach(({ at }, station) => {
    const setup = { at, headingError: random.normal(4 * ARC_SECOND) };
    book.recordStation(setup, { label: `ST${station + 1}`, code: coded('STN') });
    book.record(measure(random, setup, random.pick(control)), { code: coded('BS') });
    levels.forEach((level, section) => {
      const angles = spread(
        random,
        random.whole(3, 4),
        headingTo(chimney.origin, at),
        random.between(60, 110) * DEGREE,
      );
      for (const point of aimAt(random, [setup], chimney, angles, () => level + random.normal(0.03))) {
        rings[section].push(book.record(point, { code: coded('CHIM') }));
      }
    });
  });
  return book.close([standingObject('tower', chimney, rings)]);
}
