import { GRID } from '../../test/accuracy/shots';
import { objectWith, recompute, scheduleOf } from '../../test/arrangements';
import { shotsText } from '../../test/jobs';
import { pileGroup, pilesAt, scheduled } from '../../test/piles';
import { firstObject, headline } from '../../test/results';
import { projectFromText } from '../../test/simulate';
import { pileField } from '../../test/simulator/sites';
import { along, distance } from '../math/vector';
import { swapPlan } from '../project/axis-order';
import { convertUnit } from '../project/convert';
import { editObjects, withSchedule } from '../project/edit-objects';
import { renameColumns } from '../project/rename-columns';
import { evaluate } from './evaluate';

const ROW = [
  ['P1', 0, 0],
  ['P2', 1.8, 0],
  ['P3', 3.6, 0],
];

/** For each pile its row, or the rows that it is asked about, or null. */
function matches(project) {
  const { objects, schedule } = evaluate(project);
  return objects.map(
    ({ object, placement }) =>
      placement?.pile.name ??
      schedule.questions.get(object.id)?.map((row) => project.schedule.piles[row].name) ??
      null,
  );
}
const notSurveyed = (project) => evaluate(project).schedule.notSurveyed.map(({ name }) => name);
const answered = (project, pile, scheduleRow) =>
  editObjects(project, project.objects[pile].id, () => ({ scheduleRow }));
const offBy = (dx, dy, digits = 5) => ({
  dx: expect.closeTo(dx, digits),
  dy: expect.closeTo(dy, digits),
  distance: expect.closeTo(Math.hypot(dx, dy), digits),
});
const placements = (project) => evaluate(project).objects.map(({ placement }) => placement);

it('matches by position, gives as built less design, and lists what was not surveyed', () => {
  const project = scheduled(
    pilesAt(
      [
        { x: 3.54, y: 0.08 },
        { x: 0.03, y: -0.04 },
        { x: 9, y: 9 },
      ],
      { design: { positionTolerance: 0.075 } },
    ),
    ROW,
  );
  expect([matches(project), notSurveyed(project)]).toEqual([['P3', 'P1', null], ['P2']]);
  expect(placements(project)).toMatchObject([
    { ...offBy(-0.06, 0.08), mark: 'outside' },
    { ...offBy(0.03, -0.04), mark: 'within' },
    null,
  ]);
  expect(evaluate(project).objects.map(({ isOutside }) => isOutside)).toEqual([true, false, false]);
});

it('matches by name in any case and spacing, however far off and before any position', () => {
  const project = scheduled(
    pilesAt([
      { x: 0, y: 2.5, name: 'p 1' },
      { x: 2.75, y: 0, name: 'P2' },
    ]),
    ROW,
  );
  expect(matches(project)).toEqual(['P1', 'P2']);
  expect(placements(project)).toMatchObject([offBy(0, 2.5), offBy(0.95, 0)]);
});

it("takes the app's own numbers for no names", () => {
  const project = pilesAt([
    { x: 0, y: 0 },
    { x: 20, y: 0 },
  ]);
  const [first, second] = project.objects.map(({ name }) => name);
  expect(
    matches(
      scheduled(project, [
        [second, 0, 0],
        [first, 40, 0],
      ]),
    ),
  ).toEqual([second, null]);
});

describe('asks', () => {
  it('about a pile between two rows, and takes the answer', () => {
    const project = scheduled(
      pilesAt([
        { x: 0.85, y: 0 },
        { x: 3.6, y: 0 },
      ]),
      ROW,
    );
    expect([matches(project), notSurveyed(project)]).toEqual([[['P1', 'P2'], 'P3'], []]);
    expect(headline(project).carried[0].remedies.map(({ row }) => row)).toEqual([0, 1, 'none']);
    expect(placements(recompute(answered(project, 0, 1)))[0]).toMatchObject(offBy(-0.95, 0));
    expect(notSurveyed(answered(project, 0, 'none'))).toEqual(['P1', 'P2']);
  });

  it('about a rival row that is itself just out of reach', () => {
    expect(
      matches(
        scheduled(pilesAt([{ x: 0.98, y: 0 }]), [
          ['P1', 0, 0],
          ['P2', 2, 0],
        ]),
      ),
    ).toEqual([['P1', 'P2']]);
  });

  it('about two piles at one row', () => {
    const project = scheduled(
      pilesAt([
        { x: 0, y: 0.4 },
        { x: 0, y: -0.4 },
      ]),
      ROW,
    );
    expect(matches(project)).toEqual([['P1'], ['P1']]);
    expect(matches(answered(project, 1, 0))).toEqual([null, 'P1']);
  });

  it("about two piles that bear each other's names", () => {
    const project = scheduled(
      pilesAt([
        { x: 0, y: 0, name: 'P2' },
        { x: 1.8, y: 0, name: 'P1' },
      ]),
      ROW,
    );
    expect(matches(project)).toEqual([
      ['P2', 'P1'],
      ['P1', 'P2'],
    ]);
    expect(matches(answered(project, 0, 0))).toEqual(['P1', 'P2']);
  });

  it("about a neighbour's name where piles touch", () => {
    const project = pilesAt([{ x: 0.01, y: 0, name: 'P2' }]);
    expect(
      matches(
        scheduled(project, [
          ['P1', 0, 0],
          ['P2', 0.75, 0],
        ]),
      ),
    ).toEqual([['P2', 'P1']]);
  });

  it('anew for another schedule', () => {
    const project = answered(scheduled(pilesAt([{ x: 0, y: 0 }]), ROW), 0, 2);
    expect([project, scheduled(project, ROW)].map(matches)).toEqual([['P3'], ['P1']]);
  });
});

