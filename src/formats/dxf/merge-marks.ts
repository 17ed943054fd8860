import { mapInSteps, type Steps } from '../../math/steps';
import { labelPlaces } from './read-labels';
import type { Caption, Mark } from './read-marks';

/** A place is known by the first mark that stands there. */
function placeOf(mark: Mark, places: Map<number | string, Mark>): Mark {
  const { x, y, z } = mark;
  let key: number | string = x + Math.SQRT2 * y + Math.PI * z;
  if (!Number.isFinite(key)) return mark;
  let first = places.get(key);
  // Text is the slower key, so it is kept for the rare places whose sums are the same.
  if (first && (first.x !== x || first.y !== y || first.z !== z))
    first = places.get((key = `${x} ${y} ${z}`));
  if (!first) places.set(key, mark);
  return first ?? mark;
}

/** A point, its symbol and the lines through it are one point. Texts are matched on every layer, chosen or not. */
export function* pointsOf(
  marks: readonly Mark[],
  isWanted: (mark: Mark) => boolean,
  captions: readonly Caption[],
): Steps<Mark[]> {
  const places = new Map<number | string, Mark>();
  const named: Mark[] = [];
  const pointAt = Array<Mark | undefined>(marks.length);
  const points: Mark[] = [];
  const withOtherCircles: Mark[] = [];
  yield* mapInSteps(marks, (mark) => {
    const place = placeOf(mark, places);
    const isPoint = isWanted(mark);
    place.label ||= mark.label;
    place.diameter ??= mark.diameter;
    if (place.number < 0 && (isPoint || !mark.entity.isLine)) place.number = named.push(place) - 1;
    if (!isPoint) return;
    const point = pointAt[(mark.number = place.number)];
    if (!point) points.push((pointAt[mark.number] = mark));
    else if (point.diameter !== mark.diameter) withOtherCircles.push(point);
  });
  yield* labelPlaces(named, captions);
  points.forEach((point) => (point.label = named[point.number].label));
  // Of circles about one centre, nothing says which is the pile.
  for (const point of withOtherCircles) point.diameter = null;
  return points;
}
