import type { ReactElement } from 'react';
import type { Subject } from '../../analysis/subject';
import { present } from '../../presentation/facts';
import type { Format } from '../../presentation/format';
import { DESIGN } from '../../presentation/words/options';
import { HOLE_COUNT, PLUMB, TOLERANCE_FIELDS } from '../../presentation/words/trades';
import { MAX_PARTS, MIN_HOLES, type Design } from '../../project/objects';
import { wholeBetween } from '../../ui/number-field';
import { offers } from './design-files';
import { DesignValue, shellFields, SmallField } from './value-fields';

export function toleranceFields(design: Design, format: Format, change: (values: Partial<Design>) => void) {
  return function tolerance(key: keyof typeof TOLERANCE_FIELDS, isOffered: boolean): ReactElement | null {
    if (!isOffered && design[key] === null) return null;
    const onChange = (value: number | null): void => change({ [key]: value });
    return (
      <SmallField
        key={key}
        {...TOLERANCE_FIELDS[key]}
        format={format}
        value={design[key]}
        onChange={onChange}
      />
    );
  };
}

/** The design values of a trade's own figures, as rows of a group. */
export function tradeFields(
  subject: Subject,
  design: Design,
  format: Format,
  change: (values: Partial<Design>) => void,
): ReactElement[] {
  const tolerance = toleranceFields(design, format, change);
  const hasShell = offers(subject, 'shell') || (design.shellHeight ?? design.yieldStrength ?? design.modulus);
  const hasHoles = offers(subject, 'holes') || design.holeCount !== null;
  return present([
    (subject.objects.some(({ wall }) => wall) || design.plumbTolerance !== null) && (
      <DesignValue
        key="plumbTolerance"
        {...DESIGN.lean(PLUMB, design.plumbTolerance)}
        value={design.plumbTolerance}
        onChange={(plumbTolerance) => change({ plumbTolerance })}
      />
    ),
    ...(hasShell ? shellFields(design, format.unit, change) : []),
    tolerance('offsetTolerance', subject.pair !== null),
    tolerance('parallelismTolerance', subject.pair !== null),
    hasHoles && (
      <DesignValue
        key="holeCount"
        {...HOLE_COUNT}
        rule={wholeBetween(MIN_HOLES, MAX_PARTS)}
        value={design.holeCount}
        onChange={(holeCount) => change({ holeCount })}
      />
    ),
    tolerance('truePositionTolerance', hasHoles),
  ]);
}
