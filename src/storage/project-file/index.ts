import * as v from 'valibot';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Project } from '../../project/project';
import type { Settings } from '../../project/settings';
import { KIND } from './kind';
import { readProject } from '../migrations';
import { projectJson } from '../project-json';
import { StoredSettings } from '../settings-record';
import { FORMAT_VERSION, parseVersioned, type Unreadable } from '../versioned';

export const MAX_PROJECT_FILE_BYTES = 200 * 1024 * 1024;

const ProjectFile = v.object({
  kind: v.literal(KIND),
  version: v.number(),
  settings: v.fallback(v.nullable(StoredSettings), null),
  projects: v.array(v.unknown()),
});

export function* writeProjectFileInSteps(
  projects: readonly Project[],
  settings: Settings | null = null,
): Steps<string> {
  const lines = yield* mapInSteps(projects, projectJson, 1);
  return `{"kind":"${KIND}","version":${FORMAT_VERSION},"settings":${JSON.stringify(settings)},"projects":[\n${lines.join(',\n')}\n]}\n`;
}

export type ProjectsRead =
  | {
      readonly ok: true;
      readonly value: Project[];
      readonly damaged: number;
      readonly settings: Settings | null;
    }
  | { readonly ok: false; readonly problem: Unreadable };

/** One damaged project does not keep the others in a backup from opening. */
export function* readProjectFileInSteps(text: string): Steps<ProjectsRead> {
  yield;
  const file = parseVersioned(text, ProjectFile);
  if (!file.ok) return file;
  yield;
  const parsed = yield* mapInSteps(file.value.projects, (each) => readProject(each, file.value.version), 1);
  const value = parsed.filter((each) => each !== null);
  const damaged = parsed.length - value.length;
  return damaged > 0 && value.length === 0
    ? { ok: false, problem: 'corrupt' }
    : { ok: true, value, damaged, settings: file.value.settings };
}
