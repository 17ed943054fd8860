import { GOLDEN_SECTION } from '../../math/indexes';
import type { IssueReason, LineIssue } from '../../project/line-issues';
import { MAX_POINTS, type FIRST_RING, type SurveyPoint } from '../../project/project';
import type { PointsRead, ReadOptions } from './reading';

export const LISTED_ISSUES = 200;
/** In fewer rows, `0 0 0` was more likely meant than scanned. */
export const FEWEST_IN_SCAN = 20;
const LONGEST_TEXT = 120;

export const clip = (text: string): string =>
  text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT - 1)}…` : text;

/** An ID may come again in another ring. */
export const labelKey = (label: string, ringColumn: string | null): string =>
  ringColumn === null ? label : `${ringColumn}\n${label}`;

/** Only an issue shows a point's line, so a reader may put off cutting it out. */
type LineText = string | (() => string);

export type DraftPoint = { -readonly [Key in keyof SurveyPoint]: SurveyPoint[Key] };

/** Hermes makes an object of constants in one step, and any other a field at a time. */
// prettier-ignore
const blankPoint = (): DraftPoint => ({
  id: 0, label: '', x: 0, y: 0, z: 0, code: null, ringColumn: null, ring: 0 satisfies typeof FIRST_RING,
  included: true, kept: false, pinned: false, radialOffset: null, normalOffset: null, sourceLine: 0,
});

/** Gathers what any format's reader finds: it numbers and limits the points, and bounds the issues. */
export class PointCollector {
  readonly points: DraftPoint[] = [];
  /** Good points, kept or not. */
  found = 0;
  /** Lines that gave no point. */
  skipped = 0;
  /** Rows of `0 0 0` without an ID, which a scanner writes where no echo came back. */
  emptyShots = 0;
  dropsEmptyShots = false;
  private readonly issues: LineIssue[] = [];
  private readonly issueCounts: Partial<Record<IssueReason, number>> = {};
  /** Null while each ID has come after the one before, as running numbers do: none can then be a repeat. */
  private labels: Set<string> | null = null;
  private lastKey = '';
  private readonly maxPoints: number;
  private readonly maxIssues: number;
  private readonly stride: number;
  private readonly mayThin: boolean;
  private nextKept = 0;
  private unlabelled = 0;
  private readonly numbered: number[] = [];
  private unlisted = 0;
  private firstUnlistedLine = 0;

  /** With `total`, the number of good points in the text, those kept are spread through it. */
  constructor(
    { maxPoints = MAX_POINTS, maxIssues = LISTED_ISSUES, thin = false }: ReadOptions,
    total?: number,
  ) {
    this.maxPoints = maxPoints;
    this.maxIssues = maxIssues;
    this.stride = total === undefined ? 1 : total / maxPoints;
    this.mayThin = thin && total === undefined;
  }

  /** An even sample was asked for, and takes a second pass that is given `found` as its total. */
  get mustThin(): boolean {
    return this.mayThin && this.found > this.points.length;
  }

  /** Returns the point, for its code and offsets to be filled in, or null if it is left out. */
  add(
    line: number,
    text: LineText,
    label: string,
    x: number,
    y: number,
    z: number,
    ringColumn: string | null,
  ): DraftPoint | null {
    if (label === '') {
      if (x === 0 && y === 0 && z === 0 && ++this.emptyShots && this.dropsEmptyShots) return null;
      this.unlabelled++;
    }
    const { points } = this;
    const id = points.length;
    if (this.found++ !== this.nextKept || id >= this.maxPoints) return null;
    this.nextKept = this.stride === 1 ? id + 1 : this.pickFromStretch(id + 1);

    if (label !== '') {
      if (label.length > LONGEST_TEXT) label = clip(label);
      const key = ringColumn === null ? label : labelKey(label, ringColumn);
      const { lastKey } = this;
      const longerBy = key.length - lastKey.length;
      if (this.labels === null && (longerBy === 0 ? key > lastKey : longerBy > 0)) this.lastKey = key;
      else if (this.isRepeat(key)) this.report(line, text, 'duplicateId');
    } else this.numbered.push(id);
    const point = (points[id] = blankPoint());
    point.id = id;
    point.label = label || `${this.unlabelled}`;
    point.x = x;
    point.y = y;
    point.z = z;
    point.ringColumn = ringColumn;
    point.sourceLine = line;
    return point;
  }

  skip(line: number, text: string, reason: IssueReason): void {
    this.skipped++;
    this.report(line, text, reason);
  }

  /** Takes back the last point, if no later one was left out. */
  retract(text: string, reason: IssueReason): void {
    const point = this.found === this.points.length ? this.points.pop() : undefined;
    if (!point) return;
    this.found--;
    this.skip(point.sourceLine, text, reason);
  }

  /** Once bad lines are too many to list, counts one more with no reason given. False until then. */
  skipUnlisted(): boolean {
    if (this.unlisted === 0 || this.skipped <= LISTED_ISSUES) return false;
    this.skipped++;
    this.unlisted++;
    return true;
  }

  finish(): Pick<PointsRead, 'ok' | 'points' | 'numbered' | 'issues' | 'leftOut'> {
    this.numberAroundIds();
    const { points, numbered } = this;
    const issues = [...this.issues].sort((a, b) => a.line - b.line);
    if (this.unlisted > 0) {
      issues.push({ line: this.firstUnlistedLine, text: `${this.unlisted}`, reason: 'moreIssues' });
    }
    return { ok: true, points, numbered, issues, leftOut: this.found - points.length };
  }

  private pointsWithIds(): DraftPoint[] {
    const numbered = new Set(this.numbered);
    return this.points.filter(({ id }) => !numbered.has(id));
  }

  /** Among lines with IDs, running numbers pass over those that are taken. */
  private numberAroundIds(): void {
    const { points, numbered } = this;
    if (numbered.length === 0 || numbered.length === points.length) return;
    const taken = new Set(this.pointsWithIds().map(({ label }) => label));
    let passed = 0;
    for (const id of numbered) {
      while (taken.has(`${Number(points[id].label) + passed}`)) passed++;
      points[id].label = `${Number(points[id].label) + passed}`;
    }
  }

  private isRepeat(key: string): boolean {
    this.labels ??= new Set(this.pointsWithIds().map((point) => labelKey(point.label, point.ringColumn)));
    return this.labels.size === this.labels.add(key).size;
  }

  private report(line: number, text: LineText, reason: IssueReason): void {
    const count = (this.issueCounts[reason] = (this.issueCounts[reason] ?? 0) + 1);
    if (count <= this.maxIssues)
      this.issues.push({ line, text: clip((typeof text === 'string' ? text : text()).trim()), reason });
    else if (this.unlisted++ === 0) this.firstUnlistedLine = line;
  }

  /** A fixed step would keep the same shot of every ring, so the place within each stretch moves on. */
  private pickFromStretch(stretch: number): number {
    const start = Math.floor(stretch * this.stride);
    const length = Math.floor((stretch + 1) * this.stride) - start;
    return start + Math.floor(((stretch * GOLDEN_SECTION) % 1) * length);
  }
}
