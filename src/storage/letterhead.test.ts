import { readProjectFile, writeProjectFile } from '../../test/project-files';
import { LOGO } from '../../test/report-jobs';
import { DEFAULT_SETTINGS } from '../project/settings';

it.each([
  ['a picture', LOGO, LOGO],
  ['a drawing', 'data:image/svg+xml;base64,PHN2Zy8+', null],
  ['too large', LOGO.replace('==', 'A'.repeat(270_000)), null],
])('restores the company from a backup whose logo is %s', (_, logo, restored) => {
  const settings = { ...DEFAULT_SETTINGS, company: 'Example Surveys' };
  const backup = writeProjectFile([], { ...settings, logo });
  expect(readProjectFile(backup).settings).toEqual({ ...settings, logo: restored });
});
