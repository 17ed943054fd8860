import type { Subject } from '../analysis/subject';
import { writeExport, type ExportKind } from '../formats/writing/exports';
import type { LineIssue } from '../project/line-issues';
import type { Project } from '../project/project';
import type { Settings } from '../project/settings';
import { projectOf } from './build-project';
import { Failure, warn } from './failure';
import type { Options } from './options';
import { write } from './output';
import { readProjectInput } from './project-input';
import { readPointFile } from './read-input';

/** Gives text as it is to be written, or an object for JSON. */
export type Work = (project: Project, options: Options) => Promise<string | object>;

export function exported(kind: ExportKind | undefined, subject: Subject, settings: Settings): string {
  const written = writeExport(kind ?? 'results', subject, settings);
  if (!written.ok) throw new Failure('cannotExport', written.problem);
  return written.file.content;
}

const readPoints = async (file: string, options: Options): Promise<Project> =>
  projectOf(file, await readPointFile(file, options), options);

export async function run(work: Work, file: string, options: Options, read = readPoints): Promise<void> {
  let issues: readonly LineIssue[] = [];
  const asJson = (value: object): string => `${JSON.stringify({ ...value, issues })}\n`;
  try {
    const project = (await readProjectInput(file, options)) ?? (await read(file, options));
    issues = project.survey.issues.map(({ line, text, reason }) => ({ line, text, reason }));
    const output = await work(project, options);
    write(typeof output === 'string' ? output : asJson(output), options.out);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    warn(error.message);
    if (options.json) write(asJson({ error: { code: error.code, message: error.message } }), undefined);
    process.exitCode = error.status;
  }
}
