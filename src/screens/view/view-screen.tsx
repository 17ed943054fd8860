import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AXIS_NAMES } from '../../presentation/format';
import { lookingAlong } from '../../presentation/scene/camera';
import { buildScene, type Scene } from '../../presentation/scene/scene';
import { sceneFacts } from '../../presentation/scene/scene-facts';
import { wallColours } from '../../presentation/trades/wall-colours';
import { CONTROLS } from '../../presentation/words/controls';
import { VIEW } from '../../presentation/words/results';
import { useFormat } from '../../state/hooks';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { PinnedText, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { PlotDrawing } from '../plots/plot-view';
import { PointDetails } from '../plots/point-details';
import { FactTiles } from '../results/fact-group';
import { DeadEnd } from '../shared/dead-end';
import type { SubjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { NO_COVER, PointPanel } from './point-panel';
import { SceneView } from './scene-view';

function Legend({ stickFactor }: Pick<Scene, 'stickFactor'>): ReactElement {
  return (
    <Text variant="note" style={styles.legend}>
      {VIEW.legend.map(({ tone, words }) => (
        <Text key={tone} variant="note" tone={tone}>
          {words}
        </Text>
      ))}
      {stickFactor !== null && (
        <Text variant="note" tone="danger">
          {VIEW.stickScale(stickFactor)}
        </Text>
      )}
    </Text>
  );
}

export function ViewScreen({ subject }: SubjectProps): ReactElement {
  const { project } = subject;
  const format = useFormat(project);
  const [showLabels, setShowLabels] = useState(true);
  const [showSticks, setShowSticks] = useState(false);
  const [selected, setSelected] = useState(-1);
  const [cover, setCover] = useState(NO_COVER);
  const colours = useMemo(() => wallColours(subject, format), [subject, format]);
  const scene = useMemo(() => buildScene(subject, showSticks, colours?.inks), [subject, showSticks, colours]);
  const camera = useSharedValue(scene?.views.home ?? lookingAlong(0, 0));
  if (!scene) return <DeadEnd {...VIEW.empty} wayOut={{ label: CONTROLS.back, onPress: goBack }} />;
  const target = scene.targets[selected];
  const step = (by: number): void =>
    setSelected((Math.max(selected, by > 0 ? -1 : 0) + by + scene.targets.length) % scene.targets.length);
  return (
    <Screen
      title={VIEW.title}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon={Tag}
            label={VIEW.labels(showLabels)}
            tone={showLabels ? 'tint' : 'secondary'}
            onPress={() => setShowLabels(!showLabels)}
          />
          <IconButton
            icon={Ruler}
            label={VIEW.sticks(showSticks)}
            tone={showSticks ? 'tint' : 'secondary'}
            onPress={() => setShowSticks(!showSticks)}
          />
        </>
      }
      tabs={<FactTiles testID="tilt-bar" facts={sceneFacts(subject, format)} />}
      footer={
        <ButtonRow>
          {(['top', 'side', 'face'] as const).map((view) => (
            <Button key={view} label={VIEW.views[view]} onPress={() => camera.set(scene.views[view])} />
          ))}
          <IconButton repeats icon={ChevronRight} label={VIEW.next} onPress={() => step(1)} />
        </ButtonRow>
      }
    >
      <SceneView
        scene={scene}
        camera={camera}
        selected={selected}
        cover={target ? cover : NO_COVER}
        showLabels={showLabels}
        axisNames={AXIS_NAMES[project.axisOrder === 'xy' ? 'xy' : 'eastFirst']}
        onSelect={setSelected}
      />
      <PinnedText>
        {!target && <Legend stickFactor={scene.stickFactor} />}
        {!target && colours && (
          <View
            accessible
            role="img"
            aria-label={colours.key.description}
            style={[styles.key, { height: colours.key.height }]}
          >
            <PlotDrawing plot={colours.key} />
          </View>
        )}
        {target && (
          <PointPanel
            title={target.label}
            onPrevious={() => step(-1)}
            onClose={() => setSelected(-1)}
            onCover={setCover}
          >
            <PointDetails subject={subject} target={target} />
          </PointPanel>
        )}
      </PinnedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', top: 52, left: 0, right: 0, pointerEvents: 'none' },
  legend: { position: 'absolute', top: SPACE.s, left: SPACE.l, right: SPACE.l, pointerEvents: 'none' },
});
