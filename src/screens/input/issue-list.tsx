import type { ReactElement } from 'react';
import { issueReason } from '../../presentation/reading';
import { POINTS } from '../../presentation/words/points';
import { countIssues, isUnread, type LineIssue } from '../../project/line-issues';
import { Row } from '../../ui/row';
import { LongTable } from '../shared/long-table';

interface Props {
  readonly issues: readonly LineIssue[];
  readonly onCorrect?: (issue: LineIssue) => void;
}

export function IssueList({ issues, onCorrect }: Props): ReactElement {
  const renderRow = (issue: LineIssue): ReactElement =>
    issue.reason === 'moreIssues' ? (
      <Row label={issueReason(issue)} />
    ) : (
      <Row
        tone="caution"
        label={POINTS.issue(issue.line, issueReason(issue))}
        detail={issue.text}
        {...(onCorrect && isUnread(issue) && { opens: true, onPress: () => onCorrect(issue) })}
      />
    );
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
