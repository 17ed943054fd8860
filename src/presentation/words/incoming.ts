import type { Statement } from '../facts';

export const INCOMING = {
  onlyFirst: 'Only the first file was opened. Open the others one at a time.',
  chooseProject: (fileName: string): string => `Open ${fileName || 'the points'} in`,
  existing: 'An existing project',
  goesInto: (projectName: string | null): Statement => ({
    tone: 'info',
    title: projectName === null ? 'For a new project' : `For "${projectName}"`,
    detail: '',
  }),
};
