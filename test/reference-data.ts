import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Other people's published data: read in place, never copied into the project.
const folder = process.env.REFERENCE_DATA ?? path.resolve('../shared/data');

export const hasReferenceData = existsSync(folder);
export const referencePath = (name: string) => path.join(folder, name);
export const referenceText = (name: string) => readFileSync(referencePath(name), 'utf8');

export function describeWithReferenceData(title: string, body: () => void) {
  if (hasReferenceData) return describe(title, body);
  process.stderr.write(`Skipped "${title}": no reference data at ${folder}\n`);
  return describe(title, () => it.todo('needs the reference data'));
}
