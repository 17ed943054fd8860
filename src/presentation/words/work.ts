import type { AxisRead } from '../../formats/reading/reading';
import { countIssues, type LineIssue } from '../../project/line-issues';
import type { LengthUnit } from '../../project/units';
import { countOf } from '../format';
import { convertedNote } from '../input';

/** What is under way, and what was just done. */
export const WORK = {
  computing: 'Computing',
  fitting: 'Fitting',
  splitting: 'Splitting',
  readingAxis: 'Reading the axis',
  readingSchedule: 'Reading the schedule',
  comparing: 'Comparing with the axis',
  makingPdf: 'Making the PDF',
  sharing: 'Sharing',
  writing: 'Writing the file',
  copying: 'Copying',
  results: 'Results',
  regrouped: 'Points grouped anew',
  keptPlainFit: 'The plain fit is kept',
  leftPlainFit: 'The new answer is in use',
  putBack: (count: number): string => `${countOf(count, 'shot')} put back`,
};

interface Loaded {
  readonly unit: LengthUnit | null;
  readonly issues: readonly LineIssue[];
}

const remarksOn = ({ unit, issues }: Loaded, projectUnit: LengthUnit): string =>
  (unit && unit !== projectUnit ? convertedNote(unit, projectUnit) : '') +
  (issues.length > 0
    ? `; ${countOf(countIssues(issues), 'line')} with issues, from line ${issues[0].line}`
    : '');

export const axisLoaded = (count: number, reading: AxisRead, unit: LengthUnit): string =>
  `Design axis of ${countOf(count, 'station')} loaded${remarksOn(reading, unit)}` +
  (reading.notes.includes('chainageFromZero') ? '; its chainages count from 0' : '');

export const scheduleLoaded = (count: number, reading: Loaded, unit: LengthUnit): string =>
  `Schedule of ${countOf(count, 'row')} loaded${remarksOn(reading, unit)}`;
