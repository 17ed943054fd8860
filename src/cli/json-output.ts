import { fittedOnly, setAsideIn, type ObjectResult, type RingResult } from '../analysis/evaluation';
import type { Lean } from '../analysis/lean';
import type { Subject } from '../analysis/subject';
import { objectName, shortName } from '../presentation/titles';
import { includedOf } from '../project/edit-points';
import { changeJson } from './change-json';
import { codeOf, labels, picked, ringJson, surfaceJson } from './ring-json';
import { isWithin, objectFiguresJson, pairJson } from './trade-json';

const leanJson = (lean: Lean, subject: Subject): object => ({
  ...picked(lean, 'shift', 'height', 'bearingDeg', 'perMille', 'shift95', 'bearing95Deg'),
  base: lean.between ? shortName(lean.between.base, subject) : undefined,
  top: lean.between ? shortName(lean.between.top, subject) : undefined,
});

function objectJson(whole: ObjectResult, subject: Subject, places: ReadonlyMap<RingResult, number>): object {
  const { object, rings, main, verdict, outline, lean, placement } = whole;
  return {
    name: objectName(whole),
    kind: object.kind,
    verdict: main ? codeOf(main) : verdict,
    rings: rings.flatMap((result) => places.get(result) ?? []),
    center: outline?.center,
    radius: outline?.radius,
    lean: lean && leanJson(lean, subject),
    ...objectFiguresJson(whole),
    scheduled: placement
      ? {
          name: placement.pile.name,
          ...picked(placement, 'dx', 'dy', 'distance'),
          within: isWithin(placement.mark),
        }
      : undefined,
  };
}

export function fitJson(subject: Subject, thresholdFactor: number): object {
  const { project, objects, object, schedule } = subject;
  const results = subject.isWhole ? objects.flatMap(({ rings }) => rings) : subject.rings;
  const rings = fittedOnly(results);
  const places = new Map(rings.map((result, place) => [result, place]));
  const shell = object?.shell?.ok ? object.shell : null;
  const aside = new Set(
    shell && subject.isWhole
      ? setAsideIn([shell])
      : [...setAsideIn(subject.rings), ...includedOf(subject.loose)],
  );
  const change = changeJson(subject);
  const piles = project.schedule?.piles ?? [];
  return {
    unit: project.unit,
    splitBy: project.grouping.basis,
    rings: rings.map((result) => ({
      name: shortName(result, subject),
      ...ringJson(project, result, thresholdFactor),
      change: change.of(result),
    })),
    failedRings: results.flatMap((result) =>
      result.ok || includedOf(result.points).length === 0
        ? []
        : { name: shortName(result, subject), code: result.failure },
    ),
    objects: objects
      .filter(({ outline }) => outline)
      .map((each) => ({ ...objectJson(each, subject, places), change: change.of(each) })),
    setAside: labels(aside.size > 0 ? project.survey.points.filter((point) => aside.has(point)) : []),
    lean: project.objects.length === 1 && object?.lean ? leanJson(object.lean, subject) : undefined,
    pair: subject.pair ? pairJson(subject.pair) : undefined,
    betterShape: object?.betterShape ?? undefined,
    ...(shell && {
      [shell.fit.shape]: { ...surfaceJson(project, shell, thresholdFactor), change: change.of(shell) },
    }),
    earlier: change.earlier,
    ...(schedule && {
      notSurveyed: schedule.notSurveyed.map(({ name }) => name),
      unsettled: objects.flatMap((each) => {
        const rows = schedule.questions.get(each.object.id);
        return rows ? { object: objectName(each), mayBe: rows.map((row) => piles[row].name) } : [];
      }),
    }),
  };
}
