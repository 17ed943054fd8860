// Packs the real files into a script and reads them on Hermes: npm run test:hermes
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { hasReferenceData, referencePath } from '../test/reference-data';

const ENTRY = 'dist/run/formats.ts';

const names = hasReferenceData ? readdirSync(referencePath('formats')) : [];
const files = names.map((name) => [name, readFileSync(referencePath(`formats/${name}`), 'base64')]);
writeFileSync(
  ENTRY,
  `import { checkFormats } from '../../test/formats-on-hermes';\ncheckFormats(${JSON.stringify(Object.fromEntries(files))});`,
);
execFileSync(process.execPath, ['scripts/run-on-hermes.js', ENTRY], { stdio: 'inherit' });
