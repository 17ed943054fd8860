import { tripodOff } from './fieldwork';
import { measure } from './instrument';
import { asBuilt, design, marksAt } from './pile-field';
import type { Random } from './random';
import { scenario, shifted, type Fieldwork, type Scenario, type Visit } from './revisit-book';
import { allRoundTwice, roundRing } from './ring-revisits';
import type { Shell } from './shell';
import { shootBand } from './standing-revisits';
import { layOut } from './tank-farm';
import { DEGREE, UP, headingTo, moved, planDistance, pointing, type Vec } from './vec';

const FARM = { kind: 'tank farm', laterFrom: 5001 } as const;

/** The later crew starts at any object, and goes round the other way. */
function inAnotherOrder(random: Random, visits: Visit[]): Visit[] {
  const start = random.whole(0, visits.length - 1);
  return [...visits.slice(start), ...visits.slice(0, start)].reverse();
}

/** Four to six lobed tanks, of which one has slid by `slide`. */
function farmTwice(random: Random, slide = 0): Fieldwork {
  const before = layOut(random, random.whole(4, 6)).tanks.map(({ shell }) => shell);
  const slid = slide === 0 ? null : random.pick(before);
  const after = before.map((shell) =>
    shell === slid ? shifted(shell, pointing(random.angle()), slide) : shell,
  );
  const visit = (shell: Shell, index: number): Visit => ({
    object: `T${index + 1}`,
    shell,
    rings: [shootBand(random, shell, random.whole(40, 80), 0.3, 8.5)],
  });
  return { earlier: before.map(visit), later: inAnotherOrder(random, after.map(visit)) };
}

/** The later crew found no control, and assumed a place near (1000, 5000, 100) and a north of its own. */
function onAnotherGrid(random: Random, fieldwork: Fieldwork): Fieldwork {
  const { at } = tripodOff(fieldwork.earlier[0].shell.origin, random.angle(), random.between(20, 60));
  const turn = random.between(10, 350) * DEGREE;
  const fromEarlier = (point: Vec) =>
    moved(
      moved({ x: 1000, y: 5000, z: 100 }, UP, point.z - at.z),
      pointing(headingTo(at, point) + turn),
      planDistance(at, point),
    );
  return { ...fieldwork, otherGrid: { turn, fromEarlier } };
}

export const SITE_REVISITS: Scenario[] = [
  scenario({ name: 'A few piles', kind: 'piles', changed: false }, (random) => {
    const radius = random.pick([0.225, 0.3, 0.45, 0.6]);
    const piles = design(random, random.whole(3, 8), radius, random.angle(), 10 * radius + 3).map((pile) => ({
      object: pile.name,
      shell: asBuilt(random, pile, radius, 0),
    }));
    const survey = (): Visit[] => {
      const setup = tripodOff(piles[0].shell.origin, random.angle(), random.between(20, 30));
      return piles.map((pile) => ({
        ...pile,
        rings: [marksAt(random, pile.shell, 0).map((mark) => measure(random, setup, mark))],
      }));
    };
    return { earlier: survey(), later: inAnotherOrder(random, survey()) };
  }),
  scenario(
    { name: 'Tank farm with other point names and a tank missing', ...FARM, changed: false },
    (random) => {
      const { earlier, later } = farmTwice(random);
      return { earlier, later: later.slice(1) };
    },
  ),
  scenario({ name: 'Tank farm with one tank moved', ...FARM, changed: true }, (random) =>
    farmTwice(random, random.between(0.04, 0.1)),
  ),
  scenario({ name: 'Tank farm on another grid', ...FARM, changed: false }, (random) =>
    onAnotherGrid(random, farmTwice(random)),
  ),
  scenario({ name: 'Lone ring on another grid', kind: 'ring', changed: false }, (random) => {
    const ring = roundRing(random);
    return onAnotherGrid(random, allRoundTwice(random, ring, ring, random.whole(8, 24)));
  }),
];
