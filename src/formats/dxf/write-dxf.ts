import { Dxfier, DxfWriter, PolylineFlags, Units } from '@tarikjabiri/dxf';
import type { Circle } from '../../math/circle';
import { along, cross, dot, NORTH, normalize, UP, type Vec } from '../../math/vector';
import { BATCH, type Steps } from '../../math/steps';
import { fittedOnly } from '../../analysis/evaluate';
import { soundRings } from '../../analysis/lean';
import type { Project } from '../../project/project';
import { oneLine } from '../writing/cells';
import { pointsToSetOut, type Contents } from '../writing/scope';

// Each with its AutoCAD colour number.
const LAYERS = {
  FITTED_CIRCLES: 5,
  SETOUT_CIRCLES: 6,
  CENTRES: 5,
  MEASURED: 7,
  MEASURED_LABELS: 8,
  EXCLUDED: 1,
  SETOUT_POINTS: 6,
  SETOUT_LABELS: 6,
  AXIS: 3,
  DESIGN_AXIS: 4,
};
type Layer = keyof typeof LAYERS;

const US_SURVEY_FEET = 21 as Units;
const UNITS = { m: Units.Meters, mm: Units.Millimeters, ft: Units.Feet, usft: US_SURVEY_FEET };
const TEXT_HEIGHT_IN_RADII = 0.03;

/** A CIRCLE's centre is given in its own coordinate system, by DXF's arbitrary axis rule. */
function inObjectSystem({ center, normal }: Circle): Vec {
  const nearPlumb = Math.abs(normal.x) < 1 / 64 && Math.abs(normal.y) < 1 / 64;
  const xAxis = normalize(cross(nearPlumb ? NORTH : UP, normal));
  return { x: dot(center, xAxis), y: dot(center, cross(normal, xAxis)), z: dot(center, normal) };
}

/** CAD acts on `%%`, `%<`, `\U+` and `^` in a text, so each is written as its own escape. */
const asText = (label: string): string =>
  oneLine(label)
    .replace(/\^/g, '^ ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/%+<?/g, (run) => (run === '%' ? run : run.replace(/%/g, '%%%')));

/** The library writes a drawing in one go, so entities are taken out of it and written a batch at a time. */
function* drawnInSteps<Item>(
  dxf: DxfWriter,
  items: readonly Item[],
  draw: (item: Item) => void,
): Steps<string> {
  let written = '';
  for (let start = 0; start < items.length; start += BATCH) {
    items.slice(start, start + BATCH).forEach(draw);
    const tags = new Dxfier();
    for (const entity of dxf.modelSpace.entities.splice(0)) entity.dxfy(tags);
    if (tags.lines.length > 0) written += `${tags.stringify()}\n`;
    yield;
  }
  return written;
}

export function* writeDxf(project: Project, contents: Contents): Steps<string> {
  const dxf = new DxfWriter();
  dxf.setUnits(UNITS[project.unit]);
  for (const [name, colour] of Object.entries(LAYERS)) dxf.addLayer(name, colour);
  const rings = fittedOnly(contents.rings);
  const { cylinder } = contents;
  const ends = cylinder
    ? [
        cylinder.fit,
        { ...cylinder.fit, center: along(cylinder.fit.center, cylinder.fit.normal, cylinder.fit.length) },
      ]
    : [];
  const fitted: Circle[] = [...rings.map(({ fit }) => fit), ...ends];
  const height = TEXT_HEIGHT_IN_RADII * Math.min(...fitted.map(({ radius }) => radius));

  const circle = (each: Circle, layerName: Layer): void =>
    void dxf.addCircle(inObjectSystem(each), each.radius, { layerName, extrusion: each.normal });
  const path = (points: readonly Vec[], layerName: Layer): void => {
    if (points.length > 1)
      dxf.addPolyline3D(
        points.map(({ x, y, z }) => ({ point: { x, y, z } })),
        { layerName, flags: PolylineFlags.Polyline3D },
      );
  };
  const point = ({ x, y, z }: Vec, label: string, layerName: Layer, labelLayer = layerName): void => {
    dxf.addPoint(x, y, z, { layerName });
    if (label) dxf.addText({ x, y, z }, height, asText(label), { layerName: labelLayer });
  };

  const setOuts = [...rings, ...(cylinder ? [cylinder] : [])].map(({ setOut }) => setOut.circle);
  const measured =
    contents.rings.length > 0 ? contents.rings.flatMap(({ points }) => points) : project.points;
  const ofCylinder = cylinder && rings.length > 0 ? cylinder.setOut.points : [];
  const ringAxis =
    rings.length === 1
      ? [rings[0].fit.center, along(rings[0].fit.center, rings[0].fit.normal, rings[0].fit.radius)]
      : (rings.length > 1 ? soundRings(project) : []).map(({ fit }) => fit.center);
  const entities = [
    yield* drawnInSteps(dxf, fitted, (each) => circle(each, 'FITTED_CIRCLES')),
    yield* drawnInSteps(dxf, setOuts, (each) => circle(each, 'SETOUT_CIRCLES')),
    yield* drawnInSteps(dxf, rings, ({ fit, ring }) =>
      point(fit.center, project.rings.length > 1 ? `Ring ${ring.name}` : 'Centre', 'CENTRES'),
    ),
    yield* drawnInSteps(dxf, measured, (each) =>
      each.included
        ? point(each, each.label, 'MEASURED', 'MEASURED_LABELS')
        : point(each, each.label, 'EXCLUDED'),
    ),
    yield* drawnInSteps(dxf, [...pointsToSetOut(contents), ...ofCylinder], (each) =>
      point(each, each.label, 'SETOUT_POINTS', 'SETOUT_LABELS'),
    ),
    yield* drawnInSteps(dxf, [ringAxis, ends.map(({ center }) => center)], (axis) => path(axis, 'AXIS')),
    yield* drawnInSteps(dxf, [project.design.axis ?? []], (axis) => path(axis, 'DESIGN_AXIS')),
  ];
  // These stay in the drawing, and so set the view that it opens with.
  for (const { center } of setOuts) point(center, '', 'SETOUT_CIRCLES');
  return dxf.stringify().replace('\n2\nENTITIES\n', (start) => start + entities.join(''));
}
