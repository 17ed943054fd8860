import { aimAt, allRound } from './fieldwork';
import { LASER_TRACKER } from './instrument';
import { Random } from './random';
import { pointAbout, shellAbout } from './shell';
import { SiteBook, labelsOf, type Site, type SiteObject } from './site-book';
import { DEGREE, minus, pointing, unit } from './vec';

/** Two simulated flanges facing each other across the gap for a spool, a little off line and off parallel. */
export function flangePair(seed: number): Site {
  const random = new Random('flange pair', seed);
  const radius = random.between(0.15, 0.8);
  const machined = { roughness: 3e-5 };
  const onPlantGrid = {
    x: random.between(100, 900),
    y: random.between(100, 900),
    z: random.between(100, 120),
  };
  const run = pointing(random.angle(), random.pick([0, 0, 45, 90]) * DEGREE + random.normal(0.005));
  const first = shellAbout(onPlantGrid, run, radius, machined);
  const gap = random.between(0.1, 2);
  const skewed = unit(minus(pointAbout(first, random.angle(), 1, random.between(0, 0.005)), first.origin));
  const second = shellAbout(
    pointAbout(first, random.angle(), gap, random.between(0, 0.005)),
    skewed,
    radius,
    machined,
  );
  const setup = { at: pointAbout(first, 0, gap / 2, random.between(2, 4)), precision: LASER_TRACKER };

  const book = new SiteBook(1, 4);
  const coded = seed % 2 === 0;
  const objects = [first, second].map((flange, index): SiteObject => {
    const code = coded ? `FL${index + 1}` : null;
    const shots = aimAt(random, [setup], flange, allRound(random, random.whole(8, 16))).map((point) =>
      book.record(point, { code }),
    );
    const { origin: center, axis } = flange;
    return { kind: 'flange', center, radius, rings: [labelsOf(shots)], sections: [{ center, radius, axis }] };
  });
  return book.close(objects);
}
