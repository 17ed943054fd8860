import type { ReactElement } from 'react';
import { APP_VERSION } from '../../presentation/app';
import { useSettings } from '../../state/hooks';
import { changeSettings } from '../../state/persistence';
import { MAX_DECIMALS } from '../../project/settings';
import { CheckboxRow } from '../../ui/checkbox';
import { Group } from '../../ui/group';
import { NumberField, positive, wholeBetween } from '../../ui/number-field';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { goBack } from '../shared/routes';
import { SettingChoice } from '../shared/setting-choice';

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  return (
    <Screen title="Settings" onBack={goBack}>
      <Page>
        <Group title="Results">
          <NumberField
            label="Decimal places"
            rule={wholeBetween(0, MAX_DECIMALS)}
            value={settings.decimals}
            onChange={(decimals) => changeSettings({ decimals })}
          />
          <NumberField
            label="Highlight above"
            unit="× RMSE"
            help="Suspect points are highlighted whatever this is."
            rule={positive}
            value={settings.thresholdFactor}
            onChange={(thresholdFactor) => changeSettings({ thresholdFactor })}
          />
          <SettingChoice label="Residuals in" name="residualUnit" />
          <SettingChoice label="Angles in" name="angleUnit" />
        </Group>
        <Group title="TXT export">
          <SettingChoice label="Separator" name="exportSeparator" />
          <CheckboxRow
            label="Include IDs"
            checked={settings.exportIds}
            onChange={(exportIds) => changeSettings({ exportIds })}
          />
        </Group>
        <Group title="Display">
          <SettingChoice label="Theme" name="theme" />
        </Group>
        <Group
          title="About"
          note="The app works offline, shows no ads and collects nothing. Your projects leave this device only when you copy or share them."
        >
          <Row label="Version" value={APP_VERSION} />
        </Group>
      </Page>
    </Screen>
  );
}
