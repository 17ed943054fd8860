import type { RingResult } from '../../analysis/evaluation';
import type { Subject } from '../../analysis/subject';
import type { SurveyPoint } from '../../project/project';
import { present } from '../facts';
import type { Format } from '../format';
import { shortName } from '../titles';

/** Every measured point, for a spreadsheet. `text` makes a user's words safe for a cell. */
interface Listing {
  readonly headings: readonly string[];
  readonly groups: readonly {
    readonly points: readonly SurveyPoint[];
    readonly cells: (index: number) => string[];
  }[];
}

function statusOf(result: RingResult | null, index: number): string {
  if (!result) return 'on no object';
  if (!result.ok) return 'not fitted';
  const doubt = result.doubts.get(index);
  const outside = result.design.pointsOutside.has(index) && 'outside tolerance';
  return doubt
    ? present([doubt.isSetAside ? 'set aside' : 'suspect', outside]).join(' and ')
    : outside || 'used';
}

export function pointListing(subject: Subject, format: Format, text: (words: string) => string): Listing {
  const { rings, loose } = subject;
  const hasDesign = rings.some((result) => result.ok && result.design.hasCircle);
  const small = (values: Float64Array | undefined, index: number): string =>
    values ? format.smallNumber(values[index]) : '';
  const group = (points: readonly SurveyPoint[], result: RingResult | null): Listing['groups'][number] => {
    const ring = text(result ? shortName(result, subject) : '');
    const { fit, design } = result?.ok ? result : { fit: null, design: null };
    return {
      points,
      cells(i) {
        const { label, code, included } = points[i];
        const [first, second, height] = format.coordinates(points[i]);
        const offPlane = small(fit?.shape === 'circle' ? fit.residuals.outOfPlane : undefined, i);
        const status = included ? statusOf(result, i) : 'excluded';
        const cells = [
          text(label),
          first,
          second,
          height,
          code ? text(code) : '',
          ring,
          small(fit?.residuals.radial, i),
          offPlane,
          status,
        ];
        if (hasDesign) cells.push(small(design?.radial, i));
        return cells;
      },
    };
  };
  return {
    headings: present([
      'ID',
      ...format.axisNames.map((name) => `${name} (${format.unit})`),
      'Code',
      'Ring',
      `Radial residual (${format.residualUnit})`,
      `Plane residual (${format.residualUnit})`,
      'Status',
      hasDesign && `From the design circle (${format.residualUnit})`,
    ]),
    groups: [...rings.map((result) => group(result.points, result)), group(loose, null)],
  };
}
