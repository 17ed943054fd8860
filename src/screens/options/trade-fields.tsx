import type { ReactElement } from 'react';
import type { Subject } from '../../analysis/subject';
import type { Format } from '../../presentation/format';
import type { Design } from '../../project/objects';
import { offers } from './design-files';
import { valuesOf } from './for-all';
import { shellFields } from './shell-fields';

/** The design values of a trade's own figures, as rows of a group. */
export function tradeFields(
  subject: Subject,
  format: Format,
  change: (values: Partial<Design>) => void,
): ReactElement[] {
  const { design } = valuesOf(subject);
  return offers(subject, 'shell') || (design.shellHeight ?? design.yieldStrength ?? design.modulus)
    ? shellFields(design, format.unit, change)
    : [];
}
