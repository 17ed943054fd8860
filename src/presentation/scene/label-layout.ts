const ROW_HEIGHT = 15;
const CHARACTER_WIDTH = 7.5;
const MOST_LABELS = 60;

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
    const width = texts[i].length * CHARACTER_WIDTH;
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
