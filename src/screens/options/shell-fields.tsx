import type { ReactElement } from 'react';
import { SHELL_VALUES } from '../../presentation/words/levels';
import type { ShellValues } from '../../project/levels';
import { DesignValue } from './small-field';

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
