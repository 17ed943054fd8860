import * as v from 'valibot';
import type { Project } from '../survey/project';
import { projectJson, StoredProject } from './project-schema';
import { FORMAT_VERSION, parseVersioned, type Parsed } from './versioned';

export const MAX_PROJECT_FILE_BYTES = 200 * 1024 * 1024;
const KIND = 'circlefit-projects';

const ProjectFile = v.pipe(
  v.object({ kind: v.literal(KIND), projects: v.array(StoredProject) }),
  v.transform(({ projects }) => projects),
);

export const writeProjectFile = (projects: readonly Project[]): string =>
  `{"kind":"${KIND}","version":${FORMAT_VERSION},"projects":[\n${projects.map(projectJson).join(',\n')}\n]}\n`;

export const readProjectFile = (text: string): Parsed<Project[]> => parseVersioned(text, ProjectFile);
