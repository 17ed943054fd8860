import type { PointMode, SkCanvas, SkPaint } from '@shopify/react-native-skia';

type Pool = Map<number, { x: number; y: number }[]>;
const MOST_POOLED = 32;

/** Native Skia takes objects; they are kept on the drawing thread and filled again for each frame. */
export function drawPoints(canvas: SkCanvas, mode: PointMode, screen: Float32Array, paint: SkPaint): void {
  'worklet';
  const runtime = globalThis as { scenePointPool?: Pool };
  if (!runtime.scenePointPool || runtime.scenePointPool.size > MOST_POOLED)
    runtime.scenePointPool = new Map();
  const count = screen.length / 2;
  const points = runtime.scenePointPool.get(count) ?? Array.from({ length: count }, () => ({ x: 0, y: 0 }));
  runtime.scenePointPool.set(count, points);
  for (let i = 0; i < count; i++) {
    points[i].x = screen[2 * i];
    points[i].y = screen[2 * i + 1];
  }
  canvas.drawPoints(mode, points, paint);
}
