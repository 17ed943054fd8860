import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { APP_VERSION } from '../../presentation/app';
import { LETTERHEAD } from '../../presentation/words/export';
import { SETTINGS_WORDS as WORDS } from '../../presentation/words/settings';
import { useSettings } from '../../state/hooks';
import { changeSettings } from '../../state/persistence';
import { MAX_DECIMALS } from '../../project/settings';
import { CheckboxRow } from '../../ui/checkbox';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { NumberField, positive, wholeBetween } from '../../ui/number-field';
import { Page } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { goBack } from '../shared/routes';
import { SettingChoice } from '../shared/setting-choice';
import { Letterhead } from './letterhead';

function Settings(): ReactElement {
  const settings = useSettings();
  return (
    <Screen title={WORDS.title} onBack={goBack}>
      <Page>
        <Group title={WORDS.results}>
          <NumberField
            label={WORDS.decimals}
            rule={wholeBetween(0, MAX_DECIMALS)}
            value={settings.decimals}
            onChange={(decimals) => changeSettings({ decimals })}
          />
          <NumberField
            label={WORDS.threshold}
            unit={WORDS.thresholdUnit}
            help={WORDS.thresholdHelp}
            rule={positive}
            value={settings.thresholdFactor}
            onChange={(thresholdFactor) => changeSettings({ thresholdFactor })}
          />
          <SettingChoice label={WORDS.residualUnit} name="residualUnit" />
          <SettingChoice label={WORDS.angleUnit} name="angleUnit" />
        </Group>
        <Group title={WORDS.txtExport}>
          <SettingChoice label={WORDS.separator} name="exportSeparator" />
          <CheckboxRow
            label={WORDS.includeIds}
            checked={settings.exportIds}
            onChange={(exportIds) => changeSettings({ exportIds })}
          />
        </Group>
        <Group>
          <Disclosure label={LETTERHEAD.folded}>
            <Letterhead />
          </Disclosure>
        </Group>
        <Group>
          <SettingChoice label={WORDS.theme} name="theme" />
        </Group>
        <Group note={WORDS.privacy}>
          <Row label={WORDS.version} value={APP_VERSION} />
        </Group>
      </Page>
    </Screen>
  );
}

/** On iOS a modal starts below the status bar, so it measures its own safe area. */
export const SettingsScreen = (): ReactElement => (
  <SafeAreaProvider>
    <Settings />
  </SafeAreaProvider>
);
