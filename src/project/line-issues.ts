import type { LineIssue } from './project';

/** The true number of issues, those cut from a long list included. */
export const countIssues = (issues: readonly LineIssue[]): number =>
  issues.reduce((count, { reason, text }) => count + (reason === 'moreIssues' ? Number(text) : 1), 0);
