import { CROWN, aimAt, spread, times } from './fieldwork';
import { Random } from './random';
import { gridPlace, pointAbout, shellAbout } from './shell';
import { SiteBook, labelsOf, type Site } from './site-book';
import { DEGREE, TURN, UP, frameAbout, moved, pointing, type Frame } from './vec';

interface Drive {
  rings: number;
  inclineDeg?: number;
  /** In plan, and positive to the left. Straight if left out, zero or infinite. */
  curveRadius?: number;
}

/** The design axis, by the distance along it. */
function alignment(random: Random, { inclineDeg = 0, curveRadius }: Drive): (chainage: number) => Frame {
  const portal = gridPlace(random);
  const heading = random.angle();
  const incline = inclineDeg * DEGREE;
  return (chainage) => {
    const run = chainage * Math.cos(incline);
    const halfTurn = curveRadius ? run / curveRadius / 2 : 0;
    const chord = halfTurn === 0 ? run : (run * Math.sin(halfTurn)) / halfTurn;
    const center = moved(
      moved(portal, pointing(heading + halfTurn), chord),
      UP,
      chainage * Math.sin(incline),
    );
    return frameAbout(center, pointing(heading + 2 * halfTurn, incline));
  };
}

/** A simulated survey of a segmental tunnel, ring after ring, with the stations in the same run of numbers. */
export function tunnel(seed: number, drive: Drive): Site {
  const random = new Random('tunnel', seed);
  const frameAt = alignment(random, drive);
  const designRadius = random.between(2, 4.5);
  const ringWidth = random.pick([1, 1.2, 1.4, 1.5]);
  const shotsARing = random.pick([7, 8, 8, 12]);
  const ringsAStation = random.whole(12, 25);
  const invertCovered = random.chance(0.4);
  const pattern = invertCovered
    ? spread(random, shotsARing, CROWN, 270 * DEGREE)
    : times(shotsARing, (index) => CROWN + (TURN * index) / shotsARing);
  const setups = times(Math.ceil(drive.rings / ringsAStation), (station) => ({
    at: pointAbout(
      frameAt((station * ringsAStation + 3.5) * ringWidth),
      random.angle(),
      0,
      designRadius * random.between(0.3, 0.8),
    ),
  }));
  const linings = times(drive.rings, (index) => {
    const frame = frameAt(index * ringWidth);
    const center = pointAbout(frame, random.angle(), 0, random.normal(0.015));
    const squat = { lobes: 2, amplitude: designRadius * random.between(0, 0.003), crest: random.normal(0.3) };
    return shellAbout(center, frame.axis, designRadius + random.normal(0.002), {
      waves: [squat],
      roughness: 0.0015,
    });
  });

  const book = new SiteBook(random.pick([1, 1001]));
  const rings = linings.map((lining, index) => {
    const setup = setups[Math.floor(index / ringsAStation)];
    if (index % ringsAStation === 0) book.record(setup.at);
    // Now and then the ventilation duct or the conveyor hides a mark.
    const hidden = random.chance(0.1) ? random.pick(pattern) : null;
    const angles = pattern
      .filter((angle) => angle !== hidden)
      .map((angle) => angle + random.normal(2 * DEGREE));
    return labelsOf(
      aimAt(random, [setup], lining, angles, () => random.normal(0.025)).map((point) => book.record(point)),
    );
  });
  const sections = linings.map(({ origin, radius, axis }) => ({ center: origin, radius, axis }));
  const { center, radius } = sections[Math.floor(drive.rings / 2)];
  return book.close([{ kind: 'tunnel', center, radius, rings, sections }]);
}
