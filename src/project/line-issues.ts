import type { Vec } from '../math/vector';
import type { SurveyPoint } from './project';
import type { LengthUnit } from './units';

/** `moreIssues` ends a list that was cut short; its text is the number of issues not listed. */
export const ISSUE_REASONS = [
  'tooFewValues',
  'tooManyValues',
  'tooLong',
  'notNumber',
  'missingValue',
  'noCoordinates',
  'noSetup',
  'unknownSetting',
  'cutShort',
  'title',
  'totalRow',
  'unknownUnit',
  'duplicateId',
  'moreIssues',
] as const;
export type IssueReason = (typeof ISSUE_REASONS)[number];

export type LineParts = Partial<
  Record<'label' | 'code' | 'ringColumn', string> &
    Record<keyof Vec | 'radialOffset' | 'normalOffset', number>
>;

export interface LineIssue {
  readonly line: number;
  readonly text: string;
  readonly reason: IssueReason;
  /** As much of a line that gave no point as does read, for its correction to start from. */
  readonly parts?: LineParts;
  /** The unit of its numbers, where the project has since been converted. */
  readonly unit?: LengthUnit;
}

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
