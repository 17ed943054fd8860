import type { LineIssue, SurveyPoint } from './project';

/** The true number of issues, those cut from a long list included. */
export const countIssues = (issues: readonly LineIssue[]): number =>
  issues.reduce((count, { reason, text }) => count + (reason === 'moreIssues' ? Number(text) : 1), 0);

/** A line that gave no point. */
export const isUnread = ({ reason }: LineIssue): boolean =>
  reason !== 'duplicateId' && reason !== 'moreIssues';

export const isSameLine = (a: LineIssue, b: LineIssue): boolean => a.line === b.line && a.text === b.text;

/** What the points themselves cannot show: the unread lines, and how many more there were. */
export const lastingIssues = (issues: readonly LineIssue[]): LineIssue[] =>
  issues.some(isUnread) ? issues.filter(({ reason }) => reason !== 'duplicateId') : [];

/** A point that comes in under the ID of an unread line is its correction. */
export const isCorrectedBy = ({ parts }: LineIssue, { label, ringColumn }: SurveyPoint): boolean =>
  parts?.label === label && (ringColumn === null || ringColumn === (parts.ringColumn ?? ringColumn));

export const uncorrected = (issues: readonly LineIssue[], added: readonly SurveyPoint[]): LineIssue[] =>
  issues.filter((issue) => !added.some((point) => isCorrectedBy(issue, point)));
