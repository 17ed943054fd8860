import {
  FIRST_RING,
  MAX_POINTS,
  type IssueReason,
  type LineIssue,
  type SurveyPoint,
} from '../survey/project';
import type { PointsRead, ReadOptions } from './reading';

const LISTED_ISSUES = 200;
const LONGEST_TEXT = 120;
const GOLDEN_FRACTION = 0.6180339887498949;

export const clip = (text: string): string =>
  text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT - 1)}…` : text;

export type DraftPoint = { -readonly [Key in keyof SurveyPoint]: SurveyPoint[Key] };

/** Gathers what any format's reader finds: it numbers and limits the points, and bounds the issues. */
export class PointCollector {
  readonly points: DraftPoint[] = [];
  /** Good points, kept or not. */
  found = 0;
  /** Lines that gave no point. */
  skipped = 0;
  private readonly issues: LineIssue[] = [];
  private readonly issueCounts: Partial<Record<IssueReason, number>> = {};
  private readonly labels = new Set<string>();
  private readonly maxPoints: number;
  private readonly maxIssues: number;
  private readonly stride: number;
  private nextKept = 0;
  private unlabelled = 0;
  private unlisted = 0;
  private firstUnlistedLine = 0;

  /** With `total`, the number of good points in the text, those kept are spread through it. */
  constructor({ maxPoints = MAX_POINTS, maxIssues = LISTED_ISSUES }: ReadOptions, total?: number) {
    this.maxPoints = maxPoints;
    this.maxIssues = maxIssues;
    this.stride = total === undefined ? 1 : total / maxPoints;
  }

  /**
   * Returns the point, for its code and offsets to be filled in, or null if it is left out.
   * An ID may come again in another ring.
   */
  add(
    line: number,
    text: string,
    label: string,
    x: number,
    y: number,
    z: number,
    ringColumn: string | null,
  ): DraftPoint | null {
    if (label === '') this.unlabelled++;
    const { points, labels } = this;
    const id = points.length;
    if (this.found++ !== this.nextKept || id >= this.maxPoints) return null;
    this.nextKept = this.stride === 1 ? id + 1 : this.pickFromStretch(id + 1);

    if (label !== '') {
      if (label.length > LONGEST_TEXT) label = clip(label);
      const before = labels.size;
      labels.add(ringColumn === null ? label : `${ringColumn}\n${label}`);
      if (labels.size === before) this.report(line, text, 'duplicateId');
    }
    return (points[id] = {
      id,
      label: label || `${this.unlabelled}`,
      x,
      y,
      z,
      code: null,
      ringColumn,
      ring: FIRST_RING,
      included: true,
      radialOffset: null,
      normalOffset: null,
      sourceLine: line,
    });
  }

  skip(line: number, text: string, reason: IssueReason): void {
    this.skipped++;
    this.report(line, text, reason);
  }

  finish(): Pick<PointsRead, 'ok' | 'points' | 'issues' | 'leftOut'> {
    const issues = [...this.issues].sort((a, b) => a.line - b.line);
    if (this.unlisted > 0) {
      issues.push({ line: this.firstUnlistedLine, text: `${this.unlisted}`, reason: 'moreIssues' });
    }
    return { ok: true, points: this.points, issues, leftOut: this.found - this.points.length };
  }

  private report(line: number, text: string, reason: IssueReason): void {
    const count = (this.issueCounts[reason] = (this.issueCounts[reason] ?? 0) + 1);
    if (count <= this.maxIssues) this.issues.push({ line, text: clip(text.trim()), reason });
    else if (this.unlisted++ === 0) this.firstUnlistedLine = line;
  }

  /** A fixed step would keep the same shot of every ring, so the place within each stretch moves on. */
  private pickFromStretch(stretch: number): number {
    const start = Math.floor(stretch * this.stride);
    const length = Math.floor((stretch + 1) * this.stride) - start;
    return start + Math.floor(((stretch * GOLDEN_FRACTION) % 1) * length);
  }
}
