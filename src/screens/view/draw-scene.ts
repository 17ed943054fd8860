import {
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';
import { project, type Camera, type Viewport } from '../../presentation/scene/camera';
import { placeLabels } from '../../presentation/scene/label-layout';
import type { Batch, Scene } from '../../presentation/scene/scene';
import { thinOut } from '../../presentation/scene/thin-out';
import type { Colors } from '../../ui/theme';
import { drawPoints } from './draw-points';
import { drawSystemText } from './draw-system-text';

/** All that a frame needs besides the camera. */
export interface Stage {
  readonly layers: Scene['layers'];
  readonly labels: Scene['labels'] | null;
  readonly selection: Batch | null;
  readonly axisNames: readonly string[];
  readonly viewport: Viewport;
  readonly colors: Colors;
  readonly font: SkFont | null;
}

const TRIAD = { size: 96, arm: 26 };

function drawTriad(
  canvas: SkCanvas,
  paint: SkPaint,
  camera: Camera,
  { axisNames, viewport, font }: Stage,
): void {
  'worklet';
  const tips = new Float32Array(6);
  const corner = { ...camera, zoom: 1, panX: 0, panY: viewport.height - TRIAD.size };
  project(new Float32Array([1, 0, 0, 0, 1, 0, 0, 0, 1]), tips, corner, {
    width: TRIAD.size,
    height: TRIAD.size,
    unit: TRIAD.arm,
  });
  const x = TRIAD.size / 2;
  const y = viewport.height - TRIAD.size / 2;
  paint.setStrokeWidth(1.5);
  for (let axis = 0; axis < 3; axis++) {
    const dx = tips[2 * axis] - x;
    const dy = tips[2 * axis + 1] - y;
    canvas.drawLine(x, y, x + dx, y + dy, paint);
    if (font && Math.hypot(dx, dy) > 5)
      canvas.drawText(axisNames[axis], x + 1.35 * dx - 4, y + 1.35 * dy + 4, paint, font);
  }
}

export function drawScene(canvas: SkCanvas, camera: Camera, stage: Stage): void {
  'worklet';
  const { layers, labels, selection, viewport, colors, font } = stage;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  for (const { positions, screen, shape, ink, width } of layers) {
    project(positions, screen, camera, viewport);
    paint.setColor(Skia.Color(colors[ink]));
    paint.setStrokeWidth(width);
    paint.setStrokeCap(shape === 'dots' ? StrokeCap.Round : StrokeCap.Square);
    const areSegments = shape === 'segments';
    drawPoints(canvas, areSegments ? PointMode.Lines : PointMode.Points, thinOut(screen, areSegments), paint);
  }
  if (selection) {
    project(selection.positions, selection.screen, camera, viewport);
    paint.setColor(Skia.Color(colors.tint));
    paint.setStrokeWidth(2.5);
    canvas.drawCircle(selection.screen[0], selection.screen[1], 15, paint);
  }
  paint.setStyle(PaintStyle.Fill);
  paint.setColor(Skia.Color(colors.secondary));
  if (labels && font) {
    project(labels.positions, labels.screen, camera, viewport);
    const style = { color: colors.secondary, size: font.getSize() };
    placeLabels(labels.texts, labels.screen, viewport, (text, x, y) => {
      // The app's own font is the quicker way, but is sure to have Latin letters only.
      if (/[^\u0020-\u017f]/.test(text)) drawSystemText(canvas, text, x, y, style);
      else canvas.drawText(text, x, y, paint, font);
    });
  }
  drawTriad(canvas, paint, camera, stage);
  paint.dispose();
}
