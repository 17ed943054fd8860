const ROW_HEIGHT = 15;
const CHARACTER_WIDTH = 7.5;
/** From this code on, characters are square, as in Chinese and Japanese. */
const FIRST_WIDE = 0x2e80;
const WIDE_WIDTH = 12;
const MOST_LABELS = 60;

function widthOf(text: string): number {
  'worklet';
  let width = 0;
  for (let i = 0; i < text.length; i++)
    width += text.charCodeAt(i) < FIRST_WIDE ? CHARACTER_WIDTH : WIDE_WIDTH;
  return width;
}

/** Calls `draw` for each label, in order of importance, that is on screen and clear of those before it. */
export function placeLabels(
  texts: readonly string[],
  screen: Float32Array,
  size: { readonly width: number; readonly height: number },
  draw: (text: string, x: number, y: number) => void,
): void {
  'worklet';
  const boxes: number[] = [];
  for (let i = 0; i < texts.length && boxes.length < 3 * MOST_LABELS; i++) {
    const width = widthOf(texts[i]);
    const y = screen[2 * i + 1] - 7;
    if (screen[2 * i] < 0 || screen[2 * i] > size.width || y < ROW_HEIGHT || y > size.height) continue;
    const x = Math.min(screen[2 * i] + 7, size.width - width);
    let clear = true;
    for (let k = 0; k < boxes.length && clear; k += 3) {
      clear = Math.abs(boxes[k + 1] - y) >= ROW_HEIGHT || x > boxes[k] + boxes[k + 2] || x + width < boxes[k];
    }
    if (!clear) continue;
    boxes.push(x, y, width);
    draw(texts[i], x, y);
  }
}
