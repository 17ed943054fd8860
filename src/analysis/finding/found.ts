import { allIndexes } from '../../math/indexes';
import type { SplitBasis, SurveyPoint } from '../../project/project';

export type Findable = Pick<SurveyPoint, 'x' | 'y' | 'z' | 'label' | 'code' | 'ringColumn' | 'included'>;

export interface Search {
  /** A basis that the user chose is followed even where the geometry is silent. */
  readonly rule: 'auto' | SplitBasis;
  /** Take all points as one object, and only look for its rings. */
  readonly isOneObject: boolean;
  /** One metre, in the unit of the coordinates. */
  readonly metre: number;
  readonly decimalStep: number;
}

export interface FoundRing {
  /** What the file calls it; null where geometry alone gave it. */
  readonly name: string | null;
  /** Ascending indexes into the points. */
  readonly members: readonly number[];
}

export interface FoundObject {
  readonly name: string | null;
  /** The kinds that geometry can show. */
  readonly kind: 'circle' | 'tower' | 'tunnel' | 'pile';
  /** Never empty. */
  readonly rings: readonly FoundRing[];
}

export interface Found {
  /** Never empty. A point that is in no ring lies on no object. */
  readonly objects: readonly FoundObject[];
  /** What told the rings of an object apart; null where no object has several. */
  readonly basis: SplitBasis | null;
}

export const allInOneRing = (count: number): Found => ({
  objects: [{ name: null, kind: 'circle', rings: [{ name: null, members: allIndexes(count) }] }],
  basis: null,
});
