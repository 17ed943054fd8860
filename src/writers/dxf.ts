import { DxfWriter, Units } from '@tarikjabiri/dxf';
import type { Circle } from '../geometry/circle';
import { along, cross, dot, NORTH, normalize, UP, type Vec } from '../geometry/vector';
import { fittedOnly } from '../survey/evaluate';
import { soundRings } from '../survey/lean';
import type { Project } from '../survey/project';
import { oneLine } from './cells';
import { pointsToSetOut, type Contents } from './scope';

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

export function writeDxf(project: Project, contents: Contents): string {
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
        { layerName },
      );
  };
  const point = ({ x, y, z }: Vec, label: string, layerName: Layer, labelLayer = layerName): void => {
    dxf.addPoint(x, y, z, { layerName });
    if (label) dxf.addText({ x, y, z }, height, asText(label), { layerName: labelLayer });
  };

  for (const each of fitted) circle(each, 'FITTED_CIRCLES');
  for (const { setOut } of [...rings, ...(cylinder ? [cylinder] : [])]) {
    circle(setOut.circle, 'SETOUT_CIRCLES');
    point(setOut.circle.center, '', 'SETOUT_CIRCLES');
  }
  for (const { fit, ring } of rings)
    point(fit.center, project.rings.length > 1 ? `Ring ${ring.name}` : 'Centre', 'CENTRES');
  for (const each of contents.rings.length > 0
    ? contents.rings.flatMap(({ points }) => points)
    : project.points) {
    if (each.included) point(each, each.label, 'MEASURED', 'MEASURED_LABELS');
    else point(each, each.label, 'EXCLUDED');
  }
  const ofCylinder = cylinder && rings.length > 0 ? cylinder.setOut.points : [];
  for (const each of [...pointsToSetOut(contents), ...ofCylinder])
    point(each, each.label, 'SETOUT_POINTS', 'SETOUT_LABELS');
  if (rings.length === 1)
    path([rings[0].fit.center, along(rings[0].fit.center, rings[0].fit.normal, rings[0].fit.radius)], 'AXIS');
  if (rings.length > 1)
    path(
      soundRings(project).map(({ fit }) => fit.center),
      'AXIS',
    );
  path(
    ends.map(({ center }) => center),
    'AXIS',
  );
  path(project.design.axis ?? [], 'DESIGN_AXIS');
  return dxf.stringify();
}
