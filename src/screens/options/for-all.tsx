import type { ReactElement } from 'react';
import type { Subject } from '../../analysis/subject';
import { OPTIONS } from '../../presentation/words/options';
import { isWithin } from '../../project/edit-objects';
import type { SurveyObject } from '../../project/objects';
import { likeObjects } from '../../project/parts';
import type { Project } from '../../project/project';
import { rearrange } from '../../state/result-actions';
import { Row } from '../../ui/row';

/** What the fields show: the object's values or, on a site, those that all of its objects share. */
export function valuesOf({ project: { objects }, scope }: Pick<Subject, 'project' | 'scope'>): SurveyObject {
  const own = scope !== null && objects.find((object) => isWithin(object, scope));
  return own || likeObjects(objects, 0, '', []);
}

/** Gives one object's values to all the others. On a site's own screen, every change goes to all. */
export function forAllRow(
  { project, object }: Subject,
  edit: (project: Project) => Project,
): ReactElement | null {
  const { length } = project.objects;
  if (length === 1) return null;
  return object ? (
    <Row
      tone="tint"
      label={OPTIONS.applyToAll(length)}
      onPress={() => void rearrange(OPTIONS.usedForAll, edit)}
    />
  ) : (
    <Row tone="secondary" label={OPTIONS.goesToAll(length)} />
  );
}
