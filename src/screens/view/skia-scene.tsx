import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Canvas, createPicture, Picture, useFont } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Camera } from '../../presentation/scene/camera';
import { drawScene, type Stage } from './draw-scene';

export interface SceneCanvasProps {
  readonly camera: SharedValue<Camera>;
  readonly stage: Omit<Stage, 'font'>;
}

/** Redraws from the shared camera, so a drag renders no component. */
export default function SkiaScene({ camera, stage }: SceneCanvasProps): ReactElement {
  const font = useFont(Inter_500Medium, 12);
  const staged = useMemo(() => ({ ...stage, font }), [stage, font]);
  const picture = useDerivedValue(() => {
    const view = camera.value;
    return createPicture((canvas) => drawScene(canvas, view, staged));
  }, [staged]);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
