import type { ReactElement } from 'react';
import { issueReason } from '../../presentation/reading';
import { POINTS } from '../../presentation/words/points';
import { countIssues } from '../../project/line-issues';
import type { LineIssue } from '../../project/project';
import { Row } from '../../ui/row';
import { LongTable } from '../shared/long-table';

const renderRow = (issue: LineIssue): ReactElement =>
  issue.reason === 'moreIssues' ? (
    <Row label={issueReason(issue)} />
  ) : (
    <Row tone="caution" label={`${POINTS.line(issue.line)}: ${issueReason(issue)}`} detail={issue.text} />
  );

export function IssueList({ issues }: { readonly issues: readonly LineIssue[] }): ReactElement {
  return (
    <LongTable
      title={POINTS.issues(countIssues(issues))}
      shownAtMost={3}
      count={issues.length}
      first={(limit) => issues.slice(0, limit)}
      keyOf={(issue) => String(issues.indexOf(issue))}
      renderRow={renderRow}
    />
  );
}
