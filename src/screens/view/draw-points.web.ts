import type { PointMode, SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Canvas, CanvasKit, Paint } from 'canvaskit-wasm';

/** Goes to CanvasKit itself, which takes the flat array; Skia's wrapper would make an array of each point. */
export function drawPoints(canvas: SkCanvas, mode: PointMode, screen: Float32Array, paint: SkPaint): void {
  const { ref, CanvasKit: kit } = canvas as SkCanvas & { ref: Canvas; CanvasKit: CanvasKit };
  ref.drawPoints(
    [kit.PointMode.Points, kit.PointMode.Lines][mode],
    screen,
    (paint as SkPaint & { ref: Paint }).ref,
  );
}
