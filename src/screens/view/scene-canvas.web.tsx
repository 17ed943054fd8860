import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { VIEW } from '../../presentation/words/results';
import { whileUntouched } from './while-untouched';
import type { SceneCanvasProps } from './skia-scene';

type WebSkia = typeof import('./web-skia');

let loading: Promise<WebSkia> | null = null;
let loaded: WebSkia | null = null;
let wasOpened = false;

/** Skia is 8 MB, so it is no part of the app's start. It comes from our own origin. */
const loadSkia = (): Promise<WebSkia> =>
  (loading ??= import('@shopify/react-native-skia/lib/module/web')
    .then(({ LoadSkiaWeb }) => LoadSkiaWeb({ locateFile: (file) => `/${file}` }))
    .then(async () => (loaded = await import('./web-skia'))));

const preparation = (async function* (): AsyncGenerator<void> {
  const { rehearse } = await loadSkia();
  if (!wasOpened) yield* rehearse();
})();

/** Starts Skia while the user reads a result. */
export function useSceneAhead(): void {
  useEffect(() => whileUntouched(preparation), []);
}

export function SceneCanvas(props: SceneCanvasProps): ReactElement {
  // Not Suspense, which holds its fallback for 300 ms however soon Skia is ready.
  const [skia, setSkia] = useState<WebSkia | Error | null>(loaded);
  useEffect(() => {
    wasOpened = true;
    loadSkia().then(setSkia, setSkia);
  }, []);
  if (skia instanceof Error) throw skia;
  return skia ? (
    <skia.SkiaScene {...props} />
  ) : (
    <ActivityIndicator aria-label={VIEW.loading} style={StyleSheet.absoluteFill} />
  );
}
