import type { Project } from '../../project/project';
import { present } from '../facts';
import { formatDate } from '../format';

export const JOB_LABELS = {
  job: 'Job',
  site: 'Site',
  surveyor: 'Surveyor',
  date: 'Survey date',
  notes: 'Notes',
};

export const REPORT = {
  title: 'Circle fit report',
  signed: 'Signed',
  date: 'Date',
  page: (page: number, count: number): string => `Page ${page} of ${count}`,
  continued: (title: string): string => `${title}, continued`,
};

export const jobFacts = ({
  details,
  survey,
  result,
  updatedAt,
}: Project): { label: string; value: string; isLong?: boolean }[] =>
  [
    { label: JOB_LABELS.job, value: details.job },
    { label: JOB_LABELS.site, value: details.site },
    { label: JOB_LABELS.surveyor, value: details.surveyor },
    { label: JOB_LABELS.date, value: survey.date },
    { label: 'Computed', value: formatDate(result?.computedAt ?? updatedAt) },
    { label: JOB_LABELS.notes, value: details.notes, isLong: true },
  ].filter(({ value }) => value.trim());

export const EXPORT = {
  title: 'Export',
  pdf: 'PDF report',
  covers: 'The files cover',
  everything: 'The whole project',
  details: 'Job details and paper',
  detailsSummary: ({ job, site, surveyor }: Project['details']): string =>
    present([job, site, surveyor]).join(' · ') || 'Job, site, surveyor, date and notes',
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
