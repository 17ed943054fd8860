import type { PointMode, SkCanvas, SkPaint } from '@shopify/react-native-skia';

type Pool = Map<number, { x: number; y: number }[]>;
const MOST_POOLED = 32;
/** Hermes allocates for each fraction stored in an object, so points are whole steps on a canvas scaled down. */
const STEPS_A_PIXEL = 16;

/** Native Skia takes objects; they are kept on the drawing thread and filled again for each frame. */
export function drawPoints(canvas: SkCanvas, mode: PointMode, screen: Float32Array, paint: SkPaint): void {
  'worklet';
  const runtime = globalThis as { scenePointPool?: Pool };
  if (!runtime.scenePointPool || runtime.scenePointPool.size > MOST_POOLED)
    runtime.scenePointPool = new Map();
  const count = screen.length / 2;
  // By the size of the whole layer, since the number that is drawn of it changes with every frame.
  const points = runtime.scenePointPool.get(screen.buffer.byteLength) ?? [];
  runtime.scenePointPool.set(screen.buffer.byteLength, points);
  while (points.length < count) points.push({ x: 0, y: 0 });
  points.length = count;
  const { round } = Math;
  for (let i = 0; i < count; i++) {
    points[i].x = round(screen[2 * i] * STEPS_A_PIXEL);
    points[i].y = round(screen[2 * i + 1] * STEPS_A_PIXEL);
  }
  const width = paint.getStrokeWidth();
  canvas.save();
  canvas.scale(1 / STEPS_A_PIXEL, 1 / STEPS_A_PIXEL);
  paint.setStrokeWidth(width * STEPS_A_PIXEL);
  canvas.drawPoints(mode, points, paint);
  paint.setStrokeWidth(width);
  canvas.restore();
}
