import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { VIEW } from '../../presentation/words/results';
import type { SceneCanvasProps } from './skia-scene';

const OWN_COPY = { locateFile: (file: string): string => `/${file}` };
const loadScene = (): Promise<typeof import('./skia-scene')> => import('./skia-scene');

/** Skia is 8 MB, so it loads only when the 3D view opens, and from our own origin. */
export function SceneCanvas(props: SceneCanvasProps): ReactElement {
  return (
    <WithSkiaWeb
      opts={OWN_COPY}
      getComponent={loadScene}
      componentProps={props}
      fallback={<ActivityIndicator aria-label={VIEW.loading} style={StyleSheet.absoluteFill} />}
    />
  );
}
