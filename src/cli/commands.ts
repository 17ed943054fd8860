import { writeFileSync } from 'node:fs';
import { cylinderFailureStatement, fitFailureStatement } from '../presentation/fit-failures';
import { createFormat } from '../presentation/format';
import { verdictOf } from '../presentation/verdict';
import { chosenCylinder, cylinderOf, ringsInScope } from '../analysis/evaluate';
import type { LineIssue, Project } from '../project/project';
import { writeExport } from '../formats/writing/exports';
import { pointsToText } from '../formats/delimited/point-table';
import { computeProject, projectOf, settingsOf } from './build-project';
import { Failure, sentenceOf, warn } from './failure';
import { fitJson } from './json-output';
import type { Options } from './options';
import { readPointFile } from './read-input';

/** Gives text as it is to be written, or an object for JSON. */
type Command = (project: Project, options: Options) => Promise<string | object>;

function ringKeyOf({ rings }: Project, name: string | undefined): number | null {
  const ring = rings.find((each) => each.name === name);
  if (name !== undefined && !ring) throw new Failure('unknownRing', `No ring is named ${name}.`, 2);
  return ring?.key ?? null;
}

export const fitCommand: Command = async (read, options) => {
  const project = await computeProject(read, options);
  const settings = settingsOf(options);
  const ringKey = ringKeyOf(project, options.ring);
  const results = ringsInScope(project, ringKey);
  const cylinder = options.cylinder ? cylinderOf(project) : null;
  if (cylinder && !cylinder.ok)
    throw new Failure(cylinder.failure, sentenceOf(cylinderFailureStatement(cylinder, project.points)));
  const [first] = results;
  if (!first.ok && !results.some(({ ok }) => ok) && !chosenCylinder(project))
    throw new Failure(first.failure, sentenceOf(fitFailureStatement(first.failure)));
  if (options.json) return fitJson(project, settings, ringKey);

  // A file of bare points cannot carry a doubt, so it is told here.
  for (const result of options.export && !cylinder ? results : []) {
    const statement = result.ok
      ? verdictOf(result, createFormat(project, settings))
      : fitFailureStatement(result.failure);
    if (statement.tone !== 'good')
      warn(`${project.rings.length > 1 ? `Ring ${result.ring.name}: ` : ''}${sentenceOf(statement)}`);
  }
  const written = writeExport(options.export ?? 'results', project, settings, ringKey);
  if (!written.ok) throw new Failure('cannotExport', sentenceOf(written.problem));
  return written.file.content;
};

export const pointsCommand: Command = async ({ points, axisOrder }, { json }) => {
  if (points.length === 0) throw new Failure('noPoints', 'No point could be read.');
  return json
    ? { points: points.map(({ label, x, y, z, code }) => ({ label, x, y, z, code })) }
    : `${pointsToText(points, axisOrder)}\n`;
};

function write(content: string, file: string | undefined): void {
  if (file === undefined) return void process.stdout.write(content);
  try {
    writeFileSync(file, content);
  } catch (error) {
    throw new Failure('unwritable', `Cannot write ${file} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

export async function run(command: Command, file: string, options: Options): Promise<void> {
  let issues: readonly LineIssue[] = [];
  const asJson = (value: object): string => `${JSON.stringify({ ...value, issues })}\n`;
  try {
    const reading = await readPointFile(file, options);
    issues = reading.issues;
    const output = await command(projectOf(file, reading, options), options);
    write(typeof output === 'string' ? output : asJson(output), options.out);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    warn(error.message);
    if (options.json) write(asJson({ error: { code: error.code, message: error.message } }), undefined);
    process.exitCode = error.status;
  }
}
