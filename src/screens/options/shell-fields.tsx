import type { ReactElement } from 'react';
import { SHELL_VALUES } from '../../presentation/words/levels';
import { DESIGN } from '../../presentation/words/options';
import type { ShellValues } from '../../project/levels';
import { NumberField, positive } from '../../ui/number-field';
import { saveNow } from './for-all';

/** What the allowable settlement needs, as rows of a group. */
export const shellFields = (
  values: ShellValues,
  unit: string,
  onChange: (change: Partial<ShellValues>) => void,
): ReactElement[] =>
  (Object.keys(SHELL_VALUES) as (keyof ShellValues)[]).map((key) => (
    <NumberField
      key={key}
      optional
      {...SHELL_VALUES[key]}
      rule={positive}
      placeholder={DESIGN.none}
      unit={key === 'shellHeight' ? unit : undefined}
      value={values[key]}
      onChange={(value) => onChange({ [key]: value })}
      onBlur={saveNow}
    />
  ));
