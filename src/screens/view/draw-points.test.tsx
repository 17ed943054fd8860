import { PaintStyle, PointMode, Skia, StrokeCap } from '@shopify/react-native-skia';
import { drawPoints } from './draw-points';

function pixelsOf(draw) {
  const surface = Skia.Surface.Make(32, 32);
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeWidth(5);
  draw(surface.getCanvas(), paint);
  surface.getCanvas().drawLine(0, 30, 32, 30, paint);
  return surface.makeImageSnapshot().readPixels();
}

it.each([PointMode.Points, PointMode.Lines])(
  'draws in mode %d as Skia does, and leaves the canvas as it was',
  (mode) => {
    const ours = pixelsOf((canvas, paint) =>
      drawPoints(canvas, mode, Float32Array.of(6.25, 7.5, 24.75, 16), paint),
    );
    const direct = pixelsOf((canvas, paint) =>
      canvas.drawPoints(
        mode,
        [
          { x: 6.25, y: 7.5 },
          { x: 24.75, y: 16 },
        ],
        paint,
      ),
    );
    expect(direct[4 * (32 * 7 + 6) + 3]).toBe(255);
    expect(Math.max(...ours.map((value, i) => Math.abs(value - direct[i])))).toBeLessThan(16);
  },
);
