import { memo, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Text } from 'react-native-svg';
import { CAPTION_SIZE, nearestMark, PLOT_WIDTH, type Plot } from '../../presentation/plots/plot';
import { afterNextFrame, Outdated } from '../../ui/catching-up';
import { Group } from '../../ui/group';
import { SPACE, useColors } from '../../ui/theme';

const TAP_REACH = 24;
const CROWDED_FROM = 300;
const FONT = Platform.select({ web: 'system-ui, sans-serif' });

/** Fills its parent. */
export const PlotDrawing = memo(function PlotDrawing({ plot }: { readonly plot: Plot }): ReactElement {
  const colors = useColors();
  const drawn = plot.strokes.filter(({ d }) => d);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PLOT_WIDTH} ${plot.height}`}>
      {drawn.map(({ d, ink, width: thickness, dashed, band }, i) => (
        <Path
          key={i}
          d={d}
          fill="none"
          stroke={colors[ink]}
          strokeWidth={thickness}
          strokeLinecap={band ? 'butt' : 'round'}
          strokeDasharray={dashed ? '4 4' : undefined}
        />
      ))}
      {plot.captions.map(({ x, y, text, ink, anchor }, i) => (
        <Text
          key={i}
          x={x}
          y={y}
          fill={colors[ink]}
          fontSize={CAPTION_SIZE}
          fontFamily={FONT}
          textAnchor={anchor}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});

interface Pickable {
  /** Takes the key of the mark that is tapped. */
  readonly onPick?: (key: number) => void;
}

export function PlotView({ plot, onPick }: Pickable & { readonly plot: Plot }): ReactElement {
  const [width, setWidth] = useState(PLOT_WIDTH);
  const zoom = width / PLOT_WIDTH;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const mark = nearestMark(plot, { x: x / zoom, y: y / zoom }, TAP_REACH / zoom);
      if (mark) onPick?.(mark.key);
    });
  return (
    <Group title={plot.title} note={plot.description}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`${plot.title}. ${plot.description}`}
          collapsable={false}
          style={[styles.frame, { aspectRatio: PLOT_WIDTH / plot.height }]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <PlotDrawing plot={plot} />
        </View>
      </GestureDetector>
    </Group>
  );
}

/** Draws again for each new `draw`. Crowded plots let the rest of the screen answer the tap first. */
export function Plots({ draw, onPick }: Pickable & { readonly draw: () => readonly Plot[] }): ReactElement[] {
  const [drawn, setDrawn] = useState(() => ({ by: draw, plots: draw() }));
  const isOutdated = drawn.by !== draw;
  if (isOutdated && drawn.plots.every(({ marks }) => marks.length < CROWDED_FROM))
    setDrawn({ by: draw, plots: draw() });
  useEffect(() => {
    if (isOutdated) return afterNextFrame(() => setDrawn(() => ({ by: draw, plots: draw() })));
  }, [isOutdated, draw]);
  return drawn.plots.map((plot) => (
    <Outdated key={plot.title} when={isOutdated}>
      <PlotView plot={plot} onPick={onPick} />
    </Outdated>
  ));
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, alignSelf: 'center', marginVertical: SPACE.s },
});
