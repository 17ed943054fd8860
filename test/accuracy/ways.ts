import { medianOf } from '../../src/math/order';
import { cross, DEGREE, dot, length, sideways, subtract } from '../../src/math/vector';
import { fitPoints, fitRings, namedBy } from './shots';

const ALARMS = ['checkPoints', 'wideScatter', 'notOneCircle'];

/** One figure of a result: how far off it is, and its own 95% interval. */
export const miss = (error, interval) => ({ error: Math.abs(error), interval });
export const isFarOff = ({ error, interval }) => error > 0.005 && error > 3 * interval;

/** The radius first. Along a wall or an axis, a centre is only where the shots happened to fall. */
function missesOf({ center, radius, normal, taper, intervals, extent }, truth) {
  const off = truth.axis
    ? sideways(subtract(center, truth.point), truth.axis)
    : subtract(center, truth.center);
  const misses = [
    miss(radius - truth.radius, intervals.radius),
    ...[...(truth.onWall ? 'xy' : 'xyz')].map((axis) => miss(off[axis], intervals.center[axis])),
  ];
  // An angle is judged by what it does at the ends of the shots.
  const atEnds = (errorDeg, intervalDeg) =>
    miss(...[errorDeg, intervalDeg].map((angle) => (angle * DEGREE * (extent.to - extent.from)) / 2));
  if (truth.axis)
    misses.push(atEnds(Math.asin(length(cross(normal, truth.axis))) / DEGREE, intervals.tiltDeg));
  if (truth.of === 'cone') {
    const halfAngleDeg = Math.atan(taper * Math.sign(dot(normal, truth.axis))) / DEGREE;
    misses.push(atEnds(halfAngleDeg - truth.halfAngleDeg, intervals.halfAngleDeg));
  }
  return misses;
}

/** The top centre from the lowest, east and north; the less certain first. */
function missesOfLean(fits, { centerAt }) {
  const [low, top] = [fits[0], fits[fits.length - 1]];
  const [atLow, atTop] = [low, top].map(({ center }) => subtract(center, centerAt(center.z)));
  return [...'xy']
    .map((axis) =>
      miss(atTop[axis] - atLow[axis], Math.hypot(low.intervals.center[axis], top.intervals.center[axis])),
    )
    .sort((a, b) => b.interval - a.interval);
}

function outcomesOf({ shots, truth }) {
  if (truth.of !== 'tower')
    return [fitPoints(shots, {}, { shape: truth.of === 'ring' ? 'circle' : truth.of })];
  const gap = (shot, section) => Math.abs(shot.z - section.center.z);
  return fitRings(
    truth.sections.map((section) =>
      shots.filter((shot) => truth.sections.every((other) => gap(shot, section) <= gap(shot, other))),
    ),
  );
}

function examine(job) {
  const outcomes = outcomesOf(job);
  const fits = outcomes.map(({ fit }) => fit);
  const isAlarmed = outcomes.some(
    (outcome) =>
      !outcome.ok ||
      ALARMS.some((alarm) => outcome.fit.warnings.includes(alarm)) ||
      namedBy(outcome).length > 0,
  );
  if (!fits.every((fit) => fit?.intervals)) return { isAlarmed, misses: [] };
  const misses = job.truth.of === 'tower' ? missesOfLean(fits, job.truth) : missesOf(fits[0], job.truth);
  return {
    misses,
    isAlarmed,
    asks: fits.some(({ verdict }) => verdict === 'wallOrRing'),
    isWrong: fits.every(({ verdict }) => verdict === 'good') && misses.some(isFarOff),
  };
}

/** Percentages of simulated jobs. `covered` is that of the figure that is covered least; no interval is no cover. */
export function measureWay(way, jobs, firstSeed) {
  const results = Array.from({ length: jobs }, (_, k) => examine(way.shoot(firstSeed + k)));
  const percent = (holds) => (100 * results.filter(holds).length) / jobs;
  const figures = results.find(({ misses }) => misses.length > 0).misses;
  return {
    wrong: percent(({ isWrong }) => isWrong),
    covered: Math.min(
      ...figures.map((_, k) => percent(({ misses }) => misses[k] && misses[k].error <= misses[k].interval)),
    ),
    asks: percent(({ asks }) => asks),
    alarms: percent(({ isAlarmed }) => isAlarmed),
    median95mm: 1000 * medianOf(results.map(({ misses }) => misses[0]?.interval ?? Infinity)),
  };
}

const boundsOf = ({ clean, prototype }) => ({
  wrong: 2,
  asks: prototype ? 1.5 * prototype.asksPercent + 2 : Infinity,
  alarms: clean ? 3 : Infinity,
  median95mm: prototype ? 1.5 * prototype.median95mm : Infinity,
});

export const missedTargets = (way, measured) => [
  ...Object.entries(boundsOf(way)).flatMap(([name, most]) => (measured[name] > most ? name : [])),
  ...(measured.covered < 85 ? ['covered'] : []),
];
