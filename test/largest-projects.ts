import { seededRandom } from '../src/math/random';
import { changeDesign, withSchedule } from '../src/project/edit-objects';
import { changeSurvey } from '../src/project/edit-points';
import { createObject, createRing } from '../src/project/objects';
import { createProject, FRESH_POINT, MAX_POINTS } from '../src/project/project';
import { anyDirection, GRID, NOW } from './simulate';

// For storage alone, so the shots have the digits of a national grid and lie on no circle.
function anywhere(random) {
  const near = (value) => Number((value + 900 * random()).toFixed(4));
  return { x: near(GRID.x), y: near(GRID.y), z: near(GRID.z) };
}

function filled(random, rings, code) {
  const points = Array.from({ length: MAX_POINTS }, (_, id) => {
    const ring = rings[Math.floor((id * rings.length) / MAX_POINTS)];
    const label = `${ring.name}-${id % 10}`;
    return { ...FRESH_POINT, ...anywhere(random), id, label, code, ring: ring.id, sourceLine: id + 1 };
  });
  return changeSurvey(createProject('large', 'Large', NOW), { text: null, points });
}

const namedRings = (count, prefix) =>
  Array.from({ length: count }, (_, id) => ({ ...createRing(id, `${prefix}${1001 + id}`), namedBy: 'file' }));

/** 10,000 points as 3,333 piles, with their schedule. */
export function largestPileField() {
  const random = seededRandom(1);
  const rings = namedRings(3333, 'P');
  const objects = rings.map((ring) => ({
    ...createObject(rings.length + ring.id, ring.name, [ring]),
    ...{ namedBy: 'file', kind: 'pile', isKindChosen: true },
  }));
  const piles = rings.map(({ name }) => {
    const { x, y, z } = anywhere(random);
    return { name, x, y, cutOff: z, diameter: 0.75 };
  });
  const project = withSchedule({ ...filled(random, rings, 'PILE'), objects }, { piles, statesOrder: true });
  return changeDesign(project, null, { positionTolerance: 0.075 });
}

/** 10,000 points as 1,000 rings, with a design axis of 10,000 stations. */
export function largestTunnel() {
  const random = seededRandom(2);
  const rings = namedRings(1000, 'R').map((ring) => ({ ...ring, side: anyDirection(random) }));
  const axis = Array.from({ length: 10_000 }, (_, k) => ({
    chainage: 14000.125 + k / 2,
    ...anywhere(random),
  }));
  const objects = [{ ...createObject(rings.length, '1', rings), kind: 'tunnel' }];
  return changeDesign({ ...filled(random, rings, 'LINING'), objects }, null, { axis });
}
