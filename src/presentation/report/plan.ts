import type { RingResult } from '../../analysis/evaluation';
import { narrowed, subjectOf, type Subject } from '../../analysis/subject';
import { lazy } from '../../math/memoize';
import { isDesignCircle } from '../../project/edit-staking';
import { present } from '../facts';
import type { Format } from '../format';
import {
  chosenSections,
  MOST_IN_FULL,
  REPORT_SECTION_NAMES,
  REPORT_SECTIONS,
  type ReportSectionName,
} from './sections';

export interface Extent {
  /** With more rings or objects than this, only the gravest are told in full, up to this many. */
  readonly chapters: number;
  /** Without it, every chapter has every section. */
  readonly sections?: readonly ReportSectionName[];
}

interface Planned {
  readonly id: number | null;
  readonly names: readonly ReportSectionName[];
}

/** What gets a chapter, each object before its shell and its rings, and with which sections. */
export function planOf(subject: Subject, { chapters: most, sections }: Extent): Planned[] {
  const chosen = sections ?? REPORT_SECTION_NAMES;
  const rows = chosen.map((name) => {
    const { describe, partsOf } = REPORT_SECTIONS[name];
    const ids = partsOf && (sections || !describe) ? new Set(partsOf(subject, most)) : null;
    return { name, ids, opensInFull: !describe };
  });
  const withParts = rows.filter(({ ids }) => ids);
  const planned = (id: number | null, alias: RingResult | null, isInFull: boolean): Planned => {
    const naming = withParts.filter(
      ({ ids }) => (id !== null && ids?.has(id)) || (alias && ids?.has(alias.ring.id)),
    );
    const hasAll = isInFull || naming.some(({ opensInFull }) => opensInFull);
    const told = hasAll ? rows.filter((row) => !row.ids || naming.includes(row)) : naming;
    return { id, names: told.map(({ name }) => name) };
  };
  const parts = (subject.isWhole ? subject.objects : []).flatMap(({ object, shell, main, rings }) =>
    present([
      !subject.object && planned(object.id, main, false),
      shell && shell !== main && planned(shell.ring.id, null, !!subject.object),
      ...(main ? [] : rings).map(({ ring }) => planned(ring.id, null, false)),
    ]),
  );
  const designs = subject.designCircle
    ? []
    : subject.project.staking.designCircles.map(({ id }) =>
        planned(
          id,
          null,
          rows.some(({ ids }) => ids?.has(id)),
        ),
      );
  return [
    planned(subject.designCircle?.ring.id ?? null, subject.ring, true),
    ...[...parts, ...designs].filter(({ names }) => names.length > 0),
  ];
}

/** What the chapter with this id is about. */
export function partOf(subject: Subject, id: number | null): Subject | null {
  if (id === null || subject.designCircle) return subject;
  return isDesignCircle(id) ? subjectOf(subject.project, id) : narrowed({ ...subject, plainFit: null }, id);
}

/**
 * The sections that would tell something, beside those that are chosen. Those that only a part told in full
 * can fill come last, so that they appear under the tick that brings them.
 */
export function offeredSections(subject: Subject, format: Format): ReportSectionName[] {
  const chosen = chosenSections(subject);
  const sections = REPORT_SECTION_NAMES.filter(
    (name) => REPORT_SECTIONS[name].describe ?? chosen.includes(name),
  );
  const chapters = planOf(subject, { chapters: MOST_IN_FULL, sections }).map(({ id, names }) => ({
    names,
    part: lazy(() => partOf(subject, id)),
  }));
  function isFilledBy(some: typeof chapters, name: ReportSectionName): boolean {
    const { describe, partsOf } = REPORT_SECTIONS[name];
    if (!describe) return partsOf ? partsOf(subject, MOST_IN_FULL).length > 0 : !subject.levelList;
    return some.some((chapter) => {
      const part = chapter.names.includes(name) && chapter.part();
      return part && describe(part, format);
    });
  }
  const lasting = REPORT_SECTION_NAMES.filter((name) =>
    isFilledBy(REPORT_SECTIONS[name].partsOf ? chapters : chapters.slice(0, 1), name),
  );
  const others = REPORT_SECTION_NAMES.filter((name) => !lasting.includes(name));
  return [...lasting, ...others.filter((name) => isFilledBy(chapters.slice(1), name))];
}
