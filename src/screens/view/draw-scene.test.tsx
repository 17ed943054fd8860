import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { PALETTES } from '../../ui/theme';
import { drawScene } from './draw-scene';

const INTER = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';

it("draws an ID that the app's font lacks with the phone's fonts, and lays it out once", () => {
  const paragraph = { layout: jest.fn(), paint: jest.fn() };
  const builder = { pushStyle: () => builder, addText: jest.fn(() => builder), build: () => paragraph };
  // Skia has no system fonts under Jest.
  jest.spyOn(Skia.ParagraphBuilder, 'Make').mockReturnValue(builder);
  const canvas = Skia.Surface.Make(300, 300).getCanvas();
  const drawText = jest.spyOn(canvas, 'drawText');
  const stage = {
    layers: [],
    labels: {
      texts: ['Ø1', '基準点2'],
      positions: Float32Array.of(-1, 0, 0, 1, 0, 0),
      screen: new Float32Array(4),
    },
    selection: null,
    axisNames: ['X', 'Y', 'Z'],
    viewport: { width: 300, height: 300, unit: 80 },
    colors: PALETTES.light,
    font: Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(INTER))), 12),
  };
  for (const yaw of [0, 0.1]) drawScene(canvas, { yaw, pitch: 0, zoom: 1, panX: 0, panY: 0 }, stage);

  const inOwnFont = drawText.mock.calls.map(([text]) => text);
  expect(inOwnFont).toContain('Ø1');
  expect(inOwnFont).not.toContain('基準点2');
  expect(builder.addText.mock.calls).toEqual([['基準点2']]);
  expect(paragraph.paint).toHaveBeenCalledTimes(2);
});
