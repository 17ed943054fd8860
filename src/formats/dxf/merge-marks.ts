import { mapInSteps, type Steps } from '../../math/steps';
import { labelPlaces, type Place } from './read-labels';
import type { Caption, Mark } from './read-marks';

interface MarkedPlace extends Place {
  /** The first of its marks that is wanted. */
  point: Mark | null;
}

/** A point, its symbol and the lines through it are one point. Texts are matched on every layer, chosen or not. */
export function* pointsOf(
  marks: readonly Mark[],
  isWanted: (mark: Mark) => boolean,
  captions: readonly Caption[],
): Steps<Mark[]> {
  const places = new Map<number | string, MarkedPlace>();
  function placeOf({ x, y, z }: Mark): MarkedPlace {
    const sum = x + Math.SQRT2 * y + Math.PI * z;
    let key: number | string = sum;
    let place = places.get(key);
    // Text is the slower key, so it is kept for the rare places whose sums are the same.
    if (place && (place.x !== x || place.y !== y || place.z !== z))
      place = places.get((key = `${x} ${y} ${z}`));
    if (place) return place;
    place = { label: '', diameter: null, uses: 0, gap: 0, point: null, number: -1, x, y, z };
    if (Number.isFinite(sum)) places.set(key, place);
    return place;
  }

  const named: MarkedPlace[] = [];
  const points: Mark[] = [];
  yield* mapInSteps(marks, (mark) => {
    const place = placeOf(mark);
    const isPoint = isWanted(mark);
    place.label ||= mark.label;
    place.diameter ??= mark.diameter;
    if (place.number < 0 && (isPoint || !mark.entity.isLine)) place.number = named.push(place) - 1;
    if (!isPoint) return;
    if (!place.point) points.push((place.point = mark));
    // Of circles about one centre, nothing says which is the pile.
    else if (place.point.diameter !== mark.diameter) place.point.diameter = null;
  });
  yield* labelPlaces(named, captions);
  named.forEach(({ point, label }) => point && (point.label = label));
  return points;
}
