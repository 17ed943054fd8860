import type { Circle } from '../math/circle';
import type { FitFailure, RingFit } from '../fitting/ring-fit';
import type { Vec } from '../math/vector';
import type { Ring, SurveyPoint } from '../project/project';

export interface DivisionPoint extends Vec {
  readonly label: string;
}

export interface SetOut {
  readonly circle: Circle;
  readonly points: readonly DivisionPoint[];
  /** The straight distance between neighbours, as a tape check. */
  readonly chord: number;
}

interface RingInput {
  readonly ring: Ring;
  /** Excluded ones too. A fit's residuals and suspects index into this list. */
  readonly points: readonly SurveyPoint[];
}

export interface FittedRing extends RingInput {
  readonly ok: true;
  readonly fit: RingFit;
  readonly setOut: SetOut;
}

interface FailedRing extends RingInput {
  readonly ok: false;
  readonly failure: FitFailure;
}

export type RingResult = FittedRing | FailedRing;

export interface Evaluation {
  /** One a ring of the project, in its order. */
  readonly rings: readonly RingResult[];
}
