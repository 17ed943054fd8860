import type { Kind } from '../../project/kinds';
import { present } from '../facts';
import { countOf, formatDate, type Format } from '../format';
import { nounOf } from '../titles';

export const PROJECTS = {
  title: 'Projects',
  newProject: 'New project',
  none: 'No projects yet. Create one and paste your points.',
  search: 'Search by name, job or site',
  noMatch: { title: 'No project matches', detail: 'Try fewer letters.' },
  dismiss: 'Dismiss',
  examples: 'Try a simulated job',
  backUp: 'Back up',
  backUpAll: 'Back up all projects',
  openFile: 'Open a project file',
  filesNote: 'Projects stay on this device. A project file is your backup, and opens on another phone.',
  moreFor: (name: string): string => `More for ${name}`,
  rename: 'Rename',
  name: 'Project name',
  save: 'Save',
  duplicate: 'Duplicate',
  duplicated: (name: string): string => `Duplicated as "${name}"`,
  share: 'Share project file',
  delete: 'Delete',
  deleteQuestion: (name: string): string => `Delete "${name}"?`,
  deleteDetail: 'Its points and results are removed from this device for good.',
  notSaved: 'Not saved',
};

/** In brackets after a name that another project has. */
export const NAME_REMARKS = { copy: 'copy', fromFile: 'from file', thisTab: 'this tab' };

interface Listed {
  readonly job: string;
  readonly site: string;
  readonly updatedAt: string;
  readonly pointCount: number;
  readonly levelCount?: number;
  readonly designCircleCount?: number;
  readonly ringCount: number;
  readonly objectCount: number;
  readonly kind: Kind | null;
  readonly computed: boolean;
  readonly radius: number | null;
}

function resultOf({ ringCount, objectCount, kind, computed, radius }: Listed, format: Format): string {
  if (objectCount > 1) return countOf(objectCount, nounOf(kind));
  if (ringCount > 1) return countOf(ringCount, 'ring');
  if (radius !== null) return `R ${format.length(radius)}`;
  return computed ? 'fit needs checking' : 'not computed';
}

function contentsOf(listed: Listed, format: Format): string[] {
  const { pointCount, levelCount, designCircleCount } = listed;
  const others = present([
    levelCount && countOf(levelCount, 'tank level'),
    designCircleCount && countOf(designCircleCount, 'design circle'),
  ]);
  return pointCount === 0 && others.length > 0
    ? others
    : [countOf(pointCount, 'point'), resultOf(listed, format)];
}

export const projectDetail = (listed: Listed, format: Format): string =>
  present([
    present([listed.job, listed.site]).join(' · '),
    [...contentsOf(listed, format), formatDate(listed.updatedAt)].join(' · '),
  ]).join('\n');
