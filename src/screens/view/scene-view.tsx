import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { fitViewport, pickNearest, turned, zoomed, type Camera } from '../../presentation/scene/camera';
import type { Scene } from '../../presentation/scene/scene';
import { VIEW } from '../../presentation/words/results';
import { useColors } from '../../ui/theme';
import type { Cover } from './point-panel';
import { SceneCanvas } from './scene-canvas';

interface Props {
  readonly scene: Scene;
  readonly camera: SharedValue<Camera>;
  readonly selected: number;
  /** The scene is fitted to what this leaves free. */
  readonly cover: Cover;
  readonly showLabels: boolean;
  /** Of x, y and z. */
  readonly axisNames: readonly string[];
  readonly onSelect: (target: number) => void;
}

const ZOOM_A_WHEEL_PIXEL = 0.002;

export function SceneView({
  scene,
  camera,
  selected,
  cover,
  showLabels,
  axisNames,
  onSelect,
}: Props): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => fitViewport(size.width - cover.right, size.height - cover.bottom),
    [size, cover],
  );
  const stage = useMemo(() => {
    const selection =
      selected < 0
        ? null
        : {
            positions: scene.targetPositions.slice(3 * selected, 3 * selected + 3),
            screen: new Float32Array(2),
          };
    return {
      layers: scene.layers,
      labels: showLabels ? scene.labels : null,
      selection,
      axisNames,
      viewport,
      colors,
    };
  }, [scene, selected, showLabels, axisNames, viewport, colors]);

  const gesture = useMemo(() => {
    const { home } = scene.views;
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        const now = camera.get();
        camera.set(
          numberOfPointers > 1
            ? { ...now, panX: now.panX + changeX, panY: now.panY + changeY }
            : turned(now, changeX, changeY),
        );
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(zoomed(camera.get(), viewport, scaleChange, focalX, focalY)),
    );
    const reset = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(30)
      .onStart(() => camera.set(home));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(12)
      .onStart(({ x, y }) => onSelect(pickNearest(scene.targetPositions, camera.get(), viewport, x, y)));
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(reset, tap));
  }, [scene, camera, viewport, onSelect]);

  const onWheel = ({ nativeEvent: { deltaY, offsetX, offsetY } }: { nativeEvent: WheelEvent }): void =>
    camera.set(zoomed(camera.get(), viewport, Math.exp(-deltaY * ZOOM_A_WHEEL_PIXEL), offsetX, offsetY));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="scene"
        role="img"
        accessible
        aria-label={VIEW.spoken}
        collapsable={false}
        style={[styles.scene, { backgroundColor: colors.group }]}
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
        {...{ onWheel }}
      >
        {size.width > 0 && <SceneCanvas camera={camera} stage={stage} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, overflow: 'hidden' } });
