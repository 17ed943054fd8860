import type { ReactElement } from 'react';
import type { Format } from '../../presentation/format';
import { SHELL_VALUES } from '../../presentation/words/levels';
import { DESIGN } from '../../presentation/words/options';
import type { ShellValues } from '../../project/levels';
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

/** What the allowable settlement needs, as rows of a group. */
export const shellFields = (
  values: ShellValues,
  unit: string,
  onChange: (change: Partial<ShellValues>) => void,
): ReactElement[] =>
  (Object.keys(SHELL_VALUES) as (keyof ShellValues)[]).map((key) => (
    <DesignValue
      key={key}
      {...SHELL_VALUES[key]}
      unit={key === 'shellHeight' ? unit : undefined}
      value={values[key]}
      onChange={(value) => onChange({ [key]: value })}
    />
  ));
