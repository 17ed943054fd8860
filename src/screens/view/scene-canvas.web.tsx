import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { VIEW } from '../../presentation/words/results';
import { loadWebSkia, type WebSkia } from './load-web-skia';
import type { SceneCanvasProps } from './skia-scene';

export function SceneCanvas(props: SceneCanvasProps): ReactElement {
  // Not Suspense, which holds its fallback for 300 ms however soon Skia is ready.
  const [skia, setSkia] = useState<WebSkia | Error | null>(null);
  useEffect(() => void loadWebSkia().then(setSkia, setSkia), []);
  if (skia instanceof Error) throw skia;
  return skia ? (
    <skia.SkiaScene {...props} />
  ) : (
    <ActivityIndicator aria-label={VIEW.loading} style={StyleSheet.absoluteFill} />
  );
}
