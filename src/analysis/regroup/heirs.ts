import { MAX_POINTS, type Former, type SurveyPoint } from '../../project/project';

/** Point ids that the former rings, or the former objects, may hold between them. */
const MOST_REMEMBERED = 2 * MAX_POINTS;

export function commonest<Value>(values: readonly Value[]): { value: Value | undefined; count: number } {
  const counts = new Map<Value, number>();
  let best: ReturnType<typeof commonest<Value>> = { value: undefined, count: 0 };
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count > best.count) best = { value, count };
  }
  return best;
}

/** For each group, the earlier part that it mostly is, and most of. Points that lay on no ring have no say. */
export function heirsOf<Part>(
  groups: readonly (readonly SurveyPoint[])[],
  earlier: readonly Former<Part>[],
): (Part | undefined)[] {
  const groupOf = new Map<number, number>();
  groups.forEach((points, group) => points.forEach(({ id }) => groupOf.set(id, group)));
  const sizes = groups.map((points) => points.filter(({ ring }) => ring !== null).length);
  const heirs = groups.map((): { part?: Part; share: number } => ({ share: 0.5 }));
  for (const { part, pointIds } of earlier) {
    const placed = pointIds.map((id) => groupOf.get(id)).filter((group) => group !== undefined);
    const { value: group, count } = commonest(placed);
    if (group === undefined) continue;
    const share = count / Math.max(placed.length, sizes[group]);
    if (share > heirs[group].share) heirs[group] = { part, share };
  }
  return heirs.map(({ part }) => part);
}

/** The latest of the parts that are gone and hold something of the user's. */
export function worthRemembering<Part extends { readonly id: number }>(
  earlier: readonly Former<Part>[],
  present: readonly Part[],
  isTouched: (part: Part) => boolean,
): Former<Part>[] {
  const ids = new Set(present.map(({ id }) => id));
  let held = 0;
  return earlier.filter(
    ({ part, pointIds }) =>
      !ids.has(part.id) &&
      isTouched(part) &&
      pointIds.length > 0 &&
      (held += pointIds.length) <= MOST_REMEMBERED,
  );
}
