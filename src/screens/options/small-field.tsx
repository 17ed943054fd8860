import type { ReactElement } from 'react';
import type { Format } from '../../presentation/format';
import { DESIGN } from '../../presentation/words/options';
import { NumberField, positive } from '../../ui/number-field';
import { saveNow } from './for-all';

interface Props {
  readonly label: string;
  readonly help?: string;
  readonly placeholder?: string;
  readonly format: Format;
  readonly value: number | null;
  readonly onChange: (value: number | null) => void;
}

/** A length that is kept in the project's unit, and typed in millimetres or inches. */
export const SmallField = ({ format, value, onChange, ...words }: Props): ReactElement => (
  <NumberField
    optional
    rule={positive}
    placeholder={DESIGN.none}
    {...words}
    unit={format.residualUnit}
    value={value && Number((value * format.residualScale).toPrecision(12))}
    onChange={(typed) => onChange(typed && typed / format.residualScale)}
    onBlur={saveNow}
  />
);
