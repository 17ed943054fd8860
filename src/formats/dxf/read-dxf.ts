import { arcBetween } from '../../analysis/design-axis/plan-elements';
import { measuredStations, stationsAlong } from '../../analysis/design-axis/stations';
import { mapInSteps, type Steps } from '../../math/steps';
import { scale } from '../../math/vector';
import { FileUnit, type StatedUnit } from '../reading/file-unit';
import { looksLikeDegrees } from '../reading/looks-like-degrees';
import { askWhich, choosePart, withoutPoints } from '../reading/parts';
import { refuse, type Question, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords } from '../reading/records';
import { pointsOf } from './merge-marks';
import { readMarks, type Mark } from './read-marks';

/** By the value of `$INSUNITS`. */
const UNITS: Partial<Record<number, StatedUnit>> = {
  1: 'in',
  2: 'foot',
  4: 'mm',
  5: 'cm',
  6: 'm',
  7: 'km',
  21: 'usft',
};

const isCircle = ({ entity }: Mark): boolean => entity.type === 'CIRCLE';
const isOnLine = ({ entity }: Mark): boolean => entity.isLine;

/** Templates come set to inches or millimetres, and many who draw in metres never change that. */
function askAboutUnit(
  unit: StatedUnit | undefined,
  { assumedUnit, ignoreDrawingUnit }: ReadOptions,
): Question | null {
  if (!unit || ignoreDrawingUnit !== undefined || new FileUnit(assumedUnit).factor(unit) === 1) return null;
  const choices = [unit, assumedUnit ?? 'm'].map((text, at) => ({
    code: 'drawingUnit' as const,
    text,
    options: { ignoreDrawingUnit: at > 0 },
  }));
  return { code: 'drawingUnit', line: 0, text: '', firstIsLikely: true, choices };
}

function* axisOf(
  vertices: readonly Mark[],
  unit: StatedUnit | undefined,
  options: ReadOptions,
): Steps<Reading> {
  if (vertices.some(({ entity }) => entity !== vertices[0].entity)) return refuse('axisNotOneLine');
  if (!vertices.every(({ x, y, z, bulge }) => Number.isFinite(x + y + z + bulge))) return refuse('damaged');
  if (vertices.every(({ z }) => z === 0)) return refuse('alignmentNoProfile');
  const fileUnit = new FileUnit(options.assumedUnit);
  const places = vertices.map((vertex) => scale(vertex, unit ? fileUnit.adopt(unit) : 1));
  const [{ z }] = places;
  let stations = measuredStations(places);
  if (vertices.some(({ bulge }) => bulge !== 0)) {
    if (places.some((place) => place.z !== z)) return refuse('axisNotOneLine');
    // Seen from above, the arcs of a mirrored polyline turn the other way.
    const { side } = vertices[0].entity;
    const plan = places
      .slice(1)
      .map((end, at) => arcBetween(places[at], end, 4 * side * Math.atan(vertices[at].bulge)));
    const level = { from: 0, to: Infinity, curvature: 0, heightAt: () => z };
    const along = yield* stationsAlong(0, plan, [level], fileUnit.factor('m'));
    if (!along) return refuse('axisTooLong');
    stations = along;
  }
  const question = askAboutUnit(unit, options);
  return withoutPoints('dxf', {
    stations,
    question,
    axisOrder: 'eastFirst',
    unit: fileUnit.unit,
    notes: ['chainageFromZero'],
  });
}

/** DXF as text. A schedule takes the circles, an axis the line, and points all else; each falls back on what there is. */
export function* readDxf(text: string, options: ReadOptions): Steps<Reading> {
  const { purpose, layer } = options;
  const drawing = yield* readMarks(text, purpose === 'axis');
  if (!drawing) return refuse('damaged');
  const unit = options.ignoreDrawingUnit ? undefined : UNITS[drawing.unitCode];
  const { marks, captions } = drawing;
  if (marks.length === 0) return refuse('noPoints');
  if (looksLikeDegrees(marks)) return refuse('geographic');

  const offered = purpose === 'axis' && marks.some(isOnLine) ? marks.filter(isOnLine) : marks;
  const runs = offered.filter(({ entity }, at) => at === 0 || entity !== offered[at - 1].entity);
  const layers = [...new Set(runs.map(({ entity }) => entity.layer))];
  const isOneLayer = typeof layer === 'string' || purpose === 'axis';
  const choice = isOneLayer
    ? choosePart(
        'dxf',
        'layer',
        layers.map((name) => ({ name })),
        layer ?? undefined,
      )
    : null;
  if (choice && 'instead' in choice) return choice.instead;
  const isChosen = ({ entity }: Mark): boolean => !choice || entity.layer === choice.part.name;
  const chosen = choice ? offered.filter(isChosen) : offered;
  if (purpose === 'axis' && chosen.some(isOnLine)) return yield* axisOf(chosen, unit, options);

  const takesCircles = purpose === 'schedule' ? chosen.some(isCircle) : chosen.every(isCircle);
  const points = yield* pointsOf(
    marks,
    (mark) => isChosen(mark) && isCircle(mark) === takesCircles,
    captions,
  );
  const isFlat = points.every(({ z }) => z === 0);
  let factor = 1;
  const result = yield* readRecords(options, (pass) => {
    factor = unit ? pass.fileUnit.adopt(unit) : 1;
    pass.axisOrder = 'eastFirst';
    return mapInSteps(points, ({ x, y, z, label, line, entity }) =>
      pass.add(line, entity.type + ' ' + label, {
        label,
        east: x * factor,
        north: y * factor,
        height: isFlat ? null : z * factor,
        code: entity.layer,
      }),
    );
  });

  const whichLayer = askWhich('layer', layers);
  const aboutLayers: Question | null =
    layer === undefined && !choice && layers.length > 1
      ? {
          ...whichLayer,
          firstIsLikely: true,
          choices: [{ code: 'allLayers', options: { layer: null } }, ...whichLayer.choices],
        }
      : null;
  // The unit first, as a caller that cannot ask warns of one question only.
  const reading = { ...result.finish('dxf'), question: askAboutUnit(unit, options) ?? aboutLayers };
  if (!takesCircles) return reading;
  const diameters = new Map(points.map(({ line, diameter }) => [line, diameter && diameter * factor]));
  return { ...reading, diameters: reading.points.map(({ sourceLine }) => diameters.get(sourceLine) ?? null) };
}
