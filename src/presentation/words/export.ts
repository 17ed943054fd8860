import type { JobDetails } from '../../project/project';

export const JOB_LABELS = {
  job: 'Job',
  client: 'Client',
  site: 'Site',
  date: 'Survey date',
  instrument: 'Instrument',
  coordinateSystem: 'Coordinate system',
  datum: 'Height datum',
  surveyor: 'Surveyor',
  checker: 'Checker',
  notes: 'Notes',
} satisfies Record<keyof JobDetails | 'date', string>;

/** On the report's pages. */
export const REPORT = {
  company: 'Company',
  project: 'Project',
  surveyed: 'Surveyed',
  details: 'Job details',
  notStated: 'Not stated',
  result: 'Result',
  noAnswer: 'No result',
  inDoubt: 'This answer is in doubt. See the findings.',
  worstAt: 'Worst at',
  noLimits:
    'No limits were given. This report states what was measured, and claims neither a pass nor a fail.',
  findings: 'Findings',
  overleaf: (parts: readonly string[]): string =>
    `The ${parts.join(', ').replace(/, (?=\w+$)/, ' and ')} are given in full from page 2.`,
  surveyedBy: 'Surveyed by',
  checkedBy: 'Checked by',
  signature: 'Signature',
  date: 'Date',
  page: (page: number, count: number): string => `Page ${page} of ${count}`,
  continued: (title: string): string => `${title}, continued`,
};

export const EXPORT = {
  title: 'Export',
  pdf: 'PDF report',
  covers: 'The files cover',
  everything: 'The whole project',
  details: 'Job details and paper',
  detailsSummary: ({ job }: JobDetails): string => job,
  paper: 'Paper',
  setOut: 'Points to set out',
  ofSeveral: "Each ID starts with its ring's name. A ring that is not one circle gives no points.",
  office: 'For the office',
  projectFile: { label: 'Project file', detail: 'The whole project, to keep or to open on another device' },
};

export const FILES = {
  txt: { label: 'TXT', detail: 'For CAD and most controllers' },
  gsi: { label: 'GSI-16', detail: 'For Leica instruments' },
  sdr: { label: 'SDR33', detail: 'For Sokkia and Topcon instruments' },
  dxf: { label: 'DXF drawing', detail: 'Circles, centres, points and axis, in 3D' },
  csv: { label: 'Residuals as CSV', detail: 'Every measured point' },
  objects: { label: 'Object table as CSV', detail: 'Centre, size, lean and position of each object' },
  rings: { label: 'Ring table as CSV', detail: 'Centre, radius and deviations of each ring' },
  results: { label: 'Results as TXT', detail: 'Every figure, as plain text' },
};
