import type { Doubt, FittedRing } from '../../analysis/evaluation';
import { isAboveThreshold } from '../../analysis/read-fit';
import { isOnWall } from '../../analysis/ring-form';
import type { Fit } from '../../fitting/fit';
import { noteOf, present } from '../facts';
import type { Format } from '../format';

export interface Remark {
  readonly note: string;
  readonly mark?: 'caution' | 'danger';
}

function doubtNote(doubt: Doubt, { shape }: Fit, format: Format): string {
  const { reason, radial, outOfPlane } = doubt;
  const size = doubt.isFar ? format.length : format.small;
  const parts = present([
    reason !== 'outOfPlane' && `${size(Math.abs(radial))} ${radial > 0 ? 'outside' : 'inside'} the ${shape}`,
    reason !== 'radial' && `${size(Math.abs(outOfPlane))} off the plane`,
  ]);
  return `${doubt.isSetAside ? 'Set aside' : 'Suspect'}: ${parts.join(' and ')} of the others`;
}

/** Why an included point is marked: by the suspect test, the RMSE rule or the user's tolerance. */
export function remarkOn(
  { points, fit, doubts, design }: FittedRing,
  index: number,
  format: Format,
): Remark | null {
  if (!points[index].included) return null;
  const doubt = doubts.get(index);
  const factor = format.thresholdFactor;
  const caution = doubt
    ? doubtNote(doubt, fit, format)
    : isAboveThreshold(fit, index, factor) && `Above ${factor} × RMSE`;
  const passed = design.pointsOutside.get(index);
  const outside =
    passed &&
    `Outside tolerance, ${{ radial: 'radially', outOfPlane: 'out of plane', both: 'radially and out of plane' }[passed]}`;
  if (!caution && !outside) return null;
  return {
    note: noteOf(caution, outside),
    mark: outside ? 'danger' : doubt?.isSetAside ? undefined : 'caution',
  };
}

/** What `design.radial` counts from. */
export const referenceOf = ({ design, fit }: FittedRing): string =>
  `the ${design.hasCircle ? 'design' : 'fitted'} ${fit.shape}`;

export const outOfPlaneName = (fit: Fit): string => (isOnWall(fit) ? 'Height' : 'Off plane');
