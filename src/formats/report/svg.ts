import { LIGHT_INKS as INKS } from '../../presentation/light-inks';
import { CAPTION_SIZE, PLOT_WIDTH, type Plot } from '../../presentation/plots/plot';
import { escaped } from './markup';

export function plotToSvg({ title, height, strokes, captions }: Plot, printedHeight: number): string {
  const paths = strokes
    .filter(({ d }) => d)
    .map(
      ({ d, ink, width, dashed, band }) =>
        `<path d="${d}" fill="none" stroke="${INKS[ink]}" stroke-width="${width}" stroke-linecap="${band ? 'butt' : 'round'}"${dashed ? ' stroke-dasharray="4 4"' : ''}/>`,
    );
  const texts = captions.map(
    ({ x, y, text, ink, anchor }) =>
      `<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" fill="${INKS[ink]}" text-anchor="${anchor}">${escaped(text)}</text>`,
  );
  return `<svg height="${printedHeight}" viewBox="0 0 ${PLOT_WIDTH} ${height}" font-size="${CAPTION_SIZE}" role="img" aria-label="${escaped(title)}">${paths.join('')}${texts.join('')}</svg>`;
}
