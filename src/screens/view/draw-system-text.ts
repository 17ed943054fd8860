import { Skia, type SkCanvas, type SkParagraph } from '@shopify/react-native-skia';
import { keptLabel, type LabelStyle } from './kept-label';

const NO_WRAP = 10_000;

/** A paragraph, unlike plain text, takes each character from whichever of the phone's fonts has it. */
export function drawSystemText(
  canvas: SkCanvas,
  text: string,
  x: number,
  y: number,
  style: LabelStyle,
): void {
  'worklet';
  const paragraph = keptLabel(text, style, (): SkParagraph => {
    const made = Skia.ParagraphBuilder.Make()
      .pushStyle({ color: Skia.Color(style.color), fontSize: style.size })
      .addText(text)
      .build();
    made.layout(NO_WRAP);
    return made;
  });
  paragraph.paint(canvas, x, y - style.size);
}
