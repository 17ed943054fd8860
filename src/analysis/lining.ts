import { lazy } from '../math/memoize';
import { distance } from '../math/vector';
import type { FittedRing } from './evaluation';

export interface LiningSection {
  readonly result: FittedRing;
  /** Its chainage or, without one for every ring, its distance along the centres from the first. */
  readonly run: number;
  readonly horizontal: number;
  readonly vertical: number;
  /** The largest less the smallest diameter, in any direction. */
  readonly ovality: number;
  readonly percent: number;
}

export interface Lining {
  readonly hasChainage: boolean;
  /** The rings that were shot well enough for an oval, in order along the line. Worked out when first read. */
  readonly sections: readonly LiningSection[];
}

export function sizesOf({
  form: { ovality, diameters },
}: FittedRing): Omit<LiningSection, 'result' | 'run'> | null {
  return (
    ovality &&
    diameters && {
      horizontal: diameters.horizontal,
      vertical: diameters.vertical,
      ovality: ovality.largestDiameter - ovality.smallestDiameter,
      percent: ovality.percent,
    }
  );
}

function sectionsOf(rings: readonly FittedRing[], hasChainage: boolean): LiningSection[] {
  let walked = 0;
  const sections = rings.flatMap((result, k) => {
    walked += distance(result.fit.center, rings[Math.max(0, k - 1)].fit.center);
    const sizes = sizesOf(result);
    if (!sizes) return [];
    const { horizontal, vertical, ovality, percent } = sizes;
    const run = hasChainage ? (result.design.axis?.chainage ?? 0) : walked;
    return { result, run, horizontal, vertical, ovality, percent };
  });
  return sections.sort((a, b) => a.run - b.run);
}

export function liningOf(rings: readonly FittedRing[]): Lining {
  const hasChainage = rings.every(({ design }) => design.axis);
  const sections = lazy(() => sectionsOf(rings, hasChainage));
  return {
    hasChainage,
    get sections() {
      return sections();
    },
  };
}
