import { Dxfier, DxfWriter, PolylineFlags, Units } from '@tarikjabiri/dxf';
import type { Circle } from '../../math/circle';
import { BATCH, type Steps } from '../../math/steps';
import { dot, type Vec } from '../../math/vector';
import type { NamedPoint } from '../../project/staking';
import type { LengthUnit } from '../../project/units';
import { oneLine } from '../writing/cells';
import { objectAxes } from './object-system';

/** One layer's share of a drawing. */
export interface Layer {
  readonly name: string;
  /** AutoCAD's number for it. */
  readonly colour: number;
  readonly circles?: readonly Circle[];
  readonly points?: readonly Vec[];
  readonly labels?: readonly NamedPoint[];
  readonly paths?: readonly (readonly Vec[])[];
}

const US_SURVEY_FEET = 21 as Units;
const UNITS = { m: Units.Meters, mm: Units.Millimeters, ft: Units.Feet, usft: US_SURVEY_FEET };
const VIEW_MARGIN = 1.2;

/** A CIRCLE's centre is given in its own coordinate system, by DXF's arbitrary axis rule. */
function inObjectSystem({ center, normal }: Circle): Vec {
  const [xAxis, yAxis] = objectAxes(normal);
  return { x: dot(center, xAxis), y: dot(center, yAxis), z: dot(center, normal) };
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

/** The drawing opens on these circles, in plan. */
function frame(dxf: DxfWriter, circles: readonly Circle[]): void {
  const [least, most] = [-1, 1].map((way) => {
    const edge = (axis: keyof Vec): number =>
      way * Math.max(...circles.map(({ center, radius }) => way * center[axis] + VIEW_MARGIN * radius));
    return { x: edge('x'), y: edge('y'), z: edge('z') };
  });
  dxf.setVariable('$EXTMIN', { 10: least.x, 20: least.y, 30: least.z });
  dxf.setVariable('$EXTMAX', { 10: most.x, 20: most.y, 30: most.z });
  // The library takes the view from the entities that it holds, so it is given a square's diagonal, which is not written.
  const half = Math.max(most.x - least.x, most.y - least.y) / 2;
  const [from, to] = [-half, half].map((step) => ({
    x: (least.x + most.x) / 2 + step,
    y: (least.y + most.y) / 2 + step,
    z: 0,
  }));
  dxf.addLine(from, to);
}

export function* drawing(
  layers: readonly Layer[],
  unit: LengthUnit,
  textHeight: number,
  framed: readonly Circle[],
): Steps<string> {
  const dxf = new DxfWriter();
  dxf.setUnits(UNITS[unit]);
  dxf.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
  let entities = '';
  for (const { name: layerName, colour, circles = [], points = [], labels = [], paths = [] } of layers) {
    dxf.addLayer(layerName, colour);
    entities += yield* drawnInSteps(dxf, circles, (each) =>
      dxf.addCircle(inObjectSystem(each), each.radius, { layerName, extrusion: each.normal }),
    );
    entities += yield* drawnInSteps(dxf, points, ({ x, y, z }) => dxf.addPoint(x, y, z, { layerName }));
    entities += yield* drawnInSteps(dxf, labels, ({ x, y, z, label }) =>
      dxf.addText({ x, y, z }, textHeight, asText(label), { layerName }),
    );
    entities += yield* drawnInSteps(dxf, paths, (path) =>
      dxf.addPolyline3D(
        path.map(({ x, y, z }) => ({ point: { x, y, z } })),
        { layerName, flags: PolylineFlags.Polyline3D },
      ),
    );
  }
  if (framed.length > 0) frame(dxf, framed);
  return dxf
    .stringify()
    .replace(/(\n2\nENTITIES\n)[^]*?(?=0\nENDSEC)/, (_, start: string) => start + entities);
}
