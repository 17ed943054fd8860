import { GRID } from './simulate';

const STEP = 0.05;
const toMillimetres = (station) =>
  Object.fromEntries(['chainage', 'x', 'y', 'z'].map((key) => [key, Number(station[key].toFixed(3))]));

/**
 * A simulated centre line, followed in 50 mm steps. An element has a length and may have a turn at its start,
 * curvatures at its two ends, a break of grade at its start and a vertical curvature.
 */
function simulateAlignment(elements, heading = 0.4) {
  const line = [{ chainage: 0, ...GRID, heading }];
  const joints = [0];
  let grade = -0.02;
  for (const { length, turn = 0, from = 0, to = from, gradeBreak = 0, sag = 0 } of elements) {
    heading += turn;
    grade += gradeBreak;
    for (let k = 0, steps = Math.round(length / STEP); k < steps; k++) {
      const bend = STEP * (from + ((to - from) * (k + 0.5)) / steps);
      const { x, y, z } = line.at(-1);
      line.push({
        chainage: line.length * STEP,
        x: x + STEP * Math.cos(heading + bend / 2),
        y: y + STEP * Math.sin(heading + bend / 2),
        z: z + STEP * (grade + (sag * STEP) / 2),
        heading: (heading += bend),
      });
      grade += sag * STEP;
    }
    joints.push(line.length - 1);
  }
  return {
    length: line.at(-1).chainage,
    /** As a designer lists them: at even chainages, at the ends of the elements, or both. */
    stations: ({ every = Infinity, atJoints = false }) =>
      line
        .filter(
          (_, i) =>
            i % Math.round(every / STEP) === 0 || i === line.length - 1 || (atJoints && joints.includes(i)),
        )
        .map(toMillimetres),
    beside(near, horizontal, vertical) {
      const { chainage, x, y, z, heading } = line[Math.round(near / STEP)];
      const point = {
        x: x + horizontal * Math.sin(heading),
        y: y - horizontal * Math.cos(heading),
        z: z + vertical,
      };
      return { point, chainage, horizontal, vertical };
    },
  };
}

const between = (random, least, most) => least + (most - least) * random();
const eitherWay = (random, least, most) => (random() < 0.5 ? -1 : 1) * between(random, least, most);

/** Two straights and a curve of 200 to 600 m radius with a vertical curve on it, with or without spirals. */
export function simulateCurve(random, hasSpirals) {
  const curvature = 1 / eitherWay(random, 200, 600);
  const spiral = hasSpirals ? between(random, 40, 80) : 0;
  return simulateAlignment([
    { length: between(random, 100, 120) },
    { length: spiral, to: curvature },
    { length: between(random, 100, 160), from: curvature, sag: 1 / eitherWay(random, 2000, 5000) },
    { length: spiral, from: curvature, to: 0 },
    { length: between(random, 100, 120) },
  ]);
}

/** Two to eight straight legs of 20 to 90 m, which turn by 1° to 30° and change grade. */
export const simulatePipeline = (random) =>
  simulateAlignment(
    Array.from({ length: Math.floor(between(random, 2, 9)) }, () => ({
      length: between(random, 20, 90),
      turn: eitherWay(random, 0.017, 0.52),
      gradeBreak: eitherWay(random, 0, 0.01),
    })),
  );
