import type { Project } from '../project/project';
import { fromVersion1 } from './from-version-1';
import { parseProject } from './parse-project';

/** Each takes a stored project to the next format version, starting from version 1. */
const MIGRATIONS: readonly ((json: unknown) => unknown)[] = [fromVersion1];

/** Migrates in memory alone. The stored record stays as it is until an edit replaces it in one write. */
export const readProject = (json: unknown, version: number): Project | null =>
  parseProject(MIGRATIONS.slice(version - 1).reduce((project, migrate) => migrate(project), json));
