import type { ReactElement } from 'react';
import { useFormat } from '../../state/hooks';
import { withPointChange } from '../../state/point-text';
import { updateResult } from '../../state/result-actions';
import type { Project } from '../../project/project';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import { Sheet } from '../../ui/sheet';
import { PointDetails } from './point-details';

const OFFSETS = [
  {
    key: 'radialOffset',
    label: 'Target to wall',
    help: 'Positive where the target stood inside the wall, negative outside.',
  },
  { key: 'normalOffset', label: 'Along the normal', help: "Empty takes the project's offset." },
] as const;

interface Props {
  readonly project: Project;
  readonly pointId: number;
  readonly onCylinder?: boolean;
  readonly onClose: () => void;
}

export function PointSheet({ project, pointId, onCylinder, onClose }: Props): ReactElement | null {
  const format = useFormat(project);
  const point = project.points.find(({ id }) => id === pointId);
  if (!point) return null;
  const own = OFFSETS.flatMap(({ key, label }) =>
    point[key] === null ? [] : `${label} ${format.signedSmall(point[key])}`,
  );
  return (
    <Sheet title={`Point ${point.label}`} onClose={onClose}>
      <PointDetails project={project} target={point} onCylinder={onCylinder} />
      <Group>
        <Disclosure label="This point's target offset" summary={own.join(' · ')}>
          {OFFSETS.map(({ key, label, help }) => (
            <NumberField
              key={key}
              optional
              signed
              label={label}
              help={help}
              unit={format.unit}
              placeholder={format.number(project.fitOptions[key])}
              value={point[key]}
              onChange={(offset) =>
                updateResult((current) => withPointChange(current, pointId, { [key]: offset }), 'soon')
              }
            />
          ))}
        </Disclosure>
      </Group>
    </Sheet>
  );
}
