import type { ReactElement } from 'react';
import { useSettings } from '../../state/hooks';
import { changeSettings } from '../../state/persistence';
import type { Settings } from '../../project/settings';
import { SegmentsRow } from '../../ui/choice';

const CHOICES = {
  residualUnit: { auto: 'As the project', mm: 'mm', in: 'Inches' },
  angleUnit: { deg: 'Degrees', gon: 'Gon' },
  exportSeparator: { comma: 'Comma', space: 'Space' },
  paper: { a4: 'A4', letter: 'Letter' },
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
} satisfies { [Key in keyof Settings]?: Record<Settings[Key] & string, string> };

export function SettingChoice({
  label,
  name,
}: {
  readonly label: string;
  readonly name: keyof typeof CHOICES;
}): ReactElement {
  const options = Object.entries(CHOICES[name]).map(([value, words]) => ({ value, label: words }));
  return (
    <SegmentsRow
      label={label}
      options={options}
      value={useSettings()[name]}
      onChange={(value) => changeSettings({ [name]: value })}
    />
  );
}
