import { AlphaType, ColorType, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { keptLabel, type LabelStyle } from './kept-label';

const LINE_EMS = 1.5;
const BASELINE_EMS = 1.1;

function pictureOf(text: string, { color, size }: LabelStyle): SkImage | null {
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!context) return null;
  const font = `500 ${size}px system-ui, sans-serif`;
  context.font = font;
  const box = { width: Math.ceil(context.measureText(text).width) + 1, height: Math.ceil(LINE_EMS * size) };
  // Sizing a canvas resets its font.
  Object.assign(context.canvas, box);
  Object.assign(context, { font, fillStyle: color }).fillText(text, 0, BASELINE_EMS * size);
  const pixels = new Uint8Array(context.getImageData(0, 0, box.width, box.height).data.buffer);
  const format = { ...box, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), 4 * box.width);
}

/** Skia cannot reach a browser's fonts, so the browser draws the text and Skia places the picture. */
export function drawSystemText(
  canvas: SkCanvas,
  text: string,
  x: number,
  y: number,
  style: LabelStyle,
): void {
  const sharp = { ...style, size: style.size * devicePixelRatio };
  const image = keptLabel(text, sharp, () => pictureOf(text, sharp));
  if (!image) return;
  canvas.save();
  canvas.translate(x, y - BASELINE_EMS * style.size);
  canvas.scale(1 / devicePixelRatio, 1 / devicePixelRatio);
  canvas.drawImage(image, 0, 0);
  canvas.restore();
}
