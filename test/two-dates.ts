import { surveyOfFile } from '../src/analysis/change/add-survey';
import { verdictOf } from '../src/analysis/change/verdict';
import { compute } from '../src/analysis/compute';
import { evaluate } from '../src/analysis/evaluate';
import { atOnce } from '../src/math/steps';
import { EAST, length, NORTH, sideways, subtract } from '../src/math/vector';
import { withEarlierSurvey } from '../src/project/earlier-surveys';
import { chooseKind } from '../src/project/edit-objects';
import { changeSurvey } from '../src/project/edit-points';
import { createProject, FRESH_POINT } from '../src/project/project';

const NOW = '2027-01-06T10:00:00.000Z';

const pointsOf = (shots) =>
  shots.map(({ x, y, z, label, ringColumn = null }, id) => ({
    ...FRESH_POINT,
    id,
    x,
    y,
    z,
    ringColumn,
    label: label ?? `${id + 1}`,
    code: null,
    sourceLine: id + 1,
  }));

export const surveyed = (shots, edit = (project) => project) =>
  compute(edit(changeSurvey(createProject('now', 'Now', NOW), { points: pointsOf(shots), text: null })), NOW);

export const withEarlier = (project, shots, { unit = project.unit, date = '', name = 'Earlier' } = {}) =>
  withEarlierSurvey(project, {
    ...atOnce(surveyOfFile)({ name, unit, points: pointsOf(shots) }, project),
    date,
  });

export const compared = (now, earlier, edit) =>
  evaluate(withEarlier(surveyed(now, edit), earlier)).comparisons[0];

const KINDS = { flange: 'flange', 'bottom edge': 'tank' };

/** Percentages of simulated pairs of surveys. Their shots carry running numbers only. */
export function measureRevisits(scenario, jobs, firstSeed) {
  const results = Array.from({ length: jobs }, (_, k) => {
    const { earlier, later, changes } = scenario.shoot(firstSeed + k);
    const kind = KINDS[scenario.kind];
    const { grid, objects } = compared(
      later,
      earlier,
      kind && ((project) => chooseKind(project, null, kind)),
    );
    const rings = objects.flatMap((each) => each.rings);
    const verdicts = objects.map((each) => verdictOf(each, rings.length));
    const [truth] = changes;
    const ring = changes.length === 1 ? rings[rings.length - 1] : undefined;
    const covers = (change, value) => change && Math.abs(change.size - value) <= change.size95;
    const off =
      ring?.shift &&
      sideways(subtract(ring.shift.vector, truth.centerAt(ring.now.fit.center.z)), truth.after.axis);
    const { lean } = objects[0];
    return {
      grid,
      isMatched: objects.filter((each) => each.rings.length > 0).length === changes.length,
      verdict: ['moved', 'changed', 'alongAxis'].find((each) => verdicts.includes(each)) ?? 'none',
      shift: off && Math.abs(off.x) <= ring.shift.along95(EAST) + 0.02 * length(off),
      radius: covers(ring?.radius, truth.radius),
      ovality: covers(ring?.ovality, truth.ovality),
      lean: ring && lean && Math.abs(lean.vector.y - truth.lean.y) <= lean.along95(NORTH),
    };
  });
  const percent = (holds, among = results) => (100 * among.filter(holds).length) / among.length;
  const covered = (name) =>
    percent(
      (each) => each[name],
      results.filter((each) => typeof each[name] === 'boolean'),
    );
  return {
    matched: percent(({ isMatched }) => isMatched),
    otherGrid: percent(({ grid }) => grid !== 'same'),
    ...Object.fromEntries(
      ['moved', 'changed', 'alongAxis'].map((name) => [name, percent(({ verdict }) => verdict === name)]),
    ),
    covered: Object.fromEntries(['shift', 'radius', 'ovality', 'lean'].map((name) => [name, covered(name)])),
  };
}

export const halvesOf = {
  'odd and even shots': (_, __, index) => index % 2 === 0,
  'upper and lower half': (point, center) => point.z > center.z,
  'east and west side': (point, center) => point.x > center.x,
};

/** `unmatched` where the halves were not compared. */
export const verdictsOfHalves = (objects, way) =>
  objects.map(({ points, center }) => {
    const [now, earlier] = [true, false].map((side) =>
      points.filter((point, i) => halvesOf[way](point, center, i) === side),
    );
    const [first] = compared(now, earlier).objects;
    return first.rings[0]?.shift ? verdictOf(first) : 'unmatched';
  });
