import { cross, NORTH, normalize, UP, type Vec } from '../../math/vector';

/** The x and y axes of the coordinate system of a flat entity with this unit normal, by DXF's arbitrary axis rule. */
export function objectAxes(normal: Vec): [Vec, Vec] {
  const nearPlumb = Math.abs(normal.x) < 1 / 64 && Math.abs(normal.y) < 1 / 64;
  const xAxis = normalize(cross(nearPlumb ? NORTH : UP, normal));
  return [xAxis, cross(normal, xAxis)];
}
