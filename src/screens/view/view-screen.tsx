import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { buildScene, type Scene } from '../../presentation/scene/scene';
import { AXIS_NAMES, grouped, type Format } from '../../presentation/format';
import { axisFacts, tiltFacts } from '../../presentation/ring-facts';
import { cylinderFacts } from '../../presentation/cylinder-facts';
import { structureFacts } from '../../presentation/structure-facts';
import { VERDICT_TITLES } from '../../presentation/verdict';
import type { Fact } from '../../presentation/facts';
import { useFormat } from '../../state/hooks';
import { chosenCylinder, ringsInScope } from '../../analysis/evaluate';
import type { Project } from '../../project/project';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { PinnedText, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { PointDetails } from '../plots/point-details';
import { DeadEnd } from '../shared/dead-end';
import { goBack } from '../shared/routes';
import { NO_COVER, PointPanel } from './point-panel';
import { SceneView } from './scene-view';

const VIEWS = [
  ['top', 'Top'],
  ['side', 'Side'],
  ['face', 'Face-on'],
] as const;

function headlineFacts(project: Project, ringKey: number | null, format: Format): readonly Fact[] {
  const results = ringsInScope(project, ringKey);
  const cylinder = ringKey === null && chosenCylinder(project);
  if (results.length > 1) return structureFacts(project, format).facts.slice(0, 2);
  if (cylinder) return cylinderFacts(cylinder.fit, format).facts.slice(0, 2);
  const fit = results[0].ok && results[0].fit;
  if (!fit) return [];
  const verdict = fit.verdict === 'good' ? [] : [{ label: 'Verdict', value: VERDICT_TITLES[fit.verdict] }];
  return [
    ...(fit.uprightAxis ? axisFacts(fit.uprightAxis, format) : []),
    ...tiltFacts(fit, format),
    ...verdict,
  ];
}

function Legend({ stickFactor }: Pick<Scene, 'stickFactor'>): ReactElement {
  return (
    <Text variant="note" style={styles.legend}>
      ●&nbsp;Measured{'  '}
      <Text variant="note" tone="caution">
        ◉&nbsp;Suspect
      </Text>
      {'  '}
      <Text variant="note" tone="secondary">
        ○&nbsp;Excluded
      </Text>
      {'  '}
      <Text variant="note" tone="setOut">
        ■&nbsp;Set&nbsp;out
      </Text>
      {stickFactor !== null && (
        <Text variant="note" tone="danger">{`\nSticks: residuals × ${grouped(stickFactor)}`}</Text>
      )}
    </Text>
  );
}

export function ViewScreen({
  project,
  ringKey,
}: {
  readonly project: Project;
  readonly ringKey: number | null;
}): ReactElement {
  const format = useFormat(project);
  const [showLabels, setShowLabels] = useState(true);
  const [showSticks, setShowSticks] = useState(false);
  const [selected, setSelected] = useState(-1);
  const [cover, setCover] = useState(NO_COVER);
  const scene = useMemo(() => buildScene(project, ringKey, showSticks), [project, ringKey, showSticks]);
  const camera = useSharedValue(scene?.views.home ?? { yaw: 0, pitch: 0, zoom: 1, panX: 0, panY: 0 });
  if (!scene)
    return (
      <DeadEnd
        title="There is no circle to show"
        detail="Too few points are left in the fit."
        wayOut={{ label: 'Back', onPress: goBack }}
      />
    );
  const target = scene.targets[selected];
  const step = (by: number): void =>
    setSelected((Math.max(selected, by > 0 ? -1 : 0) + by + scene.targets.length) % scene.targets.length);
  return (
    <Screen
      title="3D view"
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon={Tag}
            label={showLabels ? 'Hide IDs' : 'Show IDs'}
            tone={showLabels ? 'tint' : 'secondary'}
            onPress={() => setShowLabels(!showLabels)}
          />
          <IconButton
            icon={Ruler}
            label={showSticks ? 'Hide residual sticks' : 'Show residual sticks'}
            tone={showSticks ? 'tint' : 'secondary'}
            onPress={() => setShowSticks(!showSticks)}
          />
        </>
      }
      tabs={
        <View testID="tilt-bar" style={styles.facts}>
          {headlineFacts(project, ringKey, format).map(({ label, value }) => (
            <View accessible key={label} style={styles.fact}>
              <Text variant="note" tone="secondary">
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </View>
          ))}
        </View>
      }
      footer={
        <ButtonRow>
          {VIEWS.map(([view, label]) => (
            <Button key={view} label={label} onPress={() => camera.set(scene.views[view])} />
          ))}
          <IconButton icon={ChevronRight} label="Next point" onPress={() => step(1)} />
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
        {target && (
          <PointPanel
            title={target.label}
            onPrevious={() => step(-1)}
            onClose={() => setSelected(-1)}
            onCover={setCover}
          >
            <PointDetails
              project={project}
              target={target}
              onCylinder={ringKey === null && project.rings.length === 1 && !!chosenCylinder(project)}
            />
          </PointPanel>
        )}
      </PinnedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.l,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  fact: { flexGrow: 1 },
  legend: { position: 'absolute', top: SPACE.s, left: SPACE.l, right: SPACE.l, pointerEvents: 'none' },
});
