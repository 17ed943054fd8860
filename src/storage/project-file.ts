import * as v from 'valibot';
import { atOnce, mapInSteps, type Steps } from '../math/steps';
import type { Project } from '../project/project';
import { projectJson, StoredProject } from './project-schema';
import { FORMAT_VERSION, parseVersioned, type Unreadable } from './versioned';

export const MAX_PROJECT_FILE_BYTES = 200 * 1024 * 1024;
const KIND = 'circlefit-projects';

const ProjectFile = v.object({ kind: v.literal(KIND), projects: v.array(v.unknown()) });

export function* writeProjectFileInSteps(projects: readonly Project[]): Steps<string> {
  const lines = yield* mapInSteps(projects, projectJson, 1);
  return `{"kind":"${KIND}","version":${FORMAT_VERSION},"projects":[\n${lines.join(',\n')}\n]}\n`;
}

type ProjectsRead =
  | { readonly ok: true; readonly value: Project[]; readonly damaged: number }
  | { readonly ok: false; readonly problem: Unreadable };

/** One damaged project does not keep the others in a backup from opening. */
export function* readProjectFileInSteps(text: string): Steps<ProjectsRead> {
  yield;
  const file = parseVersioned(text, ProjectFile);
  if (!file.ok) return file;
  yield;
  const parsed = yield* mapInSteps(
    file.value.projects,
    (each) => v.safeParse(StoredProject, each, { abortEarly: true }),
    1,
  );
  const value = parsed.flatMap((each) => (each.success ? [each.output] : []));
  const damaged = parsed.length - value.length;
  return damaged > 0 && value.length === 0 ? { ok: false, problem: 'corrupt' } : { ok: true, value, damaged };
}

export const writeProjectFile = atOnce(writeProjectFileInSteps);
export const readProjectFile = atOnce(readProjectFileInSteps);
