import { readFileSync } from 'node:fs';
import { atOnce } from '../math/steps';
import { hasCurrentResult } from '../project/staleness';
import { readProjectFileInSteps, writeProjectFileInSteps } from './project-file';

// Release 2.0.0 wrote it from simulated shots. It stands for users' data, so it is never written again.
const BACKUP = readFileSync('test/fixtures/projects-v2.json', 'utf8');

it('opens a backup of release 2.0.0 whole, with its results', () => {
  const { value: projects, damaged, settings } = atOnce(readProjectFileInSteps)(BACKUP);
  expect(damaged).toBe(0);
  expect(JSON.parse(atOnce(writeProjectFileInSteps)(projects, settings))).toMatchObject(JSON.parse(BACKUP));
  for (const project of projects) expect(hasCurrentResult(project)).toBe(project.survey.points.length > 0);
});
