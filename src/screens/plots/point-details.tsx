import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { putBack } from '../../analysis/put-back';
import { pointLines } from '../../formats/delimited/point-lines';
import { describePoint } from '../../presentation/point-facts';
import type { Target } from '../../presentation/scene/scene';
import { POINT } from '../../presentation/words/results';
import { changePoints, setIncluded } from '../../project/edit-points';
import { copyText } from '../../state/feedback';
import { useFormat, useSettings } from '../../state/hooks';
import { updateResult } from '../../state/result-actions';
import { Button, ButtonRow } from '../../ui/button';
import { Group } from '../../ui/group';
import { Text } from '../../ui/text';
import { FactTiles } from '../results/fact-group';
import type { SubjectProps } from '../shared/project-gate';

/** A point's coordinates and Copy; for a measured point, also its residuals and Exclude. */
export function PointDetails({ subject, target }: SubjectProps & { readonly target: Target }): ReactElement {
  const format = useFormat(subject.project);
  const { exportSeparator } = useSettings();
  const { point, figures, remarks, isAside } = describePoint(subject, target, format);
  const line = pointLines([target], format, { exportIds: true, exportSeparator });
  return (
    <>
      <Group padded>
        <FactTiles facts={figures} />
        {remarks.map(({ note, mark }) => (
          <Text key={note} variant="small" tone={mark ?? 'secondary'}>
            {note}
          </Text>
        ))}
      </Group>
      <ButtonRow>
        <Button icon={Copy} label={POINT.copy} onPress={() => void copyText(line, target.label)} />
        {point && (
          <Button
            label={point.included ? POINT.exclude : POINT.putBack}
            onPress={() => updateResult((project) => setIncluded(project, [point.id], !point.included))}
          />
        )}
        {point && isAside && (
          <Button
            label={POINT.putBack}
            onPress={() => updateResult((project) => putBack(project, [point.id]))}
          />
        )}
        {point?.kept && (
          <Button
            kind="plain"
            label={POINT.release}
            onPress={() => updateResult((project) => changePoints(project, [point.id], { kept: false }))}
          />
        )}
      </ButtonRow>
    </>
  );
}
