import { scaleLinear } from 'd3-scale';
import type { Vec } from '../../math/vector';

export interface Camera {
  /** The bearing looked along, and the angle looked down by, in radians. */
  readonly yaw: number;
  readonly pitch: number;
  readonly zoom: number;
  readonly panX: number;
  readonly panY: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
  /** Pixels for the scene's radius of 1, the same across and down. */
  readonly unit: number;
}

const EYE_DISTANCE = 8;
const RADIANS_A_PIXEL = 0.008;
const ZOOM_RANGE = [0.02, 400];

export const lookingAlong = (yaw: number, pitch: number): Camera => ({
  yaw,
  pitch,
  zoom: 1,
  panX: 0,
  panY: 0,
});

/** Looks against a normal; straight down, north is up. */
export const facing = ({ x, y, z }: Vec): Camera =>
  lookingAlong(Math.hypot(x, y) < 0.05 ? 0 : Math.atan2(-x, -y), Math.asin(Math.max(-1, Math.min(1, z))));

export function fitViewport(width: number, height: number): Viewport {
  const toPixels = scaleLinear([-1, 1], [0, 0.86 * Math.min(width, height)]);
  return { width, height, unit: toPixels(1) - toPixels(0) };
}

export function turned(camera: Camera, dx: number, dy: number): Camera {
  'worklet';
  const pitch = Math.max(-Math.PI / 2, Math.min(Math.PI / 2, camera.pitch + dy * RADIANS_A_PIXEL));
  return { ...camera, yaw: camera.yaw + dx * RADIANS_A_PIXEL, pitch };
}

/** Zooms about a place on the screen, which stays under the fingers. */
export function zoomed(camera: Camera, viewport: Viewport, factor: number, x: number, y: number): Camera {
  'worklet';
  const zoom = Math.max(ZOOM_RANGE[0], Math.min(ZOOM_RANGE[1], camera.zoom * factor));
  const applied = zoom / camera.zoom;
  const fromX = x - viewport.width / 2;
  const fromY = y - viewport.height / 2;
  return {
    ...camera,
    zoom,
    panX: fromX + (camera.panX - fromX) * applied,
    panY: fromY + (camera.panY - fromY) * applied,
  };
}

/** Writes the screen x and y of each x, y, z in `positions` into `screen`, in perspective, allocating nothing. */
export function project(
  positions: Float32Array,
  screen: Float32Array,
  camera: Camera,
  viewport: Viewport,
): void {
  'worklet';
  const sinYaw = Math.sin(camera.yaw);
  const cosYaw = Math.cos(camera.yaw);
  const sinPitch = Math.sin(camera.pitch);
  const cosPitch = Math.cos(camera.pitch);
  const eye = EYE_DISTANCE;
  const size = viewport.unit * camera.zoom * eye;
  const middleX = viewport.width / 2 + camera.panX;
  const middleY = viewport.height / 2 + camera.panY;
  for (let from = 0, to = 0, end = positions.length; from < end; from += 3, to += 2) {
    const x = positions[from];
    const y = positions[from + 1];
    const z = positions[from + 2];
    const ahead = x * sinYaw + y * cosYaw;
    const depth = eye + ahead * cosPitch - z * sinPitch;
    // A far stray behind the eye must not come back mirrored.
    const perspective = size / (depth > 1 ? depth : 1);
    screen[to] = middleX + (x * cosYaw - y * sinYaw) * perspective;
    screen[to + 1] = middleY - (ahead * sinPitch + z * cosPitch) * perspective;
  }
}

const PICK_RADIUS = 24;

/** The index of the position nearest to a tap, or -1 if none is within reach. */
export function pickNearest(
  positions: Float32Array,
  camera: Camera,
  viewport: Viewport,
  x: number,
  y: number,
): number {
  const screen = new Float32Array((2 * positions.length) / 3);
  project(positions, screen, camera, viewport);
  let nearest = -1;
  let least = PICK_RADIUS;
  for (let i = 0; 2 * i < screen.length; i++) {
    const gap = Math.hypot(screen[2 * i] - x, screen[2 * i + 1] - y);
    // Where points coincide on screen, the earlier one, which is the measured one, wins.
    if (nearest < 0 ? gap <= least : gap < least - 1) [nearest, least] = [i, gap];
  }
  return nearest;
}
