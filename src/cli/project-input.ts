import { readFileSync, statSync } from 'node:fs';
import { decodeText } from '../formats/reading/decode';
import { atOnce } from '../math/steps';
import { PROJECT_FILE_PROBLEMS } from '../presentation/storage';
import type { Project } from '../project/project';
import { isProjectFile } from '../storage/project-file/kind';
import { Failure, WrongCall } from './failure';
import { bySeeking } from './file-bytes';
import type { Options } from './options';

/** Null where the file is no project file. */
export async function readProjectInput(
  file: string,
  options: Options,
  flag = '--project',
): Promise<Project | null> {
  const { project: name, unit, northFirst, columns } = options;
  if (file === '' || !(await bySeeking(file, ({ readPart }) => isProjectFile(readPart)))) {
    if (name === undefined) return null;
    throw new WrongCall('unknownProject', `${flag} needs the path of a project file.`);
  }
  // Loaded only now, since building its schemas would slow the start on every file of points.
  const { MAX_PROJECT_FILE_BYTES, readProjectFileInSteps } = await import('../storage/project-file');
  if (statSync(file).size > MAX_PROJECT_FILE_BYTES)
    throw new Failure('tooLarge', PROJECT_FILE_PROBLEMS.tooLarge);
  if (unit ?? northFirst ?? columns)
    throw new WrongCall(
      'storedOption',
      'A project file has its own unit and columns. Leave out --unit, --north-first and --columns.',
    );
  const read = atOnce(readProjectFileInSteps)(decodeText(readFileSync(file)));
  if (!read.ok) throw new Failure(read.problem, PROJECT_FILE_PROBLEMS[read.problem]);
  const chosen = read.value.filter((project) => project.name === (name ?? project.name));
  if (chosen.length === 1 && (name !== undefined || read.damaged === 0)) return chosen[0];
  const held = `It holds ${read.value.map((project) => `"${project.name}"`).join(', ') || 'no project'}${read.damaged > 0 ? `, and ${read.damaged} damaged` : ''}.`;
  if (name === undefined) throw new WrongCall('severalProjects', `Give ${flag} NAME. ${held}`);
  throw new WrongCall(
    'unknownProject',
    `${chosen.length > 1 ? 'More than one' : 'No'} project in the file is named ${name}. ${held}`,
  );
}