it('names a schedule with east and north swapped, and compares nothing with it', () => {
  const project = scheduled(pilesAt(ROW.map(([name, x, y]) => ({ name, x, y }))), ROW);
  const swapped = withSchedule(project, { statesOrder: true, piles: project.schedule.piles.map(swapPlan) });
  expect([project, swapped].map((each) => evaluate(each).schedule.isSwapped)).toEqual([false, true]);
  expect(matches(swapped)).toEqual([null, null, null]);
  expect(headline(swapped).carried[0]).toMatchObject({ tone: 'danger', remedies: [{ act: 'swapSchedule' }] });
});

describe('a raked pile', () => {
  const raked = { x: 0, y: 0, levels: [0, 1], rake: [0.2, -0.1] };

  it.each([
    [-0.5, -0.1, 0.05, true],
    [2, 0.4, -0.2, true],
    [null, 0.2, -0.1, false],
  ])('with a cut-off of %p is off by %d, %d', (cutOff, dx, dy, isAtCutOff) => {
    const { placement, outline, lean } = firstObject(scheduled(pilesAt([raked]), [['P1', 0, 0, cutOff]]));
    expect(placement).toMatchObject({ ...offBy(dx, dy, 3), isAtCutOff });
    expect(outline.center.z - GRID.z).toBeCloseTo(cutOff ?? 1, 3);
    expect([lean.perMille, lean.bearingDeg]).toEqual([expect.closeTo(223.6, 0), expect.closeTo(116.57, 1)]);
  });

  it('is not carried to a cut-off on another height datum', () => {
    const { placement } = firstObject(scheduled(pilesAt([raked]), [['P1', 0, 0, -100]]));
    expect(placement).toMatchObject({ ...offBy(0.2, -0.1, 3), isAtCutOff: false, isOffDatum: true });
  });

  it('is less sure the farther it is carried', () => {
    const [near, far] = [0, -3].map(
      (cutOff) => firstObject(scheduled(pilesAt([raked]), [['P1', 0, 0, cutOff]])).placement.carry95,
    );
    expect(far / near).toBeCloseTo(4, 1);
  });

  it('is matched where it reaches its cut-off, not by the row under its top', () => {
    const project = pilesAt([{ x: 0.02, y: 0, levels: [6, 7], rake: [0.25, 0] }]);
    expect(
      placements(
        scheduled(
          project,
          ROW.map((row) => [...row, 0]),
        ),
      ),
    ).toMatchObject([{ pile: { name: 'P1' }, ...offBy(0.02, 0, 2) }]);
  });
});

it('gives the same places in another unit', () => {
  expect(placements(convertUnit(pileGroup(), 'mm'))).toMatchObject([
    { ...offBy(30, -40, 1), mark: 'within' },
    { ...offBy(0, 100, 0), mark: 'outside' },
    null,
  ]);
});

it('swaps a schedule that states no order together with the points', () => {
  const project = pileGroup();
  const unstated = { ...project, schedule: { ...project.schedule, statesOrder: false } };
  expect(placements(renameColumns(unstated, 'northFirst'))[0]).toMatchObject(offBy(-0.04, 0.03));
  expect(evaluate(renameColumns(project, 'northFirst')).schedule.isSwapped).toBe(true);
});

it.each([1, 2])('places 200 simulated piles as their truth has it: seed %d', (seed) => {
  const site = pileField(seed, 200);
  const project = withSchedule(projectFromText(shotsText(site.shots)), scheduleOf(site));
  const { objects, schedule } = evaluate(project);
  const errors = site.objects.map(({ rings, sections: [{ center, axis }] }) => {
    const atCutOff = along(center, axis, (site.schedule[0].z - center.z) / axis.z);
    const [row] = site.schedule.toSorted((a, b) => distance(a, atCutOff) - distance(b, atCutOff));
    const { placement } = objects[project.objects.indexOf(objectWith(project, rings[0][0]))];
    expect(placement.pile.name).toBe(row.name);
    return Math.hypot(placement.dx - (atCutOff.x - row.x), placement.dy - (atCutOff.y - row.y));
  });
  expect(Math.max(...errors)).toBeLessThan(0.02);
  expect(schedule.notSurveyed).toHaveLength(200 - site.objects.length);
});
