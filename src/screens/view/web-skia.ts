import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { loadData, Skia, type SkFont } from '@shopify/react-native-skia';
import { fitViewport, lookingAlong } from '../../presentation/scene/camera';
import { PALETTES } from '../../ui/theme';
import { drawScene, type Stage } from './draw-scene';

export { default as SkiaScene } from './skia-scene';

const SIZE = 128;

/**
 * Draws each kind of mark once, out of sight. The browser compiles code and a shader for each, and keeps
 * them for the real view. That takes longer than loading Skia does.
 */
export async function* rehearse(): AsyncGenerator<void> {
  yield;
  const surface = Skia.Surface.MakeOffscreen(SIZE, SIZE);
  if (!surface) return;
  const stage = {
    labels: null,
    selection: null,
    axisNames: ['X', 'Y', 'Z'],
    viewport: fitViewport(SIZE, SIZE),
    colors: PALETTES.light,
  };
  const draw = (layers: Stage['layers'], font: SkFont | null = null): void => {
    drawScene(surface.getCanvas(), lookingAlong(0.35, 0.7), { ...stage, layers, font });
    surface.flush();
  };
  yield;
  draw([]);
  const batch = { positions: Float32Array.of(0, 0, 0, 0.5, 0.3, 0.1), screen: new Float32Array(4) };
  for (const shape of ['segments', 'squares', 'dots'] as const) {
    yield;
    draw([{ ...batch, shape, ink: 'text', width: 2.5 }]);
  }
  yield;
  const typeface = await loadData(Inter_500Medium, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  yield;
  draw([], typeface && Skia.Font(typeface, 12));
  surface.dispose();
}
