import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import type { Subject } from '../../analysis/subject';
import { DESIGN } from '../../presentation/words/options';
import { changeDesign, editObjects, withSchedule } from '../../project/edit-objects';
import { KINDS, type DesignField } from '../../project/kinds';
import type { Design } from '../../project/objects';
import { loadDesignAxis, loadSchedule } from '../../state/design-actions';
import { useFormat } from '../../state/hooks';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import type { ProjectProps, SubjectProps } from '../shared/project-gate';

export const offers = ({ objects }: Subject, field: DesignField): boolean =>
  objects.some(({ object }) => KINDS[object.kind].designFields.includes(field));

export const wantsSchedule = (subject: Subject): boolean =>
  !subject.project.schedule && offers(subject, 'positionTolerance');

export function LoadAxis({
  project,
  scope,
  axis,
}: Pick<Subject, 'project' | 'scope'> & Pick<Design, 'axis'>): ReactElement {
  return (
    <Row
      icon={FileText}
      tone="tint"
      label={DESIGN.loadAxis}
      detail={DESIGN.axisDetail(axis, useFormat(project))}
      onPress={() => void loadDesignAxis(project, scope)}
    />
  );
}

export function LoadSchedule({ project }: ProjectProps): ReactElement {
  const detail = DESIGN.scheduleDetail(project.schedule?.piles.length, useFormat(project));
  return (
    <Row
      icon={FileText}
      tone="tint"
      label={DESIGN.loadSchedule}
      detail={detail}
      onPress={() => void loadSchedule(project)}
    />
  );
}

/** The design axis and the schedule. Any site may have a schedule, whatever its objects are. */
export function DesignFiles({ subject }: SubjectProps): ReactElement | null {
  const { project, scope, objects, object } = subject;
  const axis = objects.find((each) => each.object.design.axis)?.object.design.axis;
  const hasAxisRow = !!axis || (offers(subject, 'axis') && object !== null);
  const hasScheduleRow = !!project.schedule || offers(subject, 'positionTolerance') || !object;
  if (!hasAxisRow && !hasScheduleRow) return null;
  return (
    <Group>
      {hasAxisRow && <LoadAxis project={project} scope={scope} axis={axis ?? null} />}
      {axis && (
        <Row
          tone="danger"
          label={DESIGN.removeAxis}
          testID="remove-axis"
          onPress={() =>
            updateWithUndo(DESIGN.removedAxis, (current) => changeDesign(current, scope, { axis: null }))
          }
        />
      )}
      {hasScheduleRow && <LoadSchedule project={project} />}
      {object && object.object.scheduleRow !== null && (
        <Row
          tone="tint"
          label={DESIGN.forgetMatch}
          onPress={() =>
            updateProject((current) => editObjects(current, scope, () => ({ scheduleRow: null })))
          }
        />
      )}
      {project.schedule && (
        <Row
          tone="danger"
          label={DESIGN.removeSchedule}
          onPress={() => updateWithUndo(DESIGN.removedSchedule, (current) => withSchedule(current, null))}
        />
      )}
    </Group>
  );
}
