import { MAX_LOGO_BYTES, MAX_PICTURE_BYTES } from '../../project/logo';
import type { JobDetails } from '../../project/project';

export const MAX_DETAIL_LENGTH = 120;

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
  limits: 'Against the limits',
  limitHeadings: ['Check', 'Where', 'Measured', 'Limit', 'Result'],
  notDetermined: 'Not determined',
  noLimits:
    'No limits were given. This report states what was measured, and claims neither a pass nor a fail.',
  findings: 'Findings',
  overleaf: (parts: readonly string[]): string =>
    `The ${parts.join(', ').replace(/, (?=\w+$)/, ' and ')} are given in full from page 2.`,
  surveyedBy: 'Surveyed by (signature)',
  checkedBy: 'Checked by (signature)',
  date: 'Date',
  page: (page: number, count: number): string => `Page ${page} of ${count}`,
  continued: (title: string): string => `${title}, continued`,
};

export const REPORT_SCREEN = {
  title: 'Report',
  tabs: {
    label: 'Part of the report',
    options: [
      { value: 'preview', label: 'Preview' },
      { value: 'details', label: 'Details' },
      { value: 'sections', label: 'Sections' },
    ],
  },
  writing: 'Writing the report',
  share: 'Share PDF',
  print: 'Print or save as PDF',
  zoomIn: 'Zoom in',
  zoomOut: 'Show the whole page',
  thisJob: 'This job',
  afterPageOne: 'After page one',
  sectionsNote: 'Page one always has the answer, your limits and every warning.',
} as const;

const LARGEST_PICTURE = `${MAX_PICTURE_BYTES / 1e6} MB`;

export const LETTERHEAD = {
  title: 'On every report',
  folded: 'Company, logo and paper',
  company: 'Company',
  chooseLogo: 'Choose a logo',
  changeLogo: 'Change the logo',
  removeLogo: 'Remove the logo',
  paper: 'Paper',
  limit: `The logo is a picture of up to ${LARGEST_PICTURE}. A copy of at most ${MAX_LOGO_BYTES / 1e3} KB is kept.`,
  reading: 'Reading the picture',
  tooLarge: { title: 'That picture is too large', detail: `Choose one of up to ${LARGEST_PICTURE}.` },
  unreadable: { title: 'That file cannot be read as a picture', detail: 'Choose a PNG or a JPEG.' },
};

export const EXPORT = {
  title: 'Export',
  pdf: 'PDF report',
  covers: 'The files cover',
  everything: 'The whole project',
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
