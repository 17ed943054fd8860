import type { ReactElement } from 'react';
import type { Format } from '../../presentation/format';
import { DESIGN } from '../../presentation/words/options';
import { NumberField, positive } from '../../ui/number-field';
import type { NumberRule } from '../../ui/typed-number';

interface Props {
  readonly label: string;
  readonly help?: string;
  readonly placeholder?: string;
  readonly value: number | null;
  readonly onChange: (value: number | null) => void;
}

/** A number above 0 that may be left out. */
export const DesignValue = (
  props: Props & { readonly unit?: string; readonly rule?: NumberRule },
): ReactElement => <NumberField optional rule={positive} placeholder={DESIGN.none} {...props} />;

/** A length that is kept in the project's unit, and typed in millimetres or inches. */
export const SmallField = ({
  format,
  value,
  onChange,
  ...words
}: Props & { readonly format: Format }): ReactElement => (
  <DesignValue
    {...words}
    unit={format.residualUnit}
    value={value && Number((value * format.residualScale).toPrecision(12))}
    onChange={(typed) => onChange(typed && typed / format.residualScale)}
  />
);
