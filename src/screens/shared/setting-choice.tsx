import type { ReactElement } from 'react';
import { SETTING_CHOICES } from '../../presentation/words/settings';
import { useSettings } from '../../state/hooks';
import { changeSettings } from '../../state/persistence';
import { SegmentsRow } from '../../ui/choice';

export function SettingChoice({
  label,
  name,
}: {
  readonly label: string;
  readonly name: keyof typeof SETTING_CHOICES;
}): ReactElement {
  const options = Object.entries(SETTING_CHOICES[name]).map(([value, words]) => ({ value, label: words }));
  return (
    <SegmentsRow
      label={label}
      options={options}
      value={useSettings()[name]}
      onChange={(value) => changeSettings({ [name]: value })}
    />
  );
}
