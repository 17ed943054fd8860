import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Target } from '../../presentation/scene/scene';
import { remarkOn } from '../../presentation/verdict';
import { copyText } from '../../state/feedback';
import { useFormat, useSettings } from '../../state/hooks';
import { updateResult } from '../../state/result-actions';
import { setIncluded } from '../../project/edit-points';
import { chosenCylinder, ringsInScope } from '../../analysis/evaluate';
import type { Project } from '../../project/project';
import { Button, ButtonRow } from '../../ui/button';
import { Group } from '../../ui/group';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { pointLines } from '../../formats/delimited/point-lines';

interface Props {
  readonly project: Project;
  readonly target: Target;
  /** Give the residual from the cylinder rather than from the point's ring. */
  readonly onCylinder?: boolean;
}

/** A point's coordinates and Copy; for a measured point, also its residuals and Exclude. */
export function PointDetails({ project, target, onCylinder }: Props): ReactElement {
  const format = useFormat(project);
  const settings = useSettings();
  const point = project.points.find(({ id }) => id === target.id);
  const result = point && !onCylinder ? ringsInScope(project, point.ring)[0] : null;
  const index = point ? (result ?? project).points.indexOf(point) : -1;
  const fromCylinder = point && onCylinder ? chosenCylinder(project)?.fit.radial[index] : undefined;
  const remark = result?.ok
    ? remarkOn(result, index, project.design, settings.thresholdFactor, format)
    : null;
  const figures = [
    ...format.coordinates(target).map((value, axis) => [format.axisNames[axis], value]),
    ...(result?.ok
      ? [
          ['Radial', format.signedSmall(result.fit.residuals.radial[index])],
          ['Off plane', format.signedSmall(result.fit.residuals.outOfPlane[index])],
        ]
      : []),
    ...(fromCylinder === undefined ? [] : [['Radial', format.signedSmall(fromCylinder)]]),
    ...(point?.code ? [['Code', point.code]] : []),
  ];
  const line = pointLines([target], format, { exportIds: true, exportSeparator: 'comma' });
  return (
    <>
      <Group padded>
        <View style={styles.figures}>
          {figures.map(([name, value]) => (
            <View accessible key={name} style={styles.figure}>
              <Text variant="note" tone="secondary">
                {name}
              </Text>
              <Text selectable variant="label">
                {value}
              </Text>
            </View>
          ))}
        </View>
        {remark && (
          <Text variant="small" tone={remark.mark}>
            {remark.note}
          </Text>
        )}
      </Group>
      <ButtonRow>
        <Button icon={Copy} label="Copy" onPress={() => void copyText(line, target.label)} />
        {point && (
          <Button
            label={point.included ? 'Exclude' : 'Put back'}
            onPress={() => updateResult((current) => setIncluded(current, [point.id], !point.included))}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m, rowGap: SPACE.s },
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
