import { closeSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { decodeText } from '../formats/reading/decode';
import { atOnce } from '../math/steps';
import { PROJECT_FILE_PROBLEMS } from '../presentation/storage';
import type { Project } from '../project/project';
import { Failure } from './failure';
import type { Options } from './options';

const HEAD_BYTES = 256;

/** The reader of points tells why any other file cannot be read. */
function isProjectFile(file: string): boolean {
  const head = Buffer.alloc(HEAD_BYTES, ' ');
  try {
    if (!statSync(file).isFile()) return false;
    const handle = openSync(file, 'r');
    readSync(handle, head, 0, HEAD_BYTES, 0);
    closeSync(handle);
  } catch {
    return false;
  }
  return /^\s*\{[^]*"circlefit-projects"/.test(decodeText(head));
}

/** Null where the file is no project file. */
export async function readProjectInput(
  file: string,
  options: Options,
  flag = '--project',
): Promise<Project | null> {
  const { project: name, unit, northFirst, columns } = options;
  if (file === '-' || !isProjectFile(file)) {
    if (name === undefined) return null;
    throw new Failure('unknownProject', `${flag} needs the path of a project file.`, 2);
  }
  // Loaded only now, since building its schemas would slow the start on every file of points.
  const { MAX_PROJECT_FILE_BYTES, readProjectFileInSteps } = await import('../storage/project-file');
  if (statSync(file).size > MAX_PROJECT_FILE_BYTES)
    throw new Failure('tooLarge', PROJECT_FILE_PROBLEMS.tooLarge);
  if (unit ?? northFirst ?? columns)
    throw new Failure(
      'storedOption',
      'A project file has its own unit and columns. Leave out --unit, --north-first and --columns.',
      2,
    );
  const read = atOnce(readProjectFileInSteps)(decodeText(readFileSync(file)));
  if (!read.ok) throw new Failure(read.problem, PROJECT_FILE_PROBLEMS[read.problem]);
  const chosen = read.value.filter((project) => project.name === (name ?? project.name));
  if (chosen.length === 1 && (name !== undefined || read.damaged === 0)) return chosen[0];
  const held = `It holds ${read.value.map((project) => `"${project.name}"`).join(', ') || 'no project'}${read.damaged > 0 ? `, and ${read.damaged} damaged` : ''}.`;
  if (name === undefined) throw new Failure('severalProjects', `Give ${flag} NAME. ${held}`, 2);
  throw new Failure(
    'unknownProject',
    `${chosen.length > 1 ? 'More than one' : 'No'} project in the file is named ${name}. ${held}`,
    2,
  );
}
